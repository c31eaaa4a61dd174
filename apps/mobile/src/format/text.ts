import type { Language } from '@/api/schema.gen';

/** Matches the end of a folded company name. */
const LEGAL_FORM_PATTERN = / (a ?s|ltd|sti|sirketi)$/;

/** Reduces text to lower-case words without diacritics, as the server does for search. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replaceAll('ı', 'i')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Reports whether each word of `search` is a prefix of a word of `text`, after folding. */
export function matchesSearch(text: string, search: string): boolean {
  const words = foldText(text).split(' ');
  return foldText(search)
    .split(' ')
    .every((prefix) => words.some((word) => word.startsWith(prefix)));
}

/** Use this instead of `textTransform`, which follows the device's locale and not the app's. */
export function toUpperCase(text: string, language: Language): string {
  return (language === 'tr' ? text.replaceAll('i', 'İ') : text).toUpperCase();
}

/** Returns the first letters of a person's first and last names, or of a company's first two words. */
export function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.match(/[\p{L}\p{N}]\S*/gu) ?? [];
  const isCompany = LEGAL_FORM_PATTERN.test(foldText(name));
  const secondWord = otherWords.at(isCompany ? 0 : -1) ?? '';
  return toUpperCase(firstWord.charAt(0) + secondWord.charAt(0), 'tr');
}
