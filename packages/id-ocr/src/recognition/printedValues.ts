import { formatIsoDate } from '../dates';
import type { Photo } from '../inference/photo';
import { isValidNationalId } from '../nationalId';
import type { FieldReading, TextBox } from '../types';
import { type Crop, recognizeBox } from './crops';
import { getConfidence, getText } from './ctc';
import { decodeTemplate, parseTemplate } from './template';
import { countVotes, type Vote } from './voting';

const CROPS: Crop[] = [
  { recognizer: 'turkishRecognizer', heightRatio: 1.6, stretch: 1.1 },
  { recognizer: 'latinRecognizer', heightRatio: 1.7, stretch: 1 },
  { recognizer: 'latinRecognizer', heightRatio: 1.45, stretch: 1.15 },
  { recognizer: 'latinRecognizer', heightRatio: 2, stretch: 1.3 },
];
const DECISIVE_CONFIDENCE = 0.9;

/** These tolerate a lost or misread character, since they only locate a value. */
export const NATIONAL_ID_PATTERN = /\d[\dOoIilSB ]{8,11}\d/;
export const DATE_PATTERN = /[\dO]{1,2}[./-] ?[\dO]{1,2}[./ -]{0,2}\d{3,4}|\d{2} ?\d{2}[./-]\d{4}/;

/** Reads `box` as the template `pattern`, until `isValid` accepts the text or both recognizers agree on it. */
export async function readPrintedValue(
  photo: Photo,
  box: TextBox,
  pattern: string,
  isValid: (text: string) => boolean = () => false
): Promise<FieldReading | undefined> {
  const votes: Vote[] = [];
  let winner: Vote | undefined;
  for (const crop of CROPS) {
    const glyphs = decodeTemplate(await recognizeBox(photo, box, crop), parseTemplate(pattern));
    const vote = { text: getText(glyphs), confidence: getConfidence(glyphs) };
    if (isValid(vote.text) && vote.confidence > 0.3)
      return { value: vote.text, confidence: vote.confidence, isChecked: true, box };
    votes.push(vote);
    winner = countVotes(votes);
    if (votes.length > 1 && winner && winner.confidence >= DECISIVE_CONFIDENCE) break;
  }
  return winner && { value: winner.text, confidence: winner.confidence, isChecked: false, box };
}

export function readPrintedNationalId(photo: Photo, box: TextBox) {
  return readPrintedValue(photo, box, '99999999999', isValidNationalId);
}

/** Reads a date printed as DD.MM.YYYY. */
export async function readPrintedDate(
  photo: Photo,
  box: TextBox
): Promise<FieldReading | undefined> {
  const reading = await readPrintedValue(photo, box, '99999999');
  if (!reading) return undefined;
  const digits = reading.value;
  const value = formatIsoDate(
    Number(digits.slice(4)),
    Number(digits.slice(2, 4)),
    Number(digits.slice(0, 2))
  );
  return value === undefined ? undefined : { ...reading, value };
}
