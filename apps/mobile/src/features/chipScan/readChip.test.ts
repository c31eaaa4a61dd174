import { ChipError } from '@miyar/id-chip';

import { NfcSessionError } from '@/device/nfc';
import { getTranslator } from '@/i18n';
import { createTestNfcSession, sampleChipData } from '@/testing/nfc';

import { classifyError } from './failures';
import { readChip } from './readChip';

const connectionLost = new ChipError('connection_lost', 'transceive failed');
const pendingPromise = new Promise<never>(() => undefined);

function prepareRead() {
  const session = createTestNfcSession();
  const readCard = jest.fn().mockResolvedValue(sampleChipData);
  const onPrompt = jest.fn();
  const controller = new AbortController();
  const startRead = () =>
    readChip({
      session,
      reader: { readCard },
      signal: controller.signal,
      t: getTranslator('en').t,
      onPrompt,
      onProgress: jest.fn(),
    }).catch(classifyError);
  return { session, readCard, onPrompt, controller, startRead };
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('closes the session with a success message after a read', async () => {
  const { session, startRead } = prepareRead();

  await startRead();

  expect(session.showMessage).toHaveBeenLastCalledWith('Card read');
  expect(session.close.mock.calls).toEqual([[undefined]]);
});

test.each([
  [new ChipError('access_denied', ''), 'The details do not match the card'],
  [new TypeError('unexpected'), 'The chip could not be read'],
  [new NfcSessionError('cancelled'), undefined],
])('closes the session after %s', async (error, expectedMessage) => {
  const { session, readCard, startRead } = prepareRead();
  readCard.mockRejectedValue(error);

  await startRead();

  expect(session.close.mock.calls).toEqual([[expectedMessage]]);
});

test('closes the session once when it is cancelled while waiting', async () => {
  const { session, controller, startRead } = prepareRead();
  session.waitForCard.mockReturnValue(pendingPromise);
  const result = startRead();

  controller.abort();

  expect(await result).toBe('cancelled');
  expect(session.close).toHaveBeenCalledTimes(1);
});

test('closes the session when it is cancelled while reading', async () => {
  const { session, readCard, controller, startRead } = prepareRead();
  readCard.mockReturnValue(pendingPromise);
  void startRead();
  await jest.advanceTimersByTimeAsync(0);

  controller.abort();

  expect(session.close).toHaveBeenCalledTimes(1);
});

test.each([
  [4999, 'hold'],
  [5000, 'locateAntenna'],
  [12_999, 'locateAntenna'],
  [13_000, 'slideCard'],
])('after %i ms without a card the prompt is %s', async (elapsedMs, expected) => {
  const { session, onPrompt, startRead } = prepareRead();
  session.waitForCard.mockReturnValue(pendingPromise);
  void startRead();

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(onPrompt).toHaveBeenLastCalledWith(expected);
});

test('shows no placement hint while a card is being read', async () => {
  const { readCard, onPrompt, startRead } = prepareRead();
  readCard.mockReturnValue(pendingPromise);
  void startRead();

  await jest.advanceTimersByTimeAsync(13_000);

  expect(onPrompt).toHaveBeenLastCalledWith(undefined);
});

test('times out after 30 seconds without a card', async () => {
  const { session, startRead } = prepareRead();
  session.waitForCard.mockReturnValue(pendingPromise);
  const result = startRead();

  await jest.advanceTimersByTimeAsync(30_000);

  expect(await result).toBe('timeout');
});

test('reconnects after the card moved', async () => {
  const { readCard, startRead } = prepareRead();
  readCard.mockRejectedValueOnce(connectionLost);

  expect(await startRead()).toBe(sampleChipData);
});

test('reports a moved card after three reconnections', async () => {
  const { readCard, startRead } = prepareRead();
  readCard.mockRejectedValue(connectionLost);

  expect(await startRead()).toBe('connection_lost');
  expect(readCard).toHaveBeenCalledTimes(4);
});
