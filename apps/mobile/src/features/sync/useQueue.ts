import { useStore } from 'zustand';

import { useAdapters } from '@/device/adapters';
import type { PrivateFiles } from '@/device/privateFiles';
import { subscribeToSessionEnd, useProfile } from '@/session';

import { VerificationQueue, type QueueItem } from './VerificationQueue';

let sharedQueue: VerificationQueue | undefined;

// The queue holds its items decrypted.
subscribeToSessionEnd(() => {
  sharedQueue = undefined;
});

function getQueue(userId: string, privateFiles: PrivateFiles): VerificationQueue {
  if (sharedQueue?.userId !== userId || sharedQueue.privateFiles !== privateFiles) {
    sharedQueue = new VerificationQueue(userId, privateFiles);
  }
  return sharedQueue;
}

/** Returns the signed-in user's queue. */
export function useQueue(): VerificationQueue {
  return getQueue(useProfile().id, useAdapters().privateFiles);
}

export function useQueueItems(): readonly QueueItem[] {
  return useStore(useQueue().items);
}
