import { useQuery } from '@tanstack/react-query';

import { api, invalidateResources, queryClient, usePagedQuery, type Contact } from '@/api';

export function useContacts(search: string) {
  return usePagedQuery({
    queryKey: ['contacts', 'list', search],
    fetchPage: (cursor, signal) => api.get('/contacts', { query: { search, cursor }, signal }),
    isPersisted: search === '',
  });
}

/** Sends no request while `id` is empty. */
export function useContact(id: string) {
  return useQuery({
    queryKey: ['contacts', 'detail', id],
    queryFn: ({ signal }) => api.get('/contacts/{id}', { path: { id }, signal }),
    enabled: id !== '',
  });
}

export function useAccountEntries(id: string) {
  return usePagedQuery({
    queryKey: ['contacts', 'entries', id],
    fetchPage: (cursor, signal) =>
      api.get('/contacts/{id}/account', { path: { id }, query: { cursor }, signal }),
  });
}

export function useBalance(id: string) {
  return useQuery({
    queryKey: ['contacts', 'balance', id],
    queryFn: ({ signal }) =>
      api.get('/contacts/{id}/account', { path: { id }, query: { limit: 1 }, signal }),
    select: (page) => page.balance,
  });
}

/** Makes `useContact` return `contact` without waiting for a request. */
export function cacheContact(contact: Contact): void {
  queryClient.setQueryData(['contacts', 'detail', contact.id], contact);
}

/** Shows a contact that the server has just saved on every screen. */
export function cacheSavedContact(contact: Contact): void {
  cacheContact(contact);
  invalidateResources('contacts');
}
