import { formatIsoDate } from '../dates';
import type { Photo } from '../inference/photo';
import { isValidNationalId } from '../nationalId';
import type { FieldReading, TextBox } from '../types';
import { CLOSE_CROP, DISTANT_CROP, LATIN_CROP, NORMAL_CROP, recognizeBox } from './crops';
import { getConfidence, getText } from './ctc';
import { decodeTemplate, parseTemplate } from './template';
import { selectWinningVote, type Vote } from './voting';

const CROPS = [NORMAL_CROP, LATIN_CROP, CLOSE_CROP, DISTANT_CROP];
const DECISIVE_CONFIDENCE = 0.95;
/** A template makes a value out of any text, at a confidence below this. */
const MIN_CONFIDENCE = 0.05;

/** These tolerate a lost or misread character, since they only locate a value. */
export const NATIONAL_ID_PATTERN = /\d(?:[ .]?[\dO]){7,10}[ .]?\d/;
export const DATE_PATTERN =
  /\w?[\dO][./-] ?[\dO]\w{0,2}?[./ -]{0,2}\d{3,4}(?!\d)|\d{2} ?\d{2}[./-]\d{4}|^\d{4} ?\d{4}$/;

export interface ValueOptions {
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
    winner = selectWinningVote(votes);
    if ((isRepeatedInMrz || votes.length > 1) && winner && winner.confidence >= DECISIVE_CONFIDENCE)
      break;
  }
  if (!winner || winner.confidence < MIN_CONFIDENCE) return undefined;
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
