import type { DayRates, Metal, Product, TradeSide, WithholdingKind } from '@/api';
import { createDecimalSchema } from '@/forms';

import { MAX_AMOUNT, RATE_SCALE } from './gold';

export const rateSchema = createDecimalSchema({ max: MAX_AMOUNT, maxDecimals: RATE_SCALE });

export function findReferenceRate(rates: DayRates, metal: Metal): string | undefined {
  return rates.reference_rates.find((reference) => reference.metal === metal)?.rate;
}

/** Returns the pure rate that was last used today. */
export function findPureRate(rates: DayRates, side: TradeSide, metal: Metal): string | undefined {
  const recentTrade = rates.recent_trades.find(
    (trade) => trade.side === side && trade.metal === metal
  );
  return recentTrade?.pure_rate;
}

export function findRecentProduct(
  rates: DayRates,
  side: TradeSide,
  products: readonly Product[]
): Product | undefined {
  const recentTrade = rates.recent_trades.find(
    (trade) => trade.side === side && trade.product_id !== undefined
  );
  return products.find(({ id, is_archived }) => id === recentTrade?.product_id && !is_archived);
}

export function getWithholdingRate(rates: DayRates, kind: WithholdingKind): string {
  return kind === 'none' ? '0' : rates[`${kind}_withholding_rate`];
}
