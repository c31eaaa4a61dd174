import { getItem, getQuantile, sumBy } from '../arrays';
import { getReliability } from '../fields';
import type { Photo } from '../inference/photo';
import {
  CLOSE_CROP,
  type Crop,
  DISTANT_CROP,
  NORMAL_CROP,
  recognizeBox,
} from '../recognition/crops';
import { getText } from '../recognition/ctc';
import type { FieldName, FieldReadings } from '../types';
import { type Cell, decodeRow, FILLER } from './decodeRow';
import type { MrzZone } from './findZone';
import { parseRows, repairRows } from './parseRows';

export interface MrzReading {
  lines: string[];
  fields: FieldReadings;
}

/** In characters. The detector often ends a row inside its first or last character. */
const EXTRA_MARGIN = 0.7;
const DECISIVE_RELIABILITY = 0.75;
const DATE_ROW_INDEX = 1;
/**
 * A reading that lost characters is no less confident of the others, so each one adds to its score.
 */
const SCORE_PER_CHARACTER = 0.04;

/** Text that is not an MRZ fits a template only with improbable characters. */
function fitsTemplate(row: Cell[]): boolean {
  const confidences = row.slice(0, row.length / 2).map(({ confidence }) => confidence);
  return getQuantile(confidences, 0.25) >= 0.3;
}

function countClearCharacters(row: Cell[]): number {
  return row.filter(({ character, confidence }) => character !== FILLER && confidence > 0.5).length;
}

/**
 * Reads each row once, then in other crops for as long as one of its fields is doubtful.
 * Returns undefined if `zone` holds other text.
 */
export async function readMrz(
  photo: Photo,
  zone: MrzZone,
  currentYear: number
): Promise<MrzReading | undefined> {
  const { format } = zone;
  const readRow = async (index: number, crop: Crop) => {
    const row = getItem(zone.rows, index);
    const lattice = await recognizeBox(
      photo,
      { ...row, width: row.width + EXTRA_MARGIN * row.height },
      crop
    );
    return decodeRow(lattice, getItem(format.rows, index), format.rowLength);
  };
  const getReliabilities = (rows: Cell[][], names: FieldName[]) => {
    const fields = parseRows(rows, zone, currentYear);
    const isTurkish = fields.nationality?.value === 'TUR';
    return names
      .filter((name) => name !== 'nationalId' || isTurkish)
      .map((name) => getReliability(fields[name]));
  };

  let dateRow = await readRow(DATE_ROW_INDEX, NORMAL_CROP);
  if (!fitsTemplate(dateRow)) dateRow = await readRow(DATE_ROW_INDEX, DISTANT_CROP);
  if (!fitsTemplate(dateRow)) return undefined;

  let rows: Cell[][] = [];
  for (const index of format.rows.keys()) {
    rows.push(index === DATE_ROW_INDEX ? dateRow : await readRow(index, NORMAL_CROP));
  }
  rows = repairRows(rows);

  for (const [index, { fieldNames }] of format.rows.entries()) {
    const getScore = (candidate: Cell[][]) =>
      sumBy(getReliabilities(candidate, fieldNames), Number) +
      SCORE_PER_CHARACTER * countClearCharacters(getItem(candidate, index));
    for (const crop of [DISTANT_CROP, CLOSE_CROP]) {
      if (Math.min(...getReliabilities(rows, fieldNames)) >= DECISIVE_RELIABILITY) break;
      const retriedRow = await readRow(index, crop);
      const candidate = repairRows(
        rows.map((row, rowIndex) => (rowIndex === index ? retriedRow : row))
      );
      if (getScore(candidate) > getScore(rows)) rows = candidate;
    }
  }
  return { lines: rows.map(getText), fields: parseRows(rows, zone, currentYear) };
}
