import FileText from 'lucide-react-native/icons/file-text';
import { View } from 'react-native';

import { api, type IntegratorConnection } from '@/api';
import { QueryView, SkeletonRows, ValueRow } from '@/components';
import { AccountActions, ConnectAction, IntegrationCard } from '@/features/integrations';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';

import { useIntegratorConnection } from './queries';

const actionProps = { keyPrefix: 'integrator', href: '/integrations/mysoft' } as const;

export function MysoftCard() {
  const query = useIntegratorConnection();
  return (
    <QueryView query={query} skeleton={<SkeletonRows rowCount={3} />}>
      {(connection) => <ConnectionCard connection={connection} />}
    </QueryView>
  );
}

function ConnectionCard({ connection }: { readonly connection: IntegratorConnection }) {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatter();
  const cardProps = {
    icon: FileText,
    title: t('integrator.title'),
    subtitle: t('integrator.provider'),
  };

  if (connection.connected_at === undefined) {
    return (
      <IntegrationCard {...cardProps} isConnected={false}>
        <ConnectAction {...actionProps} />
      </IntegrationCard>
    );
  }
  return (
    <IntegrationCard {...cardProps} isConnected>
      <ValueRow label={t('integrator.company')} value={connection.company_name} />
      <ValueRow
        label={t('integrator.connectedAt')}
        value={formatLongDate(connection.connected_at)}
      />
      <View className="p-4">
        <AccountActions
          {...actionProps}
          onDisconnect={() => api.delete('/integrations/einvoice')}
        />
      </View>
    </IntegrationCard>
  );
}
