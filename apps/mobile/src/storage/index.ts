export { decryptBytes, encryptBytes } from './cipher';
export { openEncryptedStore, type EncryptedStore } from './encryptedStore';
export * from './preferences';
export * from './secrets';
