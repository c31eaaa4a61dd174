import { type Command, Instruction } from './apdu';
import { encodeInteger } from './bytes';
import { APPLICATION_ID, FileId } from './files';
import { encodeElement } from './tlv';

const Selection = { masterFile: 0x00, elementaryFile: 0x02, application: 0x04 } as const;
const NO_RESPONSE_DATA = 0x0c;

/** P1 and P2 hold a 15-bit offset. A larger one needs the odd instruction, whose data is TLV. */
export const MAX_HEADER_OFFSET = 0x7fff;
export const OFFSET_TAG = 0x54;
export const DISCRETIONARY_DATA_TAG = 0x53;
export const DISCRETIONARY_DATA_HEADER_LENGTH = 4;

function createSelectCommand(selection: number, data: Uint8Array): Command {
  return { header: [0, Instruction.select, selection, NO_RESPONSE_DATA], data };
}

export const SELECT_APPLICATION = createSelectCommand(Selection.application, APPLICATION_ID);
export const SELECT_MASTER_FILE = createSelectCommand(
  Selection.masterFile,
  encodeInteger(FileId.master)
);

export function createSelectFileCommand(fileId: number): Command {
  return createSelectCommand(Selection.elementaryFile, encodeInteger(fileId, 2));
}

export function createReadCommand(offset: number, responseLength: number): Command {
  if (offset <= MAX_HEADER_OFFSET) {
    return { header: [0, Instruction.readBinary, offset >> 8, offset & 0xff], responseLength };
  }
  const data = encodeElement(OFFSET_TAG, encodeInteger(offset));
  return { header: [0, Instruction.readBinaryWithOffsetObject, 0, 0], data, responseLength };
}
