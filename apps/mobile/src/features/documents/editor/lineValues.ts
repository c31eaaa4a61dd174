import Big, { type BigSource } from 'big.js';

import type { Product, ProductUnit } from '@/api';
import { puritySchema, quantitySchemas } from '@/features/stock';
import { formatDecimal } from '@/format';
import { getTranslator } from '@/i18n';

import { computeAmount, deriveGrams, deriveUnitPrice, RATE_SCALE } from '../gold';
import { rateSchema } from '../rates';
import { unitPriceSchema, type LineValues } from './lineSchema';

export const emptyLine: LineValues = {
  product_id: '',
  product: null,
  unit: 'gram',
  quantity: '',
  purity: '',
  pure_rate: '',
  unit_price: '',
  gram_mode: 'price',
  fixed_amount: '',
  is_price_typed: false,
};

/** Writes a value as the user would type it. */
export function formatInput(value: BigSource | undefined, minDecimals = 2): string {
  return value === undefined ? '' : formatDecimal(value, getTranslator().language, { minDecimals });
}

export function formatQuantityInput(quantity: BigSource, unit: ProductUnit): string {
  return formatInput(quantity, unit === 'gram' ? 2 : 0);
}

export function formatPurityInput(purity: string): string {
  return formatInput(Big(purity).times(1000), 0);
}

/** Returns zero while the quantity or the unit price is invalid. */
export function computeTypedAmount({
  quantity,
  unit_price,
}: Pick<LineValues, 'quantity' | 'unit_price'>): Big {
  return computeAmount(
    quantitySchemas.gram.safeParse(quantity).data ?? 0,
    unitPriceSchema.safeParse(unit_price).data ?? 0
  );
}

/** Returns the pure grams in one gram or piece, or undefined if that is zero or not known yet. */
function findPureUnitWeight({ product, purity }: LineValues): Big | undefined {
  const weight = Big(puritySchema.safeParse(purity).data ?? 0).times(product?.unit_grams ?? 1);
  return weight.gt(0) ? weight : undefined;
}

/** After a change of purity or rate, derives the quantity of a fixed amount, or else the unit price. */
export function applyRate(line: LineValues): LineValues {
  const pureWeight = findPureUnitWeight(line);
  const pureRate = rateSchema.safeParse(line.pure_rate).data;
  if (!pureWeight || pureRate === undefined) return line;
  if (line.fixed_amount === '') {
    return line.is_price_typed
      ? line
      : { ...line, unit_price: formatInput(pureWeight.times(pureRate).round(2)) };
  }
  const exactQuantity = deriveGrams(line.fixed_amount, pureWeight, pureRate);
  const quantity = line.unit === 'gram' ? exactQuantity : exactQuantity.round();
  if (quantity.eq(0)) return { ...line, quantity: '', unit_price: '' };
  return {
    ...line,
    quantity: formatQuantityInput(quantity, line.unit),
    unit_price: formatInput(deriveUnitPrice(line.fixed_amount, quantity)),
  };
}

/** After a change of quantity, keeps a fixed amount by deriving the unit price and the rate. */
export function applyQuantity(line: LineValues): LineValues {
  const quantity = quantitySchemas[line.unit].safeParse(line.quantity).data;
  if (line.fixed_amount === '' || quantity === undefined) return line;
  const unitPrice = deriveUnitPrice(line.fixed_amount, quantity);
  const pureWeight = findPureUnitWeight(line);
  return {
    ...line,
    unit_price: formatInput(unitPrice),
    pure_rate: formatInput(pureWeight && unitPrice.div(pureWeight).round(RATE_SCALE)),
  };
}

export function applyUnitPrice(line: LineValues): LineValues {
  return { ...line, fixed_amount: '', is_price_typed: line.unit_price.trim() !== '' };
}

/** Starts the line over for `product`. It keeps a quantity of the same unit and a rate of the same metal. */
export function applyProduct(
  line: LineValues,
  product: Product,
  dayRate: string | undefined
): LineValues {
  if (line.product?.id === product.id) return line;
  const keepsRate =
    line.pure_rate !== '' && (line.product?.metal ?? product.metal) === product.metal;
  const keepsPrice = line.product === null && line.is_price_typed;
  const pureRate = keepsRate ? line.pure_rate : formatInput(dayRate);
  return applyRate({
    ...line,
    product_id: product.id,
    product,
    unit: product.unit,
    quantity: line.product === null || line.unit === product.unit ? line.quantity : '',
    purity: formatPurityInput(product.purity),
    pure_rate: Big(product.purity).gt(0) ? pureRate : '',
    unit_price: keepsPrice ? line.unit_price : '',
    is_price_typed: keepsPrice,
  });
}
