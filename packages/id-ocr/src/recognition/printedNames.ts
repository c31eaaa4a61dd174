/**
 * Names are read in two steps. Both recognizers vote on the letters without diacritics; then the
 * document recognizer, which alone knows them, decides for each letter whether it has one.
 */

import { LETTERS } from '../inference/models';
import type { Lattice, Photo } from '../inference/photo';
import type { FieldReading, TextBox } from '../types';
import { CLOSE_CROP, DISTANT_CROP, LATIN_CROP, NORMAL_CROP, recognizeBox } from './crops';
import { decodeGreedily, getConfidence, getText, restrictLattice } from './ctc';
import { restoreDiacritics } from './diacritics';
import type { ValueOptions } from './printedValues';
import { selectWinningVote, type Vote } from './voting';

const NAME_CHARACTERS = `${LETTERS} -`;

const CROP_ROUNDS = [
  [NORMAL_CROP, CLOSE_CROP],
  [DISTANT_CROP, LATIN_CROP],
];
const DECISIVE_CONFIDENCE = 0.9;
const SPACED_VOTE_WEIGHT = 3;

function decodeFoldedName(lattice: Lattice): Vote {
  const glyphs = decodeGreedily(restrictLattice(lattice, NAME_CHARACTERS));
  const text = getText(glyphs)
    .replace(/^[ -]+|[ -]+$/g, '')
    .replace(/ +/g, ' ');
  return {
    text,
    confidence: getConfidence(glyphs.filter(({ character }) => LETTERS.includes(character))),
  };
}

/**
 * Recognizers lose spaces far more often than they invent them, so letters and spacing are voted
 * separately.
 */
function selectWinningName(votes: Vote[]): Vote | undefined {
  const removeSpaces = (text: string) => text.replace(/ /g, '');
  const letters = selectWinningVote(
    votes.map((vote) => ({ ...vote, text: removeSpaces(vote.text) }))
  );
  if (!letters) return undefined;
  const spacings = votes
    .filter(({ text }) => removeSpaces(text) === letters.text)
    .map(({ text }) => ({
      text,
      confidence: /^\S{2,}( \S{2,})+$/.test(text) ? SPACED_VOTE_WEIGHT : 1,
    }));
  return { ...letters, text: selectWinningVote(spacings)?.text ?? letters.text };
}

export async function readPrintedName(
  photo: Photo,
  box: TextBox,
  { isRepeatedInMrz = false }: Pick<ValueOptions, 'isRepeatedInMrz'> = {}
): Promise<FieldReading | undefined> {
  const votes: Vote[] = [];
  const latticesWithDiacritics: Lattice[] = [];
  let reading: FieldReading | undefined;
  for (const crops of CROP_ROUNDS) {
    for (const crop of crops) {
      const lattice = await recognizeBox(photo, box, crop);
      votes.push(decodeFoldedName(lattice));
      if (crop.recognizer === 'documentRecognizer') latticesWithDiacritics.push(lattice);
    }
    const folded = selectWinningName(votes);
    if (!folded) return undefined;
    const { text, confidence } = restoreDiacritics(folded.text, latticesWithDiacritics);
    reading = {
      value: text,
      confidence: Math.min(confidence, folded.confidence),
      isChecked: false,
      box,
    };
    if (isRepeatedInMrz && reading.confidence >= DECISIVE_CONFIDENCE) break;
  }
  return reading;
}
