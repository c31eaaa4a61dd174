import { useLocalSearchParams } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';

import type { AuditCategory } from '@/api';
import { ChipRow, PagedList, SelectChip, StackScreen } from '@/components';
import { useUsers } from '@/features/team';
import { useFormatter, type Period } from '@/format';
import { useTranslation } from '@/i18n';
import { useBranchOptions } from '@/session';

import { categories, categoryTiles } from './categories';
import { EventRow } from './EventRow';
import { LogCheck } from './LogCheck';
import { PeriodChip } from './PeriodChip';
import { useAuditEvents } from './queries';

/** Shows the whole log or, with `subjectId`, the history of one record. */
export function AuditLogScreen() {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const { subjectId } = useLocalSearchParams<{ subjectId?: string }>();
  const [category, setCategory] = useState<AuditCategory>();
  const [userId, setUserId] = useState<string>();
  const [branchId, setBranchId] = useState<string>();
  const [period, setPeriod] = useState<Period>();
  const users = useUsers().data ?? [];
  const branchOptions = useBranchOptions();

  const filters = {
    category,
    user_id: userId,
    branch_id: branchId,
    subject_id: subjectId,
    ...period,
  };
  const query = useAuditEvents(filters);
  const isFiltered = Object.values(filters).some(Boolean);
  const isWholeLog = subjectId === undefined;

  return (
    <StackScreen
      title={t(isWholeLog ? 'audit.title' : 'audit.recordHistory')}
      layout="fill"
      toolbar={
        <ChipRow>
          <SelectChip
            label={t('audit.filters.category')}
            options={categories.map((value) => ({
              value,
              label: t(`audit.categories.${value}`),
              icon: categoryTiles[value].icon,
            }))}
            value={category}
            onChange={setCategory}
          />
          <SelectChip
            label={t('audit.filters.user')}
            options={users.map(({ id, fields }) => ({ value: id, label: fields.name }))}
            value={userId}
            onChange={setUserId}
          />
          {isWholeLog && branchOptions.length > 1 && (
            <SelectChip
              label={t('common.branch')}
              options={branchOptions}
              value={branchId}
              onChange={setBranchId}
            />
          )}
          <PeriodChip period={period} onChange={setPeriod} />
        </ChipRow>
      }>
      <PagedList
        query={query}
        items={query.data}
        header={!isFiltered && query.data && <LogCheck />}
        renderRow={(event) => <EventRow event={event} canOpenSubject={isWholeLog} />}
        getSectionLabel={(event) => formatDay(event.occurred_at)}
        isFiltered={isFiltered}
        filterKey={JSON.stringify(filters)}
        emptyState={{
          icon: ScrollText,
          title: t('audit.empty.title'),
          message: t('audit.empty.message'),
        }}
      />
    </StackScreen>
  );
}
