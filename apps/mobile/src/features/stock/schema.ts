import Big from 'big.js';
import { z } from 'zod';

import type { Metal, ProductUnit, TaxTreatment } from '@/api';
import { parseDecimal } from '@/format';
import {
  createDecimalSchema,
  createMessage,
  createParsedSchema,
  createTextSchema,
  gramsSchema,
} from '@/forms';
import { getTranslator } from '@/i18n';

export const units = ['gram', 'piece'] as const satisfies ProductUnit[];
export const metals = ['gold', 'silver'] as const satisfies Metal[];
export const taxTreatments = [
  'special_base',
  'exempt',
  'standard',
] as const satisfies TaxTreatment[];

export const quantitySchemas = {
  gram: gramsSchema,
  piece: createDecimalSchema({ max: '1000000', maxDecimals: 0 }),
};

/**
 * Reads `916` or `0,916` as the fraction 0.916. A value above 1 and up to 100 is rejected, because it
 * is a karat or a percentage.
 */
export function parsePurity(text: string): string | undefined {
  const decimal = parseDecimal(text, getTranslator().language);
  if (decimal === undefined) return undefined;
  const purity = Big(decimal).gt(100) ? Big(decimal).div(1000) : Big(decimal);
  return purity.gte(0) && purity.lte(1) && purity.round(4).eq(purity)
    ? purity.toFixed()
    : undefined;
}

export const puritySchema = createParsedSchema(parsePurity, 'stock.fields.purityError');

const commonFieldsSchema = z.object({
  name: createTextSchema(100),
  metal: z.enum(metals),
  purity: puritySchema,
  tax_treatment: z.enum(taxTreatments),
  is_archived: z.boolean(),
});

export const productSchema = z
  .discriminatedUnion('unit', [
    // The hidden weight field may still hold text from when the unit was `piece`.
    commonFieldsSchema.extend({
      unit: z.literal('gram'),
      unit_grams: z.string().transform(() => undefined),
    }),
    commonFieldsSchema.extend({ unit: z.literal('piece'), unit_grams: gramsSchema }),
  ])
  .refine(({ tax_treatment, purity }) => tax_treatment === 'standard' || purity !== '0', {
    path: ['purity'],
    ...createMessage('common.validation.positive'),
  });
