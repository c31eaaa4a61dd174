import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';

import { useTranslation } from '@/i18n';

import { Icon } from '../content/Icon';
import { Text } from '../content/Text';

export function OfflineBanner({ queuedCount }: { readonly queuedCount: number }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-live="polite"
      className="flex-row items-center gap-2 bg-warningSurface px-4 py-2">
      <Icon icon={WifiOff} size={16} color="warning" />
      <Text variant="caption" weight="medium" color="warning" className="flex-1">
        {queuedCount > 0
          ? t('common.offline.bannerWithQueue', { count: queuedCount })
          : t('common.offline.banner')}
      </Text>
    </View>
  );
}

/** Explains why the control beside it is disabled while offline. */
export function NeedsConnectionHint() {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon icon={WifiOff} size={14} color="warning" />
      <Text variant="caption" weight="medium" color="warning">
        {t('common.needsConnection')}
      </Text>
    </View>
  );
}
