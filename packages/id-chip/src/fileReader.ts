import { equalBytes } from '@noble/curves/utils.js';
import { concatBytes } from '@noble/hashes/utils.js';

import { createStatusError, MAX_SHORT_LENGTH, type Response, Status } from './apdu';
import { NO_BYTES } from './bytes';
import {
  createReadCommand,
  DISCRETIONARY_DATA_HEADER_LENGTH,
  DISCRETIONARY_DATA_TAG,
  MAX_HEADER_OFFSET,
} from './commands';
import { ChipError } from './errors';
import { FileId, type FileName, FileTag } from './files';
import type { ChipSession } from './session';
import { parseHeader, unwrapElement } from './tlv';

const MAX_FILE_LENGTH = 128 * 1024;
/** Longer responses would save few commands, and lose more when the card moves. */
const PREFERRED_RESPONSE_LENGTH = 2048;
/** A one-byte tag and the longest length field. */
const FILE_HEADER_LENGTH = 5;
const FINGERPRINT_LENGTH = 96;

const ABSENT_FILE_STATUSES: readonly number[] = [
  Status.fileNotFound,
  Status.fileDeactivated,
  Status.securityStatusNotSatisfied,
  Status.offsetOutsideFile,
];
const REJECTED_LENGTH_STATUSES: readonly number[] = [
  Status.wrongLength,
  Status.offsetOutsideFile,
  Status.endOfFile,
];

/** An absent file has length 0. */
interface PartialFile {
  readonly length: number;
  bytes: Uint8Array;
}

function isLengthRejected({ data, status }: Response): boolean {
  return data.length === 0 && REJECTED_LENGTH_STATUSES.includes(status);
}

function extractBlock(response: Response, offset: number): Uint8Array {
  if (response.status !== Status.success && response.status !== Status.endOfFile) {
    throw createStatusError(`READ BINARY at offset ${offset}`, response);
  }
  return offset > MAX_HEADER_OFFSET
    ? unwrapElement(response.data, DISCRETIONARY_DATA_TAG)
    : response.data;
}

function parseFileLength(name: FileName, firstBlock: Uint8Array): number {
  // A file that was allocated and never written holds only 00 or FF.
  if (firstBlock.every((byte) => byte === 0x00 || byte === 0xff)) return 0;
  const { tag, totalLength } = parseHeader(firstBlock);
  if (tag !== FileTag[name] || totalLength > MAX_FILE_LENGTH) {
    throw new ChipError(
      'malformed_data',
      `${name} has tag ${tag.toString(16)} and length ${totalLength}`
    );
  }
  return totalLength;
}

/** Reads the files of one card, and keeps every received block across connections. */
export class FileReader {
  private readonly files = new Map<FileName, PartialFile>();
  private responseLengthLimit = PREFERRED_RESPONSE_LENGTH;
  private blockLengthLimit = Infinity;
  private hasExtendedReadSucceeded = false;

  /** Returns undefined for a file that the chip does not have. */
  async readFile(
    session: ChipSession,
    name: FileName,
    onProgress?: (fraction: number) => void
  ): Promise<Uint8Array | undefined> {
    const file = this.files.get(name) ?? (await this.startFile(session, name));
    this.files.set(name, file);
    while (file.bytes.length < file.length) {
      onProgress?.(file.bytes.length / file.length);
      const block = await this.readBlock(
        session,
        name,
        file.bytes.length,
        file.length - file.bytes.length
      );
      file.bytes = concatBytes(file.bytes, block);
    }
    return file.length > 0 ? file.bytes : undefined;
  }

  /**
   * Compares the chip with the kept files, by one command: the signature at the end of EF.SOD, which
   * covers every data group, or DG1 while EF.SOD is incomplete.
   */
  async isSameCard(session: ChipSession): Promise<boolean> {
    for (const name of ['sod', 'dg1'] as const) {
      const file = this.files.get(name);
      if (!file?.length || file.bytes.length < file.length) continue;
      const offset = Math.max(0, file.length - FINGERPRINT_LENGTH);
      const length = Math.min(file.length - offset, this.blockLengthLimit);
      const { data } = await this.sendRead(session, name, offset, length);
      return data.length > 0 && equalBytes(data, file.bytes.subarray(offset, offset + data.length));
    }
    return false;
  }

  discardFiles(): void {
    this.files.clear();
  }

  /** Asks for a whole first block, which saves the usual separate command for the header. */
  private async startFile(session: ChipSession, name: FileName): Promise<PartialFile> {
    let response = await this.sendRead(session, name, 0, this.computeBlockLength(session));
    if (isLengthRejected(response)) {
      response = await this.sendRead(session, name, 0, FILE_HEADER_LENGTH);
    }
    if (ABSENT_FILE_STATUSES.includes(response.status)) return { length: 0, bytes: NO_BYTES };
    const firstBlock = extractBlock(response, 0);
    const length = parseFileLength(name, firstBlock);
    return { length, bytes: firstBlock.subarray(0, length) };
  }

  private async readBlock(
    session: ChipSession,
    name: FileName,
    offset: number,
    remainingLength: number
  ): Promise<Uint8Array> {
    const overhead = offset > MAX_HEADER_OFFSET ? DISCRETIONARY_DATA_HEADER_LENGTH : 0;
    const length = Math.min(remainingLength + overhead, this.computeBlockLength(session));
    const response = await this.sendRead(session, name, offset, length);
    if (isLengthRejected(response) && length > 2 * FILE_HEADER_LENGTH) {
      this.blockLengthLimit = Math.floor(length / 2);
      return this.readBlock(session, name, offset, remainingLength);
    }
    const block = extractBlock(response, offset).subarray(0, remainingLength);
    if (block.length === 0) {
      throw new ChipError('malformed_data', `${name} ends early, at offset ${offset}`);
    }
    return block;
  }

  private computeBlockLength(session: ChipSession): number {
    const responseLength = Math.min(session.maxResponseLength, this.responseLengthLimit);
    return Math.min(session.computeCapacity(responseLength), this.blockLengthLimit);
  }

  private async sendRead(
    session: ChipSession,
    name: FileName,
    offset: number,
    length: number
  ): Promise<Response> {
    if (length <= MAX_SHORT_LENGTH) {
      const shortLength = Math.min(length, session.computeCapacity(MAX_SHORT_LENGTH));
      return session.sendCommand(createReadCommand(offset, shortLength), FileId[name]);
    }
    try {
      const response = await session.sendCommand(createReadCommand(offset, length), FileId[name]);
      this.hasExtendedReadSucceeded ||= response.data.length > MAX_SHORT_LENGTH;
      return response;
    } catch (error) {
      // Android reports a response that is too long for the phone exactly like a lost tag.
      if (!this.hasExtendedReadSucceeded) this.responseLengthLimit = MAX_SHORT_LENGTH;
      throw error;
    }
  }
}
