import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { api, usePagedQuery, type operations } from '@/api';

type AuditFilters = operations['ListAuditEvents']['parameters']['query'];

export function useAuditEvents(filters: AuditFilters) {
  return usePagedQuery({
    queryKey: ['audit-events', filters],
    fetchPage: (cursor, signal) =>
      api.get('/audit-events', { query: { ...filters, cursor }, signal }),
  });
}

/** Requests page after page, and returns the result of the last. */
async function checkLog(signal: AbortSignal, onProgress: (fraction: number) => void) {
  let cursor: string | undefined;
  onProgress(0);
  for (;;) {
    const check = await api.get('/audit-events/check', { query: { cursor }, signal });
    if (!check.progress) return check;
    onProgress(check.progress.verified_event_count / check.event_count);
    cursor = check.progress.next_cursor;
  }
}

/** A mutation, so that the check runs only on request and no earlier result is reused. */
export function useAuditCheck() {
  const [verifiedFraction, setVerifiedFraction] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  const mutation = useMutation({
    mutationFn: () => {
      controllerRef.current = new AbortController();
      return checkLog(controllerRef.current.signal, setVerifiedFraction);
    },
  });
  return { ...mutation, verifiedFraction };
}
