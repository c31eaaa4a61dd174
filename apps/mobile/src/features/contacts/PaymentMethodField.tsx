import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';

import type { PaymentMethod } from '@/api';
import { PickerField, requiredSchema, type FieldBinding } from '@/forms';
import { useTranslation } from '@/i18n';

const paymentMethods = ['cash', 'card', 'transfer'] as const satisfies PaymentMethod[];

export const paymentMethodSchema = requiredSchema.pipe(z.enum(paymentMethods));

/** Pairs with `paymentMethodSchema`. */
export function PaymentMethodField<Values extends FieldValues, Output>(
  props: FieldBinding<Values, Output> & { readonly className?: string }
) {
  const { t } = useTranslation();
  const options = paymentMethods.map((value) => ({
    value,
    label: t(`contacts.paymentMethods.${value}`),
  }));

  return <PickerField {...props} label={t('contacts.paymentMethod')} options={options} />;
}
