import { formatPhone, parsePhone } from './phone';

test.each([
  '0532 123 45 67',
  '5321234567',
  '+90 (532) 123-45-67',
  '905321234567',
  '0090 532 123 45 67',
])('parses "%s"', (text) => {
  expect(parsePhone(text)).toBe('+905321234567');
});

test.each(['', '532 123', '0532 123 45 678', 'telefon'])('rejects "%s"', (text) => {
  expect(parsePhone(text)).toBeUndefined();
});

test.each([
  ['+905321234567', '0532 123 45 67'],
  ['+447400123456', '+44 7400 123456'],
])('formats %s as %s', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});
