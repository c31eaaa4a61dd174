import { sha1 } from '@noble/hashes/legacy.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { encodeInteger } from './bytes';

/** The printed values that open the chip. Dates are YYYY-MM-DD. */
export interface AccessValues {
  readonly documentNumber: string;
  readonly birthDate: string;
  readonly expiryDate: string;
}

export const KeyPurpose = { encryption: 1, mac: 2, pacePassword: 3 } as const;

const DOCUMENT_NUMBER_LENGTH = 9;
const CHECK_DIGIT_WEIGHTS = '731';
const MAX_SHA1_KEY_LENGTH = 16;

function appendCheckDigit(field: string): string {
  let sum = 0;
  for (let index = 0; index < field.length; index++) {
    const value = parseInt(field.charAt(index).replace('<', '0'), 36);
    sum += value * Number(CHECK_DIGIT_WEIGHTS.charAt(index % CHECK_DIGIT_WEIGHTS.length));
  }
  return `${field}${sum % 10}`;
}

function formatMrzDate(date: string): string {
  return date.replaceAll('-', '').slice(2);
}

/** Returns the SHA-1 of the "MRZ information", the secret of both BAC and PACE. */
export function hashAccessValues({
  documentNumber,
  birthDate,
  expiryDate,
}: AccessValues): Uint8Array {
  const fields = [
    documentNumber.padEnd(DOCUMENT_NUMBER_LENGTH, '<'),
    formatMrzDate(birthDate),
    formatMrzDate(expiryDate),
  ];
  return sha1(utf8ToBytes(fields.map(appendCheckDigit).join('')));
}

/** The key derivation of ICAO 9303 part 11, 9.7.1. DES ignores parity bits, so they are not set. */
export function deriveKey(secret: Uint8Array, purpose: number, keyLength: number): Uint8Array {
  const hash = keyLength > MAX_SHA1_KEY_LENGTH ? sha256 : sha1;
  return hash(concatBytes(secret, encodeInteger(purpose, 4))).slice(0, keyLength);
}
