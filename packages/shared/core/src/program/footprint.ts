import {
  createPlanMask,
  createPlanRectangle,
  partitionByItems,
  partitionPolygons,
  sumPolygonAreas,
  type PlanMask,
} from '../convex';
import type { OptionSolid, PlacedVolume, Polygon } from '../kernel';
import { toBox, type Box } from '../kernel/geometry/box';
import type { Ring } from '../math';
import { isSolidVolume } from '../records';
import { createCutVolume, measureTop, partitionByCover, SURFACE_DEPTH } from './cut-volume';
import { getUncutFootprint } from './ranking';
import { measureAreaOnSite } from './site';

/** An add volume above the ground. Most lie within a larger one, so `masks` is computed on first use. */
interface FootprintItem {
  placed: PlacedVolume;
  box: Box;
  masks?: PlanMask[];
}

/** Returns what the cuts leave of `placed` above the ground, as seen from above. */
function listCutFootprintPolygons(solid: OptionSolid, placed: PlacedVolume): Polygon[] {
  const cutVolume = createCutVolume(placed, solid.findVolumesInBounds(placed.bounds));
  const { polygons } = getUncutFootprint(placed);
  if (cutVolume.cuts.length === 0 && placed.bounds.min[2] >= 0) return polygons;
  const { inside, outside } = partitionByCover(polygons, cutVolume, SURFACE_DEPTH);
  return outside.length === 0 ? polygons : inside;
}

function listFootprintMasks(solid: OptionSolid, placed: PlacedVolume): PlanMask[] {
  return listCutFootprintPolygons(solid, placed).flatMap((polygon) => createPlanMask(polygon) ?? []);
}

/** Returns the ground area in m² that the solid above z = 0 covers, seen from above, within `siteOutline` if given. */
export function measureFootprint(solid: OptionSolid, siteOutline?: Ring): number {
  const bounds = solid.getBounds();
  if (!bounds) return 0;
  const items = solid
    .listPlacedVolumes()
    .filter((placed) => isSolidVolume(placed.volume) && placed.bounds.max[2] > 2 * SURFACE_DEPTH)
    .map((placed): FootprintItem => ({ placed, box: toBox(placed.bounds) }));
  const { inside } = partitionByItems([createPlanRectangle(toBox(bounds))], items, (polygon, item) =>
    partitionPolygons([polygon], (item.masks ??= listFootprintMasks(solid, item.placed))),
  );
  return siteOutline ? measureAreaOnSite(inside, siteOutline) : sumPolygonAreas(inside);
}

/** Returns the height of the solid above z = 0, in metres. */
export function measureHeight(solid: OptionSolid): number {
  const volumes = solid.listPlacedVolumes().filter(({ volume }) => isSolidVolume(volume));
  let height = 0;
  for (const placed of volumes.sort((a, b) => b.bounds.max[2] - a.bounds.max[2])) {
    if (placed.bounds.max[2] <= height) break;
    const cutVolume = createCutVolume(placed, solid.findVolumesInBounds(placed.bounds));
    height = measureTop(getUncutFootprint(placed).polygons, cutVolume, height);
  }
  return height;
}
