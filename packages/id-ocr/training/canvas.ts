import { DOCUMENT_LINE_HEIGHT } from '../src/inference/models';

export const CANVAS_WIDTH = 256;
export const CANVAS_HEIGHT = DOCUMENT_LINE_HEIGHT;

/** The pixels of one training line, row by row. */
export type Canvas = Float32Array;

export function createCanvas(): Canvas {
  return new Float32Array(CANVAS_WIDTH * CANVAS_HEIGHT);
}

/** Covers the pixel at `x`, `y` with ink of `opacity`. A pixel outside `canvas` is ignored. */
export function addInk(canvas: Canvas, x: number, y: number, opacity: number): void {
  if (x < 0 || x >= CANVAS_WIDTH || y < 0 || y >= CANVAS_HEIGHT) return;
  const index = y * CANVAS_WIDTH + x;
  canvas[index] = opacity + (1 - opacity) * (canvas[index] ?? 0);
}

/** One term of a convolution. */
export interface Tap {
  x: number;
  y: number;
  weight: number;
}

/**
 * Convolves `canvas` with `taps`, scaled to a total weight of 1. For speed, a row continues into
 * the next one, and the rows outside `canvas` are 0.
 */
export function convolveCanvas(canvas: Canvas, taps: Tap[]): Canvas {
  const output = createCanvas();
  const totalWeight = taps.reduce((sum, { weight }) => sum + weight, 0);
  for (const tap of taps) {
    const weight = tap.weight / totalWeight;
    const offset = (tap.y * CANVAS_WIDTH + tap.x) | 0;
    const endIndex = canvas.length - Math.max(0, offset);
    for (let index = Math.max(0, -offset); index < endIndex; index++)
      output[index] = (output[index] ?? 0) + weight * (canvas[index + offset] ?? 0);
  }
  return output;
}

export function blurCanvas(canvas: Canvas, sigma: number): Canvas {
  const radius = Math.ceil(2.1 * sigma);
  const taps = Array.from({ length: 2 * radius + 1 }, (_, index) => ({
    x: index - radius,
    y: 0,
    weight: Math.exp(-(((index - radius) / sigma) ** 2) / 2),
  }));
  const verticalTaps = taps.map(({ x, weight }) => ({ x: 0, y: x, weight }));
  return convolveCanvas(convolveCanvas(canvas, taps), verticalTaps);
}
