import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from './columns';
import { scenes } from './scenes';

export const files = pgTable(
  'files',
  {
    /** The key of the bytes in the file store. */
    storagePath: text().primaryKey(),
    /** Null marks a file whose bytes await deletion, so that a crash cannot orphan them. */
    sceneId: text().references(() => scenes.id, { onDelete: 'set null' }),
    kind: text({ enum: ['thumbnail', 'reference', 'revision'] }).notNull(),
    sizeBytes: integer().notNull(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.sceneId)],
);
