import rules from '../../../../testdata/rules.json';
import { foldText, getInitials, matchesSearch, toUpperCase } from './text';

test.each(rules.folded_texts)('folds "$value" to "$expected"', ({ value, expected }) => {
  expect(foldText(value)).toBe(expected);
});

test.each([
  ['isik', true],
  ['IŞ gul', true],
  ['', true],
  ['sik', false],
])('searching "Gülşah IŞIK" for "%s" gives %s', (search, expected) => {
  expect(matchesSearch('Gülşah IŞIK', search)).toBe(expected);
});

test.each([
  ['tr', 'İMZALI'],
  ['en', 'IMZALI'],
] as const)('the upper case of "imzalı" in %s is %s', (language, expected) => {
  expect(toUpperCase('imzalı', language)).toBe(expected);
});

test.each([
  ['ismail hakkı özdoğan', 'İÖ'],
  ['Altınbaşak Mücevherat Ltd. Şti.', 'AM'],
  ['Marmara Kıymetli Madenler A.Ş.', 'MK'],
  ['Ayşe', 'A'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
