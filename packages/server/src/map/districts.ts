import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { parse as parsePath } from 'node:path';
import type { GeoOrigin } from '@basswood/core/records';
import { getCircleGeoBounds } from '@basswood/core/site';
import { mapBuildings, mapDistricts, toSqlBox, type Database, type Executor } from '@basswood/db';
import { findDistrictCenter, readDistrict, type MapBuilding, type MapDistrict } from '@basswood/formats/map';
import { or, sql } from 'drizzle-orm';

/** Keeps one insert below PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 2000;

export interface DistrictFile {
  name: string;
  text: string;
  hash: string;
}

export interface DistrictImport extends MapDistrict {
  addedCount: number;
  /** Stored buildings for which the file states another height. */
  updatedCount: number;
}

export interface DistrictSummary extends GeoOrigin {
  id: string;
  name: string;
  buildingCount: number;
}

function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** `helsinki-centre.geojson` is named "Helsinki centre". */
export async function readDistrictFile(path: string): Promise<DistrictFile> {
  const text = new TextDecoder().decode(await readFile(path));
  const words = parsePath(path).name.replace(/[-_]+/g, ' ');
  return { name: words[0].toUpperCase() + words.slice(1), text, hash: hashText(text) };
}

function upsertBuildings(executor: Executor, buildings: MapDistrict['buildings']) {
  return executor
    .insert(mapBuildings)
    .values(buildings.map(({ bounds, ...building }) => ({ ...building, ...bounds })))
    .onConflictDoUpdate({
      target: mapBuildings.id,
      set: { topHeight: sql`excluded.top_height`, isHeightGuessed: false },
      setWhere: sql`not excluded.is_height_guessed
        and (${mapBuildings.isHeightGuessed} or ${mapBuildings.topHeight} <> excluded.top_height)`,
    })
    .returning({ isInserted: sql<boolean>`xmax = 0` });
}

/** Stores the buildings of `file` in one transaction. Throws when it is not GeoJSON. */
export async function addDistrict(db: Database, file: DistrictFile): Promise<DistrictImport> {
  const district = readDistrict(JSON.parse(file.text));
  const { buildings } = district;
  const result = { ...district, addedCount: 0, updatedCount: 0 };
  if (buildings.length === 0) return result;

  await db.transaction(async (transaction) => {
    for (let start = 0; start < buildings.length; start += INSERT_BATCH_SIZE) {
      const rows = await upsertBuildings(transaction, buildings.slice(start, start + INSERT_BATCH_SIZE));
      for (const { isInserted } of rows) result[isInserted ? 'addedCount' : 'updatedCount']++;
    }
    const buildingIds = buildings.map((building) => building.id).sort();
    const fields = { name: file.name, fileHash: file.hash, buildingCount: buildings.length };
    await transaction
      .insert(mapDistricts)
      .values({ id: hashText(buildingIds.join()), ...findDistrictCenter(district), ...fields })
      .onConflictDoUpdate({ target: mapDistricts.id, set: fields });
  });
  return result;
}

export function listDistricts(db: Database): Promise<DistrictSummary[]> {
  const { id, name, lat, lon, buildingCount } = mapDistricts;
  return db.select({ id, name, lat, lon, buildingCount }).from(mapDistricts).orderBy(name);
}

/** Returns at most `limit` buildings whose bounds overlap those of the circle. */
export function findBuildingsNear(
  db: Database,
  origin: GeoOrigin,
  radius: number,
  limit: number,
): Promise<MapBuilding[]> {
  const bounds = getCircleGeoBounds(origin, radius);
  // A circle on the antimeridian also covers longitudes a full turn away.
  const overlaps = [-360, 0, 360]
    .map((turn) => ({ ...bounds, west: bounds.west + turn, east: bounds.east + turn }))
    .filter(({ west, east }) => west <= 180 && east >= -180)
    .map((shiftedBounds) => sql`${toSqlBox(mapBuildings)} && ${toSqlBox(shiftedBounds)}`);
  const { id, footprint, baseHeight, topHeight, isHeightGuessed } = mapBuildings;
  return db
    .select({ id, footprint, baseHeight, topHeight, isHeightGuessed })
    .from(mapBuildings)
    .where(or(...overlaps))
    .limit(limit);
}
