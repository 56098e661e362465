import Flatbush from 'flatbush';
import { isPointInRing, measureSignedArea, type Ring, type Vec2 } from '../math';
import { chainLoops } from './loops';
import { traceOutline, type PlanarPolygon } from './outline';
import { computeExtent, type PlaneFrame } from './plane-frame';

/** A connected area. `outer` is counter-clockwise, and each of `holes` is clockwise. */
export interface Region {
  outer: Ring;
  holes: Ring[];
}

export function listRegionRings({ outer, holes }: Region): Ring[] {
  return [outer, ...holes];
}

export function measureRegionArea(region: Region): number {
  return listRegionRings(region).reduce((sum, ring) => sum + measureSignedArea(ring), 0);
}

export function isPointInRegion(point: Vec2, { outer, holes }: Region): boolean {
  return isPointInRing(point, outer) && !holes.some((hole) => isPointInRing(point, hole));
}

/** Returns a function that lists the regions whose outer ring encloses a point, innermost first. */
export function createRegionLookup<Item extends Region>(regions: readonly Item[]): (point: Vec2) => Item[] {
  if (regions.length === 0) return () => [];
  const tree = new Flatbush(regions.length);
  for (const { outer } of regions) {
    const { min, max } = computeExtent(outer);
    tree.add(min[0], min[1], max[0], max[1]);
  }
  tree.finish();
  const outerAreas = regions.map(({ outer }) => measureSignedArea(outer));
  return (point) =>
    tree
      .search(point[0], point[1], point[0], point[1], (index) => isPointInRing(point, regions[index].outer))
      .sort((a, b) => outerAreas[a] - outerAreas[b])
      .map((index) => regions[index]);
}

/** Assigns each clockwise loop to the counter-clockwise loop around it, and drops those that have none. */
export function nestLoops(loops: readonly Ring[]): Region[] {
  const regions = loops
    .filter((loop) => measureSignedArea(loop) > 0)
    .map((outer): Region => ({ outer, holes: [] }));
  const listEnclosingRegions = createRegionLookup(regions);
  for (const loop of loops) {
    if (measureSignedArea(loop) > 0) continue;
    // Loops may share a vertex but never an edge, so the midpoint of an edge is unambiguous.
    const midpoint: Vec2 = [(loop[0][0] + loop[1][0]) / 2, (loop[0][1] + loop[1][1]) / 2];
    listEnclosingRegions(midpoint)[0]?.holes.push(loop);
  }
  return regions;
}

/** Returns the holes of `regions`, with the regions that stand in each one as its own holes. */
export function listEnclosedVoids(regions: readonly Region[]): Region[] {
  return nestLoops(regions.flatMap(listRegionRings).map((ring) => [...ring].reverse()));
}

/** Merges coplanar `polygons`, which may form T-junctions but must not overlap, into regions with holes. */
export function traceRegions(polygons: readonly PlanarPolygon[], frame: PlaneFrame): Region[] {
  return nestLoops(chainLoops(traceOutline(polygons, frame)));
}
