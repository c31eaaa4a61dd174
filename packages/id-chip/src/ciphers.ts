import { cbc, cmac, ecb } from '@noble/ciphers/aes.js';

import { ChipError } from './errors';
import { deriveKey, KeyPurpose } from './keys';
import { createTripleDes, DES_BLOCK_SIZE } from './tripleDes';

export const MAC_LENGTH = 8;
export const AES_BLOCK_SIZE = 16;
export const TRIPLE_DES_KEY_LENGTH = 16;

const PADDING_MARKER = 0x80;

/** A pair of encryption and MAC keys. `counter` is the send sequence counter, as one block. */
export interface SessionCipher {
  readonly blockSize: number;
  readonly encryptBlocks: (blocks: Uint8Array, counter: Uint8Array) => Uint8Array;
  readonly decryptBlocks: (blocks: Uint8Array, counter: Uint8Array) => Uint8Array;
  readonly computeMac: (message: Uint8Array) => Uint8Array;
}

export function createTripleDesCipher(secret: Uint8Array) {
  const encryptionKey = deriveKey(secret, KeyPurpose.encryption, TRIPLE_DES_KEY_LENGTH);
  const macKey = deriveKey(secret, KeyPurpose.mac, TRIPLE_DES_KEY_LENGTH);
  const { encryptBlocks, decryptBlocks } = createTripleDes(encryptionKey);
  const computeMac = createTripleDes(macKey).computeRetailMac;
  return { blockSize: DES_BLOCK_SIZE, encryptBlocks, decryptBlocks, computeMac };
}

export function createAesCbc(key: Uint8Array, iv: Uint8Array = new Uint8Array(AES_BLOCK_SIZE)) {
  return cbc(key, iv, { disablePadding: true });
}

export function createAesCipher(secret: Uint8Array, keyLength: number): SessionCipher {
  const encryptionKey = deriveKey(secret, KeyPurpose.encryption, keyLength);
  const macKey = deriveKey(secret, KeyPurpose.mac, keyLength);
  const createCbc = (counter: Uint8Array) =>
    createAesCbc(encryptionKey, ecb(encryptionKey, { disablePadding: true }).encrypt(counter));
  return {
    blockSize: AES_BLOCK_SIZE,
    encryptBlocks: (blocks, counter) => createCbc(counter).encrypt(blocks),
    decryptBlocks: (blocks, counter) => createCbc(counter).decrypt(blocks),
    computeMac: (message) => cmac(message, macKey).subarray(0, MAC_LENGTH),
  };
}

/** ISO/IEC 9797-1 padding method 2. */
export function addPadding(bytes: Uint8Array, blockSize: number): Uint8Array {
  const padded = new Uint8Array(bytes.length + blockSize - (bytes.length % blockSize));
  padded.set(bytes);
  padded[bytes.length] = PADDING_MARKER;
  return padded;
}

export function removePadding(padded: Uint8Array): Uint8Array {
  const markerIndex = padded.lastIndexOf(PADDING_MARKER);
  if (markerIndex < 0 || padded.subarray(markerIndex + 1).some((byte) => byte !== 0)) {
    throw new ChipError('malformed_data', 'padding is invalid');
  }
  return padded.subarray(0, markerIndex);
}
