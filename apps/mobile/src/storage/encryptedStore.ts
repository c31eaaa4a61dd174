import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { concatBytes } from '@noble/ciphers/utils.js';
import { base64 } from '@scure/base';
import { getRandomValues } from 'expo-crypto';
import { createMMKV } from 'react-native-mmkv';

import { encodeBase64 } from '@/format/base64';

import { getSecrets } from './secrets';

const NONCE_LENGTH = 24;

/** Synchronous string storage. Values are encrypted; keys are not. */
export interface EncryptedStore {
  /** Throws if the stored value cannot be decrypted. */
  readonly getItem: (key: string) => string | null;
  readonly setItem: (key: string, value: string) => void;
  readonly removeItem: (key: string) => void;
  readonly listKeys: () => string[];
}

export const encryptedDatabase = createMMKV({ id: 'encrypted' });

/** Encrypts with XChaCha20-Poly1305. Returns the random nonce, the ciphertext and the tag in Base64. */
function encryptValue(value: string): string {
  const nonce = getRandomValues(new Uint8Array(NONCE_LENGTH));
  const cipher = xchacha20poly1305(getSecrets().storeKey, nonce);
  return encodeBase64(concatBytes(nonce, cipher.encrypt(new TextEncoder().encode(value))));
}

function decryptValue(encryptedValue: string): string {
  const bytes = base64.decode(encryptedValue);
  const cipher = xchacha20poly1305(getSecrets().storeKey, bytes.subarray(0, NONCE_LENGTH));
  return new TextDecoder().decode(cipher.decrypt(bytes.subarray(NONCE_LENGTH)));
}

/** Opens the keys under `namespace`. Data that belongs to one user has the user's ID in it. */
export function openEncryptedStore(namespace: string): EncryptedStore {
  const prefix = `${namespace}/`;
  return {
    getItem(key) {
      const encryptedValue = encryptedDatabase.getString(prefix + key);
      return encryptedValue === undefined ? null : decryptValue(encryptedValue);
    },
    setItem(key, value) {
      encryptedDatabase.set(prefix + key, encryptValue(value));
    },
    removeItem(key) {
      encryptedDatabase.remove(prefix + key);
    },
    listKeys() {
      return encryptedDatabase
        .getAllKeys()
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length));
    },
  };
}
