import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydrateOptions, InfiniteData } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { openEncryptedStore } from '@/storage';

import { queryClient } from './queryClient';

/**
 * Spread into a query's options to keep its data, encrypted, for offline use. Queries are not
 * persisted by default, and those that hold images or identity details must never be.
 */
export const persistedQueryOptions = { meta: { isPersisted: true }, gcTime: Infinity } as const;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

function keepFirstPage(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

const dehydrateOptions: DehydrateOptions = {
  shouldDehydrateQuery: ({ meta, state }) => meta?.isPersisted === true && state.data !== undefined,
  shouldDehydrateMutation: () => false,
  serializeData: keepFirstPage,
};

/**
 * Calls `listener` when a persisted query's data changes. The library would save on every cache
 * event, and each save blocks the JavaScript thread while it encrypts all persisted queries.
 */
function subscribeToDataChanges(listener: () => void): () => void {
  const dataByQuery = new WeakMap<object, unknown>();
  return queryClient.getQueryCache().subscribe(({ type, query }) => {
    const data: unknown = type === 'removed' ? undefined : query.state.data;
    if (query.meta?.isPersisted !== true || dataByQuery.get(query) === data) return;
    dataByQuery.set(query, data);
    listener();
  });
}

/**
 * Restores the persisted queries of `userId` and saves later changes. Returns the function that
 * stops saving and deletes the stored copy.
 */
export async function startQueryPersistence(userId: string): Promise<() => void> {
  const store = openEncryptedStore('queries');
  let isStopped = false;
  const options = {
    queryClient,
    buster: Constants.expoConfig?.version,
    persister: createAsyncStoragePersister({
      key: userId,
      storage: {
        ...store,
        // Writes are throttled, so one can still arrive after sign-out.
        setItem: (key, value) => {
          if (!isStopped) store.setItem(key, value);
        },
      },
    }),
  };

  try {
    await persistQueryClientRestore({
      ...options,
      maxAge: Infinity,
      hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    });
  } catch {
    // The library has deleted the unreadable cache, and the queries will be fetched again.
  }

  const unsubscribe = subscribeToDataChanges(
    () => void persistQueryClientSave({ ...options, dehydrateOptions })
  );

  return () => {
    isStopped = true;
    unsubscribe();
    store.removeItem(userId);
  };
}
