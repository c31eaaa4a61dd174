import type { ApduTransport } from '@miyar/id-chip';
import NfcManager from 'react-native-nfc-manager';

/** Returns a transport to the connected tag. The library accepts only plain arrays. */
export function createTransport(supportsExtendedLength: boolean): ApduTransport {
  return {
    supportsExtendedLength,
    transceive: async (command) =>
      Uint8Array.from(await NfcManager.isoDepHandler.transceive(Array.from(command))),
  };
}
