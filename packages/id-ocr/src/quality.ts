import { getItem, getQuantile } from './arrays';
import type { Photo } from './inference/photo';
import type { QualityProblem, TextBox } from './types';

/** Brightness values are from 0 to 1. */
const DARK_PAPER_LEVEL = 0.25;
const GLARE_LEVEL = 0.85;
const GLARE_EXCESS = 0.12;
/** A region with less contrast has no edge whose sharpness could be measured. */
const MIN_EDGE_CONTRAST = 0.15;
/** In a sharp photo, an edge reaches at least this share of its contrast within two pixels. */
const MIN_SHARPNESS = 0.42;
/** The paper of an uncovered line is nowhere darker than this share of its brightest part. */
const MIN_PAPER_EVENNESS = 0.8;

/** Returns whether a finger or a reflection may hide characters in `line` or at one of its ends. */
export async function mayBeCovered(photo: Photo, line: TextBox): Promise<boolean> {
  const region = { ...line, width: line.width + 2 * line.height, height: 2 * line.height };
  const columnCount = 32;
  const rowIndexes = [0, 1, 2, 3, 4, 5, 6, 7];
  const { pixels } = await photo.sampleRegion(region, columnCount, rowIndexes.length);
  const paperLevels = Array.from({ length: columnCount }, (_, column) =>
    Math.max(...rowIndexes.map((row) => getItem(pixels.data, row * columnCount + column)))
  );
  return Math.min(...paperLevels) < MIN_PAPER_EVENNESS * Math.max(...paperLevels);
}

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
      edgeContrast > MIN_EDGE_CONTRAST &&
      getItem(contrasts, 2 * axisIndex) < MIN_SHARPNESS * edgeContrast
    );
  };
  if (isBlurredAlong(0) || isBlurredAlong(1)) return 'blur';
  return highlightLevel > GLARE_LEVEL && highlightLevel - paperLevel > GLARE_EXCESS
    ? 'glare'
    : undefined;
}
