import type { SceneSettings } from '@basswood/core/records';
import { clientCounters, scenes, type Database } from '@basswood/db';
import { getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { PgDialect, type PgTable } from 'drizzle-orm/pg-core';
import type { Commit } from '../repository';
import { RECORD_TABLES, STUDY_TABLES } from './tables';

const dialect = new PgDialect({ casing: 'snake_case' });

/**
 * Returns a builder of upserts into `table`. The rows travel as one JSON parameter, because Drizzle's
 * `values` binds a parameter for each cell, and a duplicated option has hundreds of thousands.
 */
function prepareUpsert(table: PgTable, keyColumns: string): (rows: object[]) => SQL {
  const columns = Object.entries(getTableColumns(table));
  const names = columns.map(([property]) => `"${toSnakeCase(property)}"`);
  const definitions = columns.map(([property, column]) => `"${property}" ${column.getSQLType()}`);
  const assignments = names.map((name) => `${name} = excluded.${name}`);
  const insertClause = sql.raw(
    `insert into ${getTableName(table)} (${names.join()}) select source.* from guard,`,
  );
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

/**
 * Locks the scene's row and advances its sequence number. It yields no row, and so cancels every other write,
 * when the scene is deleted or the commit was built on a stale sequence number or role.
 */
function createGuard(sceneId: string, { sequence, roles, rows }: Commit): SQL {
  const settingsRow = rows.find(({ entity }) => entity === 'scene');
  const settingsAssignments = sql`, updated_at = excluded.updated_at, stamps = excluded.stamps`;
  return sql`
    insert into scene_sync_states as state (scene_id, sequence, updated_at, stamps)
    select id, ${sequence}::bigint, ${new Date(settingsRow?.version ?? 0).toISOString()}::timestamptz,
      ${JSON.stringify(settingsRow?.stamps ?? {})}::jsonb
    from scenes
    where id = ${sceneId} and not deleted and not exists (
      select from json_each_text(${JSON.stringify(Object.fromEntries(roles))}::json) as expected
      where expected.value is distinct from
        (select role from memberships where scene_id = scenes.id and user_id = expected.key)
    )
    for no key update
    on conflict (scene_id) do update set sequence = excluded.sequence ${settingsAssignments.if(settingsRow)}
    where state.sequence = excluded.sequence - 1
    returning scene_id`;
}

function listWrites(db: Database, sceneId: string, commit: Commit): SQL[] {
  const { sequence, modifiedAt, rows, counters, notices } = commit;
  const writes = ROW_UPSERTS.flatMap(({ entity, upsert }) => {
    const tableRows = rows
      .filter((row) => row.entity === entity)
      .map(({ record, version, isDeleted, stamps }) => ({
        ...record,
        sceneId,
        updatedAt: new Date(version),
        deleted: isDeleted,
        stamps,
      }));
    return tableRows.length > 0 ? upsert(tableRows) : [];
  });

  const settings = rows.find(({ entity }) => entity === 'scene')?.record as SceneSettings | undefined;
  if (settings || modifiedAt !== null) {
    const values = { ...settings, updatedAt: modifiedAt === null ? undefined : new Date(modifiedAt) };
    writes.push(
      db
        .update(scenes)
        .set(values)
        .where(sql`id = (select scene_id from guard)`)
        .getSQL(),
    );
  }
  if (counters.length > 0) writes.push(upsertCounters(counters.map((counter) => ({ ...counter, sceneId }))));
  if (notices.length > 0) {
    // The join drops a notice to a deleted account, which would violate the foreign key.
    writes.push(sql`
      insert into notices (scene_id, user_id, sequence, text)
      select guard.scene_id, users.id, ${sequence}::bigint, source.text
      from guard, json_to_recordset(${JSON.stringify(notices)}::json) as source("userId" text, text text)
      join users on users.id = source."userId"`);
  }
  return writes;
}

/** The whole transaction is one prepared statement, because each round trip adds to the latency of an edit. */
export async function writeCommit(db: Database, sceneId: string, commit: Commit): Promise<boolean> {
  const clauses = [
    sql`guard as (${createGuard(sceneId, commit)})`,
    ...listWrites(db, sceneId, commit).map((write, index) => sql`${sql.raw(`write_${index}`)} as (${write})`),
  ];
  const query = dialect.sqlToQuery(sql`with ${sql.join(clauses, sql`, `)} select scene_id from guard`);
  // Drizzle cannot prepare a raw statement, so the driver runs it. Every value is a bound parameter.
  const guardRows = await db.$client.unsafe(query.sql, query.params as string[], { prepare: true });
  return guardRows.length > 0;
}
