import type { Revision } from '@basswood/core/records';
import { foreignKey, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from './columns';
import { memberships, scenes } from './scenes';

/** `optionId` and `createdBy` have no foreign key: a revision outlives its option and its author. */
export const revisions = pgTable(
  'revisions',
  {
    sceneId: text()
      .notNull()
      .references(() => scenes.id, { onDelete: 'cascade' }),
    number: integer().notNull(),
    optionId: text(),
    createdBy: text().notNull(),
    source: text().$type<Revision['source']>().notNull(),
    createdAt: createTimestampColumn().notNull(),
    payloadPath: text().notNull(),
    /** The name of the published option, or of the host that pushed. */
    title: text().notNull(),
    /** The option that the contents descend from, which Compare shows beside a pulled copy. */
    baseOptionId: text(),
  },
  (table) => [primaryKey({ columns: [table.sceneId, table.number] })],
);

/** A key acts with its member's current role, and is deleted with the membership. */
export const pluginKeys = pgTable(
  'plugin_keys',
  {
    id: text().primaryKey(),
    sceneId: text().notNull(),
    userId: text().notNull(),
    name: text().notNull(),
    secretHash: text().notNull().unique('plugin_keys_secret_hash_unique'),
    createdAt: createTimestampColumn().notNull(),
    lastUsedAt: createTimestampColumn(),
  },
  (table) => [
    foreignKey({
      name: 'plugin_keys_membership_fk',
      columns: [table.sceneId, table.userId],
      foreignColumns: [memberships.sceneId, memberships.userId],
    }).onDelete('cascade'),
    index().on(table.sceneId, table.userId),
  ],
);
