import type { EntityType } from '@basswood/core/records';
import { scenes, sceneSyncStates, type Database } from '@basswood/db';
import { applyFields, type Row } from '@basswood/sync/merge';
import type { Entity, Fields, RecordRef, SceneRecord } from '@basswood/sync/protocol';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { RECORD_ENTITIES, RECORD_TABLES, SETTINGS_COLUMNS, STUDY_ENTITIES, STUDY_TABLES } from './tables';

function toRecord(entity: Entity, columns: Fields): SceneRecord {
  const fields = { ...columns };
  for (const name in fields) if (fields[name] instanceof Date) fields[name] = fields[name].toISOString();
  return applyFields(entity, {}, fields);
}

async function readRecordRows(
  db: Database,
  sceneId: string,
  entity: EntityType,
  filter: SQL,
): Promise<Row[]> {
  const table = RECORD_TABLES[entity];
  const tableRows = await db
    .select()
    .from(table)
    .where(and(eq(table.sceneId, sceneId), filter))
    .orderBy(table.id);
  return tableRows.map(({ stamps, deleted, updatedAt, sceneId: _sceneId, ...columns }) => {
    const fields: Fields = columns;
    if (entity === 'volume') fields.updatedAt = updatedAt;
    if (entity === 'option' || entity === 'reference') fields.sceneId = sceneId;
    return {
      entity,
      entityId: columns.id,
      record: toRecord(entity, fields),
      version: updatedAt.getTime(),
      isDeleted: deleted,
      stamps: stamps as Row['stamps'],
    };
  });
}

async function readSettingsRow(db: Database, sceneId: string): Promise<Row> {
  const [{ record, updatedAt, stamps }] = await db
    .select({
      record: SETTINGS_COLUMNS,
      updatedAt: sceneSyncStates.updatedAt,
      stamps: sceneSyncStates.stamps,
    })
    .from(scenes)
    .leftJoin(sceneSyncStates, eq(sceneSyncStates.sceneId, scenes.id))
    .where(eq(scenes.id, sceneId));
  return {
    entity: 'scene',
    entityId: sceneId,
    record,
    version: updatedAt?.getTime() ?? 0,
    isDeleted: false,
    stamps: (stamps ?? {}) as Row['stamps'],
  };
}

export async function readLiveRows(db: Database, sceneId: string): Promise<Row[]> {
  let rows = [await readSettingsRow(db, sceneId)];
  for (const entity of STUDY_ENTITIES) {
    const table = STUDY_TABLES[entity];
    for (const columns of await db.select().from(table).where(eq(table.sceneId, sceneId))) {
      rows.push({
        entity,
        entityId: sceneId,
        record: toRecord(entity, columns),
        version: 0,
        isDeleted: false,
        stamps: {},
      });
    }
  }
  for (const entity of RECORD_ENTITIES) {
    rows = rows.concat(await readRecordRows(db, sceneId, entity, eq(RECORD_TABLES[entity].deleted, false)));
  }
  return rows;
}

export async function readTombstones(
  db: Database,
  sceneId: string,
  refs: readonly RecordRef[],
): Promise<Row[]> {
  let rows: Row[] = [];
  for (const entity of RECORD_ENTITIES) {
    const ids = refs.filter((ref) => ref.entity === entity).map(({ entityId }) => entityId);
    if (ids.length === 0) continue;
    const table = RECORD_TABLES[entity];
    // One array parameter, because a statement can have at most 65,535 parameters.
    const filter = sql`${table.deleted} and ${table.id} = any(${sql.param(ids)})`;
    rows = rows.concat(await readRecordRows(db, sceneId, entity, filter));
  }
  return rows;
}
