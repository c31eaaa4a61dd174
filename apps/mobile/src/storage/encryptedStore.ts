import { base64 } from '@scure/base';
import { createMMKV } from 'react-native-mmkv';

import { decryptBytes, encryptBytes } from './cipher';
import { getEncryptionKey } from './secrets';

/** Synchronous string storage. Values are encrypted; keys are not. */
export interface EncryptedStore {
  /** Throws if the stored value cannot be decrypted. */
  readonly getItem: (key: string) => string | null;
  readonly setItem: (key: string, value: string) => void;
  readonly removeItem: (key: string) => void;
  readonly listKeys: () => string[];
}

export const encryptedDatabase = createMMKV({ id: 'encrypted' });

/** Opens the keys under `namespace`. Data that belongs to one user has the user's ID in it. */
export function openEncryptedStore(namespace: string): EncryptedStore {
  const prefix = `${namespace}/`;
  return {
    getItem(key) {
      const encoded = encryptedDatabase.getString(prefix + key);
      if (encoded === undefined) return null;
      return new TextDecoder().decode(decryptBytes(getEncryptionKey(), base64.decode(encoded)));
    },
    setItem(key, value) {
      const encrypted = encryptBytes(getEncryptionKey(), new TextEncoder().encode(value));
      encryptedDatabase.set(prefix + key, base64.encode(encrypted));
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
