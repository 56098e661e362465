import type { Option, Reference, Section, SketchStroke, Volume } from '@basswood/core/records';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { createTimestampColumn } from './columns';
import { scenes } from './scenes';

const createSceneIdColumn = () =>
  text()
    .notNull()
    .references(() => scenes.id, { onDelete: 'cascade' });

const createUserIdColumn = () =>
  text()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

const createVersionColumns = () => ({
  /** Strictly increasing for each row, so it also serves as the row's version. */
  updatedAt: createTimestampColumn()
    .notNull()
    .default(sql`'epoch'`),
  /** The last write to each field group, in the format of `@basswood/sync/merge`. */
  stamps: jsonb().$type<Record<string, unknown>>().notNull().default({}),
});

/** Clients choose record ids, so an id is unique only within its scene. */
const createRecordColumns = () => ({
  sceneId: createSceneIdColumn(),
  id: text().notNull(),
  ...createVersionColumns(),
  /** A tombstone keeps its values, because a later offline edit revives the record. */
  deleted: boolean().notNull().default(false),
});

export const options = pgTable(
  'options',
  {
    ...createRecordColumns(),
    name: text().notNull(),
    parentOptionId: text(),
    createdAt: createTimestampColumn().notNull(),
    demolishedIds: text().array().notNull().default([]),
    roomNames: jsonb().$type<Option['roomNames']>().notNull().default([]),
  },
  (table) => [primaryKey({ columns: [table.sceneId, table.id] })],
);

export const volumes = pgTable(
  'volumes',
  {
    ...createRecordColumns(),
    optionId: text(),
    kind: text().$type<Volume['kind']>().notNull(),
    componentType: text().$type<Volume['componentType']>(),
    transform: doublePrecision().array().notNull(),
    dims: jsonb().$type<Volume['dims']>().notNull(),
    profile: jsonb().$type<Volume['profile']>(),
    csgOp: text().$type<Volume['csgOp']>().notNull(),
    gluedTo: text().array().notNull(),
    programType: text(),
    locked: boolean().notNull(),
    /** No foreign key: a volume outlives the account that last changed it. */
    updatedBy: text().notNull(),
    lineageId: text(),
    nesting: integer(),
    holes: jsonb().$type<Volume['holes']>(),
    floorHeight: doublePrecision(),
    glueFace: text().$type<Volume['glueFace']>(),
    name: text(),
    color: text(),
    heightGuessed: boolean(),
  },
  (table) => [primaryKey({ columns: [table.sceneId, table.id] })],
);

export const strokes = pgTable(
  'strokes',
  {
    ...createRecordColumns(),
    optionId: text().notNull(),
    points: jsonb().$type<SketchStroke['points']>().notNull(),
    color: text().notNull(),
    width: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sceneId, table.id] })],
);

export const sceneReferences = pgTable(
  'scene_references',
  {
    ...createRecordColumns(),
    optionId: text(),
    type: text().$type<Reference['type']>().notNull(),
    format: text().$type<Reference['format']>().notNull(),
    storagePath: text().notNull(),
    scale: doublePrecision().notNull(),
    transform: doublePrecision().array().notNull(),
    sizeBytes: integer().notNull(),
    name: text().notNull(),
    opacity: doublePrecision().notNull(),
    hidden: boolean().notNull(),
    locked: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sceneId, table.id] })],
);

export const sunStudies = pgTable('sun_studies', {
  sceneId: createSceneIdColumn().primaryKey(),
  dateTime: createTimestampColumn().notNull(),
  timezoneOffsetMin: integer().notNull(),
  timeZone: text(),
});

export const sections = pgTable('sections', {
  sceneId: createSceneIdColumn().primaryKey(),
  axis: text().$type<Section['axis']>().notNull(),
  offset: doublePrecision().notNull(),
  enabled: boolean().notNull(),
  flipped: boolean().notNull(),
  turn: doublePrecision().notNull(),
});

/** Created by a scene's first commit. The version columns describe the settings in `scenes`. */
export const sceneSyncStates = pgTable('scene_sync_states', {
  sceneId: createSceneIdColumn().primaryKey(),
  /** The number of commits so far. */
  sequence: bigint({ mode: 'number' }).notNull(),
  ...createVersionColumns(),
});

/** The last gesture number handled for each client, which makes a replayed gesture a no-op. */
export const clientCounters = pgTable(
  'client_counters',
  {
    sceneId: createSceneIdColumn(),
    clientId: text().notNull(),
    userId: createUserIdColumn(),
    lastN: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sceneId, table.clientId] }), index().on(table.userId)],
);

/** Kept until a client of `userId` confirms that it has shown them. */
export const notices = pgTable(
  'notices',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    sceneId: createSceneIdColumn(),
    userId: createUserIdColumn(),
    sequence: bigint({ mode: 'number' }).notNull(),
    text: text().notNull(),
  },
  (table) => [index().on(table.sceneId, table.userId), index().on(table.userId)],
);
