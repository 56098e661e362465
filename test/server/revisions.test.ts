import { LIMITS, listOptionVolumes } from '@basswood/core/records';
import { pluginKeys } from '@basswood/db';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createApiClient } from '../support/api-client';
import { createAsymmetricModel, matchLengths, summarizeVolumes } from '../support/plugin-model';
import { createPublishedScene, STROKE } from '../support/plugin-scene';
import type { TestServer } from '../support/server';
import {
  createSharedScene,
  listStoredFiles,
  matchApiError,
  openScene,
  startServerWithoutMap,
} from './fixtures';

const TRIANGLE = { name: 'Sail', vertices: [0, 0, 0, 2, 0, 0, 0, 3, 1], triangles: [0, 1, 2] };

let server: TestServer;

beforeAll(async () => {
  server = await startServerWithoutMap();
});
afterAll(() => server.stop());

function createPushBody(objectFields = {}, fields = {}) {
  return JSON.stringify({ schema: 1, host: 'Rhino', objects: [{ ...TRIANGLE, ...objectFields }], ...fields });
}

function sendPush({ plugin, path }, body = createPushBody()) {
  return plugin.fetch(path, { method: 'POST', body });
}

describe('publishing', () => {
  test('concurrent revisions get consecutive numbers', async () => {
    const { owner, sceneId, optionId } = await createPublishedScene(server);
    const revisions = await Promise.all(
      Array.from({ length: 6 }, () => owner.trpc.revisions.publish.mutate({ sceneId, optionId })),
    );

    expect(revisions.map(({ number }) => number).sort()).toEqual([2, 3, 4, 5, 6, 7]);
    expect((await server.context.hub.readDocument(sceneId)).scene.revision).toBe(7);
  });

  test('an empty option is refused', async () => {
    const { owner, sceneId, optionIds } = await createSharedScene(server);
    await expect(
      owner.trpc.revisions.publish.mutate({ sceneId, optionId: optionIds[0] }),
    ).rejects.toMatchObject(matchApiError(400, 'There is nothing to publish in this option yet.'));
  });

  test('the list gives the source and author of each revision, newest first', async () => {
    const scene = await createPublishedScene(server);
    await sendPush(scene);
    expect(await scene.owner.trpc.revisions.list.query({ sceneId: scene.sceneId })).toMatchObject([
      { number: 2, source: 'plugin', title: 'Rhino', authorName: 'Aino' },
      { number: 1, source: 'app', title: 'Option A', authorName: 'Aino' },
    ]);
  });

  test('a push is announced to everyone present', async () => {
    const scene = await createPublishedScene(server);
    const socket = await openScene(server, scene.sceneId, scene.owner);
    await sendPush(scene);
    expect((await socket.readMessage('revision')).revision).toMatchObject({ number: 2, source: 'plugin' });
  });

  test('a payload has no nulls and no arrays directly inside arrays', async () => {
    const { plugin, path } = await createPublishedScene(server);
    const text = await (await plugin.fetch(`${path}/1`)).text();
    expect(JSON.parse(text).objects).toHaveLength(6);
    expect(text).not.toMatch(/null|\[\[/);
  });

  test('a name with a Unicode line separator is read back whole', async () => {
    const scene = await createPublishedScene(server);
    await sendPush(scene, createPushBody({ name: 'North\u2028sail' }));
    expect((await (await scene.plugin.fetch(`${scene.path}/2`)).json()).objects).toMatchObject([
      { name: 'North\u2028sail' },
    ]);
  });
});

describe('pulling into the app', () => {
  test('it adds an option with the contents of the revision', async () => {
    const scene = await createPublishedScene(server);
    const { option, volumes, strokes } = await scene.pullIntoApp(1);

    expect(option).toMatchObject({ name: 'From plugin rev 1', parentOptionId: scene.optionId });
    expect(summarizeVolumes(volumes)).toEqual(summarizeVolumes(createAsymmetricModel(), matchLengths));
    expect(strokes).toMatchObject([STROKE]);
  });

  test('it changes neither the original option nor the scene', async () => {
    const scene = await createPublishedScene(server);
    const before = await server.context.hub.readDocument(scene.sceneId);
    const { document } = await scene.pullIntoApp(1);

    expect(listOptionVolumes(document, scene.optionId)).toEqual([...before.volumes.values()]);
    expect(document.scene).toEqual(before.scene);
  });

  test('a mesh that is no prism becomes a reference of the new option', async () => {
    const scene = await createPublishedScene(server);
    await sendPush(scene);
    const { option, document } = await scene.pullIntoApp(2);

    const [reference] = document.references.values();
    expect(reference).toMatchObject({ optionId: option.id, type: 'model', scale: 1 });
    expect(await (await scene.owner.fetch(`/api/files/${reference.storagePath}`)).text()).toMatch(
      /^glTF.*"Sail"/s,
    );
  });
});

describe('bad requests', () => {
  let scene;
  beforeAll(async () => {
    scene = await createPublishedScene(server);
  });

  test.each([
    ['truncated JSON', () => createPushBody().slice(0, -5), 400, 'valid JSON'],
    ['a list', () => '[]', 400, 'a JSON object'],
    ['another schema', () => createPushBody({}, { schema: 2 }), 400, 'does not match the server'],
    ['no objects', () => createPushBody({}, { objects: [] }), 400, 'Select something'],
    ['no vertices', () => createPushBody({ vertices: undefined }), 400, 'x, y and z. (objects.0.vertices)'],
    ['a null coordinate', () => createPushBody({ vertices: [0, null, 0] }), 400, 'x, y and z'],
    ['an index out of range', () => createPushBody({ triangles: [1, 2, 3] }), 400, 'does not exist'],
    ['a distant point', () => createPushBody({ vertices: Array(9).fill(25_000) }), 400, 'within 10 km'],
    ['too many objects', () => createPushBody({}, { objects: Array(20_001).fill(0) }), 400, '20,000 objects'],
    [
      'too many triangles',
      () => createPushBody({ triangles: Array(1_500_003).fill(0) }),
      400,
      '500,000 triangles',
    ],
    ['too many bytes', () => Buffer.alloc(LIMITS.maxImportBytes + 1, ' '), 413, '50 MB'],
  ])('a push with %s is refused and stores nothing', async (_label, createBody, status, message) => {
    const filesBefore = await listStoredFiles(server);
    const response = await sendPush(scene, createBody());

    expect([response.status, (await response.json()).message]).toEqual([
      status,
      expect.stringContaining(message),
    ]);
    expect(await listStoredFiles(server)).toEqual(filesBefore);
    expect(await scene.owner.trpc.revisions.list.query({ sceneId: scene.sceneId })).toHaveLength(1);
  });

  test.each([
    ['2', 404],
    ['latest', 400],
    ['99999999999', 400],
  ])('revision %s gives status %d', async (number, status) => {
    expect((await scene.plugin.fetch(`${scene.path}/${number}`)).status).toBe(status);
  });
});

describe('plugin keys', () => {
  async function createEditorKey() {
    const scene = await createSharedScene(server);
    const { id, secret } = await scene.editor.trpc.revisions.createKey.mutate({
      sceneId: scene.sceneId,
      name: 'Desk',
    });
    return {
      ...scene,
      keyId: id,
      secret,
      path: `/api/scenes/${scene.sceneId}/revisions`,
      plugin: createApiClient(server.url, secret),
    };
  }

  test("a key does not open its holder's other scenes or account", async () => {
    const { editor, plugin } = await createEditorKey();
    const otherScene = await server.seedScene(editor, { name: 'Other' });

    expect((await plugin.fetch(`/api/scenes/${otherScene.sceneId}/revisions`)).status).toBe(401);
    await expect(plugin.trpc.account.get.query()).rejects.toMatchObject(matchApiError(401));
  });

  test('a revoked key stops working', async () => {
    const { editor, sceneId, keyId, plugin, path } = await createEditorKey();
    await editor.trpc.revisions.revokeKey.mutate({ sceneId, keyId });
    expect((await plugin.fetch(path)).status).toBe(401);
  });

  test("a key follows its holder's current role", async () => {
    const scene = await createEditorKey();
    await scene.owner.trpc.members.setRole.mutate({
      sceneId: scene.sceneId,
      userId: scene.editor.userId,
      role: 'viewer',
    });
    expect((await sendPush(scene)).status).toBe(403);
  });

  test("a removed member's key stays revoked after they rejoin", async () => {
    const { owner, editor, sceneId, plugin, path } = await createEditorKey();
    await owner.trpc.members.remove.mutate({ sceneId, userId: editor.userId });
    await server.addMember(sceneId, editor, 'editor');
    expect((await plugin.fetch(path)).status).toBe(401);
  });

  test('only its holder and the owner see a key', async () => {
    const { owner, editor, viewer, sceneId } = await createEditorKey();
    const lists = await Promise.all(
      [owner, editor, viewer].map((user) => user.trpc.revisions.listKeys.query({ sceneId })),
    );
    expect(lists.map(({ length }) => length)).toEqual([1, 1, 0]);
  });

  test('the secret is not stored', async () => {
    const { secret } = await createEditorKey();
    expect(JSON.stringify(await server.context.db.select().from(pluginKeys))).not.toContain(secret);
  });
});
