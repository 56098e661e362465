import { uniteRings } from '../../clipper';
import {
  addVectors,
  crossVectors,
  dotVectors,
  isPointInRing,
  measureDistance,
  measureLength,
  measureSignedArea,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Ray,
  type Ring,
  type Vec3,
} from '../../math';
import { isClosedStroke, type SketchStroke } from '../../records';
import {
  intersectWorkPlane,
  listSegments,
  measureAlong,
  toPlaneCoordinates,
  type WorkPlane,
} from '../../shapes';
import { createGridPlane, findLowest, isVisible, pickSurface, type SnapScene } from '../../snapping';

/** In metres. A loop on an imported mesh is flat only to the precision of that mesh. */
const FLATNESS_TOLERANCE = 0.01;

/** A closed, flat stroke. The normal of `plane` faces the viewer, and `point` is under the pointer. */
export interface SketchLoop {
  stroke: SketchStroke;
  plane: WorkPlane;
  ring: Ring;
  point: Vec3;
}

function intersectLoop(scene: SnapScene, stroke: SketchStroke, ray: Ray): SketchLoop | null {
  const [origin] = stroke.points;
  const areaVector = listSegments(stroke.points)
    .map(([start, end]) => crossVectors(subtractVectors(start, origin), subtractVectors(end, origin)))
    .reduce(addVectors);
  if (measureLength(areaVector) < 1e-6) return null;
  const normal = normalizeVector(scaleVector(areaVector, dotVectors(areaVector, ray.direction) > 0 ? -1 : 1));
  if (stroke.points.some((point) => Math.abs(measureAlong(origin, point, normal)) > FLATNESS_TOLERANCE))
    return null;

  const plane = { ...createGridPlane(scene.grid, origin, normal), origin };
  const point = intersectWorkPlane(ray, plane);
  if (!point || !isVisible(scene, point)) return null;
  const ring = stroke.points.slice(0, -1).map((corner) => toPlaneCoordinates(plane, corner));
  return isPointInRing(toPlaneCoordinates(plane, point), ring) ? { stroke, plane, ring, point } : null;
}

/** Returns the smallest visible loop round the pointer. */
export function pickSketchLoop(scene: SnapScene, ray: Ray): SketchLoop | null {
  const loops = scene
    .listStrokes()
    .filter(isClosedStroke)
    .flatMap((stroke) => intersectLoop(scene, stroke, ray) ?? []);
  if (loops.length === 0) return null;
  const surface = pickSurface(scene, ray);
  const maxDistance = surface?.hit
    ? measureDistance(ray.origin, surface.point) + FLATNESS_TOLERANCE
    : Infinity;
  const visibleLoops = loops.filter(({ point }) => measureDistance(ray.origin, point) <= maxDistance);
  return findLowest(visibleLoops, Infinity, ({ ring }) => Math.abs(measureSignedArea(ring)));
}

/** A freehand loop often crosses itself where it closes; this keeps its largest lobe. */
export function removeSelfCrossings(ring: Ring): Ring {
  const lobes = uniteRings([ring]);
  return findLowest(lobes, Infinity, (lobe) => -Math.abs(measureSignedArea(lobe))) ?? ring;
}
