import { type Details, type FieldName as MrzFieldName, parse, type Range, states } from 'mrz';

import { getItem, sortBy } from '../arrays';
import { parseMrzDate } from '../dates';
import { sliceBox } from '../geometry';
import { isValidNationalId } from '../nationalId';
import { getConfidence, getText } from '../recognition/ctc';
import type { FieldReading, FieldReadings } from '../types';
import { type Cell, FILLER } from './decodeRow';
import type { MrzZone } from './findZone';

const CHECKED_FIELDS = ['documentNumber', 'birthDate', 'expirationDate'] as const;
type CheckedField = (typeof CHECKED_FIELDS)[number];

/**
 * A less probable character would satisfy a check digit more often by chance than by being right.
 */
const MIN_REPAIR_PROBABILITY = 0.02;
const MAX_VALIDITY_YEARS = 50;

function getDetails(details: Details[], field: MrzFieldName): Details {
  return getItem(
    details.filter((entry) => entry.field === field),
    0
  );
}

function getCells(rows: Cell[][], { line, start, end }: Range): Cell[] {
  return getItem(rows, line).slice(start, end);
}

function hasValidCheckDigit(details: Details[], field: CheckedField): boolean {
  return getDetails(details, `${field}CheckDigit`).valid;
}

/**
 * Returns `rows` with the most probable single substitution that satisfies the check digit of
 * `field`, if one does.
 */
function repairField(rows: Cell[][], field: CheckedField): Cell[][] {
  const { details } = parse(rows.map(getText));
  if (hasValidCheckDigit(details, field)) return rows;

  const range = getItem(getDetails(details, field).ranges, 0);
  const substitutions = getCells(rows, { ...range, end: range.end + 1 }).flatMap((cell) =>
    Array.from(cell.peak?.probabilities ?? [], (confidence, classIndex) => ({
      cell,
      replacement: { character: cell.peak?.alphabet[classIndex] ?? FILLER, confidence },
    })).filter(
      ({ replacement }, classIndex) =>
        classIndex > 0 && replacement.confidence >= MIN_REPAIR_PROBABILITY
    )
  );
  const candidates = sortBy(substitutions, ({ replacement }) => -replacement.confidence)
    .filter(({ cell, replacement }) => replacement.character !== cell.character)
    .map(({ cell, replacement }) =>
      rows.map((row) => row.map((other) => (other === cell ? replacement : other)))
    );
  return (
    candidates.find((candidate) =>
      hasValidCheckDigit(parse(candidate.map(getText)).details, field)
    ) ?? rows
  );
}

export function repairRows(rows: Cell[][]): Cell[][] {
  return CHECKED_FIELDS.reduce(repairField, rows);
}

/** Extracts the fields of decoded `rows`. `currentYear` resolves the century of their dates. */
export function parseRows(rows: Cell[][], zone: MrzZone, currentYear: number): FieldReadings {
  const { details } = parse(rows.map(getText));
  const { name: formatName, rowLength } = zone.format;

  const readRange = (range: Range): FieldReading | undefined => {
    const cells = getCells(rows, range);
    const value = getText(cells).replace(/<+/g, ' ').trim();
    const box = sliceBox(
      getItem(zone.rows, range.line),
      range.start / rowLength,
      range.end / rowLength
    );
    return value === ''
      ? undefined
      : { value, confidence: getConfidence(cells), isChecked: false, box };
  };
  const readField = (field: MrzFieldName) => readRange(getDetails(details, field));
  const readCheckedField = (field: CheckedField, convert: (text: string) => string | undefined) => {
    const reading = readField(field);
    const value = reading && convert(reading.value);
    return reading && value
      ? { ...reading, value, isChecked: hasValidCheckDigit(details, field) }
      : undefined;
  };
  const readNationalId = () => {
    const range = getItem(
      getDetails(details, formatName === 'TD1' ? 'optional1' : 'personalNumber').ranges,
      0
    );
    const offset = getText(getCells(rows, range)).search(/\d{11}/);
    const start = range.start + offset;
    const reading =
      offset < 0 ? undefined : readRange({ line: range.line, start, end: start + 11 });
    return reading && { ...reading, isChecked: isValidNationalId(reading.value) };
  };

  const readState = (field: MrzFieldName) => {
    const reading = readField(field);
    return reading && reading.value in states ? reading : undefined;
  };

  const issuingState = readState('issuingState');
  const documentNumber = readCheckedField('documentNumber', (text) => text.replace(/ /g, ''));
  if (documentNumber && formatName === 'TD1' && issuingState?.value !== 'TUR') {
    // A character lost before the number shifts it, and the general template cannot notice that.
    documentNumber.confidence = getConfidence(getCells(rows, { line: 0, start: 0, end: 15 }));
  }
  const hasNameSeparator =
    getDetails(details, 'firstName').start > getDetails(details, 'lastName').start;
  return {
    nationalId: issuingState?.value === 'TUR' ? readNationalId() : undefined,
    surname: readField('lastName'),
    givenNames: hasNameSeparator ? readField('firstName') : undefined,
    birthDate: readCheckedField('birthDate', (text) => parseMrzDate(text, currentYear)),
    documentNumber,
    expiryDate: readCheckedField('expirationDate', (text) =>
      parseMrzDate(text, currentYear + MAX_VALIDITY_YEARS)
    ),
    sex: readField('sex'),
    nationality: readState('nationality'),
    issuingState,
  };
}
