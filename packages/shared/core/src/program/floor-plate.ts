import { createPlanRectangle, partitionPolygons, sumPolygonAreas, type PlanMask } from '../convex';
import { clipPolygon, type PlacedVolume, type Polygon } from '../kernel';
import { isUpright, listSectionMasks, partitionByCover, SURFACE_DEPTH, type CutVolume } from './cut-volume';
import type { FloorLevels } from './floors';
import { getUncutFootprint } from './ranking';
import type { FloorPlate } from './types';

/** In metres. A face that lies at the halfway height, give or take rounding, counts as below it. */
const SECTION_OFFSET = 1e-6;

type Plate = Pick<FloorPlate, 'polygons' | 'dependencyTop'>;

function listMaskPolygons(masks: readonly PlanMask[]): Polygon[] {
  return masks
    .map(({ box, planes }) => clipPolygon(createPlanRectangle(box), planes))
    .filter((polygon) => polygon !== null);
}

/** Returns the section at `middle`, and the parts outside it that the uncut volume has at `bottom`. */
function sliceFloor(
  { placed, cuts }: CutVolume,
  bottom: number,
  middle: number,
): { section: Polygon[]; voids: Polygon[] } {
  const cutMasks = listSectionMasks(cuts, middle);
  if (isUpright(placed)) {
    const { inside: voids, outside: section } = partitionPolygons(
      getUncutFootprint(placed).polygons,
      cutMasks,
    );
    return { section, voids };
  }
  const middleMasks = listSectionMasks([placed], middle);
  const bottomMasks = listSectionMasks([placed], bottom);
  const { inside: cutAway, outside: section } = partitionPolygons(listMaskPolygons(middleMasks), cutMasks);
  const besideSlopes = partitionPolygons(listMaskPolygons(bottomMasks), middleMasks).outside;
  return { section, voids: partitionPolygons(cutAway, bottomMasks).inside.concat(besideSlopes) };
}

/** Returns the section halfway up a floor, plus its carved rooms: the voids with solid both underfoot and overhead. */
function createPlate(cutVolume: CutVolume, levels: FloorLevels): Plate {
  const bottom = levels.bottom + SURFACE_DEPTH;
  const middle = levels.middle + SECTION_OFFSET;
  const { section, voids } = sliceFloor(cutVolume, bottom, middle);
  if (voids.length === 0) return { polygons: section, dependencyTop: middle };
  const flooredVoids = partitionPolygons(voids, listSectionMasks(cutVolume.cuts, bottom)).outside;
  if (flooredVoids.length === 0) return { polygons: section, dependencyTop: middle };
  const { inside: rooms, hasSearchedColumns } = partitionByCover(flooredVoids, cutVolume, middle);
  return { polygons: section.concat(rooms), dependencyTop: hasSearchedColumns ? Infinity : middle };
}

/** `earlierVolumes` are the counted neighbors that rank before the volume. */
export function measureFloorPlate(
  cutVolume: CutVolume,
  earlierVolumes: readonly PlacedVolume[],
  levels: FloorLevels,
): FloorPlate {
  const { placed, cuts } = cutVolume;
  const footprint = getUncutFootprint(placed).area;
  const plate = createPlate(cutVolume, levels);
  let uncutArea = footprint;
  if (!isUpright(placed)) {
    const uncutPlate = cuts.length > 0 ? createPlate({ placed, cuts: [] }, levels) : plate;
    uncutArea = sumPolygonAreas(uncutPlate.polygons);
  }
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

/** True when the volume, and each of `neighbors` that reaches either floor, runs upright through both floors. */
export function areFloorsAlike(
  placed: PlacedVolume,
  neighbors: readonly PlacedVolume[],
  lower: FloorLevels,
  upper: FloorLevels,
): boolean {
  const bottom = lower.bottom + SURFACE_DEPTH;
  const top = upper.middle + SECTION_OFFSET;
  function isUniform(other: PlacedVolume): boolean {
    const { min, max } = other.bounds;
    return max[2] <= bottom || min[2] > top || (min[2] <= bottom && max[2] > top && isUpright(other));
  }
  return isUpright(placed) && neighbors.every(isUniform);
}

/** Floors that are alike have no carved rooms, so the copy depends on nothing above its section. */
export function copyFloorPlate(plate: FloorPlate, { bottom, middle }: FloorLevels): FloorPlate {
  return { ...plate, bottom, middle, dependencyTop: middle + SECTION_OFFSET };
}
