/**
 * Names are read in two steps. Both recognizers vote on the letters without diacritics; then the
 * document recognizer, which alone knows them, decides for each letter whether it has one.
 */

import { LETTERS, type RecognizerName } from '../inference/models';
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

/** The Latin recognizer often loses spaces, so it votes only on the letters. */
function selectWinningName(documentVotes: Vote[], latinVotes: Vote[]): Vote | undefined {
  const removeSpaces = (text: string) => text.replace(/ /g, '');
  const letters = selectWinningVote(
    [...documentVotes, ...latinVotes].map((vote) => ({ ...vote, text: removeSpaces(vote.text) }))
  );
  if (!letters) return undefined;
  const spacing = selectWinningVote(
    documentVotes
      .filter(({ text }) => removeSpaces(text) === letters.text)
      .map(({ text }) => ({ text, confidence: 1 }))
  );
  if (!spacing) return { ...letters, text: latinVotes[0]?.text ?? letters.text };
  return { text: spacing.text, confidence: Math.min(letters.confidence, spacing.confidence) };
}

export async function readPrintedName(
  photo: Photo,
  box: TextBox,
  { isRepeatedInMrz = false }: Pick<ValueOptions, 'isRepeatedInMrz'> = {}
): Promise<FieldReading | undefined> {
  const lattices: Record<RecognizerName, Lattice[]> = {
    documentRecognizer: [],
    latinRecognizer: [],
  };
  let reading: FieldReading | undefined;
  for (const crops of CROP_ROUNDS) {
    for (const crop of crops) lattices[crop.recognizer].push(await recognizeBox(photo, box, crop));
    const folded = selectWinningName(
      lattices.documentRecognizer.map(decodeFoldedName),
      lattices.latinRecognizer.map(decodeFoldedName)
    );
    if (!folded) return undefined;
    const { text, confidence } = restoreDiacritics(folded.text, lattices.documentRecognizer);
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
