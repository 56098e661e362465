import type { Ring } from '@basswood/core/math';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { scenes } from './scenes';

/** Returns a PostgreSQL `box`. A query must use this same expression to use the index of `mapBuildings`. */
export function toSqlBox(bounds: Record<'west' | 'south' | 'east' | 'north', SQLWrapper | number>): SQL {
  return sql`box(point(${bounds.west}, ${bounds.south}), point(${bounds.east}, ${bounds.north}))`;
}

/** A named location for the Map context panel. Districts can overlap, so buildings do not belong to one. */
export const mapDistricts = pgTable('map_districts', {
  /** A hash of the ids of its buildings. */
  id: text().primaryKey(),
  name: text().notNull(),
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
  buildingCount: integer().notNull(),
  /** A hash of the file that it was last read from. */
  fileHash: text().notNull(),
});

export const mapBuildings = pgTable(
  'map_buildings',
  {
    id: uuid().primaryKey(),
    /** An outer ring followed by its courtyards, as longitude and latitude. */
    footprint: jsonb().$type<Ring[]>().notNull(),
    baseHeight: doublePrecision().notNull(),
    topHeight: doublePrecision().notNull(),
    isHeightGuessed: boolean().notNull(),
    west: doublePrecision().notNull(),
    south: doublePrecision().notNull(),
    east: doublePrecision().notNull(),
    north: doublePrecision().notNull(),
  },
  (table) => [index('map_buildings_bounds_index').using('gist', toSqlBox(table))],
);

/** Kept apart from the volumes, so that a correction outlives a load that leaves its building out. */
export const heightCorrections = pgTable(
  'height_corrections',
  {
    sceneId: text()
      .notNull()
      .references(() => scenes.id, { onDelete: 'cascade' }),
    volumeId: text().notNull(),
    height: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sceneId, table.volumeId] })],
);
