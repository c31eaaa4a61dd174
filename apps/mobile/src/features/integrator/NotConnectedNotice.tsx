import { router } from 'expo-router';

import { Notice } from '@/components';
import { useTranslation } from '@/i18n';

import { useIntegratorConnection } from './queries';

/** Tells a manager, before an e-document is typed, that it cannot be issued yet. */
export function NotConnectedNotice() {
  const { t } = useTranslation();
  const { data: connection } = useIntegratorConnection();

  if (!connection || connection.connected_at !== undefined) return null;
  return (
    <Notice
      tone="warning"
      message={t('integrator.notConnected.message')}
      action={{
        label: t('integrator.notConnected.action'),
        onPress: () => router.navigate('/integrations/mysoft'),
      }}
    />
  );
}
