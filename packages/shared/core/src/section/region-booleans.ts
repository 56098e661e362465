import { intersectRings, subtractRings, uniteRings } from '../clipper';
import { listExtentCorners, type Extent } from './plane-frame';
import { listRegionRings, nestLoops, type Region } from './regions';

export function uniteRegions(regions: readonly Region[]): Region[] {
  return nestLoops(uniteRings(regions.flatMap(listRegionRings)));
}

export function subtractRegions(regions: readonly Region[], removed: readonly Region[]): Region[] {
  return nestLoops(subtractRings(regions.flatMap(listRegionRings), removed.flatMap(listRegionRings)));
}

export function cropRegions(regions: readonly Region[], extent: Extent): Region[] {
  return nestLoops(intersectRings(regions.flatMap(listRegionRings), [listExtentCorners(extent)]));
}
