import { CLASS_COUNT, INVERTED_CLASS } from '../scripts/models/documentNetwork';
import { ALPHABETS, DOCUMENT_FRAME_WIDTH } from '../src/inference/models';
import { CANVAS_WIDTH } from './canvas';
import type { PlacedCharacter } from './typesetting';

export const FRAME_COUNT = CANVAS_WIDTH / DOCUMENT_FRAME_WIDTH;
const BLANK_CLASS = 0;
const ALPHABET = ALPHABETS.documentRecognizer;

function getClassIndex(character: string): number {
  const label = ALPHABET.includes(character) ? character : character.normalize('NFD').charAt(0);
  return Math.max(BLANK_CLASS, ALPHABET.indexOf(label));
}

/**
 * Returns the classes that each frame may show. The frame at a character's centre must show that
 * character, the next nearest one may, and every other frame is blank.
 */
export function labelFrames(characters: PlacedCharacter[], isInverted: boolean): number[][] {
  const frames = Array.from({ length: FRAME_COUNT }, () => [BLANK_CLASS]);
  const labels = characters
    .filter(({ character }) => !isInverted || character !== ' ')
    .map(({ character, centerX }) => ({
      classIndex: isInverted ? INVERTED_CLASS : getClassIndex(character),
      position: (isInverted ? CANVAS_WIDTH - centerX : centerX) / DOCUMENT_FRAME_WIDTH,
    }))
    .filter(({ position }) => position >= 0 && position < FRAME_COUNT);

  labels.forEach(({ classIndex, position }, index) => {
    const frame = Math.floor(position) + (position % 1 < 0.5 ? -1 : 1);
    // Decoding merges equal neighbours unless a blank frame separates them.
    const hasEqualNeighbour = [labels[index - 1], labels[index + 1]].some(
      (other) => other?.classIndex === classIndex && Math.abs(other.position - frame - 0.5) < 2
    );
    if (!hasEqualNeighbour) frames[frame]?.push(classIndex);
  });
  for (const { classIndex, position } of labels) frames[Math.floor(position)] = [classIndex];
  return frames;
}

/** Returns [frames, classes], with 1 for each class that a frame may show. */
export function encodeLabels(frames: number[][]): Float32Array {
  const allowedClasses = new Float32Array(FRAME_COUNT * CLASS_COUNT);
  frames.forEach((classIndexes, frame) => {
    for (const classIndex of classIndexes) allowedClasses[frame * CLASS_COUNT + classIndex] = 1;
  });
  return allowedClasses;
}
