import { router } from 'expo-router';
import Gem from 'lucide-react-native/icons/gem';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Product } from '@/api';
import {
  Button,
  EmptyState,
  NoResultsState,
  QueryView,
  RowGroup,
  SearchInput,
  Sheet,
  Text,
  type SheetProps,
} from '@/components';
import { matchesSearch } from '@/format';
import { useTranslation } from '@/i18n';

import { ProductRow } from './ProductRow';
import { useProducts, useStarterCatalogueAction } from './queries';

const MAX_VISIBLE_COUNT = 40;

interface ProductSearchProps {
  /** The branch whose stock is shown. */
  readonly branchId: string;
  readonly selectedId?: string;
  readonly onSelect: (product: Product) => void;
}

export function ProductPickerSheet({
  isOpen,
  onClose,
  onSelect,
  ...searchProps
}: ProductSearchProps & Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const { t } = useTranslation();

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('stock.selectProduct')}>
      <ProductSearch
        {...searchProps}
        onSelect={(product) => {
          onClose();
          onSelect(product);
        }}
        onCreate={() => {
          onClose();
          router.navigate('/products/new');
        }}
      />
    </Sheet>
  );
}

/** Its minimum height keeps the sheet from jumping as the results change. */
function ProductSearch({
  branchId,
  selectedId,
  onSelect,
  onCreate,
}: ProductSearchProps & { readonly onCreate: () => void }) {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const [search, setSearch] = useState('');
  const query = useProducts(branchId);
  const starterCatalogueAction = useStarterCatalogueAction();
  const newAction = { label: t('stock.newProduct'), icon: Plus, onPress: onCreate };

  function renderResults(products: readonly Product[]) {
    const matches = products.filter(
      (product) => !product.is_archived && matchesSearch(product.name, search)
    );
    if (matches.length === 0 && search !== '') {
      // The button comes first, because the keyboard is open.
      return (
        <>
          <Button {...newAction} variant="dashed" />
          <NoResultsState />
        </>
      );
    }
    if (matches.length === 0) {
      return (
        <EmptyState
          icon={Gem}
          title={t('stock.empty.title')}
          message={t('stock.empty.message')}
          action={starterCatalogueAction}
          secondaryAction={newAction}
        />
      );
    }
    return (
      <>
        <RowGroup>
          {matches.slice(0, MAX_VISIBLE_COUNT).map((product) => (
            <ProductRow
              key={product.id}
              product={product}
              isSelected={product.id === selectedId}
              onPress={() => onSelect(product)}
            />
          ))}
        </RowGroup>
        {matches.length > MAX_VISIBLE_COUNT && (
          <Text variant="caption" color="textSecondary" className="text-center">
            {t('stock.searchForMore')}
          </Text>
        )}
      </>
    );
  }

  return (
    <View className="gap-3" style={{ minHeight: windowHeight * 0.75 }}>
      <SearchInput placeholder={t('stock.search')} onSearch={setSearch} />
      <QueryView query={query}>{renderResults}</QueryView>
    </View>
  );
}
