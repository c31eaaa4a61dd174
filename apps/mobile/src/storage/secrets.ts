import { base64 } from '@scure/base';
import { AESEncryptionKey, getRandomValues } from 'expo-crypto';

import type { SecureStorage } from '@/device/secureStorage';
import { encodeBase64 } from '@/format/base64';

const KEY_LENGTH = 32;

interface Secrets {
  readonly secureStorage: SecureStorage;
  /** Encrypts the values of every `EncryptedStore`. */
  readonly storeKey: Uint8Array;
  readonly fileKey: AESEncryptionKey;
}

let secrets: Secrets | undefined;

async function loadKey(secureStorage: SecureStorage, name: string): Promise<Uint8Array> {
  const encodedKey = await secureStorage.getItem(name);
  if (encodedKey !== null) return base64.decode(encodedKey);
  const key = getRandomValues(new Uint8Array(KEY_LENGTH));
  await secureStorage.setItem(name, encodeBase64(key));
  return key;
}

/** Loads this installation's encryption keys, generating them on the first launch. */
export async function loadSecrets(secureStorage: SecureStorage): Promise<void> {
  secrets = {
    secureStorage,
    storeKey: await loadKey(secureStorage, 'store-key'),
    // eslint-disable-next-line @typescript-eslint/no-unsafe-class-instance-assignment -- The library's factory returns the native base class, which its AES functions take.
    fileKey: await AESEncryptionKey.import(await loadKey(secureStorage, 'file-key')),
  };
}

export function getSecrets(): Secrets {
  if (!secrets) throw new Error('Secure storage was used before loadSecrets completed');
  return secrets;
}

export function getSecureStorage(): SecureStorage {
  return getSecrets().secureStorage;
}
