import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import type { Product } from '@/api';
import { PaymentMethodField } from '@/features/contacts';
import { ProductField } from '@/features/stock';
import { DecimalField } from '@/forms';
import { useTranslation } from '@/i18n';
import { useActiveBranch } from '@/session';

import type { Catalogue } from '../editor/initialValues';
import { formatInput } from '../editor/lineValues';
import { useColumnClassName } from '../editor/useColumnClassName';
import { findPureRate } from '../rates';
import type { BulkForm } from './bulkSchema';

interface BatchFieldsProps {
  readonly form: BulkForm;
  readonly catalogue: Catalogue;
}

/** The product, rate and payment method that all rows share. */
export function BatchFields({ form, catalogue: { products, rates } }: BatchFieldsProps) {
  const { t } = useTranslation();
  const columnClassName = useColumnClassName();
  const { control } = form;
  const branchId = useActiveBranch().id;
  const productId = useWatch({ control, name: 'product_id' });

  function applyDayRate({ metal }: Product) {
    const previousMetal = products.find(({ id }) => id === productId)?.metal ?? metal;
    if (previousMetal !== metal || form.getValues('pure_rate') === '') {
      const rate = findPureRate(rates, 'sale', metal);
      form.setValue('pure_rate', formatInput(rate), { shouldValidate: rate !== undefined });
    }
  }

  return (
    <>
      <ProductField
        control={control}
        name="product_id"
        branchId={branchId}
        hint={t('documents.bulk.productHint')}
        onSelect={applyDayRate}
      />
      <View className="flex-row flex-wrap gap-x-2 gap-y-4">
        <DecimalField
          control={control}
          name="pure_rate"
          label={t('documents.line.pureRate')}
          prefix="₺"
          className={columnClassName}
        />
        <PaymentMethodField control={control} name="payment_method" className={columnClassName} />
      </View>
    </>
  );
}
