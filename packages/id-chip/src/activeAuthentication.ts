import {
  createStatusError,
  Instruction,
  MAX_EXTENDED_LENGTH,
  MAX_SHORT_LENGTH,
  type Response,
  Status,
} from './apdu';
import { parseModulusLength } from './dataGroups';
import type { ChipSession } from './session';

/** With these statuses a chip says that it has no private key, as a copy of a card would. */
const NO_KEY_STATUSES: readonly number[] = [
  Status.instructionNotSupported,
  Status.functionNotSupported,
  Status.keyNotFound,
  Status.conditionsNotSatisfied,
];

/**
 * Returns the chip's signature of the challenge, or undefined if it has no key. Any other failure
 * is an error, so that a transmission fault never makes a genuine card look like a copy.
 */
export async function requestChipSignature(
  session: ChipSession,
  dg15: Uint8Array,
  challenge: Uint8Array,
  canUseExtendedLength: boolean
): Promise<Uint8Array | undefined> {
  const minLength = parseModulusLength(dg15) ?? 1;
  const isComplete = ({ status, data }: Response) =>
    status === Status.success && data.length >= minLength;
  const sendChallenge = (responseLength: number) =>
    session.sendCommand({
      header: [0, Instruction.internalAuthenticate, 0, 0],
      data: challenge,
      responseLength,
    });

  let response = await sendChallenge(MAX_SHORT_LENGTH);
  // A protected RSA-2048 signature exceeds a short response, and not every chip sends it in parts.
  if (
    !isComplete(response) &&
    canUseExtendedLength &&
    minLength > session.computeCapacity(MAX_SHORT_LENGTH)
  ) {
    response = await sendChallenge(MAX_EXTENDED_LENGTH);
  }
  if (NO_KEY_STATUSES.includes(response.status)) return undefined;
  if (!isComplete(response)) {
    throw createStatusError(
      `INTERNAL AUTHENTICATE with ${response.data.length} of ${minLength} bytes`,
      response
    );
  }
  return response.data;
}
