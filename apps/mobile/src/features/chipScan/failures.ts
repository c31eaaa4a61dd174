import { ChipError, type ChipErrorCode } from '@miyar/id-chip';

import { NfcSessionError, type NfcErrorCode } from '@/device/nfc';

export type Failure =
  | Exclude<ChipErrorCode | NfcErrorCode, 'cancelled' | 'malformed_data' | 'command_failed'>
  | 'unreadable';

export function classifyError(error: unknown): Failure | 'cancelled' {
  if (!(error instanceof ChipError || error instanceof NfcSessionError)) return 'unreadable';
  return error.code === 'malformed_data' || error.code === 'command_failed'
    ? 'unreadable'
    : error.code;
}
