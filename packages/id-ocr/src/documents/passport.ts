/**
 * A passport's printed zone differs by country, so its values are found by their similarity to the
 * MRZ.
 */
import { sortBy } from '../arrays';
import { getAspectRatio, getCenterOffset } from '../geometry';
import type { Page } from '../recognition/page';
import { readPrintedName } from '../recognition/printedNames';
import { readPrintedValue } from '../recognition/printedValues';
import { foldName, getSimilarity } from '../text';
import type { FieldReading, FieldReadings, TextBox } from '../types';

const MIN_SIMILARITY = 0.55;
const DECISIVE_SIMILARITY = 0.8;

async function findPrintedCopy(
  page: Page,
  mrzField: FieldReading | undefined
): Promise<TextBox | undefined> {
  if (!mrzField) return undefined;
  const { length } = mrzField.value;
  const candidates = page
    .getProminentBoxes(0.4 * length, 2 * length + 2)
    .filter((box) => getCenterOffset(mrzField.box, box).y < -mrzField.box.height);
  const getShapeError = (box: TextBox) =>
    Math.abs(Math.log(getAspectRatio(box) / length)) - Math.log(box.height);

  let best: { box?: TextBox; similarity: number } = { similarity: MIN_SIMILARITY };
  for (const candidate of sortBy(candidates, getShapeError)) {
    const { box, text } = await page.readLine(candidate);
    const similarity = getSimilarity(foldName(text), mrzField.value);
    if (similarity > best.similarity) best = { box, similarity };
    if (similarity >= DECISIVE_SIMILARITY) break;
  }
  return best.box;
}

/**
 * Reads the printed copies of the fields that the MRZ's check digits cannot confirm by themselves.
 */
export async function readPassportPrint(
  page: Page,
  mrzFields: FieldReadings
): Promise<FieldReadings> {
  const isTurkish = mrzFields.issuingState?.value === 'TUR';
  const options = { isRepeatedInMrz: true };
  const readName = async (mrzField: FieldReading | undefined) => {
    const box = await findPrintedCopy(page, mrzField);
    const reading = box && (await readPrintedName(page.photo, box, options));
    // The recognizer would mistake the accents of other languages for Turkish ones.
    return reading && !isTurkish ? { ...reading, value: foldName(reading.value) } : reading;
  };

  const numberBox = await findPrintedCopy(page, mrzFields.documentNumber);
  const numberPattern =
    mrzFields.documentNumber?.value.replace(/\d/g, '9').replace(/[A-Z]/g, 'a') ?? '';
  return {
    surname: await readName(mrzFields.surname),
    givenNames: await readName(mrzFields.givenNames),
    documentNumber:
      numberBox && (await readPrintedValue(page.photo, numberBox, numberPattern, options)),
  };
}
