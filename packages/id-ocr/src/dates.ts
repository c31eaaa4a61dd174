/** Returns the date as YYYY-MM-DD, or undefined if it does not exist or is outside 1900 to 2099. */
export function formatIsoDate(year: number, month: number, day: number): string | undefined {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists && year >= 1900 && year <= 2099 ? date.toISOString().slice(0, 10) : undefined;
}

/**
 * Converts an MRZ date, YYMMDD, taking the latest century that does not put it after `latestYear`.
 */
export function parseMrzDate(text: string, latestYear: number): string | undefined {
  const year = latestYear - ((latestYear - Number(text.slice(0, 2))) % 100);
  return formatIsoDate(year, Number(text.slice(2, 4)), Number(text.slice(4, 6)));
}
