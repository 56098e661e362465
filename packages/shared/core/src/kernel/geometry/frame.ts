import type { Transform } from '../../math';
import type { Box } from './box';

/**
 * Four numbers for each plane: its outward unit normal and its offset. The inside is `normal · point <=
 * offset`.
 */
export type PlaneList = number[];

/** Twelve numbers: the center, then three vectors from the center to the middles of three adjacent faces. */
export type OrientedBox = number[];

export const IDENTITY: Transform = [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1];

/**
 * Returns the local planes x = 0, y = 0 and z = 0 of `world`: the distances of a world point from them are
 * its local coordinates. This is the true inverse, not the transpose, because a rotation that went through
 * float32 is skewed by more than the kernel's tolerances.
 */
export function createAxisPlanes(world: Transform): PlaneList {
  const { 0: xx, 1: xy, 2: xz, 4: yx, 5: yy, 6: yz, 8: zx, 9: zy, 10: zz } = world;
  // prettier-ignore
  const planes = [
    yy * zz - yz * zy, yz * zx - yx * zz, yx * zy - yy * zx, 0,
    zy * xz - zz * xy, zz * xx - zx * xz, zx * xy - zy * xx, 0,
    xy * yz - xz * yy, xz * yx - xx * yz, xx * yy - xy * yx, 0,
  ];
  const determinant = xx * planes[0] + xy * planes[1] + xz * planes[2];
  for (let index = 0; index < 12; index += 4) {
    const x = (planes[index] /= determinant);
    const y = (planes[index + 1] /= determinant);
    const z = (planes[index + 2] /= determinant);
    planes[index + 3] = x * world[12] + y * world[13] + z * world[14];
  }
  return planes;
}

export function createOrientedBox(world: Transform, localBox: Box): OrientedBox {
  const { 0: xx, 1: xy, 2: xz, 4: yx, 5: yy, 6: yz, 8: zx, 9: zy, 10: zz } = world;
  const halfX = (localBox[3] - localBox[0]) / 2;
  const halfY = (localBox[4] - localBox[1]) / 2;
  const halfZ = (localBox[5] - localBox[2]) / 2;
  const x = localBox[0] + halfX;
  const y = localBox[1] + halfY;
  const z = localBox[2] + halfZ;
  // prettier-ignore
  return [
    xx * x + yx * y + zx * z + world[12], xy * x + yy * y + zy * z + world[13], xz * x + yz * y + zz * z + world[14],
    xx * halfX, xy * halfX, xz * halfX,
    yx * halfY, yy * halfY, yz * halfY,
    zx * halfZ, zy * halfZ, zz * halfZ,
  ];
}

/** Returns `|a| + |b| + |c|`. An interpreter pays more for a call to `Math.abs` than for a comparison. */
function sumMagnitudes(a: number, b: number, c: number): number {
  return (a < 0 ? -a : a) + (b < 0 ? -b : b) + (c < 0 ? -c : c);
}

export function measureWorldBox(oriented: OrientedBox): Box {
  const { 0: x, 1: y, 2: z } = oriented;
  const halfX = sumMagnitudes(oriented[3], oriented[6], oriented[9]);
  const halfY = sumMagnitudes(oriented[4], oriented[7], oriented[10]);
  const halfZ = sumMagnitudes(oriented[5], oriented[8], oriented[11]);
  return [x - halfX, y - halfY, z - halfZ, x + halfX, y + halfY, z + halfZ];
}

/** Returns the box round `oriented` in the frame of `axisPlanes`, or null when it misses `localLimits`. */
export function measureLocalBox(oriented: OrientedBox, axisPlanes: PlaneList, localLimits: Box): Box | null {
  const box = [NaN, NaN, NaN, NaN, NaN, NaN];
  for (let axis = 0; axis < 3; axis++) {
    const x = axisPlanes[axis * 4];
    const y = axisPlanes[axis * 4 + 1];
    const z = axisPlanes[axis * 4 + 2];
    const center = x * oriented[0] + y * oriented[1] + z * oriented[2] - axisPlanes[axis * 4 + 3];
    const radius = sumMagnitudes(
      x * oriented[3] + y * oriented[4] + z * oriented[5],
      x * oriented[6] + y * oriented[7] + z * oriented[8],
      x * oriented[9] + y * oriented[10] + z * oriented[11],
    );
    const min = center - radius;
    const max = center + radius;
    if (min > localLimits[axis + 3] || max < localLimits[axis]) return null;
    box[axis] = min;
    box[axis + 3] = max;
  }
  return box;
}

/** Returns the signed distance of `point` from the plane that starts at `planes[start]`. */
export function measurePlaneDistance(planes: PlaneList, start: number, point: readonly number[]): number {
  return (
    planes[start] * point[0] + planes[start + 1] * point[1] + planes[start + 2] * point[2] - planes[start + 3]
  );
}

export function isInsidePlanes(planes: PlaneList, point: readonly number[], margin: number): boolean {
  for (let start = 0; start < planes.length; start += 4) {
    if (measurePlaneDistance(planes, start, point) > margin) return false;
  }
  return true;
}
