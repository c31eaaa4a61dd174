import { bytesToHex } from '@noble/hashes/utils.js';

import { decodeText, NO_BYTES } from './bytes';
import { ChipError } from './errors';
import { FileTag } from './files';
import type { AccessValues } from './keys';
import { findValue, unwrapElement } from './tlv';

/** The identity on a Turkish ID card. The server derives the same values from the same files. */
export interface Holder extends AccessValues {
  readonly nationalId: string;
  readonly surname: string;
  readonly givenNames: string;
}

const Tag = { mrz: 0x5f1f, fullName: 0x5f0e, fullBirthDate: 0x5f2b } as const;
const BCD_DATE_LENGTH = 4;

/** Three TD1 lines. The groups are document number, optional data, birth date, expiry date and name. */
const MRZ_PATTERN =
  /^[A-Z<]{2}TUR([A-Z0-9<]{9})\d([0-9<]{15})(\d{6})\d[A-Z<](\d{6})[A-Z0-9<]{16}([A-Z<]{30})$/;
const NAME_PATTERN = /^[\p{L}\p{M}<' .-]+$/u;

function replaceFillers(field: string): string {
  return field.replace(/[< ]+/g, ' ').trim();
}

/** Reads SURNAME<<GIVEN<NAMES. */
function splitName(name: string): Pick<Holder, 'surname' | 'givenNames'> | undefined {
  if (!NAME_PATTERN.test(name)) return undefined;
  const [firstPart = '', ...otherParts] = name.normalize('NFC').split('<<');
  const surname = replaceFillers(firstPart);
  const givenNames = replaceFillers(otherParts.join(' '));
  return surname && givenNames ? { surname, givenNames } : undefined;
}

/** Converts a valid YYYYMMDD to YYYY-MM-DD. */
function parseDate(digits: string): string | undefined {
  const date = `${digits.slice(0, 4)}-${digits.slice(4, 6)}-${digits.slice(6)}`;
  const time = /^\d{8}$/.test(digits) ? Date.parse(date) : NaN;
  return !Number.isNaN(time) && new Date(time).toISOString().startsWith(date) ? date : undefined;
}

/** Issuers encode a full date as eight ASCII digits or four BCD bytes. */
function parseFullDate(value: Uint8Array): string | undefined {
  return parseDate(value.length === BCD_DATE_LENGTH ? bytesToHex(value) : decodeText(value));
}

function parseMrzBirthDate(digits: string, now: Date): string | undefined {
  const recentDate = parseDate(`20${digits}`);
  return recentDate && new Date(recentDate) > now ? parseDate(`19${digits}`) : recentDate;
}

/** Prefers DG11 for the name and the birth date, because the MRZ has neither Turkish letters nor centuries. */
export function parseHolder(dg1: Uint8Array, dg11: Uint8Array | undefined, now: Date): Holder {
  const mrz = decodeText(unwrapElement(unwrapElement(dg1, FileTag.dg1), Tag.mrz));
  const match = MRZ_PATTERN.exec(mrz);
  if (!match) {
    throw new ChipError(
      'not_an_id_card',
      `MRZ of ${mrz.length} characters is not that of a Turkish ID card`
    );
  }
  const [
    ,
    documentNumber = '',
    optionalData = '',
    mrzBirthDate = '',
    mrzExpiryDate = '',
    mrzName = '',
  ] = match;
  const details = dg11 ? unwrapElement(dg11, FileTag.dg11) : NO_BYTES;

  const name =
    splitName(decodeText(findValue(details, Tag.fullName) ?? NO_BYTES)) ?? splitName(mrzName);
  const birthDate =
    parseFullDate(findValue(details, Tag.fullBirthDate) ?? NO_BYTES) ??
    parseMrzBirthDate(mrzBirthDate, now);
  const expiryDate = parseDate(`20${mrzExpiryDate}`);
  if (!name || !birthDate || !expiryDate) {
    throw new ChipError('malformed_data', 'MRZ has an invalid name or date');
  }
  return {
    nationalId: replaceFillers(optionalData),
    ...name,
    documentNumber: replaceFillers(documentNumber),
    birthDate,
    expiryDate,
  };
}
