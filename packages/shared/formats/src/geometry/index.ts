import type { Bounds, Vec3 } from '@basswood/core/math';

/** `coordinates` holds x, y, z for each of at least one point. */
export function computeCoordinateBounds(coordinates: ArrayLike<number>): Bounds {
  const min: Vec3 = [Infinity, Infinity, Infinity];
  const max: Vec3 = [-Infinity, -Infinity, -Infinity];
  for (let index = 0; index < coordinates.length; index++) {
    min[index % 3] = Math.min(min[index % 3], coordinates[index]);
    max[index % 3] = Math.max(max[index % 3], coordinates[index]);
  }
  return { min, max };
}

/** Rotates the scene's Z-up coordinates into the Y-up axes of glTF and OBJ. North becomes -Z. */
export function convertToYUp(coordinates: ArrayLike<number>): Float64Array {
  const converted = new Float64Array(coordinates.length);
  for (let offset = 0; offset < coordinates.length; offset += 3) {
    converted[offset] = coordinates[offset];
    converted[offset + 1] = coordinates[offset + 2];
    converted[offset + 2] = -coordinates[offset + 1];
  }
  return converted;
}
