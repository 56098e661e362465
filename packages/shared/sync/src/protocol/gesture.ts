import {
  idSchema,
  nameSchema,
  type EntityRecords,
  type SceneSettings,
  type Section,
  type SunStudy,
} from '@basswood/core/records';
import { z } from 'zod';
import { SYNC_LIMITS } from './connection';

/** A scene has one `scene`, `sunStudy` and `section` record at most, and their id is the scene's. */
export interface SceneRecords extends EntityRecords {
  scene: SceneSettings;
  sunStudy: SunStudy;
  section: Section;
}

export const ENTITIES = ['scene', 'sunStudy', 'section', 'option', 'volume', 'stroke', 'reference'] as const;
export type Entity = (typeof ENTITIES)[number];
export type SceneRecord = SceneRecords[Entity];

export interface RecordRef {
  entity: Entity;
  entityId: string;
}

export function getRecordKey({ entity, entityId }: RecordRef): string {
  return `${entity}:${entityId}`;
}

/** Absolute values by field name. A list entry has the key `list/entryKey`, and null removes it. */
export type Fields = Record<string, unknown>;

// The values are validated after the merge, as a whole record.
const fieldsSchema = z.custom<Fields>(
  (value) => typeof value === 'object' && value !== null && !Array.isArray(value),
);

const operationSchema = z.object({
  op: z.enum(['create', 'update', 'delete']),
  entity: z.enum(ENTITIES),
  entityId: idSchema,
  fields: fieldsSchema,
  /** The version of the record that the author saw, in epoch milliseconds, or 0 for none. */
  baseUpdatedAt: z.int().nonnegative(),
});
export type Operation = z.infer<typeof operationSchema>;

const expectationSchema = z.object({
  entity: z.enum(ENTITIES),
  entityId: idSchema,
  /** Null expects that the record does not exist. */
  fields: fieldsSchema.nullable(),
  /** Also expects that every field missing from `fields` is unset. */
  isWholeRecord: z.boolean().optional(),
});
export type Expectation = z.infer<typeof expectationSchema>;

const gestureSchema = z.object({
  clientId: idSchema,
  /** Counts up from 1 for each client and scene. */
  n: z.int32().positive(),
  /** The client's estimate of server time, in epoch milliseconds. */
  editedAt: z.int(),
  label: nameSchema,
  ops: z.array(operationSchema).max(SYNC_LIMITS.maxOperationsPerGesture),
  /** Present for undo and redo, which apply only while these values are unchanged. */
  expect: z.array(expectationSchema).max(SYNC_LIMITS.maxOperationsPerGesture).optional(),
});
/** One finished user action, which applies wholly or not at all. */
export type Gesture = z.infer<typeof gestureSchema>;

/** Consecutive gestures of one client: a socket message, or the body of the HTTP route. */
export const gestureBatchSchema = z.object({
  type: z.literal('gestures'),
  gestures: z
    .array(gestureSchema)
    .min(1)
    .max(SYNC_LIMITS.maxGesturesPerBatch)
    .refine((gestures) =>
      gestures.every(
        ({ clientId, n }, index) => clientId === gestures[0].clientId && n === gestures[0].n + index,
      ),
    ),
});
