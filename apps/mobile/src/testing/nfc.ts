import type { ChipData } from '@miyar/id-chip';

import type { Nfc, NfcSession } from '@/device/nfc';

/** What `ChipReader.readCard` returns in screen tests. */
export const sampleChipData: ChipData = {
  holder: {
    nationalId: '83742456908',
    surname: 'ALTINTAŞ',
    givenNames: 'PINAR',
    documentNumber: 'A58F69537',
    birthDate: '1984-02-08',
    expiryDate: '2035-09-16',
  },
  portrait: Uint8Array.of(0xff, 0xd8, 0xff),
  files: { sod: Uint8Array.of(0x77), dg1: Uint8Array.of(0x61) },
  challenge: Uint8Array.of(1),
  signature: Uint8Array.of(2),
};

/** A session whose card arrives at once. */
export function createTestNfcSession(): jest.Mocked<NfcSession> {
  return {
    waitForCard: jest
      .fn()
      .mockResolvedValue({ supportsExtendedLength: false, transceive: jest.fn() }),
    showMessage: jest.fn(),
    close: jest.fn().mockResolvedValue(undefined),
  };
}

/** Without `session`, the phone has no NFC. */
export function createTestNfc(session?: NfcSession): Nfc {
  return {
    isSupported: () => Promise.resolve(session !== undefined),
    openSettings: jest.fn(),
    createSession: () => session ?? createTestNfcSession(),
  };
}
