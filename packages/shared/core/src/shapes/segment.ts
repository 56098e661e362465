import { clampValue, dotVectors, interpolatePoints, subtractVectors, type Ray, type Vec3 } from '../math';

export type Segment = [start: Vec3, end: Vec3];

export const UP: Vec3 = [0, 0, 1];
const PARALLEL_COSINE = 1 - 1e-8;

export function isSameDirection(a: Vec3, b: Vec3): boolean {
  return dotVectors(a, b) > PARALLEL_COSINE;
}

export function isParallel(a: Vec3, b: Vec3): boolean {
  return Math.abs(dotVectors(a, b)) > PARALLEL_COSINE;
}

export function isHorizontal(direction: Vec3): boolean {
  return Math.abs(direction[2]) < 1e-4;
}

/** Returns the signed distance from `start` to `end` along the unit vector `direction`. */
export function measureAlong(start: Vec3, end: Vec3, direction: Vec3): number {
  return dotVectors(end, direction) - dotVectors(start, direction);
}

export function getMidpoint([start, end]: Segment): Vec3 {
  return interpolatePoints(start, end, 0.5);
}

export function findClosestPoint([start, end]: Segment, point: Vec3): Vec3 {
  const span = subtractVectors(end, start);
  const fraction = measureAlong(start, point, span) / (dotVectors(span, span) || 1);
  return interpolatePoints(start, end, clampValue(fraction, 0, 1));
}

/** Returns the distance along `line` at which it is closest to `other`, or null when they are parallel. */
export function findClosestApproach(line: Ray, other: Ray): number | null {
  if (isParallel(line.direction, other.direction)) return null;
  const cosine = dotVectors(line.direction, other.direction);
  const gap = subtractVectors(other.origin, line.origin);
  return (dotVectors(gap, line.direction) - cosine * dotVectors(gap, other.direction)) / (1 - cosine ** 2);
}

export function listSegments(points: readonly Vec3[]): Segment[] {
  return points.slice(1).map((point, index) => [points[index], point]);
}
