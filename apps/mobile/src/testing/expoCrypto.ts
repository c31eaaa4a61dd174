/** Replaces expo-crypto, whose own Jest mock returns nothing. */
import { gcm } from '@noble/ciphers/aes.js';
import { managedNonce } from '@noble/ciphers/utils.js';
import { webcrypto } from 'node:crypto';

export { randomFillSync as getRandomValues, randomUUID } from 'node:crypto';

const createCipher = managedNonce(gcm);

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };

export const digest = webcrypto.subtle.digest.bind(webcrypto.subtle);

export const AESEncryptionKey = { import: (key: Uint8Array) => Promise.resolve(key) };

export const AESSealedData = {
  fromCombined: (bytes: Uint8Array) => ({
    ivSize: gcm.nonceLength,
    tagSize: gcm.tagLength,
    combined: () => Promise.resolve(bytes),
  }),
};

type SealedData = ReturnType<typeof AESSealedData.fromCombined>;

export function aesEncryptAsync(plaintext: Uint8Array, key: Uint8Array): Promise<SealedData> {
  return Promise.resolve(AESSealedData.fromCombined(createCipher(key).encrypt(plaintext)));
}

export const aesDecryptAsync = jest.fn(async (sealedData: SealedData, key: Uint8Array) =>
  createCipher(key).decrypt(await sealedData.combined())
);
