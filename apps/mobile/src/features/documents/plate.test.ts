import { formatPlate, parsePlate } from './plate';

test.each([
  ['34 kym 122', '34KYM122'],
  ['06-A-1234', '06A1234'],
  ['82 ABC 12', undefined],
])('parses %s as %s', (text, expected) => {
  expect(parsePlate(text)).toBe(expected);
});

test.each([
  ['34kym122', '34 KYM 122'],
  ['34 k', '34 k'],
])('formats %s as %s', (text, expected) => {
  expect(formatPlate(text)).toBe(expected);
});
