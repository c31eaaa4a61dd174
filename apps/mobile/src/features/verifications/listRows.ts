import type { VerificationListItem, VerificationStatus } from '@/api';
import { deriveStatus, formatFullName, listMissingItems } from '@/features/identity';
import type { QueueItem } from '@/features/sync';
import { matchesSearch } from '@/format';

export interface ListRow extends Pick<
  VerificationListItem,
  | 'id'
  | 'created_at'
  | 'first_name'
  | 'last_name'
  | 'nationality'
  | 'status'
  | 'missing'
  | 'chip_outcome'
> {
  /** Present while the record exists only on this phone. */
  readonly queueItem?: QueueItem;
}

function convertQueueItem(queueItem: QueueItem): ListRow {
  const { id, captured_at, fields, phone_proof } = queueItem.request;
  const missing = listMissingItems(fields, phone_proof !== undefined);
  return {
    ...fields.identity,
    id,
    created_at: captured_at,
    status: deriveStatus(missing),
    missing,
    queueItem,
  };
}

/**
 * Puts the queued records above the server's. They appear whichever branch is selected, because a
 * record must stay reachable after its user has lost access to its branch.
 */
export function mergeListRows(
  queueItems: readonly QueueItem[],
  serverRows: readonly ListRow[] | undefined,
  { search, status }: { readonly search: string; readonly status?: VerificationStatus }
): readonly ListRow[] | undefined {
  const queuedRows = queueItems
    .map(convertQueueItem)
    .filter(
      (row) => (!status || row.status === status) && matchesSearch(formatFullName(row), search)
    );
  if (queuedRows.length === 0) return serverRows;
  const queuedIds = new Set(queuedRows.map(({ id }) => id));
  return [...queuedRows, ...(serverRows ?? []).filter(({ id }) => !queuedIds.has(id))];
}
