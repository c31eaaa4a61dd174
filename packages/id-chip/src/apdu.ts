import { concatBytes } from '@noble/hashes/utils.js';

import { decodeInteger, encodeInteger, NO_BYTES } from './bytes';
import { ChipError } from './errors';

/** A connection to one card. */
export interface ApduTransport {
  /** Resolves with the response data followed by SW1 and SW2. Rejects when the link fails. */
  readonly transceive: (command: Uint8Array) => Promise<Uint8Array>;
  readonly supportsExtendedLength: boolean;
}

export interface Command {
  /** CLA, INS, P1 and P2. */
  readonly header: readonly [number, number, number, number];
  readonly data?: Uint8Array;
  /** Ne of ISO 7816-4. Absent for a command without response data. */
  readonly responseLength?: number;
}

export interface Response {
  readonly data: Uint8Array;
  readonly status: number;
}

export type Channel = (command: Command) => Promise<Response>;

export const MAX_SHORT_LENGTH = 0x100;
export const MAX_EXTENDED_LENGTH = 0x10000;

export const Instruction = {
  manageSecurityEnvironment: 0x22,
  externalAuthenticate: 0x82,
  getChallenge: 0x84,
  generalAuthenticate: 0x86,
  internalAuthenticate: 0x88,
  select: 0xa4,
  readBinary: 0xb0,
  readBinaryWithOffsetObject: 0xb1,
  getResponse: 0xc0,
} as const;

export const Status = {
  success: 0x9000,
  /** SW2 is the number of bytes that GET RESPONSE returns. */
  bytesAvailable: 0x6100,
  endOfFile: 0x6282,
  fileDeactivated: 0x6283,
  authenticationFailed: 0x6300,
  wrongLength: 0x6700,
  securityStatusNotSatisfied: 0x6982,
  conditionsNotSatisfied: 0x6985,
  secureMessagingMissing: 0x6987,
  secureMessagingIncorrect: 0x6988,
  incorrectData: 0x6a80,
  functionNotSupported: 0x6a81,
  fileNotFound: 0x6a82,
  keyNotFound: 0x6a88,
  offsetOutsideFile: 0x6b00,
  /** SW2 is the response length with which to repeat the command. */
  wrongResponseLength: 0x6c00,
  instructionNotSupported: 0x6d00,
} as const;

/** Returns the length that SW2 gives if the response has the SW1 of `baseStatus`. */
export function findStatusLength({ status }: Response, baseStatus: number): number | undefined {
  if ((status & 0xff00) !== baseStatus) return undefined;
  return status === baseStatus ? MAX_SHORT_LENGTH : status - baseStatus;
}

/** Encodes Le. In both the short and the extended form, zero stands for the maximum. */
export function encodeResponseLength(length: number): Uint8Array {
  return length > MAX_SHORT_LENGTH
    ? encodeInteger(length % MAX_EXTENDED_LENGTH, 2)
    : encodeInteger(length % MAX_SHORT_LENGTH);
}

/** The response length alone selects the extended form, since no command has over 255 data bytes. */
export function encodeCommand({ header, data, responseLength }: Command): Uint8Array {
  const isExtended = (responseLength ?? 0) > MAX_SHORT_LENGTH;
  return concatBytes(
    Uint8Array.from(isExtended ? [...header, 0] : header),
    data ? concatBytes(encodeInteger(data.length, isExtended ? 2 : 1), data) : NO_BYTES,
    responseLength === undefined ? NO_BYTES : encodeResponseLength(responseLength)
  );
}

/** Returns a channel that sends each command once, unprotected. */
export function createTransportChannel(transport: ApduTransport): Channel {
  return async (command) => {
    const bytes = await transport.transceive(encodeCommand(command)).catch((cause: unknown) => {
      throw new ChipError('connection_lost', 'transceive failed', { cause });
    });
    if (bytes.length < 2) throw new ChipError('connection_lost', 'response has no status word');
    return { data: bytes.subarray(0, -2), status: decodeInteger(bytes.subarray(-2)) };
  };
}

const MAX_RESPONSE_PART_COUNT = MAX_EXTENDED_LENGTH / MAX_SHORT_LENGTH;

/** Appends the parts that status 61xx announces, until `isComplete` or another status. */
export async function collectResponseParts(
  channel: Channel,
  firstPart: Response,
  isComplete: (data: Uint8Array) => boolean = () => false
): Promise<Response> {
  let response = firstPart;
  for (let partCount = 0; partCount < MAX_RESPONSE_PART_COUNT; partCount++) {
    const responseLength = findStatusLength(response, Status.bytesAvailable);
    if (responseLength === undefined || isComplete(response.data)) return response;
    const part = await channel({ header: [0, Instruction.getResponse, 0, 0], responseLength });
    response = { data: concatBytes(response.data, part.data), status: part.status };
  }
  throw new ChipError('command_failed', `response has over ${MAX_RESPONSE_PART_COUNT} parts`);
}

/** Sends a command and follows the statuses 6Cxx and 61xx. */
export async function sendCommand(channel: Channel, command: Command): Promise<Response> {
  const response = await channel(command);
  const responseLength = findStatusLength(response, Status.wrongResponseLength);
  return collectResponseParts(
    channel,
    responseLength === undefined ? response : await channel({ ...command, responseLength })
  );
}

export function createStatusError(commandName: string, { status }: Response): ChipError {
  return new ChipError('command_failed', `${commandName} returned status ${status.toString(16)}`);
}

export function requireSuccess(commandName: string, response: Response): Uint8Array {
  if (response.status !== Status.success) throw createStatusError(commandName, response);
  return response.data;
}
