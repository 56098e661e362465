import type { Vec2 } from '@basswood/core/math';
import { DEFAULT_FLOOR_HEIGHT, LIMITS, type GeoOrigin } from '@basswood/core/records';
import { createLocalProjection, getCircleGeoBounds, type GeoBounds } from '@basswood/core/site';
import Flatbush from 'flatbush';
import { computeGeoBounds, getGeoCenter, measureCoverage } from './footprint';
import { readShapes } from './geojson';
import type { MapBuilding, MapShape, SkippedFeature } from './types';

/** The fraction of an outline that its parts must cover to replace it. */
const MIN_PART_COVERAGE = 0.9;
/** In metres. A guess uses the first radius that contains a known height. */
const HEIGHT_SEARCH_RADII = [150, 600];
const FALLBACK_HEIGHT = 3 * DEFAULT_FLOOR_HEIGHT;
const MAX_CENTER_DISTANCE = 100;

export interface MapDistrict {
  buildings: (MapBuilding & { bounds: GeoBounds })[];
  skipped: SkippedFeature[];
  replacedOutlineCount: number;
}

type ShapeSearch = (bounds: GeoBounds) => MapShape[];

function indexShapes(shapes: readonly MapShape[]): ShapeSearch {
  if (shapes.length === 0) return () => [];
  const tree = new Flatbush(shapes.length);
  for (const { bounds } of shapes) tree.add(bounds.west, bounds.south, bounds.east, bounds.north);
  tree.finish();
  return ({ west, south, east, north }) =>
    tree.search(west, south, east, north).map((index) => shapes[index]);
}

/** Returns what remains of `outline` beside its parts, or null when they replace all of it. */
function trimOutline(outline: MapShape, findParts: ShapeSearch): MapShape | null {
  const parts = findParts(outline.bounds).filter(
    (part) => measureCoverage(part.footprint, [outline.footprint]) > 0.5,
  );
  const footprints = parts.map((part) => part.footprint);
  if (parts.length === 0 || measureCoverage(outline.footprint, footprints) < MIN_PART_COVERAGE)
    return outline;

  // Parts that model only the upper floors or the roof would otherwise float.
  const lowestBase = parts.reduce((lowest, part) => Math.min(lowest, part.baseHeight), Infinity);
  if (lowestBase - outline.baseHeight < LIMITS.minDimension) return null;
  return { ...outline, topHeight: Math.min(lowestBase, outline.topHeight ?? lowestBase) };
}

function guessHeight(shape: MapShape, findMeasured: ShapeSearch): number {
  for (const radius of HEIGHT_SEARCH_RADII) {
    const heights = findMeasured(getCircleGeoBounds(getGeoCenter(shape.bounds), radius))
      .flatMap((neighbor) => neighbor.topHeight ?? [])
      .sort((a, b) => a - b);
    const middle = (heights.length - 1) / 2;
    if (heights.length > 0) return (heights[Math.floor(middle)] + heights[Math.ceil(middle)]) / 2;
  }
  return FALLBACK_HEIGHT;
}

/** Reads every polygon of `geojson` as a building. Throws when `geojson` is not GeoJSON. */
export function readDistrict(geojson: unknown): MapDistrict {
  const { shapes, skipped } = readShapes(geojson);
  const findParts = indexShapes(shapes.filter((shape) => shape.isPart));
  const findMeasured = indexShapes(shapes.filter((shape) => shape.topHeight !== null));
  const buildings = shapes
    .flatMap((shape) => (shape.isPart ? shape : (trimOutline(shape, findParts) ?? [])))
    .map((shape) => ({
      id: shape.id,
      footprint: shape.footprint,
      bounds: shape.bounds,
      baseHeight: shape.baseHeight,
      topHeight:
        shape.topHeight ??
        Math.max(guessHeight(shape, findMeasured), shape.baseHeight + DEFAULT_FLOOR_HEIGHT),
      isHeightGuessed: shape.topHeight === null,
    }));
  return { buildings, skipped, replacedOutlineCount: shapes.length - buildings.length };
}

/** Returns the middle of a non-empty district, or the nearest building where the middle is open land or water. */
export function findDistrictCenter({ buildings }: MapDistrict): GeoOrigin {
  const centers = buildings.map((building) => getGeoCenter(building.bounds));
  const middle = getGeoCenter(computeGeoBounds(centers.map(({ lat, lon }): Vec2 => [lon, lat])));
  const projectLocation = createLocalProjection(middle);
  const nearest = centers
    .map((center) => ({ center, distance: Math.hypot(...projectLocation(center)) }))
    .reduce((a, b) => (a.distance <= b.distance ? a : b));
  return nearest.distance <= MAX_CENTER_DISTANCE ? middle : nearest.center;
}
