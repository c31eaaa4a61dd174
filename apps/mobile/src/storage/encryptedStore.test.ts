import { createMemorySecureStorage } from '@/testing/adapters';

import { encryptedDatabase, openEncryptedStore } from './encryptedStore';
import { loadSecrets } from './secrets';

const secureStorage = createMemorySecureStorage();
const store = openEncryptedStore('queue/user-1');

beforeEach(async () => {
  encryptedDatabase.clearAll();
  await loadSecrets(secureStorage);
  store.setItem('name', 'Gülşah Demir');
});

test('reads a value after the key is loaded again', async () => {
  await loadSecrets(secureStorage);

  expect(store.getItem('name')).toBe('Gülşah Demir');
});

test('writes no plaintext to the database', () => {
  const storedBytes = Buffer.from(encryptedDatabase.getString('queue/user-1/name') ?? '', 'base64');

  expect(storedBytes.length).toBeGreaterThan(0);
  expect(storedBytes.includes('Demir')).toBe(false);
});

test('uses a new nonce for each write', () => {
  const firstCiphertext = encryptedDatabase.getString('queue/user-1/name');

  store.setItem('name', 'Gülşah Demir');

  expect(encryptedDatabase.getString('queue/user-1/name')).not.toBe(firstCiphertext);
});

test("rejects a value that another installation's key encrypted", async () => {
  await loadSecrets(createMemorySecureStorage());

  expect(() => store.getItem('name')).toThrow('invalid tag');
});

test('lists only the keys of its own namespace', () => {
  openEncryptedStore('queue/user-10').setItem('other', 'value');

  expect(store.listKeys()).toEqual(['name']);
});
