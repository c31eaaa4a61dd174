import { isWaiting } from './sendQueue';
import type { VerificationQueue } from './VerificationQueue';

const TIMEOUT_MS = 15_000;

/** Resolves once the server has accepted or rejected record `id`, or after a timeout. */
export function waitUntilSent(queue: VerificationQueue, id: string): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, TIMEOUT_MS);
    const unsubscribe = queue.items.subscribe(() => {
      const item = queue.findItem(id);
      if (!item || !isWaiting(item)) stopWaiting();
    });

    function stopWaiting() {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}
