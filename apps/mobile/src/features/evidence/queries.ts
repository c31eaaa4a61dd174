import { skipToken, useQuery } from '@tanstack/react-query';

import { api, type operations } from '@/api';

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
