import { queryOptions, useQuery } from '@tanstack/react-query';

import {
  api,
  getItemById,
  invalidateResources,
  persistedQueryOptions,
  queryClient,
  type NewSeries,
  type Series,
} from '@/api';

const listOptions = queryOptions({
  queryKey: ['series', 'list'],
  queryFn: async ({ signal }) => (await api.get('/series', { signal })).items,
  ...persistedQueryOptions,
});

export function useSeriesList() {
  return useQuery(listOptions);
}

export function useSeries(id: string) {
  return useQuery({ ...listOptions, select: (items) => getItemById(items, id) });
}

/** Creates a series and adds it to the cached list, so that it is selectable at once. */
export async function createSeries(body: NewSeries): Promise<Series> {
  const series = await api.post('/series', { body });
  queryClient.setQueryData(listOptions.queryKey, (items = []) => [
    ...items.filter(({ id }) => id !== series.id),
    series,
  ]);
  invalidateResources('series');
  return series;
}
