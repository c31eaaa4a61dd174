import { useQuery } from '@tanstack/react-query';

import { api, invalidateResources } from '@/api';

export function useUsers() {
  return useQuery({
    queryKey: ['users'],
    queryFn: ({ signal }) => api.get('/users', { signal }),
    select: ({ items }) => items,
  });
}

/** Lists the current device first. */
export function useDevices() {
  return useQuery({
    queryKey: ['devices'],
    queryFn: ({ signal }) => api.get('/devices', { signal }),
    select: ({ items }) => [
      ...items.filter((device) => device.is_current),
      ...items.filter((device) => !device.is_current),
    ],
  });
}

export function invalidateTeam(): void {
  invalidateResources('profile', 'users', 'devices');
}
