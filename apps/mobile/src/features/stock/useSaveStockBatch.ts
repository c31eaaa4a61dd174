import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { api, hasErrorCode, invalidateResources, type Product, type StockRow } from '@/api';
import { playHaptic, requestConfirmation, showToast } from '@/feedback';
import { useTranslation } from '@/i18n';

import { useProducts } from './queries';
import { listNegativeProducts } from './stockChanges';
import { useStockFormatter } from './useStockFormatter';

/** Saves rows as one batch, after a confirmation if any product ends below zero. */
export function useSaveStockBatch(branchId: string, onSaved: () => void) {
  const { t } = useTranslation();
  const { formatQuantity } = useStockFormatter();
  const { data: products = [], refetch } = useProducts(branchId);
  const [id] = useState(randomUUID);

  async function sendBatch(rows: StockRow[], isNegativeAllowed: boolean) {
    await api.post('/stock-batches', {
      body: { id, branch_id: branchId, rows, allow_negative: isNegativeAllowed },
    });
    onSaved();
    invalidateResources('products');
    showToast(t('stock.bulk.saved'));
  }

  async function sendAfterConfirmation(rows: StockRow[], negativeProducts: readonly Product[]) {
    playHaptic('warning');
    const isConfirmed = await requestConfirmation({
      title: t('stock.bulk.confirmTitle'),
      message: negativeProducts
        .map(({ name, stock, unit }) => `${name}: ${formatQuantity(stock, unit)}`)
        .join('\n'),
      confirmLabel: t('stock.bulk.confirm'),
      kind: 'warning',
    });
    if (isConfirmed) await sendBatch(rows, true);
  }

  async function saveBatch(rows: StockRow[]) {
    const negativeProducts = listNegativeProducts(rows, products);
    if (negativeProducts.length > 0) return sendAfterConfirmation(rows, negativeProducts);
    try {
      await sendBatch(rows, false);
    } catch (error) {
      if (!hasErrorCode(error, 'stock_negative')) throw error;
      // Another user lowered the stock after it was loaded.
      const { data: currentProducts = [] } = await refetch({ throwOnError: true });
      await sendAfterConfirmation(rows, listNegativeProducts(rows, currentProducts));
    }
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: saveBatch,
    onError: () => playHaptic('error'),
  });
  return { saveRows: mutate, isSaving: isPending, error };
}
