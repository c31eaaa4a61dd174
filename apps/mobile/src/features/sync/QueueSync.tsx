import { useEffect } from 'react';

import { setQueuedCount, useIsOnline } from '@/api';

import { isWaiting, sendQueue } from './sendQueue';
import { useQueue, useQueueItems } from './useQueue';

const RETRY_DELAY_MS = 10_000;

/** Sends the signed-in user's queued verifications whenever the phone is online. */
export function QueueSync() {
  const queue = useQueue();
  const items = useQueueItems();
  const shouldSend = useIsOnline() && items.some(isWaiting);

  useEffect(() => {
    void queue.deleteUnusedFiles();
  }, [queue]);

  useEffect(() => setQueuedCount(items.length), [items.length]);

  useEffect(() => {
    if (!shouldSend) return undefined;
    // Aborting on sign-out keeps one user's records from being sent with the next user's token.
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function sendAndReschedule() {
      const isComplete = await sendQueue(queue, controller.signal);
      if (!controller.signal.aborted && queue.items.getState().some(isWaiting)) {
        timer = setTimeout(() => void sendAndReschedule(), isComplete ? 0 : RETRY_DELAY_MS);
      }
    }

    void sendAndReschedule();
    return () => {
      controller.abort();
      clearTimeout(timer);
    };
  }, [queue, shouldSend]);

  return null;
}
