import { QueryFallback, StackScreen } from '@/components';
import { useTranslation } from '@/i18n';

import { DisclosureScreen } from './DisclosureScreen';
import { LookupScreen } from './LookupScreen';
import { useKmtsConsent } from './queries';

export function KmtsScreen() {
  const { t } = useTranslation();
  const consent = useKmtsConsent();

  if (consent.data === undefined) {
    return (
      <StackScreen title={t('kmts.title')}>
        <QueryFallback query={consent} />
      </StackScreen>
    );
  }
  return consent.data.kmts_consent_at === undefined ? <DisclosureScreen /> : <LookupScreen />;
}
