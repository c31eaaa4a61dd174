import { findMaxBy, getItem, sumBy } from '../arrays';
import { DIGITS, LETTERS } from '../inference/models';
import type { Lattice } from '../inference/photo';
import { getText, type Glyph } from '../recognition/ctc';
import { decodeTemplate } from '../recognition/template';
import { isNameRow, type RowFormat } from './formats';

/** One character position of a row. A restored filler has no `peak`. */
export type Cell = Pick<Glyph, 'character' | 'confidence'> & Partial<Pick<Glyph, 'peak'>>;

export const FILLER = '<';
const FILLER_PRIOR = 2.5;
const FILLER_LOOKALIKES = 'ACEKLRS';
const CLEAR_LETTER_CONFIDENCE = 0.75;
/** The log-probability that a general template must gain to be preferred to a Turkish one. */
const GENERAL_TEMPLATE_PENALTY = 5;

/**
 * The recognizer was trained on text in which the filler is rare, and takes a blurred one for K or
 * C.
 */
function boostFillers({ alphabet, probabilities }: Lattice): Lattice {
  const boosted = probabilities.slice();
  const fillerClass = alphabet.indexOf(FILLER);
  for (let start = 0; start < boosted.length; start += alphabet.length) {
    const frame = boosted.subarray(start, start + alphabet.length);
    const probability = getItem(frame, fillerClass);
    if (probability < 0.01 || getItem(frame, 0) > 0.5) continue;
    frame[fillerClass] = FILLER_PRIOR * probability;
    frame.set(frame.map((value) => value / (1 + (FILLER_PRIOR - 1) * probability)));
  }
  return { alphabet, probabilities: boosted };
}

/**
 * After the first `fixedCount` glyphs, takes a doubtful lookalike between fillers or other such
 * lookalikes for a filler.
 */
function correctFillerRuns(glyphs: Glyph[], fixedCount: number): Glyph[] {
  const mayBeFiller = (glyph: Glyph | undefined) =>
    glyph === undefined ||
    glyph.character === FILLER ||
    (FILLER_LOOKALIKES.includes(glyph.character) && glyph.confidence < CLEAR_LETTER_CONFIDENCE);
  return glyphs.map((glyph, index) => {
    const isFiller =
      index >= fixedCount && [-1, 0, 1].every((offset) => mayBeFiller(glyphs[index + offset]));
    return isFiller ? { ...glyph, character: FILLER } : glyph;
  });
}

function createFillers(count: number, confidence = 1): Cell[] {
  return Array.from({ length: count }, () => ({ character: FILLER, confidence }));
}

/**
 * The recognizer miscounts repeated fillers. The typeface is monospaced, so their number follows
 * from the distance between the characters around them. The first `fixedCount` glyphs are kept.
 */
function restoreFillers(glyphs: Glyph[], fixedCount: number, rowLength: number): Cell[] {
  const cells: Cell[] = glyphs.slice(0, fixedCount);
  // The crop has a margin of almost a character on each side.
  const pitch = 1 / (rowLength + 1.3);
  let previousIndex = fixedCount - 1;
  glyphs.forEach((glyph, index) => {
    if (index < fixedCount || glyph.character === FILLER) return;
    const measuredCount = (glyph.position - getItem(glyphs, previousIndex).position) / pitch - 1;
    const recognizedCount = index - previousIndex - 1;
    // Two equal glyphs within one pitch are one character, recognized twice.
    const isRepeat =
      measuredCount < -0.4 && glyph.character === getItem(glyphs, previousIndex).character;
    previousIndex = index;
    if (isRepeat) return;
    const count =
      Math.abs(measuredCount - recognizedCount) < 0.75
        ? recognizedCount
        : Math.round(measuredCount);
    // A gap in which no filler was recognized may hide a lost letter.
    cells.push(...createFillers(count, recognizedCount === 0 ? 0.3 : 1), glyph);
  });
  return cells;
}

/** A name has one run of fillers, its separator. Whatever follows another is a misread filler. */
function padNameRow(cells: Cell[], nameStart: number, rowLength: number): Cell[] {
  const name = /^(?:<?[A-Z])*(?:<<?(?:<[A-Z]+)+)?/.exec(getText(cells.slice(nameStart)))?.[0] ?? '';
  return [...cells.slice(0, nameStart + name.length), ...createFillers(rowLength)].slice(
    0,
    rowLength
  );
}

/**
 * Pads a row that ends with fillers; in any other, resizes the last run of fillers so that the row
 * has its length.
 */
function padDataRow(cells: Cell[], rowLength: number, endsWithFiller: boolean): Cell[] {
  const runEnd = cells.map(({ character }) => character).lastIndexOf(FILLER) + 1;
  const isRightAligned =
    !endsWithFiller && runEnd > rowLength / 2 + 2 && cells.length >= rowLength - 2;
  const ending = isRightAligned ? cells.slice(runEnd) : [];
  const beginning = [...cells.slice(0, cells.length - ending.length), ...createFillers(rowLength)];
  return [...beginning.slice(0, rowLength - ending.length), ...ending].slice(0, rowLength);
}

/**
 * Returns exactly `rowLength` cells, each restricted to the characters that its position permits.
 */
export function decodeRow(recognized: Lattice, format: RowFormat, rowLength: number): Cell[] {
  const lattice = boostFillers(recognized);
  const hasName = isNameRow(format);
  const tailCharacters = LETTERS + FILLER + (hasName ? '' : DIGITS);
  const decodings = format.templates
    .map((template, index) => ({
      template,
      penalty: index * GENERAL_TEMPLATE_PENALTY,
      glyphs: decodeTemplate(lattice, template, tailCharacters),
    }))
    .filter(({ glyphs }) => glyphs.length > 0);
  const best = findMaxBy(
    decodings,
    ({ glyphs, penalty }) => sumBy(glyphs, ({ confidence }) => Math.log(confidence)) - penalty
  );
  if (!best) return createFillers(rowLength, 0);

  const glyphs = correctFillerRuns(best.glyphs, best.template.length);
  const cells = restoreFillers(glyphs, best.template.length, rowLength);
  if (hasName) return padNameRow(cells, best.template.length - 1, rowLength);
  return padDataRow(cells, rowLength, glyphs.at(-1)?.character === FILLER);
}
