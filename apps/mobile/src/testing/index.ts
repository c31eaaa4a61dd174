export * from './adapters';
export * from './captureAdapters';
export * from './mockApi';
export * from './profiles';
export * from './render';
export * from './verifications';
