/** The encodings and ciphers that both ends of the protocol use. The simulated chip imports them. */
export * from './apdu';
export * from './bac';
export * from './bytes';
export * from './ciphers';
export * from './commands';
export * from './files';
export * from './keys';
export * from './paceParameters';
export * from './secureMessaging';
export * from './tlv';
