import { sortBy } from '../arrays';
import { encloseBoxes, getCenterOffset } from '../geometry';
import type { TextBox } from '../types';

/** In line heights. */
const MAX_GAP = 0.9;

function isContinuation(line: TextBox, fragment: TextBox): boolean {
  const { x, y } = getCenterOffset(line, fragment);
  const gap = Math.abs(x) - (line.width + fragment.width) / 2;
  return Math.abs(y) < 0.45 * line.height && gap < MAX_GAP * line.height;
}

/** Joins the boxes of a line that the detector split at a space or a faint character. */
export function mergeFragments(boxes: TextBox[]): TextBox[] {
  const lines: TextBox[] = [];
  const remaining = sortBy(boxes, (box) => box.width);
  for (let line = remaining.pop(); line; line = remaining.pop()) {
    const widest = line;
    const index = remaining.findIndex((fragment) => isContinuation(widest, fragment));
    if (index < 0) lines.push(line);
    else
      remaining.push({
        ...encloseBoxes([line, ...remaining.splice(index, 1)], line.angle),
        height: line.height,
      });
  }
  return lines;
}
