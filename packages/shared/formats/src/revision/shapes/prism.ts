import {
  createFrame,
  crossVectors,
  dotVectors,
  measureLength,
  normalizeVector,
  offsetPoint,
  scaleVector,
  type Ring,
  type Transform,
  type Vec2,
  type Vec3,
} from '@basswood/core/math';
import {
  computeExtent,
  createPlaneFrame,
  listRegionRings,
  measureRegionArea,
  projectToFrame,
  unprojectFromFrame,
  type PlaneFrame,
} from '@basswood/core/section';
import { measureExtent, UP } from '@basswood/core/shapes';
import {
  findDominantNormal,
  listTriangleCorners,
  SHAPE_TOLERANCE,
  sumAreas,
  traceTriangles,
  type MeshTriangle,
} from './triangles';

/** `rings`, in the coordinates of `frame`, swept by `height` along its normal. The outer ring comes first. */
export interface Sweep {
  frame: PlaneFrame;
  rings: Ring[];
  height: number;
}

/** `rings` swept along the local Z axis of `transform`. The shape's local bounds are `[0, size]`. */
export interface Prism {
  transform: Transform;
  rings: Ring[];
  size: Vec3;
}

export function listEdgeVectors(ring: Ring): Vec2[] {
  return ring.map(([x, y], index) => {
    const next = ring[(index + 1) % ring.length];
    return [next[0] - x, next[1] - y];
  });
}

function measurePerimeter(rings: Ring[]): number {
  return rings.flatMap(listEdgeVectors).reduce((sum, [x, y]) => sum + Math.hypot(x, y), 0);
}

/** True when the triangle's projection on the plane of `frame` has no width. */
function isSide({ corners, normal, area }: MeshTriangle, frame: PlaneFrame): boolean {
  const doubleProjectedArea = 2 * area * Math.abs(dotVectors(normal, frame.normal));
  if (doubleProjectedArea <= SHAPE_TOLERANCE ** 2) return true;
  const projectedLength = measurePerimeter([corners.map((corner) => projectToFrame(frame, corner))]) / 2;
  return doubleProjectedArea <= SHAPE_TOLERANCE * projectedLength;
}

/** A finely divided leaning shape passes every other test. */
function arePointsOverRing(points: Vec3[], ring: Ring, frame: PlaneFrame): boolean {
  const { min, max } = computeExtent(ring, SHAPE_TOLERANCE);
  return points.every((point) =>
    projectToFrame(frame, point).every((value, axis) => value >= min[axis] && value <= max[axis]),
  );
}

/** Returns null unless `triangles` enclose one prism along `axis`. They may have T-junctions and either winding. */
export function findSweep(triangles: readonly MeshTriangle[], axis: Vec3): Sweep | null {
  const points = listTriangleCorners(triangles);
  const { min, max } = measureExtent(points, axis);
  const height = max - min;
  if (height <= 2 * SHAPE_TOLERANCE) return null;

  const frame = createPlaneFrame({ normal: axis, offset: min });
  const isAtLevel = ({ corners }: MeshTriangle, level: number) =>
    corners.every((corner) => Math.abs(dotVectors(corner, axis) - level) <= SHAPE_TOLERANCE);
  const [bottom, top, sides]: MeshTriangle[][] = [[], [], []];
  for (const triangle of triangles) {
    if (isAtLevel(triangle, min)) bottom.push(triangle);
    else if (isAtLevel(triangle, max)) top.push(triangle);
    else if (isSide(triangle, frame)) sides.push(triangle);
    else return null;
  }

  const regions = bottom.length > 0 ? traceTriangles(bottom, frame) : [];
  if (regions.length !== 1) return null;
  const rings = listRegionRings(regions[0]);
  const perimeter = measurePerimeter(rings);
  const isClosed =
    Math.abs(sumAreas(top) - measureRegionArea(regions[0])) <= perimeter * SHAPE_TOLERANCE &&
    Math.abs(sumAreas(sides) - perimeter * height) <= (perimeter + height) * SHAPE_TOLERANCE;
  return isClosed && arePointsOverRing(points, rings[0], frame) ? { frame, rings, height } : null;
}

/** Puts the origin at the lowest corner of the bounds of `rings`. */
export function convertToPrism({ frame, rings, height }: Sweep): Prism {
  const { min, max } = computeExtent(rings[0]);
  return {
    transform: createFrame(unprojectFromFrame(frame, min), frame.right, frame.up, frame.normal),
    rings: rings.map((ring) => ring.map(([x, y]) => [x - min[0], y - min[1]])),
    size: [max[0] - min[0], max[1] - min[1], height],
  };
}

/** Turns the frame by at most 45°, until one of its axes follows the longest edge. */
function alignWithLongestEdge({ frame, rings, height }: Sweep): Sweep {
  const [x, y] = listEdgeVectors(rings[0]).reduce((a, b) => (Math.hypot(...b) > Math.hypot(...a) ? b : a));
  const slope = Math.abs(x) >= Math.abs(y) ? y / x : -x / y;
  const right = normalizeVector(offsetPoint(frame.right, frame.up, slope));
  const alignedFrame = { ...frame, right, up: crossVectors(frame.normal, right) };
  return {
    frame: alignedFrame,
    rings: rings.map((ring) =>
      ring.map((point) => projectToFrame(alignedFrame, unprojectFromFrame(frame, point))),
    ),
    height,
  };
}

/** Of any two faces of a prism that are not parallel, either one is a cap or both are sides. */
function* listCandidateAxes(triangles: readonly MeshTriangle[]): Generator<Vec3> {
  yield UP;
  const first = findDominantNormal(triangles, () => 1);
  yield first;
  const second = findDominantNormal(triangles, (normal) => measureLength(crossVectors(normal, first)) ** 2);
  yield second;
  yield normalizeVector(crossVectors(first, second));
}

/** Returns the prism that `triangles` enclose, upright if it can be, or null. */
export function recognizePrism(triangles: readonly MeshTriangle[]): Prism | null {
  for (const axis of listCandidateAxes(triangles)) {
    const sweep = findSweep(triangles, axis[2] < 0 ? scaleVector(axis, -1) : axis);
    if (sweep) return convertToPrism(alignWithLongestEdge(sweep));
  }
  return null;
}

export function isRectilinear(rings: Ring[]): boolean {
  return rings
    .flatMap(listEdgeVectors)
    .every(([x, y]) => Math.min(Math.abs(x), Math.abs(y)) <= SHAPE_TOLERANCE / 2);
}
