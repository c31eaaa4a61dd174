import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { VerificationListItem } from '@/api';
import { Avatar, NoResultsState, OptionRow, QueryView, RowGroup, SearchInput } from '@/components';
import { formatFullName } from '@/features/identity';
import { formatDate } from '@/format';
import { useTranslation } from '@/i18n';

import { useVerificationSearch } from './queries';

interface VerificationSearchProps {
  readonly selectedId: string | undefined;
  readonly onSelect: (record: VerificationListItem) => unknown;
}

/** Its minimum height keeps the sheet from jumping as the results change. */
export function VerificationSearch({ selectedId, onSelect }: VerificationSearchProps) {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const [search, setSearch] = useState('');
  const query = useVerificationSearch(search);

  function renderRecords(records: readonly VerificationListItem[]) {
    if (records.length === 0) return <NoResultsState />;
    return (
      <RowGroup>
        {records.map((record) => (
          <OptionRow
            key={record.id}
            leading={<Avatar name={formatFullName(record)} />}
            title={formatFullName(record)}
            subtitle={`${formatDate(record.created_at)} · ${t(`verifications.statuses.${record.status}`)}`}
            isSelected={record.id === selectedId}
            onPress={() => onSelect(record)}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <View className="gap-3" style={{ minHeight: windowHeight * 0.75 }}>
      <SearchInput placeholder={t('verifications.search')} onSearch={setSearch} />
      <QueryView query={query}>{renderRecords}</QueryView>
    </View>
  );
}
