import { randomBytes } from 'node:crypto';
import { createDatabase, type Database } from '@basswood/db';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || 'postgres://localhost/basswood';
}

/** Creates an empty database with a random name, on the PostgreSQL server that DATABASE_URL names. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `basswood_test_${randomBytes(8).toString('hex')}`;
  await runMaintenanceQuery((sql) => sql`create database ${sql(name)}`);
  return {
    url: getSiblingDatabaseUrl(name),
    drop: () => runMaintenanceQuery((sql) => sql`drop database if exists ${sql(name)} with (force)`),
  };
}

/** Runs `query` in the `postgres` database, from which others can be created and dropped. */
export async function runMaintenanceQuery(
  query: (sql: Database['$client']) => Promise<unknown>,
): Promise<void> {
  const sql = createDatabase(getSiblingDatabaseUrl('postgres')).$client;
  try {
    await query(sql);
  } finally {
    await sql.end();
  }
}

function getSiblingDatabaseUrl(name: string): string {
  const url = new URL(getDatabaseUrl());
  url.pathname = `/${name}`;
  return url.href;
}
