/** Decoding of connectionist temporal classification (CTC) output. */
import { getItem } from '../arrays';
import { BLANK } from '../inference/models';
import type { Lattice } from '../inference/photo';
import { foldName } from '../text';

export interface Glyph {
  character: string;
  confidence: number;
  /** The glyph's centre as a fraction of the recognized region's width. */
  position: number;
  startFrame: number;
  endFrame: number;
  /** The frame in which the character is most probable. */
  peak: Lattice;
}

const NEGLIGIBLE_PROBABILITY = 0.001;

/** The characters that a recognized one may stand for, most likely first. */
const LOOKALIKES: Partial<Record<string, string>> = {
  ...{ 0: 'O', 1: 'I', 2: 'Z', 5: 'S', 6: 'G', 8: 'B' },
  ...{ O: '0', D: '0', Q: '0', I: '1', İ: 'I1', Z: '2', S: '5', G: '6', B: '8' },
  ...{ o: 'O0', i: 'I1', ı: 'I1', l: 'I1', s: 'S5', z: 'Z2' },
  ...{ ' ': BLANK, '.': BLANK, '-': BLANK, '/': BLANK },
};

/** Replaces each letter beside a digit with the digit that it resembles, if there is one. */
export function restoreDigits(text: string): string {
  return text.replace(
    /(?<=\d)\D|\D(?=\d|\.\d)/g,
    (character) => LOOKALIKES[character]?.match(/\d/)?.[0] ?? character
  );
}

export function getFrameCount({ alphabet, probabilities }: Lattice): number {
  return probabilities.length / alphabet.length;
}

export function getText(glyphs: Pick<Glyph, 'character'>[]): string {
  return glyphs.map(({ character }) => character).join('');
}

export function getConfidence(glyphs: Pick<Glyph, 'confidence'>[]): number {
  return glyphs.length === 0 ? 0 : Math.min(...glyphs.map(({ confidence }) => confidence));
}

const classMappings = new Map<string, number[]>();

/** Returns the class of `target` that each class of `source` is credited to, or -1 for none. */
function getClassMapping(source: string, target: string): number[] {
  const key = `${source}\n${target}`;
  const mapping =
    classMappings.get(key) ??
    Array.from(source, (character) => {
      const readings = character + (LOOKALIKES[character] ?? foldName(character));
      const classIndexes = Array.from(readings, (reading) => target.indexOf(reading));
      return classIndexes.find((classIndex) => classIndex >= 0) ?? -1;
    });
  classMappings.set(key, mapping);
  return mapping;
}

/**
 * Keeps only `characters`, crediting each with the probability of its excluded lookalikes and
 * variants.
 */
export function restrictLattice(lattice: Lattice, characters: string): Lattice {
  const alphabet = BLANK + characters;
  const mapping = getClassMapping(lattice.alphabet, alphabet);
  const frameCount = getFrameCount(lattice);
  const probabilities = new Float32Array(frameCount * alphabet.length);
  for (let frame = 0; frame < frameCount; frame++) {
    // Most frames are certainly blank, which is the first class, so their loop ends at once.
    let remainder = 1;
    for (let source = 0; source < mapping.length && remainder > NEGLIGIBLE_PROBABILITY; source++) {
      const probability = lattice.probabilities[frame * mapping.length + source] ?? 0;
      const target = mapping[source] ?? -1;
      remainder -= probability;
      if (target < 0) continue;
      const index = frame * alphabet.length + target;
      probabilities[index] = (probabilities[index] ?? 0) + probability;
    }
  }
  return { alphabet, probabilities };
}

/** Returns the most probable class of each frame, among the classes from `firstClass` on. */
export function getBestClasses(
  lattice: Lattice,
  firstClass = 0
): { classIndex: number; probability: number }[] {
  const { probabilities } = lattice;
  const classCount = lattice.alphabet.length;
  return Array.from({ length: getFrameCount(lattice) }, (_, frame) => {
    let best = { classIndex: firstClass, probability: 0 };
    for (let classIndex = firstClass; classIndex < classCount; classIndex++) {
      const probability = probabilities[frame * classCount + classIndex] ?? 0;
      // A frame's probabilities sum to at most 1, so no later class can exceed this one.
      if (probability > 0.5) return { classIndex, probability };
      if (probability > best.probability) best = { classIndex, probability };
    }
    return best;
  });
}

/**
 * Returns the glyph of class `classIndex` that spans the frames from `startFrame` to before
 * `endFrame`.
 */
export function createGlyph(
  lattice: Lattice,
  classIndex: number,
  startFrame: number,
  endFrame: number
): Glyph {
  const { alphabet, probabilities } = lattice;
  const getProbability = (frame: number) =>
    getItem(probabilities, frame * alphabet.length + classIndex);
  let peakFrame = startFrame;
  for (let frame = startFrame + 1; frame < endFrame; frame++) {
    if (getProbability(frame) > getProbability(peakFrame)) peakFrame = frame;
  }
  return {
    character: alphabet.charAt(classIndex),
    confidence: getProbability(peakFrame),
    position: (startFrame + endFrame) / 2 / getFrameCount(lattice),
    startFrame,
    endFrame,
    peak: {
      alphabet,
      probabilities: probabilities.subarray(
        peakFrame * alphabet.length,
        (peakFrame + 1) * alphabet.length
      ),
    },
  };
}

/** Decodes the most probable class of each frame from `firstFrame` on. */
export function decodeGreedily(lattice: Lattice, firstFrame = 0): Glyph[] {
  const classes = getBestClasses(lattice).map(({ classIndex }) => classIndex);
  const glyphs: Glyph[] = [];
  let startFrame = firstFrame;
  for (let frame = firstFrame + 1; frame <= classes.length; frame++) {
    const classIndex = getItem(classes, startFrame);
    if (classes[frame] === classIndex) continue;
    if (classIndex !== 0) glyphs.push(createGlyph(lattice, classIndex, startFrame, frame));
    startFrame = frame;
  }
  return glyphs;
}
