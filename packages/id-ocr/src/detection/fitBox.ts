import { getItem } from '../arrays';
import { getAspectRatio, moveBox, sliceBox } from '../geometry';
import type { Photo } from '../inference/photo';
import type { TextBox } from '../types';

const ROWS_PER_HEIGHT = 16;
const ROW_COUNT = 3 * ROWS_PER_HEIGHT;
/** From this aspect ratio, each half of a line holds enough characters to be fitted by itself. */
const LONG_LINE_ASPECT_RATIO = 6;

/**
 * Returns the fractional row at which `profile` first falls below `threshold`, going from `start`
 * by `step`.
 */
function findCrossing(
  profile: Float32Array,
  threshold: number,
  start: number,
  step: number
): number {
  let row = start;
  while ((profile[row + step] ?? 0) > threshold) row += step;
  const inside = getItem(profile, row);
  return row + 0.5 + (step * (inside - threshold)) / (inside - (profile[row + step] ?? 0));
}

/**
 * Finds the rows between the baseline and the top of the capitals, where vertical strokes are
 * dense.
 */
async function findTextBand(photo: Photo, box: TextBox): Promise<{ y: number; height: number }> {
  const width = Math.ceil(ROWS_PER_HEIGHT * Math.max(1, getAspectRatio(box)));
  const { rowEdges } = await photo.sampleRegion(
    { ...box, height: 3 * box.height },
    width,
    ROW_COUNT
  );
  const profile = rowEdges.data;
  const centerRows = profile.subarray(ROW_COUNT / 2 - 4, ROW_COUNT / 2 + 4);
  const peak = Math.max(...centerRows);
  const floor = Math.min(...profile);
  const threshold = floor + 0.4 * (peak - floor);
  const peakRow = ROW_COUNT / 2 - 4 + centerRows.indexOf(peak);
  const top = findCrossing(profile, threshold, peakRow, -1);
  const bottom = findCrossing(profile, threshold, peakRow, 1);

  const rowHeight = box.height / ROWS_PER_HEIGHT;
  const height = (bottom - top) * rowHeight;
  const isPlausible = height > 0.35 * box.height && height < 1.8 * box.height;
  return isPlausible
    ? { y: ((top + bottom - ROW_COUNT) / 2) * rowHeight, height }
    : { y: 0, height: box.height };
}

/**
 * Fits a detected box to the capital letters in it. The recognizers are sensitive to scale and
 * offset.
 */
export async function fitBox(photo: Photo, box: TextBox): Promise<TextBox> {
  if (getAspectRatio(box) < LONG_LINE_ASPECT_RATIO) {
    const { y, height } = await findTextBand(photo, box);
    return { ...moveBox(box, 0, y), height };
  }
  const left = await findTextBand(photo, sliceBox(box, 0, 0.5));
  const right = await findTextBand(photo, sliceBox(box, 0.5, 1));
  const leveled = {
    ...moveBox(box, 0, (left.y + right.y) / 2),
    angle: box.angle + Math.atan2(right.y - left.y, box.width / 2),
  };
  const { y, height } = await findTextBand(photo, leveled);
  return { ...moveBox(leveled, 0, y), height };
}
