import { useLocalSearchParams } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Product } from '@/api';
import {
  Button,
  EmptyState,
  ErrorNotice,
  Notice,
  QueryView,
  StackScreen,
  useDisclosure,
} from '@/components';
import { useTranslation } from '@/i18n';
import { useDiscardGuard } from '@/navigation';
import { BranchChip, useActiveBranch, useRevokedBranch } from '@/session';

import { BulkStockRow } from './BulkStockRow';
import { createBulkStockStore, MAX_ROW_COUNT, type BulkStockStore } from './bulkStockStore';
import { ProductPickerSheet } from './ProductPickerSheet';
import { useProducts } from './queries';
import { listNegativeProducts } from './stockChanges';
import { useSaveStockBatch } from './useSaveStockBatch';

export function BulkStockScreen() {
  const { productId } = useLocalSearchParams<{ productId?: string }>();
  return <BulkStockEditor initialProductIds={productId === undefined ? [] : [productId]} />;
}

export function BulkStockEditor({
  initialProductIds,
}: {
  readonly initialProductIds: readonly string[];
}) {
  const { t } = useTranslation();
  const branch = useActiveBranch();
  const revokedBranch = useRevokedBranch();
  const query = useProducts(branch.id);
  const picker = useDisclosure();
  const [store] = useState(() => createBulkStockStore(initialProductIds));
  const rowIds = useStore(
    store,
    useShallow(({ rows }) => rows.map(({ id }) => id))
  );
  const hasTypedText = useStore(store, ({ rows }) =>
    rows.some(({ quantityText }) => quantityText !== '')
  );
  const leaveScreen = useDiscardGuard(hasTypedText);
  const { saveRows, isSaving, error } = useSaveStockBatch(branch.id, () => leaveScreen());
  const addAction = { label: t('stock.bulk.addRow'), icon: Plus, onPress: picker.open };

  function submitRows() {
    const { validateRows, rows } = store.getState();
    if (validateRows())
      saveRows(rows.map(({ product_id, direction, qty }) => ({ product_id, direction, qty })));
  }

  function renderRows(products: readonly Product[]) {
    if (rowIds.length === 0) {
      return (
        <EmptyState
          icon={Layers}
          title={t('stock.bulk.emptyTitle')}
          message={t('stock.bulk.emptyMessage')}
          action={addAction}
        />
      );
    }
    return (
      <View className="gap-2.5">
        {rowIds.map((id, index) => (
          <SubscribedRow key={id} store={store} index={index} products={products} />
        ))}
        {rowIds.length < MAX_ROW_COUNT ? (
          <Button {...addAction} variant="dashed" />
        ) : (
          <Notice message={t('stock.bulk.rowLimit', { limit: MAX_ROW_COUNT })} />
        )}
      </View>
    );
  }

  return (
    <StackScreen
      title={t('stock.bulk.title')}
      actions={<BranchChip />}
      footer={
        query.data &&
        rowIds.length > 0 && (
          <>
            <ErrorNotice error={error} />
            {revokedBranch && (
              <Notice
                tone="warning"
                message={t('stock.bulk.branchChanged', {
                  previous: revokedBranch.name,
                  current: branch.name,
                })}
              />
            )}
            <NegativeStockNotice store={store} products={query.data} />
            <Button
              label={t('stock.bulk.save', { count: rowIds.length })}
              onPress={submitRows}
              isLoading={isSaving}
              requiresConnection
            />
          </>
        )
      }>
      <QueryView query={query}>{renderRows}</QueryView>
      <ProductPickerSheet
        isOpen={picker.isOpen}
        onClose={picker.close}
        branchId={branch.id}
        onSelect={({ id }) => store.getState().addRow(id)}
      />
    </StackScreen>
  );
}

interface SubscriberProps {
  readonly store: BulkStockStore;
  readonly products: readonly Product[];
}

const SubscribedRow = memo(function SubscribedRow({
  store,
  products,
  index,
}: SubscriberProps & { readonly index: number }) {
  const row = useStore(store, ({ rows }) => rows[index]);
  const product = products.find(({ id }) => id === row?.product_id);

  if (!row || !product) return null;
  return (
    <BulkStockRow
      row={row}
      product={product}
      onChange={(changes) => store.getState().updateRow(row.id, changes)}
      onRemove={() => store.getState().removeRow(row.id)}
    />
  );
});

function NegativeStockNotice({ store, products }: SubscriberProps) {
  const { t } = useTranslation();
  const count = useStore(store, ({ rows }) => listNegativeProducts(rows, products).length);

  return count > 0 && <Notice tone="error" message={t('stock.bulk.negativeCount', { count })} />;
}
