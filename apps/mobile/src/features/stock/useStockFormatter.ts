import Big, { type BigSource } from 'big.js';

import type { Product, ProductUnit } from '@/api';
import { useFormatter, type DecimalFormat } from '@/format';
import { useTranslation } from '@/i18n';

export function useStockFormatter() {
  const { t } = useTranslation();
  const { formatNumber, formatGrams } = useFormatter();

  /** `842,10` for grams and `2` for pieces. */
  function formatBareQuantity(
    quantity: BigSource,
    unit: ProductUnit,
    options?: DecimalFormat
  ): string {
    return formatNumber(quantity, { minDecimals: unit === 'gram' ? 2 : 0, ...options });
  }

  /** `842,10 g` or `2 adet` */
  function formatQuantity(quantity: BigSource, unit: ProductUnit, options?: DecimalFormat): string {
    return `${formatBareQuantity(quantity, unit, options)} ${t(`stock.unitSymbols.${unit}`)}`;
  }

  /** Writes a purity in parts per thousand, as jewellers do: `916`. */
  function formatFineness(purity: string): string {
    return formatNumber(Big(purity).times(1000));
  }

  /** `916,6 milyem · 1,754 g` */
  function describeProduct({ purity, unit_grams }: Product): string {
    const fineness = Big(purity).gt(0) && t('stock.fineness', { value: formatFineness(purity) });
    return [fineness, unit_grams !== undefined && formatGrams(unit_grams)]
      .filter(Boolean)
      .join(' · ');
  }

  return { formatBareQuantity, formatQuantity, formatFineness, describeProduct };
}
