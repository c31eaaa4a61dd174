/** Random texts in the forms that documents use. They hold no real word or name. */
import type { Random, Range } from '../bench/specimens/random';
import { DIGITS, LETTERS } from '../src/inference/models';

/** These are labelled as their plain letters. */
export const FOREIGN_LETTERS = 'ÁÄÅÉÈĖÑČŠŽáäéè';
/** These are labelled as blank. */
export const IGNORED_PUNCTUATION = ":,'";

const CONSONANTS = `${'BCÇDFGĞHKLMNPRSŞTVYZ'.repeat(3)}JJQWX`;
const VOWELS = `${'AAEEIIİİOÖUÜ'.repeat(30)}ÂÂÂÂÎÛ`;

function repeatText(random: Random, counts: Range, createPart: () => string, separator = '') {
  return Array.from({ length: random.getInteger(counts) }, createPart).join(separator);
}

function createWord(random: Random): string {
  return repeatText(random, [1, 4], () =>
    [
      random.getBoolean(0.8) ? random.pickItem(CONSONANTS) : '',
      random.pickItem(random.getBoolean(0.02) ? FOREIGN_LETTERS.toUpperCase() : VOWELS),
      random.getBoolean(0.45) ? random.pickItem(CONSONANTS) : '',
    ].join('')
  );
}

function createLabelWord(random: Random): string {
  const word = createWord(random);
  const lowercase = word.toLocaleLowerCase('tr').replace(/[^a-zçğıöşüáäéè]/g, 'e');
  if (random.getBoolean(0.05)) return `(${lowercase})`;
  const ending = random.getBoolean(0.25)
    ? random.pickItem([' /', '/', '.', ...Array.from(IGNORED_PUNCTUATION)])
    : '';
  return (random.getBoolean(0.7) ? word.charAt(0) + lowercase.slice(1) : lowercase) + ending;
}

export function createLabel(random: Random): string {
  return repeatText(random, [2, 6], () => createLabelWord(random), ' ');
}

function createName(random: Random): string {
  const separator = random.getBoolean(0.9) ? ' ' : random.pickItem(['-', '.', '/', ' / ']);
  return repeatText(random, [1, 3], () => createWord(random), separator);
}

function createDate(random: Random): string {
  return [2, 2, 4].map((count) => random.getDigits(count)).join(random.pickItem('...../- '));
}

function createNumber(random: Random): string {
  return random.getDigits(random.getInteger([2, 12]));
}

function createCode(random: Random): string {
  return repeatText(random, [3, 10], () =>
    random.pickItem(random.getBoolean(0.35) ? LETTERS : DIGITS)
  );
}

export function createPrintedText(random: Random): string {
  const creators = [
    createName,
    createName,
    createName,
    createName,
    createDate,
    createNumber,
    createCode,
    createCode,
    createLabel,
  ];
  return random.pickItem(creators)(random);
}

export function createMrzText(random: Random): string {
  const createLetters = () => repeatText(random, [1, 9], () => random.pickItem(LETTERS));
  return repeatText(random, [2, 6], () => {
    const createField = random.pickItem([createLetters, createLetters, createNumber, createCode]);
    return createField(random) + '<'.repeat(random.pickItem([0, 0, 0, 1, 1, 2, 2, 3, 9]));
  });
}
