import { randomUUID } from 'node:crypto';
import type { Edit, GeoOrigin, Scene, SceneDocument, Units, Volume } from '@basswood/core/records';
import { memberships, scenes } from '@basswood/db';
import { createScene, loadMapContext, type ServerContext } from '@basswood/server';
import { eq } from 'drizzle-orm';

export interface OptionSeed {
  name: string;
  /** `optionId` is overwritten. An id that an earlier option uses gets a suffix and keeps its lineage. */
  volumes: readonly Volume[];
}

export interface SceneSeed {
  name: string;
  units?: Units;
  /** Defaults to one empty option. */
  options?: readonly OptionSeed[];
  mapContext?: { origin: GeoOrigin; radius: number };
  /** Returns further edits, given the scene with its options and map context. */
  createEdits?(document: SceneDocument): Edit[];
}

export interface SeededScene {
  sceneId: string;
  optionIds: string[];
  inviteCode: string;
}

/** Creates a scene through the server's own validation, and throws if any edit is refused. */
export async function seedScene(
  context: ServerContext,
  ownerId: string,
  seed: SceneSeed,
): Promise<SeededScene> {
  const { db, hub } = context;
  const { name, units = 'm', options = [{ name: 'Option A', volumes: [] }] } = seed;
  const sceneId = randomUUID();
  const optionIds = options.map(() => randomUUID());

  async function applyEdits(createEdits: (document: SceneDocument) => Edit[]): Promise<void> {
    const result = await hub.applyServerEdits(sceneId, ownerId, createEdits(await hub.readDocument(sceneId)));
    if (!result.ok) throw new Error(`Failed to seed "${name}": ${result.reason}`);
  }

  await createScene(context, ownerId, { id: sceneId, optionId: optionIds[0], name, units });
  for (const [index, option] of options.entries()) {
    await applyEdits((document) => [
      createOptionEdit(document, optionIds[index], option.name),
      ...createVolumeEdits(document, optionIds[index], option.volumes, `-${index}`),
    ]);
  }
  if (seed.mapContext) await loadMapContext(context, { sceneId, userId: ownerId, ...seed.mapContext });
  if (seed.createEdits) await applyEdits(seed.createEdits);

  const [{ inviteCode }] = await db.select().from(scenes).where(eq(scenes.id, sceneId));
  return { sceneId, optionIds, inviteCode };
}

export async function seedMember(
  { db, clock }: ServerContext,
  sceneId: string,
  userId: string,
  role: Scene['defaultRole'],
): Promise<void> {
  await db.insert(memberships).values({ sceneId, userId, role, joinedAt: clock.now() });
}

function createOptionEdit({ scene, options }: SceneDocument, id: string, name: string): Edit {
  if (options.has(id)) return { op: 'update', entity: 'option', id, fields: { name } };
  const firstOption = options.get(scene.activeOptionId)!;
  // Options are listed by `createdAt`, so each needs a distinct value.
  const createdAt = new Date(Date.parse(firstOption.createdAt) + options.size).toISOString();
  return {
    op: 'create',
    entity: 'option',
    record: { ...firstOption, id, name, parentOptionId: firstOption.id, createdAt },
  };
}

function createVolumeEdits(
  document: SceneDocument,
  optionId: string,
  volumes: readonly Volume[],
  idSuffix: string,
): Edit[] {
  const getUniqueId = (id: string): string => (document.volumes.has(id) ? id + idSuffix : id);
  return volumes.map((volume) => ({
    op: 'create',
    entity: 'volume',
    record: {
      ...volume,
      id: getUniqueId(volume.id),
      optionId,
      lineageId: volume.lineageId ?? volume.id,
      gluedTo: volume.gluedTo.map(getUniqueId),
    },
  }));
}
