import { createPlanRectangle, movePolygonToHeight, partitionPolygons, sumPolygonAreas } from '../convex';
import { getConvexPieces, type PlacedVolume, type Polygon } from '../kernel';
import { toBox } from '../kernel/geometry/box';
import { getLineageId } from '../records';
import { isUpright, listShadowMasks } from './cut-volume';

/** In m². Footprints are ranked in steps of 1 cm², so that rounding error cannot break a tie. */
const FOOTPRINT_STEP = 1e-4;

interface Footprint {
  polygons: Polygon[];
  area: number;
}

const footprints = new WeakMap<PlacedVolume, Footprint>();

function listFootprintPolygons(placed: PlacedVolume): Polygon[] {
  if (!isUpright(placed)) {
    return partitionPolygons([createPlanRectangle(toBox(placed.bounds))], listShadowMasks(placed)).inside;
  }
  return getConvexPieces(placed).map(({ faces, planes }) => {
    const topIndex = faces.findIndex((_, index) => planes[index * 4 + 2] > 0.5);
    return movePolygonToHeight(faces[topIndex], 0);
  });
}

/** Returns the uncut volume as seen from above. */
export function getUncutFootprint(placed: PlacedVolume): Footprint {
  let footprint = footprints.get(placed);
  if (!footprint) {
    const polygons = listFootprintPolygons(placed);
    footprint = { polygons, area: sumPolygonAreas(polygons) };
    footprints.set(placed, footprint);
  }
  return footprint;
}

function countFootprintSteps(placed: PlacedVolume): number {
  // Products of typed lengths often fall on a whole or half step. The odd offset keeps them off the boundary.
  return Math.floor(getUncutFootprint(placed).area / FOOTPRINT_STEP + Math.SQRT1_2);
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
