import type { Bounds, Vec3 } from '../../math';

/** An axis-aligned box as one flat array, for hot loops: the minimum x, y, z, then the maximum x, y, z. */
export type Box = number[];

export function createEmptyBox(): Box {
  return [Infinity, Infinity, Infinity, -Infinity, -Infinity, -Infinity];
}

export function createBoxAround([x, y, z]: Vec3, radius: number): Box {
  return [x - radius, y - radius, z - radius, x + radius, y + radius, z + radius];
}

export function toBox({ min, max }: Bounds): Box {
  return [min[0], min[1], min[2], max[0], max[1], max[2]];
}

export function toBounds(box: Box): Bounds {
  return { min: [box[0], box[1], box[2]], max: [box[3], box[4], box[5]] };
}

export function expandBox(box: Box, x: number, y: number, z: number): void {
  if (x < box[0]) box[0] = x;
  if (y < box[1]) box[1] = y;
  if (z < box[2]) box[2] = z;
  if (x > box[3]) box[3] = x;
  if (y > box[4]) box[4] = y;
  if (z > box[5]) box[5] = z;
}

export function padBox(box: Box, margin: number): Box {
  return [
    box[0] - margin,
    box[1] - margin,
    box[2] - margin,
    box[3] + margin,
    box[4] + margin,
    box[5] + margin,
  ];
}

export function mergeBoxes(a: Box, b: Box): Box {
  return [
    a[0] < b[0] ? a[0] : b[0],
    a[1] < b[1] ? a[1] : b[1],
    a[2] < b[2] ? a[2] : b[2],
    a[3] > b[3] ? a[3] : b[3],
    a[4] > b[4] ? a[4] : b[4],
    a[5] > b[5] ? a[5] : b[5],
  ];
}

export function intersectBoxes(a: Box, b: Box): Box {
  return [
    Math.max(a[0], b[0]),
    Math.max(a[1], b[1]),
    Math.max(a[2], b[2]),
    Math.min(a[3], b[3]),
    Math.min(a[4], b[4]),
    Math.min(a[5], b[5]),
  ];
}

/** Boxes that only touch overlap too. */
export function doBoxesOverlap(a: Box, b: Box): boolean {
  return a[2] <= b[5] && a[5] >= b[2] && a[0] <= b[3] && a[3] >= b[0] && a[1] <= b[4] && a[4] >= b[1];
}
