import type { DocumentChange, EntityType, RecordChanges } from '@basswood/core/records';
import { applyOperation, findStructureError, getNextVersion, isEqualValue, SceneContents } from '../merge';
import {
  getRecordKey,
  type Gesture,
  type Operation,
  type RecordRef,
  type SceneRecord,
  type VersionedRecord,
} from '../protocol';

interface PendingOperation {
  gesture: Gesture;
  operation: Operation;
}

/** Confirmed records with the queued gestures on top. A change recomputes only the records that it touches. */
export class SceneView {
  readonly contents: SceneContents;
  private readonly userId: string;
  private readonly confirmed = new Map<string, VersionedRecord>();
  private readonly pendingByKey = new Map<string, PendingOperation[]>();
  private readonly pendingGestures = new Set<Gesture>();
  /** Queued gestures that a remote change has made invalid. The server decides their outcome. */
  private readonly hiddenGestures = new Set<Gesture>();
  private readonly unpublished = new Map<string, { ref: RecordRef; previous: SceneRecord | null }>();

  constructor(sceneId: string, userId: string) {
    this.contents = new SceneContents(sceneId);
    this.userId = userId;
  }

  listConfirmedRecords(): VersionedRecord[] {
    return [...this.confirmed.values()];
  }

  /** A queued edit hides newer remote values, so further edits inherit its base. */
  getBaseVersion(ref: RecordRef): number {
    const key = getRecordKey(ref);
    return this.pendingByKey.get(key)?.[0].operation.baseUpdatedAt ?? this.confirmed.get(key)?.version ?? 0;
  }

  /** Shows `gesture`, or returns the rule that it breaks and changes nothing. */
  tryAddGesture(gesture: Gesture): string | null {
    this.addGesture(gesture);
    this.refreshRecords(gesture.ops);
    const error = findStructureError(this.contents, gesture.ops);
    if (error) {
      this.removeGesture(gesture);
      this.refreshRecords(gesture.ops);
    }
    return error;
  }

  /** Registers a stored gesture, which shows from the next snapshot on. */
  addGesture(gesture: Gesture): void {
    this.pendingGestures.add(gesture);
    for (const operation of gesture.ops) {
      const key = getRecordKey(operation);
      const pending = this.pendingByKey.get(key) ?? [];
      pending.push({ gesture, operation });
      this.pendingByKey.set(key, pending);
    }
  }

  applySnapshot(records: readonly VersionedRecord[], handledGestures: readonly Gesture[]): void {
    const previousRefs = [...this.confirmed.values(), ...this.listPendingRefs()];
    this.confirmed.clear();
    this.storeRecords(records, handledGestures);
    this.hiddenGestures.clear();
    this.refreshRecords([
      ...records,
      ...previousRefs.filter((ref) => !this.confirmed.has(getRecordKey(ref))),
    ]);
    if (findStructureError(this.contents, this.listPendingRefs())) this.hideInvalidGestures();
  }

  applyCommit(records: readonly VersionedRecord[], handledGestures: readonly Gesture[]): void {
    this.storeRecords(records, handledGestures);
    const refs = [...records, ...handledGestures.flatMap(({ ops }) => ops)];
    this.refreshRecords(refs);
    if (this.pendingGestures.size > 0 && findStructureError(this.contents, refs)) this.hideInvalidGestures();
  }

  /** Returns the net change since the last call, or null when there is none. */
  takeChange(): DocumentChange | null {
    const change: DocumentChange = {
      option: { put: [], removed: [] },
      volume: { put: [], removed: [] },
      stroke: { put: [], removed: [] },
      reference: { put: [], removed: [] },
    };
    let hasChanged = false;
    for (const { ref, previous } of this.unpublished.values()) {
      const current = this.contents.getRecord(ref);
      if (isEqualValue(previous, current)) {
        // An acknowledged edit keeps its identity, so that nothing is evaluated twice.
        this.contents.setRecord(ref, previous);
        continue;
      }
      hasChanged = true;
      const changes: RecordChanges<SceneRecord> | undefined = change[ref.entity as EntityType];
      if (current) changes?.put.push(current);
      else if (previous) changes?.removed.push(previous);
    }
    this.unpublished.clear();
    return hasChanged ? change : null;
  }

  private storeRecords(records: readonly VersionedRecord[], handledGestures: readonly Gesture[]): void {
    for (const versioned of records) {
      if (versioned.record) this.confirmed.set(getRecordKey(versioned), versioned);
      else this.confirmed.delete(getRecordKey(versioned));
    }
    for (const gesture of handledGestures) this.removeGesture(gesture);
  }

  private removeGesture(gesture: Gesture): void {
    this.pendingGestures.delete(gesture);
    this.hiddenGestures.delete(gesture);
    for (const key of gesture.ops.map(getRecordKey)) {
      const remaining = this.pendingByKey.get(key)?.filter((pending) => pending.gesture !== gesture) ?? [];
      if (remaining.length > 0) this.pendingByKey.set(key, remaining);
      else this.pendingByKey.delete(key);
    }
  }

  private listPendingRefs(): RecordRef[] {
    return Array.from(this.pendingByKey.values(), ([{ operation }]) => operation);
  }

  /** Replays the queue in order, so that the document never has a missing host, a cycle or no option. */
  private hideInvalidGestures(): void {
    for (const gesture of this.pendingGestures) this.hiddenGestures.add(gesture);
    this.refreshRecords(this.listPendingRefs());
    for (const gesture of this.pendingGestures) {
      this.hiddenGestures.delete(gesture);
      this.refreshRecords(gesture.ops);
      if (!findStructureError(this.contents, gesture.ops)) continue;
      this.hiddenGestures.add(gesture);
      this.refreshRecords(gesture.ops);
    }
  }

  private refreshRecords(refs: readonly RecordRef[]): void {
    // A batch can name one record many times, and each computation replays all of its queued operations.
    const uniqueRefs = new Map(refs.map((ref) => [getRecordKey(ref), ref]));
    for (const ref of uniqueRefs.values()) this.showRecord(ref, this.computeRecord(ref));
    const sceneRef: RecordRef = { entity: 'scene', entityId: this.contents.sceneId };
    if (refs.some(({ entity }) => entity === 'option'))
      this.showRecord(sceneRef, this.computeRecord(sceneRef));
    const repairedScene = this.contents.repairActiveOption();
    if (repairedScene) this.showRecord(sceneRef, repairedScene);
  }

  private computeRecord(ref: RecordRef): SceneRecord | null {
    const key = getRecordKey(ref);
    let { record, version } = this.confirmed.get(key) ?? { record: null, version: 0 };
    for (const { gesture, operation } of this.pendingByKey.get(key) ?? []) {
      if (this.hiddenGestures.has(gesture)) continue;
      version = getNextVersion(version, gesture.editedAt);
      record = applyOperation(record, operation, { userId: this.userId, version });
    }
    return record;
  }

  private showRecord(ref: RecordRef, record: SceneRecord | null): void {
    const key = getRecordKey(ref);
    if (!this.unpublished.has(key))
      this.unpublished.set(key, { ref, previous: this.contents.getRecord(ref) });
    this.contents.setRecord(ref, record);
  }
}
