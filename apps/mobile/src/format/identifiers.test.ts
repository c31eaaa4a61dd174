import rules from '../../../../testdata/rules.json';
import { isValidNationalId, isValidTaxNumber } from './identifiers';

test.each(rules.national_ids)('national ID: $name', ({ value, is_valid }) => {
  expect(isValidNationalId(value)).toBe(is_valid);
});

test.each(rules.tax_numbers)('tax number: $name', ({ value, is_valid }) => {
  expect(isValidTaxNumber(value)).toBe(is_valid);
});
