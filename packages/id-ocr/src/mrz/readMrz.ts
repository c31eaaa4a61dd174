import { getItem } from '../arrays';
import { getReliability } from '../fields';
import type { Photo } from '../inference/photo';
import { type Crop, recognizeBox } from '../recognition/crops';
import { getText } from '../recognition/ctc';
import type { FieldName, FieldReadings } from '../types';
import { type Cell, decodeRow } from './decodeRow';
import type { MrzZone } from './findZone';
import { parseRows, repairRows } from './parseRows';

export interface MrzReading {
  lines: string[];
  fields: FieldReadings;
}

const FIRST_CROP: Crop = { recognizer: 'latinRecognizer', heightRatio: 1.6, stretch: 0.8 };
const RETRY_CROPS: Crop[] = [
  { recognizer: 'latinRecognizer', heightRatio: 1.4, stretch: 0.9 },
  { recognizer: 'latinRecognizer', heightRatio: 1.9, stretch: 1.05 },
];
const DECISIVE_RELIABILITY = 0.8;

/** Reads each row once, then again in other crops for as long as one of its fields fails its check. */
export async function readMrz(
  photo: Photo,
  zone: MrzZone,
  currentYear: number
): Promise<MrzReading> {
  const { format } = zone;
  const readRow = async (index: number, crop: Crop) => {
    const lattice = await recognizeBox(photo, getItem(zone.rows, index), crop);
    return decodeRow(lattice, getItem(format.rows, index), format.rowLength);
  };
  const getReliabilities = (rows: Cell[][], names: FieldName[]) => {
    const fields = parseRows(rows, zone, currentYear);
    const isTurkish = fields.nationality?.value === 'TUR';
    return names
      .filter((name) => name !== 'nationalId' || isTurkish)
      .map((name) => getReliability(fields[name]));
  };

  let rows: Cell[][] = [];
  for (const index of format.rows.keys()) rows.push(await readRow(index, FIRST_CROP));
  rows = repairRows(rows);

  for (const [index, { fieldNames }] of format.rows.entries()) {
    const getScore = (candidate: Cell[][]) =>
      getReliabilities(candidate, fieldNames).reduce((sum, value) => sum + value);
    for (const crop of RETRY_CROPS) {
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
