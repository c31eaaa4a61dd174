import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { concatBytes } from '@noble/ciphers/utils.js';
import { getRandomValues } from 'expo-crypto';

const KEY_LENGTH = 32;
const NONCE_LENGTH = 24;

export function generateKey(): Uint8Array {
  return getRandomValues(new Uint8Array(KEY_LENGTH));
}

/** Encrypts with XChaCha20-Poly1305. The result is the random nonce, the ciphertext and the tag. */
export function encryptBytes(key: Uint8Array, plaintext: Uint8Array): Uint8Array {
  const nonce = getRandomValues(new Uint8Array(NONCE_LENGTH));
  return concatBytes(nonce, xchacha20poly1305(key, nonce).encrypt(plaintext));
}

/** Reverses `encryptBytes`. Throws if `key` is wrong or `encrypted` was altered. */
export function decryptBytes(key: Uint8Array, encrypted: Uint8Array): Uint8Array {
  const nonce = encrypted.subarray(0, NONCE_LENGTH);
  return xchacha20poly1305(key, nonce).decrypt(encrypted.subarray(NONCE_LENGTH));
}
