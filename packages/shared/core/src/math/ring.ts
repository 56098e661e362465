import type { Vec2 } from './vector';

/** A closed polygon boundary; the first point is not repeated at the end. */
export type Ring = Vec2[];

/** Positive for a counter-clockwise `ring`. */
export function measureSignedArea(ring: readonly Vec2[]): number {
  let doubleArea = 0;
  for (let index = 0, previous = ring.length - 1; index < ring.length; previous = index++) {
    doubleArea += (ring[previous][0] - ring[index][0]) * (ring[previous][1] + ring[index][1]);
  }
  return doubleArea / 2;
}

export function isPointInRing([x, y]: Vec2, ring: readonly Vec2[]): boolean {
  let isInside = false;
  for (let index = 0, previous = ring.length - 1; index < ring.length; previous = index++) {
    const start = ring[previous];
    const end = ring[index];
    if (start[1] > y === end[1] > y) continue;
    const crossingX = start[0] + ((y - start[1]) / (end[1] - start[1])) * (end[0] - start[0]);
    if (x < crossingX) isInside = !isInside;
  }
  return isInside;
}

/** Returns the point on the boundary of `ring` that is nearest to the given point. */
export function findClosestRingPoint([x, y]: Vec2, ring: readonly Vec2[]): Vec2 {
  let closest = ring[0];
  let minSquaredDistance = Infinity;
  for (let index = 0, previous = ring.length - 1; index < ring.length; previous = index++) {
    const start = ring[previous];
    const edgeX = ring[index][0] - start[0];
    const edgeY = ring[index][1] - start[1];
    const projection = ((x - start[0]) * edgeX + (y - start[1]) * edgeY) / (edgeX * edgeX + edgeY * edgeY);
    // A zero-length edge gives NaN, which selects its start.
    const fraction = projection > 0 ? Math.min(1, projection) : 0;
    const candidate: Vec2 = [start[0] + fraction * edgeX, start[1] + fraction * edgeY];
    const squaredDistance = (candidate[0] - x) ** 2 + (candidate[1] - y) ** 2;
    if (squaredDistance < minSquaredDistance) {
      closest = candidate;
      minSquaredDistance = squaredDistance;
    }
  }
  return closest;
}
