import { sumBy } from './arrays';

/**
 * Returns digits 10 and 11 of the national ID (T.C. Kimlik No) that starts with the nine digits
 * `base`.
 */
export function getNationalIdCheckDigits(base: string): string {
  const sumDigits = (indexes: number[]) => sumBy(indexes, (index) => Number(base[index]));
  const oddSum = sumDigits([0, 2, 4, 6, 8]);
  const evenSum = sumDigits([1, 3, 5, 7]);
  // Modulo 10, adding 9 × evenSum equals subtracting evenSum and cannot go negative.
  const tenthDigit = (7 * oddSum + 9 * evenSum) % 10;
  return `${tenthDigit}${(oddSum + evenSum + tenthDigit) % 10}`;
}

export function isValidNationalId(value: string): boolean {
  return /^[1-9]\d{10}$/.test(value) && value.endsWith(getNationalIdCheckDigits(value));
}
