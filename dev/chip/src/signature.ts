import type { RandomSource } from '@miyar/id-chip/protocol';
import { pow } from '@noble/curves/abstract/modular.js';
import { bitLen, bytesToNumberBE, numberToBytesBE } from '@noble/curves/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';

import type { RsaPrivateKey } from './cards';

const HEADER = Uint8Array.of(0x6a);
const SHA256_TRAILER = Uint8Array.of(0x34, 0xcc);

/** Returns an ISO/IEC 9796-2 scheme 1 signature with SHA-256. */
export function signChallenge(
  { modulus, privateExponent }: RsaPrivateKey,
  challenge: Uint8Array,
  getRandomBytes: RandomSource
): Uint8Array {
  const length = bitLen(modulus) / 8;
  const nonce = getRandomBytes(length - HEADER.length - sha256.outputLen - SHA256_TRAILER.length);
  const representative = concatBytes(
    HEADER,
    nonce,
    sha256(concatBytes(nonce, challenge)),
    SHA256_TRAILER
  );
  return numberToBytesBE(pow(bytesToNumberBE(representative), privateExponent, modulus), length);
}
