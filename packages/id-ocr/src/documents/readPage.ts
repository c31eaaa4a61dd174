import { findMrzZones } from '../mrz/findZone';
import { type MrzReading, readMrz } from '../mrz/readMrz';
import { locateMatches, type Page } from '../recognition/page';
import { NATIONAL_ID_PATTERN, readPrintedNationalId } from '../recognition/printedValues';
import type { SideReading } from '../types';
import { readIdCardFront } from './idCardFront';
import { hasKeyword } from './keywords';
import { readLegacyCard } from './legacyCard';
import { readPassportPrint } from './passport';

/** A side that was recognized by its wording but could not be read has no fields. */
export type PageReading = Omit<SideReading, 'isComplete' | 'qualityProblem'>;

/** The first entry with a word on the page identifies it. */
const SIDE_KEYWORDS: (Pick<SideReading, 'kind' | 'side'> & { keywords: string[] })[] = [
  { kind: 'passport', side: 'front', keywords: ['PASSPORT', 'PASAPORT'] },
  { kind: 'foreign_card', side: 'front', keywords: ['IKAMET', 'RESIDENCE'] },
  { kind: 'legacy_id_card', side: 'back', keywords: ['MEDENI', 'VERILDIGI', 'KAYITLI'] },
  { kind: 'legacy_id_card', side: 'front', keywords: ['CUZDANI'] },
  { kind: 'id_card', side: 'back', keywords: ['BAKANLIGI', 'ICISLERI', 'MOTHER'] },
  { kind: 'id_card', side: 'front', keywords: ['TURKIYE', 'TURKEY', 'CUMHURIYETI', 'KIMLIK'] },
  { kind: 'foreign_card', side: 'front', keywords: ['IDENTITY', 'IDENTIDAD'] },
];
/**
 * Inverted or unrelated digits can be repaired into a date that passes its check, at a lower
 * confidence.
 */
const MIN_DATE_CONFIDENCE = 0.35;
const FOREIGNER_ID_PREFIX = '99';

async function findMrz(page: Page, currentYear: number): Promise<MrzReading | undefined> {
  for await (const zone of findMrzZones(page)) {
    const reading = await readMrz(page.photo, zone, currentYear);
    const dates = [reading?.fields.birthDate, reading?.fields.expiryDate];
    if (dates.some((date) => date?.isChecked && date.confidence >= MIN_DATE_CONFIDENCE))
      return reading;
  }
  return undefined;
}

async function readMrzSide(page: Page, currentYear: number): Promise<PageReading | undefined> {
  const mrz = await findMrz(page, currentYear);
  if (!mrz) return undefined;
  const { lines: mrzLines, fields: mrzFields } = mrz;

  if (mrzLines.length === 2) {
    // Visas and some old identity cards also have two rows, with other document codes.
    if (!mrzLines[0]?.startsWith('P')) return undefined;
    return {
      kind: 'passport',
      side: 'front',
      printedFields: await readPassportPrint(page, mrzFields),
      mrzFields,
      mrzLines,
    };
  }
  const isTurkish =
    mrzFields.issuingState?.value === 'TUR' && mrzFields.nationality?.value === 'TUR';
  return {
    kind: isTurkish ? 'id_card' : 'foreign_card',
    side: 'back',
    printedFields: {},
    mrzFields,
    mrzLines,
  };
}

async function readTurkishFront(page: Page): Promise<PageReading | undefined> {
  const idCardFields = await readIdCardFront(page);
  const printedFields = idCardFields ?? (await readLegacyCard(page));
  if (!printedFields || printedFields.nationalId?.value.startsWith(FOREIGNER_ID_PREFIX))
    return undefined;
  return {
    kind: idCardFields ? 'id_card' : 'legacy_id_card',
    side: 'front',
    printedFields,
    mrzFields: {},
  };
}

async function identifyByWording(page: Page): Promise<PageReading | undefined> {
  const lines = await page.readLines(page.getProminentBoxes(4, 45));
  const pageText = lines.map(({ text }) => text).join(' ');
  const match = SIDE_KEYWORDS.find(({ keywords }) => hasKeyword(pageText, keywords));
  if (!match) return undefined;

  const [numberBox] = locateMatches(lines, NATIONAL_ID_PATTERN);
  const nationalId = numberBox && (await readPrintedNationalId(page.photo, numberBox));
  return {
    kind: match.kind,
    side: match.side,
    printedFields: nationalId?.isChecked ? { nationalId } : {},
    mrzFields: {},
  };
}

/** Returns undefined if `page` is not a side of an identity document. */
export async function readPage(page: Page, currentYear: number): Promise<PageReading | undefined> {
  return (
    (await readMrzSide(page, currentYear)) ??
    (await readTurkishFront(page)) ??
    (await identifyByWording(page))
  );
}
