import { doVolumesOverlap, type OptionSolid, type PlacedVolume } from '../kernel';
import { offsetPoint, type Bounds, type Vec3 } from '../math';
import type { Volume } from '../records';
import { getWorldBounds, PROBE_DISTANCE, type Placement } from '../shapes';

export function isCut(volume: Volume): boolean {
  return volume.csgOp === 'subtract';
}

/** True for the add volumes that merge into the solid, which components and context do not. */
export function isMaterial(volume: Volume): boolean {
  return volume.csgOp === 'add' && volume.kind !== 'component' && volume.kind !== 'context';
}

export function findVolumesAround(
  solid: OptionSolid,
  bounds: Bounds,
  margin = PROBE_DISTANCE,
): PlacedVolume[] {
  return solid.findVolumesInBounds({
    min: offsetPoint(bounds.min, [1, 1, 1], -margin),
    max: offsetPoint(bounds.max, [1, 1, 1], margin),
  });
}

export function findVolumesNear(solid: OptionSolid, point: Vec3, radius = PROBE_DISTANCE): PlacedVolume[] {
  return findVolumesAround(solid, { min: point, max: point }, radius);
}

/** Returns the other volumes that pass `isIncluded` and share space with `placement`. */
export function listOverlapping(
  solid: OptionSolid,
  placement: Placement,
  isIncluded: (volume: Volume) => boolean,
): PlacedVolume[] {
  return solid
    .findVolumesInBounds(getWorldBounds(placement))
    .filter(({ volume }) => volume.id !== placement.volume.id && isIncluded(volume))
    .filter((other) => doVolumesOverlap(placement, other));
}
