import { intersectRings, simplifyRing, uniteRings } from '../clipper';
import { readVertices, type Polygon } from '../kernel';
import { measureSignedArea, type Ring, type Vec3 } from '../math';
import { isClosedStroke, LIMITS, type SketchStroke } from '../records';

/** In m². It leaves out loops that were drawn on a wall. */
const MIN_SITE_AREA = 1;

function sumRingAreas(rings: readonly Ring[]): number {
  return rings.reduce((sum, ring) => sum + measureSignedArea(ring), 0);
}

function projectToGround(points: readonly Vec3[]): Ring {
  return points.map(([x, y]) => [x, y]);
}

/** A freehand `outline` may cross itself; everything that it encloses counts once. */
export function measureSiteArea(outline: Ring): number {
  return sumRingAreas(uniteRings([outline]));
}

/** Returns the area of the plan polygons that lies inside `outline`. */
export function measureAreaOnSite(polygons: readonly Polygon[], outline: Ring): number {
  const rings = polygons.map((positions) => projectToGround(readVertices({ origin: [0, 0, 0], positions })));
  return sumRingAreas(intersectRings(rings, [outline]));
}

/** Projects a closed stroke to the ground, and simplifies it only as far as the limit on points requires. */
function createOutline({ points }: SketchStroke): Ring {
  let outline = projectToGround(points.slice(0, -1));
  for (let tolerance = 0.001; outline.length > LIMITS.maxProfilePoints; tolerance *= 2)
    outline = simplifyRing(outline, tolerance);
  return outline;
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
