import { useMutation } from '@tanstack/react-query';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Send from 'lucide-react-native/icons/send';
import { View } from 'react-native';

import { api, invalidateResources, type SmsAccount } from '@/api';
import { Button, ErrorNotice, Notice, Spinner, ValueRow } from '@/components';
import { showToast } from '@/feedback';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';
import { useProfile } from '@/session';

import { AccountActions } from './ConnectionActions';
import { IntegrationCard } from './IntegrationCard';
import { smsProviderNames } from './providers';
import { useSmsBalance } from './queries';
import { ServerAddressRow } from './ServerAddressRow';

const LOW_CREDIT_COUNT = 50;

interface ConnectedSmsCardProps {
  readonly account: SmsAccount;
  readonly serverAddresses: readonly string[];
}

export function ConnectedSmsCard({ account, serverAddresses }: ConnectedSmsCardProps) {
  const { t, language } = useTranslation();
  const { formatNumber, formatPhone } = useFormatter();
  const { phone } = useProfile();
  const { data: creditCount, error: balanceError, isFetching } = useSmsBalance(account);
  const testMessage = useMutation({
    mutationFn: () => api.post('/integrations/sms/test', { body: { language } }),
    onSuccess: () => {
      showToast(t('integrations.sms.testSent', { phone: formatPhone(phone) }));
      invalidateResources('sms-balance');
    },
  });
  const error = testMessage.error ?? balanceError;
  const isCreditLow = creditCount !== undefined && creditCount < LOW_CREDIT_COUNT;
  const balanceText =
    creditCount === undefined
      ? undefined
      : t('integrations.sms.credits', {
          count: creditCount,
          number: formatNumber(creditCount),
        });

  return (
    <IntegrationCard
      icon={MessageSquareText}
      title={t('integrations.sms.title')}
      subtitle={smsProviderNames[account.sms_provider]}
      isConnected>
      <ValueRow label={t('integrations.sms.senderName')} value={account.sender_name} isMonospaced />
      <ValueRow
        label={t('integrations.sms.balance')}
        value={balanceText}
        valueColor={isCreditLow ? 'warning' : 'textPrimary'}
        trailing={isFetching && <Spinner />}
      />
      {serverAddresses.map((address) => (
        <ServerAddressRow key={address} address={address} />
      ))}
      <View className="gap-2 p-4">
        <ErrorNotice error={error} />
        {isCreditLow && !error && (
          <Notice tone="warning" message={t('integrations.sms.lowCredit')} />
        )}
        <Button
          label={t('integrations.sms.test')}
          icon={Send}
          variant="secondary"
          size="small"
          isLoading={testMessage.isPending}
          onPress={() => testMessage.mutate()}
          requiresConnection
        />
        <AccountActions
          keyPrefix="integrations.sms"
          href="/integrations/sms"
          onDisconnect={() => api.delete('/integrations/sms')}
        />
      </View>
    </IntegrationCard>
  );
}
