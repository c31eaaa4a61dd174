import { useState, type ReactNode } from 'react';

import { QueryFallback, StackScreen } from '@/components';
import { useProducts } from '@/features/stock';
import { useActiveBranch } from '@/session';

import { useCurrentData, useDayRates } from '../queries';
import type { Catalogue } from './initialValues';

interface CatalogueLoaderProps {
  readonly title: string;
  readonly children: (catalogue: Catalogue) => ReactNode;
}

/** Loads the products and today's rates before an editor mounts. */
export function CatalogueLoader({ title, children }: CatalogueLoaderProps) {
  // A new query key has no data at first, which would unmount the editor and reset its form.
  const [branchId] = useState(useActiveBranch().id);
  const productsQuery = useProducts(branchId);
  const ratesQuery = useDayRates();
  const products = useCurrentData(productsQuery);
  const rates = useCurrentData(ratesQuery);

  if (products && rates) return children({ products, rates });
  return (
    <StackScreen title={title} backIcon="close">
      <QueryFallback query={products ? ratesQuery : productsQuery} />
    </StackScreen>
  );
}
