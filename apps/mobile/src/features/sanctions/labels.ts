import type { Language, SanctionsAddress, SanctionsList, SanctionsTerms } from '@/api';
import { getCountryName } from '@/features/identity';
import { formatDate } from '@/format';
import type { Translate } from '@/i18n';

export function formatTerms(terms: SanctionsTerms, language: Language): string {
  const { name, id_number, trade_name, registry_number, address, country } = terms;
  const countryName = country && getCountryName(country, language);
  return [name, id_number, trade_name, registry_number, address, countryName]
    .filter(Boolean)
    .join(' · ');
}

/** Rounds down, so that only an exact match is shown as 100%. A score has three decimals. */
export function formatScore(score: number, t: Translate): string {
  return t('sanctions.hit.score', { percent: Math.floor(Math.round(score * 1000) / 10) });
}

/** Formats `1976-07-19`, `1976` or the range `1972/1974`. */
export function formatListedBirthDate(value: string): string {
  return value.includes('-') ? formatDate(value) : value.replace('/', '–');
}

export function formatAddress({ text, country }: SanctionsAddress, language: Language): string {
  return country === '' ? text : `${text}, ${getCountryName(country, language)}`;
}

export function formatListNames(lists: readonly { list: SanctionsList }[], t: Translate): string {
  return lists.map(({ list }) => t(`sanctions.lists.${list}`)).join(', ');
}
