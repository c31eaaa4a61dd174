import type Big from 'big.js';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import type { ProductUnit } from '@/api';
import { Icon, Text } from '@/components';
import { useTranslation } from '@/i18n';

import { useStockFormatter } from './useStockFormatter';

interface StockPreviewProps {
  readonly currentStock: Big;
  readonly resultingStock: Big;
  readonly unit: ProductUnit;
}

export function StockPreview({ currentStock, resultingStock, unit }: StockPreviewProps) {
  const { t } = useTranslation();
  const { formatBareQuantity, formatQuantity } = useStockFormatter();
  const isNegative = resultingStock.lt(0);
  const label = t(isNegative ? 'stock.bulk.goesNegative' : 'stock.stock');
  const current = formatBareQuantity(currentStock, unit);
  const resulting = formatQuantity(resultingStock, unit);

  return (
    <View
      accessible
      aria-label={t('stock.bulk.preview', { label, current, resulting })}
      className="flex-row flex-wrap items-center gap-x-1.5">
      {isNegative && <Icon icon={TriangleAlert} size={15} color="error" />}
      <Text variant="caption" color={isNegative ? 'error' : 'textSecondary'}>
        {label}
      </Text>
      <View className="ml-auto flex-row items-center gap-2">
        <Text variant="caption" color="textSecondary" isMonospaced>
          {current}
        </Text>
        <Icon icon={ArrowRight} size={14} color="textSecondary" />
        <Text
          variant="caption"
          weight="semibold"
          color={isNegative ? 'error' : 'textPrimary'}
          isMonospaced>
          {resulting}
        </Text>
      </View>
    </View>
  );
}
