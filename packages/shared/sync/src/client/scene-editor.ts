import { nameSchema, type Edit, type Result, type Role } from '@basswood/core/records';
import {
  createExpectation,
  createOperation,
  findRoleError,
  formatRefusal,
  isEffectiveChange,
  isExpectationMet,
  resolveEdits,
  STALE_UNDO_REASON,
  validateOperation,
  type RecordChange,
} from '../merge';
import { serializeGesture, SYNC_LIMITS, type Expectation } from '../protocol';
import { EditHistory, type HistoryDirection, type HistoryEntry } from './edit-history';
import type { GestureQueue } from './gesture-queue';
import type { SceneView } from './scene-view';
import type { SubmitOptions } from './types';

export interface Author {
  userId: string;
  role: Role;
  /** The estimated server time. */
  editedAt: number;
}

const DIRECTION_LABELS = { undo: 'Undo', redo: 'Redo' };

/** Turns edits, undo and redo into validated gestures, and puts them in the view and the queue. */
export class SceneEditor {
  readonly history = new EditHistory();
  private readonly view: SceneView;
  private readonly queue: GestureQueue;

  constructor(view: SceneView, queue: GestureQueue) {
    this.view = view;
    this.queue = queue;
  }

  submitEdits(edits: readonly Edit[], { label, isViewSetting }: SubmitOptions, author: Author): Result {
    const roleError = findRoleError(author.role);
    if (roleError) return { ok: false, reason: roleError };
    const changes = resolveEdits(this.view.contents, edits);
    if (!changes.ok) return changes;
    if (changes.value.length === 0) return { ok: true, value: undefined };

    const applied = this.applyChanges(changes.value, label, author);
    if (!applied.ok) return applied;
    if (!isViewSetting) {
      this.history.pushInverse('undo', applied.value);
      this.history.clearRedo();
    }
    return { ok: true, value: undefined };
  }

  /** Returns the text of a notice when the step is refused. A refused step leaves the stack. */
  stepHistory(direction: HistoryDirection, author: Author): string | null {
    const entry = findRoleError(author.role) ? undefined : this.history.popEntry(direction);
    if (!entry) return null;
    const label = `${DIRECTION_LABELS[direction]} ${entry.label}`;
    const expect = entry.changes.map(createExpectation);
    if (!expect.every((expectation) => isExpectationMet(this.view.contents, expectation))) {
      return formatRefusal(label, STALE_UNDO_REASON);
    }
    const applied = this.applyChanges(entry.changes, label, author, expect);
    if (!applied.ok) return formatRefusal(label, applied.reason);
    this.history.pushInverse(direction === 'undo' ? 'redo' : 'undo', {
      ...applied.value,
      label: entry.label,
    });
    return null;
  }

  private applyChanges(
    changes: RecordChange[],
    label: string,
    author: Author,
    expect?: Expectation[],
  ): Result<HistoryEntry> {
    const validated = this.validateChanges(changes, author);
    if (!validated.ok) return validated;
    const gesture = {
      ...this.queue.getNextIdentity(),
      editedAt: author.editedAt,
      label: nameSchema.safeParse(label).data ?? 'Edit',
      ops: validated.value.map((change) => createOperation(change, this.view.getBaseVersion(change))),
      expect,
    };
    const isTooLarge =
      gesture.ops.length > SYNC_LIMITS.maxOperationsPerGesture ||
      serializeGesture(gesture).length > SYNC_LIMITS.maxGestureBytes;
    const reason = isTooLarge
      ? 'One change can be at most 32 MB. Make it in smaller steps.'
      : this.view.tryAddGesture(gesture);
    if (reason) return { ok: false, reason };
    this.queue.addGesture(gesture);
    return { ok: true, value: { label, n: gesture.n, changes: validated.value } };
  }

  /** Returns `changes` rebased on the visible records, with the values that the server will store. */
  private validateChanges(
    changes: RecordChange[],
    { userId, role, editedAt }: Author,
  ): Result<RecordChange[]> {
    const { contents } = this.view;
    const writer = { userId, role, version: editedAt };
    const validated: RecordChange[] = [];
    for (const change of changes) {
      const before = contents.getRecord(change);
      const after = validateOperation(contents, before, createOperation(change, 0), writer);
      if (!after.ok) return after;
      validated.push({ entity: change.entity, entityId: change.entityId, before, after: after.value });
    }
    return { ok: true, value: validated.filter(isEffectiveChange) };
  }
}
