import type { OptionSolid } from '../kernel';
import { computeBounds, dotVectors, offsetPoint, type Bounds, type Ray, type Vec3 } from '../math';
import type { Range } from '../records';
import { CONTACT_TOLERANCE, isPointInVolume, listFaces, measureAlong, type Placement } from '../shapes';
import { collectIds } from './hierarchy';
import { findVolumesAround, isCut, isMaterial } from './neighbors';
import { getHighestNesting } from './nesting';

function listCrossings(placement: Placement, { origin, direction }: Ray, maxDistance: number): number[] {
  return listFaces(placement)
    .map(({ corners, normal }) => measureAlong(origin, corners[0], normal) / dotVectors(direction, normal))
    .filter((distance) => distance > 0 && distance < maxDistance)
    .filter((distance) =>
      isPointInVolume(placement, offsetPoint(origin, direction, distance), CONTACT_TOLERANCE),
    );
}

function isSolidAt(placements: readonly Placement[], point: Vec3): boolean {
  const enclosing = placements.filter((placement) => isPointInVolume(placement, point));
  return (
    getHighestNesting(enclosing.filter(({ volume }) => isMaterial(volume))) >
    getHighestNesting(enclosing.filter(({ volume }) => isCut(volume)))
  );
}

/**
 * Returns the stretches of `ray` that lie in material, nearest first, ignoring door and window openings.
 * `pending` holds edited volumes that take the place of their versions in `solid`.
 */
export function listSolidSpans(
  solid: OptionSolid,
  ray: Ray,
  maxDistance: number,
  pending: readonly Placement[] = [],
): Range[] {
  const pendingIds = collectIds(pending);
  const bounds = computeBounds([ray.origin, offsetPoint(ray.origin, ray.direction, maxDistance)]) as Bounds;
  const stored = findVolumesAround(solid, bounds).filter(({ volume }) => !pendingIds.has(volume.id));
  const crossed = [...stored, ...pending]
    .filter(({ volume }) => isMaterial(volume) || isCut(volume))
    .map((placement) => ({ placement, crossings: listCrossings(placement, ray, maxDistance) }))
    .filter(({ placement, crossings }) => crossings.length > 0 || isPointInVolume(placement, ray.origin));
  const placements = crossed.map(({ placement }) => placement);
  const distances = [...crossed.flatMap(({ crossings }) => crossings), maxDistance].sort((a, b) => a - b);

  const spans: Range[] = [];
  let start = 0;
  for (const end of distances) {
    if (end - start <= CONTACT_TOLERANCE) continue;
    if (isSolidAt(placements, offsetPoint(ray.origin, ray.direction, (start + end) / 2))) {
      const lastSpan = spans[spans.length - 1];
      if (lastSpan?.max === start) lastSpan.max = end;
      else spans.push({ min: start, max: end });
    }
    start = end;
  }
  return spans;
}

/** Returns the distance along `ray` to the first air, which is zero when it starts in air. */
export function measureSolidDepth(
  solid: OptionSolid,
  ray: Ray,
  maxDistance: number,
  pending: readonly Placement[] = [],
): number {
  const [firstSpan] = listSolidSpans(solid, ray, maxDistance, pending);
  return firstSpan?.min === 0 ? firstSpan.max : 0;
}
