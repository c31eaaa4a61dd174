import Big from 'big.js';

import type { DocumentLine, DocumentTotals, WithholdingKind } from '@/api';

import { computeGrams, type ValidLine } from '../editor/lineSchema';
import type { DocumentSetup } from '../editor/setup';
import {
  computeAmount,
  computeMetalValue,
  computeWithholding,
  splitVat,
  sumDecimals,
} from '../gold';
import { findReferenceRate, getWithholdingRate } from '../rates';

/** Returns the line as the server will store it. */
export function buildPreviewLine(
  line: ValidLine,
  { docType, rates }: DocumentSetup,
  withholdingKind: WithholdingKind
): DocumentLine {
  const { product, quantity } = line;
  const isInvoice = docType === 'invoice';
  return {
    product_id: product.id,
    product_name: product.name,
    metal: product.metal,
    tax_treatment: product.tax_treatment,
    piece_count: line.unit === 'piece' ? Number(quantity) : undefined,
    grams: computeGrams(product, quantity).toFixed(),
    purity: line.purity,
    pure_rate: line.pure_rate,
    unit_price: line.unit_price,
    gram_mode: line.gram_mode,
    amount: computeAmount(quantity, line.unit_price ?? 0).toFixed(),
    reference_rate:
      isInvoice && product.tax_treatment === 'special_base'
        ? findReferenceRate(rates, product.metal)
        : undefined,
    vat_rate: isInvoice ? rates.vat_rate : '0',
    withholding_rate: getWithholdingRate(rates, withholdingKind),
  };
}

export function getMetalValue({ grams, purity, reference_rate }: DocumentLine): Big {
  return computeMetalValue(grams, purity, reference_rate ?? 0);
}

export function sumLines(lines: readonly DocumentLine[]): DocumentTotals {
  const vatSplits = lines.map((line) =>
    splitVat(line.tax_treatment, Big(line.amount), getMetalValue(line), line.vat_rate)
  );
  const amount = sumDecimals(lines.map((line) => line.amount));
  const withholding = sumDecimals(
    lines.map((line) => computeWithholding(Big(line.amount), line.withholding_rate))
  );
  return {
    pure_grams: sumDecimals(lines.map(({ grams, purity }) => Big(grams).times(purity))),
    amount,
    metal_value: sumDecimals(lines.map(getMetalValue)),
    tax_base: sumDecimals(vatSplits.map(({ taxBase }) => taxBase)),
    vat_amount: sumDecimals(vatSplits.map(({ vatAmount }) => vatAmount)),
    withholding_amount: withholding,
    payable_amount: Big(amount).minus(withholding).toFixed(),
  };
}
