import type { BigSource } from 'big.js';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { tr } from 'date-fns/locale/tr';
import { parseISO } from 'date-fns/parseISO';

import { useTranslation, type Translator } from '@/i18n';

import { formatDate, formatTime, getBusinessDate, type DateSource } from './date';
import { formatDecimal, type DecimalFormat } from './decimal';
import { formatPhone } from './phone';

const DAY_MS = 24 * 60 * 60 * 1000;
const dateLocales = { tr, en: enUS };

export function createFormatter({ language, t }: Translator) {
  function formatWithPattern(source: DateSource, pattern: string): string {
    return format(parseISO(getBusinessDate(source)), pattern, { locale: dateLocales[language] });
  }

  function formatLongDate(source: DateSource): string {
    return formatWithPattern(source, 'd MMMM yyyy');
  }

  return {
    /** `1.234,5` */
    formatNumber: (value: BigSource, options?: DecimalFormat) =>
      formatDecimal(value, language, options),
    /** `₺48.000,00` */
    formatMoney: (value: BigSource, options?: DecimalFormat) =>
      formatDecimal(value, language, { symbol: '₺', minDecimals: 2, maxDecimals: 2, ...options }),
    /** `12,00 g`, `1,754 g` */
    formatGrams: (value: BigSource, options?: DecimalFormat) =>
      `${formatDecimal(value, language, { minDecimals: 2, maxDecimals: 3, ...options })} g`,
    formatPhone,
    formatDate,
    formatTime,
    /** `8 Ocak 2027` */
    formatLongDate,
    /** `Ocak 2027` */
    formatMonth: (source: DateSource) => formatWithPattern(source, 'MMMM yyyy'),
    /** `8 Ocak 2027, 10:20` */
    formatDateTime: (source: DateSource) => `${formatLongDate(source)}, ${formatTime(source)}`,
    /** `8 Oca 14:05` */
    formatShortDateTime: (source: DateSource) =>
      `${formatWithPattern(source, 'd MMM')} ${formatTime(source)}`,
    /** `Bugün`, `Dün` or `6 Ocak 2027` */
    formatDay: (source: DateSource) => {
      const date = getBusinessDate(source);
      if (date === getBusinessDate()) return t('common.today');
      if (date === getBusinessDate(Date.now() - DAY_MS)) return t('common.yesterday');
      return formatLongDate(source);
    },
  };
}

/** Returns the formatting functions for the app's language. Times are in Europe/Istanbul. */
export function useFormatter() {
  return createFormatter(useTranslation());
}
