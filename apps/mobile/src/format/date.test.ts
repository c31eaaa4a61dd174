import { formatTime, getBusinessDate, maskDateInput, parseDate } from './date';

test.each(['12.04.1990', '12/4/1990', '12-04-1990', '12041990', ' 1990-04-12 '])(
  'parses "%s"',
  (text) => {
    expect(parseDate(text)).toBe('1990-04-12');
  }
);

test.each(['29.02.2023', '31.04.1990', '04.13.1990', '12.04.90', ''])('rejects "%s"', (text) => {
  expect(parseDate(text)).toBeUndefined();
});

test.each([
  ['12', '12'],
  ['120', '12.0'],
  ['12.041', '12.04.1'],
  ['12041990', '12.04.1990'],
  ['1990-04-12', '1990-04-12'],
])('masks "%s" as "%s"', (text, expected) => {
  expect(maskDateInput(text)).toBe(expected);
});

test.each([
  ['2026-12-31T20:59:59Z', '2026-12-31'],
  ['2026-12-31T21:00:00Z', '2027-01-01'],
  ['1990-04-12', '1990-04-12'],
])('the business date of %s is %s', (source, expected) => {
  expect(getBusinessDate(source)).toBe(expected);
});

test('shows a time from another zone in Istanbul time', () => {
  expect(formatTime('2027-01-08T06:05:00-05:00')).toBe('14:05');
});
