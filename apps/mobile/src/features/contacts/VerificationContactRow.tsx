import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import Users from 'lucide-react-native/icons/users';

import { api, invalidateResources, useIsOnline, type Verification } from '@/api';
import { NavigationRow, RowGroup, Section, Spinner } from '@/components';
import { showErrorToast, showToast } from '@/feedback';
import { useTranslation } from '@/i18n';

import { cacheSavedContact } from './queries';

/** Opens the contact of a verified customer, or creates it in one tap. */
export function VerificationContactRow({ verification }: { readonly verification: Verification }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { id, contact_id: contactId } = verification;
  const { mutate, isPending } = useMutation({
    mutationFn: () => api.post('/verifications/{id}/contact', { path: { id } }),
    onSuccess: (contact) => {
      cacheSavedContact(contact);
      invalidateResources('verifications');
      showToast(t('common.saved'));
      router.navigate(`/contacts/${contact.id}`);
    },
    onError: (error) => showErrorToast(error),
  });

  return (
    <Section label={t('contacts.contact')}>
      <RowGroup>
        {contactId === undefined ? (
          <NavigationRow
            icon={UserRoundPlus}
            tone="accent"
            title={t('contacts.verification.create')}
            subtitle={t(isOnline ? 'contacts.verification.createHint' : 'common.needsConnection')}
            trailing={isPending && <Spinner />}
            isDisabled={isPending || !isOnline}
            onPress={() => mutate()}
          />
        ) : (
          <NavigationRow
            icon={Users}
            title={t('contacts.verification.open')}
            subtitle={t('contacts.verification.openHint')}
            onPress={() => router.navigate(`/contacts/${contactId}`)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
