import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';

import type { SecureStorage } from '../secureStorage';

// Keeps the session token and the encryption key from being restored onto another phone.
const options = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/**
 * The keys that this installation has written. The iOS Keychain outlives an uninstall and the app
 * lock setting does not, so a reinstalled app would otherwise resume the session without its lock.
 */
const writtenKeys = createMMKV({ id: 'secure-storage-keys' });

export const secureStorage: SecureStorage = {
  getItem: async (key) =>
    writtenKeys.contains(key) ? SecureStore.getItemAsync(key, options) : null,
  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, options);
    writtenKeys.set(key, true);
  },
  removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};
