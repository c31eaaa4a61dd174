import { queryClient } from '@/api';
import { QueryFallback, StackScreen } from '@/components';
import { useTranslation } from '@/i18n';

import { integrationCards } from './cards.registry';
import { useSmsIntegration } from './queries';

function refreshCards() {
  return Promise.all([
    queryClient.invalidateQueries({ queryKey: ['integrations'] }),
    queryClient.invalidateQueries({ queryKey: ['sms-balance'] }),
  ]);
}

export function IntegrationsScreen() {
  const { t } = useTranslation();
  // The first card's query stands for all, so that the screen has one offline or error state.
  const query = useSmsIntegration();
  return (
    <StackScreen title={t('integrations.title')} onRefresh={refreshCards}>
      {query.data ? (
        integrationCards.map((IntegrationCard, index) => <IntegrationCard key={index} />)
      ) : (
        <QueryFallback query={query} />
      )}
    </StackScreen>
  );
}
