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
}

const MAXIMUM_INPUT_WIDTH = 2048;

export function getCropRegion(box: TextBox, heightRatio: number): TextBox {
  return { ...box, width: box.width + box.height, height: heightRatio * box.height };
}

export function recognizeBox(photo: Photo, box: TextBox, crop: Crop): Promise<Lattice> {
  const region = getCropRegion(box, crop.heightRatio);
  const width = 8 * Math.ceil((crop.stretch * LINE_HEIGHT * region.width) / region.height / 8);
  return photo.recognizeText(crop.recognizer, region, Math.min(width, MAXIMUM_INPUT_WIDTH));
}
