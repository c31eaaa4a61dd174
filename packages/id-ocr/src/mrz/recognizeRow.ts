import { findMaxBy, getItem } from '../arrays';
import { ALPHABETS, LINE_HEIGHT } from '../inference/models';
import type { Lattice, Photo } from '../inference/photo';
import { sliceBox } from '../geometry';
import { type Crop, FRAME_WIDTH, getCropRegion, getInputWidth } from '../recognition/crops';
import { decodeGreedily, getText } from '../recognition/ctc';
import type { TextBox } from '../types';

export interface RowCrop extends Crop {
  /** Whether a row without the name is segmented too. In one piece it is faster. */
  isSegmented: boolean;
}

/** In characters. The large overlap keeps some letters in the segment that reaches the fillers. */
const SEGMENT_LENGTH = 16;
const SEGMENT_STEP = 8;
/** In frames before a segment's end: where the next segment may take over. */
const SEAM_OFFSETS = [6, 5, 7, 4, 8];
/** In characters. The detector often ends a row inside its first or last character. */
const EXTRA_MARGIN = 0.7;

function hasEndOfName(segment: Lattice): boolean {
  // Without letters beside them, fillers are read as A or not at all.
  return /<{4}|A{4}|^.{0,4}$/.test(getText(decodeGreedily(segment)));
}

/**
 * Recognizes `row` in overlapping segments and joins their frames: in one piece, a long run of
 * fillers makes the recognizer miss the letters before it. After the end of a name, frames stay
 * empty.
 */
export async function recognizeRow(
  photo: Photo,
  row: TextBox,
  crop: RowCrop,
  hasName: boolean
): Promise<Lattice> {
  const region = getCropRegion(
    { ...row, width: row.width + EXTRA_MARGIN * row.height },
    crop.heightRatio
  );
  const frameCount = getInputWidth(region, crop) / FRAME_WIDTH;
  const alphabet = ALPHABETS[crop.recognizer];
  const probabilities = new Float32Array(frameCount * alphabet.length);
  const countFrames = (characterCount: number) =>
    Math.round((frameCount * characterCount * row.height) / region.width);
  const segmentLength = hasName || crop.isSegmented ? countFrames(SEGMENT_LENGTH) : frameCount;

  let previousEnd = 0;
  while (previousEnd < frameCount) {
    const nextEnd = Math.max(segmentLength, previousEnd + countFrames(SEGMENT_STEP));
    const end = nextEnd > frameCount - countFrames(2) ? frameCount : nextEnd;
    const start = end - segmentLength;
    const segmentRegion = sliceBox(region, start / frameCount, end / frameCount);
    const segment = await photo.recognizeText(
      crop.recognizer,
      segmentRegion,
      (end - start) * FRAME_WIDTH,
      crop.sharpening,
      // A trimmed line loses more letters beside fillers, and no check digit would reveal that.
      hasName ? LINE_HEIGHT : undefined
    );

    // Joining at a frame that is blank in both segments neither loses nor doubles a character.
    const getBlankProbability = (frame: number) =>
      getItem(probabilities, frame * alphabet.length) *
      getItem(segment.probabilities, (frame - start) * alphabet.length);
    const seamCandidates = start === 0 ? [] : SEAM_OFFSETS.map((offset) => previousEnd - offset);
    const seam = findMaxBy(seamCandidates, getBlankProbability) ?? start;
    probabilities.set(
      segment.probabilities.subarray((seam - start) * alphabet.length),
      seam * alphabet.length
    );
    if (hasName && hasEndOfName(segment)) break;
    previousEnd = end;
  }
  return { alphabet, probabilities };
}
