import { getItem, sortBy } from '../arrays';
import { fitBox } from '../detection/fitBox';
import { getAspectRatio, sliceBox } from '../geometry';
import type { RecognizerName } from '../inference/models';
import type { Photo } from '../inference/photo';
import type { TextBox } from '../types';
import { getCropRegion, recognizeBox } from './crops';
import { decodeGreedily, getText, type Glyph } from './ctc';

/** A quick, unconstrained reading of a line: good enough to tell which field it holds. */
export interface Line {
  box: TextBox;
  text: string;
  glyphs: Glyph[];
}

/** Bounds the time spent on a photo full of other text. */
const MAXIMUM_SCANNED_LINE_COUNT = 24;

/** The detected boxes of one document. A box is fitted and recognized only when it is asked for. */
export class Page {
  private readonly lines = new Map<TextBox, Line>();

  constructor(
    readonly photo: Photo,
    readonly boxes: TextBox[],
    private readonly recognizer: RecognizerName
  ) {}

  async readLine(detectedBox: TextBox): Promise<Line> {
    const line = this.lines.get(detectedBox) ?? (await this.recognizeLine(detectedBox));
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
    return sortBy(boxes, (box) => -box.height).slice(0, MAXIMUM_SCANNED_LINE_COUNT);
  }

  private async recognizeLine(detectedBox: TextBox): Promise<Line> {
    const box = await fitBox(this.photo, detectedBox);
    const glyphs = decodeGreedily(
      await recognizeBox(this.photo, box, {
        recognizer: this.recognizer,
        heightRatio: 2.1,
        stretch: 1.1,
        sharpening: 3,
      })
    );
    return { box, text: getText(glyphs), glyphs };
  }
}

/**
 * Returns the part of `line` that matches `pattern`, for a value that was detected together with
 * its neighbour.
 */
function locateMatch({ box, text, glyphs }: Line, pattern: RegExp): TextBox | undefined {
  const match = pattern.exec(text);
  if (!match) return undefined;
  const endIndex = match.index + match[0].length;
  const region = getCropRegion(box, 1);
  const halfHeight = box.height / 2 / region.width;
  // A single character beside the match is more likely a misread part of the value than a
  // neighbour.
  const start = match.index > 1 ? getItem(glyphs, match.index).position - halfHeight : halfHeight;
  const end =
    endIndex < text.length - 1
      ? getItem(glyphs, endIndex - 1).position + halfHeight
      : 1 - halfHeight;
  return sliceBox(region, start, end);
}

export function locateMatches(lines: Line[], pattern: RegExp): TextBox[] {
  return lines.flatMap((line) => locateMatch(line, pattern) ?? []);
}
