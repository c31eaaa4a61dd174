import type { Identity } from '@/api';

const TURKISH_NATIONALITY = 'TUR';

type Person = Pick<Identity, 'first_name' | 'last_name' | 'nationality'>;

export function isForeigner({
  nationality = TURKISH_NATIONALITY,
}: Pick<Identity, 'nationality'>): boolean {
  return nationality !== TURKISH_NATIONALITY;
}

/** Formats a document's `IŞIK` as `Işık`, and a foreigner's `SMITH` as `Smith`. */
export function formatFullName(person: Person): string {
  const toLowerCase = (letters: string) =>
    (isForeigner(person) ? letters : letters.replaceAll('I', 'ı'))
      .replaceAll('İ', 'i')
      .toLowerCase();
  return `${person.first_name} ${person.last_name}`
    .trim()
    .replace(/\p{L}+/gu, (word) => word.charAt(0) + toLowerCase(word.slice(1)));
}
