import Big from 'big.js';
import { z } from 'zod';

import type { Product } from '@/api';
import { paymentMethodSchema } from '@/features/contacts';
import { allowEmpty, createMessage, moneySchema, requiredSchema, type SchemaForm } from '@/forms';

import type { Catalogue } from '../editor/initialValues';
import { formatInput } from '../editor/lineValues';
import type { MovementSource } from '../navigation';
import { findPureRate, findRecentProduct, rateSchema } from '../rates';

export const MAX_ROW_COUNT = 500;

const rowSchema = z
  .object({
    contact_id: requiredSchema,
    branch_id: requiredSchema,
    amount: moneySchema,
    bank_movement_id: allowEmpty(z.string()),
    /** The bank movement's sender, who prefills a new contact. */
    sender: z.object({ name: z.string(), tax_id: z.string() }),
  })
  .transform(({ contact_id, branch_id, amount, bank_movement_id }) => ({
    contact_id,
    branch_id,
    amount,
    bank_movement_id,
  }));

/** Grams can be derived from an amount only for a product with a purity that is sold by the gram. */
export function createBulkSchema(products: readonly Product[]) {
  const unsuitableIds = products
    .filter(({ unit, purity }) => unit !== 'gram' || Big(purity).eq(0))
    .map(({ id }) => id);
  return z.object({
    product_id: requiredSchema.refine(
      (id) => !unsuitableIds.includes(id),
      createMessage('documents.bulk.productError')
    ),
    pure_rate: rateSchema,
    payment_method: paymentMethodSchema,
    rows: z.array(rowSchema),
  });
}

type BulkSchema = ReturnType<typeof createBulkSchema>;
export type BulkForm = SchemaForm<BulkSchema>;
export type ValidBulkInvoice = z.output<BulkSchema>;

export function buildRowValues(
  source: Partial<MovementSource> & Pick<MovementSource, 'branchId'>
): z.input<typeof rowSchema> {
  return {
    contact_id: source.contactId ?? '',
    branch_id: source.branchId,
    amount: formatInput(source.amount),
    bank_movement_id: source.id ?? '',
    sender: { name: source.counterpartyName ?? '', tax_id: source.counterpartyTaxId ?? '' },
  };
}

export function buildBulkValues(
  sources: readonly MovementSource[],
  branchId: string,
  { products, rates }: Catalogue
): z.input<BulkSchema> {
  const product = findRecentProduct(rates, 'sale', products);
  const hasSources = sources.length > 0;
  return {
    product_id: product?.id ?? '',
    pure_rate: formatInput(product && findPureRate(rates, 'sale', product.metal)),
    payment_method: hasSources ? 'transfer' : '',
    rows: hasSources ? sources.map(buildRowValues) : [buildRowValues({ branchId })],
  };
}
