import { useQuery } from '@tanstack/react-query';

import { api, persistedQueryOptions } from '@/api';

export function useKycForm() {
  return useQuery({
    queryKey: ['kyc-form'],
    queryFn: ({ signal }) => api.get('/kyc-form', { signal }),
    ...persistedQueryOptions,
  });
}

/** Loads the form at sign-in, so that a customer can sign it offline. */
export function KycFormPrefetch() {
  useKycForm();
  return null;
}
