import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Plug from 'lucide-react-native/icons/plug';
import { View } from 'react-native';

import { api, invalidateResources, type IntegratorConnection } from '@/api';
import { Button, QueryView, SkeletonRows, Text, ValueRow } from '@/components';
import { IntegrationCard } from '@/features/integrations';
import { requestConfirmation, showToast } from '@/feedback';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';

function openAccountScreen(): void {
  router.push('/integrations/mysoft');
}

export function MysoftCard() {
  const query = useQuery({
    queryKey: ['integrations', 'einvoice'],
    queryFn: ({ signal }) => api.get('/integrations/einvoice', { signal }),
  });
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

  async function disconnectAccount() {
    const isConfirmed = await requestConfirmation({
      title: t('integrator.disconnection.title'),
      message: t('integrator.disconnection.message'),
      confirmLabel: t('integrations.disconnect'),
      kind: 'destructive',
    });
    if (!isConfirmed) return;
    await api.delete('/integrations/einvoice');
    invalidateResources('integrations');
    showToast(t('integrator.disconnection.done'));
  }

  if (connection.connected_at === undefined) {
    return (
      <IntegrationCard {...cardProps} isConnected={false}>
        <View className="gap-3 p-4">
          <Text color="textSecondary">{t('integrator.explanation')}</Text>
          <Button
            label={t('integrator.connect')}
            icon={Plug}
            variant="secondary"
            onPress={openAccountScreen}
          />
        </View>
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
      <View className="flex-row gap-2 p-4">
        <Button
          label={t('integrations.replace')}
          variant="secondary"
          size="small"
          className="flex-1"
          onPress={openAccountScreen}
        />
        <Button
          label={t('integrations.disconnect')}
          variant="destructive"
          size="small"
          className="flex-1"
          onPress={disconnectAccount}
        />
      </View>
    </IntegrationCard>
  );
}
