import { base64 } from '@scure/base';

import type { SecureStorage } from '@/device/secureStorage';

import { generateKey } from './cipher';

const ENCRYPTION_KEY_NAME = 'encryption-key';

let secrets: { secureStorage: SecureStorage; encryptionKey: Uint8Array } | undefined;

/** Loads this installation's encryption key, generating it on the first launch. */
export async function loadSecrets(secureStorage: SecureStorage): Promise<void> {
  let encodedKey = await secureStorage.getItem(ENCRYPTION_KEY_NAME);
  if (encodedKey === null) {
    encodedKey = base64.encode(generateKey());
    await secureStorage.setItem(ENCRYPTION_KEY_NAME, encodedKey);
  }
  secrets = { secureStorage, encryptionKey: base64.decode(encodedKey) };
}

function getSecrets() {
  if (!secrets) throw new Error('Secure storage was used before loadSecrets completed');
  return secrets;
}

export function getEncryptionKey(): Uint8Array {
  return getSecrets().encryptionKey;
}

export function getSecureStorage(): SecureStorage {
  return getSecrets().secureStorage;
}
