import type { ApduTransport } from '@miyar/id-chip';

export type NfcErrorCode = 'cancelled' | 'timeout' | 'nfc_disabled' | 'nfc_unavailable';

export class NfcSessionError extends Error {
  override readonly name = 'NfcSessionError';

  constructor(
    readonly code: NfcErrorCode,
    options?: ErrorOptions
  ) {
    super(`NFC session ended with ${code}`, options);
  }
}

/** Messages appear in the system's NFC sheet, which only iOS has. */
export interface NfcSession {
  /** Resolves when a card is in the field. Another call drops that connection and waits again. */
  readonly waitForCard: (message: string) => Promise<ApduTransport>;
  readonly showMessage: (message: string) => void;
  /** Releases the radio and never rejects. A pending `waitForCard` may never settle. */
  readonly close: (errorMessage?: string) => Promise<void>;
}

export interface Nfc {
  /** False without NFC hardware or permission. True while NFC is only switched off. */
  readonly isSupported: () => Promise<boolean>;
  readonly openSettings: () => Promise<unknown>;
  readonly createSession: () => NfcSession;
}
