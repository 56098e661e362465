import { timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** A timestamp column with the precision of a JavaScript Date, so that values round-trip exactly. */
export function createTimestampColumn(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}
