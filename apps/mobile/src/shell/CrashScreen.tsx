import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { EmptyState } from '@/components';
import { useTranslation } from '@/i18n';
import { ThemeScope } from '@/theme';

/** Replaces the whole app, providers included, after an error during rendering or startup. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <ThemeScope className="flex-1">
      <View className="flex-1 bg-background">
        <EmptyState
          icon={TriangleAlert}
          tone="error"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      </View>
    </ThemeScope>
  );
}
