import { skipToken, useQuery } from '@tanstack/react-query';

import { api, usePagedQuery, type operations } from '@/api';

export type InspectionFilters = NonNullable<
  operations['GetInspectionSummary']['parameters']['query']
>;

export function useInspectionSummary(filters: InspectionFilters | undefined) {
  return useQuery({
    queryKey: ['verifications', 'inspection', filters],
    queryFn: filters
      ? ({ signal }) => api.get('/inspection-export', { query: filters, signal })
      : skipToken,
  });
}

/** Searches the records of all of the user's branches. */
export function useRecordSearch(search: string) {
  return usePagedQuery({
    queryKey: ['verifications', 'search', search],
    fetchPage: (cursor, signal) => api.get('/verifications', { query: { search, cursor }, signal }),
  });
}
