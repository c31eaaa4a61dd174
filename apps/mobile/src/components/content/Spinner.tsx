import { ActivityIndicator } from 'react-native';

import { useTranslation } from '@/i18n';
import { useColors, type ColorName } from '@/theme';

export function Spinner({ color = 'accent' }: { readonly color?: ColorName }) {
  const { t } = useTranslation();
  const colors = useColors();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} />;
}
