import { countStairSteps, listDoorSwings, type DoorSwing } from '../components';
import type { OptionSolid, PlacedVolume } from '../kernel';
import { offsetPoint, subtractVectors, transformPoint, type Vec3 } from '../math';
import type { Segment } from '../shapes';
import { findVolumesAtHeight } from './openings';
import { isOfFamily } from './volume-roles';

const SWING_SEGMENT_COUNT = 12;

/** Returns, in world coordinates, the swings of the doors that the plane at `height` passes through. */
export function listPlanDoorSwings(solid: OptionSolid, height: number): DoorSwing[] {
  return findVolumesAtHeight(solid, height).flatMap(({ volume, world }) =>
    listDoorSwings(volume).map(({ hinge, closedEnd, openEnd }) => ({
      hinge: transformPoint(world, hinge),
      closedEnd: transformPoint(world, closedEnd),
      openEnd: transformPoint(world, openEnd),
    })),
  );
}

/** Returns a polyline along the open leaf and then around its arc. */
export function sampleDoorSwing({ hinge, closedEnd, openEnd }: DoorSwing): Vec3[] {
  const toOpenEnd = subtractVectors(openEnd, hinge);
  const toClosedEnd = subtractVectors(closedEnd, hinge);
  const arc = Array.from({ length: SWING_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (index / SWING_SEGMENT_COUNT) * (Math.PI / 2);
    return offsetPoint(offsetPoint(hinge, toOpenEnd, Math.cos(angle)), toClosedEnd, Math.sin(angle));
  });
  return [hinge, ...arc];
}

function listUpperFlightLines({ volume: { dims }, world, bounds }: PlacedVolume, height: number): Segment[] {
  const stepCount = countStairSteps(dims.z);
  const firstStep = Math.ceil(((height - bounds.min[2]) / dims.z) * stepCount);
  const risers = Array.from({ length: stepCount - firstStep + 1 }, (_, index): Segment => {
    const y = ((firstStep + index) / stepCount) * dims.y;
    return [transformPoint(world, [0, y, 0]), transformPoint(world, [dims.x, y, 0])];
  });
  if (risers.length < 2) return [];
  const sides = [0, 1].map((side): Segment => [risers[0][side], risers[risers.length - 1][side]]);
  return [...risers.slice(1), ...sides];
}

/** Returns the steps that the plane at `height` removes from each stair, projected onto the stair's floor. */
export function listOverheadStairLines(solid: OptionSolid, height: number): Segment[] {
  return findVolumesAtHeight(solid, height)
    .filter(({ volume }) => isOfFamily(volume, 'stair'))
    .flatMap((stair) => listUpperFlightLines(stair, height));
}
