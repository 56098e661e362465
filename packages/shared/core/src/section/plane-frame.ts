import {
  crossVectors,
  dotVectors,
  listBoundsCorners,
  normalizeVector,
  offsetPoint,
  scaleVector,
  type Bounds,
  type Plane,
  type Vec2,
  type Vec3,
} from '../math';

/** A plane with 2D coordinates, as seen from the side that `normal` points to: `right × up = normal`. */
export interface PlaneFrame extends Plane {
  right: Vec3;
  up: Vec3;
}

/** An axis-aligned rectangle in the coordinates of a `PlaneFrame`. */
export interface Extent {
  min: Vec2;
  max: Vec2;
}

/** `right` is horizontal. On a horizontal plane it is +X. */
export function createPlaneFrame({ normal, offset }: Plane): PlaneFrame {
  const isHorizontal = Math.hypot(normal[0], normal[1]) < 1e-9;
  const right: Vec3 = isHorizontal ? [1, 0, 0] : normalizeVector([0 - normal[1], normal[0], 0]);
  return { normal, offset, right, up: crossVectors(normal, right) };
}

export function projectToFrame(frame: PlaneFrame, point: Vec3): Vec2 {
  return [dotVectors(frame.right, point), dotVectors(frame.up, point)];
}

export function unprojectFromFrame(frame: PlaneFrame, [x, y]: Vec2): Vec3 {
  return offsetPoint(offsetPoint(scaleVector(frame.normal, frame.offset), frame.right, x), frame.up, y);
}

export function computeExtent(points: readonly Vec2[], margin = 0): Extent {
  const extent: Extent = { min: [Infinity, Infinity], max: [-Infinity, -Infinity] };
  for (const point of points) {
    for (let axis = 0; axis < 2; axis++) {
      extent.min[axis] = Math.min(extent.min[axis], point[axis] - margin);
      extent.max[axis] = Math.max(extent.max[axis], point[axis] + margin);
    }
  }
  return extent;
}

export function projectBounds(frame: PlaneFrame, bounds: Bounds): Extent {
  return computeExtent(listBoundsCorners(bounds).map((corner) => projectToFrame(frame, corner)));
}

export function doExtentsOverlap(a: Extent, b: Extent): boolean {
  return a.min[0] <= b.max[0] && a.max[0] >= b.min[0] && a.min[1] <= b.max[1] && a.max[1] >= b.min[1];
}

/** Counter-clockwise, starting at `min`. */
export function listExtentCorners({ min, max }: Extent): Vec2[] {
  return [min, [max[0], min[1]], max, [min[0], max[1]]];
}
