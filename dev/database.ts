import { createDatabase } from '@basswood/db';
import { describeError } from '@basswood/server';
import { runMaintenanceQuery } from '../test/support/database';

/** PostgreSQL's `invalid_catalog_name`. */
const MISSING_DATABASE_CODE = '3D000';

/** Throws a one-line error if PostgreSQL is unreachable or refuses the user. */
export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    const name = await findMissingDatabaseName(databaseUrl);
    if (name) await runMaintenanceQuery((sql) => sql`create database ${sql(name)}`);
  } catch (error) {
    throw new Error(
      `Cannot use PostgreSQL (${describeError(error)}). Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST/basswood.`,
    );
  }
}

async function findMissingDatabaseName(databaseUrl: string): Promise<string | null> {
  const sql = createDatabase(databaseUrl).$client;
  try {
    await sql`select 1`;
    return null;
  } catch (error) {
    if ((error as { code?: string }).code !== MISSING_DATABASE_CODE) throw error;
    return sql.options.database;
  } finally {
    await sql.end();
  }
}
