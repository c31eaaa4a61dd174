import MessageSquareText from 'lucide-react-native/icons/message-square-text';

import { QueryView, SkeletonRows } from '@/components';
import { useTranslation } from '@/i18n';

import { ConnectedSmsCard } from './ConnectedSmsCard';
import { ConnectAction } from './ConnectionActions';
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
      <ConnectAction keyPrefix="integrations.sms" href="/integrations/sms" />
    </IntegrationCard>
  );
}
