import { useMutation } from '@tanstack/react-query';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import SearchCheck from 'lucide-react-native/icons/search-check';
import { View } from 'react-native';

import { api, type Contact } from '@/api';
import { Button, ErrorNotice, Notice } from '@/components';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';

import { cacheSavedContact } from './queries';

/** Asks the integrator whether a contact is registered for e-invoice, and caches the answer. */
export async function checkRegistration(id: string): Promise<Contact> {
  const contact = await api.post('/contacts/{id}/einvoice-check', { path: { id } });
  cacheSavedContact(contact);
  return contact;
}

/** The last known e-invoice registration of a contact from `useContact`, and the button that checks it. */
export function RegistrationCheck({ contact }: { readonly contact: Contact }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { mutate, isPending, error } = useMutation({
    // A new key resets the error when another contact is selected.
    mutationKey: ['contacts', 'registration', contact.id],
    mutationFn: () => checkRegistration(contact.id),
  });
  const isRegistered = contact.einvoice_registered === true;

  return (
    <View className="gap-2">
      {contact.checked_at !== undefined && (
        <Notice
          tone={isRegistered ? 'success' : 'neutral'}
          icon={isRegistered ? BadgeCheck : undefined}
          title={t(
            isRegistered ? 'contacts.registration.registered' : 'contacts.registration.unregistered'
          )}
          message={t('contacts.registration.checkedAt', {
            time: formatDateTime(contact.checked_at),
          })}
        />
      )}
      <ErrorNotice error={error} />
      <Button
        label={t('contacts.registration.check')}
        icon={SearchCheck}
        variant="secondary"
        size="small"
        onPress={() => mutate()}
        isLoading={isPending}
        requiresConnection
      />
    </View>
  );
}
