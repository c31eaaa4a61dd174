import { createMMKV } from 'react-native-mmkv';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '@/api/schema.gen';

const database = createMMKV({ id: 'preferences' });

/** Creates a zustand store that survives restarts. It is not encrypted: keep personal data out. */
export function createPreferenceStore<State extends object>(name: string, initialState: State) {
  return create<State>()(
    persist(() => initialState, {
      name,
      version: 1,
      storage: createJSONStorage(() => ({
        getItem: (key) => database.getString(key) ?? null,
        setItem: (key, value) => database.set(key, value),
        removeItem: (key) => void database.remove(key),
      })),
    })
  );
}

export interface Preferences {
  readonly appearance: 'system' | 'light' | 'dark';
  readonly language: 'system' | Language;
}

export const usePreferences = createPreferenceStore<Preferences>('display', {
  appearance: 'system',
  language: 'system',
});
