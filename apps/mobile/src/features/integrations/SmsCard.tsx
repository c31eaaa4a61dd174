import { router } from 'expo-router';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Plug from 'lucide-react-native/icons/plug';
import { View } from 'react-native';

import { Button, QueryView, SkeletonRows, Text } from '@/components';
import { useTranslation } from '@/i18n';

import { ConnectedSmsCard } from './ConnectedSmsCard';
import { IntegrationCard } from './IntegrationCard';
import { useSmsIntegration } from './queries';

export function SmsCard() {
  return (
    <QueryView query={useSmsIntegration()} skeleton={<SkeletonRows rowCount={3} />}>
      {({ account, server_ip_addresses }) =>
        account ? (
          <ConnectedSmsCard
            key={account.connected_at}
            account={account}
            serverAddresses={server_ip_addresses}
          />
        ) : (
          <DefaultSmsCard />
        )
      }
    </QueryView>
  );
}

function DefaultSmsCard() {
  const { t } = useTranslation();
  return (
    <IntegrationCard
      icon={MessageSquareText}
      title={t('integrations.sms.title')}
      subtitle={t('integrations.sms.providers')}
      isConnected={false}>
      <View className="gap-3 p-4">
        <Text color="textSecondary">{t('integrations.sms.explanation')}</Text>
        <Button
          label={t('integrations.sms.connect')}
          icon={Plug}
          variant="secondary"
          onPress={() => router.push('/integrations/sms')}
        />
      </View>
    </IntegrationCard>
  );
}
