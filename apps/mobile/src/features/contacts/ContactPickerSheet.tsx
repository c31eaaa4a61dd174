import { randomUUID } from 'expo-crypto';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { api, type Contact } from '@/api';
import {
  Button,
  ErrorNotice,
  Sheet,
  TextButton,
  useDisclosure,
  type SheetProps,
} from '@/components';
import { taxIdSchema, useSubmit } from '@/forms';
import { useTranslation } from '@/i18n';
import { confirmDiscard } from '@/navigation';

import { OptionalContactFields, RequiredContactFields } from './ContactFields';
import { ContactSearch } from './ContactSearch';
import { cacheContact, cacheSavedContact } from './queries';
import { buildContactValues, useContactForm } from './schema';

export interface ContactPickerSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  readonly selectedId?: string;
  /** Prefills a new contact, for example with a bank movement's counterparty. */
  readonly suggestion?: Partial<Pick<Contact, 'name' | 'tax_id'>>;
  readonly onSelect: (contact: Contact) => void;
}

/** Finds a contact or creates one. A half-typed contact is still there when the sheet reopens. */
export function ContactPickerSheet({
  isOpen,
  onClose,
  title,
  selectedId,
  suggestion,
  onSelect,
}: ContactPickerSheetProps) {
  const { t } = useTranslation();
  const [newId, setNewId] = useState('');
  const creation = useDisclosure();
  const optionalFields = useDisclosure();
  const form = useContactForm();
  const { isDirty } = useFormState({ control: form.control });
  const { submit, isSubmitting, error } = useSubmit(form, async (fields) => {
    const contact = await api.post('/contacts', { body: { ...fields, id: newId } });
    cacheSavedContact(contact);
    creation.close();
    selectContact(contact);
  });

  function selectContact(contact: Contact) {
    cacheContact(contact);
    onClose();
    onSelect(contact);
  }

  function startCreation(search: string) {
    form.reset(buildContactValues({ ...suggestion, ...convertSearchToFields(search) }));
    setNewId(randomUUID());
    optionalFields.close();
    creation.open();
  }

  async function cancelCreation() {
    if (!isDirty || (await confirmDiscard())) creation.close();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={creation.isOpen ? t('contacts.new') : title}>
      {creation.isOpen ? (
        <>
          <RequiredContactFields control={form.control} />
          {optionalFields.isOpen ? (
            <OptionalContactFields control={form.control} />
          ) : (
            <TextButton
              label={t('contacts.addOptionalDetails')}
              icon={Plus}
              onPress={optionalFields.open}
              className="-my-2 self-start"
            />
          )}
          <View className="gap-2">
            <ErrorNotice error={error} />
            <Button
              label={t('contacts.saveAndSelect')}
              onPress={submit}
              isLoading={isSubmitting}
              requiresConnection
            />
            <Button label={t('contacts.backToSearch')} variant="plain" onPress={cancelCreation} />
          </View>
        </>
      ) : (
        <ContactSearch selectedId={selectedId} onSelect={selectContact} onCreate={startCreation} />
      )}
    </Sheet>
  );
}

function convertSearchToFields(search: string): Partial<Contact> {
  if (search === '') return {};
  if (/\p{L}/u.test(search)) return { name: search };
  return /^(\+|0?5)/.test(search) && !taxIdSchema.safeParse(search).success
    ? { phone: search }
    : { tax_id: search };
}
