import { router, useLocalSearchParams } from 'expo-router';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { View } from 'react-native';

import { hasErrorCode, type Contact } from '@/api';
import {
  Avatar,
  IconButton,
  QueryFallback,
  SegmentedControl,
  StackScreen,
  Tag,
  Text,
} from '@/components';
import { IdentificationTag } from '@/features/compliance';
import { useTranslation } from '@/i18n';

import { ContactDetails } from './ContactDetails';
import { CurrentAccount } from './CurrentAccount';
import { useContact } from './queries';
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

  const header = (
    <View className="gap-4">
      <ContactHeading contact={contact} />
      <SegmentedControl
        accessibilityLabel={t('contacts.contact')}
        options={tabs.map((value) => ({ value, label: t(`contacts.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
    </View>
  );

  return (
    <StackScreen
      title={t('contacts.contact')}
      actions={
        <>
          <IconButton
            icon={FilePlus}
            label={t('contacts.account.newInvoice')}
            onPress={() =>
              router.navigate({
                pathname: '/documents/new',
                params: { doc_type: 'invoice', contact_id: contact.id },
              })
            }
          />
          <IconButton
            icon={Pencil}
            label={t('common.edit')}
            onPress={() => router.navigate(`/contacts/${contact.id}/edit`)}
            className="-mr-2.5"
          />
        </>
      }
      layout={tab === 'account' ? 'fill' : 'scroll'}
      onRefresh={query.refetch}>
      {tab === 'account' ? (
        <CurrentAccount contactId={contact.id} header={header} />
      ) : (
        <>
          <View className="mt-0.5">{header}</View>
          <ContactDetails contact={contact} />
        </>
      )}
    </StackScreen>
  );
}

function ContactHeading({ contact }: { readonly contact: Contact }) {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={contact.name} size="large" />
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant="subheading">
          {contact.name}
        </Text>
        <TaxIdText taxId={contact.tax_id} />
        <View className="mt-1 flex-row flex-wrap gap-2">
          <IdentificationTag contactId={contact.id} />
          {contact.einvoice_registered && (
            <Tag label={t('contacts.registration.tag')} tone="success" />
          )}
        </View>
      </View>
    </View>
  );
}
