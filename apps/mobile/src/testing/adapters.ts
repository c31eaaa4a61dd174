import { TextInput } from 'react-native';

import type { Adapters } from '@/device/adapters';
import type { SecureStorage } from '@/device/secureStorage';

import { createMemoryFiles, TestCamera, TestSignaturePad } from './captureAdapters';
import { createTestNfc } from './nfc';

export function createMemorySecureStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void values.set(key, value)),
    removeItem: (key) => Promise.resolve(void values.delete(key)),
  };
}

export function createTestAdapters(): Adapters {
  return {
    apiUrl: 'http://127.0.0.1',
    cameraPermission: {
      request: () => Promise.resolve(true),
      isGranted: () => Promise.resolve(true),
    },
    CardCamera: TestCamera,
    deviceName: 'Test phone',
    decodePhoto: () => Promise.reject(new Error('the test provides no decodePhoto adapter')),
    loadOnnxRuntime: () =>
      Promise.reject(new Error('the test provides no loadOnnxRuntime adapter')),
    network: { subscribe: () => jest.fn() },
    nfc: createTestNfc(),
    privateFiles: createMemoryFiles(),
    pickFile: () => Promise.resolve({ status: 'cancelled' }),
    qrScanner: { Camera: () => null, scanGalleryImage: () => Promise.resolve('cancelled') },
    secureStorage: createMemorySecureStorage(),
    security: {
      authenticateUser: () => Promise.resolve('accepted'),
      setHiddenInAppSwitcher: () => Promise.resolve(),
    },
    sharing: {
      shareFile: jest.fn(() => Promise.resolve()),
      downloadFile: jest.fn(() => Promise.reject(new Error('sharing.downloadFile is not mocked'))),
      shareText: jest.fn(() => Promise.resolve()),
      deleteSharedFiles: jest.fn(),
    },
    SheetTextInput: TextInput,
    SignaturePad: TestSignaturePad,
  };
}
