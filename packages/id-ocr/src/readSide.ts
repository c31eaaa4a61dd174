import { getChipAccessValues } from './chipAccess';
import { detectDetailedLines, findTextBlocks, type TextBlock } from './detection/textBlocks';
import { type PageReading, readPage } from './documents/readPage';
import { getReliability, mergeFieldReadings, REQUIRED_FIELDS } from './fields';
import type { Photo } from './inference/photo';
import { diagnoseQuality } from './quality';
import { Page } from './recognition/page';
import type { DocumentSide, SideResult } from './types';

const RELIABLE_THRESHOLD = 0.55;
const LEGIBLE_THRESHOLD = 0.25;
const MIN_LEGIBLE_FIELD_COUNT = 2;

function countFields(
  { kind, printedFields, mrzFields }: PageReading,
  minimumReliability: number
): number {
  const fields = mergeFieldReadings(printedFields, mrzFields);
  return REQUIRED_FIELDS[kind].filter((name) => getReliability(fields[name]) >= minimumReliability)
    .length;
}

function isComplete(reading: PageReading): boolean {
  // The fronts of foreign cards have no common layout; their fields come from the back.
  if (reading.kind === 'foreign_card' && reading.side === 'front') return true;
  if (reading.mrzLines && !getChipAccessValues(reading)) return false;
  return countFields(reading, RELIABLE_THRESHOLD) === REQUIRED_FIELDS[reading.kind].length;
}

function isLegible(reading: PageReading): boolean {
  return isComplete(reading) || countFields(reading, LEGIBLE_THRESHOLD) >= MIN_LEGIBLE_FIELD_COUNT;
}

/** Reads the block again with a finer detection, and keeps the best of both readings. */
async function improveReading(
  photo: Photo,
  block: TextBlock,
  first: PageReading,
  currentYear: number
): Promise<PageReading> {
  const boxes = await detectDetailedLines(photo, block.region);
  const second = await readPage(new Page(photo, boxes), currentYear);
  if (!second) return first;
  const getScore = (reading: PageReading) =>
    countFields(reading, RELIABLE_THRESHOLD) + countFields(reading, LEGIBLE_THRESHOLD);
  const better = getScore(second) > getScore(first) ? second : first;
  if (second.kind !== first.kind || second.side !== first.side) return better;
  return {
    ...better,
    printedFields: mergeFieldReadings(first.printedFields, second.printedFields),
    mrzFields: mergeFieldReadings(first.mrzFields, second.mrzFields),
  };
}

/** Returns the first block that is recognized as a document, with its reading. */
async function findDocument(photo: Photo, side: DocumentSide, currentYear: number) {
  for await (const block of findTextBlocks(photo)) {
    const reading = await readPage(new Page(photo, block.boxes), currentYear);
    if (!reading) continue;
    const isSettled = reading.side === side ? isComplete(reading) : isLegible(reading);
    return {
      block,
      reading: isSettled ? reading : await improveReading(photo, block, reading, currentYear),
    };
  }
  return undefined;
}

export async function readSide(
  photo: Photo,
  side: DocumentSide,
  currentYear: number
): Promise<SideResult> {
  const document = await findDocument(photo, side, currentYear);
  if (!document) {
    // Where no document was found, a highlight may be any bright object.
    const problem = await diagnoseQuality(photo, photo.bounds);
    return {
      status: 'rejected',
      problem: problem === undefined || problem === 'glare' ? 'no_card' : problem,
    };
  }

  const { block, reading } = document;
  if (reading.side !== side) return { status: 'rejected', problem: 'wrong_side' };
  if (isComplete(reading)) return { status: 'read', reading: { ...reading, isComplete: true } };

  const qualityProblem = await diagnoseQuality(photo, block.region);
  return isLegible(reading)
    ? { status: 'read', reading: { ...reading, isComplete: false, qualityProblem } }
    : { status: 'rejected', problem: qualityProblem ?? 'illegible' };
}
