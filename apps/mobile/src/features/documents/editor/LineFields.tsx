import X from 'lucide-react-native/icons/x';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import type { Product } from '@/api';
import { Card, IconButton, Text } from '@/components';
import { ProductField } from '@/features/stock';
import { useFormatter } from '@/format';
import { DecimalField } from '@/forms';
import { useTranslation } from '@/i18n';

import { getTradeSide } from '../documentTypes';
import { findPureRate } from '../rates';
import type { DocumentForm } from './documentSchema';
import {
  applyProduct,
  applyQuantity,
  applyRate,
  applyUnitPrice,
  computeTypedAmount,
} from './lineValues';
import type { DocumentSetup } from './setup';
import { updateLine } from './updateLine';
import { useColumnClassName } from './useColumnClassName';

interface LineFieldsProps {
  readonly setup: DocumentSetup;
  readonly form: DocumentForm;
  readonly index: number;
  readonly onRemove: (() => void) | undefined;
}

export function LineFields({
  setup: { docType, rates, movement },
  form,
  index,
  onRemove,
}: LineFieldsProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const columnClassName = useColumnClassName();
  // A unit price that is derived from a movement's amount has up to 8 decimals.
  const priceClassName = movement ? 'w-full' : columnClassName;
  const { control } = form;
  const path = `lines.${index}` as const;
  const [branchId, unit, quantity, unitPrice] = useWatch({
    control,
    name: ['branch_id', `${path}.unit`, `${path}.quantity`, `${path}.unit_price`],
  });

  function selectProduct(product: Product) {
    const dayRate = findPureRate(rates, getTradeSide(docType), product.metal);
    updateLine(form, index, (line) => applyProduct(line, product, dayRate));
  }

  return (
    <Card>
      <View className="flex-row items-start gap-1">
        <ProductField
          control={control}
          name={`${path}.product_id`}
          branchId={branchId}
          onSelect={selectProduct}
          isLabelHidden
          className="flex-1"
        />
        {onRemove && (
          <IconButton
            icon={X}
            variant="subtle"
            label={t('documents.line.remove', { number: index + 1 })}
            onPress={onRemove}
            className="-mr-3 mt-1"
          />
        )}
      </View>
      <View className="flex-row gap-2">
        <DecimalField
          control={control}
          name={`${path}.quantity`}
          label={t('documents.line.quantity')}
          suffix={t(`stock.unitSymbols.${unit}`)}
          minDecimals={unit === 'gram' ? 2 : 0}
          className="flex-1"
          onChangeText={() => updateLine(form, index, applyQuantity)}
        />
        <DecimalField
          control={control}
          name={`${path}.purity`}
          label={t('documents.line.purity')}
          minDecimals={0}
          className="flex-1"
          onChangeText={() => updateLine(form, index, applyRate)}
        />
      </View>
      {docType !== 'dispatch' && (
        <>
          <View className="flex-row flex-wrap gap-2">
            <DecimalField
              control={control}
              name={`${path}.pure_rate`}
              label={t('documents.line.pureRate')}
              prefix="₺"
              className={priceClassName}
              onChangeText={() => updateLine(form, index, applyRate)}
            />
            <DecimalField
              control={control}
              name={`${path}.unit_price`}
              label={t('documents.line.unitPrice')}
              prefix="₺"
              className={priceClassName}
              onChangeText={() => updateLine(form, index, applyUnitPrice)}
            />
          </View>
          <View accessible className="flex-row items-center justify-between gap-3">
            <Text variant="caption" color="textSecondary" className="shrink">
              {t(docType === 'invoice' ? 'documents.line.amountWithVat' : 'documents.line.amount')}
            </Text>
            <Text weight="semibold">
              {formatMoney(computeTypedAmount({ quantity, unit_price: unitPrice }))}
            </Text>
          </View>
        </>
      )}
    </Card>
  );
}
