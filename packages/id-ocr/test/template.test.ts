import { getText, restoreDigits } from '../src/recognition/ctc';
import { decodeTemplate, parseTemplate } from '../src/recognition/template';
import { createLattice, type Frame } from './lattices';

function decodeFrames(frames: Iterable<Frame>, pattern: string, tailCharacters = ''): string {
  return getText(decodeTemplate(createLattice(frames), parseTemplate(pattern), tailCharacters));
}

test('reads a lookalike as the kind of character that its position requires', () => {
  expect(decodeFrames('_0_O_I_', 'a99')).toBe('O01');
});

test('recovers a character that was less probable than the blank', () => {
  expect(decodeFrames(['1', '_', { _: 0.7, 2: 0.3 }, '_', '3', '_'], '999')).toBe('123');
});

test('splits a doubled digit that has no blank between its halves', () => {
  expect(decodeFrames(['4', { 4: 0.6, _: 0.4 }, '4', '7', '_'], '999')).toBe('447');
});

test('skips the separators of a date', () => {
  expect(decodeFrames('08.02.1984_', '99999999')).toBe('08021984');
});

test('continues after the template with the tail characters', () => {
  expect(decodeFrames('1_A_B_A_', '9', 'AB')).toBe('1ABA');
});

test('returns nothing when there are too few frames for the template', () => {
  expect(decodeFrames('12', '99999')).toBe('');
});

test('does not read one wide digit as both a digit and its lookalike letter', () => {
  expect(decodeFrames('_66_E_S_', '9a', 'ES')).toBe('6ES');
});

test.each([
  ['26O834', '260834'],
  ['2G.04.1B51', '26.04.1851'],
  ['SOYADI BOZ', 'SOYADI BOZ'],
])('restores the digits of %s as %s', (text, expected) => {
  expect(restoreDigits(text)).toBe(expected);
});
