import type { SceneSettings } from '@basswood/core/records';
import { clientCounters, notices, scenes, sceneSyncStates, users, type Transaction } from '@basswood/db';
import { eq, getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Commit } from '../repository';
import { RECORD_TABLES, STUDY_TABLES } from './tables';

/**
 * Returns a builder of upserts into `table`. The rows travel as one JSON parameter, because Drizzle's
 * `values` binds a parameter for each cell, and a duplicated option has hundreds of thousands.
 */
function prepareUpsert(table: PgTable, keyColumns: string): (rows: object[]) => SQL {
  const columns = Object.entries(getTableColumns(table));
  const names = columns.map(([property]) => `"${toSnakeCase(property)}"`);
  const definitions = columns.map(([property, column]) => `"${property}" ${column.getSQLType()}`);
  const assignments = names.map((name) => `${name} = excluded.${name}`);
  const insertClause = sql.raw(`insert into ${getTableName(table)} (${names.join()}) select * from`);
  const conflictClause = sql.raw(
    `as source(${definitions.join()}) on conflict (${keyColumns}) do update set ${assignments.join()}`,
  );
  return (rows) => sql`${insertClause} json_to_recordset(${JSON.stringify(rows)}::json) ${conflictClause}`;
}

const upsertCounters = prepareUpsert(clientCounters, 'scene_id, client_id');
const ROW_UPSERTS = [
  ...Object.entries(RECORD_TABLES).map(([entity, table]) => ({
    entity,
    upsert: prepareUpsert(table, 'scene_id, id'),
  })),
  ...Object.entries(STUDY_TABLES).map(([entity, table]) => ({
    entity,
    upsert: prepareUpsert(table, 'scene_id'),
  })),
];

function listSceneStatements(
  transaction: Transaction,
  sceneId: string,
  { sequence, modifiedAt, rows }: Commit,
): SQL[] {
  const settingsRow = rows.find(({ entity }) => entity === 'scene');
  const syncState = {
    sequence,
    ...(settingsRow && { updatedAt: new Date(settingsRow.version), stamps: settingsRow.stamps }),
  };
  const statements = [
    transaction
      .insert(sceneSyncStates)
      .values({ sceneId, ...syncState })
      .onConflictDoUpdate({ target: sceneSyncStates.sceneId, set: syncState })
      .getSQL(),
  ];
  if (settingsRow || modifiedAt !== null) {
    const updatedAt = modifiedAt === null ? undefined : new Date(modifiedAt);
    const values = { ...(settingsRow?.record as SceneSettings | undefined), updatedAt };
    statements.push(transaction.update(scenes).set(values).where(eq(scenes.id, sceneId)).getSQL());
  }
  return statements;
}

/** The join drops a notice to a deleted account, which would violate the foreign key. */
function insertNotices(sceneId: string, commit: Commit): SQL {
  return sql`insert into ${notices} (scene_id, user_id, sequence, text)
    select ${sceneId}, source."userId", ${commit.sequence}::bigint, source.text
    from json_to_recordset(${JSON.stringify(commit.notices)}::json) as source("userId" text, text text)
    join ${users} on ${users.id} = source."userId"`;
}

/** Writes every table in one statement, because each round trip adds to the latency of an edit. */
export async function writeCommit(transaction: Transaction, sceneId: string, commit: Commit): Promise<void> {
  const statements = listSceneStatements(transaction, sceneId, commit);
  for (const { entity, upsert } of ROW_UPSERTS) {
    const tableRows = commit.rows
      .filter((row) => row.entity === entity)
      .map(({ record, version, isDeleted, stamps }) => ({
        ...record,
        sceneId,
        updatedAt: new Date(version),
        deleted: isDeleted,
        stamps,
      }));
    if (tableRows.length > 0) statements.push(upsert(tableRows));
  }
  if (commit.counters.length > 0)
    statements.push(upsertCounters(commit.counters.map((counter) => ({ ...counter, sceneId }))));
  if (commit.notices.length > 0) statements.push(insertNotices(sceneId, commit));

  const clauses = statements.map((statement, index) => sql`${sql.raw(`write_${index}`)} as (${statement})`);
  await transaction.execute(sql`with ${sql.join(clauses, sql`, `)} select`);
}
