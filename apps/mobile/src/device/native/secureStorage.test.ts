import { setItemAsync } from 'expo-secure-store';

import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  getItemAsync: () => Promise.resolve('secret'),
  setItemAsync: jest.fn(),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this-device-only',
}));

test('binds secrets to this device', async () => {
  await secureStorage.setItem('token', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('token', 'secret', {
    keychainAccessible: 'this-device-only',
  });
});

test('reads a secret that this installation wrote', async () => {
  await secureStorage.setItem('token', 'secret');

  expect(await secureStorage.getItem('token')).toBe('secret');
});

test('ignores a secret that an earlier installation left in the Keychain', async () => {
  expect(await secureStorage.getItem('earlier-token')).toBeNull();
});
