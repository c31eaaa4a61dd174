import Big from 'big.js';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef } from 'react';
import { View, type TextInput } from 'react-native';

import type { Product } from '@/api';
import { Card, IconButton, Input, SegmentedControl, Text } from '@/components';
import { playHaptic } from '@/feedback';
import { useTranslation } from '@/i18n';
import { durationsMs } from '@/theme';

import type { BulkRow } from './bulkStockStore';
import { quantitySchemas } from './schema';
import { getStockChange } from './stockChanges';
import { StockPreview } from './StockPreview';
import { useStockFormatter } from './useStockFormatter';

const directions = ['in', 'out'] as const;

interface BulkStockRowProps {
  readonly row: BulkRow;
  readonly product: Product;
  readonly onChange: (changes: Partial<BulkRow>) => void;
  readonly onRemove: () => void;
}

export function BulkStockRow({ row, product, onChange, onRemove }: BulkStockRowProps) {
  const { t } = useTranslation();
  const { formatBareQuantity } = useStockFormatter();
  const inputRef = useRef<TextInput>(null);
  const schema = quantitySchemas[product.unit];
  const error = row.isTouched
    ? schema.safeParse(row.quantityText).error?.issues[0]?.message
    : undefined;
  const resultingStock = Big(product.stock).plus(row.accumulatedChange);
  const isNegative = resultingStock.lt(0);

  useEffect(() => {
    if (isNegative) playHaptic('warning');
  }, [isNegative]);

  useEffect(() => {
    if (!row.isFocusRequested) return;
    // The product sheet dismisses the keyboard as it closes, so the focus waits for its animation.
    const timer = setTimeout(() => inputRef.current?.focus(), durationsMs.regular);
    return () => clearTimeout(timer);
  }, [row.isFocusRequested]);

  function handleBlur() {
    onChange({
      quantityText: row.qty === '0' ? row.quantityText : formatBareQuantity(row.qty, product.unit),
      isTouched: row.isTouched || row.quantityText !== '',
      isFocusRequested: false,
    });
  }

  return (
    <View role="group" aria-label={product.name}>
      <Card hasError={isNegative || error !== undefined}>
        <View className="flex-row items-center gap-2">
          <Text weight="medium" className="flex-1">
            {product.name}
          </Text>
          <IconButton
            icon={X}
            variant="subtle"
            label={t('stock.bulk.removeRow', { name: product.name })}
            onPress={onRemove}
            className="-my-3 -mr-3"
          />
        </View>
        <View className="flex-row gap-2">
          <SegmentedControl
            accessibilityLabel={t('stock.bulk.direction')}
            options={directions.map((value) => ({ value, label: t(`stock.directions.${value}`) }))}
            value={row.direction}
            onChange={(direction) => onChange({ direction })}
            className="flex-1"
          />
          <Input
            ref={inputRef}
            label={t('stock.bulk.quantity')}
            isLabelHidden
            value={row.quantityText}
            placeholder={formatBareQuantity(0, product.unit)}
            suffix={t(`stock.unitSymbols.${product.unit}`)}
            inputMode={product.unit === 'gram' ? 'decimal' : 'numeric'}
            returnKeyType="done"
            maxLength={20}
            isMonospaced
            selectTextOnFocus
            style={{ textAlign: 'right' }}
            onChangeText={(quantityText) =>
              onChange({ quantityText, qty: schema.safeParse(quantityText).data ?? '0' })
            }
            onBlur={handleBlur}
            className="flex-1"
          />
        </View>
        {error === undefined ? (
          <StockPreview
            currentStock={resultingStock.minus(getStockChange(row))}
            resultingStock={resultingStock}
            unit={product.unit}
          />
        ) : (
          <Text role="alert" variant="caption" color="error" className="text-right">
            {error}
          </Text>
        )}
      </Card>
    </View>
  );
}
