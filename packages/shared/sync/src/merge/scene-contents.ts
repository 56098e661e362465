import { listOptions, type SceneDocument, type SceneSettings } from '@basswood/core/records';
import { ENTITIES, type Entity, type RecordRef, type SceneRecord, type SceneRecords } from '../protocol';

const NO_IDS: ReadonlySet<string> = new Set();

/** Maps a parent's id to the ids of its children. */
class ChildIndex {
  private readonly idsByParent = new Map<string | null, Set<string>>();

  getIds(parentId: string | null): ReadonlySet<string> {
    return this.idsByParent.get(parentId) ?? NO_IDS;
  }

  /** An undefined parent means that the child is not indexed. */
  moveChild(id: string, oldParentId?: string | null, newParentId?: string | null): void {
    if (oldParentId === newParentId) return;
    if (oldParentId !== undefined) this.idsByParent.get(oldParentId)?.delete(id);
    if (newParentId === undefined) return;
    this.idsByParent.set(newParentId, (this.idsByParent.get(newParentId) ?? new Set<string>()).add(id));
  }
}

export function getOptionId(record: SceneRecord | null): string | null | undefined {
  return record && 'optionId' in record ? record.optionId : undefined;
}

function getHostId(record: SceneRecord | null): string | undefined {
  return record && 'gluedTo' in record ? record.gluedTo[0] : undefined;
}

function countPoints(record: SceneRecord | null): number {
  if (record && 'points' in record) return record.points.length;
  if (!record || !('profile' in record) || !record.profile) return 0;
  return (record.holes ?? []).reduce((count, hole) => count + hole.length, record.profile.length);
}

function mapEntities<Value>(createValue: () => Value): Record<Entity, Value> {
  return Object.fromEntries(ENTITIES.map((entity) => [entity, createValue()])) as Record<Entity, Value>;
}

/** The live records of one scene, indexed so that validating an edit costs O(edit). */
export class SceneContents {
  readonly sceneId: string;
  /** The number of points in all strokes and profiles. */
  pointCount = 0;
  private readonly records = mapEntities(() => new Map<string, SceneRecord>());
  private readonly optionIndexes = mapEntities(() => new ChildIndex());
  private readonly hostIndex = new ChildIndex();

  constructor(sceneId: string) {
    this.sceneId = sceneId;
  }

  getRecords<Type extends Entity>(entity: Type): ReadonlyMap<string, SceneRecords[Type]> {
    return this.records[entity] as Map<string, SceneRecords[Type]>;
  }

  getRecord({ entity, entityId }: RecordRef): SceneRecord | null {
    return this.records[entity].get(entityId) ?? null;
  }

  setRecord(ref: RecordRef, record: SceneRecord | null): void {
    const previous = this.getRecord(ref);
    if (record) this.records[ref.entity].set(ref.entityId, record);
    else this.records[ref.entity].delete(ref.entityId);
    this.optionIndexes[ref.entity].moveChild(ref.entityId, getOptionId(previous), getOptionId(record));
    this.hostIndex.moveChild(ref.entityId, getHostId(previous), getHostId(record));
    this.pointCount += countPoints(record) - countPoints(previous);
  }

  /** A null `optionId` counts the context. */
  countVolumes(optionId: string | null): number {
    return this.optionIndexes.volume.getIds(optionId).size;
  }

  /** Returns the contents of an option, or the volumes glued to a host. */
  listChildren({ entity, entityId }: RecordRef): RecordRef[] {
    const createRefs = (childEntity: Entity, index: ChildIndex): RecordRef[] =>
      Array.from(index.getIds(entityId), (id) => ({ entity: childEntity, entityId: id }));
    if (entity === 'volume') return createRefs('volume', this.hostIndex);
    if (entity === 'option') return ENTITIES.flatMap((child) => createRefs(child, this.optionIndexes[child]));
    return [];
  }

  /** Returns the settings with the oldest option active when the active one is missing, or else null. */
  repairActiveOption(): SceneSettings | null {
    const sceneDocument = this.createDocument();
    if (sceneDocument.options.size === 0 || sceneDocument.options.has(sceneDocument.scene.activeOptionId)) {
      return null;
    }
    return { ...sceneDocument.scene, activeOptionId: listOptions(sceneDocument)[0].id };
  }

  /** The document shares this object's maps, so it follows later changes to them. */
  createDocument(): SceneDocument {
    const scene = this.getRecords('scene').get(this.sceneId);
    if (!scene) throw new Error(`Scene ${this.sceneId} has no settings record.`);
    return {
      scene,
      sunStudy: this.getRecords('sunStudy').get(this.sceneId) ?? null,
      section: this.getRecords('section').get(this.sceneId) ?? null,
      options: this.getRecords('option'),
      volumes: this.getRecords('volume'),
      strokes: this.getRecords('stroke'),
      references: this.getRecords('reference'),
    };
  }
}
