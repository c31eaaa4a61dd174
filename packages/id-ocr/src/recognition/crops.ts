import { LINE_HEIGHTS, type RecognizerName } from '../inference/models';
import type { Photo, Recognition } from '../inference/photo';
import type { TextBox } from '../types';

/** One way to present a line to a recognizer. Different crops make different mistakes. */
export interface Crop {
  recognizer: RecognizerName;
  /** The crop's height relative to the capital letters. */
  heightRatio: number;
  /** The horizontal magnification relative to the vertical one. */
  stretch: number;
}

export const NORMAL_CROP: Crop = {
  recognizer: 'documentRecognizer',
  heightRatio: 2,
  stretch: 1.15,
};
export const CLOSE_CROP: Crop = { ...NORMAL_CROP, heightRatio: 1.75, stretch: 1.1 };
export const DISTANT_CROP: Crop = { ...NORMAL_CROP, heightRatio: 2.25, stretch: 1.2 };
/** An independent second reading, which takes about 15 times as long as the others. */
export const LATIN_CROP: Crop = { recognizer: 'latinRecognizer', heightRatio: 1.5, stretch: 1 };

/** A multiple of both recognizers' frame widths. */
const WIDTH_STEP = 8;
const MAX_INPUT_WIDTH = 2048;

export function getCropRegion(box: TextBox, heightRatio: number): TextBox {
  return { ...box, width: box.width + box.height, height: heightRatio * box.height };
}

export function recognizeBox(photo: Photo, box: TextBox, crop: Crop): Promise<Recognition> {
  const region = getCropRegion(box, crop.heightRatio);
  const width = (crop.stretch * LINE_HEIGHTS[crop.recognizer] * region.width) / region.height;
  const stepCount = Math.ceil(Math.min(width, MAX_INPUT_WIDTH) / WIDTH_STEP);
  return photo.recognizeText(crop.recognizer, region, WIDTH_STEP * stepCount);
}
