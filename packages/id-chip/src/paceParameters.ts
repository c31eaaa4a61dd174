import type { WeierstrassPoint, WeierstrassPointCons } from '@noble/curves/abstract/weierstrass.js';
import { brainpoolP256r1, brainpoolP384r1, brainpoolP512r1 } from '@noble/curves/misc.js';
import { p256, p384, p521 } from '@noble/curves/nist.js';
import { bytesToNumberBE } from '@noble/curves/utils.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import { decodeInteger, type RandomSource } from './bytes';
import { createAesCbc, createAesCipher, type SessionCipher } from './ciphers';
import { deriveKey, KeyPurpose } from './keys';
import { encodeElement, parseElements, unwrapElement } from './tlv';

export type Point = WeierstrassPoint<bigint>;

/** One PACE variant that a chip offers: ECDH generic mapping with AES. */
export interface PaceParameters {
  readonly protocolOid: Uint8Array;
  readonly keyLength: number;
  readonly curveId: number;
  readonly curve: WeierstrassPointCons<bigint>;
}

/** The tags inside GENERAL AUTHENTICATE. */
export const PaceTag = {
  container: 0x7c,
  encryptedNonce: 0x80,
  terminalMappingKey: 0x81,
  chipMappingKey: 0x82,
  terminalEphemeralKey: 0x83,
  chipEphemeralKey: 0x84,
  terminalToken: 0x85,
  chipToken: 0x86,
} as const;

const SET_TAG = 0x31;
const OID_TAG = 0x06;
const PUBLIC_KEY_TAG = 0x7f49;
const POINT_TAG = 0x86;

/** The AES key length of each id-PACE-ECDH-GM-AES-CBC-CMAC identifier. */
const KEY_LENGTHS = new Map([
  ['04007f00070202040202', 16],
  ['04007f00070202040203', 24],
  ['04007f00070202040204', 32],
]);

/** The standardised domain parameters of ICAO 9303 part 11, 9.5.1. */
const CURVES = new Map([
  [12, p256.Point],
  [13, brainpoolP256r1.Point],
  [15, p384.Point],
  [16, brainpoolP384r1.Point],
  [17, brainpoolP512r1.Point],
  [18, p521.Point],
]);

/** Returns one entry per SecurityInfo of EF.CardAccess: undefined unless it is a supported PACE variant. */
export function parseCardAccess(file: Uint8Array): (PaceParameters | undefined)[] {
  return parseElements(unwrapElement(file, SET_TAG)).map((securityInfo) => {
    const [protocol, , parameterId] = parseElements(securityInfo.value);
    if (!protocol || !parameterId) return undefined;
    const keyLength = KEY_LENGTHS.get(bytesToHex(protocol.value));
    const curveId = decodeInteger(parameterId.value);
    const curve = CURVES.get(curveId);
    return keyLength && curve
      ? { protocolOid: protocol.value, keyLength, curveId, curve }
      : undefined;
  });
}

export function createNonceCipher({ keyLength }: PaceParameters, accessHash: Uint8Array) {
  return createAesCbc(deriveKey(accessHash, KeyPurpose.pacePassword, keyLength));
}

export function generatePrivateKey(
  { curve }: PaceParameters,
  getRandomBytes: RandomSource
): bigint {
  for (;;) {
    const candidate = BigInt.asUintN(
      curve.Fn.BITS,
      bytesToNumberBE(getRandomBytes(curve.Fn.BYTES))
    );
    if (curve.Fn.isValidNot0(candidate)) return candidate;
  }
}

/** Returns a copy of the generator. The library's own builds a table that one use does not repay. */
export function copyGenerator({ curve }: PaceParameters): Point {
  return curve.fromAffine(curve.BASE.toAffine());
}

export function mapGenerator(
  parameters: PaceParameters,
  nonce: Uint8Array,
  sharedPoint: Point
): Point {
  const scalar = parameters.curve.Fn.create(bytesToNumberBE(nonce));
  return copyGenerator(parameters).multiply(scalar).add(sharedPoint);
}

export function derivePaceCipher(
  { curve, keyLength }: PaceParameters,
  sharedPoint: Point
): SessionCipher {
  return createAesCipher(curve.Fp.toBytes(sharedPoint.x), keyLength);
}

/** Returns the token that proves the session keys to the owner of `receiverKey`. */
export function computePaceToken(
  { protocolOid }: PaceParameters,
  cipher: SessionCipher,
  receiverKey: Point
): Uint8Array {
  return cipher.computeMac(
    encodeElement(
      PUBLIC_KEY_TAG,
      encodeElement(OID_TAG, protocolOid),
      encodeElement(POINT_TAG, receiverKey.toBytes(false))
    )
  );
}
