import { sampleIdentity } from '@/testing/verifications';

import { formatFormValues, identitySchema, listTypedFields } from './identitySchema';

const values = formatFormValues(sampleIdentity);

test('values typed loosely give the identity on the card', () => {
  const typed = {
    ...values,
    national_id: '100 000 001 46',
    first_name: ' gülşah ',
    last_name: 'Çetinkaya',
    birth_date: '12/4/1990',
    doc_no: 'a12b 34567',
  };

  expect(identitySchema.parse(typed)).toEqual(sampleIdentity);
});

test('an old card has no expiry date', () => {
  expect(identitySchema.parse({ ...values, document_type: 'legacy_id_card' })).not.toHaveProperty(
    'doc_expiry'
  );
});

test('a passport has no national ID', () => {
  const passport = {
    ...values,
    document_type: 'passport',
    nationality: 'DEU',
    birthplace: 'Berlin',
  };

  expect(identitySchema.parse(passport)).not.toHaveProperty('national_id');
});

test('a birth date in the future is rejected', () => {
  expect(identitySchema.safeParse({ ...values, birth_date: '12.04.2990' }).success).toBe(false);
});

test('only corrected fields are noted as typed', () => {
  expect(listTypedFields({ ...sampleIdentity, last_name: 'CETINKAYA' }, sampleIdentity)).toEqual([
    'last_name',
  ]);
});
