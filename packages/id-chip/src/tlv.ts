import { concatBytes } from '@noble/hashes/utils.js';

import { decodeInteger, encodeInteger } from './bytes';
import { ChipError } from './errors';

/** A BER-TLV element. */
export interface Element {
  readonly tag: number;
  readonly value: Uint8Array;
  /** The byte count of tag, length and value. */
  readonly totalLength: number;
}

interface Header {
  readonly tag: number;
  readonly valueOffset: number;
  readonly totalLength: number;
}

const MULTI_BYTE_TAG_MASK = 0x1f;
const LONG_LENGTH_FLAG = 0x80;
const MAX_LENGTH_BYTE_COUNT = 3;

function sliceExactly(bytes: Uint8Array, offset: number, length: number): Uint8Array {
  if (offset + length > bytes.length) {
    throw new ChipError(
      'malformed_data',
      `TLV needs ${offset + length} bytes, input has ${bytes.length}`
    );
  }
  return bytes.subarray(offset, offset + length);
}

/** Parses a tag and a length; the value may be incomplete. ICAO 9303 tags have at most two bytes. */
export function parseHeader(bytes: Uint8Array): Header {
  const firstByte = decodeInteger(sliceExactly(bytes, 0, 1));
  const tagLength = (firstByte & MULTI_BYTE_TAG_MASK) === MULTI_BYTE_TAG_MASK ? 2 : 1;
  const tag = decodeInteger(sliceExactly(bytes, 0, tagLength));
  const lengthByte = decodeInteger(sliceExactly(bytes, tagLength, 1));
  if (lengthByte < LONG_LENGTH_FLAG) {
    return { tag, valueOffset: tagLength + 1, totalLength: tagLength + 1 + lengthByte };
  }
  const byteCount = lengthByte - LONG_LENGTH_FLAG;
  if (byteCount === 0 || byteCount > MAX_LENGTH_BYTE_COUNT) {
    throw new ChipError('malformed_data', `TLV length has ${byteCount} bytes`);
  }
  const valueOffset = tagLength + 1 + byteCount;
  const valueLength = decodeInteger(sliceExactly(bytes, tagLength + 1, byteCount));
  return { tag, valueOffset, totalLength: valueOffset + valueLength };
}

function parseFirstElement(bytes: Uint8Array): Element {
  const { tag, valueOffset, totalLength } = parseHeader(bytes);
  return { tag, value: sliceExactly(bytes, 0, totalLength).subarray(valueOffset), totalLength };
}

export function parseElements(bytes: Uint8Array): Element[] {
  const elements: Element[] = [];
  let offset = 0;
  while (offset < bytes.length) {
    const element = parseFirstElement(bytes.subarray(offset));
    elements.push(element);
    offset += element.totalLength;
  }
  return elements;
}

/** Returns the value of the first element, which must have `expectedTag`. */
export function unwrapElement(bytes: Uint8Array, expectedTag: number): Uint8Array {
  const { tag, value } = parseFirstElement(bytes);
  if (tag !== expectedTag) {
    throw new ChipError(
      'malformed_data',
      `tag is ${tag.toString(16)}, expected ${expectedTag.toString(16)}`
    );
  }
  return value;
}

/** Follows a path of nested tags through a sequence of elements. */
export function findValue(bytes: Uint8Array, ...path: number[]): Uint8Array | undefined {
  let value: Uint8Array | undefined = bytes;
  for (const tag of path) {
    value &&= parseElements(value).find((element) => element.tag === tag)?.value;
  }
  return value;
}

export function encodeElement(tag: number, ...valueParts: Uint8Array[]): Uint8Array {
  const value = concatBytes(...valueParts);
  const length = encodeInteger(value.length);
  const lengthPrefix = value.length < LONG_LENGTH_FLAG ? [] : [LONG_LENGTH_FLAG + length.length];
  return concatBytes(encodeInteger(tag), Uint8Array.from(lengthPrefix), length, value);
}
