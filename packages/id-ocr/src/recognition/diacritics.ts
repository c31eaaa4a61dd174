import { getItem, getQuantile, sumBy } from '../arrays';
import { getAspectRatio, moveBox } from '../geometry';
import type { Lattice, Photo } from '../inference/photo';
import type { TextBox } from '../types';
import { getCropRegion } from './crops';
import { getConfidence, getText, type Glyph } from './ctc';
import { decodeTemplate } from './template';
import type { Vote } from './voting';

/** For each letter that can take a diacritic, the classes that show it without and with one. */
const DIACRITIC_CLASSES: Partial<Record<string, { plain: string; marked: string }>> = {
  C: { plain: 'Cc', marked: 'Çç' },
  G: { plain: 'Gg', marked: 'Ğğ' },
  I: { plain: 'Iıl1', marked: 'İi' },
  O: { plain: 'Oo0', marked: 'Öö' },
  S: { plain: 'Ss', marked: 'Şş' },
  U: { plain: 'Uu', marked: 'Üü' },
};
/** Makes a letter that no crop recognized an even choice. */
const EVIDENCE_FLOOR = 0.003;

const COLUMNS_PER_HEIGHT = 16;
const DOT_SEARCH_RADIUS = 5;
/** The darkness, relative to a stroke, from which a spot over the line counts as a dot. */
const DOT_DARKNESS = 0.2;

function sumProbabilities(
  { alphabet, probabilities }: Lattice,
  glyph: Glyph,
  characters: string
): number {
  let sum = 0;
  for (let frame = glyph.startFrame; frame < glyph.endFrame; frame++) {
    for (const character of characters) {
      sum += getItem(probabilities, frame * alphabet.length + alphabet.indexOf(character));
    }
  }
  return sum;
}

/**
 * Returns, column by column, how much darker the strip over the line is than the strip under it,
 * relative to a stroke. Blur spreads a stem equally into both strips, so only marks remain.
 */
async function measureMarks(photo: Photo, box: TextBox): Promise<number[]> {
  const region = getCropRegion(box, 1);
  const columnCount = Math.round(COLUMNS_PER_HEIGHT * getAspectRatio(region));
  const sampleStrip = async (offset: number, height: number) => {
    const strip = { ...moveBox(region, 0, offset * box.height), height: height * box.height };
    const { data } = (await photo.sampleRegion(strip, columnCount, 3)).pixels;
    return Array.from({ length: columnCount }, (_, column) =>
      sumBy([0, 1, 2], (row) => getItem(data, row * columnCount + column))
    );
  };
  const over = await sampleStrip(-0.69, 0.25);
  const middle = await sampleStrip(0, 0.75);
  const under = await sampleStrip(0.69, 0.25);

  const strokes = middle.map(
    (value, column) => Math.max(getItem(over, column), getItem(under, column)) - value
  );
  const strokeDarkness = Math.max(getQuantile(strokes, 0.85), Number.EPSILON);
  const differences = under.map((value, column) => value - getItem(over, column));
  const background = getQuantile(differences, 0.4);
  return differences.map((difference) => (difference - background) / strokeDarkness);
}

/**
 * The recognizer learned vowel harmony and adds a dot to I wherever Turkish would usually have one.
 * A visibly absent dot weighs heavily against that; a dark spot little, as it may be a neighbour's
 * mark.
 */
function getDotOdds(marks: number[], position: number): number {
  const column = Math.round(position * marks.length);
  const darkness = getQuantile(
    marks.slice(Math.max(0, column - DOT_SEARCH_RADIUS), column + DOT_SEARCH_RADIUS),
    0.9
  );
  return Math.exp(Math.max(-4.5, Math.min(1, 45 * (darkness - DOT_DARKNESS))));
}

/** A blurred breve spreads over the vowels beside it. No word starts with Ğ. */
function getNeighbourOdds(foldedName: string, index: number): number {
  const mayHaveBreve = (neighbour: number) => neighbour > 0 && foldedName[neighbour] === 'G';
  return /[OU]/.test(foldedName.charAt(index)) &&
    (mayHaveBreve(index - 1) || mayHaveBreve(index + 1))
    ? 0.25
    : 1;
}

/**
 * Decides which letters of `foldedName` have a diacritic, from the Turkish recognizer's `lattices`
 * of `box`.
 */
export async function restoreDiacritics(
  photo: Photo,
  box: TextBox,
  foldedName: string,
  lattices: Lattice[]
): Promise<Vote> {
  const marks = foldedName.includes('I') ? await measureMarks(photo, box) : [];
  const alignments = lattices
    .map((lattice) => ({ lattice, glyphs: decodeTemplate(lattice, Array.from(foldedName)) }))
    .filter(({ glyphs }) => glyphs.length > 0);

  const letters = Array.from(foldedName, (character, index) => {
    const classes = DIACRITIC_CLASSES[character];
    if (!classes) return { character, confidence: 1 };
    const getEvidence = (characters: string) =>
      EVIDENCE_FLOOR +
      sumBy(alignments, ({ lattice, glyphs }) =>
        sumProbabilities(lattice, getItem(glyphs, index), characters)
      );
    const position = getQuantile(
      alignments.map(({ glyphs }) => getItem(glyphs, index).position),
      0.5
    );
    const plain = getEvidence(classes.plain);
    const marked =
      getEvidence(classes.marked) *
      (character === 'I' ? getDotOdds(marks, position) : getNeighbourOdds(foldedName, index));
    return {
      character: marked > plain ? classes.marked.charAt(0) : character,
      confidence: Math.max(plain, marked) / (plain + marked),
    };
  });
  return { text: getText(letters), confidence: getConfidence(letters) };
}
