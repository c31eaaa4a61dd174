import { keepPreviousData, queryOptions, useMutation, useQuery } from '@tanstack/react-query';

import { api, getItemById, persistedQueryOptions, queryClient, usePagedQuery } from '@/api';
import type { ButtonProps } from '@/components';
import { useTranslation } from '@/i18n';

function createCatalogueOptions(branchId: string) {
  return queryOptions({
    queryKey: ['products', 'list', branchId],
    queryFn: async ({ signal }) =>
      (await api.get('/products', { query: { branch_id: branchId }, signal })).items,
    ...persistedQueryOptions,
  });
}

/** Queries the whole catalogue, archived products included, with the stock of one branch. */
export function useProducts(branchId: string) {
  return useQuery(createCatalogueOptions(branchId));
}

export function useProduct(id: string, branchId: string) {
  return useQuery({
    ...createCatalogueOptions(branchId),
    select: (products) => getItemById(products, id),
  });
}

/** Keeps the name while the catalogue of another `branchId` loads. */
export function useProductName(id: string, branchId: string): string | undefined {
  const query = useQuery({
    ...createCatalogueOptions(branchId),
    placeholderData: keepPreviousData,
  });
  return query.data?.find((product) => product.id === id)?.name;
}

export function useStockMoves(id: string, branchId: string) {
  return usePagedQuery({
    queryKey: ['products', 'moves', id, branchId],
    fetchPage: (cursor, signal) =>
      api.get('/products/{id}/moves', {
        path: { id },
        query: { branch_id: branchId, cursor },
        signal,
      }),
  });
}

/** Returns the props of the button that adds the common karats, bars and coins. */
export function useStarterCatalogueAction(): ButtonProps {
  const { t } = useTranslation();
  const { mutateAsync, isPending } = useMutation({
    mutationFn: () => api.post('/products/starter-catalogue'),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['products'] }),
  });
  return {
    label: t('stock.addStarterCatalogue'),
    onPress: () => mutateAsync(),
    isLoading: isPending,
    requiresConnection: true,
  };
}
