import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';

import { EmptyState, ScreenFrame } from '@/components';
import { useTranslation } from '@/i18n';
import { useSessionStore } from '@/session';

export function NotFoundScreen() {
  const { t } = useTranslation();
  const startHref = useSessionStore(({ session }) => (session ? '/' : '/sign-in'));
  return (
    <ScreenFrame>
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ label: t('common.notFound.action'), onPress: () => router.replace(startHref) }}
      />
    </ScreenFrame>
  );
}
