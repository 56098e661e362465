import { dotVectors, offsetPoint, type Vec3 } from './vector';

/** `direction` has unit length. */
export interface Ray {
  origin: Vec3;
  direction: Vec3;
}

/** The points where `dot(normal, point) === offset`. As a clipping plane it hides the side that `normal` points to. */
export interface Plane {
  normal: Vec3;
  offset: number;
}

export const GROUND_PLANE: Plane = { normal: [0, 0, 1], offset: 0 };

export function measureSignedDistance(plane: Plane, point: Vec3): number {
  return dotVectors(plane.normal, point) - plane.offset;
}

/** Returns null when `ray` is parallel to `plane` or points away from it. */
export function intersectRayPlane(ray: Ray, plane: Plane): Vec3 | null {
  const distance = -measureSignedDistance(plane, ray.origin) / dotVectors(plane.normal, ray.direction);
  return Number.isFinite(distance) && distance >= 0 ? offsetPoint(ray.origin, ray.direction, distance) : null;
}
