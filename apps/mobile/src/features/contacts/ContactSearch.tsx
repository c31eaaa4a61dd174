import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Contact } from '@/api';
import {
  Avatar,
  Button,
  EmptyState,
  NoResultsState,
  OfflineState,
  OptionRow,
  QueryView,
  RowGroup,
  SearchInput,
  Text,
} from '@/components';
import { useTranslation } from '@/i18n';

import { useContacts } from './queries';
import { TaxIdText } from './TaxIdText';

interface ContactSearchProps {
  readonly selectedId?: string;
  readonly onSelect: (contact: Contact) => void;
  readonly onCreate: (search: string) => void;
}

/** Its minimum height keeps the sheet from jumping as the results change. */
export function ContactSearch({ selectedId, onSelect, onCreate }: ContactSearchProps) {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const [search, setSearch] = useState('');
  const query = useContacts(search);

  function renderResults(contacts: readonly Contact[]) {
    if (query.isPlaceholderData && query.fetchStatus === 'paused') return <OfflineState />;
    if (contacts.length === 0 && search !== '') return <NoResultsState />;
    if (contacts.length === 0)
      return (
        <EmptyState
          icon={Users}
          title={t('contacts.empty.title')}
          message={t('contacts.empty.message')}
        />
      );
    return (
      <RowGroup>
        {contacts.map((contact) => (
          <OptionRow
            key={contact.id}
            leading={<Avatar name={contact.name} />}
            title={contact.name}
            subtitle={<TaxIdText taxId={contact.tax_id} />}
            isSelected={contact.id === selectedId}
            onPress={() => onSelect(contact)}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <View className="gap-3" style={{ minHeight: windowHeight * 0.75 }}>
      <SearchInput placeholder={t('contacts.search')} onSearch={setSearch} />
      <Button
        label={t('contacts.new')}
        icon={Plus}
        variant="dashed"
        onPress={() => onCreate(search)}
      />
      <QueryView query={query}>{renderResults}</QueryView>
      {query.hasNextPage && (
        <Text variant="caption" color="textSecondary" className="text-center">
          {t('contacts.searchForMore')}
        </Text>
      )}
    </View>
  );
}
