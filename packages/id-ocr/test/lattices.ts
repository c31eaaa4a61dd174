import { ALPHABETS, BLANK } from '../src/inference/models';
import type { Lattice } from '../src/inference/photo';

/** A certain character, or the probabilities of several. */
export type Frame = string | Record<string, number>;

export function createLattice(frames: Iterable<Frame>): Lattice {
  const alphabet = ALPHABETS.latinRecognizer;
  const values = Array.from(frames).flatMap((frame) => {
    const probabilities = typeof frame === 'string' ? { [frame]: 1 } : frame;
    return Array.from(alphabet, (character) => probabilities[character] ?? 0);
  });
  return { alphabet, probabilities: Float32Array.from(values) };
}

/** Spaces `characters` evenly, with a blank after each and a margin, as in a row of the MRZ. */
export function createRowLattice(characters: Iterable<Frame>): Lattice {
  return createLattice([
    BLANK,
    BLANK,
    ...Array.from(characters).flatMap((frame) => [frame, BLANK]),
    BLANK,
  ]);
}
