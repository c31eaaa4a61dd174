import Big, { type BigSource } from 'big.js';

import type { Language } from '@/api/schema.gen';

const MINUS_SIGN = '−';

const notations = {
  tr: { group: '.', decimal: ',', pattern: /^-?(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d*)?$/ },
  en: { group: ',', decimal: '.', pattern: /^-?(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?$/ },
} as const;

/**
 * Parses a typed or pasted number into the API's notation, such as `1234.56`. Turkish and English
 * notation are both accepted; `language` decides where both apply, as in `2.000`.
 */
export function parseDecimal(text: string, language: Language): string | undefined {
  const compactText = text.replace(/\s|₺|TL/gi, '').replace(MINUS_SIGN, '-');
  const notation = [notations[language], notations.tr, notations.en].find(({ pattern }) =>
    pattern.test(compactText)
  );
  if (!notation || !/\d/.test(compactText)) return undefined;
  return Big(compactText.replaceAll(notation.group, '').replace(notation.decimal, '.')).toFixed();
}

/** If `text` is `previousText` plus one `.` or `,`, makes that the decimal separator of `language`. */
export function localizeTypedSeparator(
  previousText: string,
  text: string,
  language: Language
): string {
  return text.replace(/[.,]/g, (separator, index: number) =>
    text.slice(0, index) + text.slice(index + 1) === previousText
      ? notations[language].decimal
      : separator
  );
}

export interface DecimalFormat {
  /** Pads the fraction with zeros to this length. The default is 0. */
  readonly minDecimals?: number;
  /** Rounds half up to this many digits. The default keeps every digit. */
  readonly maxDecimals?: number;
  /** Writes `+` before a positive value. */
  readonly isSigned?: boolean;
  /** A currency symbol, written between the sign and the digits. */
  readonly symbol?: string;
}

/** Formats without `Intl.NumberFormat`, which on Hermes converts its argument to floating point. */
export function formatDecimal(
  value: BigSource,
  language: Language,
  { minDecimals = 0, maxDecimals, isSigned = false, symbol = '' }: DecimalFormat = {}
): string {
  const { group, decimal } = notations[language];
  const rounded =
    maxDecimals === undefined ? Big(value) : Big(value).round(maxDecimals, Big.roundHalfUp);
  const [integerDigits = '', fractionDigits = ''] = rounded.abs().toFixed().split('.');
  const integer = integerDigits.replace(/\B(?=(\d{3})+$)/g, group);
  const fraction = fractionDigits.padEnd(minDecimals, '0');
  const positiveSign = isSigned && rounded.gt(0) ? '+' : '';
  const sign = rounded.lt(0) ? MINUS_SIGN : positiveSign;
  return sign + symbol + integer + (fraction === '' ? '' : decimal + fraction);
}
