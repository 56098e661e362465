import { findVolumesNear } from '../glue';
import type { PlacedVolume } from '../kernel';
import { dotVectors, measureDistance, type Vec3 } from '../math';
import { listCorners } from '../shapes';
import { findLowest, isVisible } from './pick';
import { limitSearchRadius } from './search-radius';
import type { SnapScene } from './types';

/** In pick radii: about a quarter of the screen. */
const SEARCH_RADIUS = 30;
/** In pick radii. A city's corners would hide the grid, so only an adjacent building counts. */
const CONTEXT_SEARCH_RADIUS = 3;
/** More sources would leave no position free of an alignment. */
const MAX_SOURCE_COUNT = 12;
const MAX_CANDIDATE_COUNT = 40;
/** An outline with more points is a curve, whose corners mean nothing. */
const MAX_PROFILE_POINTS = 12;

export interface Alignment {
  /** How far to move along the direction in order to line up with `source`. */
  offset: number;
  source: Vec3;
}

function measureSquaredGap({ bounds: { min, max } }: PlacedVolume, point: Vec3): number {
  const x = Math.max(min[0] - point[0], point[0] - max[0], 0);
  const y = Math.max(min[1] - point[1], point[1] - max[1], 0);
  const z = Math.max(min[2] - point[2], point[2] - max[2], 0);
  return x * x + y * y + z * z;
}

/** Returns the visible corners of the volumes nearest to `point`. */
export function listAlignmentSources(
  scene: SnapScene,
  point: Vec3,
  pickRadius: number,
  excludeIds?: ReadonlySet<string>,
): Vec3[] {
  const radius = limitSearchRadius(
    scene.solid,
    point,
    SEARCH_RADIUS * pickRadius,
    MAX_CANDIDATE_COUNT + (excludeIds?.size ?? 0),
  );
  return findVolumesNear(scene.solid, point, radius)
    .filter(
      ({ volume }) => !excludeIds?.has(volume.id) && (volume.profile?.length ?? 0) <= MAX_PROFILE_POINTS,
    )
    .filter(
      (placed) =>
        placed.volume.kind !== 'context' ||
        measureSquaredGap(placed, point) <= (CONTEXT_SEARCH_RADIUS * pickRadius) ** 2,
    )
    .sort((a, b) => measureSquaredGap(a, point) - measureSquaredGap(b, point))
    .slice(0, MAX_SOURCE_COUNT)
    .flatMap(listCorners)
    .filter((corner) => isVisible(scene, corner));
}

/** Finds the smallest move of `point` along `direction`, within `tolerance`, that lines it up with a source. */
export function findAlignment(
  sources: readonly Vec3[],
  point: Vec3,
  direction: Vec3,
  tolerance: number,
): Alignment | null {
  const coordinate = dotVectors(point, direction);
  const getOffset = (source: Vec3): number => dotVectors(source, direction) - coordinate;
  // Among sources in one plane, the nearest gives the shortest guide.
  const source = findLowest(
    sources,
    tolerance,
    (candidate) => Math.abs(getOffset(candidate)) + 1e-7 * measureDistance(candidate, point),
  );
  return source && { offset: getOffset(source), source };
}

/** As `findAlignment`, for whichever end of a body with these `corners` is nearer to lining up. */
export function findBodyAlignment(
  sources: readonly Vec3[],
  corners: readonly Vec3[],
  direction: Vec3,
  tolerance: number,
): (Alignment & { corner: Vec3 }) | null {
  const candidates = [1, -1].flatMap((sign) => {
    const corner = findLowest(corners, Infinity, (point) => sign * dotVectors(point, direction)) as Vec3;
    const alignment = findAlignment(sources, corner, direction, tolerance);
    return alignment ? [{ ...alignment, corner }] : [];
  });
  return findLowest(candidates, Infinity, ({ offset }) => Math.abs(offset));
}
