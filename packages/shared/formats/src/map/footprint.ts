import type { Ring, Vec2 } from '@basswood/core/math';
import { LIMITS, type GeoOrigin } from '@basswood/core/records';
import type { GeoBounds } from '@basswood/core/site';
import {
  areaPaths,
  booleanOpWithPolyTree,
  ClipType,
  FillRule,
  intersect,
  PolyTree64,
  simplifyPaths,
  type Path64,
  type Paths64,
  type PolyPath64,
} from 'clipper2-ts';
import type { Footprint } from './types';

/** Clipper works on integers. One unit is about a centimetre, which is OpenStreetMap's own precision. */
const UNITS_PER_DEGREE = 1e7;

const toUnits = (degrees: number): number => Math.round(degrees * UNITS_PER_DEGREE);

/** Coordinates are relative to `anchor`, which keeps Clipper's products within exact integers. */
function toPaths(rings: readonly Ring[], anchor: Vec2): Paths64 {
  const [anchorX, anchorY] = anchor.map(toUnits);
  return rings.map((ring) =>
    ring.map(([lon, lat]) => ({ x: toUnits(lon) - anchorX, y: toUnits(lat) - anchorY })),
  );
}

function toRing(path: Path64, anchor: Vec2): Ring {
  const [anchorX, anchorY] = anchor.map(toUnits);
  return path.map(({ x, y }) => [(x + anchorX) / UNITS_PER_DEGREE, (y + anchorY) / UNITS_PER_DEGREE]);
}

function listChildren(parent: PolyPath64): PolyPath64[] {
  return Array.from({ length: parent.count }, (_, index) => parent.child(index));
}

function listPolygons(parent: PolyPath64): Paths64[] {
  return listChildren(parent).flatMap((outer) => {
    const holes = listChildren(outer);
    return [[outer, ...holes].map((node) => node.poly ?? []), ...holes.flatMap(listPolygons)];
  });
}

function simplifyToPointLimit(polygon: Paths64): Paths64 {
  let simplified = polygon;
  for (let tolerance = 1; simplified.flat().length > LIMITS.maxProfilePoints; tolerance *= 2) {
    simplified = simplifyPaths(polygon, tolerance).filter(
      (path, index) => index === 0 || Math.abs(areaPaths([path])) > tolerance ** 2,
    );
  }
  return simplified;
}

/**
 * Returns the simple polygons that `rings` enclose, whatever their winding, repeated points and
 * self-intersections. Outer rings are counter-clockwise and courtyards clockwise.
 */
export function normalizeFootprint(rings: readonly Ring[]): Footprint[] {
  const anchor = rings[0]?.[0];
  if (!anchor) return [];
  const tree = new PolyTree64();
  booleanOpWithPolyTree(ClipType.Union, toPaths(rings, anchor), null, tree, FillRule.EvenOdd);
  return listPolygons(tree).map((polygon) =>
    simplifyToPointLimit(polygon).map((path) => toRing(path, anchor)),
  );
}

/** Returns the fraction of `outline` that `parts` cover. All must be normalized. */
export function measureCoverage(outline: Footprint, parts: readonly Footprint[]): number {
  const anchor = outline[0][0];
  const outlinePaths = toPaths(outline, anchor);
  const covered = intersect(outlinePaths, toPaths(parts.flat(), anchor), FillRule.NonZero);
  return areaPaths(covered) / areaPaths(outlinePaths);
}

export function computeGeoBounds(points: readonly Vec2[]): GeoBounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const [lon, lat] of points) {
    bounds.west = Math.min(bounds.west, lon);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lon);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

export function getGeoCenter({ west, south, east, north }: GeoBounds): GeoOrigin {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}
