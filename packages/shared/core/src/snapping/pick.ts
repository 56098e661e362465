import { getHitContact, listContactsAt, type Contact } from '../glue';
import type { PlacedVolume, SolidHit } from '../kernel';
import {
  clampValue,
  measureDistance,
  measureSignedDistance,
  normalizeVector,
  offsetPoint,
  subtractVectors,
  type Ray,
  type Vec3,
} from '../math';
import { getFloorHeight } from '../program';
import {
  CONTACT_TOLERANCE,
  createWorkPlane,
  findClosestApproach,
  fromPlaneCoordinates,
  intersectWorkPlane,
  isOnPlane,
  isParallel,
  isSameDirection,
  measureAlong,
  PROBE_DISTANCE,
  UP,
  type Segment,
  type WorkPlane,
} from '../shapes';
import type { Grid, ToolPointer } from '../tools/types';
import type { SnapScene } from './types';

const PROBE_RAY_COUNT = 6;

/** A point on a volume, on context, on a reference or on the ground. The grid starts at `plane.origin`. */
export interface Surface {
  point: Vec3;
  plane: WorkPlane;
  contact: Contact | null;
  hit: SolidHit | null;
}

/** False for a point that the section hides. */
export function isVisible({ clip }: SnapScene, point: Vec3): boolean {
  return !clip || measureSignedDistance(clip, point) <= CONTACT_TOLERANCE;
}

export function getPickRadius({ ray, radiusAtOrigin, radiusPerMetre }: ToolPointer, point: Vec3): number {
  return radiusAtOrigin + radiusPerMetre * Math.max(0, measureAlong(ray.origin, point, ray.direction));
}

/** Returns how far `point` appears from the pointer, in pick radii. */
export function measurePickOffset(pointer: ToolPointer, point: Vec3): number {
  const { origin, direction } = pointer.ray;
  const depth = measureAlong(origin, point, direction);
  if (depth <= 0) return Infinity;
  return measureDistance(point, offsetPoint(origin, direction, depth)) / getPickRadius(pointer, point);
}

export function findPointUnderRay([start, end]: Segment, ray: Ray): Vec3 {
  const direction = normalizeVector(subtractVectors(end, start));
  const distance = findClosestApproach({ origin: start, direction }, ray) ?? 0;
  return offsetPoint(start, direction, clampValue(distance, 0, measureDistance(start, end)));
}

/** Returns the item with the lowest score that is at most `maxScore`. */
export function findLowest<Item>(
  items: Iterable<Item>,
  maxScore: number,
  getScore: (item: Item) => number,
): Item | null {
  let best: Item | null = null;
  let bestScore = maxScore;
  for (const item of items) {
    const score = getScore(item);
    if (score < bestScore) [best, bestScore] = [item, score];
  }
  return best;
}

/** Returns the plane through `point` whose grid continues the ground grid. */
export function createGridPlane(grid: Grid, point: Vec3, normal: Vec3): WorkPlane {
  const origin = offsetPoint(grid.origin, normal, measureAlong(grid.origin, point, normal));
  return createWorkPlane(origin, normal, [Math.cos(grid.angle), Math.sin(grid.angle), 0]);
}

export function createLevelSurface({ solid, grid }: SnapScene, point: Vec3): Surface {
  const contact = listContactsAt(solid, point).find(({ plane }) => isSameDirection(plane.normal, UP)) ?? null;
  return { point, plane: contact?.plane ?? createGridPlane(grid, point, UP), contact, hit: null };
}

/** Returns the bottom of the storey of a mass that contains `height`, or the bottom of any other volume. */
export function getStoreyLevel({ volume, bounds }: PlacedVolume, height: number): number {
  if (volume.kind !== 'box' && volume.kind !== 'extrusion') return bounds.min[2];
  const floorHeight = getFloorHeight(volume);
  return bounds.min[2] + Math.max(0, Math.floor((height - bounds.min[2]) / floorHeight)) * floorHeight;
}

/** Returns the height of the first surface below `point` other than a component, or else of the ground. */
export function findFloorLevel({ solid }: SnapScene, point: Vec3): number {
  const hit = solid.castRay({ origin: offsetPoint(point, UP, PROBE_DISTANCE), direction: [0, 0, -1] });
  const body = hit && solid.getPlacedVolume(hit.bodyId);
  if (body?.volume.kind === 'component') return body.bounds.min[2];
  return hit ? hit.point[2] : Math.min(0, point[2]);
}

/** Returns `surface` when something can stand on it, or else the floor below it. */
export function dropToFloor(scene: SnapScene, surface: Surface): Surface {
  const { point, plane, hit } = surface;
  const body = hit && scene.solid.getPlacedVolume(hit.bodyId);
  if (body && (hit.face === null || body.volume.kind === 'component')) {
    return createLevelSurface(scene, [point[0], point[1], getStoreyLevel(body, point[2])]);
  }
  if (isSameDirection(plane.normal, UP)) return surface;
  const floorLevel = findFloorLevel(scene, offsetPoint(point, plane.normal, PROBE_DISTANCE));
  const level = plane.normal[2] > 0.1 ? point[2] : Math.max(floorLevel, body?.bounds.min[2] ?? floorLevel);
  return createLevelSurface(scene, [point[0], point[1], level]);
}

function createHitSurface(scene: SnapScene, hit: SolidHit): Surface {
  const contact = getHitContact(scene.solid, hit);
  const isOnContact =
    contact && isSameDirection(contact.plane.normal, hit.normal) && isOnPlane(contact.plane, hit.point);
  const plane = isOnContact ? contact.plane : createGridPlane(scene.grid, hit.point, hit.normal);
  return { point: hit.point, plane, contact, hit };
}

export function pickSurface(scene: SnapScene, ray: Ray): Surface | null {
  const hit = scene.solid.castRay(ray, { clip: scene.clip });
  const referenceHit = scene.castReferenceRay(ray);
  // A face wins a tie with the image that lies on it, so that it can still be selected and glued to.
  if (referenceHit && referenceHit.distance < (hit?.distance ?? Infinity) - CONTACT_TOLERANCE) {
    const { point, normal } = referenceHit;
    return { point, plane: createGridPlane(scene.grid, point, normal), contact: null, hit: null };
  }
  if (hit) {
    const surface = createHitSurface(scene, hit);
    // In a plan, people draw on the floor and not at the height of the section.
    return hit.face === null && isParallel(ray.direction, UP)
      ? { ...dropToFloor(scene, surface), hit }
      : surface;
  }
  const plane = createGridPlane(scene.grid, [0, 0, 0], UP);
  const point = intersectWorkPlane(ray, plane);
  return point && { point, plane, contact: null, hit: null };
}

/** Returns the surface under the pointer and then those round the rim of its pick radius. */
export function probeSurfaces(scene: SnapScene, pointer: ToolPointer): Surface[] {
  const { origin, direction } = pointer.ray;
  const viewPlane = createWorkPlane([0, 0, 0], direction, [1, 0, 0]);
  const rimRays = Array.from({ length: PROBE_RAY_COUNT }, (_, index): Ray => {
    const angle = (2 * Math.PI * (index + 0.25)) / PROBE_RAY_COUNT;
    const side = fromPlaneCoordinates(viewPlane, [Math.cos(angle), Math.sin(angle)]);
    return {
      origin: offsetPoint(origin, side, pointer.radiusAtOrigin),
      direction: normalizeVector(offsetPoint(direction, side, pointer.radiusPerMetre)),
    };
  });
  return [pointer.ray, ...rimRays].flatMap((ray) => pickSurface(scene, ray) ?? []);
}

/** Returns the surface of the editable volume under the pointer, or just beside it. */
export function pickVolume(scene: SnapScene, pointer: ToolPointer): SolidHit | null {
  const hit =
    pickSurface(scene, pointer.ray)?.hit ?? probeSurfaces(scene, pointer).find((surface) => surface.hit)?.hit;
  return hit && scene.solid.getPlacedVolume(hit.volumeId)?.volume.kind !== 'context' ? hit : null;
}
