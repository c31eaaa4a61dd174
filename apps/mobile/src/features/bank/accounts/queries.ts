import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';

import {
  api,
  invalidateResources,
  persistedQueryOptions,
  queryClient,
  type BankAccount,
} from '@/api';
import { showErrorToast, showToast } from '@/feedback';
import { useTranslation } from '@/i18n';
import { useActiveBranch } from '@/session';

const accountsKey = ['bank-accounts', 'list'];
const refreshKey = ['bank-accounts', 'refresh'];
const REFRESH_TIMEOUT_MS = 40_000;

const accountsQueryOptions = {
  queryKey: accountsKey,
  queryFn: async ({ signal }: { signal: AbortSignal }) =>
    (await api.get('/bank-accounts', { signal })).items,
  ...persistedQueryOptions,
};

/** The accounts of all of the user's branches. */
export function useAccounts() {
  return useQuery(accountsQueryOptions);
}

export function useBranchAccounts() {
  const branch = useActiveBranch();
  return useQuery({
    ...accountsQueryOptions,
    select: (accounts) => accounts.filter((account) => account.branch_id === branch.id),
  });
}

export function useBanks() {
  return useQuery({
    queryKey: ['banks'],
    queryFn: async ({ signal }) => (await api.get('/banks', { signal })).items,
    staleTime: Infinity,
  });
}

/** Shows a saved account at once, so that the next screen does not wait for the list. */
export function cacheSavedAccount(saved: BankAccount): void {
  queryClient.setQueryData<BankAccount[]>(accountsKey, (accounts = []) =>
    accounts.some(({ id }) => id === saved.id)
      ? accounts.map((account) => (account.id === saved.id ? saved : account))
      : [...accounts, saved]
  );
  invalidateBankData();
}

export function invalidateBankData(): void {
  invalidateResources('bank-accounts', 'bank-movements');
}

/** Asks the bank feed for the new movements of every account, and reports the outcome. */
export function useAccountRefresh() {
  const { t } = useTranslation();
  const { mutate } = useMutation({
    mutationKey: refreshKey,
    mutationFn: () => api.post('/bank-accounts/refresh', { timeoutMs: REFRESH_TIMEOUT_MS }),
    onSuccess: ({ items }) => {
      queryClient.setQueryData(accountsKey, items);
      invalidateResources('bank-movements');
      const errors = items.flatMap((account) => account.refresh_error ?? []);
      if (errors.length === 0) showToast(t('bank.refresh.done'));
      else if (errors.includes('not_connected'))
        showToast(t('bank.refresh.notConnected'), 'warning');
      else showToast(t('bank.refresh.failed', { count: errors.length }), 'warning');
    },
    onError: (error) => showErrorToast(error),
  });
  const isRefreshing = useIsMutating({ mutationKey: refreshKey }) > 0;
  return { refreshAccounts: () => mutate(), isRefreshing };
}
