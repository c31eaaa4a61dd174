import { getItem, sortBy } from '../arrays';
import { getAspectRatio, sliceBox } from '../geometry';
import type { Photo } from '../inference/photo';
import type { TextBox } from '../types';
import { restoreDigits } from './ctc';
import { type Line, readLine } from './readLine';

/** Bounds the time spent on a photo full of other text. */
const MAX_SCANNED_LINE_COUNT = 24;

/** The detected boxes of one document. A box is fitted and recognized only when it is asked for. */
export class Page {
  private readonly lines = new Map<TextBox, Line>();

  constructor(
    readonly photo: Photo,
    readonly boxes: TextBox[]
  ) {}

  async readLine(detectedBox: TextBox): Promise<Line> {
    const line = this.lines.get(detectedBox) ?? (await readLine(this.photo, detectedBox));
    this.lines.set(detectedBox, line);
    return line;
  }

  async readLines(boxes: TextBox[]): Promise<Line[]> {
    const lines: Line[] = [];
    for (const box of boxes) lines.push(await this.readLine(box));
    return lines;
  }

  /**
   * Returns the boxes within a range of aspect ratios, largest type first: values are larger than
   * labels.
   */
  getProminentBoxes(minimumAspectRatio: number, maximumAspectRatio: number): TextBox[] {
    const boxes = this.boxes.filter(
      (box) =>
        getAspectRatio(box) >= minimumAspectRatio && getAspectRatio(box) <= maximumAspectRatio
    );
    return sortBy(boxes, (box) => -box.height).slice(0, MAX_SCANNED_LINE_COUNT);
  }

  /** Returns the boxes that have the shape of a number or a date, alone or after its label. */
  getValueBoxes(): TextBox[] {
    return this.getProminentBoxes(4, 19);
  }
}

/**
 * Returns the part of `line` that matches `pattern`, for a value that was detected together with
 * its neighbour.
 */
function locateMatch({ box, text, characters }: Line, pattern: RegExp): TextBox | undefined {
  const match = pattern.exec(restoreDigits(text));
  if (!match) return undefined;
  const endIndex = match.index + match[0].length;
  // A single character beside the match is more likely a misread part of the value than a
  // neighbour.
  const start = match.index > 1 ? getItem(characters, match.index).x - box.height / 2 : 0;
  const end =
    endIndex < text.length - 1 ? getItem(characters, endIndex - 1).x + box.height / 2 : box.width;
  return sliceBox(box, start / box.width, end / box.width);
}

export function locateMatches(lines: Line[], pattern: RegExp): TextBox[] {
  return lines.flatMap((line) => locateMatch(line, pattern) ?? []);
}
