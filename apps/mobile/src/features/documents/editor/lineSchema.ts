import Big from 'big.js';
import { z } from 'zod';

import type { Product } from '@/api';
import { puritySchema, quantitySchemas } from '@/features/stock';
import { allowEmpty, createDecimalSchema, requiredSchema } from '@/forms';
import { getTranslator } from '@/i18n';

import { computeAmount, MAX_AMOUNT, MAX_GRAMS, UNIT_PRICE_SCALE } from '../gold';
import { rateSchema } from '../rates';

export const unitPriceSchema = createDecimalSchema({
  max: MAX_AMOUNT,
  maxDecimals: UNIT_PRICE_SCALE,
});

/** Validates a field only where it applies. Elsewhere it is hidden, and its output is undefined. */
export function requireIf<Output, Input>(
  isApplicable: boolean,
  schema: z.ZodType<Output, Input>
): z.ZodType<Output | undefined, Input> {
  return isApplicable ? schema : z.custom<Input>().transform(() => undefined);
}

export function computeGrams(product: Product, quantity: string): Big {
  return Big(quantity).times(product.unit_grams ?? 1);
}

export function createLineSchema(hasPrices: boolean) {
  const commonSchema = z.object({
    product_id: requiredSchema,
    product: z.custom<Product | null>().pipe(z.custom<Product>((product) => product !== null)),
    purity: puritySchema,
    pure_rate: requireIf(hasPrices, allowEmpty(rateSchema)),
    unit_price: requireIf(hasPrices, unitPriceSchema),
    gram_mode: z.enum(['rate', 'price']),
    /** The amount of a bank movement, which edits preserve, or an empty string. */
    fixed_amount: z.string(),
    /** A typed price includes workmanship, so the rate no longer determines it. */
    is_price_typed: z.boolean(),
  });
  return z
    .discriminatedUnion('unit', [
      commonSchema.extend({ unit: z.literal('gram'), quantity: quantitySchemas.gram }),
      commonSchema.extend({ unit: z.literal('piece'), quantity: quantitySchemas.piece }),
    ])
    .superRefine(
      ({ product, quantity, unit_price }, context) => {
        const amount = unit_price === undefined ? undefined : computeAmount(quantity, unit_price);
        if (
          amount?.eq(0) ||
          amount?.gt(MAX_AMOUNT) ||
          computeGrams(product, quantity).gt(MAX_GRAMS)
        ) {
          context.addIssue({
            code: 'custom',
            path: ['quantity'],
            message: getTranslator().t('documents.line.limitError'),
          });
        }
      },
      { when: ({ issues }) => issues.length === 0 }
    );
}

export type LineValues = z.input<ReturnType<typeof createLineSchema>>;
export type ValidLine = z.output<ReturnType<typeof createLineSchema>>;
