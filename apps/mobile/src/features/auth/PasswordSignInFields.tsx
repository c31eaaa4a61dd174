import { View } from 'react-native';

import { ErrorNotice } from '@/components';
import { PasswordField, PhoneField } from '@/forms';
import { useTranslation } from '@/i18n';

import type { PasswordSignIn } from './usePasswordSignIn';

export function PasswordSignInFields({ flow }: { readonly flow: PasswordSignIn }) {
  const { t } = useTranslation();
  const { control } = flow.form;
  return (
    <View className="gap-5">
      <PhoneField
        control={control}
        name="phone"
        label={t('auth.phoneLabel')}
        autoComplete="username"
      />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.methods.password')}
        hint={t('auth.passwordHint')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={flow.submit}
      />
      <ErrorNotice error={flow.error} />
    </View>
  );
}
