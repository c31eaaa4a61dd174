import { api, ApiError, hasErrorCode, isTransientError, queryClient } from '@/api';

import { uploadFiles } from './localFiles';
import type { QueueItem, VerificationQueue } from './VerificationQueue';

export function isWaiting(item: QueueItem): boolean {
  return item.rejectionCode === undefined;
}

/** Reports whether the server refused the record itself, so that sending it again cannot help. */
function isRejection(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    !isTransientError(error) &&
    !hasErrorCode(error, 'unauthenticated', 'rate_limited')
  );
}

/** Every request is idempotent, so an interrupted item is simply sent again from the start. */
async function sendItem(
  queue: VerificationQueue,
  item: QueueItem,
  signal: AbortSignal
): Promise<void> {
  const { request } = item;
  try {
    await uploadFiles(request.id, await queue.readFiles(item), signal);
    await api.post('/verifications', { body: request, signal });
  } catch (error) {
    if (!isRejection(error)) throw error;
    // A record that a manager has deleted did reach the server; only the response was lost.
    if (error.code !== 'verification_deleted') {
      queue.rejectItem(item, error.code);
      return;
    }
  }
  // The list gets the server's row before it loses the queued one.
  await queryClient.invalidateQueries({ queryKey: ['verifications'] });
  await queue.deleteItem(request.id);
}

/** Sends each waiting item once, oldest first. Returns false if one of them needs another attempt. */
export async function sendQueue(queue: VerificationQueue, signal: AbortSignal): Promise<boolean> {
  let isComplete = true;
  for (const item of queue.items.getState().filter(isWaiting).reverse()) {
    try {
      await sendItem(queue, item, signal);
    } catch {
      if (signal.aborted) return false;
      isComplete = false;
    }
  }
  return isComplete;
}
