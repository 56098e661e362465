import {
  computeBounds,
  createTransform,
  dotVectors,
  getAxis,
  getBoundsCenter,
  invertTransform,
  isPointInRing,
  measureDistance,
  multiplyTransforms,
  transformPoint,
  type Bounds,
  type Ring,
  type Transform,
  type Vec3,
} from '../math';
import type { Range, Volume } from '../records';
import { findClosestPoint, type Segment } from './segment';

/** Points and planes that are closer than this, in metres, touch. */
export const CONTACT_TOLERANCE = 1e-4;
/** How far, in metres, a test point is moved off a face so that it lies clearly on one side. */
export const PROBE_DISTANCE = 1e-3;

/** A volume and its world transform. Edits change `world` and ignore `volume.transform`, which is derived last. */
export interface Placement {
  volume: Volume;
  world: Transform;
}

/** Returns the outer ring and then the holes, in local XY. */
export function listRings({ profile, holes, dims }: Volume): Ring[] {
  if (profile) return [profile, ...(holes ?? [])];
  return [
    [
      [0, 0],
      [dims.x, 0],
      [dims.x, dims.y],
      [0, dims.y],
    ],
  ];
}

export function placeRing(world: Transform, ring: Ring, height: number): Vec3[] {
  return ring.map(([x, y]) => transformPoint(world, [x, y, height]));
}

const cornersByPlacement = new WeakMap<Placement, readonly Vec3[]>();

export function listCorners(placement: Placement): readonly Vec3[] {
  let corners = cornersByPlacement.get(placement);
  if (!corners) {
    const { volume, world } = placement;
    const [outerRing] = listRings(volume);
    corners = placeRing(world, outerRing, 0).concat(placeRing(world, outerRing, volume.dims.z));
    cornersByPlacement.set(placement, corners);
  }
  return corners;
}

export function listEdges({ volume, world }: Placement): Segment[] {
  return listRings(volume).flatMap((ring) => {
    const bottom = placeRing(world, ring, 0);
    const top = placeRing(world, ring, volume.dims.z);
    return ring.flatMap((_, index): Segment[] => {
      const next = (index + 1) % ring.length;
      return [
        [bottom[index], bottom[next]],
        [top[index], top[next]],
        [bottom[index], top[index]],
      ];
    });
  });
}

export function getWorldBounds(placement: Placement): Bounds {
  return computeBounds(listCorners(placement)) as Bounds;
}

/** A stored profile need not start at the local origin, so this can differ from `[0, dims]`. */
export function getLocalBounds(volume: Volume): Bounds {
  return getWorldBounds({ volume, world: createTransform([0, 0, 0]) });
}

export function getCenter({ volume, world }: Placement): Vec3 {
  return transformPoint(world, getBoundsCenter(getLocalBounds(volume)));
}

/** Returns the angle of the local X axis about the vertical, in radians. */
export function getHeading(world: Transform): number {
  const [x, y] = getAxis(world, 0);
  return Math.atan2(y, x);
}

export function measureExtent(points: readonly Vec3[], direction: Vec3): Range {
  const extent = { min: Infinity, max: -Infinity };
  for (const point of points) {
    const coordinate = dotVectors(point, direction);
    extent.min = Math.min(extent.min, coordinate);
    extent.max = Math.max(extent.max, coordinate);
  }
  return extent;
}

/** With a positive `tolerance`, points on the surface count as inside. */
export function isPointInVolume({ volume, world }: Placement, point: Vec3, tolerance = 0): boolean {
  const [x, y, z] = transformPoint(invertTransform(world), point);
  if (z < -tolerance || z > volume.dims.z + tolerance) return false;
  const rings = listRings(volume);
  if (rings.filter((ring) => isPointInRing([x, y], ring)).length % 2 === 1) return true;
  if (tolerance === 0) return false;
  return rings.some((ring) =>
    placeRing(world, ring, z).some((start, index, corners) => {
      const closestPoint = findClosestPoint([start, corners[(index + 1) % corners.length]], point);
      return measureDistance(closestPoint, point) <= tolerance;
    }),
  );
}

export function transformPlacement({ volume, world }: Placement, motion: Transform): Placement {
  return { volume, world: multiplyTransforms(motion, world) };
}

export function translatePlacement(placement: Placement, offset: Vec3): Placement {
  return transformPlacement(placement, createTransform(offset));
}

export function updatePlacement({ volume, world }: Placement, fields: Partial<Volume>): Placement {
  return { volume: { ...volume, ...fields }, world };
}

/** Returns a rotation by `angle` radians about the vertical line through `pivot`. */
export function createTurn(pivot: Vec3, angle: number): Transform {
  return multiplyTransforms(createTransform(pivot, angle), invertTransform(createTransform(pivot)));
}
