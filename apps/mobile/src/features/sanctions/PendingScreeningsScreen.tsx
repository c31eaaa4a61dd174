import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type { VerificationListItem } from '@/api';
import { Avatar, NavigationRow, Notice, PagedList, StackScreen } from '@/components';
import { formatFullName } from '@/features/identity';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';
import { goBack } from '@/navigation';
import { useBranchOptions } from '@/session';

import { usePendingScreenings } from './queries';
import { openMatchReview } from './routes';

export function PendingScreeningsScreen() {
  const { t } = useTranslation();
  const query = usePendingScreenings();
  return (
    <StackScreen title={t('sanctions.pending.title')} layout="fill">
      <PagedList
        query={query}
        items={query.data}
        header={
          query.data?.length ? (
            <Notice tone="warning" message={t('sanctions.pending.notice')} />
          ) : null
        }
        renderRow={(record) => <PendingRow record={record} />}
        emptyState={{
          icon: ShieldCheck,
          tone: 'success',
          title: t('sanctions.pending.emptyTitle'),
          message: t('sanctions.pending.emptyMessage'),
          secondaryAction: { label: t('common.done'), onPress: goBack },
        }}
      />
    </StackScreen>
  );
}

function PendingRow({ record }: { readonly record: VerificationListItem }) {
  const { formatLongDate } = useFormatter();
  const branchName = useBranchOptions().find(({ value }) => value === record.branch_id)?.label;
  const name = formatFullName(record);
  return (
    <NavigationRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={[formatLongDate(record.created_at), branchName].filter(Boolean).join(' · ')}
      onPress={() => openMatchReview(record.id)}
    />
  );
}
