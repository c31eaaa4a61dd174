import { getItem } from '../arrays';
import { DIGITS, LETTERS } from '../inference/models';
import type { Lattice } from '../inference/photo';
import { createGlyph, decodeGreedily, getBestClasses, type Glyph, restrictLattice } from './ctc';

/** For each position of a text, the characters that it may hold. */
export type Template = string[];

const PLACEHOLDERS: Partial<Record<string, string>> = {
  9: DIGITS,
  a: LETTERS,
  c: `${DIGITS}<`,
  n: `${LETTERS}<`,
  s: 'FM<',
  x: `${DIGITS}${LETTERS}<`,
};

/** Expands the `PLACEHOLDERS` in `pattern`. Any other character stands for itself. */
export function parseTemplate(pattern: string): Template {
  return Array.from(pattern, (character) => PLACEHOLDERS[character] ?? character);
}

const UNREACHABLE_SCORE = -Infinity;

interface Emission {
  character: string;
  classIndex: number;
  score: number;
}

interface State {
  lattice: Lattice;
  /** What the state emits in each frame. */
  emissions: Emission[];
}

function createState(lattice: Lattice, firstClass: number): State {
  const emissions = getBestClasses(lattice, firstClass).map(({ classIndex, probability }) => ({
    character: lattice.alphabet.charAt(classIndex),
    classIndex,
    score: Math.log(probability + 1e-9),
  }));
  return { lattice, emissions };
}

/**
 * Returns the Viterbi path: one index into `states` per frame. Odd states are characters, even ones
 * optional blanks. `recognizedClasses` is each frame's most probable class without the template.
 */
function findBestPath(states: State[], recognizedClasses: number[]): number[] {
  const frameCount = recognizedClasses.length;
  const predecessors = new Uint16Array(frameCount * states.length);
  const scores = states.map((_, index): number => (index === 0 ? 0 : UNREACHABLE_SCORE));
  const characters = states.map(() => '');

  for (let frame = 0; frame < frameCount; frame++) {
    // Otherwise a 6 that spans two frames could fill both a digit's slot and, as G, a letter's.
    const isSameGlyph = recognizedClasses[frame] === recognizedClasses[frame - 1];
    // Going backwards, each state reads its predecessors before they are overwritten.
    for (let index = states.length - 1; index >= 0; index--) {
      const emission = states[index]?.emissions[frame];
      if (!emission) throw new RangeError(`state ${index} has no emission in frame ${frame}`);
      const isBlank = index % 2 === 0;
      // CTC merges equal neighbours: a character continues only as itself, and repeats only
      // after a blank.
      const canStay = isBlank || characters[index] === emission.character;
      const canSkipBlank =
        !isBlank && !isSameGlyph && index > 1 && characters[index - 2] !== emission.character;
      const stayScore = canStay ? (scores[index] ?? UNREACHABLE_SCORE) : UNREACHABLE_SCORE;
      const stepScore = index > 0 ? (scores[index - 1] ?? UNREACHABLE_SCORE) : UNREACHABLE_SCORE;
      const skipScore = canSkipBlank ? (scores[index - 2] ?? UNREACHABLE_SCORE) : UNREACHABLE_SCORE;
      const bestScore = Math.max(stayScore, stepScore, skipScore);
      let predecessor = index;
      if (bestScore > stayScore) predecessor = bestScore === stepScore ? index - 1 : index - 2;
      predecessors[frame * states.length + index] = predecessor;
      scores[index] = bestScore + emission.score;
      characters[index] = emission.character;
    }
  }

  const path = [states.length - 1];
  for (let frame = frameCount - 1; frame > 0; frame--) {
    path.unshift(getItem(predecessors, frame * states.length + getItem(path, 0)));
  }
  return path;
}

/**
 * Decodes the most probable text that starts with `template` and continues with any number of
 * `tailCharacters`. Returns no glyphs if the lattice has too few frames for the template.
 */
export function decodeTemplate(lattice: Lattice, template: Template, tailCharacters = ''): Glyph[] {
  const recognizedClasses = getBestClasses(lattice).map(({ classIndex }) => classIndex);
  const blank = createState(restrictLattice(lattice, ''), 0);
  const tail = createState(restrictLattice(lattice, tailCharacters), 0);
  const statesByCharacters = new Map<string, State>();
  const slots = template.map((characters) => {
    const state =
      statesByCharacters.get(characters) ?? createState(restrictLattice(lattice, characters), 1);
    statesByCharacters.set(characters, state);
    return state;
  });

  const path = findBestPath([...slots.flatMap((slot) => [blank, slot]), tail], recognizedClasses);
  if (getItem(path, 0) > 1) return [];
  const glyphs = slots.map((slot, index) => {
    const startFrame = path.indexOf(2 * index + 1);
    const endFrame = path.lastIndexOf(2 * index + 1) + 1;
    return createGlyph(
      slot.lattice,
      getItem(slot.emissions, startFrame).classIndex,
      startFrame,
      endFrame
    );
  });
  return [...glyphs, ...decodeGreedily(tail.lattice, path.indexOf(2 * slots.length))];
}
