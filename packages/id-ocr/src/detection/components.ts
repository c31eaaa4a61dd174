import { getItem } from '../arrays';
import type { TextBox } from '../types';

/** A horizontal stretch of mask pixels, and a node of the union-find forest. */
interface Run {
  y: number;
  start: number;
  end: number;
  parent?: Run;
}

function findRoot(run: Run): Run {
  if (!run.parent) return run;
  run.parent = findRoot(run.parent);
  return run.parent;
}

/** `runs` must be in row-major order. */
function groupConnectedRuns(runs: Run[]): Run[][] {
  const rows: (Run[] | undefined)[] = [];
  for (const run of runs) {
    for (const above of rows[run.y - 1] ?? []) {
      if (above.start >= run.end || run.start >= above.end) continue;
      const root = findRoot(above);
      if (root !== findRoot(run)) findRoot(run).parent = root;
    }
    (rows[run.y] ??= []).push(run);
  }

  const groups = new Map<Run, Run[]>();
  for (const run of runs) {
    const root = findRoot(run);
    const group = groups.get(root) ?? [];
    group.push(run);
    groups.set(root, group);
  }
  return [...groups.values()];
}

/** Returns the rectangle with the same centroid and second moments as `runs`. */
function fitRectangle(runs: Run[]): TextBox {
  const sums = { area: 0, x: 0, y: 0, xx: 0, yy: 0, xy: 0 };
  for (const run of runs) {
    const length = run.end - run.start;
    const x = run.start + length / 2;
    const y = run.y + 0.5;
    sums.area += length;
    sums.x += length * x;
    sums.y += length * y;
    sums.xx += length * (x * x + (length * length) / 12);
    sums.yy += length * (y * y + 1 / 12);
    sums.xy += length * x * y;
  }
  const centerX = sums.x / sums.area;
  const centerY = sums.y / sums.area;
  const varianceX = sums.xx / sums.area - centerX ** 2;
  const varianceY = sums.yy / sums.area - centerY ** 2;
  const covariance = sums.xy / sums.area - centerX * centerY;
  const spread = Math.hypot(varianceX - varianceY, 2 * covariance);
  return {
    centerX,
    centerY,
    width: Math.sqrt(6 * (varianceX + varianceY + spread)),
    height: Math.sqrt(6 * (varianceX + varianceY - spread)),
    angle: Math.atan2(2 * covariance, varianceX - varianceY) / 2,
  };
}

/** Returns a rectangle for each connected component of the detector's run-length encoded mask. */
export function findComponents(runBounds: ArrayLike<number>): TextBox[] {
  const boundCount = runBounds.length / 2;
  const runs = Array.from({ length: boundCount / 2 }, (_, index) => ({
    y: getItem(runBounds, 2 * index),
    start: getItem(runBounds, boundCount + 2 * index),
    end: getItem(runBounds, boundCount + 2 * index + 1),
  }));
  return groupConnectedRuns(runs).map(fitRectangle);
}
