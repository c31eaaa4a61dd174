import { findMaxBy, getQuantile, sortBy, sumBy } from '../arrays';
import {
  encloseBoxes,
  getAspectRatio,
  getAxisDifference,
  getCenterOffset,
  invertBox,
} from '../geometry';
import type { Photo } from '../inference/photo';
import { NORMAL_CROP, recognizeBox } from '../recognition/crops';
import type { TextBox } from '../types';
import { detectBoxes } from './detectBoxes';
import { mergeFragments } from './mergeFragments';

const OVERVIEW_PIXEL_COUNT = 512 * 384;
const DESKEWED_PIXEL_COUNT = 416 * 288;
const DETAILED_PIXEL_COUNT = 640 * 416;
/** Perspective spreads the directions of one document's lines over up to this many radians. */
const AXIS_TOLERANCE = 0.17;
/** Beyond this skew in radians, the detector joins and splits lines. */
const MAX_SKEW = 0.12;
/** A shorter box may be a single character, which has no direction. */
const LINE_ASPECT_RATIO = 2.5;
/** The direction of a shorter box depends on the shapes of its letters. */
const DIRECTED_ASPECT_RATIO = 5;
/** One line contributes about 5 at most, so two lines decide only if both are nearly certain. */
const DECISIVE_LOG_ODDS = 8;
const MIN_LINE_COUNT = 2;
const MAX_BLOCK_COUNT = 2;

function isParallel(first: TextBox, second: TextBox): boolean {
  return Math.abs(getAxisDifference(first.angle, second.angle)) < AXIS_TOLERANCE;
}

/**
 * Returns the mean direction of `boxes`, of the two opposite ones that which is nearer
 * `referenceAngle`.
 */
function getMeanAngle(
  boxes: TextBox[],
  referenceAngle: number,
  getWeight: (box: TextBox) => number
): number {
  if (boxes.length === 0) return referenceAngle;
  const weightedSum = sumBy(
    boxes,
    (box) => getWeight(box) * getAxisDifference(referenceAngle, box.angle)
  );
  return referenceAngle + weightedSum / sumBy(boxes, getWeight);
}

/**
 * Groups the lines by direction, most text first, which separates a document from the clutter
 * around it.
 */
function groupParallelBoxes(boxes: TextBox[]): { boxes: TextBox[]; angle: number }[] {
  const groups = [];
  let remaining = boxes.filter((box) => getAspectRatio(box) >= LINE_ASPECT_RATIO);
  while (groups.length < MAX_BLOCK_COUNT) {
    const candidates = remaining;
    const getMembers = (seed: TextBox) => candidates.filter((box) => isParallel(seed, box));
    const seed = findMaxBy(candidates, (box) => sumBy(getMembers(box), ({ width }) => width));
    if (!seed) break;
    const members = getMembers(seed);
    groups.push({ boxes: members, angle: getMeanAngle(members, seed.angle, ({ width }) => width) });
    remaining = candidates.filter((box) => !members.includes(box));
  }
  return groups.filter((group) => group.boxes.length >= MIN_LINE_COUNT);
}

/**
 * Points each box in the reading direction `angle`. A short box takes the direction of the long
 * ones near it.
 */
function alignBoxes(boxes: TextBox[], angle: number): TextBox[] {
  const isDirected = (box: TextBox) => getAspectRatio(box) >= DIRECTED_ASPECT_RATIO;
  const aligned = boxes.filter(
    (box) => getAspectRatio(box) < LINE_ASPECT_RATIO || isParallel(box, { ...box, angle })
  );
  const directed = aligned.filter(isDirected);
  return aligned.map((box) => {
    const getWeight = (other: TextBox) =>
      (other.width / (box.height + Math.abs(getCenterOffset(other, box).y))) ** 2;
    return { ...box, angle: getMeanAngle(isDirected(box) ? [box] : directed, angle, getWeight) };
  });
}

/** Returns the log-odds that `boxes` are upside down. */
async function measureInversion(photo: Photo, boxes: TextBox[]): Promise<number> {
  const largest = sortBy(boxes, (box) => -box.height * Math.min(box.width, 8 * box.height));
  let logOdds = 0;
  for (const box of largest.slice(0, 8)) {
    const sample = { ...box, width: Math.min(box.width, 8 * box.height) };
    const asDetected = await recognizeBox(photo, sample, NORMAL_CROP);
    const inverted = await recognizeBox(photo, invertBox(sample), NORMAL_CROP);
    logOdds += Math.log((asDetected.invertedCount + 0.1) / (inverted.invertedCount + 0.1));
    if (Math.abs(logOdds) >= DECISIVE_LOG_ODDS) break;
  }
  return logOdds;
}

function getSurroundings(boxes: TextBox[], angle: number): TextBox {
  const bounds = encloseBoxes(boxes, angle);
  const margin =
    8 *
    getQuantile(
      boxes.map(({ height }) => height),
      0.5
    );
  return { ...bounds, width: bounds.width + margin, height: bounds.height + margin };
}

/** Lines of text that share a reading direction. */
export interface TextBlock {
  region: TextBox;
  boxes: TextBox[];
}

async function detectLines(photo: Photo, region: TextBox, pixelCount: number): Promise<TextBox[]> {
  return mergeFragments(alignBoxes(await detectBoxes(photo, region, pixelCount), region.angle));
}

/** Detects the lines of `region` again, deskewed and at a higher resolution. */
export function detectDetailedLines(photo: Photo, region: TextBox): Promise<TextBox[]> {
  return detectLines(photo, region, DETAILED_PIXEL_COUNT);
}

/** Yields the blocks that are found when the whole photo is viewed at `viewAngle`. */
async function* findBlocksInView(photo: Photo, viewAngle: number): AsyncGenerator<TextBlock> {
  const { width, height } = photo.bounds;
  const cos = Math.cos(viewAngle);
  const sin = Math.sin(viewAngle);
  const view = {
    ...photo.bounds,
    angle: viewAngle,
    width: Math.hypot(width * cos, height * sin),
    height: Math.hypot(width * sin, height * cos),
  };
  const overview = await detectBoxes(photo, view, OVERVIEW_PIXEL_COUNT);

  for (const group of groupParallelBoxes(overview)) {
    const inversion = await measureInversion(photo, alignBoxes(group.boxes, group.angle));
    const angle = inversion > 0 ? group.angle + Math.PI : group.angle;
    const region = getSurroundings(group.boxes, angle);
    const boxes =
      Math.abs(getAxisDifference(viewAngle, angle)) <= MAX_SKEW
        ? mergeFragments(alignBoxes(overview, angle))
        : await detectLines(photo, region, DESKEWED_PIXEL_COUNT);
    yield { region, boxes };
    // The lines that decided the direction may belong to a paper beside the document.
    yield { region: invertBox(region), boxes: boxes.map(invertBox) };
  }
}

/** Yields the blocks of text in `photo`, the most likely document first. */
export async function* findTextBlocks(photo: Photo): AsyncGenerator<TextBlock> {
  const skew = await photo.estimateSkew();
  yield* findBlocksInView(photo, skew);
  // The detector misses faint text that runs across its view.
  yield* findBlocksInView(photo, skew - Math.PI / 2);
}
