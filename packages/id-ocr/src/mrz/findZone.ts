import { findMaxBy, sortBy } from '../arrays';
import { fitBox } from '../detection/fitBox';
import {
  encloseBoxes,
  getAspectRatio,
  getCenterOffset,
  getStartOffset,
  moveBox,
} from '../geometry';
import type { Page } from '../recognition/page';
import type { TextBox } from '../types';
import { type MrzFormat, TD1, TD3 } from './formats';

export interface MrzZone {
  format: MrzFormat;
  rows: TextBox[];
}

const MINIMUM_ROW_ASPECT_RATIO = 18;
const MAXIMUM_CANDIDATE_COUNT = 5;
/** Two dates with their check digits around the sex: the second row of both formats. Tolerates misread digits. */
const DATES_PATTERN = /[\dODIilSBZG]{5,7}[^\d]?[\dODIilSBZG]{6,}/;

/** Returns the row directly above (`direction` -1) or below (1) `row`. */
function findAdjacentRow(boxes: TextBox[], row: TextBox, direction: -1 | 1): TextBox | undefined {
  const candidates = boxes.filter((box) => {
    const { x, y } = getStartOffset(row, box);
    const spacing = (direction * y) / row.width;
    return (
      spacing > 0.025 &&
      spacing < 0.09 &&
      Math.abs(x) < 0.25 * row.width &&
      box.width > 0.25 * row.width
    );
  });
  return findMaxBy(candidates, (box) => -Math.abs(box.width - row.width));
}

/** Gives a row the extent of the whole zone, since the detector can lose fillers and faint characters. */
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

/** Finds the row that holds the dates, and returns it with its neighbours. */
export async function findMrzZone(page: Page): Promise<MrzZone | undefined> {
  const candidates = page.boxes
    .filter((box) => getAspectRatio(box) >= MINIMUM_ROW_ASPECT_RATIO)
    .flatMap((row) => {
      const above = findAdjacentRow(page.boxes, row, -1);
      return above ? [{ above, row, below: findAdjacentRow(page.boxes, row, 1) }] : [];
    });
  const widestFirst = sortBy(
    candidates,
    ({ above, row, below }) => -(above.width + row.width + (below?.width ?? 0))
  );

  for (const { above, row, below } of widestFirst.slice(0, MAXIMUM_CANDIDATE_COUNT)) {
    const line = await page.readLine({ ...row, height: Math.max(row.height, row.width / 45) });
    const text = line.text.replace(/[ .]/g, '');
    const dates = DATES_PATTERN.exec(text);
    if (!dates || text.replace(/\D/g, '').length < 9) continue;
    const isCardRow = dates.index < 3 && text.length < 37;
    if (isCardRow && below)
      return { format: TD1, rows: await fitRows(page, TD1, [above, row, below]) };
    if (!isCardRow && /\d/.test(text.slice(18, 26)))
      return { format: TD3, rows: await fitRows(page, TD3, [above, row]) };
  }
  return undefined;
}
