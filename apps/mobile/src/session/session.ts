import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';

import { api, queryClient, setQueuedCount, type Profile } from '@/api';
import { setCredentials } from '@/api/client';
import { startQueryPersistence } from '@/api/queryPersistence';
import { cancelConfirmations } from '@/feedback';
import { getSecureStorage } from '@/storage';

import { deleteStoredProfile, readStoredProfile, writeStoredProfile } from './storedProfile';

export const TOKEN_KEY = 'session-token';
const SIGN_OUT_TIMEOUT_MS = 3000;

export interface Session {
  readonly token: string;
  readonly profile: Profile;
}

interface SessionState {
  readonly session: Session | null;
  /** The phone number of the user whose session the server ended, until the next sign-in. */
  readonly expiredPhone: string | null;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, expiredPhone: null }));

let stopQueryPersistence: (() => void) | undefined;

function fetchProfile(token: string): Promise<Profile> {
  setCredentials({ token });
  return api.get('/me').finally(() => setCredentials(null));
}

async function openSession(session: Session): Promise<void> {
  const { token, profile } = session;
  setCredentials({ token, onRejected: () => void closeSession(profile.phone) });
  writeStoredProfile(profile);
  stopQueryPersistence = await startQueryPersistence(profile.id);
  useSessionStore.setState({ session, expiredPhone: null });
}

/** Deletes the token, the profile and all cached server data from this phone. */
export async function closeSession(expiredPhone: string | null = null): Promise<void> {
  setCredentials(null);
  useSessionStore.setState({ session: null, expiredPhone });
  cancelConfirmations();
  setQueuedCount(0);
  stopQueryPersistence?.();
  queryClient.clear();
  deleteStoredProfile();
  await getSecureStorage().removeItem(TOKEN_KEY);
}

/** Calls `listener` whenever a session ends, so that a module can release that user's data. */
export function subscribeToSessionEnd(listener: () => void): void {
  useSessionStore.subscribe(({ session }) => {
    if (!session) listener();
  });
}

/** Resumes the stored session, if any. With a stored profile this needs no connection. */
export async function restoreSession(): Promise<void> {
  const token = await getSecureStorage().getItem(TOKEN_KEY);
  if (token === null || useSessionStore.getState().session) return;
  const profile = readStoredProfile() ?? (await fetchProfile(token).catch(() => undefined));
  if (profile) await openSession({ token, profile });
}

export async function signIn(token: string): Promise<void> {
  const profile = await fetchProfile(token);
  await getSecureStorage().setItem(TOKEN_KEY, token);
  await openSession({ token, profile });
}

/** Revokes the session if the server is reachable, and signs out on this phone in any case. */
export async function signOut(): Promise<void> {
  await api.post('/auth/sign-out', { timeoutMs: SIGN_OUT_TIMEOUT_MS }).catch(() => undefined);
  await closeSession();
}

/** Fetches the profile again, so that a changed role or branch list takes effect. */
export async function refreshProfile(signal?: AbortSignal): Promise<Profile> {
  const profile = await api.get('/me', { signal });
  const { session } = useSessionStore.getState();
  if (session?.profile.id === profile.id) {
    writeStoredProfile(profile);
    useSessionStore.setState({ session: replaceEqualDeep(session, { ...session, profile }) });
  }
  return profile;
}
