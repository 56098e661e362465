import type { Revision } from '@basswood/core/records';
import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { scenes } from './scenes';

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
    createdAt: instant().notNull(),
    payloadPath: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sceneId, table.number] })],
);
