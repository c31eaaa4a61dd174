import NfcManager, { NfcAdapter, NfcEvents, NfcTech } from 'react-native-nfc-manager';

import { NfcSessionError, type NfcSession } from '../nfc';
import { createTransport } from './nfcTransport';

/** The default is shorter than a chip's RSA signature takes. */
const TRANSCEIVE_TIMEOUT_MS = 8000;
const MAX_SHORT_APDU_LENGTH = 261;
/** Without reader mode, Android opens its own tag screen for a card that is still on the phone. */
const READER_MODE_RELEASE_DELAY_MS = 5000;

const READER_MODE_OPTIONS = {
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A |
    NfcAdapter.FLAG_READER_NFC_B |
    NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK,
  // The idle time before a presence check, which on some phones is a command that ends secure messaging.
  readerModeDelay: 2000,
};

let releaseTimer: ReturnType<typeof setTimeout> | undefined;

export function createAndroidSession(): NfcSession {
  let isClosed = false;

  function requireOpenSession() {
    if (isClosed) throw new NfcSessionError('cancelled');
  }

  /** Restarts reader mode, because Android reports a card that stays in the field only once. */
  async function connectToNextTag(): Promise<boolean> {
    requireOpenSession();
    clearTimeout(releaseTimer);
    await NfcManager.cancelTechnologyRequest();
    await NfcManager.unregisterTagEvent();
    // `requestTechnology` would miss a card that is reported before the request has been made.
    const discovery = new Promise((resolve) =>
      NfcManager.setEventListener(NfcEvents.DiscoverTag, resolve)
    );
    await NfcManager.registerTagEvent(READER_MODE_OPTIONS);
    await discovery;
    requireOpenSession();
    return NfcManager.connect([NfcTech.IsoDep]).then(
      () => true,
      () => false
    );
  }

  return {
    async waitForCard() {
      if (!(await NfcManager.isEnabled())) throw new NfcSessionError('nfc_disabled');
      let isConnected = false;
      while (!isConnected) isConnected = await connectToNextTag();
      await NfcManager.setTimeout(TRANSCEIVE_TIMEOUT_MS);
      return createTransport((await NfcManager.getMaxTransceiveLength()) > MAX_SHORT_APDU_LENGTH);
    },
    showMessage: () => undefined,
    async close() {
      isClosed = true;
      clearTimeout(releaseTimer);
      releaseTimer = setTimeout(
        () => void NfcManager.unregisterTagEvent(),
        READER_MODE_RELEASE_DELAY_MS
      );
      await NfcManager.cancelTechnologyRequest();
    },
  };
}
