export { openEncryptedStore, type EncryptedStore } from './encryptedStore';
export * from './fileCipher';
export * from './preferences';
export { getSecureStorage, loadSecrets } from './secrets';
