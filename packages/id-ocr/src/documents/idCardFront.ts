/**
 * The front of the ID card. Its labels are too small to rely on, so fields are found by content and
 * position: one column holds the surname, given names, birth date, document number and expiry date.
 */
import { findMaxBy, sortBy } from '../arrays';
import { getStartOffset } from '../geometry';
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
import type { FieldReadings, TextBox } from '../types';
import { hasKeyword } from './keywords';

const DOCUMENT_NUMBER_PATTERN = /^\S[\dO]{2} ?\S ?[\dO]{4,5}(?![\d.])/;
const TITLE_KEYWORDS = ['KARTI', 'KIMLIKKARTI', 'CUMHURIYETIKIMLIKKARTI'];
const LABEL_KEYWORDS = ['SURNAME', 'TARIHI', 'BIRTH'];

interface Anchors {
  nationalId?: TextBox;
  birthDate?: TextBox;
  documentNumber?: TextBox;
  expiryDate?: TextBox;
}

/** Returns whether `lower` starts under `upper`, about `rowCount` rows down. */
function isRowsBelow(upper: TextBox, lower: TextBox, rowCount: number): boolean {
  const { x, y } = getStartOffset(upper, lower);
  const rowPitch = y / rowCount / upper.height;
  return rowPitch > 2 && rowPitch < 5 && Math.abs(x) < upper.height + 0.2 * y;
}

function locateAnchors(lines: Line[]): Anchors {
  const dates = locateMatches(lines, DATE_PATTERN);
  const otherLines = lines.filter(({ text }) => !DATE_PATTERN.test(text));
  const documentNumbers = locateMatches(otherLines, DOCUMENT_NUMBER_PATTERN);

  const columns: Anchors[] = [
    ...documentNumbers.map((documentNumber) => ({
      birthDate: dates.find((date) => isRowsBelow(date, documentNumber, 1)),
      documentNumber,
      expiryDate: dates.find((date) => isRowsBelow(documentNumber, date, 1)),
    })),
    ...dates.map((birthDate) => ({
      birthDate,
      expiryDate: dates.find((date) => isRowsBelow(birthDate, date, 2)),
    })),
  ];
  return addNationalId(findMaxBy(columns, countAnchors) ?? {}, otherLines);
}

/** Returns no anchors unless `column` has at least two. */
function addNationalId(column: Anchors, lines: Line[]): Anchors {
  const top = column.birthDate ?? column.documentNumber;
  if (!top || countAnchors(column) < 2) return {};
  const candidates = locateMatches(lines, NATIONAL_ID_PATTERN).filter(
    (box) => getStartOffset(top, box).y < -4 * top.height
  );
  const nationalId = findMaxBy(
    candidates,
    (box) => -Math.hypot(box.centerX - top.centerX, box.centerY - top.centerY)
  );
  return { ...column, nationalId };
}

function countAnchors(anchors: Anchors): number {
  return Object.values(anchors).filter(Boolean).length;
}

/**
 * For a blurred card: the dates and the document number are three evenly spaced lines of about one
 * length.
 */
function locateColumnByShape(lines: Line[]): Anchors {
  const findNext = (upper: Line) =>
    lines.find(
      ({ box }) =>
        isRowsBelow(upper.box, box, 1) &&
        Math.abs(box.width / upper.box.width - 1) < 0.2 &&
        Math.abs(box.height / upper.box.height - 1) < 0.2
    );
  for (const first of lines) {
    const second = findNext(first);
    const third = second && findNext(second);
    if (third && !findNext(third) && /(\d.*){8}/.test(first.text + second.text + third.text)) {
      return { birthDate: first.box, documentNumber: second.box, expiryDate: third.box };
    }
  }
  return {};
}

/** Reads lines until all four numeric fields are located. */
async function findAnchors(page: Page): Promise<Anchors> {
  const lines: Line[] = [];
  for (const box of page.getValueBoxes()) {
    lines.push(await page.readLine(box));
    if (countAnchors(locateAnchors(lines)) === 4) break;
  }
  const anchors = locateAnchors(lines);
  if (anchors.nationalId ?? anchors.documentNumber) return anchors;

  // Other documents have a column of dates too, so without either number the title must match.
  const column = countAnchors(anchors) > 0 ? anchors : locateColumnByShape(lines);
  const titles =
    countAnchors(column) > 0 ? await page.readLines(page.getProminentBoxes(12, 45)) : [];
  return titles.some(({ text }) => hasKeyword(text, TITLE_KEYWORDS))
    ? addNationalId(column, lines)
    : {};
}

function isLabel(text: string): boolean {
  const lowercaseCount = text.replace(/[^abd-hj-kmnp-rty]/g, '').length;
  return (
    (lowercaseCount >= 3 && lowercaseCount > 0.3 * text.length) || hasKeyword(text, LABEL_KEYWORDS)
  );
}

/**
 * Returns the value in row `rowIndex` of the column (0 is the surname), extrapolated from the
 * located rows.
 */
async function findColumnValue(
  page: Page,
  anchors: Anchors,
  rowIndex: number
): Promise<TextBox | undefined> {
  const located = [anchors.birthDate, anchors.documentNumber, anchors.expiryDate].flatMap(
    (box, index) => (box ? [{ box, rowIndex: index + 2 }] : [])
  );
  const [first] = located;
  const last = located.at(-1);
  if (!first || !last) return undefined;

  const span = getStartOffset(first.box, last.box);
  const rowPitch = span.y / (last.rowIndex - first.rowIndex);
  const getRowError = (box: TextBox) =>
    Math.abs(getStartOffset(first.box, box).y / rowPitch - (rowIndex - first.rowIndex));
  const candidates = page.boxes.filter((box) => {
    const { x, y } = getStartOffset(first.box, box);
    const indent = x - (span.x * y) / span.y;
    return getRowError(box) < 0.5 && indent > -rowPitch && indent < 1.5 * rowPitch;
  });

  for (const box of sortBy(
    candidates,
    (candidate) => getRowError(candidate) - candidate.height / first.box.height
  )) {
    const line = await page.readLine(box);
    if (line.box.height > 0.72 * Math.min(first.box.height, last.box.height) && !isLabel(line.text))
      return line.box;
  }
  return undefined;
}

/** Returns undefined if `page` does not have the layout of the ID card. */
export async function readIdCardFront(page: Page): Promise<FieldReadings | undefined> {
  const anchors = await findAnchors(page);
  if (countAnchors(anchors) === 0) return undefined;

  const { photo } = page;
  const options = { isRepeatedInMrz: true };
  const surname = await findColumnValue(page, anchors, 0);
  const givenNames = await findColumnValue(page, anchors, 1);
  const documentNumber = anchors.documentNumber ?? (await findColumnValue(page, anchors, 3));
  return {
    nationalId: anchors.nationalId && (await readPrintedNationalId(photo, anchors.nationalId)),
    surname: surname && (await readPrintedName(photo, surname, options)),
    givenNames: givenNames && (await readPrintedName(photo, givenNames, options)),
    birthDate: anchors.birthDate && (await readPrintedDate(photo, anchors.birthDate, options)),
    documentNumber:
      documentNumber && (await readPrintedValue(photo, documentNumber, 'a99a99999', options)),
    expiryDate: anchors.expiryDate && (await readPrintedDate(photo, anchors.expiryDate, options)),
  };
}
