import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { DocumentLine } from '@/api';
import { getInputBoxClassName, LabeledValue, RowGroup, Text } from '@/components';
import { useStockFormatter } from '@/features/stock';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';

export function getTileClassName(isActive = false, hasError = false): string {
  return `min-w-[30%] grow px-1.5 py-1.5 ${getInputBoxClassName(isActive, hasError)}`;
}

export function useQuantityText({ piece_count, grams }: DocumentLine): string {
  const { formatQuantity } = useStockFormatter();
  return piece_count === undefined
    ? formatQuantity(grams, 'gram')
    : formatQuantity(piece_count, 'piece');
}

interface LineCardProps extends PropsWithChildren {
  readonly line: DocumentLine;
  /** Replaces the read-only quantity. */
  readonly quantityTile?: ReactNode;
}

export function LineCard({ line, quantityTile, children }: LineCardProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { formatFineness } = useStockFormatter();
  const quantityText = useQuantityText(line);
  const className = getTileClassName();

  return (
    <RowGroup>
      <View className="gap-2 px-4 pb-3.5 pt-3">
        <View className="flex-row gap-3">
          <Text weight="medium" className="flex-1">
            {line.product_name}
          </Text>
          {line.unit_price !== undefined && <Text weight="medium">{formatMoney(line.amount)}</Text>}
        </View>
        <View className="flex-row flex-wrap gap-2">
          {quantityTile ?? (
            <LabeledValue
              label={t('documents.line.quantity')}
              value={quantityText}
              className={className}
            />
          )}
          {line.pure_rate === undefined ? (
            <LabeledValue
              label={t('documents.line.purity')}
              value={formatFineness(line.purity)}
              className={className}
            />
          ) : (
            <LabeledValue
              label={t('documents.line.pureRate')}
              value={formatMoney(line.pure_rate)}
              className={className}
            />
          )}
          {line.unit_price !== undefined && (
            <LabeledValue
              label={t('documents.line.unitPrice')}
              value={formatMoney(line.unit_price)}
              className={className}
            />
          )}
        </View>
      </View>
      {children}
    </RowGroup>
  );
}
