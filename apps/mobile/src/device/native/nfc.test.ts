import { Platform } from 'react-native';
import NfcManager, { NfcError, NfcTech } from 'react-native-nfc-manager';

import { nfc } from './nfc';
import { security } from './security';

jest.mock('./security', () => ({ security: { setHiddenInAppSwitcher: jest.fn() } }));

jest.mock('react-native-nfc-manager', () => {
  const { NativeModules } = jest.requireActual<{ NativeModules: Record<string, unknown> }>(
    'react-native'
  );
  NativeModules.NfcManager = { addListener: jest.fn(), removeListeners: jest.fn() };
  const library = jest.requireActual<object>('react-native-nfc-manager');
  const methodNames = [
    'cancelTechnologyRequest',
    'connect',
    'getMaxTransceiveLength',
    'invalidateSessionWithErrorIOS',
    'isEnabled',
    'isSupported',
    'registerTagEvent',
    'requestTechnology',
    'restartTechnologyRequestIOS',
    'setAlertMessageIOS',
    'setEventListener',
    'setTimeout',
    'start',
    'unregisterTagEvent',
  ];
  const methods = Object.fromEntries(
    methodNames.map((name) => [name, jest.fn(() => Promise.resolve())])
  );
  return {
    ...library,
    __esModule: true,
    default: { ...methods, isoDepHandler: { transceive: jest.fn() } },
  };
});

const manager = jest.mocked(NfcManager);

function emitEvent(): void {
  const [, listener] = manager.setEventListener.mock.lastCall as unknown as [string, () => void];
  listener();
}

async function connectToCard() {
  const session = nfc.createSession();
  return { session, transport: await session.waitForCard('Hold the card') };
}

beforeEach(() => {
  jest.useFakeTimers();
  manager.isEnabled.mockResolvedValue(true);
  manager.requestTechnology.mockResolvedValue(NfcTech.IsoDep);
});

test('a phone on which the module does not start is not supported', async () => {
  manager.start.mockRejectedValueOnce(new Error('no nfc support'));

  await expect(nfc.isSupported()).resolves.toBe(false);
});

test('a command is passed as a plain array and its response returned as bytes', async () => {
  manager.isoDepHandler.transceive.mockResolvedValue([0x90, 0x00]);
  const { transport } = await connectToCard();

  await expect(transport.transceive(Uint8Array.of(0x00, 0x84))).resolves.toEqual(
    Uint8Array.of(0x90, 0x00)
  );
  expect(manager.isoDepHandler.transceive.mock.calls).toStrictEqual([[[0x00, 0x84]]]);
});

describe('Android', () => {
  beforeAll(() => jest.replaceProperty(Platform, 'OS', 'android'));
  afterAll(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  // The card is already on the phone, so it is reported as soon as reader mode starts.
  beforeEach(() => {
    manager.registerTagEvent.mockImplementation(() => {
      emitEvent();
      return Promise.resolve();
    });
  });

  test('polls in reader mode for types A and B, without the NDEF check', async () => {
    await connectToCard();

    expect(manager.registerTagEvent.mock.lastCall).toMatchObject([
      { isReaderModeEnabled: true, readerModeFlags: 0x83 },
    ]);
  });

  test('raises the transceive timeout after every connection', async () => {
    const { session } = await connectToCard();

    await session.waitForCard('');

    expect(manager.setTimeout.mock.calls).toEqual([[8000], [8000]]);
  });

  test.each([
    [261, false],
    [65279, true],
  ])('a transceive limit of %i bytes gives extended length: %s', async (limit, expected) => {
    manager.getMaxTransceiveLength.mockResolvedValue(limit);

    expect((await connectToCard()).transport.supportsExtendedLength).toBe(expected);
  });

  test('keeps waiting after a tag that cannot be connected', async () => {
    manager.connect.mockRejectedValueOnce(new Error('unsupported tag api'));

    await connectToCard();

    expect(manager.connect.mock.calls).toHaveLength(2);
  });

  test('reports that NFC is switched off', async () => {
    manager.isEnabled.mockResolvedValue(false);

    await expect(connectToCard()).rejects.toMatchObject({ code: 'nfc_disabled' });
  });

  test('leaves reader mode five seconds after closing', async () => {
    const { session } = await connectToCard();
    manager.unregisterTagEvent.mockClear();

    await session.close();
    jest.advanceTimersByTime(5000);

    expect(manager.unregisterTagEvent.mock.calls).toHaveLength(1);
  });

  test('stays in reader mode when another session starts within that time', async () => {
    await (await connectToCard()).session.close();
    await connectToCard();
    manager.unregisterTagEvent.mockClear();

    jest.advanceTimersByTime(5000);

    expect(manager.unregisterTagEvent.mock.calls).toHaveLength(0);
  });

  test('connects to no tag for a session that is closed while it starts', async () => {
    const session = nfc.createSession();
    const connection = session.waitForCard('');

    void session.close();

    await expect(connection).rejects.toMatchObject({ code: 'cancelled' });
    expect(manager.connect.mock.calls).toHaveLength(0);
  });
});

describe('iOS', () => {
  test('opens the sheet with the message and the default polling', async () => {
    await connectToCard();

    expect(manager.requestTechnology.mock.calls).toEqual([
      ['IsoDep', { alertMessage: 'Hold the card' }],
    ]);
  });

  test('suspends the app switcher blur only while the sheet is open', async () => {
    const { session } = await connectToCard();

    await session.close();

    expect(jest.mocked(security.setHiddenInAppSwitcher).mock.calls).toEqual([[false], [true]]);
  });

  test('reconnects inside the open sheet', async () => {
    const { session } = await connectToCard();

    await session.waitForCard('The card moved');

    expect(manager.restartTechnologyRequestIOS.mock.calls).toHaveLength(1);
    expect(manager.setAlertMessageIOS.mock.lastCall).toEqual(['The card moved']);
  });

  test.each<[string, Error]>([
    ['cancelled', new NfcError.UserCancel()],
    ['timeout', new NfcError.Timeout()],
    ['nfc_unavailable', new NfcError.SecurityViolation()],
  ])('reports %s for the matching Core NFC error', async (code, error) => {
    manager.requestTechnology.mockRejectedValue(error);

    await expect(connectToCard()).rejects.toMatchObject({ code });
  });

  test('reports Cancel during a read as cancelled', async () => {
    const { session } = await connectToCard();
    manager.restartTechnologyRequestIOS.mockRejectedValueOnce(new Error('No active registration'));

    emitEvent();

    await expect(session.waitForCard('')).rejects.toMatchObject({ code: 'cancelled' });
  });

  test('closes the sheet with an error message', async () => {
    const { session } = await connectToCard();

    await session.close('Not an ID card');

    expect(manager.invalidateSessionWithErrorIOS.mock.calls).toEqual([['Not an ID card']]);
  });

  test('closing succeeds after the system has closed the sheet', async () => {
    const { session } = await connectToCard();
    manager.invalidateSessionWithErrorIOS.mockRejectedValueOnce(new Error('No active session'));

    await expect(session.close('No card found')).resolves.toBeUndefined();
  });
});
