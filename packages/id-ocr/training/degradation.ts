/** What a document's background and a phone's camera do to printed text. */
import type { Random } from '../bench/specimens/random';
import {
  addInk,
  blurCanvas,
  type Canvas,
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  convolveCanvas,
  createCanvas,
} from './canvas';

const NOISE_SIGMAS = [0.3, 0.6, 0.9];
const MOTTLE_SIGMAS = [1.5, 4];

/** Fields of correlated noise with unit variance, which lines reuse from random offsets. */
export interface Textures {
  noises: Canvas[];
  mottles: Canvas[];
}

export function createTextures(random: Random): Textures {
  const createField = (sigma: number) => {
    const field = blurCanvas(
      createCanvas().map(() => random.getOffset(1) + random.getOffset(1)),
      sigma
    );
    const deviation = Math.sqrt(field.reduce((sum, value) => sum + value ** 2, 0) / field.length);
    return field.map((value) => value / deviation);
  };
  return { noises: NOISE_SIGMAS.map(createField), mottles: MOTTLE_SIGMAS.map(createField) };
}

function drawCurve(ink: Canvas, opacity: number, getY: (x: number) => number): void {
  for (let x = 0; x < CANVAS_WIDTH; x++) {
    const y = getY(x);
    const row = Math.floor(y);
    addInk(ink, x, row, opacity * (row + 1 - y));
    addInk(ink, x, row + 1, opacity * (y - row));
  }
}

/** Draws a vertical rule, or the edge of a portrait or of the document, between two columns. */
export function drawDivider(random: Random, ink: Canvas, startX: number, endX: number): void {
  const isRule = random.getBoolean(0.6);
  const width = isRule ? random.getNumber([0.8, 3]) : random.getNumber([0.3, 1]) * (endX - startX);
  const left = random.getNumber([startX, endX - width]);
  const opacity = random.getNumber([0.2, 1]);
  const slant = random.getOffset(0.08);
  // A rule may end at the corner of a frame.
  const firstRow = isRule && random.getBoolean(0.25) ? random.getInteger([1, 4]) : 0;
  for (let y = firstRow; y < CANVAS_HEIGHT; y++) {
    const rowLeft = left + slant * (y - CANVAS_HEIGHT / 2);
    for (let x = Math.floor(rowLeft); x < rowLeft + width; x++)
      addInk(ink, x, y, opacity * (Math.min(x + 1, rowLeft + width) - Math.max(x, rowLeft)));
  }
}

/** Draws guilloche waves, a stroke of a stamp or signature, and the rules of a table. */
export function drawBackground(random: Random, ink: Canvas): void {
  if (random.getBoolean(0.5)) {
    const opacity = random.getNumber([0.03, 0.3]);
    const pitch = random.getNumber([4, 14]);
    const amplitude = random.getNumber([1, 10]);
    const frequency = random.getNumber([0.02, 0.15]);
    const phase = random.getOffset(Math.PI);
    const wave = Array.from(
      { length: CANVAS_WIDTH },
      (_, x) => amplitude * Math.sin(frequency * x + phase)
    );
    for (let y = -amplitude; y < CANVAS_HEIGHT + amplitude; y += pitch)
      drawCurve(ink, opacity, (x) => y + (wave[x] ?? 0));
  }
  if (random.getBoolean(0.15)) {
    const crossingX = random.getNumber([0, CANVAS_WIDTH]);
    const slope = random.getOffset(1.5);
    drawCurve(ink, random.getNumber([0.2, 0.8]), (x) => slope * (x - crossingX));
  }
  if (random.getBoolean(0.15)) {
    const y = CANVAS_HEIGHT / 2 + random.pickItem([-1, 1]) * random.getNumber([12, 16]);
    drawCurve(ink, random.getNumber([0.4, 1]), () => y);
  }
}

function blurInk(random: Random, ink: Canvas): Canvas {
  const defocused = blurCanvas(ink, 0.3 + 2.1 * random.getFraction() ** 1.4);
  if (random.getBoolean(0.6)) return defocused;
  const length = random.getInteger([2, 7]);
  const angle = random.getOffset(Math.PI);
  const motionTaps = Array.from({ length }, (_, index) => ({
    x: Math.round((index - (length - 1) / 2) * Math.cos(angle)),
    y: Math.round((index - (length - 1) / 2) * Math.sin(angle)),
    weight: 1,
  }));
  return convolveCanvas(defocused, motionTaps);
}

/** Returns the brightness of `ink` after blur, mottled paper, a reflection and sensor noise. */
export function photographInk(random: Random, ink: Canvas, textures: Textures): Canvas {
  const pixels = blurInk(random, ink);
  const paper = random.getNumber([0.3, 0.95]);
  const contrast = paper * random.getNumber([0.55, 0.95]);
  const noise = random.pickItem(textures.noises);
  const noiseLevel = 0.085 * contrast * random.getFraction() ** 1.5;
  const mottle = random.pickItem(textures.mottles);
  const mottleLevel = 0.06 * contrast * random.getFraction() ** 4;
  const textureOffset = random.getInteger([0, pixels.length]);

  const glareOpacity = random.getBoolean(0.3) ? random.getNumber([0.3, 0.85]) : 0;
  const glareSigma = random.getNumber([25, 90]);
  const createGlareProfile = (length: number, center: number) =>
    Array.from({ length }, (_, index) => Math.exp(-(((index - center) / glareSigma) ** 2) / 2));
  const columnGlare = createGlareProfile(CANVAS_WIDTH, random.getNumber([0, CANVAS_WIDTH]));
  const rowGlare = createGlareProfile(
    CANVAS_HEIGHT,
    CANVAS_HEIGHT / 2 + random.getOffset(glareSigma)
  );

  for (let y = 0; y < CANVAS_HEIGHT; y++) {
    for (let x = 0; x < CANVAS_WIDTH; x++) {
      const index = y * CANVAS_WIDTH + x;
      const textureIndex = (index + textureOffset) % pixels.length;
      const surface =
        paper - contrast * (pixels[index] ?? 0) + mottleLevel * (mottle[textureIndex] ?? 0);
      const glare = glareOpacity * (columnGlare[x] ?? 0) * (rowGlare[y] ?? 0);
      pixels[index] = surface * (1 - glare) + glare + noiseLevel * (noise[textureIndex] ?? 0);
    }
  }
  return pixels;
}
