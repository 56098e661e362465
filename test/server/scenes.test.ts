import { randomUUID } from 'node:crypto';
import { DEFAULT_PROGRAM_TYPES } from '@basswood/core/records';
import { scenes } from '@basswood/db';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { TestServer } from '../support/server';
import {
  createPng,
  createSharedScene,
  createUser,
  listStoredFiles,
  matchApiError,
  uploadFile,
  startServerWithoutMap,
} from './fixtures';

let server: TestServer;

beforeAll(async () => {
  server = await startServerWithoutMap();
});
afterAll(() => server.stop());

function createSceneInput(name = 'Library') {
  return { id: randomUUID(), optionId: randomUUID(), name, units: 'ft' as const };
}

test('a new account has no scenes', async () => {
  await createSharedScene(server);
  expect(await (await createUser(server)).trpc.scenes.list.query()).toEqual([]);
});

test('a new scene has one active option and the default program types', async () => {
  const user = await createUser(server);
  const input = createSceneInput();
  await user.trpc.scenes.create.mutate(input);

  const document = await server.context.hub.readDocument(input.id);
  expect(document.scene).toMatchObject({
    name: 'Library',
    units: 'ft',
    ownerId: user.userId,
    activeOptionId: input.optionId,
    programTypes: DEFAULT_PROGRAM_TYPES,
  });
  expect([...document.options.values()]).toMatchObject([{ id: input.optionId, name: 'Option A' }]);
});

test('a repeated create request makes one scene', async () => {
  const user = await createUser(server);
  const input = createSceneInput();
  await Promise.all([user.trpc.scenes.create.mutate(input), user.trpc.scenes.create.mutate(input)]);
  expect(await user.trpc.scenes.list.query()).toHaveLength(1);
});

test("creating a scene with the id of someone else's is refused", async () => {
  const { sceneId, viewer } = await createSharedScene(server);
  await expect(
    viewer.trpc.scenes.create.mutate({ ...createSceneInput(), id: sceneId }),
  ).rejects.toMatchObject(matchApiError(409));
});

test("the list gives the caller's role, the thumbnail, the member count and the first four members", async () => {
  const { sceneId, owner, viewer } = await createSharedScene(server);
  for (const name of ['Fourth', 'Fifth'])
    await server.addMember(sceneId, await createUser(server, name), 'viewer');
  const thumbnailPath = await uploadFile(owner, sceneId, 'thumbnail', createPng());

  expect(await viewer.trpc.scenes.list.query()).toEqual([
    {
      id: sceneId,
      name: 'Library',
      units: 'm',
      role: 'viewer',
      thumbnailPath,
      updatedAt: expect.stringMatching(/^\d{4}-.*Z$/),
      memberCount: 5,
      members: [
        { userId: owner.userId, displayName: 'Aino' },
        expect.anything(),
        expect.anything(),
        expect.objectContaining({ displayName: 'Fourth' }),
      ],
    },
  ]);
});

test('a renamed scene moves to the top of the list', async () => {
  const user = await createUser(server);
  const { id: sceneId } = await user.trpc.scenes.create.mutate(createSceneInput('First'));
  await user.trpc.scenes.create.mutate(createSceneInput('Second'));
  await user.trpc.scenes.rename.mutate({ sceneId, name: 'Renamed' });
  expect((await user.trpc.scenes.list.query()).map(({ name }) => name)).toEqual(['Renamed', 'Second']);
});

test("a deleted scene leaves every member's list and responds with 404", async () => {
  const { sceneId, owner, editor } = await createSharedScene(server);
  await owner.trpc.scenes.delete.mutate({ sceneId });
  expect(await editor.trpc.scenes.list.query()).toEqual([]);
  await expect(editor.trpc.members.list.query({ sceneId })).rejects.toMatchObject(
    matchApiError(404, 'This scene has been deleted.'),
  );
});

test('a deletion that a crash interrupted is finished at start', async () => {
  const { sceneId, owner } = await createSharedScene(server);
  const storagePath = await uploadFile(owner, sceneId, 'reference', 'model');
  await server.context.db.update(scenes).set({ deleted: true }).where(eq(scenes.id, sceneId));

  await server.restart();

  expect(await server.context.db.$count(scenes, eq(scenes.id, sceneId))).toBe(0);
  expect(await listStoredFiles(server)).not.toContain(storagePath);
});
