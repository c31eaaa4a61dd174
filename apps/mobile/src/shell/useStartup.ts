import { useLocales } from 'expo-localization';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { colorScheme } from 'nativewind';
import { useEffect, useState } from 'react';

import { connectApi } from '@/api/connection';
import { useAdapters, type Adapters } from '@/device/adapters';
import { applyLanguagePreference } from '@/i18n';
import { restoreSession } from '@/session/session';
import { loadSecrets, usePreferences } from '@/storage';
import { loadFonts } from '@/theme/fonts';

async function startApp(adapters: Adapters): Promise<void> {
  connectApi(adapters);
  await Promise.all([loadFonts(), loadSecrets(adapters.secureStorage).then(restoreSession)]);
}

/** Returns true once fonts, keys and the session are loaded. A failure reaches the error boundary. */
export function useStartup(): boolean {
  const adapters = useAdapters();
  const [outcome, setOutcome] = useState<{ readonly error?: Error }>();

  useEffect(() => {
    startApp(adapters)
      .then(
        () => setOutcome({}),
        (cause: unknown) => setOutcome({ error: new Error('App startup failed', { cause }) })
      )
      .finally(() => void hideSplashScreen());
  }, [adapters]);

  if (outcome?.error) throw outcome.error;
  return outcome !== undefined;
}

/** Applies the language setting, and the appearance setting to native views such as pickers. */
export function useAppliedPreferences(): void {
  const { appearance, language } = usePreferences();
  const [{ languageCode: deviceLanguageCode }] = useLocales();

  useEffect(
    () => applyLanguagePreference(language, deviceLanguageCode),
    [language, deviceLanguageCode]
  );
  useEffect(() => colorScheme.set(appearance), [appearance]);
}
