import type { GramMode, TaxTreatment } from '@/api';

import vectors from '../../../../../testdata/gold.json';
import {
  changeQuantity,
  computeAmount,
  computeMetalValue,
  computeWithholding,
  deriveGrams,
  deriveUnitPrice,
  splitVat,
} from './gold';

test.each(vectors.sales)('computes a sale: $name', (sale) => {
  const amount = computeAmount(sale.quantity, sale.unit_price);
  const metalValue = computeMetalValue(sale.grams, sale.purity, sale.reference_rate);
  const { taxBase, vatAmount } = splitVat(
    sale.tax_treatment as TaxTreatment,
    amount,
    metalValue,
    sale.vat_rate
  );

  expect({
    amount: amount.toFixed(2),
    metal_value: metalValue.toFixed(2),
    tax_base: taxBase.toFixed(2),
    vat_amount: vatAmount.toFixed(2),
  }).toEqual(sale.expected);
});

test.each(vectors.purchases)('computes a purchase: $name', (purchase) => {
  const amount = computeAmount(purchase.grams, purchase.unit_price);
  const withholding = computeWithholding(amount, purchase.withholding_rate);

  expect({ amount: amount.toFixed(2), withholding_amount: withholding.toFixed(2) }).toEqual(
    purchase.expected
  );
});

test.each(vectors.derivations)('derives a line from its amount: $name', (line) => {
  const grams = deriveGrams(line.amount, line.purity, line.pure_rate);

  expect({
    grams: grams.toFixed(),
    unit_price: deriveUnitPrice(line.amount, grams).toFixed(),
  }).toEqual(line.expected);
});

test.each(vectors.quantity_changes)('changes a quantity: $name', (change) => {
  const original = {
    quantity: change.quantity,
    unitPrice: change.unit_price,
    pureRate: change.pure_rate,
  };

  const { quantity, unitPrice, pureRate } = changeQuantity(
    original,
    change.new_quantity,
    change.gram_mode as GramMode
  );

  expect({
    amount: computeAmount(quantity, unitPrice).toFixed(2),
    unit_price: unitPrice,
    pure_rate: pureRate,
  }).toEqual(change.expected);
});
