import { clientCounters, type Database } from '@basswood/db';
import { getTableColumns, getTableName, type Column } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Commit } from '../repository';
import { RECORD_TABLES, SETTINGS_COLUMNS, STUDY_TABLES } from './tables';

/** Adds a parameter to the statement, and returns its placeholder. An object is bound as JSON. */
type BindValue = (value: string | number | object) => string;

/** Returns the SQL names of `columns`, and the record type that reads them from JSON by property name. */
function describeColumns(columns: Record<string, Column>): { names: string[]; recordType: string } {
  const entries = Object.entries(columns);
  return {
    names: entries.map(([property]) => `"${toSnakeCase(property)}"`),
    recordType: entries.map(([property, column]) => `"${property}" ${column.getSQLType()}`).join(),
  };
}

/** The rows travel as one JSON parameter, because a duplicated option has more cells than a statement has parameters. */
function prepareUpsert(table: PgTable, keyColumns: string): (rowsPlaceholder: string) => string {
  const { names, recordType } = describeColumns(getTableColumns(table));
  const target = `${getTableName(table)} (${names.join()})`;
  const assignments = names.map((name) => `${name} = excluded.${name}`).join();
  return (rowsPlaceholder) => `
    insert into ${target}
    select source.* from guard, json_to_recordset(${rowsPlaceholder}) as source(${recordType})
    on conflict (${keyColumns}) do update set ${assignments}`;
}

const SETTINGS = describeColumns(SETTINGS_COLUMNS);
const upsertCounters = prepareUpsert(clientCounters, 'scene_id, client_id');
const ROW_UPSERTS = [
  ...Object.entries(RECORD_TABLES).map(([entity, table]) => ({
    entity,
    upsertRows: prepareUpsert(table, 'scene_id, id'),
  })),
  ...Object.entries(STUDY_TABLES).map(([entity, table]) => ({
    entity,
    upsertRows: prepareUpsert(table, 'scene_id'),
  })),
];

function formatTime(time: number): string {
  return new Date(time).toISOString();
}

/**
 * Locks the scene's row and advances its sequence number. It yields no row, and so cancels every other write,
 * when the scene is deleted or the commit was built on a stale sequence number or role.
 */
function createGuard(sceneId: string, { sequence, roles, rows }: Commit, bind: BindValue): string {
  const settingsRow = rows.find(({ entity }) => entity === 'scene');
  const settingsAssignments = settingsRow
    ? ', updated_at = excluded.updated_at, stamps = excluded.stamps'
    : '';
  return `
    insert into scene_sync_states as state (scene_id, sequence, updated_at, stamps)
    select id, ${bind(sequence)}::bigint, ${bind(formatTime(settingsRow?.version ?? 0))}::timestamptz,
      ${bind(settingsRow?.stamps ?? {})}::jsonb
    from scenes
    where id = ${bind(sceneId)} and not deleted and not exists (
      select from json_each_text(${bind(Object.fromEntries(roles))}) as expected
      where expected.value is distinct from
        (select role from memberships where scene_id = scenes.id and user_id = expected.key)
    )
    for no key update
    on conflict (scene_id) do update set sequence = excluded.sequence ${settingsAssignments}
    where state.sequence = excluded.sequence - 1
    returning scene_id`;
}

function listRowWrites(sceneId: string, { rows, counters }: Commit, bind: BindValue): string[] {
  const writes = ROW_UPSERTS.flatMap(({ entity, upsertRows }) => {
    const tableRows = rows
      .filter((row) => row.entity === entity)
      .map(({ record, version, isDeleted, stamps }) => ({
        ...record,
        sceneId,
        updatedAt: formatTime(version),
        deleted: isDeleted,
        stamps,
      }));
    return tableRows.length > 0 ? upsertRows(bind(tableRows)) : [];
  });
  if (counters.length > 0)
    writes.push(upsertCounters(bind(counters.map((counter) => ({ ...counter, sceneId })))));
  return writes;
}

function listSceneWrites({ rows, modifiedAt }: Commit, bind: BindValue): string[] {
  const settings = rows.find(({ entity }) => entity === 'scene')?.record;
  const assignments = modifiedAt === null ? [] : [`updated_at = ${bind(formatTime(modifiedAt))}`];
  if (settings) {
    const source = `select * from json_to_record(${bind(settings)}) as source(${SETTINGS.recordType})`;
    assignments.push(`(${SETTINGS.names.join()}) = (${source})`);
  }
  return assignments.length > 0
    ? [`update scenes set ${assignments.join()} where id = (select scene_id from guard)`]
    : [];
}

/** The join drops a notice to a deleted account, which would violate the foreign key. */
function listNoticeWrites({ sequence, notices }: Commit, bind: BindValue): string[] {
  if (notices.length === 0) return [];
  return [
    `insert into notices (scene_id, user_id, sequence, text)
    select guard.scene_id, users.id, ${bind(sequence)}::bigint, source.text
    from guard, json_to_recordset(${bind(notices)}) as source("userId" text, text text)
    join users on users.id = source."userId"`,
  ];
}

/**
 * The whole transaction is one prepared statement, because each round trip adds to the latency of an edit.
 * Drizzle's builders cannot express it, so its text comes from the schema and the driver runs it.
 */
export async function writeCommit(db: Database, sceneId: string, commit: Commit): Promise<boolean> {
  const parameters: (string | number)[] = [];
  const bind: BindValue = (value) => {
    parameters.push(typeof value === 'object' ? JSON.stringify(value) : value);
    return `$${parameters.length}`;
  };
  const guard = createGuard(sceneId, commit, bind);
  const writes = [
    ...listRowWrites(sceneId, commit, bind),
    ...listSceneWrites(commit, bind),
    ...listNoticeWrites(commit, bind),
  ];
  const clauses = [`guard as (${guard})`, ...writes.map((write, index) => `write_${index} as (${write})`)];
  const statement = `with ${clauses.join()} select scene_id from guard`;
  return (await db.$client.unsafe(statement, parameters, { prepare: true })).length > 0;
}
