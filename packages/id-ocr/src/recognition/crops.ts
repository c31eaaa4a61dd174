import { LINE_HEIGHT, type RecognizerName } from '../inference/models';
import type { Lattice, Photo } from '../inference/photo';
import type { TextBox } from '../types';

/** One way to present a line to a recognizer. Different crops make different mistakes. */
export interface Crop {
  recognizer: RecognizerName;
  /** The crop's height relative to the capital letters. */
  heightRatio: number;
  /** The horizontal magnification relative to the vertical one. */
  stretch: number;
  /** The gain of the unsharp mask. */
  sharpening: number;
}

/** The input pixels per output frame of the Latin recognizer. */
export const FRAME_WIDTH = 8;
const MAXIMUM_INPUT_WIDTH = 2048;

export function getCropRegion(box: TextBox, heightRatio: number): TextBox {
  return { ...box, width: box.width + box.height, height: heightRatio * box.height };
}

export function getInputWidth(region: TextBox, { stretch }: Crop): number {
  const width = (stretch * LINE_HEIGHT * region.width) / region.height;
  return FRAME_WIDTH * Math.ceil(Math.min(width, MAXIMUM_INPUT_WIDTH) / FRAME_WIDTH);
}

export function recognizeBox(photo: Photo, box: TextBox, crop: Crop): Promise<Lattice> {
  const region = getCropRegion(box, crop.heightRatio);
  return photo.recognizeText(crop.recognizer, region, getInputWidth(region, crop), crop.sharpening);
}
