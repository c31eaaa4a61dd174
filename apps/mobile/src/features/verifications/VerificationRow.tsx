import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { Avatar, IconTile, Pressable, Row, Text } from '@/components';
import { formatFullName, formatMissingItems } from '@/features/identity';
import { useFormatter } from '@/format';
import { useTranslation, type Translate } from '@/i18n';

import type { ListRow } from './listRows';
import { openVerification } from './routes';
import { statusTiles } from './status';

/** Returns the name and the `IconTile` props of a row's state. */
export function describeRowState({ status, queueItem }: ListRow, t: Translate) {
  if (!queueItem)
    return { label: t(`verifications.statuses.${status}`), tile: statusTiles[status] };
  return queueItem.rejectionCode
    ? ({
        label: t('verifications.queued.rejected'),
        tile: { icon: CloudAlert, tone: 'error' },
      } as const)
    : ({
        label: t('verifications.queued.waiting'),
        tile: { icon: CloudUpload, tone: 'neutral' },
      } as const);
}

interface VerificationRowProps {
  readonly row: ListRow;
  readonly onShowStatus: () => void;
}

export function VerificationRow({ row, onShowStatus }: VerificationRowProps) {
  const { t } = useTranslation();
  const { formatShortDateTime } = useFormatter();
  const name = formatFullName(row) || t('verifications.unreadable');
  const { label, tile } = describeRowState(row, t);
  const needsAttention = tile.tone === 'warning' || tile.tone === 'error';

  return (
    <Row
      title={name}
      leading={<Avatar name={name} />}
      subtitle={
        <>
          {formatShortDateTime(row.created_at)} ·{' '}
          <Text variant="caption" color={needsAttention ? tile.tone : 'textSecondary'}>
            {row.status === 'draft' && !row.queueItem ? formatMissingItems(row.missing, t) : label}
          </Text>
          {row.chip_outcome === 'failed' && (
            <Text variant="caption" color="error">{` · ${t('chip.tags.failed')}`}</Text>
          )}
        </>
      }
      onPress={row.queueItem ? onShowStatus : () => openVerification(row.id)}
      action={
        <Pressable
          aria-label={t('verifications.lockLabel', { name, status: label })}
          onPress={onShowStatus}
          className="h-11 w-11 items-center justify-center">
          <IconTile {...tile} />
        </Pressable>
      }
    />
  );
}
