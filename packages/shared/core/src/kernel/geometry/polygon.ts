import type { PlaneList } from './frame';

/** A convex, planar polygon in world space: x, y and z for each corner. */
export type Polygon = number[];

/** Corners this close to a plane lie on it. In metres. */
const ON_PLANE_TOLERANCE = 1e-9;

/**
 * Returns the part of `polygon` inside the plane that starts at `planes[planeStart]`, or null when there is
 * none, and appends the rest to `outsideParts`. A polygon that lies in the plane is inside.
 */
export function splitPolygon(
  polygon: Polygon,
  planes: PlaneList,
  planeStart: number,
  outsideParts?: Polygon[],
): Polygon | null {
  const distances: number[] = [];
  let hasInside = false;
  let hasOutside = false;
  for (let index = 0; index < polygon.length; index += 3) {
    const distance =
      planes[planeStart] * polygon[index] +
      planes[planeStart + 1] * polygon[index + 1] +
      planes[planeStart + 2] * polygon[index + 2] -
      planes[planeStart + 3];
    const isInside = distance < -ON_PLANE_TOLERANCE;
    const isOutside = distance > ON_PLANE_TOLERANCE;
    hasInside ||= isInside;
    hasOutside ||= isOutside;
    distances.push(isInside || isOutside ? distance : 0);
  }
  if (!hasOutside) return polygon;
  if (!hasInside) {
    outsideParts?.push(polygon);
    return null;
  }

  const inside: Polygon = [];
  const outside: Polygon = [];
  for (let corner = 0; corner < distances.length; corner++) {
    const next = (corner + 1) % distances.length;
    const distance = distances[corner];
    const x = polygon[corner * 3];
    const y = polygon[corner * 3 + 1];
    const z = polygon[corner * 3 + 2];
    if (distance <= 0) inside.push(x, y, z);
    if (distance >= 0) outside.push(x, y, z);
    if (distance * distances[next] < 0) {
      const fraction = distance / (distance - distances[next]);
      const crossingX = x + (polygon[next * 3] - x) * fraction;
      const crossingY = y + (polygon[next * 3 + 1] - y) * fraction;
      const crossingZ = z + (polygon[next * 3 + 2] - z) * fraction;
      inside.push(crossingX, crossingY, crossingZ);
      outside.push(crossingX, crossingY, crossingZ);
    }
  }
  outsideParts?.push(outside);
  return inside;
}

/** Returns the part of `polygon` inside all of `planes`, or null when there is none. */
export function clipPolygon(polygon: Polygon, planes: PlaneList, outsideParts?: Polygon[]): Polygon | null {
  let inside: Polygon | null = polygon;
  for (let start = 0; inside && start < planes.length; start += 4)
    inside = splitPolygon(inside, planes, start, outsideParts);
  return inside;
}

/** Returns what is left of `polygon` outside the convex region of `planes`, as disjoint convex polygons. */
export function subtractFromPolygon(polygon: Polygon, planes: PlaneList): Polygon[] {
  const outsideParts: Polygon[] = [];
  return clipPolygon(polygon, planes, outsideParts) ? outsideParts : [polygon];
}

export function measurePolygonArea(polygon: ArrayLike<number>): number {
  let sumX = 0;
  let sumY = 0;
  let sumZ = 0;
  for (let index = 3; index + 3 < polygon.length; index += 3) {
    const firstX = polygon[index] - polygon[0];
    const firstY = polygon[index + 1] - polygon[1];
    const firstZ = polygon[index + 2] - polygon[2];
    const secondX = polygon[index + 3] - polygon[0];
    const secondY = polygon[index + 4] - polygon[1];
    const secondZ = polygon[index + 5] - polygon[2];
    sumX += firstY * secondZ - firstZ * secondY;
    sumY += firstZ * secondX - firstX * secondZ;
    sumZ += firstX * secondY - firstY * secondX;
  }
  return Math.sqrt(sumX * sumX + sumY * sumY + sumZ * sumZ) / 2;
}
