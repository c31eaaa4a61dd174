import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { api, ApiError, queryClient, type SmsCredentials, type SmsIntegration } from '@/api';
import { QueryFallback, RowGroup, StackScreen, Text } from '@/components';
import { showToast } from '@/feedback';
import {
  createTextSchema,
  FormScreen,
  PasswordField,
  SegmentedField,
  TextField,
  useSchemaForm,
} from '@/forms';
import { useTranslation } from '@/i18n';
import type { LeaveScreen } from '@/navigation';

import { smsProviders, smsProviderNames } from './providers';
import { smsIntegrationKey, useSmsIntegration } from './queries';
import { ServerAddressRow } from './ServerAddressRow';

const credentialsSchema = z.object({
  sms_provider: z.enum(smsProviders),
  username: createTextSchema(200),
  password: createTextSchema(200),
  sender_name: createTextSchema(11),
});

/** Returns the sender names that a rejection lists, or an empty string. */
function getApprovedNames(error: unknown): string {
  const names = error instanceof ApiError ? error.params.approved_names : undefined;
  return typeof names === 'string' ? names : '';
}

export function SmsAccountScreen() {
  const { t } = useTranslation();
  const query = useSmsIntegration();

  if (query.data) return <SmsAccountForm integration={query.data} />;
  return (
    <StackScreen title={t('integrations.sms.title')}>
      <QueryFallback query={query} />
    </StackScreen>
  );
}

function SmsAccountForm({ integration }: { readonly integration: SmsIntegration }) {
  const { t } = useTranslation();
  const form = useSchemaForm(credentialsSchema, {
    sms_provider: integration.account?.sms_provider ?? 'verimor',
    username: '',
    password: '',
    sender_name: integration.account?.sender_name ?? '',
  });
  const { control } = form;
  const provider = useWatch({ control, name: 'sms_provider' });

  async function connectAccount(body: SmsCredentials, leaveScreen: LeaveScreen) {
    try {
      queryClient.setQueryData(smsIntegrationKey, await api.put('/integrations/sms', { body }));
      showToast(t('integrations.sms.connectionDone'));
      leaveScreen();
    } catch (error) {
      const names = getApprovedNames(error);
      if (names === '') throw error;
      const message = t('integrations.sms.approvedNames', { names });
      form.setError('sender_name', { message }, { shouldFocus: true });
    }
  }

  return (
    <FormScreen
      title={t('integrations.sms.title')}
      form={form}
      submitLabel={t('integrations.checkAndConnect')}
      errorFields={{ sms_credentials_rejected: 'password', sms_sender_rejected: 'sender_name' }}
      onSubmit={connectAccount}>
      <SegmentedField
        control={control}
        name="sms_provider"
        label={t('integrations.sms.provider')}
        options={smsProviders.map((value) => ({ value, label: smsProviderNames[value] }))}
      />
      {provider === 'verimor' && (
        <RowGroup>
          <View className="px-4 py-3">
            <Text variant="caption" color="textSecondary">
              {t('integrations.sms.allowListHint')}
            </Text>
          </View>
          {integration.server_ip_addresses.map((address) => (
            <ServerAddressRow key={address} address={address} />
          ))}
        </RowGroup>
      )}
      <TextField
        control={control}
        name="username"
        label={t('integrations.sms.username')}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('integrations.sms.password')}
        hint={t('integrations.secretHint')}
      />
      <TextField
        control={control}
        name="sender_name"
        label={t('integrations.sms.senderName')}
        hint={t('integrations.sms.senderNameHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        isMonospaced
        returnKeyType="done"
      />
    </FormScreen>
  );
}
