import type { Units } from '@basswood/core/records';
import { boolean, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from './columns';

export const users = pgTable('users', {
  id: text().primaryKey(),
  /** Null for an account that an identity provider created. */
  email: text().unique(),
  displayName: text().notNull(),
  /** True until the user replaces the initial `displayName`. */
  needsDisplayName: boolean().notNull().default(true),
  defaultUnits: text().$type<Units>().notNull().default('m'),
  createdAt: createTimestampColumn().notNull(),
});

/** Each token names one row; deleting the row revokes the token. */
export const signIns = pgTable(
  'sign_ins',
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: createTimestampColumn().notNull(),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const emailCodes = pgTable('email_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: createTimestampColumn().notNull(),
});

/** OpenID Connect identities. */
export const identities = pgTable(
  'identities',
  {
    issuer: text().notNull(),
    subject: text().notNull(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.issuer, table.subject] }), index().on(table.userId)],
);
