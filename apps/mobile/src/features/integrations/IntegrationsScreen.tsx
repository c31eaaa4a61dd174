import { queryClient } from '@/api';
import { StackScreen } from '@/components';
import { useTranslation } from '@/i18n';

import { integrationCards } from './cards.registry';

function refreshCards() {
  return Promise.all([
    queryClient.invalidateQueries({ queryKey: ['integrations'] }),
    queryClient.invalidateQueries({ queryKey: ['sms-balance'] }),
  ]);
}

export function IntegrationsScreen() {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('integrations.title')} onRefresh={refreshCards}>
      {integrationCards.map((IntegrationCard, index) => (
        <IntegrationCard key={index} />
      ))}
    </StackScreen>
  );
}
