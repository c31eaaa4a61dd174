import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { invalidateResources, useIsOnline } from '@/api';
import { useAdapters } from '@/device/adapters';
import { useSession } from '@/session';

import { subscribeToEvents } from './connection';
import { resourcesByEventType } from './resources.registry';

/** A bulk change sends hundreds of events, which then cause one refetch. */
const BATCH_DELAY_MS = 150;

// A newer server can send a type that this map lacks.
const resourceMap = new Map(Object.entries(resourcesByEventType));

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function startLiveUpdates(apiUrl: string, token: string): () => void {
  const staleResources = new Set<string>();

  function flushResources() {
    invalidateResources(...staleResources);
    staleResources.clear();
  }

  function markStale(resource: string) {
    if (staleResources.size === 0) setTimeout(flushResources, BATCH_DELAY_MS);
    staleResources.add(resource);
  }

  return subscribeToEvents({
    apiUrl,
    token,
    onSubscribe: () => [...resourceMap.values()].flat().forEach(markStale),
    onEvent: ({ type }) => resourceMap.get(type)?.forEach(markStale),
    // The profile request gets a 401, which signs the user out.
    onSessionEnd: () => markStale('profile'),
  });
}

/** Refetches what other phones change, while the app is online and in the foreground. */
export function LiveUpdates() {
  const { apiUrl } = useAdapters();
  const { token } = useSession();
  const isOnline = useIsOnline();
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const shouldConnect = isOnline && appState !== 'background';

  useEffect(
    () => (shouldConnect ? startLiveUpdates(apiUrl, token) : undefined),
    [shouldConnect, apiUrl, token]
  );
  return null;
}
