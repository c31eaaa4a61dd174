import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';

import { api, invalidateResources, type PasswordStatus } from '@/api';
import { QueryFallback, SkeletonRows, StackScreen, Text } from '@/components';
import { showToast } from '@/feedback';
import { createMessage, FormScreen, PasswordField, useSchemaForm } from '@/forms';
import { useTranslation } from '@/i18n';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

const passwordChangeSchema = z.object({
  current_password: z.string(),
  new_password: z
    .string()
    .min(
      MIN_PASSWORD_LENGTH,
      createMessage('profile.password.length', { min: MIN_PASSWORD_LENGTH })
    )
    .max(
      MAX_PASSWORD_LENGTH,
      createMessage('common.validation.maxLength', { max: MAX_PASSWORD_LENGTH })
    ),
});

export function PasswordScreen() {
  const { t } = useTranslation();
  const query = useQuery({
    queryKey: ['password'],
    queryFn: ({ signal }) => api.get('/me/password', { signal }),
  });

  if (query.data) return <PasswordForm status={query.data} />;
  return (
    <StackScreen title={t('profile.password.title')}>
      <QueryFallback query={query} skeleton={<SkeletonRows rowCount={2} />} />
    </StackScreen>
  );
}

function PasswordForm({ status }: { readonly status: PasswordStatus }) {
  const { t } = useTranslation();
  const form = useSchemaForm(passwordChangeSchema, { current_password: '', new_password: '' });
  return (
    <FormScreen
      title={t('profile.password.title')}
      form={form}
      onSubmit={async (body, leaveScreen) => {
        // After a rejection, the status may newly ask for the current password.
        await api.put('/me/password', { body }).finally(() => invalidateResources('password'));
        showToast(t('profile.password.saved'));
        leaveScreen();
      }}
      errorFields={{ password_wrong: 'current_password' }}>
      <Text color="textSecondary">
        {t(
          status.has_password
            ? 'profile.password.changeExplanation'
            : 'profile.password.setExplanation'
        )}
      </Text>
      {status.needs_current_password && (
        <PasswordField
          control={form.control}
          name="current_password"
          label={t('profile.password.current')}
          hint={t('profile.password.forgottenHint')}
          autoComplete="current-password"
        />
      )}
      <PasswordField
        control={form.control}
        name="new_password"
        label={t('profile.password.new')}
        hint={t('profile.password.length', { min: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        returnKeyType="done"
      />
    </FormScreen>
  );
}
