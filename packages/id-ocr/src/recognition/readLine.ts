import { fitBox } from '../detection/fitBox';
import { sliceBox } from '../geometry';
import type { Photo } from '../inference/photo';
import type { TextBox } from '../types';
import { getCropRegion, NORMAL_CROP, recognizeBox } from './crops';
import { decodeGreedily, getText } from './ctc';

export interface LineCharacter {
  character: string;
  confidence: number;
  /** The distance of the character's centre from the start of the line's box, in pixels. */
  x: number;
}

/** A quick, unconstrained reading of a line: good enough to tell which field it holds. */
export interface Line {
  box: TextBox;
  text: string;
  characters: LineCharacter[];
}

/** These lengths are in capital heights. */
const SEARCH_MARGIN = 1.5;
const CHARACTER_RADIUS = 0.5;
const MAX_LETTER_DISTANCE = 1.3;
const MAX_WORD_DISTANCE = 1.8;

const MIN_CONTINUATION_CONFIDENCE = 0.4;
const MAX_EXTENSION_COUNT = 6;

async function recognizeCharacters(photo: Photo, box: TextBox, margin: number) {
  const widened = { ...box, width: box.width + 2 * margin * box.height };
  const { width } = getCropRegion(widened, 1);
  return decodeGreedily(await recognizeBox(photo, widened, NORMAL_CROP)).map(
    ({ character, confidence, position }): LineCharacter => ({
      character,
      confidence,
      x: (position - 0.5) * width + box.width / 2,
    })
  );
}

/** Returns the `x` of the last of the `outer` characters that continue a line that ends at `endX`. */
function followLine(outer: LineCharacter[], endX: number, maxDistance: number): number {
  let lastX = endX;
  for (const { character, confidence, x } of outer) {
    if (Math.abs(x - lastX) > maxDistance) break;
    if (confidence >= MIN_CONTINUATION_CONFIDENCE && !' ./-()'.includes(character)) lastX = x;
  }
  return lastX;
}

/** Returns the range of `x` that holds `box` and the characters that continue its line. */
function findLineExtent(box: TextBox, characters: LineCharacter[]) {
  const inner = characters.filter(
    ({ character, x }) => character !== ' ' && x >= 0 && x <= box.width
  );
  const [first] = inner;
  const last = inner.at(-1);
  if (!first || !last) return { start: 0, end: box.width };

  // A word on the left is more often a label than a part of the value.
  const before = characters.filter(({ x }) => x < 0).reverse();
  const firstX = followLine(before, first.x, MAX_LETTER_DISTANCE * box.height);
  const after = characters.filter(({ x }) => x > box.width);
  const lastX = followLine(after, last.x, MAX_WORD_DISTANCE * box.height);
  const radius = CHARACTER_RADIUS * box.height;
  return {
    start: firstX < 0 ? firstX - radius : 0,
    end: lastX > box.width ? lastX + radius : box.width,
  };
}

/**
 * Reads `detectedBox` and lengthens it for as long as its text continues, since the detector loses
 * characters that a reflection has made faint.
 */
export async function readLine(photo: Photo, detectedBox: TextBox): Promise<Line> {
  let box = await fitBox(photo, detectedBox);
  let characters = await recognizeCharacters(photo, box, SEARCH_MARGIN);
  for (let count = 1; count <= MAX_EXTENSION_COUNT; count++) {
    const { start, end } = findLineExtent(box, characters);
    if (start === 0 && end === box.width) break;
    box = sliceBox(box, start / box.width, end / box.width);
    characters = await recognizeCharacters(photo, box, (count + 1) * SEARCH_MARGIN);
  }
  const { width } = box;
  const inner = characters.filter(({ x }) => x >= 0 && x <= width);
  return { box, text: getText(inner), characters: inner };
}
