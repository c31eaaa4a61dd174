import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import Trash from 'lucide-react-native/icons/trash';
import type { ComponentProps } from 'react';
import { Linking } from 'react-native';

import { api, invalidateResources, type Contact } from '@/api';
import {
  Button,
  Icon,
  LabeledValue,
  Pressable,
  RowGroup,
  Section,
  type Action,
} from '@/components';
import { IdentificationSections } from '@/features/compliance';
import { copyText, requestConfirmation, showToast } from '@/feedback';
import { formatPhone } from '@/format';
import { useTranslation } from '@/i18n';
import { useLeaveScreen } from '@/navigation';
import { useIsManager } from '@/session';

import { RegistrationCheck } from './RegistrationCheck';

// Makes an e-mail address that does not fit wrap before its domain.
const ZERO_WIDTH_SPACE = '\u200B';

export function ContactDetails({ contact }: { readonly contact: Contact }) {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const { phone, email, tax_office: taxOffice } = contact;
  const address = [contact.address, contact.district, contact.city].filter(Boolean).join(', ');
  const leaveScreen = useLeaveScreen();

  async function deleteContact() {
    const isConfirmed = await requestConfirmation({
      title: t('contacts.deletion.title'),
      message: t('contacts.deletion.message', { name: contact.name }),
      confirmLabel: t('common.delete'),
      kind: 'destructive',
    });
    if (!isConfirmed) return;
    await api.delete('/contacts/{id}', {
      path: { id: contact.id },
      query: { expected_version: contact.version },
    });
    leaveScreen();
    invalidateResources('contacts', 'verifications');
    showToast(t('contacts.deletion.done'));
  }

  return (
    <>
      <RowGroup>
        <ActionableValue
          label={t('contacts.fields.taxId')}
          value={contact.tax_id}
          isMonospaced
          icon={Copy}
          onPress={() => copyText(contact.tax_id)}
        />
        {taxOffice !== undefined && (
          <LabeledValue
            label={t('contacts.fields.taxOffice')}
            value={taxOffice}
            className="px-4 py-2.5"
          />
        )}
        {phone !== undefined && (
          <ActionableValue
            label={t('contacts.fields.phone')}
            value={formatPhone(phone)}
            isMonospaced
            icon={Phone}
            onPress={() => Linking.openURL(`tel:${phone}`)}
          />
        )}
        {email !== undefined && (
          <ActionableValue
            label={t('contacts.fields.email')}
            value={email.replace('@', `${ZERO_WIDTH_SPACE}@`)}
            icon={Mail}
            onPress={() => Linking.openURL(`mailto:${email}`)}
          />
        )}
        {address !== '' && (
          <LabeledValue
            label={t('contacts.fields.address')}
            value={address}
            className="px-4 py-2.5"
          />
        )}
      </RowGroup>
      <IdentificationSections contactId={contact.id} />
      <Section label={t('contacts.registration.title')}>
        <RegistrationCheck contact={contact} />
      </Section>
      {isManager && (
        <Button
          label={t('contacts.deletion.action')}
          icon={Trash}
          variant="destructive"
          onPress={deleteContact}
          requiresConnection
          className="mt-auto"
        />
      )}
    </>
  );
}

function ActionableValue({
  icon,
  onPress,
  ...valueProps
}: Required<Action> & ComponentProps<typeof LabeledValue>) {
  return (
    <Pressable
      aria-label={`${valueProps.label}: ${valueProps.value}`}
      onPress={onPress}
      className="flex-row items-center gap-3 px-4 py-2.5">
      <LabeledValue {...valueProps} className="flex-1" />
      <Icon icon={icon} size={18} color="accent" />
    </Pressable>
  );
}
