import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import Trash from 'lucide-react-native/icons/trash';
import { Linking } from 'react-native';

import { api, invalidateResources, type Contact } from '@/api';
import { Button, Icon, RowGroup, Section, ValueRow } from '@/components';
import { IdentificationSections } from '@/features/compliance';
import { copyText, requestConfirmation, showToast } from '@/feedback';
import { formatPhone } from '@/format';
import { useTranslation } from '@/i18n';
import { useLeaveScreen } from '@/navigation';
import { useIsManager } from '@/session';

import { RegistrationCheck } from './RegistrationCheck';

export function ContactDetails({ contact }: { readonly contact: Contact }) {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const { phone, email } = contact;
  const iconProps = { size: 16, color: 'accent' } as const;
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
        <ValueRow
          label={t('contacts.fields.taxId')}
          value={contact.tax_id}
          isMonospaced
          trailing={<Icon icon={Copy} {...iconProps} />}
          onPress={() => copyText(contact.tax_id)}
        />
        <ValueRow label={t('contacts.fields.taxOffice')} value={contact.tax_office} />
        {phone !== undefined && (
          <ValueRow
            label={t('contacts.fields.phone')}
            value={formatPhone(phone)}
            isMonospaced
            trailing={<Icon icon={Phone} {...iconProps} />}
            onPress={() => Linking.openURL(`tel:${phone}`)}
          />
        )}
        {email !== undefined && (
          <ValueRow
            label={t('contacts.fields.email')}
            value={email}
            trailing={<Icon icon={Mail} {...iconProps} />}
            onPress={() => Linking.openURL(`mailto:${email}`)}
          />
        )}
        <ValueRow
          label={t('contacts.fields.address')}
          value={[contact.address, contact.district, contact.city].filter(Boolean).join(', ')}
        />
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
