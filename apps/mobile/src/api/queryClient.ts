import { QueryClient } from '@tanstack/react-query';

import { isTransientError } from './ApiError';

const MAX_RETRY_COUNT = 1;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isTransientError(error),
    },
    // The default would pause an offline write and send it on reconnection, unannounced.
    mutations: { networkMode: 'always' },
  },
});

/** Refetches, in the background, every query whose key starts with one of `resources`. */
export function invalidateResources(...resources: readonly string[]): void {
  for (const resource of resources) {
    void queryClient.invalidateQueries({ queryKey: [resource] });
  }
}
