import type { Option } from './option';
import type { Reference } from './reference';
import type { Scene } from './scene';
import type { SketchStroke } from './stroke';
import type { Section, SunStudy } from './studies';
import type { Volume } from './volume';

export interface EntityRecords {
  option: Option;
  volume: Volume;
  stroke: SketchStroke;
  reference: Reference;
}
export type EntityType = keyof EntityRecords;

/** The scene fields that every participant receives live. Sharing fields need a role check, so the API serves them. */
export type SceneSettings = Omit<
  Scene,
  'inviteCode' | 'defaultRole' | 'thumbnailPath' | 'updatedAt' | 'deleted'
>;

/**
 * The contents of one scene. Records are immutable and keep their identity while unchanged. The maps are
 * updated in place, so that an edit costs O(1); each change gives the document itself a new identity.
 */
export interface SceneDocument {
  scene: SceneSettings;
  sunStudy: SunStudy | null;
  section: Section | null;
  options: ReadonlyMap<string, Option>;
  /** The volumes of every option, and the scene's context. */
  volumes: ReadonlyMap<string, Volume>;
  strokes: ReadonlyMap<string, SketchStroke>;
  references: ReadonlyMap<string, Reference>;
}

export interface RecordChanges<EntityRecord> {
  put: EntityRecord[];
  removed: EntityRecord[];
}

/** The difference between two consecutive documents. Compare `scene`, `sunStudy` and `section` by identity. */
export type DocumentChange = { [Type in EntityType]: RecordChanges<EntityRecords[Type]> };

type EntityEdit<Type extends EntityType> =
  | { op: 'create'; entity: Type; record: EntityRecords[Type] }
  | { op: 'update'; entity: Type; id: string; fields: Partial<EntityRecords[Type]> }
  | { op: 'delete'; entity: Type; id: string };

/**
 * One intended change, with absolute values. A list field holds the whole new list. The sync client
 * converts edits to operations: it adds versions, completes field groups and splits lists by entry.
 */
export type Edit =
  | { [Type in EntityType]: EntityEdit<Type> }[EntityType]
  | { op: 'update'; entity: 'scene'; fields: Partial<SceneSettings> }
  | { op: 'update'; entity: 'sunStudy'; fields: Omit<SunStudy, 'sceneId'> }
  | { op: 'update'; entity: 'section'; fields: Omit<Section, 'sceneId'> };

/** Returns the options of `document`, oldest first. */
export function listOptions(document: SceneDocument): Option[] {
  return [...document.options.values()].sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1));
}

export function listOptionVolumes(document: SceneDocument, optionId: string): Volume[] {
  return [...document.volumes.values()].filter((volume) => volume.optionId === optionId);
}

export function listOptionStrokes(document: SceneDocument, optionId: string): SketchStroke[] {
  return [...document.strokes.values()].filter((stroke) => stroke.optionId === optionId);
}

/** Returns the context volumes that the option does not demolish. */
export function listOptionContext(document: SceneDocument, optionId: string): Volume[] {
  const demolishedIds = new Set(document.options.get(optionId)?.demolishedIds);
  return [...document.volumes.values()].filter(
    (volume) => volume.kind === 'context' && !demolishedIds.has(volume.id),
  );
}
