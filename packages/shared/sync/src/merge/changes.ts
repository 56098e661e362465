import type { Edit, Result } from '@basswood/core/records';
import {
  getRecordKey,
  type Expectation,
  type Operation,
  type RecordRef,
  type SceneRecord,
} from '../protocol';
import { applyFields, diffFields, hasSameValues, isStudyEntity } from './fields';
import type { SceneContents } from './scene-contents';

/** One record before and after a gesture. Null means that it does not exist. */
export interface RecordChange extends RecordRef {
  before: SceneRecord | null;
  after: SceneRecord | null;
}

function getEditRef(edit: Edit, sceneId: string): RecordRef {
  if (edit.op === 'create') return { entity: edit.entity, entityId: edit.record.id };
  return { entity: edit.entity, entityId: 'id' in edit ? edit.id : sceneId };
}

export function isEffectiveChange({ entity, before, after }: RecordChange): boolean {
  return before && after ? !hasSameValues(entity, before, after) : before !== after;
}

/** Returns the net change that `edits` make to each record. Deleting an option also deletes its contents. */
export function resolveEdits(contents: SceneContents, edits: readonly Edit[]): Result<RecordChange[]> {
  const changes = new Map<string, RecordChange>();
  const getChange = (ref: RecordRef): RecordChange => {
    const key = getRecordKey(ref);
    const before = contents.getRecord(ref);
    const change = changes.get(key) ?? { entity: ref.entity, entityId: ref.entityId, before, after: before };
    changes.set(key, change);
    return change;
  };

  for (const edit of edits) {
    const change = getChange(getEditRef(edit, contents.sceneId));
    if (edit.op === 'create') {
      change.after = edit.record;
    } else if (edit.op === 'delete') {
      change.after = null;
      if (edit.entity === 'option')
        for (const ref of contents.listChildren(change)) getChange(ref).after = null;
    } else {
      const base = isStudyEntity(edit.entity) ? { sceneId: contents.sceneId } : change.after;
      if (!base) return { ok: false, reason: 'That has been deleted.' };
      change.after = { ...base, ...edit.fields } as SceneRecord;
    }
  }
  return { ok: true, value: [...changes.values()].filter(isEffectiveChange) };
}

export function createOperation(change: RecordChange, baseUpdatedAt: number): Operation {
  const { entity, entityId, before, after } = change;
  if (!after) return { op: 'delete', entity, entityId, fields: {}, baseUpdatedAt };
  if (isStudyEntity(entity)) return { op: 'update', entity, entityId, fields: after, baseUpdatedAt };
  if (!before) return { op: 'create', entity, entityId, fields: after, baseUpdatedAt };
  return { op: 'update', entity, entityId, fields: diffFields(entity, before, after), baseUpdatedAt };
}

/** Returns the values that `change` replaces. */
export function createExpectation({ entity, entityId, before, after }: RecordChange): Expectation {
  if (!before || after)
    return { entity, entityId, fields: before && after && diffFields(entity, after, before) };
  return { entity, entityId, fields: before, isWholeRecord: true };
}

export function isExpectationMet(contents: SceneContents, expectation: Expectation): boolean {
  const { entity, fields, isWholeRecord } = expectation;
  const record = contents.getRecord(expectation);
  if (!record || !fields) return record === fields;
  return hasSameValues(entity, record, isWholeRecord ? fields : applyFields(entity, record, fields));
}
