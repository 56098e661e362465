import type { Ring } from '@basswood/core/math';
import { createRectangle } from './buildings';

/** Test features are placed in metres from this point, on the equator. */
export const TEST_ORIGIN = { lat: 0, lon: 10 };

export function toGeoRing(ring: Ring): number[][] {
  return [...ring, ring[0]].map(([east, north]) => [TEST_ORIGIN.lon + east / 111_319.5, north / 110_574.3]);
}

export function createFeature(rings: Ring[], properties: object | null = {}) {
  return { type: 'Feature', properties, geometry: { type: 'Polygon', coordinates: rings.map(toGeoRing) } };
}

/** A 10 m square whose south-west corner is `east` metres from the origin. */
export function createSquareFeature(east: number, properties: object | null = {}) {
  return createFeature([createRectangle(east, 0, 10, 10)], properties);
}

export function createCollection(...features: unknown[]) {
  return { type: 'FeatureCollection', features };
}
