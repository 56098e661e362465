import type { Role, Scene } from '@basswood/core/records';
import {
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

export const scenes = pgTable(
  'scenes',
  {
    id: text().primaryKey(),
    ownerId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    units: text().$type<Scene['units']>().notNull(),
    inviteCode: text().notNull().unique('scenes_invite_code_unique'),
    defaultRole: text().$type<Scene['defaultRole']>().notNull().default('viewer'),
    geoOrigin: jsonb().$type<Scene['geoOrigin']>(),
    activeOptionId: text().notNull(),
    revision: integer().notNull().default(0),
    thumbnailPath: text(),
    updatedAt: createTimestampColumn().notNull(),
    /** True from the owner's request until the row and its files are purged. */
    deleted: boolean().notNull().default(false),
    northAngle: doublePrecision().notNull().default(0),
    programTypes: jsonb().$type<Scene['programTypes']>().notNull(),
    siteOutline: jsonb().$type<Scene['siteOutline']>(),
    sunAreas: jsonb().$type<Scene['sunAreas']>().notNull().default([]),
  },
  (table) => [index().on(table.ownerId)],
);

const createMemberColumns = () => ({
  sceneId: text()
    .notNull()
    .references(() => scenes.id, { onDelete: 'cascade' }),
  userId: text()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
});

export const memberships = pgTable(
  'memberships',
  {
    ...createMemberColumns(),
    role: text().$type<Role>().notNull(),
    joinedAt: createTimestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.sceneId, table.userId] }),
    index().on(table.userId),
    index().on(table.sceneId, table.joinedAt, table.userId),
  ],
);

/** Accounts that cannot join the scene with any code until its owner readmits them. */
export const removedMembers = pgTable(
  'removed_members',
  {
    ...createMemberColumns(),
    removedAt: createTimestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sceneId, table.userId] }), index().on(table.userId)],
);
