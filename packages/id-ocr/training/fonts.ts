import { execFileSync } from 'node:child_process';

import sharp from 'sharp';

import { ALPHABETS, BLANK } from '../src/inference/models';
import { FOREIGN_LETTERS, IGNORED_PUNCTUATION } from './texts';

/** The side of the square bitmap of a glyph, whose baseline is at row `BASELINE`. */
export const GLYPH_SIZE = 64;
export const BASELINE = 46;
const FONT_SIZE = 36;
const VISIBLE_CLASSES = ALPHABETS.documentRecognizer.replace(BLANK, '').replace(' ', '');
const CHARACTERS = Array.from(VISIBLE_CLASSES + FOREIGN_LETTERS + IGNORED_PUNCTUATION);

/** Turkish documents are printed in faces like these, so they are drawn twice as often. */
const GROTESQUE_TYPEFACES = ['Liberation Sans', 'Nimbus Sans', 'Nimbus Sans Narrow'];
const PROPORTIONAL_TYPEFACES = [
  ...GROTESQUE_TYPEFACES,
  ...GROTESQUE_TYPEFACES,
  'C059',
  'Caladea',
  'Carlito',
  'DejaVu Sans',
  'Go',
  'Inter',
  'Lato',
  'Liberation Serif',
  'Open Sans',
  'PT Sans',
  'PT Serif',
  'Roboto',
  'Roboto Condensed',
  'URW Gothic',
];
const MONOSPACED_TYPEFACES = [
  'Courier Prime',
  'DejaVu Sans Mono',
  'JetBrains Mono',
  'Liberation Mono',
];

/** The ink's coverage from 0 to 255, and the columns where it starts and ends. */
export interface GlyphBitmap {
  coverage: Uint8Array;
  left: number;
  right: number;
}

export interface Font {
  isMonospaced: boolean;
  capitalHeight: number;
  glyphs: Map<string, GlyphBitmap>;
}

export interface FontSet {
  text: Font[];
  monospaced: Font[];
  ocrB: Font;
}

function findInkRange(coverage: Uint8Array, getCoordinate: (index: number) => number) {
  const coordinates = Array.from(coverage).flatMap((value, index) =>
    value > 80 ? [getCoordinate(index)] : []
  );
  return { start: Math.min(...coordinates), end: Math.max(...coordinates) + 1 };
}

async function renderFont(typeface: string, weight: string, isMonospaced: boolean): Promise<Font> {
  if (execFileSync('fc-list', [typeface]).length === 0)
    throw new Error(`the typeface "${typeface}" is not installed`);
  const elements = CHARACTERS.map(
    (character, index) =>
      `<text x="12" y="${index * GLYPH_SIZE + BASELINE}">&#${character.charCodeAt(0)};</text>`
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${GLYPH_SIZE}"
    height="${CHARACTERS.length * GLYPH_SIZE}" font-family="'${typeface}'" font-weight="${weight}"
    font-size="${FONT_SIZE}">${elements.join('')}</svg>`;
  const sheet = await sharp(Buffer.from(svg)).extractChannel('alpha').raw().toBuffer();

  const getCoverage = (index: number) =>
    sheet.subarray(index * GLYPH_SIZE ** 2, (index + 1) * GLYPH_SIZE ** 2);
  const glyphs = CHARACTERS.map((character, index): [string, GlyphBitmap] => {
    const { start, end } = findInkRange(getCoverage(index), (offset) => offset % GLYPH_SIZE);
    return [character, { coverage: getCoverage(index), left: start, right: end }];
  });
  const capitalRows = findInkRange(getCoverage(CHARACTERS.indexOf('H')), (offset) =>
    Math.floor(offset / GLYPH_SIZE)
  );
  return { isMonospaced, capitalHeight: BASELINE - capitalRows.start, glyphs: new Map(glyphs) };
}

async function renderTypefaces(typefaces: string[], isMonospaced: boolean): Promise<Font[]> {
  const fonts: Font[] = [];
  for (const typeface of typefaces) {
    for (const weight of ['normal', 'bold'])
      fonts.push(await renderFont(typeface, weight, isMonospaced));
  }
  return fonts;
}

export async function renderFonts(): Promise<FontSet> {
  const proportional = await renderTypefaces(PROPORTIONAL_TYPEFACES, false);
  const monospaced = await renderTypefaces(MONOSPACED_TYPEFACES, true);
  const ocrB = await renderFont('OCR B', 'normal', true);
  return { text: [...proportional, ...monospaced, ocrB], monospaced, ocrB };
}
