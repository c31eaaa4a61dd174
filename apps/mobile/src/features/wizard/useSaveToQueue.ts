import { useIsOnline } from '@/api';
import { useQueue, waitUntilSent } from '@/features/sync';
import { showToast } from '@/feedback';
import { useTranslation } from '@/i18n';

import type { IdentifiedDraft } from './draft';

/** Every new record goes through the queue, online too, so that a failed request cannot lose it. */
export function useSaveToQueue() {
  const { t } = useTranslation();
  const queue = useQueue();
  const isOnline = useIsOnline();

  return async function saveToQueue(
    draft: IdentifiedDraft,
    { waitsForServer = false } = {}
  ): Promise<void> {
    const { id, branchId, capturedAt, fields, phoneProof, chip, files } = draft;
    await queue.saveItem(
      {
        id,
        branch_id: branchId,
        captured_at: capturedAt,
        fields,
        phone_proof: phoneProof,
        chip: chip?.evidence,
      },
      files
    );
    if (waitsForServer && isOnline) await waitUntilSent(queue, id);
    showToast(t(isOnline ? 'wizard.saved' : 'wizard.savedOffline'));
  };
}
