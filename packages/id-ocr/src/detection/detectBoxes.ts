import { moveBox } from '../geometry';
import type { Photo } from '../inference/photo';
import type { TextBox } from '../types';
import { findComponents } from './components';

/** The detector's input dimensions must be multiples of this. */
const DETECTOR_STRIDE = 32;
const MIN_COMPONENT_AREA = 16;

/**
 * Detects the text in `region`, resampled to about `pixelCount` pixels. The direction of a box is
 * known only modulo π.
 */
export async function detectBoxes(
  photo: Photo,
  region: TextBox,
  pixelCount: number
): Promise<TextBox[]> {
  const pixelSize = Math.sqrt((region.width * region.height) / pixelCount);
  const getInputLength = (length: number) =>
    DETECTOR_STRIDE * Math.ceil(length / pixelSize / DETECTOR_STRIDE - 0.01);
  const width = getInputLength(region.width);
  const height = getInputLength(region.height);
  const runBounds = await photo.detectText(
    { ...region, width: width * pixelSize, height: height * pixelSize },
    width,
    height
  );

  return findComponents(runBounds)
    .filter((component) => component.width * component.height >= MIN_COMPONENT_AREA)
    .map((component) => ({
      ...moveBox(
        region,
        (component.centerX - width / 2) * pixelSize,
        (component.centerY - height / 2) * pixelSize
      ),
      // The detector marks only the core of a line.
      width: (component.width + component.height) * pixelSize,
      height: 1.25 * component.height * pixelSize,
      angle: region.angle + component.angle,
    }));
}
