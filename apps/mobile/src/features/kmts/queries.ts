import { useMutation, useQuery } from '@tanstack/react-query';

import { api, invalidateResources, persistedQueryOptions, queryClient, usePagedQuery } from '@/api';
import { playHaptic } from '@/feedback';

const consentKey = ['kmts-consent'];

export function useKmtsConsent() {
  return useQuery({
    queryKey: consentKey,
    queryFn: ({ signal }) => api.get('/kmts/consent', { signal }),
    ...persistedQueryOptions,
  });
}

export function useAcceptDisclosure() {
  return useMutation({
    mutationFn: () => api.post('/kmts/consent'),
    onSuccess: (consent) => queryClient.setQueryData(consentKey, consent),
  });
}

export function useLabelLookup() {
  return useMutation({
    mutationFn: (code: string) => api.post('/kmts/lookup', { body: { code } }),
    onSuccess: (label) => {
      playHaptic(label.activated ? 'success' : 'warning');
      invalidateResources('kmts');
    },
    onError: () => playHaptic('error'),
  });
}

export function useKmtsHistory() {
  return usePagedQuery({
    queryKey: ['kmts', 'queries'],
    fetchPage: (cursor, signal) => api.get('/kmts/queries', { query: { cursor }, signal }),
    isPersisted: true,
  });
}
