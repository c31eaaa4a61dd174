import { findMaxBy, getItem, sumBy } from '../arrays';
import { LETTERS } from '../inference/models';
import type { Lattice } from '../inference/photo';
import { decodeGreedily, getConfidence, getText, type Glyph, restrictLattice } from './ctc';
import { decodeTemplate } from './template';
import type { Vote } from './voting';

/** For each plain letter, its variants: a capital, followed by the other classes that show it. */
const VARIANTS: Partial<Record<string, string[]>> = {
  A: ['Aa', 'Â'],
  C: ['Cc', 'Çç'],
  G: ['Gg', 'Ğğ'],
  I: ['Iıl1', 'İi', 'Î'],
  O: ['Oo0', 'Öö'],
  S: ['Ss', 'Şş'],
  U: ['Uu', 'Üü', 'Û'],
};
/** Makes a letter that no crop recognized an even choice. */
const EVIDENCE_FLOOR = 0.003;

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

/** Returns a glyph for each character of `foldedName`. Greedy decoding is faster and usually fits. */
function alignName(lattice: Lattice, foldedName: string): Glyph[] {
  const glyphs = decodeGreedily(restrictLattice(lattice, `${LETTERS} `));
  return getText(glyphs).trimEnd() === foldedName
    ? glyphs
    : decodeTemplate(lattice, Array.from(foldedName));
}

/** Decides which letters of `foldedName` have a diacritic, from the `lattices` of its line. */
export function restoreDiacritics(foldedName: string, lattices: Lattice[]): Vote {
  const alignments = lattices
    .map((lattice) => ({ lattice, glyphs: alignName(lattice, foldedName) }))
    .filter(({ glyphs }) => glyphs.length > 0);

  const letters = Array.from(foldedName, (character, index) => {
    const variants = (VARIANTS[character] ?? []).map((classes) => ({
      character: classes.charAt(0),
      evidence:
        EVIDENCE_FLOOR +
        sumBy(alignments, ({ lattice, glyphs }) =>
          sumProbabilities(lattice, getItem(glyphs, index), classes)
        ),
    }));
    const best = findMaxBy(variants, ({ evidence }) => evidence);
    if (!best) return { character, confidence: 1 };
    const totalEvidence = sumBy(variants, ({ evidence }) => evidence);
    return { character: best.character, confidence: best.evidence / totalEvidence };
  });
  return { text: getText(letters), confidence: getConfidence(letters) };
}
