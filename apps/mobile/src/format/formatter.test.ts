import { getTranslator } from '@/i18n';

import { createFormatter } from './formatter';

const formatters = {
  tr: createFormatter(getTranslator('tr')),
  en: createFormatter(getTranslator('en')),
};

test.each([
  ['tr', '48000', '₺48.000,00'],
  ['en', '48000', '₺48,000.00'],
  ['tr', '-64150', '−₺64.150,00'],
] as const)('money in %s: %s is %s', (language, value, expected) => {
  expect(formatters[language].formatMoney(value)).toBe(expected);
});

test.each([
  ['12', '12,00 g'],
  ['1.754', '1,754 g'],
])('%s grams is %s', (value, expected) => {
  expect(formatters.tr.formatGrams(value)).toBe(expected);
});

test.each([
  ['tr', '8 Ocak 2027, 10:20'],
  ['en', '8 January 2027, 10:20'],
] as const)('a timestamp in %s is %s', (language, expected) => {
  expect(formatters[language].formatDateTime('2027-01-08T07:20:00Z')).toBe(expected);
});

test.each([
  ['2027-01-07T21:10:00Z', 'Bugün'],
  ['2027-01-07T20:50:00Z', 'Dün'],
  ['2027-01-06', '6 Ocak 2027'],
])('just after midnight in Istanbul, the day of %s is %s', (source, expected) => {
  jest.useFakeTimers({ now: new Date('2027-01-07T21:30:00Z') });

  expect(formatters.tr.formatDay(source)).toBe(expected);
});
