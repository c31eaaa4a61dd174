import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import {
  api,
  invalidateResources,
  persistedQueryOptions,
  queryClient,
  usePagedQuery,
  type Document,
  type DocumentStatus,
  type DocumentType,
} from '@/api';
import { getBusinessDate } from '@/format';

import { isInProgress } from './status';

/** Live events normally arrive first. Polling covers a dropped socket. */
const PROGRESS_POLL_INTERVAL_MS = 2000;

interface DocumentFilters {
  readonly branch_id: string;
  readonly doc_type?: DocumentType;
  readonly status?: DocumentStatus;
  readonly search?: string;
}

export function useDocuments(filters: DocumentFilters) {
  return usePagedQuery({
    queryKey: ['documents', 'list', filters],
    fetchPage: (cursor, signal) => api.get('/documents', { query: { ...filters, cursor }, signal }),
    isPersisted: !filters.search,
  });
}

export function useDocument(id: string) {
  return useQuery({
    queryKey: ['documents', 'detail', id],
    queryFn: ({ signal }) => api.get('/documents/{id}', { path: { id }, signal }),
    refetchInterval: ({ state }) =>
      state.data && isInProgress(state.data) ? PROGRESS_POLL_INTERVAL_MS : false,
  });
}

export function useFailedCount(branchId: string): number | undefined {
  return useQuery({
    queryKey: ['documents', 'summary', branchId],
    queryFn: ({ signal }) =>
      api.get('/documents/summary', { query: { branch_id: branchId }, signal }),
    ...persistedQueryOptions,
  }).data?.failed_count;
}

export function useBulkInvoice(id: string) {
  return useQuery({
    queryKey: ['bulk-invoices', id],
    queryFn: ({ signal }) => api.get('/bulk-invoices/{id}', { path: { id }, signal }),
    refetchInterval: ({ state }) =>
      state.data?.rows.some(isInProgress) ? PROGRESS_POLL_INTERVAL_MS : false,
  });
}

export function useDayRates() {
  // The date in the key keeps yesterday's cached rates from prefilling today's first document.
  const [businessDate] = useState(() => getBusinessDate());
  return useQuery({
    queryKey: ['rates', businessDate],
    queryFn: ({ signal }) => api.get('/rates', { signal }),
    ...persistedQueryOptions,
  });
}

/** Refetches everything that saving, issuing or cancelling a document changes. */
export function invalidateDocuments(): void {
  invalidateResources(
    'documents',
    'bulk-invoices',
    'rates',
    'contacts',
    'products',
    'series',
    'bank-movements'
  );
}

export function cacheSavedDocument(saved: Document): void {
  queryClient.setQueryData(['documents', 'detail', saved.id], saved);
  invalidateDocuments();
}

/** Returns undefined until the first refetch ends, for a form that reads its initial values once. */
export function useCurrentData<Data>({ data, isFetching }: UseQueryResult<Data>): Data | undefined {
  const [isCurrent, setIsCurrent] = useState(false);
  if (!isCurrent && !isFetching) setIsCurrent(true);
  return isCurrent ? data : undefined;
}
