import { ChipError, ChipReader } from '@miyar/id-chip';
import { act, screen } from '@testing-library/react-native';

import { ApiError } from '@/api';
import { StackScreen } from '@/components';
import { NfcSessionError } from '@/device/nfc';
import {
  advanceTime,
  createTestNfc,
  createTestNfcSession,
  managerProfile,
  mockApi,
  renderScreen,
  sampleChipData,
} from '@/testing';

import type { ChipCapture } from './capture';
import { ChipFlow } from './ChipFlow';
import type { FrameProps } from './frame';

const mockReadCard = jest.fn<
  ReturnType<ChipReader['readCard']>,
  Parameters<ChipReader['readCard']>
>();

jest.mock('@miyar/id-chip', () => ({
  ...jest.requireActual<object>('@miyar/id-chip'),
  ChipReader: jest.fn(() => ({ readCard: mockReadCard })),
}));

const pendingPromise = new Promise<never>(() => undefined);

function Frame(props: FrameProps) {
  return <StackScreen title="Identity" {...props} />;
}

async function renderFlow(options: Parameters<typeof renderScreen>[1] = {}) {
  const session = createTestNfcSession();
  const nfc = createTestNfc(session);
  const onComplete = jest.fn<undefined, [ChipCapture]>();
  const onUseCamera = jest.fn();
  const { user, pressButton } = await renderScreen(
    <ChipFlow Frame={Frame} onBack={jest.fn()} onUseCamera={onUseCamera} onComplete={onComplete} />,
    { adapters: { nfc }, ...options }
  );

  async function startReading(documentNumber = 'A58F69537') {
    await user.paste(screen.getByLabelText('Document no'), documentNumber);
    await user.paste(screen.getByLabelText('Birth date'), '08021984');
    await user.paste(screen.getByLabelText('Valid until'), '16.09.2035');
    await pressButton('Start reading');
  }

  return { session, nfc, onComplete, onUseCamera, pressButton, startReading };
}

function getReaderOptions() {
  return jest.mocked(ChipReader).mock.lastCall?.[0];
}

beforeEach(() => {
  mockReadCard.mockReset().mockResolvedValue(sampleChipData);
});

describe('access values', () => {
  test('a document number in lower case with spaces opens the chip', async () => {
    await (await renderFlow()).startReading(' a58 f69537');

    expect(getReaderOptions()?.accessValues).toEqual({
      documentNumber: 'A58F69537',
      birthDate: '1984-02-08',
      expiryDate: '2035-09-16',
    });
  });

  test('a national ID in the document number field is named as such', async () => {
    await (await renderFlow()).startReading('83742456908');

    expect(screen.getByText(/This is the national ID/)).toBeOnTheScreen();
    expect(mockReadCard).not.toHaveBeenCalled();
  });

  test('an unusual document number is tried, and shown with a warning', async () => {
    mockReadCard.mockRejectedValue(new ChipError('access_denied', ''));
    const { startReading, pressButton } = await renderFlow();
    await startReading('A58F6953O');

    await pressButton('Check the details');

    expect(screen.getByLabelText('Document no')).toHaveDisplayValue('A58F6953O');
    expect(screen.getByRole('alert')).toHaveTextContent(/Check O and 0/);
  });
});

describe('reading', () => {
  test("uses the server's challenge", async () => {
    mockApi('post', '/chip/challenges', { challenges: ['AQIDBAUGBwg='] });

    await (await renderFlow()).startReading();

    expect(getReaderOptions()?.challenge).toEqual(Uint8Array.of(1, 2, 3, 4, 5, 6, 7, 8));
  });

  test('a business that keeps no ID images does not read the portrait', async () => {
    const organisation = { ...managerProfile.organisation, stores_id_images: false };

    await (await renderFlow({ profile: { ...managerProfile, organisation } })).startReading();

    expect(getReaderOptions()?.shouldReadPortrait).toBe(false);
  });

  test('shows the progress on the screen and in the system sheet', async () => {
    mockReadCard.mockReturnValue(pendingPromise);
    const { session, startReading } = await renderFlow();
    await startReading();

    act(() => mockReadCard.mock.lastCall?.[1]?.({ phase: 'portrait', fraction: 0.64 }));

    expect(screen.getByLabelText('Identity details: done')).toBeOnTheScreen();
    expect(screen.getByLabelText('Photo: in progress')).toHaveTextContent(/64%/);
    expect(session.showMessage).toHaveBeenLastCalledWith('Keep the card still\nPhoto 64%');
  });

  test('Cancel closes the session', async () => {
    mockReadCard.mockReturnValue(pendingPromise);
    const { session, startReading, pressButton } = await renderFlow();
    await startReading();

    await pressButton('Cancel');

    expect(session.close).toHaveBeenCalledTimes(1);
  });

  test('the server is asked only after the session has closed', async () => {
    const requests = mockApi('post', '/chip/check', { outcome: 'authentic', finding: 'verified' });
    const { session, startReading } = await renderFlow();
    session.close.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1000)));
    await startReading();
    expect(requests).toHaveLength(0);

    await advanceTime(1000);

    expect(requests[0]?.body).toEqual({
      sod: 'dw==',
      dg1: 'YQ==',
      challenge: 'AQ==',
      signature: 'Ag==',
    });
  });

  test.each([
    ['offline', false],
    ['when the server does not answer', true],
  ])('a read is kept without an outcome %s', async (_name, isOnline) => {
    const { onComplete, startReading } = await renderFlow({ isOnline });

    await startReading();

    expect(onComplete.mock.lastCall?.[0].chip).toMatchObject({
      evidence: { sod: 'dw==' },
      check: undefined,
    });
  });
});

describe('failures', () => {
  test.each([
    ['NFC is switched off', 'Open NFC settings', new NfcSessionError('nfc_disabled')],
    ['NFC is not available', 'Photograph the card instead', new NfcSessionError('nfc_unavailable')],
    ['No card found', 'Try again', new NfcSessionError('timeout')],
    ['The details do not match the card', 'Check the details', new ChipError('access_denied', '')],
    ['This is not a Turkish ID card', 'Try again', new ChipError('not_an_id_card', '')],
    ['The card moved away', 'Continue reading', new ChipError('connection_lost', '')],
    ['This is another card', 'Continue reading', new ChipError('different_card', '')],
    ['The chip could not be read', 'Try again', new ChipError('malformed_data', '')],
  ])('"%s" offers "%s"', async (title, action, error) => {
    mockReadCard.mockRejectedValue(error);

    await (await renderFlow()).startReading();

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: action })).toBeOnTheScreen();
  });

  test('data that the server refuses is a failed read', async () => {
    mockApi('post', '/chip/check', new ApiError('chip_data_invalid'));

    await (await renderFlow()).startReading();

    expect(screen.getByText('The chip could not be read')).toBeOnTheScreen();
  });

  test('the camera is offered at the third failure', async () => {
    mockReadCard.mockRejectedValue(new ChipError('command_failed', ''));
    const { onUseCamera, startReading, pressButton } = await renderFlow();
    await startReading();
    await pressButton('Try again');
    expect(screen.queryByText('Photograph the card instead')).toBeNull();

    await pressButton('Try again');
    await pressButton(/Photograph the card instead/);

    expect(onUseCamera).toHaveBeenCalled();
  });

  test('the camera is offered at the first timeout', async () => {
    mockReadCard.mockRejectedValue(new NfcSessionError('timeout'));

    await (await renderFlow()).startReading();

    expect(screen.getByText('Photograph the card instead')).toBeOnTheScreen();
  });

  test('continuing after a moved card keeps the reader with its bytes', async () => {
    mockReadCard.mockRejectedValue(new ChipError('connection_lost', ''));
    const { startReading, pressButton } = await renderFlow();
    await startReading();

    await pressButton('Continue reading');

    expect(ChipReader).toHaveBeenCalledTimes(1);
  });

  test('trying again after unreadable data starts a new reader', async () => {
    mockReadCard.mockRejectedValue(new ChipError('malformed_data', ''));
    const { startReading, pressButton } = await renderFlow();
    await startReading();

    await pressButton('Try again');

    expect(ChipReader).toHaveBeenCalledTimes(2);
  });
});
