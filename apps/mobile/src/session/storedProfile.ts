import type { Profile } from '@/api';
import { openEncryptedStore } from '@/storage';

// The key carries the format version.
const PROFILE_KEY = 'profile.v1';

const store = openEncryptedStore('session');

/** Returns undefined if no profile is stored or the stored one cannot be decrypted. */
export function readStoredProfile(): Profile | undefined {
  try {
    const json = store.getItem(PROFILE_KEY);
    return json === null ? undefined : (JSON.parse(json) as Profile);
  } catch {
    return undefined;
  }
}

export function writeStoredProfile(profile: Profile): void {
  store.setItem(PROFILE_KEY, JSON.stringify(profile));
}

export function deleteStoredProfile(): void {
  store.removeItem(PROFILE_KEY);
}
