export * from './ApiError';
export { api } from './client';
export { setQueuedCount, useIsOnline, useQueuedCount } from './connection';
export * from './getItemById';
export * from './queryClient';
export { persistedQueryOptions } from './queryPersistence';
export type * from './schema.gen';
export * from './usePagedQuery';
