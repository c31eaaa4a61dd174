import type { ErrorCode, FieldError, Problem } from './schema.gen';

/** `network_error` means that no response arrived, so the request may or may not have run. */
export type ApiErrorCode = ErrorCode | 'network_error';

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  /** The HTTP status, or 0 without a response. */
  readonly status: number;
  readonly fieldErrors: readonly FieldError[];
  readonly params: Readonly<Record<string, unknown>>;

  constructor(code: ApiErrorCode, { status = 0, errors = [], params = {} }: Partial<Problem> = {}) {
    super(`API request failed: status=${status} code=${code} errors=${JSON.stringify(errors)}`);
    this.code = code;
    this.status = status;
    this.fieldErrors = errors;
    this.params = params;
  }
}

export function hasErrorCode(error: unknown, ...codes: readonly ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Reports whether repeating the same request later may succeed. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && (error.code === 'network_error' || error.status >= 500);
}
