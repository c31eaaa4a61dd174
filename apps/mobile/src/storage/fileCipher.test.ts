import { aesDecryptAsync } from 'expo-crypto';

import { createMemorySecureStorage } from '@/testing/adapters';

import { decryptFile, encryptFile } from './fileCipher';
import { loadSecrets } from './secrets';

const secureStorage = createMemorySecureStorage();
const plaintext = Uint8Array.of(1, 2, 3);

beforeEach(() => loadSecrets(secureStorage));

test('decrypts a file after the key is loaded again', async () => {
  const encrypted = await encryptFile(plaintext);

  await loadSecrets(secureStorage);

  expect(await decryptFile(encrypted)).toEqual(plaintext);
});

test("rejects a file that another installation's key encrypted", async () => {
  const encrypted = await encryptFile(plaintext);

  await loadSecrets(createMemorySecureStorage());

  await expect(decryptFile(encrypted)).rejects.toThrow('tag');
});

test('removes the zero bytes that Android 9 appends to the plaintext', async () => {
  jest
    .mocked(aesDecryptAsync)
    .mockResolvedValueOnce(Uint8Array.of(...plaintext, ...new Uint8Array(16)));

  expect(await decryptFile(await encryptFile(plaintext))).toEqual(plaintext);
});
