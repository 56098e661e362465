import type { OptionSolid, PlacedVolume } from '../kernel';
import { getAxis } from '../math';
import { hasOpening, isSolidVolume, LIMITS } from '../records';
import type { Extent } from './plane-frame';
import { isWallLike } from './volume-roles';

/** In metres. A cut this narrow passes through a wall; a wider one could be a corridor. */
const MAX_OPENING_DEPTH = 0.8;
const MIN_LINTEL_HEIGHT = 0.01;

const WORLD_RADIUS = LIMITS.maxDistanceFromOrigin + 2 * LIMITS.maxDimension;
const WORLD_EXTENT: Extent = { min: [-WORLD_RADIUS, -WORLD_RADIUS], max: [WORLD_RADIUS, WORLD_RADIUS] };

/** Returns the volumes whose bounds meet the horizontal plane at `height`, within `extent`. */
export function findVolumesAtHeight(
  solid: OptionSolid,
  height: number,
  extent = WORLD_EXTENT,
): PlacedVolume[] {
  return solid.findVolumesInBounds({ min: [...extent.min, height], max: [...extent.max, height] });
}

function measureNarrowerSide({ volume, world }: PlacedVolume): number {
  const sides = [volume.dims.x, volume.dims.y, volume.dims.z];
  const horizontalAxes = ([0, 1, 2] as const).filter(
    (axis) => Math.abs(getAxis(world, axis)[2]) < Math.SQRT1_2,
  );
  return Math.min(...horizontalAxes.map((axis) => sides[axis]));
}

/** A plain cut is a doorway or a window when it leaves a lintel and does not carve a room out of a mass. */
function isOpeningCut(solid: OptionSolid, cut: PlacedVolume, height: number): boolean {
  const { min, max } = cut.bounds;
  const lintels = findVolumesAtHeight(solid, height, { min: [min[0], min[1]], max: [max[0], max[1]] }).filter(
    ({ volume, bounds }) => isSolidVolume(volume) && bounds.max[2] >= max[2] + MIN_LINTEL_HEIGHT,
  );
  if (lintels.length === 0) return false;
  return measureNarrowerSide(cut) <= MAX_OPENING_DEPTH || lintels.every(({ volume }) => isWallLike(volume));
}

/** Returns the ids of the doors, windows and plain openings that the plane at `height` passes through. */
export function findOpeningIds(solid: OptionSolid, height: number): Set<string> {
  const openings = findVolumesAtHeight(solid, height).filter(
    (placed) =>
      hasOpening(placed.volume) ||
      (placed.volume.csgOp === 'subtract' && isOpeningCut(solid, placed, height)),
  );
  return new Set(openings.map(({ volume }) => volume.id));
}
