import {
  measureDistance,
  normalizeVector,
  offsetPoint,
  subtractVectors,
  toRadians,
  type Ray,
  type Vec3,
} from '../math';
import {
  findClosestApproach,
  findClosestPoint,
  fromPlaneCoordinates,
  intersectWorkPlane,
  isOnPlane,
  measureAlong,
  toPlaneCoordinates,
  type Segment,
  type WorkPlane,
} from '../shapes';
import type { ToolPointer } from '../tools/types';
import { findAlignment, listAlignmentSources, type Alignment } from './alignment';
import { collectFeatures, findNearestEdge, findPointSnap } from './features';
import {
  createLevelSurface,
  findPointUnderRay,
  getPickRadius,
  pickSurface,
  probeSurfaces,
  type Surface,
} from './pick';
import {
  createSnap,
  limitSnapRadius,
  refineGrid,
  roundToStep,
  SNAP_REACH,
  type Snap,
  type SnapScene,
} from './types';

export const ANGLE_STEP_DEGREES = 15;

export interface SnappedSurface extends Surface {
  snap: Snap;
}

/** Returns the line from the last point of `path`, at a multiple of 15°, that passes near `point`. */
function findAngleLine(
  plane: WorkPlane,
  path: readonly Vec3[],
  point: Vec3,
  radius: number,
): (Ray & { degrees: number }) | null {
  if (path.length === 0) return null;
  const origin = path[path.length - 1];
  const measureAngle = (start: Vec3, end: Vec3): number => {
    const [x, y] = toPlaneCoordinates({ ...plane, origin: start }, end);
    return Math.atan2(y, x);
  };
  const angle = measureAngle(origin, point);
  const baseAngles = path.length > 1 ? [0, measureAngle(path[path.length - 2], origin)] : [0];
  for (const [stepDegrees, reach] of [
    [90, SNAP_REACH.axis],
    [ANGLE_STEP_DEGREES, SNAP_REACH.angle],
  ]) {
    for (const baseAngle of baseAngles) {
      const degrees = Math.round((angle - baseAngle) / toRadians(stepDegrees)) * stepDegrees;
      const lineAngle = baseAngle + toRadians(degrees);
      if (Math.abs(Math.sin(angle - lineAngle)) * measureDistance(origin, point) > reach * radius) continue;
      const direction = fromPlaneCoordinates({ ...plane, origin: [0, 0, 0] }, [
        Math.cos(lineAngle),
        Math.sin(lineAngle),
      ]);
      return { origin, direction, degrees: Math.abs(degrees - roundToStep(degrees, 180)) };
    }
  }
  return null;
}

/** Snaps a point that is clear of all corners and edges to an angle, to alignments and to the grid. */
function inferPoint(
  scene: SnapScene,
  plane: WorkPlane,
  point: Vec3,
  radius: number,
  path: readonly Vec3[],
): Snap {
  const sources = listAlignmentSources(scene, point, radius);
  const guideSources: Vec3[] = [];
  function snapAlong(current: Vec3, { origin, direction }: Ray): Vec3 {
    const alignment: Alignment | null =
      findAlignment(path.slice(0, -1), current, direction, SNAP_REACH.axis * radius) ??
      findAlignment(sources, current, direction, SNAP_REACH.alignment * radius);
    if (alignment) guideSources.push(alignment.source);
    const coordinate = measureAlong(origin, current, direction);
    return offsetPoint(
      current,
      direction,
      alignment?.offset ?? roundToStep(coordinate, scene.grid.step) - coordinate,
    );
  }

  const line = findAngleLine(plane, path, point, radius);
  const snapped = line
    ? snapAlong(
        offsetPoint(line.origin, line.direction, measureAlong(line.origin, point, line.direction)),
        line,
      )
    : [plane.xAxis, plane.yAxis].reduce(
        (current, direction) => snapAlong(current, { origin: plane.origin, direction }),
        point,
      );
  const guides = guideSources.map((source): Segment => [source, snapped]);
  if (!line) return createSnap(guides.length > 0 ? 'alignment' : 'grid', snapped, guides);
  const snap = createSnap('angle', snapped, guides);
  const angleLabel = line.degrees % 90 === 0 ? snap.label : `${line.degrees}°`;
  return { ...snap, label: guides.length > 0 ? `${angleLabel}, aligned` : angleLabel };
}

/** A reference under `pointer` is being traced, so there the point stays close to the pointer at any zoom. */
function inferPointerPoint(
  scene: SnapScene,
  pointer: ToolPointer,
  { plane, point }: Pick<Surface, 'plane' | 'point'>,
  path: readonly Vec3[],
): Snap {
  const snapScene = scene.castReferenceRay(pointer.ray) ? refineGrid(scene) : scene;
  return inferPoint(snapScene, plane, point, limitSnapRadius(snapScene, getPickRadius(pointer, point)), path);
}

/** Moves `inferred` onto `edge`: along its angle line when it has one, or else by the shortest way. */
function snapToEdge(edge: Segment, inferred: Snap, path: readonly Vec3[], radius: number): Snap {
  const origin = path[path.length - 1];
  const edgeLine = { origin: edge[0], direction: normalizeVector(subtractVectors(edge[1], edge[0])) };
  const crossingDistance =
    inferred.kind === 'angle'
      ? findClosestApproach(edgeLine, {
          origin,
          direction: normalizeVector(subtractVectors(inferred.point, origin)),
        })
      : null;
  const crossing =
    crossingDistance === null ? null : offsetPoint(edgeLine.origin, edgeLine.direction, crossingDistance);
  const target =
    crossing && measureDistance(crossing, inferred.point) < 3 * radius ? crossing : inferred.point;
  return createSnap('edge', findClosestPoint(edge, target), [edge]);
}

/** Snaps the pointer within `plane`. `path` holds the points drawn so far, which give angles and alignments. */
export function snapOnPlane(
  scene: SnapScene,
  pointer: ToolPointer,
  plane: WorkPlane,
  path: readonly Vec3[] = [],
): Snap | null {
  const point = intersectWorkPlane(pointer.ray, plane);
  if (!point || pointer.isSnapSuspended) return point && createSnap('none', point);
  const isAllowed = (candidate: Vec3): boolean => isOnPlane(plane, candidate);
  const features = collectFeatures(scene, pointer, [{ point, contact: null }]);
  const pointSnap = findPointSnap(features, pointer, isAllowed);
  if (pointSnap) return pointSnap;

  const radius = getPickRadius(pointer, point);
  const inferred = inferPointerPoint(scene, pointer, { plane, point }, path);
  const edge = findNearestEdge(
    features.edges.filter((ends) => ends.every(isAllowed)),
    pointer,
    SNAP_REACH.edge,
  );
  return edge ? snapToEdge(edge, inferred, path, radius) : inferred;
}

/** Returns the visible edge under the pointer. */
export function pickEdge(scene: SnapScene, pointer: ToolPointer): Segment | null {
  const surfaces = probeSurfaces(scene, pointer);
  const { edges } = collectFeatures(scene, pointer, surfaces);
  return findNearestEdge(
    edges.filter((edge) => findSurfaceThrough(surfaces, edge)),
    pointer,
    1.5,
  );
}

/** Only what lies in the plane of a visible surface is snapped to, which leaves out everything behind a wall. */
function findSurfaceThrough(surfaces: readonly Surface[], points: readonly Vec3[]): Surface | undefined {
  return surfaces.find(({ plane }) => points.every((point) => isOnPlane(plane, point)));
}

/** Snaps the pointer on whatever it points at. */
export function snapOnSurface(scene: SnapScene, pointer: ToolPointer): SnappedSurface | null {
  if (pointer.isSnapSuspended) {
    const surface = pickSurface(scene, pointer.ray);
    return surface && { ...surface, snap: createSnap('none', surface.point) };
  }
  const surfaces = probeSurfaces(scene, pointer);
  if (surfaces.length === 0) return null;
  const features = collectFeatures(scene, pointer, surfaces);
  const pointSnap = findPointSnap(
    features,
    pointer,
    (point) => findSurfaceThrough(surfaces, [point]) !== undefined,
  );
  if (pointSnap) {
    const surface =
      findSurfaceThrough(surfaces, [pointSnap.point]) ?? createLevelSurface(scene, pointSnap.point);
    return { ...surface, point: pointSnap.point, snap: pointSnap };
  }

  const visibleEdges = features.edges.filter((ends) => findSurfaceThrough(surfaces, ends));
  const edge = findNearestEdge(visibleEdges, pointer, SNAP_REACH.edge);
  const surface = (edge && findSurfaceThrough(surfaces, edge)) ?? surfaces[0];
  const point = edge ? findPointUnderRay(edge, pointer.ray) : surface.point;
  const radius = getPickRadius(pointer, point);
  const inferred = inferPointerPoint(scene, pointer, { plane: surface.plane, point }, []);
  const freeSnap = surface.hit && inferred.kind === 'grid' ? createSnap('face', inferred.point) : inferred;
  const snap = edge ? snapToEdge(edge, inferred, [], radius) : freeSnap;
  return { ...surface, point: snap.point, snap };
}
