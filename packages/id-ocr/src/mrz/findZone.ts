import { findMaxBy, getItem, getQuantile, sortBy } from '../arrays';
import { fitBox } from '../detection/fitBox';
import {
  encloseBoxes,
  getAspectRatio,
  getCenterOffset,
  getStartOffset,
  moveBox,
  sliceBox,
} from '../geometry';
import type { Page } from '../recognition/page';
import type { Line } from '../recognition/readLine';
import type { TextBox } from '../types';
import { type MrzFormat, TD1, TD3 } from './formats';

export interface MrzZone {
  format: MrzFormat;
  rows: TextBox[];
}

/** A reflection can split a row, so half a row is a candidate too. */
const MIN_ROW_ASPECT_RATIO = 12;
const MAX_CANDIDATE_COUNT = 4;
/** The date row has at least 15 digits, of which the quick reading may lose most. */
const MIN_DIGIT_COUNT = 5;
const MIN_TD3_TEXT_LENGTH = 26;

/** Returns the row directly above (`direction` -1) or below (1) `row`. */
function findAdjacentRow(boxes: TextBox[], row: TextBox, direction: -1 | 1): TextBox | undefined {
  const candidates = boxes.filter((box) => {
    const { x, y } = getStartOffset(row, box);
    const spacing = (direction * y) / row.width;
    return (
      spacing > 0.025 &&
      spacing < 0.13 &&
      Math.abs(x) < 0.25 * row.width &&
      box.width > 0.25 * row.width
    );
  });
  return findMaxBy(candidates, (box) => -Math.abs(box.width - row.width));
}

/** Returns the distance between the characters of `line`, in pixels. */
function measurePitch({ characters }: Line): number {
  const positions = characters.filter(({ character }) => character !== ' ').map(({ x }) => x);
  const spans = positions
    .slice(4, 20)
    .map((position, index) => position - getItem(positions, index));
  return getQuantile(spans, 0.5) / 4;
}

/**
 * Lengthens `row` to `width` if it is clearly shorter, as when its trailing fillers were not
 * detected.
 */
function extendRow(row: TextBox, width: number): TextBox {
  return row.width < 0.85 * width ? sliceBox(row, 0, width / row.width) : row;
}

/**
 * Gives a row the extent of the whole zone, since the detector can lose fillers and faint
 * characters.
 */
async function fitRows(page: Page, format: MrzFormat, detectedRows: TextBox[]): Promise<TextBox[]> {
  const rows: TextBox[] = [];
  for (const detectedRow of detectedRows) {
    const pitch = encloseBoxes(detectedRows, detectedRow.angle).width / format.rowLength;
    const row = await fitBox(page.photo, { ...detectedRow, height: 0.8 * pitch });
    const zone = encloseBoxes(detectedRows, row.angle);
    // OCR-B capitals are about as tall as the character pitch.
    rows.push({
      ...moveBox(row, getCenterOffset(row, zone).x, 0),
      width: zone.width,
      height: pitch,
    });
  }
  return rows;
}

/**
 * Yields each long row with digits, which may be the row of the dates, together with its
 * neighbours.
 */
export async function* findMrzZones(page: Page): AsyncGenerator<MrzZone> {
  const candidates = page.boxes
    .filter((box) => getAspectRatio(box) >= MIN_ROW_ASPECT_RATIO)
    .flatMap((row) => {
      const above = findAdjacentRow(page.boxes, row, -1);
      return above ? [{ above, row, below: findAdjacentRow(page.boxes, row, 1) }] : [];
    });
  const widestFirst = sortBy(
    candidates,
    ({ above, row, below }) => -(above.width + row.width + (below?.width ?? 0))
  );

  for (const { above, row, below } of widestFirst.slice(0, MAX_CANDIDATE_COUNT)) {
    const line = await page.readLine({ ...row, height: Math.max(row.height, row.width / 45) });
    const text = line.text.replace(/[ .]/g, '');
    if (text.replace(/\D/g, '').length < MIN_DIGIT_COUNT) continue;
    const pitch = measurePitch(line);
    if (below && text.length < TD3.rowLength) {
      yield {
        format: TD1,
        rows: await fitRows(page, TD1, [above, extendRow(line.box, TD1.rowLength * pitch), below]),
      };
    }
    if (text.length >= MIN_TD3_TEXT_LENGTH) {
      yield {
        format: TD3,
        rows: await fitRows(page, TD3, [above, extendRow(line.box, TD3.rowLength * pitch)]),
      };
    }
  }
}
