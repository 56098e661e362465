import {
  createPlanRectangle,
  partitionByItems,
  partitionPolygons,
  sumPolygonAreas,
  type Partition,
  type PlanMask,
} from '../convex';
import type { OptionSolid, PlacedVolume, Polygon } from '../kernel';
import { toBox, type Box } from '../kernel/geometry/box';
import type { Ring } from '../math';
import { isSolidVolume } from '../records';
import {
  createCutVolume,
  listShadowMasks,
  measureTop,
  partitionByCover,
  SURFACE_DEPTH,
  type CutVolume,
} from './cut-volume';
import { measureAreaOnSite } from './site';

/** An add volume above the ground. Most lie within a larger one, so the optional fields are filled on first use. */
interface Obstacle {
  placed: PlacedVolume;
  box: Box;
  shadowMasks?: PlanMask[];
  cutVolume?: CutVolume;
}

function splitByObstacle(solid: OptionSolid, polygon: Polygon, obstacle: Obstacle): Partition {
  const { placed } = obstacle;
  const byShadow = partitionPolygons([polygon], (obstacle.shadowMasks ??= listShadowMasks(placed)));
  if (byShadow.inside.length === 0) return byShadow;
  const cutVolume = (obstacle.cutVolume ??= createCutVolume(
    placed,
    solid.findVolumesInBounds(placed.bounds),
  ));
  if (cutVolume.cuts.length === 0 && placed.bounds.min[2] >= 0) return byShadow;
  const byCover = partitionByCover(byShadow.inside, cutVolume, SURFACE_DEPTH);
  return { inside: byCover.inside, outside: byShadow.outside.concat(byCover.outside) };
}

/** Returns the ground area in m² that the solid above z = 0 covers, seen from above, within `siteOutline` if given. */
export function measureFootprint(solid: OptionSolid, siteOutline?: Ring): number {
  const bounds = solid.getBounds();
  if (!bounds) return 0;
  const obstacles = solid
    .listPlacedVolumes()
    .filter((placed) => isSolidVolume(placed.volume) && placed.bounds.max[2] > 2 * SURFACE_DEPTH)
    .map((placed): Obstacle => ({ placed, box: toBox(placed.bounds) }));
  const { inside } = partitionByItems([createPlanRectangle(toBox(bounds))], obstacles, (polygon, obstacle) =>
    splitByObstacle(solid, polygon, obstacle),
  );
  return siteOutline ? measureAreaOnSite(inside, siteOutline) : sumPolygonAreas(inside);
}

/** Returns the height of the solid above z = 0, in metres. */
export function measureHeight(solid: OptionSolid): number {
  const volumes = solid.listPlacedVolumes().filter(({ volume }) => isSolidVolume(volume));
  let height = 0;
  for (const placed of volumes.sort((a, b) => b.bounds.max[2] - a.bounds.max[2])) {
    if (placed.bounds.max[2] <= height) break;
    height = measureTop(createCutVolume(placed, solid.findVolumesInBounds(placed.bounds)), height);
  }
  return height;
}
