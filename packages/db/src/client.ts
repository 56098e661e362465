import { drizzle, type PostgresJsDatabase } from 'drizzle-orm/postgres-js';
import { migrate } from 'drizzle-orm/postgres-js/migrator';
import postgres from 'postgres';

export type Database = PostgresJsDatabase & { $client: postgres.Sql };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** Runs a query inside or outside a transaction. */
export type Executor = Database | Transaction;

/** Connects on the first query. `db.$client.end()` closes the pool. */
export function createDatabase(databaseUrl: string): Database {
  // postgres.js prints notices, such as "already exists, skipping", unless it has a handler.
  return drizzle(postgres(databaseUrl, { onnotice: () => {} }), { casing: 'snake_case' });
}

export async function migrateDatabase(db: Database, migrationsDirectory: string): Promise<void> {
  await migrate(db, { migrationsFolder: migrationsDirectory });
}
