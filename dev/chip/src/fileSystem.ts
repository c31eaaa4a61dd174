import {
  APPLICATION_ID,
  decodeInteger,
  DISCRETIONARY_DATA_HEADER_LENGTH,
  DISCRETIONARY_DATA_TAG,
  encodeElement,
  FileId,
  FileTag,
  Instruction,
  OFFSET_TAG,
  type Response,
  Status,
  unwrapElement,
} from '@miyar/id-chip/protocol';
import { equalBytes } from '@noble/curves/utils.js';

import type { Card } from './cards';
import { createFailure, createSuccess, type ReceivedCommand } from './messages';

type CardFileName = keyof Card['files'];

/** A block that the chip returned for READ BINARY. */
export interface ServedBlock {
  readonly fileName: CardFileName;
  readonly offset: number;
  readonly length: number;
}

export class FileSystem {
  readonly servedBlocks: ServedBlock[] = [];
  private isApplicationSelected = false;
  private selectedFileName: CardFileName | undefined;

  constructor(private readonly files: Card['files']) {}

  selectMasterFile(): void {
    this.isApplicationSelected = false;
    this.selectedFileName = undefined;
  }

  selectFile({ data }: ReceivedCommand, isAuthenticated: boolean): Response {
    const isApplication = equalBytes(data, APPLICATION_ID);
    if (isApplication || decodeInteger(data) === FileId.master) {
      this.selectMasterFile();
      this.isApplicationSelected = isApplication;
      return createSuccess();
    }
    if (this.isApplicationSelected && !isAuthenticated) {
      return createFailure(Status.securityStatusNotSatisfied);
    }
    this.selectedFileName = (Object.keys(this.files) as CardFileName[]).find((name) => {
      const isApplicationFile = name in FileTag;
      return (
        this.files[name] &&
        FileId[name] === decodeInteger(data) &&
        isApplicationFile === this.isApplicationSelected
      );
    });
    return this.selectedFileName ? createSuccess() : createFailure(Status.fileNotFound);
  }

  readBinary({ header: [, instruction, p1, p2], data, responseLength }: ReceivedCommand): Response {
    const fileName = this.selectedFileName;
    const file = fileName && this.files[fileName];
    if (!file) return createFailure(Status.conditionsNotSatisfied);
    const hasOffsetObject = instruction === Instruction.readBinaryWithOffsetObject;
    const offset = decodeInteger(
      hasOffsetObject ? unwrapElement(data, OFFSET_TAG) : Uint8Array.of(p1, p2)
    );
    if (offset >= file.length) return createFailure(Status.offsetOutsideFile);
    const length = hasOffsetObject
      ? responseLength - DISCRETIONARY_DATA_HEADER_LENGTH
      : responseLength;
    const block = file.subarray(offset, offset + length);
    this.servedBlocks.push({ fileName, offset, length: block.length });
    return {
      data: hasOffsetObject ? encodeElement(DISCRETIONARY_DATA_TAG, block) : block,
      status: block.length < length ? Status.endOfFile : Status.success,
    };
  }
}
