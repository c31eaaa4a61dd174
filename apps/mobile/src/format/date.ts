import { isExists } from 'date-fns/isExists';

/** An RFC 3339 timestamp, a `YYYY-MM-DD` date, epoch milliseconds or a `Date`. */
export type DateSource = string | number | Date;

// Europe/Istanbul has been UTC+3, with no daylight saving time, since September 2016.
const ISTANBUL_OFFSET_MS = 3 * 60 * 60 * 1000;

function toIstanbulIsoString(source: DateSource): string {
  return new Date(new Date(source).getTime() + ISTANBUL_OFFSET_MS).toISOString();
}

/** Returns the `YYYY-MM-DD` date in Europe/Istanbul. The default is today. */
export function getBusinessDate(source: DateSource = Date.now()): string {
  return toIstanbulIsoString(source).slice(0, 10);
}

/** Formats as `14:05`, in Europe/Istanbul. */
export function formatTime(source: DateSource): string {
  return toIstanbulIsoString(source).slice(11, 16);
}

/** Formats as `08.01.2027` in both languages, as Turkish documents print it. */
export function formatDate(source: DateSource): string {
  return getBusinessDate(source).split('-').reverse().join('.');
}

/** Formats as `0:47`. */
export function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** Parses `12.04.1990`, `12/4/1990`, `12041990` or `1990-04-12` into `YYYY-MM-DD`. */
export function parseDate(text: string): string | undefined {
  const dayFirstText = text
    .trim()
    .replace(/^(\d{4})-(\d{2})-(\d{2})$/, '$3.$2.$1')
    .replace(/^(\d{2})(\d{2})(\d{4})$/, '$1.$2.$3');
  const [, day, month, year] =
    /^(\d{1,2})[-./ ](\d{1,2})[-./ ]([12]\d{3})$/.exec(dayFirstText) ?? [];
  if (!day || !month || !year) return undefined;
  if (!isExists(Number(year), Number(month) - 1, Number(day))) return undefined;
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Inserts the dots of `DD.MM.YYYY` while the user types, since the number pad has none. */
export function maskDateInput(text: string): string {
  return text.replace(/^(\d{2})(\d+)$/, '$1.$2').replace(/^(\d{1,2}\.\d{2})(\d+)$/, '$1.$2');
}

/** Rewrites a valid date as `DD.MM.YYYY`. Invalid text is returned unchanged. */
export function formatDateInput(text: string): string {
  const date = parseDate(text);
  return date === undefined ? text : formatDate(date);
}
