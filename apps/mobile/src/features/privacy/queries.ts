import { useQuery } from '@tanstack/react-query';

import { api, usePagedQuery } from '@/api';

export function useRetention(id: string) {
  return useQuery({
    queryKey: ['verifications', 'retention', id],
    queryFn: ({ signal }) => api.get('/verifications/{id}/retention', { path: { id }, signal }),
  });
}

export function useErasableRecords(isEnabled = true) {
  return usePagedQuery({
    queryKey: ['verifications', 'erasable'],
    fetchPage: (cursor, signal) =>
      api.get('/verifications/erasable', { query: { cursor }, signal }),
    isEnabled,
  });
}
