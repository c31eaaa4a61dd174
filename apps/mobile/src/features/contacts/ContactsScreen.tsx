import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import type { Contact } from '@/api';
import { Avatar, IconButton, PagedList, Row, SearchInput, StackScreen, Text } from '@/components';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';

import { describeBalance } from './balance';
import { cacheContact, useContacts } from './queries';
import { TaxIdText } from './TaxIdText';

export function ContactsScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = useContacts(search);
  const newAction = {
    label: t('contacts.new'),
    icon: Plus,
    onPress: () => router.navigate('/contacts/new'),
  };

  return (
    <StackScreen
      title={t('contacts.title')}
      layout="fill"
      actions={<IconButton {...newAction} variant="primary" />}
      toolbar={<SearchInput placeholder={t('contacts.search')} onSearch={setSearch} />}>
      <PagedList
        query={query}
        items={query.data}
        renderRow={(contact) => <ContactRow contact={contact} />}
        filterKey={search}
        isFiltered={search !== ''}
        emptyState={{
          icon: Users,
          title: t('contacts.empty.title'),
          message: t('contacts.empty.message'),
          action: newAction,
        }}
      />
    </StackScreen>
  );
}

function ContactRow({ contact }: { readonly contact: Contact }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { amount, side } = describeBalance(contact.balance ?? '0');

  return (
    <Row
      leading={<Avatar name={contact.name} />}
      title={contact.name}
      subtitle={<TaxIdText taxId={contact.tax_id} />}
      titleTrailing={side !== 'settled' && <Text weight="medium">{formatMoney(amount)}</Text>}
      subtitleTrailing={
        side !== 'settled' && (
          <Text variant="caption" color={side === 'debtor' ? 'warning' : 'textSecondary'}>
            {t(`contacts.balanceSides.${side}`)}
          </Text>
        )
      }
      onPress={() => {
        cacheContact(contact);
        router.navigate(`/contacts/${contact.id}`);
      }}
    />
  );
}
