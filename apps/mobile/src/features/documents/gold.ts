/** The arithmetic of precious metal lines. Every rounding is half up, as on the server. */

import Big, { type BigSource } from 'big.js';

import type { GramMode, TaxTreatment } from '@/api';

const MONEY_SCALE = 2;
const GRAM_SCALE = 3;
export const RATE_SCALE = 4;
export const UNIT_PRICE_SCALE = 8;

export const MAX_AMOUNT = '10000000000';
export const MAX_GRAMS = '1000000';

/** Includes VAT. `quantity` is in grams or pieces. */
export function computeAmount(quantity: BigSource, unitPrice: BigSource): Big {
  return Big(quantity).times(unitPrice).round(MONEY_SCALE);
}

export function computeMetalValue(
  grams: BigSource,
  purity: BigSource,
  referenceRate: BigSource
): Big {
  return Big(grams).times(purity).times(referenceRate).round(MONEY_SCALE);
}

/** Divides the taxed part of `amount`. Under the special base, that is the part above `metalValue`. */
export function splitVat(
  treatment: TaxTreatment,
  amount: Big,
  metalValue: Big,
  vatRate: BigSource
) {
  const taxedAmounts = {
    special_base: amount.gt(metalValue) ? amount.minus(metalValue) : Big(0),
    standard: amount,
    exempt: Big(0),
  };
  const taxedAmount = taxedAmounts[treatment];
  const vatAmount = taxedAmount.times(vatRate).div(Big(vatRate).plus(1)).round(MONEY_SCALE);
  return { taxBase: taxedAmount.minus(vatAmount), vatAmount };
}

export function computeWithholding(amount: Big, withholdingRate: BigSource): Big {
  return amount.times(withholdingRate).round(MONEY_SCALE);
}

/** Returns the weight that `amount` buys. */
export function deriveGrams(amount: BigSource, purity: BigSource, pureRate: BigSource): Big {
  return Big(amount).div(Big(purity).times(pureRate)).round(GRAM_SCALE);
}

export function deriveUnitPrice(amount: BigSource, quantity: BigSource): Big {
  return Big(amount).div(quantity).round(UNIT_PRICE_SCALE);
}

interface Pricing {
  readonly quantity: string;
  readonly unitPrice: string;
  readonly pureRate: string | undefined;
}

/** In price mode the prices stay and the amount follows. In rate mode the amount stays. */
export function changeQuantity(original: Pricing, quantity: string, mode: GramMode): Pricing {
  if (mode === 'price' || Big(quantity).eq(original.quantity)) return { ...original, quantity };
  const amount = computeAmount(original.quantity, original.unitPrice);
  return {
    quantity,
    unitPrice: deriveUnitPrice(amount, quantity).toFixed(),
    pureRate:
      original.pureRate &&
      Big(original.pureRate).times(original.quantity).div(quantity).round(RATE_SCALE).toFixed(),
  };
}

export function sumDecimals(values: readonly BigSource[]): string {
  return values.reduce<Big>((sum, value) => sum.plus(value), Big(0)).toFixed();
}
