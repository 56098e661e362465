import { getRecordKey, type RecordRef, type SceneRecord, type VersionedRecord } from '../protocol';
import { SceneContents } from './scene-contents';

/** The last write to one field group. */
export interface Stamp {
  /** The clamped edit time, which decides conflicts. */
  editedAt: number;
  /** The row's version after the write, which tells whether another author has seen it. */
  version: number;
  clientId: string;
  userId: string;
  n: number;
}

export interface Row extends RecordRef {
  record: SceneRecord;
  version: number;
  isDeleted: boolean;
  /** By group: a field, a list entry's path, `shape`, `created`, or `deleted/<clientId>` for each deleter. */
  stamps: Record<string, Stamp>;
}

export function toVersionedRecord({ entity, entityId, version, record, isDeleted }: Row): VersionedRecord {
  return { entity, entityId, version, record: isDeleted ? null : record };
}

/** The server's rows of one scene: every live row, and the tombstones that the current commit needs. */
export class SceneState {
  readonly contents: SceneContents;
  private readonly liveRows = new Map<string, Row>();
  private readonly tombstones = new Map<string, Row>();

  constructor(sceneId: string, rows: Iterable<Row>) {
    this.contents = new SceneContents(sceneId);
    for (const row of rows) this.setRow(row, row);
  }

  getRow(ref: RecordRef): Row | undefined {
    const key = getRecordKey(ref);
    return this.liveRows.get(key) ?? this.tombstones.get(key);
  }

  setRow(ref: RecordRef, row: Row | undefined): void {
    const key = getRecordKey(ref);
    const liveRow = row?.isDeleted ? undefined : row;
    if (liveRow) this.liveRows.set(key, liveRow);
    else this.liveRows.delete(key);
    if (row?.isDeleted) this.tombstones.set(key, row);
    else this.tombstones.delete(key);
    this.contents.setRecord(ref, liveRow?.record ?? null);
  }

  evictTombstones(): void {
    this.tombstones.clear();
  }

  listRecords(): VersionedRecord[] {
    return Array.from(this.liveRows.values(), toVersionedRecord);
  }
}
