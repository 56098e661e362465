import type { Ring, Vec2 } from '@basswood/core/math';
import { DEFAULT_FLOOR_HEIGHT, findVolumeError, type Result } from '@basswood/core/records';
import { v5 as deriveUuid } from 'uuid';
import { z } from 'zod';
import { readBuildingTags } from './building-tags';
import { createBuildingVolume, projectFootprint } from './building-volume';
import { computeGeoBounds, getGeoCenter, normalizeFootprint } from './footprint';
import type { BuildingTags, Footprint, MapShape, SkippedFeature } from './types';

/** Stored ids depend on this value. */
const SHAPE_ID_NAMESPACE = '7c0b5d0e-3f52-4b7a-9c51-6f1d2a8e4b90';

const degreesSchema = z.number().or(z.string().trim().min(1).pipe(z.coerce.number()));
const polygonSchema = z.array(z.array(z.tuple([degreesSchema, degreesSchema], z.unknown())));
const featureSchema = z.object({
  properties: z.record(z.string(), z.unknown()).catch({}),
  geometry: z.unknown(),
});
const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: polygonSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema) }),
  z.object({ type: z.literal('GeometryCollection'), geometries: z.array(z.unknown()) }),
]);
const rootSchema = z.looseObject({ type: z.string(), features: z.array(z.unknown()).optional() });

function listFeatures(geojson: unknown): unknown[] {
  const root = rootSchema.safeParse(geojson).data;
  if (root?.features) return root.features;
  if (root?.type === 'Feature') return [root];
  if (geometrySchema.safeParse(root).success) return [{ geometry: root }];
  throw new Error('The file is not GeoJSON: expected a FeatureCollection, a Feature or a polygon.');
}

function listPolygons(geometry: unknown): Ring[][] {
  const parsed = geometrySchema.safeParse(geometry).data;
  if (!parsed) return [];
  if (parsed.type === 'GeometryCollection') return parsed.geometries.flatMap(listPolygons);
  const polygons = parsed.type === 'Polygon' ? [parsed.coordinates] : parsed.coordinates;
  return polygons.map((rings) => rings.map((ring) => ring.map(([lon, lat]): Vec2 => [lon, lat])));
}

function createShape(footprint: Footprint, tags: BuildingTags): Result<MapShape> {
  // Sorted, so that the id depends on neither the ring's first point nor its winding.
  const corners = footprint[0].map(String).sort().join(' ');
  const id = deriveUuid(`${corners} ${tags.baseHeight} ${tags.isPart}`, SHAPE_ID_NAMESPACE);
  const shape = { ...tags, id, footprint, bounds: computeGeoBounds(footprint[0]) };

  const building = { ...shape, topHeight: tags.baseHeight + DEFAULT_FLOOR_HEIGHT, isHeightGuessed: true };
  const rings = projectFootprint(footprint, getGeoCenter(shape.bounds));
  const reason = findVolumeError(createBuildingVolume(building, rings));
  return reason ? { ok: false, reason } : { ok: true, value: shape };
}

function readFeature(feature: unknown): Result<MapShape>[] {
  const { properties = {}, geometry } = featureSchema.safeParse(feature).data ?? {};
  const polygons = listPolygons(geometry);
  if (polygons.length === 0) return [{ ok: false, reason: 'The geometry is not a polygon.' }];

  const tags = readBuildingTags(properties);
  return polygons.flatMap((rings): Result<MapShape>[] => {
    if (rings.flat().some(([lon, lat]) => Math.abs(lon) > 180 || Math.abs(lat) > 90)) {
      return [{ ok: false, reason: 'The coordinates are not longitude and latitude (WGS 84, EPSG:4326).' }];
    }
    const footprints = normalizeFootprint(rings);
    if (footprints.length === 0) return [{ ok: false, reason: 'The polygon encloses no area.' }];
    return footprints.map((footprint) => createShape(footprint, tags));
  });
}

/** Returns every polygon of `geojson`. Of two with the same footprint and base, the taller is kept. */
export function readShapes(geojson: unknown): { shapes: MapShape[]; skipped: SkippedFeature[] } {
  const shapesById = new Map<string, MapShape>();
  const skipped: SkippedFeature[] = [];
  listFeatures(geojson).forEach((feature, featureIndex) => {
    for (const result of readFeature(feature)) {
      if (!result.ok) {
        skipped.push({ featureIndex, reason: result.reason });
        continue;
      }
      const shape = result.value;
      const duplicate = shapesById.get(shape.id);
      if (duplicate) skipped.push({ featureIndex, reason: 'An earlier feature has the same footprint.' });
      if (!duplicate || (shape.topHeight ?? 0) > (duplicate.topHeight ?? 0)) shapesById.set(shape.id, shape);
    }
  });
  return { shapes: [...shapesById.values()], skipped };
}
