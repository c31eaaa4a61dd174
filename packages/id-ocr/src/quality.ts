import { getItem, getQuantile } from './arrays';
import type { Photo } from './inference/photo';
import type { QualityProblem, TextBox } from './types';

/** Brightness values are from 0 to 1. */
const DARK_PAPER_LEVEL = 0.25;
const GLARE_LEVEL = 0.85;
const GLARE_EXCESS = 0.12;
/** A region with less contrast has no edge whose sharpness could be measured. */
const MINIMUM_EDGE_CONTRAST = 0.15;
/** In a sharp photo, an edge reaches at least this share of its contrast within two pixels. */
const MINIMUM_SHARPNESS = 0.42;

/** Returns the likely reason why the text in `region` could not be read. */
export async function diagnoseQuality(
  photo: Photo,
  region: TextBox
): Promise<QualityProblem | undefined> {
  const { pixels } = await photo.sampleRegion(region, 32, 24);
  const paperLevel = getQuantile(pixels.data, 0.7);
  const highlightLevel = getQuantile(pixels.data, 0.995);
  if (getQuantile(pixels.data, 0.9) < DARK_PAPER_LEVEL) return 'darkness';

  const contrasts = await photo.measureContrasts(region);
  const isBlurredAlong = (axisIndex: number) => {
    const edgeContrast = getItem(contrasts, 2 * axisIndex + 1);
    return (
      edgeContrast > MINIMUM_EDGE_CONTRAST &&
      getItem(contrasts, 2 * axisIndex) < MINIMUM_SHARPNESS * edgeContrast
    );
  };
  if (isBlurredAlong(0) || isBlurredAlong(1)) return 'blur';
  return highlightLevel > GLARE_LEVEL && highlightLevel - paperLevel > GLARE_EXCESS
    ? 'glare'
    : undefined;
}
