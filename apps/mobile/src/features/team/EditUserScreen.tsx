import { useMutation } from '@tanstack/react-query';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';

import { api, type User, type UserUpdate } from '@/api';
import { Button, Notice, QueryFallback, StackScreen } from '@/components';
import { requestConfirmation, showErrorToast, showToast } from '@/feedback';
import { formatPhoneInput } from '@/format';
import { FormScreen, useSchemaForm } from '@/forms';
import { useTranslation } from '@/i18n';
import { goBack } from '@/navigation';
import { useProfile } from '@/session';

import { invalidateTeam, useUsers } from './queries';
import { userSchema } from './schema';
import { UserFormFields } from './UserFormFields';

export function EditUserScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useUsers();
  const user = query.data?.find((candidate) => candidate.id === id);

  if (user) return <UserEditor initialUser={user} />;
  if (query.isSuccess && !query.isFetching) return <Redirect href="/users" />;
  return (
    <StackScreen title={t('team.user.editTitle')}>
      <QueryFallback query={query} />
    </StackScreen>
  );
}

function UserEditor({ initialUser }: { readonly initialUser: User }) {
  const { t } = useTranslation();
  // A live update must not replace the version on which the edit is based.
  const [user, setUser] = useState(initialUser);
  const isOwnAccount = useProfile().id === user.id;
  const form = useSchemaForm(userSchema, {
    fields: { ...user.fields, phone: formatPhoneInput(user.fields.phone) },
  });

  async function saveUser(update: Omit<UserUpdate, 'expected_version'>) {
    const body = { ...update, expected_version: user.version };
    setUser(await api.put('/users/{id}', { path: { id: user.id }, body }).finally(invalidateTeam));
  }

  const deactivation = useMutation({
    mutationFn: () => saveUser({ fields: user.fields, is_active: false }),
    onSuccess: () => showToast(t('team.user.deactivation.done')),
    onError: showErrorToast,
  });

  async function confirmDeactivation() {
    const isConfirmed = await requestConfirmation({
      title: t('team.user.deactivation.title', { name: user.fields.name }),
      message: t('team.user.deactivation.message'),
      confirmLabel: t('team.user.deactivation.confirm'),
      kind: 'destructive',
    });
    if (isConfirmed) deactivation.mutate();
  }

  return (
    <FormScreen
      title={t('team.user.editTitle')}
      form={form}
      submitLabel={t(user.is_active ? 'common.save' : 'team.user.reactivate')}
      footer={!user.is_active && <Notice tone="warning" message={t('team.user.inactiveNotice')} />}
      onSubmit={async ({ fields }, leaveScreen) => {
        await saveUser({ fields, is_active: true });
        showToast(t('common.saved'));
        const hasLostAccess = isOwnAccount && fields.role !== 'manager';
        leaveScreen(hasLostAccess ? () => router.dismissTo('/menu') : goBack);
      }}>
      <UserFormFields control={form.control} phoneHint={t('team.user.phoneChangeHint')} />
      {user.is_active && !isOwnAccount && (
        <Button
          label={t('team.user.deactivation.action')}
          icon={UserX}
          variant="destructive"
          isLoading={deactivation.isPending}
          onPress={confirmDeactivation}
          requiresConnection
        />
      )}
    </FormScreen>
  );
}
