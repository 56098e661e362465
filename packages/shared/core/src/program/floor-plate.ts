import { createPlanRectangle, partitionPolygons, sumPolygonAreas, type PlanMask } from '../convex';
import { clipPolygon, type PlacedVolume, type Polygon } from '../kernel';
import {
  listSectionMasks,
  partitionByCover,
  partitionByRoof,
  SURFACE_DEPTH,
  type CutVolume,
} from './cut-volume';
import type { FloorLevels } from './floors';
import { getUncutFootprint, isUpright } from './ranking';
import type { FloorPlate } from './types';

/** In metres. A face that lies at the halfway height, give or take rounding, counts as below it. */
const SECTION_OFFSET = 1e-6;

type Plate = Pick<FloorPlate, 'polygons' | 'dependencyTop'>;

function listMaskPolygons(masks: readonly PlanMask[]): Polygon[] {
  return masks
    .map(({ box, planes }) => clipPolygon(createPlanRectangle(box), planes))
    .filter((polygon) => polygon !== null);
}

/** Returns the section halfway up a floor, and the parts outside it that have solid underfoot. */
function sliceFloor(
  { placed, cuts }: CutVolume,
  bottom: number,
  middle: number,
): { section: Polygon[]; openFloor: Polygon[] } {
  const middleMasks = listSectionMasks([placed], middle);
  const { inside: cutAway, outside: section } = partitionPolygons(
    listMaskPolygons(middleMasks),
    listSectionMasks(cuts, middle),
  );
  let openParts = cutAway;
  if (!isUpright(placed)) {
    const bottomMasks = listSectionMasks([placed], bottom);
    const underSlopes = partitionPolygons(listMaskPolygons(bottomMasks), middleMasks).outside;
    openParts = partitionPolygons(cutAway, bottomMasks).inside.concat(underSlopes);
  }
  if (openParts.length === 0) return { section, openFloor: [] };
  return { section, openFloor: partitionPolygons(openParts, listSectionMasks(cuts, bottom)).outside };
}

/** Returns the section halfway up a floor, plus its carved rooms: the open floor that has solid overhead. */
function createPlate(cutVolume: CutVolume, levels: FloorLevels): Plate {
  const middle = levels.middle + SECTION_OFFSET;
  const { section, openFloor } = sliceFloor(cutVolume, levels.bottom + SURFACE_DEPTH, middle);
  if (openFloor.length === 0) return { polygons: section, dependencyTop: middle };
  // One more section settles most rooms. Only what it leaves uncovered needs the search in 3D.
  const { inside: roofed, outside: unroofed } = partitionByRoof(openFloor, cutVolume);
  return {
    polygons: section.concat(roofed, partitionByCover(unroofed, cutVolume, middle).inside),
    dependencyTop: unroofed.length > 0 ? Infinity : middle,
  };
}

/** `earlierVolumes` are the counted neighbors that rank before the volume. */
export function measureFloorPlate(
  cutVolume: CutVolume,
  earlierVolumes: readonly PlacedVolume[],
  levels: FloorLevels,
): FloorPlate {
  const { placed } = cutVolume;
  const footprint = getUncutFootprint(placed);
  const uncutArea = isUpright(placed)
    ? footprint
    : sumPolygonAreas(createPlate({ placed, cuts: [] }, levels).polygons);
  const plate = createPlate(cutVolume, levels);
  const { inside: shared, outside: polygons } = partitionPolygons(
    plate.polygons,
    listSectionMasks(earlierVolumes, levels.middle + SECTION_OFFSET),
  );
  const area = sumPolygonAreas(polygons);
  const overlapArea = sumPolygonAreas(shared);
  return {
    bottom: levels.bottom,
    middle: levels.middle,
    polygons,
    dependencyTop: plate.dependencyTop,
    plainArea: footprint,
    slopeArea: footprint - uncutArea,
    cutArea: uncutArea - overlapArea - area,
    overlapArea,
    area,
  };
}
