import { applyLanguagePreference } from '@/i18n';

import { allowEmpty, gramsSchema, nationalIdSchema, phoneSchema, taxIdSchema } from './schemas';

beforeEach(() => applyLanguagePreference('en', null));

test.each([
  ['', 'This field is required.'],
  ['abc', 'Enter a number, such as 12.5.'],
  ['0', 'Enter a value above zero.'],
  ['-1', 'Enter a value above zero.'],
  ['1000000.001', 'Enter at most 1,000,000.'],
  ['1.2345', 'Use at most 3 decimal places.'],
])('"%s" grams fails with "%s"', (text, expected) => {
  expect(gramsSchema.safeParse(text).error?.issues[0]?.message).toBe(expected);
});

test("an ambiguous number follows the app's language", () => {
  applyLanguagePreference('tr', null);

  expect(gramsSchema.parse('2.000')).toBe('2000');
});

test.each([
  ['12345678901', /checksum/],
  ['1234', /11 digits/],
])('the national ID %s fails with %s', (text, expected) => {
  expect(nationalIdSchema.safeParse(text).error?.issues[0]?.message).toMatch(expected);
});

test.each([
  ['123 456 7890', '1234567890'],
  [' 10000000146 ', '10000000146'],
])('accepts "%s" as the tax ID %s', (text, expected) => {
  expect(taxIdSchema.parse(text)).toBe(expected);
});

test('a blank optional field becomes undefined', () => {
  expect(allowEmpty(phoneSchema).parse('  ')).toBeUndefined();
});

test('a filled optional field is still validated', () => {
  expect(allowEmpty(phoneSchema).safeParse('532').success).toBe(false);
});
