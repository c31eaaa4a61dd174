import type { DocumentListItem } from '@/api';
import type { Tone } from '@/theme';

export type DocumentState = Pick<DocumentListItem, 'status' | 'send_state' | 'delivery_status'>;

export const statusTones = {
  draft: 'neutral',
  queued: 'neutral',
  sending: 'accent',
  issued: 'success',
  failed: 'error',
  undelivered: 'error',
  cancelled: 'warning',
} as const satisfies Record<string, Tone>;

export function isInProgress({ send_state }: DocumentState): boolean {
  return send_state === 'queued' || send_state === 'sending';
}

export function getDisplayStatus({
  status,
  send_state,
  delivery_status,
}: DocumentState): keyof typeof statusTones {
  if (send_state === 'queued' || send_state === 'sending') return send_state;
  return status === 'issued' && delivery_status === 'failed' ? 'undelivered' : status;
}
