import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';

import type { Adapters } from '@/device/adapters';

import { httpClient } from './client';

/** Sets the server's address, and makes queries refetch on reconnection and on app foreground. */
export function connectApi({ apiUrl, network }: Adapters): void {
  httpClient.defaults.baseURL = apiUrl;
  onlineManager.setEventListener((setOnline) => network.subscribe(setOnline));
  focusManager.setEventListener((setFocused) => {
    // iOS is `inactive` under Face ID, the NFC sheet and permission prompts, which need no refetch.
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state !== 'background')
    );
    return () => subscription.remove();
  });
}

function subscribeToOnlineState(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}

/** The number of verifications that are stored on this phone and not yet on the server. */
export const useQueuedCount = create<number>(() => 0);

export function setQueuedCount(queuedCount: number): void {
  useQueuedCount.setState(queuedCount);
}
