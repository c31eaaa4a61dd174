import fc from 'fast-check';

import { formatDecimal, parseDecimal } from './decimal';

describe.each(['tr', 'en'] as const)('parseDecimal in %s', (language) => {
  test.each([
    ['12,5', '12.5'],
    ['12.5', '12.5'],
    ['1.234,56', '1234.56'],
    ['1,234.56', '1234.56'],
    ['1.234.567', '1234567'],
    ['0.916', '0.916'],
    ['0,916', '0.916'],
    [',5', '0.5'],
    ['12,', '12'],
    [' ₺48.000,00 ', '48000'],
    ['1 250,75 TL', '1250.75'],
    ['−3', '-3'],
  ])('reads "%s" as %s', (text, expected) => {
    expect(parseDecimal(text, language)).toBe(expected);
  });

  test.each(['', ',', '-', 'abc', '1e5', '1.2.3', '12,34.5', '1,,5'])('rejects "%s"', (text) => {
    expect(parseDecimal(text, language)).toBeUndefined();
  });

  test('reverses formatDecimal', () => {
    fc.assert(
      fc.property(fc.integer(), (thousandths) => {
        const value = String(thousandths / 1000);
        expect(parseDecimal(formatDecimal(value, language), language)).toBe(value);
      }),
      { seed: 1 }
    );
  });
});

test.each([
  ['2.000', 'tr', '2000'],
  ['2.000', 'en', '2'],
  ['2,000', 'tr', '2'],
  ['2,000', 'en', '2000'],
] as const)('the ambiguous "%s" in %s is %s', (text, language, expected) => {
  expect(parseDecimal(text, language)).toBe(expected);
});

describe('formatDecimal', () => {
  test('rounds half up', () => {
    expect(formatDecimal('1.005', 'en', { maxDecimals: 2 })).toBe('1.01');
  });

  test('keeps digits beyond floating-point precision', () => {
    expect(formatDecimal('9007199254740993.01', 'tr')).toBe('9.007.199.254.740.993,01');
  });

  test('writes no sign for a value that rounds to zero', () => {
    expect(formatDecimal('-0.001', 'en', { maxDecimals: 2, isSigned: true })).toBe('0');
  });
});
