import { clampValue } from '@basswood/core/math';
import { getRecordKey, type Gesture, type Operation, type RecordRef } from '../protocol';
import { isExpectationMet } from './changes';
import { resolveConflicts, updateStamps } from './conflicts';
import { getNextVersion, isViewSetting } from './fields';
import { STALE_UNDO_REASON, type Notice } from './notices';
import { listOrphanOperations } from './orphans';
import type { Row, SceneState, Stamp } from './scene-state';
import { findStructureError } from './structure';
import { findRoleError, validateOperation, type WriterRole } from './validation';

export interface MergeContext {
  userId: string;
  role: WriterRole;
  /** Server time in epoch milliseconds. */
  now: number;
  /** The reference files of this scene. May be empty when the gesture names no file. */
  storagePaths: ReadonlySet<unknown>;
}

export interface MergeResult {
  /** Why the gesture changed nothing, or null when it was applied. */
  refusal: Notice['cause'] | null;
  rows: Row[];
  notices: Notice[];
}

/** One gesture's writes to a SceneState, which can be rolled back. Its methods return a refusal or null. */
class GestureMerge {
  readonly writes = new Map<string, { previousRow: Row | undefined; row: Row }>();
  readonly notices: Notice[] = [];
  private readonly state: SceneState;
  private readonly gesture: Gesture;
  private readonly context: MergeContext;

  constructor(state: SceneState, gesture: Gesture, context: MergeContext) {
    this.state = state;
    this.gesture = gesture;
    this.context = context;
  }

  applyGesture(): MergeResult['refusal'] {
    const { contents } = this.state;
    const isStale = this.gesture.expect?.some((expectation) => !isExpectationMet(contents, expectation));
    const refusal =
      findRoleError(this.context.role) ??
      (isStale ? STALE_UNDO_REASON : this.applyOperations()) ??
      findStructureError(contents, this.listRows());
    if (!refusal) this.repairActiveOption();
    return refusal;
  }

  listRows(): Row[] {
    return Array.from(this.writes.values(), ({ row }) => row);
  }

  rollBack(): void {
    for (const { row, previousRow } of this.writes.values()) this.state.setRow(row, previousRow);
  }

  /** Applies the listed operations, then one level of unlisted children at a time. */
  private applyOperations(): MergeResult['refusal'] {
    for (let operations = this.gesture.ops; operations.length > 0;) {
      for (const operation of operations) {
        const refusal = this.applyOperation(operation);
        if (refusal) return refusal;
      }
      operations = operations
        .filter((operation) => !this.state.contents.getRecord(operation))
        .flatMap((operation) => listOrphanOperations(this.state, operation));
      if (operations.length > 0 && this.gesture.expect) return STALE_UNDO_REASON;
    }
    return null;
  }

  private applyOperation(operation: Operation): MergeResult['refusal'] {
    const { op, entity, entityId, fields } = operation;
    const row = this.state.getRow(operation);
    if (op === 'create' && row && !row.isDeleted) return 'It is already in the scene.';
    if (
      entity === 'reference' &&
      'storagePath' in fields &&
      !this.context.storagePaths.has(fields.storagePath)
    ) {
      return 'Its file is not part of this scene.';
    }

    const stamp = this.createStamp(operation, row?.version ?? 0);
    const writer = { role: this.context.role, userId: stamp.userId, version: stamp.version };
    const after = validateOperation(this.state.contents, row?.record ?? null, operation, writer);
    if (!after.ok) return after.reason;
    if (row) {
      const resolution = resolveConflicts(row, operation, after.value, stamp);
      if (!resolution.isWon) return resolution.conflict;
      for (const notice of resolution.notices) this.notices.push(notice);
    }

    const record = after.value ?? row?.record;
    // Deleting a record that never reached the server leaves no tombstone.
    if (!record) return null;
    const stamps = updateStamps(row, operation, after.value, stamp);
    this.writeRow({ entity, entityId, record, version: stamp.version, isDeleted: op === 'delete', stamps });
    return null;
  }

  private createStamp({ baseUpdatedAt }: Operation, rowVersion: number): Stamp {
    const { clientId, n } = this.gesture;
    const { now, userId } = this.context;
    const editedAt = clampValue(this.gesture.editedAt, Math.min(baseUpdatedAt, now), now);
    return { editedAt, version: getNextVersion(rowVersion, editedAt), clientId, userId, n };
  }

  private repairActiveOption(): void {
    const sceneRef: RecordRef = { entity: 'scene', entityId: this.state.contents.sceneId };
    const row = this.state.getRow(sceneRef);
    const record = this.state.contents.repairActiveOption();
    if (row && record) this.writeRow({ ...row, record });
  }

  private writeRow(row: Row): void {
    const key = getRecordKey(row);
    const { previousRow } = this.writes.get(key) ?? { previousRow: this.state.getRow(row) };
    this.writes.set(key, { previousRow, row });
    this.state.setRow(row, row);
  }
}

/** Applies `gesture` to `state`, wholly or not at all. The caller has checked its number `n`. */
export function mergeGesture(state: SceneState, gesture: Gesture, context: MergeContext): MergeResult {
  const merge = new GestureMerge(state, gesture, context);
  const refusal = merge.applyGesture();
  if (!refusal) return { refusal, rows: merge.listRows(), notices: merge.notices };
  merge.rollBack();
  const notice = { userId: context.userId, refusedLabel: gesture.label, cause: refusal };
  return { refusal, rows: [], notices: gesture.ops.every(isViewSetting) ? [] : [notice] };
}

/** Returns the records whose tombstones `state` must hold before `gesture` is merged. */
export function listTombstoneRefs(state: SceneState, gesture: Gesture): RecordRef[] {
  // Only undo and redo create a record under an id that was used before.
  return gesture.ops.filter(
    (operation) => (operation.op !== 'create' || gesture.expect) && !state.getRow(operation),
  );
}
