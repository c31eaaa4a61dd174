/** Removes separators and a pasted "IBAN" label, and adds the country code to bare digits. */
export function normalizeIban(text: string): string {
  const compact = text
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replace(/^I?BAN/, '');
  return /^\d/.test(compact) ? `TR${compact}` : compact;
}

export function hasIbanFormat(iban: string): boolean {
  return /^TR\d{8}[0-9A-Z]{16}$/.test(iban);
}

export function hasIbanChecksum(iban: string): boolean {
  const rearranged = iban.slice(4) + iban.slice(0, 4);
  const digits = rearranged.replace(/[A-Z]/g, (letter) => String(parseInt(letter, 36)));
  return BigInt(digits) % 97n === 1n;
}

/** Returns the five-digit bank code once enough of the IBAN has been typed. */
export function getBankCode(text: string): string | undefined {
  return /^TR\d{2}(\d{5})/.exec(normalizeIban(text))?.[1];
}

/** Formats as `TR33 0001 0099 …`. */
export function formatIban(text: string): string {
  return normalizeIban(text).replace(/(.{4})(?=.)/g, '$1 ');
}

/** Formats as `TR33 •••• 1326`. */
export function maskIban(iban: string): string {
  return `${iban.slice(0, 4)} •••• ${iban.slice(-4)}`;
}
