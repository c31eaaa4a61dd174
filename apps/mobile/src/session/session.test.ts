import { api, ApiError, persistedQueryOptions, queryClient } from '@/api';
import { getSecureStorage } from '@/storage';
import { encryptedDatabase } from '@/storage/encryptedStore';
import { advanceTime, managerProfile, mockApi } from '@/testing';

import {
  closeSession,
  restoreSession,
  signIn,
  signOut,
  TOKEN_KEY,
  useSessionStore,
} from './session';

const PERSIST_THROTTLE_MS = 1000;

/** Drops everything held in memory and starts again without a server. */
async function restartOffline(): Promise<void> {
  await advanceTime(2 * PERSIST_THROTTLE_MS);
  const snapshot = encryptedDatabase
    .getAllKeys()
    .map((key) => [key, encryptedDatabase.getString(key) ?? ''] as const);
  const token = await getSecureStorage().getItem(TOKEN_KEY);
  await closeSession();
  await getSecureStorage().setItem(TOKEN_KEY, token ?? '');
  for (const [key, value] of snapshot) encryptedDatabase.set(key, value);
  mockApi('get', '/me', new ApiError('network_error'));
  await restoreSession();
}

function fetchPersistedList(): Promise<string[]> {
  return queryClient.query({
    queryKey: ['list'],
    queryFn: () => ['row'],
    ...persistedQueryOptions,
  });
}

beforeEach(async () => {
  jest.useFakeTimers();
  mockApi('get', '/me', managerProfile);
  await signIn('token');
});

test('restores the session without a connection', async () => {
  await restartOffline();

  expect(useSessionStore.getState().session).toEqual({ token: 'token', profile: managerProfile });
});

test('restores a query that opted in to persistence', async () => {
  await fetchPersistedList();

  await restartOffline();

  expect(queryClient.getQueryData(['list'])).toEqual(['row']);
});

test('does not encrypt the cache again after a refetch that changed nothing', async () => {
  await fetchPersistedList();
  await advanceTime(2 * PERSIST_THROTTLE_MS);
  const writeValue = jest.spyOn(encryptedDatabase, 'set');

  await fetchPersistedList();
  await advanceTime(2 * PERSIST_THROTTLE_MS);

  expect(writeValue).not.toHaveBeenCalled();
});

test('does not persist other queries', async () => {
  await queryClient.query({ queryKey: ['detail'], queryFn: () => '10000000146' });

  await restartOffline();

  expect(queryClient.getQueryData(['detail'])).toBeUndefined();
});

test('persists only the first page of a paged query', async () => {
  await queryClient.infiniteQuery({
    queryKey: ['pages'],
    queryFn: ({ pageParam }) => `page ${pageParam}`,
    initialPageParam: 1,
    getNextPageParam: () => 2,
    pages: 2,
    ...persistedQueryOptions,
  });

  await restartOffline();

  expect(queryClient.getQueryData(['pages'])).toEqual({ pages: ['page 1'], pageParams: [1] });
});

test('signing out leaves no server data, even with a write pending', async () => {
  await fetchPersistedList();

  await signOut();
  await advanceTime(2 * PERSIST_THROTTLE_MS);

  expect(encryptedDatabase.getAllKeys()).toEqual([]);
  expect(queryClient.getQueryData(['list'])).toBeUndefined();
});

test('signing out without a connection deletes the token', async () => {
  await signOut();

  await restoreSession();

  expect(useSessionStore.getState().session).toBeNull();
});

test('a 401 ends the session and keeps the phone number for the next sign-in', async () => {
  mockApi('get', '/me', new ApiError('unauthenticated', { status: 401 }));

  await api.get('/me').catch(() => undefined);

  expect(useSessionStore.getState()).toEqual({ session: null, expiredPhone: managerProfile.phone });
});
