import { useMutation } from '@tanstack/react-query';

import { api, usePagedQuery, type operations } from '@/api';

/** The server reads the organisation's whole log. */
const CHECK_TIMEOUT_MS = 120_000;

type AuditFilters = operations['ListAuditEvents']['parameters']['query'];

export function useAuditEvents(filters: AuditFilters) {
  return usePagedQuery({
    queryKey: ['audit-events', filters],
    fetchPage: (cursor, signal) =>
      api.get('/audit-events', { query: { ...filters, cursor }, signal }),
  });
}

/** A mutation, so that the check runs only on request and no earlier result is reused. */
export function useAuditCheck() {
  return useMutation({
    mutationFn: () => api.get('/audit-events/check', { timeoutMs: CHECK_TIMEOUT_MS }),
  });
}
