import { formatIsoDate } from '../dates';
import type { Photo } from '../inference/photo';
import { isValidNationalId } from '../nationalId';
import type { FieldReading, TextBox } from '../types';
import { type Crop, recognizeBox } from './crops';
import { getConfidence, getText } from './ctc';
import { decodeTemplate, parseTemplate } from './template';
import { countVotes, type Vote } from './voting';

const CROPS: Crop[] = [
  { recognizer: 'turkishRecognizer', heightRatio: 2.3, stretch: 1.3, sharpening: 3 },
  { recognizer: 'latinRecognizer', heightRatio: 1.8, stretch: 0.9, sharpening: 2 },
  { recognizer: 'latinRecognizer', heightRatio: 1.65, stretch: 1, sharpening: 4 },
  { recognizer: 'turkishRecognizer', heightRatio: 1.8, stretch: 1.1, sharpening: 4 },
];
const DECISIVE_CONFIDENCE = 0.95;
/** A template makes a value out of any text, at a confidence below this. */
const MINIMUM_CONFIDENCE = 0.05;

/** These tolerate a lost or misread character, since they only locate a value. */
export const NATIONAL_ID_PATTERN = /\d[\dOoIilSB ]{8,11}\d/;
export const DATE_PATTERN =
  /[\dO]{1,2}[./-] ?[\dO]{1,2}[./ -]{0,2}\d{3,4}|\d{2} ?\d{2}[./-]\d{4}|^\d{4} ?\d{4}$/;

interface ValueOptions {
  /** The value's checksum. */
  isValid?: (text: string) => boolean;
  /** If so, the MRZ takes the place of the second recognizer. */
  isRepeatedInMrz?: boolean;
}

/**
 * Reads `box` as the template `pattern`, until `isValid` accepts the text or both recognizers agree
 * on it.
 */
export async function readPrintedValue(
  photo: Photo,
  box: TextBox,
  pattern: string,
  { isValid, isRepeatedInMrz = false }: ValueOptions = {}
): Promise<FieldReading | undefined> {
  const votes: Vote[] = [];
  let winner: Vote | undefined;
  for (const crop of CROPS) {
    const glyphs = decodeTemplate(await recognizeBox(photo, box, crop), parseTemplate(pattern));
    const vote = { text: getText(glyphs), confidence: getConfidence(glyphs) };
    if (isValid?.(vote.text) && vote.confidence > 0.3)
      return { value: vote.text, confidence: vote.confidence, isChecked: true, box };
    votes.push(vote);
    winner = countVotes(votes);
    if ((isRepeatedInMrz || votes.length > 1) && winner && winner.confidence >= DECISIVE_CONFIDENCE)
      break;
  }
  if (!winner || winner.confidence < MINIMUM_CONFIDENCE) return undefined;
  return { value: winner.text, confidence: winner.confidence, isChecked: false, box };
}

export function readPrintedNationalId(photo: Photo, box: TextBox) {
  return readPrintedValue(photo, box, '99999999999', { isValid: isValidNationalId });
}

/** Reads a date printed as DD.MM.YYYY. */
export async function readPrintedDate(
  photo: Photo,
  box: TextBox,
  options?: ValueOptions
): Promise<FieldReading | undefined> {
  const reading = await readPrintedValue(photo, box, '99999999', options);
  if (!reading) return undefined;
  const digits = reading.value;
  const value = formatIsoDate(
    Number(digits.slice(4)),
    Number(digits.slice(2, 4)),
    Number(digits.slice(0, 2))
  );
  return value === undefined ? undefined : { ...reading, value };
}
