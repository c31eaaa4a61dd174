import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { api, type Contact } from '@/api';
import { QueryFallback, SectionLabel, StackScreen } from '@/components';
import { showToast } from '@/feedback';
import { FormScreen } from '@/forms';
import { useTranslation } from '@/i18n';

import { OptionalContactFields, RequiredContactFields } from './ContactFields';
import { cacheSavedContact, useContact } from './queries';
import { useContactForm } from './schema';

export function NewContactScreen() {
  return <ContactEditor />;
}

export function EditContactScreen() {
  const { t } = useTranslation();
  const query = useContact(useLocalSearchParams<{ id: string }>().id);

  if (query.data) return <ContactEditor contact={query.data} />;
  return (
    <StackScreen title={t('contacts.edit')}>
      <QueryFallback query={query} />
    </StackScreen>
  );
}

function ContactEditor({ contact }: { readonly contact?: Contact }) {
  const { t } = useTranslation();
  // A refetch must not advance the version that the typed values are based on.
  const [original] = useState(contact);
  const [newId] = useState(randomUUID);
  const form = useContactForm(original);

  return (
    <FormScreen
      title={t(original ? 'contacts.edit' : 'contacts.new')}
      form={form}
      onSubmit={async (fields, leaveScreen) => {
        if (original) {
          const body = { ...fields, expected_version: original.version };
          cacheSavedContact(await api.put('/contacts/{id}', { path: { id: original.id }, body }));
          leaveScreen();
        } else {
          cacheSavedContact(await api.post('/contacts', { body: { ...fields, id: newId } }));
          leaveScreen(() => router.replace(`/contacts/${newId}`));
        }
        showToast(t('common.saved'));
      }}>
      <RequiredContactFields control={form.control} />
      <SectionLabel label={t('contacts.optionalDetails')} className="mt-2" />
      <OptionalContactFields control={form.control} />
    </FormScreen>
  );
}
