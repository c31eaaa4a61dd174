import { alpha2ToAlpha3, getName, getNames, registerLocale } from 'i18n-iso-countries';
import en from 'i18n-iso-countries/langs/en.json';
import tr from 'i18n-iso-countries/langs/tr.json';

import type { Language } from '@/api';
import { matchesSearch } from '@/format';

registerLocale(en);
registerLocale(tr);

/** Returns the name for a three-letter code. An ICAO code that is no country stays as it is. */
export function getCountryName(code: string, language: Language): string {
  return getName(code, language) ?? code;
}

/** Returns the codes of the countries whose code, Turkish name or English name matches. */
export function searchCountries(search: string): string[] {
  const englishNames = getNames('en', { select: 'all' });
  return Object.entries(getNames('tr', { select: 'all' })).flatMap(([alpha2, turkishNames]) => {
    const code = alpha2ToAlpha3(alpha2) ?? alpha2;
    const names = [code, ...turkishNames, ...(englishNames[alpha2] ?? [])];
    return names.some((name) => matchesSearch(name, search)) ? [code] : [];
  });
}
