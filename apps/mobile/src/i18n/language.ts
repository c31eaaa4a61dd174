import type { Preferences } from '@/storage';

import { i18n } from './translator';

/** Each language under its own name, which is never translated. */
export const languageOptions = [
  { value: 'tr', label: 'Türkçe' },
  { value: 'en', label: 'English' },
] as const;

/** Switches to `language`. `system` is Turkish on a Turkish device and English on any other. */
export function applyLanguagePreference(
  language: Preferences['language'],
  deviceLanguageCode: string | null
): void {
  const deviceLanguage = deviceLanguageCode === 'tr' ? 'tr' : 'en';
  void i18n.changeLanguage(language === 'system' ? deviceLanguage : language);
}
