import { useQuery } from '@tanstack/react-query';

import { refreshProfile } from './session';

/** Refreshes the profile on launch, foreground, reconnection and `invalidateResources('profile')`. */
export function ProfileRefresh() {
  useQuery({ queryKey: ['profile'], queryFn: ({ signal }) => refreshProfile(signal) });
  return null;
}
