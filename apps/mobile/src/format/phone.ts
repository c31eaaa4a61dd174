import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Parses a typed or pasted number into E.164. A number without a country code is Turkish. */
export function parsePhone(text: string): string | undefined {
  const phone = parsePhoneNumberFromString(text, 'TR');
  return phone?.isValid() ? phone.number : undefined;
}

/** Formats a Turkish number as `0532 123 45 67` and any other as `+49 1512 3456789`. */
export function formatPhone(text: string): string {
  const phone = parsePhoneNumberFromString(text, 'TR');
  if (!phone) return text;
  return phone.country === 'TR' ? phone.formatNational() : phone.formatInternational();
}

/** Formats for a field that already displays `+90`. Invalid text is returned unchanged. */
export function formatPhoneInput(text: string): string {
  const phone = parsePhoneNumberFromString(text, 'TR');
  return phone?.isValid() ? phone.formatInternational().replace(/^\+90 /, '') : text;
}
