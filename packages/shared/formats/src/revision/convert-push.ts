import { COLORS } from '@basswood/config/tokens';
import { evaluateOption } from '@basswood/core/kernel';
import { getLineageId, type ProgramType, type Volume } from '@basswood/core/records';
import type { Task } from '@basswood/core/tasks';
import type { PushedObject, PushPayload } from './push-schema';
import { recognizeVolumes, type VolumeFactory } from './recognize-volumes';
import { groupUnchangedObjects, restoreGroup, type SourceSolids } from './restore-volumes';
import { listRevisionObjects } from './revision-objects';
import type { RevisionContents, RevisionObject } from './types';

/** A pushed revision belongs to no option until it is pulled. */
const UNASSIGNED_OPTION_ID = 'unassigned';

export interface PushContext extends Pick<Volume, 'updatedBy' | 'updatedAt'> {
  sources: SourceSolids;
  programTypes: readonly ProgramType[];
  createId(): string;
}

function createVolumeFactory({ createId, updatedBy, updatedAt }: PushContext): VolumeFactory {
  return (fields) => ({
    id: createId(),
    optionId: UNASSIGNED_OPTION_ID,
    componentType: null,
    profile: null,
    csgOp: 'add',
    gluedTo: [],
    programType: null,
    locked: false,
    updatedBy,
    updatedAt,
    ...fields,
  });
}

/** Returns what a reshaped object keeps of the volume that it was pulled as. */
function getInheritedFields(object: PushedObject, original: Volume | undefined): Partial<Volume> {
  if (!original) return { name: object.name || null };
  const { name, color, programType, floorHeight } = original;
  return { name, color, programType, floorHeight, lineageId: getLineageId(original) };
}

function getHint({ hint }: PushedObject, original: Volume | undefined): PushedObject['hint'] {
  return original?.kind === 'wall' || original?.kind === 'slab' ? original.kind : hint;
}

/** A copy made in the host carries its original's tag, but an option may hold each lineage only once. */
function deduplicateLineages(volumes: Volume[]): Volume[] {
  const usedLineageIds = new Set<string>();
  return volumes.map((volume) => {
    if (usedLineageIds.has(getLineageId(volume))) return { ...volume, lineageId: volume.id };
    usedLineageIds.add(getLineageId(volume));
    return volume;
  });
}

function createMeshObject({ name, vertices, triangles }: PushedObject, id: string): RevisionObject {
  return {
    id,
    name: name || 'Mesh',
    kind: 'mesh',
    componentType: '',
    programType: '',
    color: COLORS.plaster,
    vertices,
    triangles,
    faces: [],
  };
}

/** Restores unchanged objects, turns prisms into volumes, and keeps the rest as meshes. */
export function* convertPush(
  { objects, strokes }: PushPayload,
  context: PushContext,
): Task<RevisionContents> {
  const { sources, createId } = context;
  const result = evaluateOption([]);
  const remainingObjects = new Set(objects);

  for (const group of yield* groupUnchangedObjects(objects, sources)) {
    const restored = yield* restoreGroup(group, result, {
      optionId: UNASSIGNED_OPTION_ID,
      createId,
      keepLineage: true,
    });
    result.apply({ put: restored.volumes });
    for (const object of restored.objects) remainingObjects.delete(object);
  }

  const createVolume = createVolumeFactory(context);
  for (const object of remainingObjects) {
    const original = sources.get(object.sourceRevision)?.getPlacedVolume(object.sourceId)?.volume;
    const recognized = recognizeVolumes({ ...object, hint: getHint(object, original) }, result, createVolume);
    if (recognized) {
      const [body, ...cuts] = recognized;
      result.apply({ put: [{ ...body, ...getInheritedFields(object, original) }, ...cuts] });
      remainingObjects.delete(object);
    }
    yield 1 - remainingObjects.size / objects.length;
  }

  const volumes = deduplicateLineages(result.listPlacedVolumes().map(({ volume }) => volume));
  const volumeObjects = yield* listRevisionObjects(volumes, context.programTypes);
  const meshObjects = [...remainingObjects].map((object) => createMeshObject(object, createId()));
  return { volumes, objects: volumeObjects.concat(meshObjects), strokes };
}
