import Big from 'big.js';

import type { Product, StockRow } from '@/api';

/** Returns the signed quantity of a row or move. */
export function getStockChange({ direction, qty }: StockRow): Big {
  return direction === 'in' ? Big(qty) : Big(qty).neg();
}

/** Returns, for each row, the net change of its product up to and including that row. */
export function accumulateChanges(rows: readonly StockRow[]): string[] {
  const totals = new Map<string, Big>();
  return rows.map((row) => {
    const total = getStockChange(row).plus(totals.get(row.product_id) ?? 0);
    totals.set(row.product_id, total);
    return total.toFixed();
  });
}

/** Returns the products of `rows` that end below zero, each with its resulting stock as `stock`. */
export function listNegativeProducts<Item extends Pick<Product, 'id' | 'stock'>>(
  rows: readonly StockRow[],
  products: readonly Item[]
): Item[] {
  const changes = accumulateChanges(rows);
  const finalChanges = new Map(rows.map((row, index) => [row.product_id, changes[index]]));
  return products.flatMap((product) => {
    const change = finalChanges.get(product.id);
    if (change === undefined) return [];
    const stock = Big(product.stock).plus(change);
    return stock.lt(0) ? [{ ...product, stock: stock.toFixed() }] : [];
  });
}
