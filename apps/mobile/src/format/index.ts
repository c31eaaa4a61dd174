export * from './base64';
export * from './date';
export * from './decimal';
export * from './formatter';
export * from './identifiers';
export * from './period';
export * from './phone';
export * from './text';
