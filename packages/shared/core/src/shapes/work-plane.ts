import {
  createFrame,
  crossVectors,
  dotVectors,
  intersectRayPlane,
  normalizeVector,
  offsetPoint,
  type Ray,
  type Transform,
  type Vec2,
  type Vec3,
} from '../math';
import { LIMITS } from '../records';
import { CONTACT_TOLERANCE } from './placement';
import { isParallel, measureAlong, UP } from './segment';

/** A plane to draw on. `xAxis` is always level, and the axes are right-handed. */
export interface WorkPlane {
  origin: Vec3;
  xAxis: Vec3;
  yAxis: Vec3;
  normal: Vec3;
}

/** `levelAxis` is the X axis of a level plane; a sloping or upright plane derives its own. */
export function createWorkPlane(origin: Vec3, normal: Vec3, levelAxis: Vec3): WorkPlane {
  const xAxis = isParallel(normal, UP) ? levelAxis : normalizeVector(crossVectors(UP, normal));
  return { origin, xAxis, yAxis: crossVectors(normal, xAxis), normal };
}

export function getPlaneFrame({ origin, xAxis, yAxis, normal }: WorkPlane): Transform {
  return createFrame(origin, xAxis, yAxis, normal);
}

export function toPlaneCoordinates({ origin, xAxis, yAxis }: WorkPlane, point: Vec3): Vec2 {
  return [measureAlong(origin, point, xAxis), measureAlong(origin, point, yAxis)];
}

export function fromPlaneCoordinates({ origin, xAxis, yAxis }: WorkPlane, [x, y]: Vec2): Vec3 {
  return offsetPoint(offsetPoint(origin, xAxis, x), yAxis, y);
}

export function isOnPlane({ origin, normal }: WorkPlane, point: Vec3): boolean {
  return Math.abs(measureAlong(origin, point, normal)) <= CONTACT_TOLERANCE;
}

/** Returns null when `ray` misses `plane`, or meets it outside the scene's limits. */
export function intersectWorkPlane(ray: Ray, { origin, normal }: WorkPlane): Vec3 | null {
  const point = intersectRayPlane(ray, { normal, offset: dotVectors(normal, origin) });
  return point && Math.hypot(...point) <= LIMITS.maxDistanceFromOrigin ? point : null;
}
