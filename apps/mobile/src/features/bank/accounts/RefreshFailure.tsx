import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { Icon, Text } from '@/components';
import { useTranslation } from '@/i18n';

/** Marks the card of an account whose last refresh failed. */
export function RefreshFailure() {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1">
      <Icon icon={TriangleAlert} size={14} color="error" />
      <Text variant="caption" color="error">
        {t('bank.refresh.accountFailed')}
      </Text>
    </View>
  );
}
