import { findMaxBy, getItem, sumBy } from '../arrays';
import { DIGITS, LETTERS } from '../inference/models';
import type { Lattice } from '../inference/photo';
import {
  createGlyph,
  getBestClasses,
  getText,
  type Glyph,
  restrictLattice,
} from '../recognition/ctc';
import { decodeTemplate } from '../recognition/template';
import { endsWithCheckDigit, isNameRow, type RowFormat } from './formats';

/** One character position of a row. A restored filler has no `peak`. */
export type Cell = Pick<Glyph, 'character' | 'confidence'> & Partial<Pick<Glyph, 'peak'>>;

export const FILLER = '<';
/** The log-probability that a general template must gain to be preferred to a Turkish one. */
const GENERAL_TEMPLATE_PENALTY = 5;

function createFillers(count: number, confidence = 1): Cell[] {
  return Array.from({ length: count }, () => ({ character: FILLER, confidence }));
}

/**
 * Fillers are thin, and the first characters to vanish in a reflection. The typeface is monospaced,
 * so their number follows from the distance between the characters around them. The first
 * `fixedCount` glyphs are kept.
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
    // Two glyphs within one pitch are one character, recognized twice.
    const isRepeat = measuredCount < -0.5;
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

function restrictToDigit(cell: Cell): Cell {
  if (!cell.peak) return cell;
  const digits = restrictLattice(cell.peak, DIGITS);
  return createGlyph(digits, getItem(getBestClasses(digits, 1), 0).classIndex, 0, 1);
}

/**
 * Returns exactly `rowLength` cells, each restricted to the characters that its position permits.
 */
export function decodeRow(lattice: Lattice, format: RowFormat, rowLength: number): Cell[] {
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

  const { glyphs } = best;
  const cells = restoreFillers(glyphs, best.template.length, rowLength);
  if (hasName) return padNameRow(cells, best.template.length - 1, rowLength);
  const row = padDataRow(cells, rowLength, glyphs.at(-1)?.character === FILLER);
  if (!endsWithCheckDigit(format)) return row;
  return [...row.slice(0, -1), restrictToDigit(getItem(row, rowLength - 1))];
}
