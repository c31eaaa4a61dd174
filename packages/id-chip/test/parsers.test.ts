import { genuineCard } from '@miyar/dev-chip';
import { hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { decodeText } from '../src/bytes';
import { extractPortrait } from '../src/dataGroups';
import { FileTag } from '../src/files';
import { parseHolder } from '../src/holder';
import { encodeElement } from '../src/tlv';
import { encodePortraitGroup, getFile } from './helpers';

const now = new Date('2027-01-08');

function parseWithDg11(tag: number, value: Uint8Array) {
  return parseHolder(getFile('dg1'), encodeElement(FileTag.dg11, encodeElement(tag, value)), now);
}

function parseEditedMrz(original: string, replacement: string) {
  return parseHolder(
    utf8ToBytes(decodeText(getFile('dg1')).replace(original, replacement)),
    undefined,
    now
  );
}

test('the MRZ alone gives the holder without Turkish letters', () => {
  expect(parseHolder(getFile('dg1'), undefined, now)).toEqual({
    ...genuineCard.holder,
    surname: 'ALTINTAS',
    givenNames: 'PINAR',
  });
});

test.each([
  ['270108', '2027-01-08'],
  ['270109', '1927-01-09'],
])('on 2027-01-08, the MRZ birth date %s is %s', (digits, expected) => {
  expect(parseEditedMrz('840208', digits).birthDate).toBe(expected);
});

test.each([
  ['ASCII', utf8ToBytes('19251108')],
  ['BCD', hexToBytes('19251108')],
])('a birth date in %s in DG11 gives the century', (_name, value) => {
  expect(parseWithDg11(0x5f2b, value).birthDate).toBe('1925-11-08');
});

test('a surname of two words and decomposed letters are normalised', () => {
  const holder = parseWithDg11(0x5f0e, utf8ToBytes('ÖZ<ÇİFTÇİ<<AYŞE<<<'.normalize('NFD')));

  expect(holder).toMatchObject({ surname: 'ÖZ ÇİFTÇİ', givenNames: 'AYŞE' });
});

test.each([
  ['has no separator', utf8ToBytes('AYŞE ÇİFTÇİ')],
  ['is not UTF-8', hexToBytes('C7493C3C4159')],
])('a DG11 name that %s is ignored', (_name, value) => {
  expect(parseWithDg11(0x5f0e, value).surname).toBe('ALTINTAS');
});

test('the card of another state is refused', () => {
  expect(() => parseEditedMrz('I<TUR', 'I<UTO')).toThrow('not that of a Turkish ID card');
});

test('a date that does not exist is refused', () => {
  expect(() => parseEditedMrz('350916', '350231')).toThrow('invalid name or date');
});

test('the portrait follows the feature points of the facial record', () => {
  const image = hexToBytes('FFD8FFD9');

  expect(extractPortrait(encodePortraitGroup(image, 3))).toEqual(image);
});
