import { createPlanRectangle, partitionPolygons, sumPolygonAreas } from '../convex';
import { getConvexPieces, type PlacedVolume } from '../kernel';
import { toBox } from '../kernel/geometry/box';
import { getLineageId } from '../records';
import { ALIGNMENT_TOLERANCE, listShadowMasks } from './cut-volume';

/** In m². Footprints are ranked in steps of 1 cm², so that rounding error cannot break a tie. */
const FOOTPRINT_STEP = 1e-4;

const footprints = new WeakMap<PlacedVolume, number>();

/** True when every horizontal section of the uncut volume is its footprint. */
export function isUpright({ volume, world }: PlacedVolume): boolean {
  const isHorizontal = (axisIndex: number): boolean =>
    Math.abs(world[axisIndex * 4 + 2]) < ALIGNMENT_TOLERANCE;
  if (isHorizontal(0) && isHorizontal(1)) return true;
  return !volume.profile && isHorizontal(2) && (isHorizontal(0) || isHorizontal(1));
}

function measureUncutFootprint(placed: PlacedVolume): number {
  if (!isUpright(placed)) {
    return sumPolygonAreas(
      partitionPolygons([createPlanRectangle(toBox(placed.bounds))], listShadowMasks(placed)).inside,
    );
  }
  let area = 0;
  for (const { faces, planes } of getConvexPieces(placed)) {
    area += sumPolygonAreas(faces.filter((_, index) => planes[index * 4 + 2] > 0.5));
  }
  return area;
}

/** Returns the plan area of the uncut volume. */
export function getUncutFootprint(placed: PlacedVolume): number {
  const footprint = footprints.get(placed) ?? measureUncutFootprint(placed);
  footprints.set(placed, footprint);
  return footprint;
}

function countFootprintSteps(placed: PlacedVolume): number {
  // Products of typed lengths often fall on a whole or half step. The odd offset keeps them off the boundary.
  return Math.floor(getUncutFootprint(placed) / FOOTPRINT_STEP + Math.SQRT1_2);
}

/** Returns whether `a` counts the floor area that it shares with `b`. */
export function ranksBefore(a: PlacedVolume, b: PlacedVolume): boolean {
  const order =
    (b.volume.nesting ?? 0) - (a.volume.nesting ?? 0) ||
    Number(a.volume.programType === null) - Number(b.volume.programType === null) ||
    Number(a.volume.kind === 'slab') - Number(b.volume.kind === 'slab') ||
    countFootprintSteps(a) - countFootprintSteps(b);
  if (order !== 0) return order < 0;
  const [lineageA, lineageB] = [getLineageId(a.volume), getLineageId(b.volume)];
  return lineageA === lineageB ? a.volume.id < b.volume.id : lineageA < lineageB;
}
