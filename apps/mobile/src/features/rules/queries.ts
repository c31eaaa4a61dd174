import { queryOptions, useQuery } from '@tanstack/react-query';

import { api, getItemById, persistedQueryOptions } from '@/api';

const listOptions = queryOptions({
  queryKey: ['rules', 'list'],
  queryFn: async ({ signal }) => (await api.get('/rules', { signal })).items,
  ...persistedQueryOptions,
});

export function useRules() {
  return useQuery(listOptions);
}

export function useRule(id: string) {
  return useQuery({ ...listOptions, select: (rules) => getItemById(rules, id) });
}
