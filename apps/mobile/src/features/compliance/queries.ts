import { useQuery } from '@tanstack/react-query';

import { api, invalidateResources } from '@/api';

export function fetchIdentification(contactId: string, signal?: AbortSignal) {
  return api.get('/contacts/{id}/identification', { path: { id: contactId }, signal });
}

export function useIdentification(contactId: string) {
  return useQuery({
    queryKey: ['contacts', 'identification', contactId],
    queryFn: ({ signal }) => fetchIdentification(contactId, signal),
  });
}

export async function linkVerification(contactId: string, verificationId: string): Promise<void> {
  await api.put('/contacts/{id}/identification', {
    path: { id: contactId },
    body: { verification_id: verificationId },
  });
  invalidateResources('contacts');
}

export function useLegalSettings() {
  return useQuery({
    queryKey: ['legal-settings'],
    queryFn: ({ signal }) => api.get('/legal-settings', { signal }),
  });
}
