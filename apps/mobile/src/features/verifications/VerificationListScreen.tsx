import { router, useLocalSearchParams } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { FilterChips, IconButton, PagedList, TabScreen } from '@/components';
import { useQueueItems } from '@/features/sync';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';
import { BranchSearchInput, useActiveBranch } from '@/session';

import { mergeListRows } from './listRows';
import { useVerificationList } from './queries';
import { QueuedRecordSheet } from './QueuedRecordSheet';
import { openNewVerification } from './routes';
import { SealSheet } from './SealSheet';
import { VerificationRow } from './VerificationRow';

const STATUSES = ['pending_seal', 'draft', 'sealed'] as const;

export function VerificationListScreen() {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const params = useLocalSearchParams<{ status?: string }>();
  const [search, setSearch] = useState('');
  const [selectedId, setSelectedId] = useState<string>();
  const status = STATUSES.find((value) => value === params.status);
  const filters = { branch_id: useActiveBranch().id, status, search };
  const query = useVerificationList(filters);
  const rows = mergeListRows(useQueueItems(), query.data, filters);
  const selectedRow = rows?.find(({ id }) => id === selectedId);
  const closeSheet = () => setSelectedId(undefined);

  return (
    <TabScreen
      title={t('verifications.title')}
      layout="fill"
      actions={
        <IconButton
          icon={Plus}
          variant="primary"
          label={t('verifications.new')}
          onPress={openNewVerification}
        />
      }
      toolbar={
        <>
          <BranchSearchInput placeholder={t('verifications.search')} onSearch={setSearch} />
          <FilterChips
            options={[
              { value: 'all', label: t('common.all') },
              ...STATUSES.map((value) => ({ value, label: t(`verifications.filters.${value}`) })),
            ]}
            value={status ?? 'all'}
            onChange={(value) => router.setParams({ status: value })}
          />
        </>
      }>
      <PagedList
        query={query}
        items={rows}
        renderRow={(row) => (
          <VerificationRow row={row} onShowStatus={() => setSelectedId(row.id)} />
        )}
        getSectionLabel={(row) =>
          row.queueItem ? t('verifications.queued.section') : formatDay(row.created_at)
        }
        isFiltered={search !== '' || status !== undefined}
        filterKey={JSON.stringify(filters)}
        emptyState={{
          icon: IdCard,
          title: t('verifications.empty.title'),
          message: t('verifications.empty.message'),
          action: {
            label: t('verifications.empty.action'),
            icon: Plus,
            onPress: openNewVerification,
          },
        }}
      />
      <SealSheet row={selectedRow?.queueItem ? undefined : selectedRow} onClose={closeSheet} />
      <QueuedRecordSheet row={selectedRow} onClose={closeSheet} />
    </TabScreen>
  );
}
