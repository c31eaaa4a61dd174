import { router, useLocalSearchParams } from 'expo-router';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { View } from 'react-native';

import { hasErrorCode, type AccountEntry, type Contact } from '@/api';
import {
  Avatar,
  IconButton,
  PagedList,
  QueryFallback,
  SegmentedControl,
  StackScreen,
  Tag,
  Text,
} from '@/components';
import { IdentificationTag } from '@/features/compliance';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';

import { AccountEntryRow } from './AccountEntryRow';
import { AccountEntrySheet } from './AccountEntrySheet';
import { BalanceCard } from './BalanceCard';
import { ContactDetails } from './ContactDetails';
import { useAccountEntries, useBalance, useContact } from './queries';
import { TaxIdText } from './TaxIdText';

const tabs = ['account', 'details'] as const;

export function ContactScreen() {
  const { t } = useTranslation();
  const query = useContact(useLocalSearchParams<{ id: string }>().id);
  const [tab, setTab] = useState<(typeof tabs)[number]>('account');
  const contact = query.data;

  if (!contact || hasErrorCode(query.error, 'not_found')) {
    return (
      <StackScreen title={t('contacts.contact')}>
        <QueryFallback query={query} />
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title={t('contacts.contact')}
      actions={
        <>
          <IconButton
            icon={FilePlus}
            label={t('contacts.account.newInvoice')}
            onPress={() =>
              router.push({
                pathname: '/documents/new',
                params: { doc_type: 'invoice', contact_id: contact.id },
              })
            }
          />
          <IconButton
            icon={Pencil}
            label={t('common.edit')}
            onPress={() => router.push(`/contacts/${contact.id}/edit`)}
            className="-mr-2.5"
          />
        </>
      }
      layout={tab === 'account' ? 'fill' : 'scroll'}
      onRefresh={query.refetch}
      toolbar={
        <>
          <ContactHeading contact={contact} />
          <SegmentedControl
            accessibilityLabel={t('contacts.contact')}
            options={tabs.map((value) => ({ value, label: t(`contacts.tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        </>
      }>
      {tab === 'account' ? (
        <CurrentAccount contactId={contact.id} />
      ) : (
        <ContactDetails contact={contact} />
      )}
    </StackScreen>
  );
}

function ContactHeading({ contact }: { readonly contact: Contact }) {
  const { t } = useTranslation();

  return (
    <View className="mb-2 flex-row items-center gap-3">
      <Avatar name={contact.name} size="large" />
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant="subheading">
          {contact.name}
        </Text>
        <View className="flex-row flex-wrap items-center gap-2">
          <TaxIdText taxId={contact.tax_id} />
          <IdentificationTag contactId={contact.id} />
          {contact.einvoice_registered && (
            <Tag label={t('contacts.registration.tag')} tone="success" />
          )}
        </View>
      </View>
    </View>
  );
}

function CurrentAccount({ contactId }: { readonly contactId: string }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const entries = useAccountEntries(contactId);
  const balance = useBalance(contactId);
  const [openEntry, setOpenEntry] = useState<AccountEntry>();

  return (
    <>
      <PagedList
        query={{
          ...entries,
          error: entries.error ?? balance.error,
          refetch: () => Promise.all([entries.refetch(), balance.refetch()]),
        }}
        items={entries.data}
        header={<BalanceCard contactId={contactId} balance={balance.data} />}
        getSectionLabel={(entry) => formatDay(entry.created_at)}
        renderRow={(entry) => <AccountEntryRow entry={entry} onPress={() => setOpenEntry(entry)} />}
        emptyState={{
          icon: ReceiptText,
          tone: 'neutral',
          title: t('contacts.account.emptyTitle'),
          message: t('contacts.account.emptyMessage'),
        }}
      />
      <AccountEntrySheet entry={openEntry} onClose={() => setOpenEntry(undefined)} />
    </>
  );
}
