/**
 * Names are read in two steps. Both recognizers vote on the letters without diacritics; then the
 * Turkish one, which alone knows ÇĞİÖŞÜ, decides for each letter whether it has a diacritic.
 */

import { sliceBox } from '../geometry';
import { LETTERS } from '../inference/models';
import type { Lattice, Photo } from '../inference/photo';
import type { FieldReading, TextBox } from '../types';
import { type Crop, recognizeBox } from './crops';
import { decodeGreedily, getConfidence, getText, restrictLattice } from './ctc';
import { restoreDiacritics } from './diacritics';
import { countVotes, type Vote } from './voting';

const NAME_CHARACTERS = `${LETTERS} -`;

const CROP_ROUNDS: Crop[][] = [
  [
    { recognizer: 'latinRecognizer', heightRatio: 2, stretch: 1.15, sharpening: 1 },
    { recognizer: 'turkishRecognizer', heightRatio: 2.5, stretch: 1.3, sharpening: 2.5 },
    { recognizer: 'turkishRecognizer', heightRatio: 1.8, stretch: 1.1, sharpening: 3 },
  ],
  [
    { recognizer: 'latinRecognizer', heightRatio: 1.7, stretch: 1.15, sharpening: 3 },
    { recognizer: 'turkishRecognizer', heightRatio: 2.1, stretch: 1.1, sharpening: 4 },
    { recognizer: 'turkishRecognizer', heightRatio: 2.8, stretch: 1.35, sharpening: 2 },
    { recognizer: 'turkishRecognizer', heightRatio: 2.2, stretch: 1.3, sharpening: 2 },
  ],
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
function countNameVotes(votes: Vote[]): Vote | undefined {
  const removeSpaces = (text: string) => text.replace(/ /g, '');
  const letters = countVotes(votes.map((vote) => ({ ...vote, text: removeSpaces(vote.text) })));
  if (!letters) return undefined;
  const spacings = votes
    .filter(({ text }) => removeSpaces(text) === letters.text)
    .map(({ text }) => ({
      text,
      confidence: /^\S{2,}( \S{2,})+$/.test(text) ? SPACED_VOTE_WEIGHT : 1,
    }));
  return { ...letters, text: countVotes(spacings)?.text ?? letters.text };
}

export async function readPrintedName(
  photo: Photo,
  box: TextBox
): Promise<FieldReading | undefined> {
  // The Turkish recognizer invents a first letter when the line starts with a wide margin.
  const trimmedBox = sliceBox(box, (0.3 * box.height) / box.width, 1);
  const votes: Vote[] = [];
  const turkishLattices: Lattice[] = [];
  let reading: FieldReading | undefined;
  for (const crops of CROP_ROUNDS) {
    for (const crop of crops) {
      const lattice = await recognizeBox(
        photo,
        crop.recognizer === 'turkishRecognizer' ? trimmedBox : box,
        crop
      );
      votes.push(decodeFoldedName(lattice));
      if (crop.recognizer === 'turkishRecognizer') turkishLattices.push(lattice);
    }
    const folded = countNameVotes(votes);
    if (!folded) return undefined;
    const { text, confidence } = await restoreDiacritics(
      photo,
      trimmedBox,
      folded.text,
      turkishLattices
    );
    reading = {
      value: text,
      confidence: Math.min(confidence, folded.confidence),
      isChecked: false,
      box,
    };
    if (reading.confidence >= DECISIVE_CONFIDENCE) break;
  }
  return reading;
}
