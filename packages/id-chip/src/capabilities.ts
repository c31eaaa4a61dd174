import { type Channel, MAX_EXTENDED_LENGTH, MAX_SHORT_LENGTH, sendCommand, Status } from './apdu';
import { decodeInteger, NO_BYTES } from './bytes';
import { createReadCommand, createSelectFileCommand, SELECT_MASTER_FILE } from './commands';
import { hasChipErrorCode } from './errors';
import { FileId } from './files';
import { findValue, parseElements } from './tlv';

/** What a chip declares before authentication. */
export interface Capabilities {
  /** EF.CardAccess; empty for a chip without PACE. */
  readonly cardAccess: Uint8Array;
  readonly maxResponseLength: number;
}

const CARD_CAPABILITIES_TAG = 0x47;
const EXTENDED_LENGTH_FLAG = 0x40;
const EXTENDED_LENGTH_INFO_TAG = 0x7f66;

/** Reads the card capabilities and extended length information (ISO 7816-4) of EF.ATR/INFO. */
export function parseMaxResponseLength(atrInfo: Uint8Array): number {
  try {
    const [, responseLimit] = parseElements(
      findValue(atrInfo, EXTENDED_LENGTH_INFO_TAG) ?? NO_BYTES
    );
    if (responseLimit) return Math.max(decodeInteger(responseLimit.value), MAX_SHORT_LENGTH);
    const flags = findValue(atrInfo, CARD_CAPABILITIES_TAG)?.[2] ?? 0;
    return flags & EXTENDED_LENGTH_FLAG ? MAX_EXTENDED_LENGTH : MAX_SHORT_LENGTH;
  } catch (error) {
    // Chip makers also store data in this file that is not TLV.
    if (hasChipErrorCode(error, 'malformed_data')) return MAX_SHORT_LENGTH;
    throw error;
  }
}

async function readPublicFile(channel: Channel, fileId: number): Promise<Uint8Array> {
  const selection = await sendCommand(channel, createSelectFileCommand(fileId));
  if (selection.status !== Status.success) return NO_BYTES;
  return (await sendCommand(channel, createReadCommand(0, MAX_SHORT_LENGTH))).data;
}

/** Leaves the master file selected. Both files are optional, so no status is an error. */
export async function readCapabilities(channel: Channel): Promise<Capabilities> {
  // iOS selects the application before it hands over the tag.
  await sendCommand(channel, SELECT_MASTER_FILE);
  return {
    cardAccess: await readPublicFile(channel, FileId.cardAccess),
    maxResponseLength: parseMaxResponseLength(await readPublicFile(channel, FileId.atrInfo)),
  };
}
