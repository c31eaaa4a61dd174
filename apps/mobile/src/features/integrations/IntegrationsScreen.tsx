import { queryClient } from '@/api';
import { QueryFallback, StackScreen } from '@/components';
import { MysoftCard } from '@/features/integrator';
import { useTranslation } from '@/i18n';

import { useSmsIntegration } from './queries';
import { SmsCard } from './SmsCard';

function refreshCards() {
  return Promise.all([
    queryClient.invalidateQueries({ queryKey: ['integrations'] }),
    queryClient.invalidateQueries({ queryKey: ['sms-balance'] }),
  ]);
}

export function IntegrationsScreen() {
  const { t } = useTranslation();
  // Both cards wait for this query, so that the screen has one offline or error state.
  const query = useSmsIntegration();
  return (
    <StackScreen title={t('integrations.title')} onRefresh={refreshCards}>
      {query.data ? (
        <>
          <SmsCard />
          <MysoftCard />
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </StackScreen>
  );
}
