import { areaPathsD, FillRule, intersectD, ramerDouglasPeuckerD, unionD, type PathD } from 'clipper2-ts';
import type { Polygon } from '../kernel';
import type { Ring } from '../math';
import { isClosedStroke, LIMITS, type SketchStroke } from '../records';

/** Clipper rounds coordinates to this many decimals of a metre. */
const CLIPPER_PRECISION = 5;
/** In m². It leaves out loops that were drawn on a wall. */
const MIN_SITE_AREA = 1;

function toPath(ring: Ring): PathD {
  return ring.map(([x, y]) => ({ x, y }));
}

/** A freehand `outline` may cross itself; everything that it encloses counts once. */
export function measureSiteArea(outline: Ring): number {
  return areaPathsD(unionD([toPath(outline)], FillRule.NonZero, CLIPPER_PRECISION));
}

/** Returns the area of the plan polygons that lies inside `outline`. */
export function measureAreaOnSite(polygons: readonly Polygon[], outline: Ring): number {
  const paths = polygons.map((polygon) =>
    Array.from({ length: polygon.length / 3 }, (_, corner) => ({
      x: polygon[corner * 3],
      y: polygon[corner * 3 + 1],
    })),
  );
  return areaPathsD(intersectD(paths, [toPath(outline)], FillRule.NonZero, CLIPPER_PRECISION));
}

/** Projects a closed stroke to the ground, and simplifies it only as far as the limit on points requires. */
function createOutline({ points }: SketchStroke): Ring {
  let path = points.slice(0, -1).map(([x, y]) => ({ x, y }));
  for (let tolerance = 0.001; path.length > LIMITS.maxProfilePoints; tolerance *= 2)
    path = ramerDouglasPeuckerD(path, tolerance);
  return path.map(({ x, y }) => [x, y]);
}

/** Returns the closed loops among `strokes` that can be a site outline, largest first and without copies. */
export function listSiteOutlines(strokes: readonly SketchStroke[]): { outline: Ring; area: number }[] {
  const distinctLoops = new Map(
    strokes.filter(isClosedStroke).map((stroke) => [stroke.points.join(), stroke]),
  );
  return [...distinctLoops.values()]
    .map(createOutline)
    .map((outline) => ({ outline, area: measureSiteArea(outline) }))
    .filter(({ area }) => area >= MIN_SITE_AREA)
    .sort((a, b) => b.area - a.area);
}
