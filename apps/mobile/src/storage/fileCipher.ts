import { aesDecryptAsync, aesEncryptAsync, AESSealedData } from 'expo-crypto';

import { getSecrets } from './secrets';

/**
 * Encrypts with the platform's AES-256-GCM, off the JavaScript thread. The result is the random
 * nonce, the ciphertext and the tag.
 */
export async function encryptFile(plaintext: Uint8Array): Promise<Uint8Array> {
  const sealedData = await aesEncryptAsync(plaintext, getSecrets().fileKey);
  return sealedData.combined();
}

/** Reverses `encryptFile`. Rejects if `encrypted` was altered or has another key. */
export async function decryptFile(encrypted: Uint8Array): Promise<Uint8Array> {
  const sealedData = AESSealedData.fromCombined(encrypted);
  const plaintext = await aesDecryptAsync(sealedData, getSecrets().fileKey);
  // Before Android 10 the result is followed by `tagSize` zero bytes.
  return plaintext.subarray(0, encrypted.length - sealedData.ivSize - sealedData.tagSize);
}
