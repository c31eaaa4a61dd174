import { useQuery } from '@tanstack/react-query';

import {
  api,
  persistedQueryOptions,
  queryClient,
  usePagedQuery,
  type FileKind,
  type Verification,
  type VerificationStatus,
} from '@/api';

interface ListFilters {
  readonly branch_id: string;
  readonly status: VerificationStatus | undefined;
  readonly search: string;
}

export function useVerificationList(filters: ListFilters) {
  return usePagedQuery({
    queryKey: ['verifications', 'list', filters],
    fetchPage: (cursor, signal) =>
      api.get('/verifications', { query: { ...filters, cursor }, signal }),
    isPersisted: filters.search === '',
  });
}

/** Searches the records of all of the user's branches. */
export function useVerificationSearch(search: string) {
  return usePagedQuery({
    queryKey: ['verifications', 'search', search],
    fetchPage: (cursor, signal) => api.get('/verifications', { query: { search, cursor }, signal }),
  });
}

export function useVerificationSummary(branchId: string) {
  return useQuery({
    queryKey: ['verifications', 'summary', branchId],
    queryFn: ({ signal }) =>
      api.get('/verifications/summary', { query: { branch_id: branchId }, signal }),
    ...persistedQueryOptions,
  });
}

export function useVerification(id: string) {
  return useQuery({
    queryKey: ['verifications', 'detail', id],
    queryFn: ({ signal }) => api.get('/verifications/{id}', { path: { id }, signal }),
  });
}

/** The server verifies the seal anew each time. An earlier result is never reused. */
export function useSealCheck(id: string) {
  return useQuery({
    queryKey: ['verifications', 'seal', id],
    queryFn: ({ signal }) => api.get('/verifications/{id}/seal', { path: { id }, signal }),
    gcTime: 0,
  });
}

/** Keeps an image in memory only while it is on screen. Its hash makes it immutable. */
export function useVerificationFile(id: string, kind: FileKind, sha256: string) {
  return useQuery({
    queryKey: ['verification-files', id, kind, sha256],
    queryFn: ({ signal }) =>
      api.download('/verifications/{id}/files/{kind}/{sha256}', {
        path: { id, kind, sha256 },
        signal,
      }),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Refetches the lists and counts. Fetching a detail again would log a second view. */
export function invalidateVerificationLists(): void {
  void queryClient.invalidateQueries({
    queryKey: ['verifications'],
    predicate: ({ queryKey }) => queryKey[1] !== 'detail',
  });
}

/** Shows the result of a write on every screen. */
export function storeVerification(verification: Verification): void {
  queryClient.setQueryData(['verifications', 'detail', verification.id], verification);
  invalidateVerificationLists();
}
