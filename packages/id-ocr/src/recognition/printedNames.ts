/**
 * Names are read in two steps. Both recognizers vote on the letters without diacritics; then the
 * Turkish one, which alone knows ÇĞİÖŞÜ, decides for each letter whether it has a diacritic.
 */
import { getItem, sumBy } from '../arrays';
import { LETTERS } from '../inference/models';
import type { Lattice, Photo } from '../inference/photo';
import type { FieldReading, TextBox } from '../types';
import { type Crop, recognizeBox } from './crops';
import { decodeGreedily, getConfidence, getText, type Glyph, restrictLattice } from './ctc';
import { decodeTemplate } from './template';
import { countVotes, type Vote } from './voting';

const NAME_CHARACTERS = `${LETTERS} -`;

const CROP_ROUNDS: Crop[][] = [
  [
    { recognizer: 'latinRecognizer', heightRatio: 1.8, stretch: 1.1 },
    { recognizer: 'turkishRecognizer', heightRatio: 1.8, stretch: 1.1 },
    { recognizer: 'turkishRecognizer', heightRatio: 2.1, stretch: 1.3 },
  ],
  [
    { recognizer: 'latinRecognizer', heightRatio: 1.5, stretch: 1.3 },
    { recognizer: 'turkishRecognizer', heightRatio: 1.65, stretch: 1.3 },
    { recognizer: 'turkishRecognizer', heightRatio: 1.95, stretch: 1 },
    { recognizer: 'turkishRecognizer', heightRatio: 1.9, stretch: 1.5 },
  ],
];
const DECISIVE_CONFIDENCE = 0.95;

/** For each letter that can take a diacritic, the classes that show it without and with one. */
const DIACRITIC_CLASSES: Partial<Record<string, { plain: string; marked: string }>> = {
  C: { plain: 'Cc', marked: 'Çç' },
  G: { plain: 'Gg', marked: 'Ğğ' },
  I: { plain: 'Iıl1', marked: 'İi' },
  O: { plain: 'Oo0', marked: 'Öö' },
  S: { plain: 'Ss', marked: 'Şş' },
  U: { plain: 'Uu', marked: 'Üü' },
};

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

function sumProbabilities(
  { alphabet, probabilities }: Lattice,
  glyph: Glyph,
  characters: string
): number {
  let sum = 0;
  for (let frame = glyph.startFrame; frame < glyph.endFrame; frame++) {
    for (const character of characters)
      sum += getItem(probabilities, frame * alphabet.length + alphabet.indexOf(character));
  }
  return sum;
}

function restoreDiacritics(foldedName: string, lattices: Lattice[]): Vote {
  const alignments = lattices
    .map((lattice) => ({ lattice, glyphs: decodeTemplate(lattice, Array.from(foldedName)) }))
    .filter(({ glyphs }) => glyphs.length > 0);
  const letters = Array.from(foldedName, (character, index) => {
    const classes = DIACRITIC_CLASSES[character];
    if (!classes) return { character, confidence: 1 };
    const getEvidence = (characters: string) =>
      Number.EPSILON +
      sumBy(alignments, ({ lattice, glyphs }) =>
        sumProbabilities(lattice, getItem(glyphs, index), characters)
      );
    const plain = getEvidence(classes.plain);
    const marked = getEvidence(classes.marked);
    return {
      character: marked > plain ? classes.marked.charAt(0) : character,
      confidence: Math.max(plain, marked) / (plain + marked),
    };
  });
  return { text: getText(letters), confidence: getConfidence(letters) };
}

export async function readPrintedName(
  photo: Photo,
  box: TextBox
): Promise<FieldReading | undefined> {
  const votes: Vote[] = [];
  const turkishLattices: Lattice[] = [];
  let reading: FieldReading | undefined;
  for (const crops of CROP_ROUNDS) {
    for (const crop of crops) {
      const lattice = await recognizeBox(photo, box, crop);
      votes.push(decodeFoldedName(lattice));
      if (crop.recognizer === 'turkishRecognizer') turkishLattices.push(lattice);
    }
    const folded = countVotes(votes);
    if (!folded) return undefined;
    const { text, confidence } = restoreDiacritics(folded.text, turkishLattices);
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
