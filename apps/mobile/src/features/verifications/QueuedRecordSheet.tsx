import { router } from 'expo-router';

import { ApiError } from '@/api';
import { Button, IconTile, Notice, Sheet } from '@/components';
import { formatFullName } from '@/features/identity';
import { useQueue } from '@/features/sync';
import { requestConfirmation } from '@/feedback';
import { useTranslation } from '@/i18n';

import { ItemChecklist } from './ItemChecklist';
import type { ListRow } from './listRows';
import { describeRowState } from './VerificationRow';

interface QueuedRecordSheetProps {
  /** The sheet is open while this is a queued row. */
  readonly row: ListRow | undefined;
  readonly onClose: () => void;
}

export function QueuedRecordSheet({ row, onClose }: QueuedRecordSheetProps) {
  const { t, translateError } = useTranslation();
  const queue = useQueue();
  if (!row?.queueItem) return <Sheet isOpen={false} onClose={onClose} title="" />;

  const { id } = row;
  const { rejectionCode } = row.queueItem;
  const { label, tile } = describeRowState(row, t);

  function openCorrection() {
    onClose();
    router.navigate({ pathname: '/verifications/[id]/correct', params: { id } });
  }

  async function deleteRecord() {
    const isConfirmed = await requestConfirmation({
      title: t('verifications.deletion.title'),
      message: t('verifications.queued.deletionMessage'),
      confirmLabel: t('common.delete'),
      kind: 'destructive',
    });
    if (isConfirmed) await queue.deleteItem(id);
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={label}
      subtitle={formatFullName(row)}
      leading={<IconTile {...tile} size="large" />}>
      {rejectionCode ? (
        <>
          <Notice tone="error" message={translateError(new ApiError(rejectionCode))} />
          <Button label={t('verifications.queued.correct')} onPress={openCorrection} />
          <Button
            label={t('verifications.queued.delete')}
            variant="destructive"
            onPress={deleteRecord}
            className="-mt-2"
          />
        </>
      ) : (
        <>
          <Notice message={t('verifications.queued.waitingMessage')} />
          <ItemChecklist missing={row.missing} />
        </>
      )}
    </Sheet>
  );
}
