import Big from 'big.js';

import type { StockDirection } from '@/api';

import vectors from '../../../../../testdata/stock.json';

import { accumulateChanges, listNegativeProducts } from './stockChanges';

describe.each(vectors.previews)('$name', (vector) => {
  const stockById = new Map(Object.entries(vector.stock).map(([id, stock]) => [id, String(stock)]));
  const rows = vector.rows.map(({ product, direction, qty }) => ({
    product_id: product,
    direction: direction as StockDirection,
    qty,
  }));

  test('gives the resulting stock of each row', () => {
    const changes = accumulateChanges(rows);

    const resultingStocks = rows.map((row, index) =>
      Big(stockById.get(row.product_id) ?? 0)
        .plus(changes[index] ?? 0)
        .toFixed()
    );
    expect(resultingStocks).toEqual(vector.resulting_stocks);
  });

  test('counts the products that end below zero', () => {
    const products = [...stockById].map(([id, stock]) => ({ id, stock }));

    expect(listNegativeProducts(rows, products)).toHaveLength(vector.negative_count);
  });
});
