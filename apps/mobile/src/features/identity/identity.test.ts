import { sampleVerification } from '@/testing/verifications';

import rules from '../../../../../testdata/rules.json';
import { searchCountries } from './countries';
import { formatFullName } from './names';
import { deriveStatus, isDocumentExpired, listMissingItems } from './rules';

test.each(rules.completeness)(
  'a record with $present is $status',
  ({ present, missing, status }) => {
    const { identity, form, address, occupation } = sampleVerification.fields;
    const fields = {
      identity,
      ...(present.includes('signature') && { form }),
      ...(present.includes('address') && { address }),
      ...(present.includes('occupation') && { occupation }),
    };

    const actualMissing = listMissingItems(fields, present.includes('phone'));

    expect({ missing: actualMissing, status: deriveStatus(actualMissing) }).toEqual({
      missing,
      status,
    });
  }
);

test('a document expires at midnight in Istanbul', () => {
  expect(isDocumentExpired('2027-01-07', '2027-01-07T20:59:59Z')).toBe(false);
  expect(isDocumentExpired('2027-01-07', '2027-01-07T21:00:00Z')).toBe(true);
});

test('a Turkish name keeps its dotted and dotless letters', () => {
  expect(formatFullName({ first_name: 'İSMAİL', last_name: 'IŞIK' })).toBe('İsmail Işık');
});

test('a foreign name gets no dotless letter', () => {
  expect(
    formatFullName({ first_name: 'ANNE-MARIE', last_name: "O'BRIEN", nationality: 'IRL' })
  ).toBe("Anne-Marie O'Brien");
});

test.each(['almanya', 'Germany', 'deu'])('the country search finds Germany by %s', (search) => {
  expect(searchCountries(search)).toEqual(['DEU']);
});
