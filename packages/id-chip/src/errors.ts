export type ChipErrorCode =
  /** The transport failed. The next read resumes. */
  | 'connection_lost'
  /** The chip rejected the access values. */
  | 'access_denied'
  /** The chip rejected access values that an earlier connection's chip had accepted. */
  | 'different_card'
  /** The chip has no travel document application, or is not a Turkish ID card. */
  | 'not_an_id_card'
  | 'malformed_data'
  | 'command_failed';

/** Its message holds no personal data. */
export class ChipError extends Error {
  override readonly name = 'ChipError';

  constructor(
    readonly code: ChipErrorCode,
    message: string,
    options?: ErrorOptions
  ) {
    super(message, options);
  }
}

export function hasChipErrorCode(error: unknown, code: ChipErrorCode): boolean {
  return error instanceof ChipError && error.code === code;
}
