import { differenceD, FillRule, intersectD, unionD, type PathsD } from 'clipper2-ts';
import type { Ring } from '../math';
import { listExtentCorners, type Extent } from './plane-frame';
import { listRegionRings, nestLoops, type Region } from './regions';

const DECIMAL_PLACES = 6;

function toPaths(rings: readonly Ring[]): PathsD {
  return rings.map((ring) => ring.map(([x, y]) => ({ x, y })));
}

function toRegions(paths: PathsD): Region[] {
  return nestLoops(paths.map((path) => path.map(({ x, y }) => [x, y])));
}

export function uniteRegions(regions: readonly Region[]): Region[] {
  return toRegions(unionD(toPaths(regions.flatMap(listRegionRings)), FillRule.NonZero, DECIMAL_PLACES));
}

export function subtractRegions(regions: readonly Region[], removed: readonly Region[]): Region[] {
  const [subject, clip] = [regions, removed].map((operand) => toPaths(operand.flatMap(listRegionRings)));
  return toRegions(differenceD(subject, clip, FillRule.NonZero, DECIMAL_PLACES));
}

export function cropRegions(regions: readonly Region[], extent: Extent): Region[] {
  const subject = toPaths(regions.flatMap(listRegionRings));
  return toRegions(
    intersectD(subject, toPaths([listExtentCorners(extent)]), FillRule.NonZero, DECIMAL_PLACES),
  );
}
