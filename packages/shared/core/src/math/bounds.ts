import { vec3 } from 'gl-matrix';
import { interpolatePoints, measureDistance, type Vec3 } from './vector';

/** An axis-aligned bounding box. */
export interface Bounds {
  min: Vec3;
  max: Vec3;
}

/** Returns null when `points` is empty. */
export function computeBounds(points: readonly Vec3[]): Bounds | null {
  if (points.length === 0) return null;
  const bounds: Bounds = { min: [...points[0]], max: [...points[0]] };
  for (const point of points) {
    vec3.min(bounds.min, bounds.min, point);
    vec3.max(bounds.max, bounds.max, point);
  }
  return bounds;
}

export function mergeBounds(boundsList: readonly (Bounds | null | undefined)[]): Bounds | null {
  return computeBounds(boundsList.flatMap((bounds) => (bounds ? [bounds.min, bounds.max] : [])));
}

export function getBoundsCenter(bounds: Bounds): Vec3 {
  return interpolatePoints(bounds.min, bounds.max, 0.5);
}

export function getBoundsRadius(bounds: Bounds): number {
  return measureDistance(bounds.min, bounds.max) / 2;
}

export function listBoundsCorners({ min, max }: Bounds): Vec3[] {
  return [min[2], max[2]].flatMap((z): Vec3[] => [
    [min[0], min[1], z],
    [max[0], min[1], z],
    [max[0], max[1], z],
    [min[0], max[1], z],
  ]);
}
