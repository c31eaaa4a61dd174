import { decodeInteger } from './bytes';
import { ChipError } from './errors';
import { FileTag } from './files';
import { findValue, unwrapElement } from './tlv';

const TAG_LIST_TAG = 0x5c;
const FACIAL_RECORD_PATH = [0x7f61, 0x7f60, 0x5f2e];
const Asn1Tag = { integer: 0x02, bitString: 0x03, sequence: 0x30 } as const;

/** Offsets and lengths in an ISO/IEC 19794-5 facial record. */
const FEATURE_POINT_COUNT_OFFSET = 18;
const FEATURE_POINTS_OFFSET = 34;
const FEATURE_POINT_LENGTH = 8;
const IMAGE_INFORMATION_LENGTH = 12;

/** Returns the outer tags of the data groups that EF.COM lists. */
export function parseListedTags(com: Uint8Array): Uint8Array {
  const tags = findValue(unwrapElement(com, FileTag.com), TAG_LIST_TAG);
  if (!tags) throw new ChipError('malformed_data', 'EF.COM has no tag list');
  return tags;
}

/** Returns the first image in DG2, as the card encodes it. */
export function extractPortrait(dg2: Uint8Array): Uint8Array | undefined {
  const record = findValue(unwrapElement(dg2, FileTag.dg2), ...FACIAL_RECORD_PATH);
  if (!record) return undefined;
  const featurePointCount = decodeInteger(
    record.subarray(FEATURE_POINT_COUNT_OFFSET, FEATURE_POINT_COUNT_OFFSET + 2)
  );
  const image = record.subarray(
    FEATURE_POINTS_OFFSET + featurePointCount * FEATURE_POINT_LENGTH + IMAGE_INFORMATION_LENGTH
  );
  return image.length > 0 ? image : undefined;
}

/** Returns the modulus length of the key in DG15, in bytes, or undefined if it is not an RSA key. */
export function parseModulusLength(dg15: Uint8Array): number | undefined {
  // The first byte of a BIT STRING counts its unused bits.
  const key = findValue(
    unwrapElement(dg15, FileTag.dg15),
    Asn1Tag.sequence,
    Asn1Tag.bitString
  )?.subarray(1);
  if (key?.[0] !== Asn1Tag.sequence) return undefined;
  const modulus = unwrapElement(unwrapElement(key, Asn1Tag.sequence), Asn1Tag.integer);
  return modulus[0] === 0 ? modulus.length - 1 : modulus.length;
}
