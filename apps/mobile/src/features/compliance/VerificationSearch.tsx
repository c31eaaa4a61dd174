import { useState } from 'react';

import { Avatar, NoResultsState, OptionRow, QueryView, RowGroup, SearchInput } from '@/components';
import { formatFullName } from '@/features/identity';
import { useVerificationList } from '@/features/verifications';
import { formatDate } from '@/format';
import { useTranslation } from '@/i18n';
import { useActiveBranch } from '@/session';

const MAX_ROW_COUNT = 6;

interface VerificationSearchProps {
  readonly selectedId: string | undefined;
  readonly onSelect: (verificationId: string) => Promise<void>;
}

export function VerificationSearch({ selectedId, onSelect }: VerificationSearchProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = useVerificationList({ branch_id: useActiveBranch().id, status: undefined, search });

  return (
    <>
      <SearchInput placeholder={t('verifications.search')} onSearch={setSearch} />
      <QueryView query={query}>
        {(items) =>
          items.length === 0 ? (
            <NoResultsState />
          ) : (
            <RowGroup>
              {items.slice(0, MAX_ROW_COUNT).map((item) => (
                <OptionRow
                  key={item.id}
                  leading={<Avatar name={formatFullName(item)} />}
                  title={formatFullName(item)}
                  subtitle={`${formatDate(item.created_at)} · ${t(`verifications.statuses.${item.status}`)}`}
                  isSelected={item.id === selectedId}
                  onPress={() => onSelect(item.id)}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </>
  );
}
