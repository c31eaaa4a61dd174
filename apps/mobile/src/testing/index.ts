export * from './adapters';
export * from './captureAdapters';
export * from './mockApi';
export * from './profiles';
export * from './records';
export * from './render';
export * from './sanctions';
export * from './verifications';
