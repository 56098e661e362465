import { volumeSchema } from '@basswood/core/records';
import type { Entity, Fields, Operation, SceneRecord } from '../protocol';

/** Merged as one group, so that no volume gets a shape that nobody drew. */
export const SHAPE_FIELDS = [
  'kind',
  'transform',
  'dims',
  'profile',
  'holes',
  'nesting',
  'gluedTo',
  'glueFace',
];

const LIST_FIELDS = new Set(['programTypes', 'sunAreas', 'demolishedIds', 'roomNames']);
const SERVER_STAMPED_FIELDS = new Set(['updatedAt', 'updatedBy']);
const OPTIONAL_VOLUME_FIELDS = new Set(
  Object.entries(volumeSchema.shape)
    .filter(([, schema]) => schema.safeParse(undefined).success)
    .map(([name]) => name),
);

/** Compares JSON values deeply. Null, undefined and a missing property are equal. */
export function isEqualValue(a: unknown, b: unknown): boolean {
  if ((a ?? null) === (b ?? null)) return true;
  if (typeof a !== 'object' || typeof b !== 'object' || a === null || b === null) return false;
  if (Array.isArray(a) || Array.isArray(b)) {
    if (!Array.isArray(a) || !Array.isArray(b) || a.length !== b.length) return false;
    return a.every((item, index) => item === b[index] || isEqualValue(item, b[index]));
  }
  for (const key in a) if (!isEqualValue((a as Fields)[key], (b as Fields)[key])) return false;
  for (const key in b) if (!(key in a) && !isEqualValue(null, (b as Fields)[key])) return false;
  return true;
}

export function isListField(name: string): boolean {
  return LIST_FIELDS.has(name);
}

/** Splits `programTypes/Office` at its first slash. `entryKey` is null for a plain field. */
export function parseFieldPath(path: string): { name: string; entryKey: string | null } {
  const slashIndex = path.indexOf('/');
  if (slashIndex < 0) return { name: path, entryKey: null };
  return { name: path.slice(0, slashIndex), entryKey: path.slice(slashIndex + 1) };
}

export function getEntryKey(entry: unknown): unknown {
  if (typeof entry !== 'object' || entry === null) return entry;
  return (entry as Fields).key ?? (entry as Fields).id;
}

function indexEntries(list: unknown): Map<unknown, unknown> {
  return new Map(Array.isArray(list) ? list.map((entry) => [getEntryKey(entry), entry]) : []);
}

/** Returns a copy of `record` with `fields` applied. The result is not validated. */
export function applyFields(entity: Entity, record: Fields, fields: Fields): SceneRecord {
  const result = { ...record };
  const entriesByList = new Map<string, Map<unknown, unknown>>();
  for (const [path, value] of Object.entries(fields)) {
    const { name, entryKey } = parseFieldPath(path);
    if (entryKey === null) {
      // JSON and SQL have no undefined, so they carry an absent optional field as null.
      const isAbsent = value === null && entity === 'volume' && OPTIONAL_VOLUME_FIELDS.has(name);
      result[name] = isAbsent ? undefined : value;
      continue;
    }
    const entries = entriesByList.get(name) ?? indexEntries(record[name]);
    entriesByList.set(name, entries);
    if (value === null) entries.delete(entryKey);
    else entries.set(entryKey, value);
  }
  for (const [name, entries] of entriesByList) result[name] = [...entries.values()];
  return result as SceneRecord;
}

function diffList(name: string, before: unknown, after: unknown): Fields {
  const fields: Fields = {};
  const entriesBefore = indexEntries(before);
  const entriesAfter = indexEntries(after);
  for (const key of entriesBefore.keys()) if (!entriesAfter.has(key)) fields[`${name}/${key}`] = null;
  for (const [key, entry] of entriesAfter) {
    if (!isEqualValue(entriesBefore.get(key), entry)) fields[`${name}/${key}`] = entry;
  }
  return fields;
}

/** Returns the fields that turn `before` into `after`, with lists split by entry and the shape group whole. */
export function diffFields(entity: Entity, before: Fields, after: Fields): Fields {
  const fields: Fields = {};
  for (const name of Object.keys({ ...before, ...after })) {
    if (SERVER_STAMPED_FIELDS.has(name) || isEqualValue(before[name], after[name])) continue;
    if (isListField(name)) Object.assign(fields, diffList(name, before[name], after[name]));
    else fields[name] = after[name] ?? null;
  }
  if (entity === 'volume' && SHAPE_FIELDS.some((name) => name in fields)) {
    for (const name of SHAPE_FIELDS) fields[name] = after[name] ?? null;
  }
  return fields;
}

export function hasSameValues(entity: Entity, a: Fields, b: Fields): boolean {
  return Object.keys(diffFields(entity, a, b)).length === 0;
}

/** A study record is written whole, and the last to arrive wins. */
export function isStudyEntity(entity: Entity): boolean {
  return entity === 'sunStudy' || entity === 'section';
}

/** Returns the merge groups that an update of `fields` writes. View settings belong to none. */
export function listGroups(entity: Entity, fields: Fields): Set<string> {
  const paths = isStudyEntity(entity) ? [] : Object.keys(fields).filter((path) => path !== 'activeOptionId');
  return new Set(paths.map((path) => (entity === 'volume' && SHAPE_FIELDS.includes(path) ? 'shape' : path)));
}

/** A saved option, sun time or section never conflicts and raises no notice. */
export function isViewSetting({ op, entity, fields }: Operation): boolean {
  return op === 'update' && listGroups(entity, fields).size === 0;
}

/** Returns the record after `operation`, unvalidated, or null when there is none. */
export function applyOperation(
  before: SceneRecord | null,
  { op, entity, fields }: Operation,
  { userId, version }: { userId: string; version: number },
): SceneRecord | null {
  if (op === 'delete') return null;
  const isWholeRecord = op === 'create' || isStudyEntity(entity);
  const after = isWholeRecord ? (fields as SceneRecord) : before && applyFields(entity, before, fields);
  if (!after || entity !== 'volume') return after;
  return { ...after, updatedBy: userId, updatedAt: new Date(version).toISOString() };
}

export function getNextVersion(previousVersion: number, editedAt: number): number {
  return Math.max(editedAt, previousVersion + 1);
}
