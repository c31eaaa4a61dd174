import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { VerificationListItem } from '@/api';
import { Avatar, NoResultsState, OptionRow, QueryView, RowGroup, SearchInput } from '@/components';
import { formatFullName } from '@/features/identity';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';

import { useRecordSearch } from './queries';

interface PersonSearchProps {
  readonly selectedId: string | undefined;
  readonly onSelect: (record: VerificationListItem) => void;
}

/** Selects a person by one of their records. */
export function PersonSearch({ selectedId, onSelect }: PersonSearchProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { height: windowHeight } = useWindowDimensions();
  const [search, setSearch] = useState('');
  const query = useRecordSearch(search);

  function renderRecords(records: readonly VerificationListItem[]) {
    if (records.length === 0) return <NoResultsState />;
    return (
      <RowGroup>
        {records.map((record) => (
          <OptionRow
            key={record.id}
            leading={<Avatar name={formatFullName(record)} />}
            title={formatFullName(record)}
            subtitle={formatDateTime(record.created_at)}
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
