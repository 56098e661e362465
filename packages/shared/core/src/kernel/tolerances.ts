import type { Transform } from '../math';

// Every length is in metres. docs/kernel.md explains how they work together.

/** Within this distance of the origin, the scaled tolerances have the values below. */
const UNSCALED_DISTANCE = 64;
const MAX_TOLERANCE_SCALE = 32;

/** The upper limit of a volume's virtual growth, which decides between coplanar faces. Scaled. */
export const MAX_GROWTH = 2e-5;

/** Faces this close are flush. It exceeds the growth of any two volumes together. Scaled. */
export const FLUSH_TOLERANCE = 2.5 * MAX_GROWTH;

/** A line that would cut a thinner sliver from a polygon does not cut it. Scaled. */
export const CLIP_TOLERANCE = 6e-6;

/** How far a search for neighbors reaches beyond a volume. */
export const CONTACT_MARGIN = FLUSH_TOLERANCE * MAX_TOLERANCE_SCALE;

/** Planes that meet at a smaller angle, in radians, count as parallel: growth applies only between those. */
export const PARALLEL_TOLERANCE = 0.004;

/** The least by which one volume outgrows another. It exceeds the rounding error of a plane. Scaled. */
export const MIN_GROWTH_LEAD = 2e-11;

/**
 * Returns the factor for the scaled tolerances of a volume at `world`. It doubles with the distance from the
 * origin, as the spacing of float32 numbers does, so faces that were flush before such a round trip still
 * are.
 */
export function getToleranceScale(world: Transform): number {
  const distance = Math.max(world[12], -world[12], world[13], -world[13], world[14], -world[14]);
  let scale = 1;
  while (scale < MAX_TOLERANCE_SCALE && scale * UNSCALED_DISTANCE < distance) scale *= 2;
  return scale;
}
