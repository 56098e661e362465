import { findClosestRingPoint, isPointInRing, type Ring } from '@basswood/core/math';
import type { GeoOrigin, Volume } from '@basswood/core/records';
import { v5 as deriveUuid } from 'uuid';
import { createBuildingVolume, projectFootprint } from './building-volume';
import { readDistrict } from './district';
import type { MapBuilding } from './types';

export interface ContextRequest {
  sceneId: string;
  origin: GeoOrigin;
  /** In metres. */
  radius: number;
  northAngle: number;
}

function intersectsCircle(ring: Ring, radius: number): boolean {
  return Math.hypot(...findClosestRingPoint([0, 0], ring)) <= radius || isPointInRing([0, 0], ring);
}

/** Returns a locked volume for each building that reaches into the circle. Its id depends only on the scene and the building. */
export function createContextVolumes(
  buildings: readonly MapBuilding[],
  { sceneId, origin, radius, northAngle }: ContextRequest,
): Volume[] {
  return buildings.flatMap((building) => {
    const rings = projectFootprint(building.footprint, origin);
    if (!intersectsCircle(rings[0], radius)) return [];
    return createBuildingVolume({ ...building, id: deriveUuid(sceneId, building.id) }, rings, northAngle);
  });
}

/** Returns the buildings of `geojson` within `radius` metres of `origin`, in east and north metres. */
export function contextVolumes(geojson: unknown, origin: GeoOrigin, radius: number): Volume[] {
  return createContextVolumes(readDistrict(geojson).buildings, {
    sceneId: '',
    origin,
    radius,
    northAngle: 0,
  });
}
