import Flatbush from 'flatbush';
import type { Vec3 } from '../math';

// Points here are x and y in a plane's frame, and the signed distance from it: negative beyond the cut.

/** In metres. A triangle hides only what lies further behind it than this, so never its own edges. */
const DEPTH_TOLERANCE = 0.002;
/** In metres. Each triangle also hides this much around it, so that nothing shows between two neighbors. */
const EDGE_TOLERANCE = 2e-4;
/** Depth per unit of width. A steeper triangle is seen edge-on and hides nothing. */
const MAX_DEPTH_SLOPE = 100;

/** Part of a segment, as fractions of its length. */
export type Interval = [start: number, end: number];

/** The coefficients of `a * x + b * y + c`. */
type LinearFunction = [a: number, b: number, c: number];

interface Occluder {
  corners: Vec3[];
  /** Positive inside the triangle. */
  sides: LinearFunction[];
  depth: LinearFunction;
}

function evaluateAt(coefficients: LinearFunction, point: Vec3): number {
  return coefficients[0] * point[0] + coefficients[1] * point[1] + coefficients[2];
}

/** Narrows `interval` to where a linear function with the given end values is positive. False if nothing is left. */
export function narrowInterval(interval: Interval, startValue: number, endValue: number): boolean {
  if (startValue < 0 && endValue < 0) return false;
  const root = startValue / (startValue - endValue);
  if (startValue < 0) interval[0] = Math.max(interval[0], root);
  else if (endValue < 0) interval[1] = Math.min(interval[1], root);
  return interval[0] < interval[1];
}

function createSide(start: Vec3, end: Vec3): LinearFunction {
  const length = Math.hypot(end[0] - start[0], end[1] - start[1]);
  const a = (start[1] - end[1]) / length;
  const b = (end[0] - start[0]) / length;
  return [a, b, EDGE_TOLERANCE - a * start[0] - b * start[1]];
}

function createOccluder(corners: Vec3[]): Occluder | null {
  const [p, q, r] = corners;
  const doubleArea = (q[0] - p[0]) * (r[1] - p[1]) - (q[1] - p[1]) * (r[0] - p[0]);
  if (doubleArea < EDGE_TOLERANCE ** 2) return null;
  const a = ((q[2] - p[2]) * (r[1] - p[1]) - (r[2] - p[2]) * (q[1] - p[1])) / doubleArea;
  const b = ((r[2] - p[2]) * (q[0] - p[0]) - (q[2] - p[2]) * (r[0] - p[0])) / doubleArea;
  if (Math.hypot(a, b) > MAX_DEPTH_SLOPE) return null;
  return {
    corners,
    sides: [createSide(p, q), createSide(q, r), createSide(r, p)],
    depth: [a, b, p[2] - a * p[0] - b * p[1]],
  };
}

function findHiddenInterval({ sides, depth }: Occluder, start: Vec3, end: Vec3): Interval | null {
  const interval: Interval = [0, 1];
  const startDepth = evaluateAt(depth, start);
  const endDepth = evaluateAt(depth, end);
  const isHidden =
    narrowInterval(interval, startDepth - start[2] - DEPTH_TOLERANCE, endDepth - end[2] - DEPTH_TOLERANCE) &&
    // The part of a triangle that the section removes hides nothing.
    narrowInterval(interval, EDGE_TOLERANCE - startDepth, EDGE_TOLERANCE - endDepth) &&
    sides.every((side) => narrowInterval(interval, evaluateAt(side, start), evaluateAt(side, end)));
  return isHidden ? interval : null;
}

function subtractInterval(intervals: Interval[], [hiddenStart, hiddenEnd]: Interval): Interval[] {
  const remaining: Interval[] = [];
  for (const [start, end] of intervals) {
    if (start < hiddenStart) remaining.push([start, Math.min(end, hiddenStart)]);
    if (end > hiddenEnd) remaining.push([Math.max(start, hiddenEnd), end]);
  }
  return remaining;
}

function computeSearchBox(points: Vec3[]): [number, number, number, number] {
  const xs = points.map((point) => point[0]);
  const ys = points.map((point) => point[1]);
  return [
    Math.min(...xs) - EDGE_TOLERANCE,
    Math.min(...ys) - EDGE_TOLERANCE,
    Math.max(...xs) + EDGE_TOLERANCE,
    Math.max(...ys) + EDGE_TOLERANCE,
  ];
}

/** Returns a function that lists the parts of a segment that no front-facing triangle hides. */
export function createVisibilityTest(triangles: readonly Vec3[][]): (start: Vec3, end: Vec3) => Interval[] {
  const occluders = triangles.map(createOccluder).filter((occluder) => occluder !== null);
  if (occluders.length === 0) return () => [[0, 1]];
  const tree = new Flatbush(occluders.length);
  for (const { corners } of occluders) tree.add(...computeSearchBox(corners));
  tree.finish();

  return (start, end) => {
    let visible: Interval[] = [[0, 1]];
    for (const index of tree.search(...computeSearchBox([start, end]))) {
      const hidden = findHiddenInterval(occluders[index], start, end);
      if (hidden) visible = subtractInterval(visible, hidden);
      if (visible.length === 0) break;
    }
    return visible;
  };
}
