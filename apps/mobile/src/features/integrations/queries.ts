import { useQuery } from '@tanstack/react-query';

import { api, type SmsAccount } from '@/api';

/** Providers allow few balance requests a minute. */
const BALANCE_STALE_TIME_MS = 60_000;

export const smsIntegrationKey = ['integrations', 'sms'];

export function useSmsIntegration() {
  return useQuery({
    queryKey: smsIntegrationKey,
    queryFn: ({ signal }) => api.get('/integrations/sms', { signal }),
  });
}

export function useSmsBalance(account: SmsAccount) {
  return useQuery({
    queryKey: ['sms-balance', account.connected_at],
    queryFn: ({ signal }) => api.get('/integrations/sms/balance', { signal }),
    select: (balance) => balance.credit_count,
    staleTime: BALANCE_STALE_TIME_MS,
    retry: false,
  });
}
