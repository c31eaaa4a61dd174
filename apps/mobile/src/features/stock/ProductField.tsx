import type { FieldValues } from 'react-hook-form';

import type { Product } from '@/api';
import { SelectBox, useDisclosure, type FieldFrameProps } from '@/components';
import { useStringField, type FieldBinding } from '@/forms';
import { useTranslation } from '@/i18n';

import { ProductPickerSheet } from './ProductPickerSheet';
import { useProductName } from './queries';

interface ProductFieldProps<Values extends FieldValues, Output>
  extends FieldBinding<Values, Output>, Partial<Omit<FieldFrameProps, 'error'>> {
  readonly branchId: string;
  readonly onSelect?: (product: Product) => void;
}

/** A form field for a product ID. */
export function ProductField<Values extends FieldValues, Output>({
  control,
  name,
  branchId,
  onSelect,
  ...frameProps
}: ProductFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { value, error, setValue } = useStringField({ control, name });
  const productName = useProductName(value, branchId);
  const sheet = useDisclosure();

  return (
    <>
      <SelectBox
        label={t('stock.product')}
        {...frameProps}
        text={productName}
        placeholder={t('stock.selectProduct')}
        error={error}
        onPress={sheet.open}
      />
      <ProductPickerSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        branchId={branchId}
        selectedId={value}
        onSelect={(product) => {
          setValue(product.id);
          onSelect?.(product);
        }}
      />
    </>
  );
}
