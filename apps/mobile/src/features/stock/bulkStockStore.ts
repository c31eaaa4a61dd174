import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import type { StockRow } from '@/api';

import { accumulateChanges } from './stockChanges';

export const MAX_ROW_COUNT = 500;

/** `qty` is the parsed `quantityText`, or `0` while that is empty or invalid. */
export interface BulkRow extends StockRow {
  readonly id: string;
  readonly quantityText: string;
  /** The net change of the product up to and including this row. */
  readonly accumulatedChange: string;
  /** Whether an invalid quantity shows its error. */
  readonly isTouched: boolean;
  readonly isFocusRequested: boolean;
}

interface BulkStockState {
  readonly rows: readonly BulkRow[];
  readonly addRow: (productId: string) => void;
  readonly updateRow: (id: string, changes: Partial<BulkRow>) => void;
  readonly removeRow: (id: string) => void;
  /** Shows every quantity error and focuses the first. Returns true if there is none. */
  readonly validateRows: () => boolean;
}

export type BulkStockStore = StoreApi<BulkStockState>;

/** Each row subscribes to its own object, which is replaced only when that row's content changes. */
export function createBulkStockStore(initialProductIds: readonly string[]): BulkStockStore {
  return createStore<BulkStockState>((set, get) => {
    function setRows(rows: readonly BulkRow[]) {
      const changes = accumulateChanges(rows);
      set({
        rows: rows.map((row, index) => {
          const accumulatedChange = changes[index] ?? '0';
          return accumulatedChange === row.accumulatedChange ? row : { ...row, accumulatedChange };
        }),
      });
    }

    return {
      rows: initialProductIds.map(createRow),
      addRow(productId) {
        const { rows } = get();
        const direction = rows.at(-1)?.direction ?? 'in';
        setRows([...rows, { ...createRow(productId), direction, isFocusRequested: true }]);
      },
      updateRow(id, changes) {
        setRows(get().rows.map((row) => (row.id === id ? { ...row, ...changes } : row)));
      },
      removeRow(id) {
        setRows(get().rows.filter((row) => row.id !== id));
      },
      validateRows() {
        const { rows } = get();
        const firstInvalidRow = rows.find((row) => row.qty === '0');
        if (!firstInvalidRow) return true;
        setRows(
          rows.map((row) => ({
            ...row,
            isTouched: true,
            isFocusRequested: row === firstInvalidRow,
          }))
        );
        return false;
      },
    };
  });
}

function createRow(productId: string): BulkRow {
  return {
    id: randomUUID(),
    product_id: productId,
    direction: 'in',
    qty: '0',
    quantityText: '',
    accumulatedChange: '0',
    isTouched: false,
    isFocusRequested: false,
  };
}
