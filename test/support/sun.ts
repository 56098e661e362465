import { readFileSync } from 'node:fs';
import { evaluateOption } from '@basswood/core/kernel';
import type { Vec3 } from '@basswood/core/math';
import type { GeoOrigin, Volume } from '@basswood/core/records';
import {
  createSunDay,
  findSiteZone,
  getSunDirection,
  type ShadingGeometry,
  type SunDay,
} from '@basswood/core/sun';
import { contextVolumes } from '@basswood/formats/map';

export const HELSINKI: GeoOrigin = { lat: 60.17, lon: 24.944 };
/** Relative to the project root, where tests and benchmarks run. */
const HELSINKI_MAP_PATH = 'packages/server/map-data/helsinki-centre.geojson';

export function readHelsinkiContext(origin: GeoOrigin, radius: number): Volume[] {
  return contextVolumes(JSON.parse(readFileSync(HELSINKI_MAP_PATH, 'utf8')), origin, radius);
}

export function createTestDay(origin: GeoOrigin, date: string, northAngle = 0): SunDay {
  return createSunDay({ origin, northAngle, zone: findSiteZone(origin) }, date);
}

export function createGeometry(volumes: readonly Volume[]): ShadingGeometry {
  return { chunks: evaluateOption(volumes).display().chunks, models: [] };
}

/** Returns `count` directions, evenly spaced between sunrise and sunset. */
export function listDaylightDirections(day: SunDay, count: number): Vec3[] {
  const [{ startMs, endMs }] = day.daylight;
  return Array.from({ length: count }, (_, index) =>
    getSunDirection(day.site, startMs + ((index + 0.5) / count) * (endMs - startMs)),
  );
}
