export { isValidNationalId } from '@miyar/id-ocr';

/** Validates the check digit of a 10-digit tax number (VKN). */
export function isValidTaxNumber(text: string): boolean {
  if (!/^\d{10}$/.test(text)) return false;
  const digits = Array.from(text, Number);
  const terms = digits.slice(0, 9).map((digit, index) => {
    const shiftedDigit = (digit + 9 - index) % 10;
    return shiftedDigit === 9 ? 9 : (shiftedDigit * 2 ** (9 - index)) % 9;
  });
  const sum = terms.reduce((total, term) => total + term);
  return (10 - (sum % 10)) % 10 === digits[9];
}

/** `100•••••146` */
export function maskNationalId(nationalId: string): string {
  return `${nationalId.slice(0, 3)}•••••${nationalId.slice(-3)}`;
}
