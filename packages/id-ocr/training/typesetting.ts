import assert from 'node:assert';

import { addInk, type Canvas, CANVAS_HEIGHT, CANVAS_WIDTH } from './canvas';
import { BASELINE, type Font, GLYPH_SIZE, type GlyphBitmap } from './fonts';

export interface TextStyle {
  font: Font;
  /** In pixels, like `baseline`, which is the row in the middle of the canvas. */
  capitalHeight: number;
  baseline: number;
  /** The baseline's descent per column. */
  slope: number;
  /** The lean to the right per row. */
  slant: number;
  stretch: number;
  /** In capital heights, like `wordGap`. */
  letterGap: number;
  wordGap: number;
  /** From -1 to 1: how far the ink shrinks or spreads. */
  inkSpread: number;
  opacity: number;
}

export interface PlacedCharacter {
  character: string;
  centerX: number;
}

function sampleCoverage({ coverage }: GlyphBitmap, x: number, y: number): number {
  if (x < 0 || y < 0 || x >= GLYPH_SIZE - 1 || y >= GLYPH_SIZE - 1) return 0;
  const column = Math.floor(x);
  const row = Math.floor(y);
  const index = row * GLYPH_SIZE + column;
  const right = x - column;
  const top = (1 - right) * (coverage[index] ?? 0) + right * (coverage[index + 1] ?? 0);
  const bottom =
    (1 - right) * (coverage[index + GLYPH_SIZE] ?? 0) +
    right * (coverage[index + GLYPH_SIZE + 1] ?? 0);
  return (top + (y - row) * (bottom - top)) / 255;
}

function drawGlyph(canvas: Canvas, glyph: GlyphBitmap, centerX: number, style: TextStyle): void {
  const { capitalHeight, slant, inkSpread, opacity } = style;
  const yScale = capitalHeight / style.font.capitalHeight;
  const xScale = yScale * style.stretch;
  const baseline = style.baseline + style.slope * (centerX - CANVAS_WIDTH / 2);
  const radius = (xScale * (glyph.right - glyph.left)) / 2 + 1;
  const firstRow = Math.max(0, Math.floor(baseline - 1.45 * capitalHeight));
  const endRow = Math.min(CANVAS_HEIGHT, baseline + 0.4 * capitalHeight);
  for (let y = firstRow; y < endRow; y++) {
    const rowCenter = centerX + slant * (baseline - capitalHeight / 2 - y);
    const sourceY = BASELINE + (y + 0.5 - baseline) / yScale - 0.5;
    for (let x = Math.floor(rowCenter - radius); x < rowCenter + radius; x++) {
      const sourceX = (glyph.left + glyph.right) / 2 + (x + 0.5 - rowCenter) / xScale - 0.5;
      const coverage = sampleCoverage(glyph, sourceX, sourceY);
      if (coverage > 0) addInk(canvas, x, y, opacity * coverage * (1 + inkSpread * (1 - coverage)));
    }
  }
}

function getGlyph({ glyphs }: Font, character: string): GlyphBitmap {
  const glyph = glyphs.get(character);
  assert(glyph, `the font lacks the character "${character}"`);
  return glyph;
}

/** In capital heights. Digits have one width, as they do in nearly every typeface. */
function getAdvance(character: string, { font, letterGap, wordGap }: TextStyle): number {
  const getInkWidth = (sample: string) => {
    const { left, right } = getGlyph(font, sample);
    return (right - left) / font.capitalHeight;
  };
  if (font.isMonospaced) return getInkWidth('W') + 0.08 + letterGap;
  if (character === ' ') return wordGap;
  const hasDiagonalSides = 'AÂTVWXY'.includes(character);
  return (
    getInkWidth(/\d/.test(character) ? '0' : character) + letterGap - (hasDiagonalSides ? 0.12 : 0)
  );
}

/** Draws `text` from the column `startX` until it ends or leaves the canvas. */
export function drawText(canvas: Canvas, text: string, startX: number, style: TextStyle) {
  const characters: PlacedCharacter[] = [];
  let endX = startX;
  for (const character of text) {
    if (endX >= CANVAS_WIDTH) break;
    const advance = getAdvance(character, style) * style.capitalHeight * style.stretch;
    const centerX = endX + advance / 2;
    if (character !== ' ') drawGlyph(canvas, getGlyph(style.font, character), centerX, style);
    characters.push({ character, centerX });
    endX += advance;
  }
  return { characters, endX };
}
