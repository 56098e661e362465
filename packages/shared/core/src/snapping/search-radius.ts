import { findVolumesNear } from '../glue';
import type { OptionSolid } from '../kernel';
import type { Vec3 } from '../math';

/** In metres. */
const MIN_SEARCH_RADIUS = 0.4;
const GROWTH_FACTOR = 1.8;

/**
 * Returns the largest radius, up to `maxRadius`, that holds at most `maxVolumeCount` volumes. Seen from afar, a
 * fingertip covers a whole building, and searching all of that would take seconds on a phone.
 */
export function limitSearchRadius(
  solid: OptionSolid,
  center: Vec3,
  maxRadius: number,
  maxVolumeCount: number,
): number {
  let radius = Math.min(MIN_SEARCH_RADIUS, maxRadius);
  while (radius < maxRadius) {
    const nextRadius = Math.min(radius * GROWTH_FACTOR, maxRadius);
    if (findVolumesNear(solid, center, nextRadius).length > maxVolumeCount) break;
    radius = nextRadius;
  }
  return radius;
}
