import Big from 'big.js';
import { router } from 'expo-router';
import Gem from 'lucide-react-native/icons/gem';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import type { Product } from '@/api';
import { IconButton, PagedList, StackScreen } from '@/components';
import { matchesSearch } from '@/format';
import { useTranslation } from '@/i18n';
import { BranchSearchInput, useActiveBranch } from '@/session';

import { ProductRow } from './ProductRow';
import { PureStockCard } from './PureStockCard';
import { useProducts, useStarterCatalogueAction } from './queries';

const sections = ['negative', 'inStock', 'outOfStock', 'archived'] as const;

function getSection(product: Product): (typeof sections)[number] {
  if (product.is_archived) return 'archived';
  if (Big(product.stock).eq(0)) return 'outOfStock';
  return Big(product.stock).gt(0) ? 'inStock' : 'negative';
}

export function ProductsScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const branchId = useActiveBranch().id;
  const query = useProducts(branchId);
  const starterCatalogueAction = useStarterCatalogueAction();
  const matches = query.data?.filter((product) => matchesSearch(product.name, search));
  const newAction = {
    label: t('stock.newProduct'),
    icon: Plus,
    onPress: () => router.navigate('/products/new'),
  };

  return (
    <StackScreen
      title={t('stock.title')}
      layout="fill"
      actions={<IconButton {...newAction} variant="primary" />}
      toolbar={<BranchSearchInput placeholder={t('stock.search')} onSearch={setSearch} />}>
      <PagedList
        query={query}
        items={
          matches &&
          sections.flatMap((section) =>
            matches.filter((product) => getSection(product) === section)
          )
        }
        header={
          search === '' && matches && matches.length > 0 && <PureStockCard products={matches} />
        }
        getSectionLabel={(product) => t(`stock.sections.${getSection(product)}`)}
        renderRow={(product) => (
          <ProductRow
            product={product}
            onPress={() => router.navigate(`/products/${product.id}`)}
          />
        )}
        filterKey={JSON.stringify({ branchId, search })}
        isFiltered={search !== ''}
        emptyState={{
          icon: Gem,
          title: t('stock.empty.title'),
          message: t('stock.empty.message'),
          action: starterCatalogueAction,
          secondaryAction: newAction,
        }}
      />
    </StackScreen>
  );
}
