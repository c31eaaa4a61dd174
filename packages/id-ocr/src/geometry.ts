import type { TextBox } from './types';

/**
 * A displacement in a box's own frame: `x` along its reading direction, `y` towards the next line.
 */
export interface Offset {
  x: number;
  y: number;
}

export function getAspectRatio(box: TextBox): number {
  return box.width / box.height;
}

export function moveBox(box: TextBox, x: number, y: number): TextBox {
  const cos = Math.cos(box.angle);
  const sin = Math.sin(box.angle);
  return {
    ...box,
    centerX: box.centerX + x * cos - y * sin,
    centerY: box.centerY + x * sin + y * cos,
  };
}

/** Returns the part of `box` between two fractions of its width. */
export function sliceBox(box: TextBox, start: number, end: number): TextBox {
  return {
    ...moveBox(box, ((start + end - 1) / 2) * box.width, 0),
    width: (end - start) * box.width,
  };
}

export function invertBox(box: TextBox): TextBox {
  return { ...box, angle: box.angle + Math.PI };
}

export function getCenterOffset(origin: TextBox, box: TextBox): Offset {
  const cos = Math.cos(origin.angle);
  const sin = Math.sin(origin.angle);
  const x = box.centerX - origin.centerX;
  const y = box.centerY - origin.centerY;
  return { x: x * cos + y * sin, y: y * cos - x * sin };
}

/** Returns the offset from the first character of `origin` to the first character of `box`. */
export function getStartOffset(origin: TextBox, box: TextBox): Offset {
  return getCenterOffset(sliceBox(origin, 0, 0), sliceBox(box, 0, 0));
}

/** Returns the rotation from one undirected axis to another, from -π/2 to π/2. */
export function getAxisDifference(fromAngle: number, toAngle: number): number {
  const difference = toAngle - fromAngle;
  return difference - Math.round(difference / Math.PI) * Math.PI;
}

/** Returns the smallest box at `angle` that contains `boxes`, which run in about that direction. */
export function encloseBoxes(boxes: TextBox[], angle: number): TextBox {
  const origin = { centerX: 0, centerY: 0, width: 0, height: 0, angle };
  const extents = boxes.map((box) => ({ ...box, ...getCenterOffset(origin, box) }));
  const left = Math.min(...extents.map(({ x, width }) => x - width / 2));
  const right = Math.max(...extents.map(({ x, width }) => x + width / 2));
  const top = Math.min(...extents.map(({ y, height }) => y - height / 2));
  const bottom = Math.max(...extents.map(({ y, height }) => y + height / 2));
  return {
    ...moveBox(origin, (left + right) / 2, (top + bottom) / 2),
    width: right - left,
    height: bottom - top,
  };
}
