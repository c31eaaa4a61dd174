/**
 * The front of the old nüfus cüzdanı: a table whose rows hold the series and number, national ID,
 * surname, given names and the parents' names, each after its label. The birth date comes last.
 */
import { findMaxBy, getQuantile, sortBy } from '../arrays';
import { getReliability } from '../fields';
import { encloseBoxes, getCenterOffset, getStartOffset } from '../geometry';
import type { Photo } from '../inference/photo';
import { mayBeCovered } from '../quality';
import { locateMatches, type Page } from '../recognition/page';
import { readPrintedName } from '../recognition/printedNames';
import {
  DATE_PATTERN,
  NATIONAL_ID_PATTERN,
  readPrintedDate,
  readPrintedNationalId,
  readPrintedValue,
} from '../recognition/printedValues';
import type { Line } from '../recognition/readLine';
import type { FieldReading, FieldReadings, TextBox } from '../types';
import { hasKeyword } from './keywords';

const CARD_KEYWORDS = ['NUFUS', 'CUZDANI', 'NUFUSCUZDANI', 'BABA', 'BABAADI'];
const SERIES_PATTERN = /\S{1,2} ?[\dO]{2}(?=[ .-]|$)/;
const NUMBER_PATTERN = /\d(?:\.?\d){4,6}(?=[ .-]*$)/;
/** Matches a line's text after its label, if the two were detected as one line. */
const NAME_PATTERN =
  /(?<=^(?:SOY|BABA ?|ANA ?)?AD[Iİl] ).+|^(?!(?:SOY|BABA ?|ANA ?)?AD[Iİl](?: |$)).+/;
/** Too low to confirm a name, and high enough to accept the photo. */
const COVERED_NAME_CONFIDENCE = 0.6;

async function readSerialNumber(
  page: Page,
  nationalId: TextBox
): Promise<FieldReading | undefined> {
  const rowAbove = page.boxes.filter((box) => {
    const rowOffset = getCenterOffset(nationalId, box).y / nationalId.height;
    return rowOffset < -1.2 && rowOffset > -6;
  });
  const lines = await page.readLines(sortBy(rowAbove, (box) => getStartOffset(nationalId, box).x));
  const [numberBox] = locateMatches(lines, NUMBER_PATTERN);
  if (!numberBox) return undefined;
  const isBeforeNumber = (box: TextBox) => getStartOffset(numberBox, box).x < -2 * box.height;
  const seriesBox =
    locateMatches(lines, SERIES_PATTERN).find(isBeforeNumber) ??
    findMaxBy(lines.map(({ box }) => box).filter(isBeforeNumber), (box) => box.height);
  if (!seriesBox) return undefined;

  const series = await readPrintedValue(page.photo, seriesBox, 'a99');
  const number = await readPrintedValue(page.photo, numberBox, '999999');
  if (!series || !number) return undefined;
  return {
    value: series.value + number.value,
    confidence: Math.min(series.confidence, number.confidence),
    isChecked: false,
    box: encloseBoxes([seriesBox, numberBox], numberBox.angle),
  };
}

/**
 * Returns the values in the first two rows under the national ID. A row that was not detected is
 * undefined.
 */
async function findNameBoxes(page: Page, nationalId: TextBox): Promise<(TextBox | undefined)[]> {
  const getDepth = (box: TextBox) => getStartOffset(nationalId, box).y;
  const column = page.boxes.filter((box) => {
    const { x, y } = getStartOffset(nationalId, box);
    return (
      y > nationalId.height &&
      y < 14 * nationalId.height &&
      x < nationalId.width / 2 &&
      x + box.width > nationalId.height
    );
  });
  const lines = await page.readLines(sortBy(column, getDepth));
  const values = locateMatches(
    lines.filter(({ box }) => box.height > 0.7 * nationalId.height),
    NAME_PATTERN
  );
  const depths = values.map(getDepth);
  const gaps = depths.map((depth, index) => depth - (depths[index - 1] ?? 0));
  const rowPitch = getQuantile(
    gaps.filter((gap) => gap > nationalId.height),
    0.3
  );
  return [1, 2].map((rowIndex) =>
    values.find((box) => Math.round(getDepth(box) / rowPitch) === rowIndex)
  );
}

/** Nothing else on this card would reveal a hidden letter. */
async function readName(photo: Photo, box: TextBox): Promise<FieldReading | undefined> {
  const reading = await readPrintedName(photo, box);
  if (!reading || !(await mayBeCovered(photo, box))) return reading;
  return { ...reading, confidence: Math.min(reading.confidence, COVERED_NAME_CONFIDENCE) };
}

function findBirthDate(lines: Line[], nationalId: TextBox): TextBox | undefined {
  const dates = locateMatches(lines, DATE_PATTERN);
  return dates.find((box) => {
    const { x, y } = getCenterOffset(nationalId, box);
    return y > 6 * nationalId.height && Math.abs(x) < 1.6 * nationalId.width;
  });
}

/** Returns undefined if `page` is not the front of an old card. */
export async function readLegacyCard(page: Page): Promise<FieldReadings | undefined> {
  const { photo } = page;
  const lines = await page.readLines(page.getValueBoxes());
  if (!lines.some(({ text }) => hasKeyword(text, CARD_KEYWORDS))) return undefined;

  const candidates: (FieldReading | undefined)[] = [];
  for (const box of locateMatches(lines, NATIONAL_ID_PATTERN)) {
    candidates.push(await readPrintedNationalId(photo, box));
  }
  const nationalId = findMaxBy(candidates, getReliability);
  if (!nationalId) return undefined;

  const [surname, givenNames] = await findNameBoxes(page, nationalId.box);
  const birthDate = findBirthDate(lines, nationalId.box);
  return {
    nationalId,
    surname: surname && (await readName(photo, surname)),
    givenNames: givenNames && (await readName(photo, givenNames)),
    birthDate: birthDate && (await readPrintedDate(photo, birthDate)),
    documentNumber: await readSerialNumber(page, nationalId.box),
  };
}
