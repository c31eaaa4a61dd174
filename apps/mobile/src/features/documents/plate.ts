import { foldText } from '@/format';

const PLATE_PATTERN = /^(0[1-9]|[1-7]\d|8[01])([A-Z]{1,3})(\d{2,5})$/;

/** Returns a Turkish licence plate in the API's form, `34ABC123`, or undefined if `text` is invalid. */
export function parsePlate(text: string): string | undefined {
  const plate = foldText(text).replaceAll(' ', '').toUpperCase();
  return PLATE_PATTERN.test(plate) ? plate : undefined;
}

/** Formats as `34 ABC 123`. Invalid text is returned unchanged. */
export function formatPlate(text: string): string {
  return parsePlate(text)?.replace(PLATE_PATTERN, '$1 $2 $3') ?? text;
}
