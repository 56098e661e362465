import { randomUUID } from 'node:crypto';
import { createTransform } from '@basswood/core/math';
import type { Edit, Option, Reference } from '@basswood/core/records';
import { createPulledOptionEdits, writeReferenceModel } from '@basswood/formats/revision';
import { TRPCError } from '@trpc/server';
import type { ServerContext } from '../context';
import { deleteStoredFile, storeSceneFile, type StoredFile } from '../files/scene-files';
import type { Member } from './plugin-keys';
import { readRevisionFile } from './revision-file';
import { requireRevision } from './revision-store';

function createReferenceEdit(option: Option, { storagePath, sizeBytes }: StoredFile): Edit {
  const record: Reference = {
    id: randomUUID(),
    sceneId: option.sceneId,
    optionId: option.id,
    name: option.name,
    type: 'model',
    format: 'gltf',
    storagePath,
    sizeBytes,
    scale: 1,
    transform: createTransform([0, 0, 0]),
    opacity: 1,
    hidden: false,
    locked: true,
  };
  return { op: 'create', entity: 'reference', record };
}

/** Adds a revision to the scene as a new option, and changes nothing else. */
export async function pullRevision(context: ServerContext, member: Member, number: number): Promise<Option> {
  const { sceneId, userId } = member;
  const { payloadPath, baseOptionId } = await requireRevision(context.db, sceneId, number);
  const contents = await readRevisionFile(context.fileStore, payloadPath);
  const { options } = await context.hub.readDocument(sceneId);
  const baseOption = baseOptionId ? options.get(baseOptionId) : undefined;
  const option: Option = {
    id: randomUUID(),
    sceneId,
    name: `From plugin rev ${number}`,
    parentOptionId: baseOption?.id ?? null,
    createdAt: context.clock.now().toISOString(),
    demolishedIds: baseOption?.demolishedIds ?? [],
    roomNames: baseOption?.roomNames ?? [],
  };

  const edits = createPulledOptionEdits(contents, option, randomUUID);
  const model = writeReferenceModel(contents, option.name);
  const file = model && (await storeSceneFile(context, { ...member, kind: 'reference', chunks: [model] }));
  if (file) edits.push(createReferenceEdit(option, file));

  const result = await context.hub.applyServerEdits(sceneId, userId, edits);
  if (result.ok) return option;
  if (file) await deleteStoredFile(context, file.storagePath);
  throw new TRPCError({ code: 'BAD_REQUEST', message: result.reason });
}
