import {
  findTransformError,
  findVolumeError,
  optionSchema,
  referenceSchema,
  sceneSchema,
  sectionSchema,
  strokeSchema,
  sunStudySchema,
  volumeSchema,
  type Reference,
  type Result,
  type Role,
  type Volume,
} from '@basswood/core/records';
import type { Entity, Fields, Operation, SceneRecord } from '../protocol';
import {
  applyOperation,
  getEntryKey,
  isListField,
  isStudyEntity,
  parseFieldPath,
  SHAPE_FIELDS,
} from './fields';
import type { SceneContents } from './scene-contents';

/** `server` marks the server's own edits, which may also write the name, the origin and the context. */
export type WriterRole = Role | 'server';

const RECORD_SCHEMAS = {
  scene: sceneSchema.omit({
    inviteCode: true,
    defaultRole: true,
    thumbnailPath: true,
    updatedAt: true,
    deleted: true,
  }),
  sunStudy: sunStudySchema,
  section: sectionSchema,
  option: optionSchema,
  volume: volumeSchema,
  stroke: strokeSchema,
  reference: referenceSchema,
};

const IMMUTABLE_FIELDS: Partial<Record<Entity, string[]>> = {
  scene: ['ownerId'],
  option: ['createdAt'],
  volume: ['optionId'],
  stroke: ['optionId'],
};
const CLIENT_SCENE_FIELDS = [
  'activeOptionId',
  'northAngle',
  'programTypes',
  'siteOutline',
  'sunAreas',
  'units',
];

/** ISO timestamps sort as text. PostgreSQL rejects year 0, and `Date` misreads its other early years. */
const EARLIEST_TIMESTAMP = '1900';

const INVALID_CHANGE = 'That change is not valid.';
const LOCKED_CONTEXT = 'Map buildings are locked.';

export function findRoleError(role: WriterRole): string | null {
  return role === 'viewer' ? 'Viewers cannot edit this scene.' : null;
}

function isWritablePath(entity: Entity, path: string, value: unknown, role: WriterRole): boolean {
  const { name, entryKey } = parseFieldPath(path);
  if (!Object.hasOwn(RECORD_SCHEMAS[entity].shape, name)) return false;
  if (IMMUTABLE_FIELDS[entity]?.includes(name)) return false;
  if (entity === 'scene' && role !== 'server' && !CLIENT_SCENE_FIELDS.includes(name)) return false;
  if (!isListField(name)) return entryKey === null;
  return (
    entryKey !== null &&
    !/[\p{Cc}\p{Cs}]/u.test(entryKey) &&
    (value === null || getEntryKey(value) === entryKey)
  );
}

function hasPartialShape(fields: Fields): boolean {
  const presentCount = SHAPE_FIELDS.filter((name) => name in fields).length;
  return presentCount > 0 && presentCount < SHAPE_FIELDS.length;
}

function isWellFormed({ op, entity, fields }: Operation, role: WriterRole): boolean {
  if (op !== 'update') return entity !== 'scene' && !isStudyEntity(entity);
  if (entity === 'volume' && hasPartialShape(fields)) return false;
  return Object.entries(fields).every(([path, value]) => isWritablePath(entity, path, value, role));
}

function findContextError(
  contents: SceneContents,
  { entity, fields }: Operation,
  before: Fields | null,
): string | null {
  if (entity === 'volume' && (before?.kind === 'context' || fields.kind === 'context')) return LOCKED_CONTEXT;
  if (entity === 'scene' && 'northAngle' in fields && contents.countVolumes(null) > 0) {
    return 'North cannot be turned in a scene with map context.';
  }
  return null;
}

function findRecordError(sceneId: string, { entity, entityId }: Operation, record: Fields): string | null {
  if ((record.id ?? record.sceneId) !== entityId || (record.sceneId ?? sceneId) !== sceneId) {
    return INVALID_CHANGE;
  }
  const timestamp = record.createdAt ?? record.dateTime;
  if (typeof timestamp === 'string' && timestamp < EARLIEST_TIMESTAMP) return 'Choose a date after 1900.';
  if (entity === 'reference') return findTransformError((record as Reference).transform);
  if (entity !== 'volume') return null;
  const volume = record as Volume;
  return (volume.kind === 'context') === (volume.optionId === null)
    ? findVolumeError(volume)
    : INVALID_CHANGE;
}

/** Applies `operation` to `before`, and returns the parsed result. Device and server both call this. */
export function validateOperation(
  contents: SceneContents,
  before: SceneRecord | null,
  operation: Operation,
  writer: { role: WriterRole; userId: string; version: number },
): Result<SceneRecord | null> {
  if (!isWellFormed(operation, writer.role)) return { ok: false, reason: INVALID_CHANGE };
  const contextError = writer.role === 'server' ? null : findContextError(contents, operation, before);
  if (contextError) return { ok: false, reason: contextError };
  if (operation.op === 'delete') return { ok: true, value: null };

  const after = applyOperation(before, operation, writer);
  if (!after) return { ok: false, reason: 'It is no longer in the scene.' };
  const parsed = RECORD_SCHEMAS[operation.entity].safeParse(after);
  if (!parsed.success) return { ok: false, reason: parsed.error.issues[0].message };
  const reason = findRecordError(contents.sceneId, operation, parsed.data);
  return reason ? { ok: false, reason } : { ok: true, value: parsed.data };
}
