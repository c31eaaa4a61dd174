import type { SecureStorage } from '@/device/secureStorage';

export const secureStorage: SecureStorage = {
  getItem: (key) => Promise.resolve(localStorage.getItem(`secure.${key}`)),
  setItem(key, value) {
    localStorage.setItem(`secure.${key}`, value);
    return Promise.resolve();
  },
  removeItem(key) {
    localStorage.removeItem(`secure.${key}`);
    return Promise.resolve();
  },
};
