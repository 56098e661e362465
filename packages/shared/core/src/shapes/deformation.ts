import {
  computeBounds,
  createTransform,
  dotVectors,
  invertTransform,
  measureSignedArea,
  multiplyTransforms,
  normalizeVector,
  offsetPoint,
  scaleVector,
  subtractVectors,
  transformDirection,
  type Bounds,
  type Ring,
  type Vec2,
  type Vec3,
} from '../math';
import { getDimensionRange, type Dimensions, type Range } from '../records';
import type { Face } from './faces';
import {
  CONTACT_TOLERANCE,
  getLocalBounds,
  listCorners,
  listRings,
  measureExtent,
  translatePlacement,
  updatePlacement,
  type Placement,
} from './placement';
import { measureAlong } from './segment';

export type AxisName = keyof Dimensions;
export const AXIS_NAMES: readonly AxisName[] = ['x', 'y', 'z'];

/** A neighbouring side that is flatter than this sine would send the shared corner far away. */
const MIN_SLIDE_SINE = 0.2;

/** Sets the profile and holes, and moves the local origin so that the volume lies inside `[0, dims]`. */
export function replaceRings({ volume, world }: Placement, rings: Ring[]): Placement {
  const { min, max } = computeBounds(rings[0].map(([x, y]) => [x, y, 0])) as Bounds;
  const [profile, ...holes] = rings.map((ring) => ring.map(([x, y]): Vec2 => [x - min[0], y - min[1]]));
  const dims = { x: max[0] - min[0], y: max[1] - min[1], z: volume.dims.z };
  return {
    volume: { ...volume, profile, dims, ...(holes.length > 0 && { holes }) },
    world: multiplyTransforms(world, createTransform(min)),
  };
}

/** Returns null when the offset would turn a side round. */
function offsetRingEdge(ring: Ring, edgeIndex: number, normal: Vec3, distance: number): Ring | null {
  const points = ring.map(([x, y]): Vec3 => [x, y, 0]);
  const wrapIndex = (index: number): number => (index + ring.length) % ring.length;
  const directions = points.map((point, index) =>
    normalizeVector(subtractVectors(points[wrapIndex(index + 1)], point)),
  );
  const moved = [...points];
  for (const [cornerIndex, neighborIndex] of [
    [edgeIndex, wrapIndex(edgeIndex - 1)],
    [wrapIndex(edgeIndex + 1), wrapIndex(edgeIndex + 1)],
  ]) {
    const sine = dotVectors(directions[neighborIndex], normal);
    moved[cornerIndex] =
      Math.abs(sine) < MIN_SLIDE_SINE
        ? offsetPoint(points[cornerIndex], normal, distance)
        : offsetPoint(points[cornerIndex], directions[neighborIndex], distance / sine);
  }
  const keepsDirections = moved.every(
    (point, index) => measureAlong(point, moved[wrapIndex(index + 1)], directions[index]) > CONTACT_TOLERANCE,
  );
  return keepsDirections ? moved.map(([x, y]) => [x, y]) : null;
}

/** Calls `editRing` on the ring that holds point `pointIndex`, counted through the profile and its holes. */
function editRingAt(
  placement: Placement,
  pointIndex: number,
  editRing: (ring: Ring, index: number) => Ring | null,
): Placement | null {
  const rings = listRings(placement.volume);
  let ringIndex = 0;
  let index = pointIndex;
  while (index >= rings[ringIndex].length) index -= rings[ringIndex++].length;
  const edited = editRing(rings[ringIndex], index);
  if (!edited || measureSignedArea(edited) * measureSignedArea(rings[ringIndex]) <= 0) return null;
  rings[ringIndex] = edited;
  return replaceRings(placement, rings);
}

export function moveProfilePoint(placement: Placement, pointIndex: number, point: Vec2): Placement | null {
  return editRingAt(placement, pointIndex, (ring, index) =>
    ring.map((corner, cornerIndex) => (cornerIndex === index ? point : corner)),
  );
}

/** Moves a face other than a profile's side outward by `distance`. */
export function offsetBoxFace(placement: Placement, face: Face, distance: number): Placement {
  const { dims } = placement.volume;
  const axis = face.id[0] as AxisName;
  const resized = updatePlacement(placement, { dims: { ...dims, [axis]: dims[axis] + distance } });
  return face.id[1] === '-' ? translatePlacement(resized, scaleVector(face.normal, distance)) : resized;
}

/** Moves `face` outward by `distance`. Returns null when a profile cannot take that shape. */
export function offsetFace(placement: Placement, face: Face, distance: number): Placement | null {
  if (!face.id.startsWith('edge')) return offsetBoxFace(placement, face, distance);
  const localNormal = transformDirection(invertTransform(placement.world), face.normal);
  return editRingAt(placement, Number(face.id.slice('edge'.length)), (ring, index) =>
    offsetRingEdge(ring, index, localNormal, distance),
  );
}

/** Returns the distance from `face` to the far side of its volume. */
export function measureFaceDepth(placement: Placement, face: Face): number {
  return dotVectors(face.corners[0], face.normal) - measureExtent(listCorners(placement), face.normal).min;
}

export function getFaceDepthRange({ volume }: Placement, face: Face): Range {
  return getDimensionRange(volume, AXIS_NAMES.find((axis) => axis === face.id[0]) ?? 'x');
}

/** Sets one dimension, keeping the side at the local origin where it is. */
export function resizePlacement(placement: Placement, axis: AxisName, size: number): Placement {
  const { volume } = placement;
  if (!volume.profile || axis === 'z') {
    return updatePlacement(placement, { dims: { ...volume.dims, [axis]: size } });
  }
  const index = AXIS_NAMES.indexOf(axis);
  const { min, max } = getLocalBounds(volume);
  const extent = max[index] - min[index];
  function resizeCoordinate(coordinate: number): number {
    const offset = coordinate - min[index];
    // Scaling would change the angle of a wall's mitres, so only its far end moves.
    if (volume.kind === 'wall' && axis === 'x') return coordinate + (offset > extent / 2 ? size - extent : 0);
    return min[index] + (offset * size) / extent;
  }
  const rings = listRings(volume).map((ring) =>
    ring.map(([x, y]): Vec2 => (axis === 'x' ? [resizeCoordinate(x), y] : [x, resizeCoordinate(y)])),
  );
  return replaceRings(placement, rings);
}
