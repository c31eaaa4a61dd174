import { useMutation, useQuery } from '@tanstack/react-query';

import {
  api,
  invalidateResources,
  persistedQueryOptions,
  usePagedQuery,
  type BankMovementExemption,
} from '@/api';
import { showErrorToast, showToast } from '@/feedback';
import { useTranslation } from '@/i18n';
import { useActiveBranch } from '@/session';

import type { MovementFilters } from './useMovementFilters';

export function useMovements({ account, bank, transfer, uninvoiced }: MovementFilters) {
  const query = {
    branch_id: useActiveBranch().id,
    account,
    bank,
    transfer: transfer && transfer === 'only',
    uninvoiced: uninvoiced && true,
  };
  return usePagedQuery({
    queryKey: ['bank-movements', 'list', query],
    fetchPage: (cursor, signal) =>
      api.get('/bank-movements', { query: { ...query, cursor }, signal }),
    isPersisted: true,
  });
}

export function useMovementSummary() {
  const query = { branch_id: useActiveBranch().id };
  return useQuery({
    queryKey: ['bank-movements', 'summary', query],
    queryFn: ({ signal }) => api.get('/bank-movements/summary', { query, signal }),
    ...persistedQueryOptions,
  });
}

/** Marks movements as needing no document, or takes that mark back. */
export function useExemption(onSaved: () => void) {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (body: BankMovementExemption) => api.post('/bank-movements/exemptions', { body }),
    onSuccess: () => {
      invalidateResources('bank-movements');
      showToast(t('common.saved'));
      onSaved();
    },
    onError: (error) => showErrorToast(error),
  });
}
