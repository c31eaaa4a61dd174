export * from './adapters';
export * from './mockApi';
export * from './profiles';
export * from './render';
