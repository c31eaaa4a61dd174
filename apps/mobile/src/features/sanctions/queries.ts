import { useQuery } from '@tanstack/react-query';

import {
  api,
  queryClient,
  usePagedQuery,
  type NewScreeningDecision,
  type SanctionsQuery,
  type SanctionsSearch,
  type Verification,
} from '@/api';
import { storeVerification } from '@/features/verifications';

const historyKey = ['sanctions', 'list'];

function getResultKey(queryId: string) {
  return ['sanctions', 'detail', queryId];
}

/** Starts with `verifications`, so that any change of a record refetches its screening. */
function getScreeningKey(verificationId: string) {
  return ['verifications', 'screening', verificationId];
}

export async function searchSanctions(search: SanctionsSearch): Promise<SanctionsQuery> {
  const result = await api.post('/sanctions/search', { body: search });
  queryClient.setQueryData(getResultKey(result.id), result);
  void queryClient.invalidateQueries({ queryKey: historyKey });
  return result;
}

/** A logged result never changes. */
export function useSearchResult(id: string) {
  return useQuery({
    queryKey: getResultKey(id),
    queryFn: ({ signal }) => api.get('/sanctions/queries/{id}', { path: { id }, signal }),
    staleTime: Infinity,
  });
}

export function useSearchHistory() {
  return usePagedQuery({
    queryKey: historyKey,
    fetchPage: (cursor, signal) => api.get('/sanctions/queries', { query: { cursor }, signal }),
  });
}

export function useScreening(id: string) {
  return useQuery({
    queryKey: getScreeningKey(id),
    queryFn: ({ signal }) => api.get('/verifications/{id}/screening', { path: { id }, signal }),
  });
}

/** Covers all of a manager's branches, so that no match waits unseen in an inactive one. */
export function usePendingScreenings(isEnabled = true) {
  return usePagedQuery({
    queryKey: ['verifications', 'pending-screenings'],
    fetchPage: (cursor, signal) => api.get('/screenings/pending', { query: { cursor }, signal }),
    isEnabled,
  });
}

export async function saveDecision(
  verification: Verification,
  decision: NewScreeningDecision
): Promise<void> {
  const { id } = verification;
  try {
    const screening = await api.post('/verifications/{id}/screening/decisions', {
      path: { id },
      body: decision,
    });
    queryClient.setQueryData(getScreeningKey(id), screening);
    storeVerification({ ...verification, screening_status: screening.status });
  } catch (error) {
    // Another manager may have decided first, or the response may have been lost.
    void queryClient.invalidateQueries({ queryKey: getScreeningKey(id) });
    throw error;
  }
}
