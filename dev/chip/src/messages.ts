import {
  type Command,
  decodeInteger,
  MAX_EXTENDED_LENGTH,
  MAX_SHORT_LENGTH,
  NO_BYTES,
  type Response,
  Status,
} from '@miyar/id-chip/protocol';

/** A command as the chip sees it: absent data is empty, and an absent response length is 0. */
export type ReceivedCommand = Required<Command>;

export function createSuccess(data = NO_BYTES): Response {
  return { data, status: Status.success };
}

export function createFailure(status: number): Response {
  return { data: NO_BYTES, status };
}

export function decodeResponseLength(field: Uint8Array): number {
  if (field.length === 0) return 0;
  return decodeInteger(field) || (field.length === 1 ? MAX_SHORT_LENGTH : MAX_EXTENDED_LENGTH);
}

export function decodeCommand(bytes: Uint8Array): ReceivedCommand {
  const [cla = 0, instruction = 0, p1 = 0, p2 = 0] = bytes;
  const isExtended = bytes.length > 5 && bytes[4] === 0;
  const fieldLength = isExtended ? 2 : 1;
  const body = bytes.subarray(isExtended ? 5 : 4);
  const dataEnd =
    body.length > fieldLength ? fieldLength + decodeInteger(body.subarray(0, fieldLength)) : 0;
  return {
    header: [cla, instruction, p1, p2],
    data: body.subarray(fieldLength, dataEnd),
    responseLength: decodeResponseLength(body.subarray(dataEnd)),
  };
}
