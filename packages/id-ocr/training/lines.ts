/** Composes labelled training lines, with the errors of size and position that detection makes. */
import type { Random } from '../bench/specimens/random';
import { type Canvas, CANVAS_HEIGHT, CANVAS_WIDTH, createCanvas } from './canvas';
import { drawBackground, drawDivider, photographInk, type Textures } from './degradation';
import type { Font, FontSet } from './fonts';
import { encodeLabels, labelFrames } from './labels';
import { createLabel, createMrzText, createPrintedText } from './texts';
import { drawText, type PlacedCharacter, type TextStyle } from './typesetting';

const MRZ_SHARE = 0.2;
const OCR_B_SHARE = 0.75;
const INVERTED_SHARE = 0.05;

function createStyle(random: Random, font: Font): TextStyle {
  // The sum of two offsets makes small errors more frequent than large ones.
  const getError = (limit: number) => random.getOffset(limit / 2) + random.getOffset(limit / 2);
  const capitalHeight = (CANVAS_HEIGHT / 2) * Math.exp(getError(0.38) - 0.05);
  return {
    font,
    capitalHeight,
    baseline: (CANVAS_HEIGHT + capitalHeight) / 2 + getError(4.2),
    slope: getError(0.024),
    slant: getError(0.2),
    stretch: 1.12 * Math.exp(getError(0.3)),
    letterGap: 0.19 + getError(0.17),
    wordGap: random.getNumber([0.3, 0.6]),
    inkSpread: random.getOffset(1),
    opacity: 1,
  };
}

/** Draws the lines above and below, whose edges must not be taken for diacritics. */
function drawNeighbours(random: Random, ink: Canvas, fonts: FontSet, style: TextStyle): void {
  for (const direction of [-1, 1]) {
    if (random.getBoolean(0.55)) continue;
    const capitalHeight = style.capitalHeight * random.getNumber([0.45, 1]);
    const gap = style.capitalHeight * random.getNumber([0.15, 0.7]);
    const distance = gap + (direction < 0 ? style.capitalHeight : capitalHeight);
    const createText = random.pickItem([createLabel, createLabel, createMrzText]);
    drawText(ink, createText(random), random.getNumber([-20, 60]), {
      ...style,
      font: random.pickItem(fonts.text),
      capitalHeight,
      baseline: style.baseline + direction * distance,
      opacity: random.getNumber([0.4, 1]),
    });
  }
}

function drawWatermark(random: Random, ink: Canvas, style: TextStyle): void {
  drawText(ink, createPrintedText(random), random.getNumber([-40, CANVAS_WIDTH / 2]), {
    ...style,
    capitalHeight: random.getNumber([5, 45]),
    baseline: random.getNumber([10, 50]),
    slope: random.getOffset(0.4),
    opacity: random.getNumber([0.05, 0.3]),
  });
}

/** Fills the canvas with texts, with empty stretches and dividers between them. */
function drawTexts(random: Random, ink: Canvas, style: TextStyle, createText: typeof createLabel) {
  const characters: PlacedCharacter[] = [];
  let endX = -random.getNumber([0, 10]);
  while (endX < CANVAS_WIDTH) {
    const gap = style.capitalHeight * random.getNumber([0.6, random.getBoolean(0.8) ? 2.5 : 6]);
    const startX = endX + gap;
    if (random.getBoolean(0.2)) drawDivider(random, ink, endX + 3, startX - 3);
    if (gap < 2 * style.capitalHeight && characters.length > 0 && startX < CANVAS_WIDTH - 8)
      characters.push({ character: ' ', centerX: endX + gap / 2 });
    const drawn = drawText(ink, createText(random), startX, style);
    characters.push(...drawn.characters);
    endX = drawn.endX;
  }
  return characters;
}

export function createLine(random: Random, fonts: FontSet, textures: Textures) {
  const isMrz = random.getBoolean(MRZ_SHARE);
  const mrzFonts = random.getBoolean(OCR_B_SHARE) ? [fonts.ocrB] : fonts.monospaced;
  const style = createStyle(random, random.pickItem(isMrz ? mrzFonts : fonts.text));

  const ink = createCanvas();
  const characters = drawTexts(random, ink, style, isMrz ? createMrzText : createPrintedText);
  if (random.getBoolean(0.1)) drawWatermark(random, ink, style);
  drawNeighbours(random, ink, fonts, style);
  drawBackground(random, ink);

  const isInverted = random.getBoolean(INVERTED_SHARE);
  return {
    pixels: photographInk(random, isInverted ? ink.reverse() : ink, textures),
    allowedClasses: encodeLabels(labelFrames(characters, isInverted)),
  };
}
