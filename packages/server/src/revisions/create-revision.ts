import { randomUUID } from 'node:crypto';
import type { OptionSolid } from '@basswood/core/kernel';
import { LIMITS, listOptionStrokes, listOptionVolumes, type Revision } from '@basswood/core/records';
import { runTask } from '@basswood/formats/progress';
import {
  convertPush,
  evaluateInSteps,
  listRevisionObjects,
  type PushPayload,
  type PushReport,
} from '@basswood/formats/revision';
import { TRPCError } from '@trpc/server';
import type { ServerContext } from '../context';
import type { Member } from './plugin-keys';
import { readRevisionFile } from './revision-file';
import { findRevisions, recordRevision } from './revision-store';

/** Another person's edit waits for one slice at each of its database round trips. */
const TASK_OPTIONS = { sliceMs: 5 };

export async function publishOption(
  context: ServerContext,
  member: Member,
  optionId: string,
): Promise<Revision> {
  const document = await context.hub.readDocument(member.sceneId);
  const option = document.options.get(optionId);
  if (!option) throw new TRPCError({ code: 'NOT_FOUND', message: 'This option is no longer in the scene.' });

  const volumes = listOptionVolumes(document, optionId);
  const objects = await runTask(listRevisionObjects(volumes, document.scene.programTypes), TASK_OPTIONS);
  const strokes = listOptionStrokes(document, optionId).map(({ points, color, width }) => ({
    points: points.flat(),
    color,
    width,
  }));
  if (objects.length + strokes.length === 0) {
    throw new TRPCError({ code: 'BAD_REQUEST', message: 'There is nothing to publish in this option yet.' });
  }
  const origin = { source: 'app', title: option.name, optionId, baseOptionId: optionId } as const;
  return recordRevision(context, member, origin, { volumes, objects, strokes });
}

export async function receivePush(
  context: ServerContext,
  member: Member,
  payload: PushPayload,
): Promise<PushReport> {
  const sourceNumbers = new Set(payload.objects.map(({ sourceRevision }) => sourceRevision));
  const sourceRows = await findRevisions(context.db, member.sceneId, [...sourceNumbers]);
  const sources = new Map<number, OptionSolid>();
  for (const { number, payloadPath } of sourceRows) {
    const { volumes } = await readRevisionFile(context.fileStore, payloadPath, 'volumes');
    sources.set(number, await runTask(evaluateInSteps(volumes), TASK_OPTIONS));
  }

  const { scene } = await context.hub.readDocument(member.sceneId);
  const task = convertPush(payload, {
    sources,
    programTypes: scene.programTypes,
    createId: randomUUID,
    updatedBy: member.userId,
    updatedAt: context.clock.now().toISOString(),
  });
  const contents = await runTask(task, TASK_OPTIONS);
  if (contents.volumes.length > LIMITS.maxVolumesPerOption) {
    throw new TRPCError({
      code: 'BAD_REQUEST',
      message: 'With its openings, this push has more than 20,000 volumes.',
    });
  }

  const baseOptionId = sourceRows[0]?.baseOptionId ?? null;
  const origin = { source: 'plugin', title: payload.host, optionId: null, baseOptionId } as const;
  const { number } = await recordRevision(context, member, origin, contents);
  const meshCount = contents.objects.filter(({ kind }) => kind === 'mesh').length;
  return { number, volumeCount: contents.objects.length - meshCount, meshCount };
}
