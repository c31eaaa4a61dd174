import type { Profile } from '@/api';

import { useSessionStore, type Session } from './session';

/** Returns the session. Only screens under `app/(app)` may call it. */
export function useSession(): Session {
  const session = useSessionStore((state) => state.session);
  if (!session) throw new Error('useSession was called while no user is signed in');
  return session;
}

export function useProfile(): Profile {
  return useSession().profile;
}

export function isManager(profile: Profile): boolean {
  return profile.role === 'manager';
}

export function useIsManager(): boolean {
  return isManager(useProfile());
}

/** Other sectors reach documents, bank, stock and KMTS only through the Menu. */
export function isJeweller(profile: Profile): boolean {
  return profile.organisation.sector === 'jewellery';
}

export function useIsJeweller(): boolean {
  return isJeweller(useProfile());
}
