import { randomBytes } from 'node:crypto';
import { LIMITS } from '@basswood/core/records';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import type { TestServer, TestUser } from '../support/server';
import {
  createPausedBody,
  createPng,
  createSharedScene,
  listStoredFiles,
  postFile,
  uploadFile,
  startServerWithoutMap,
} from './fixtures';

let server: TestServer;
let sceneId: string;
let owner: TestUser;
let editor: TestUser;
let viewer: TestUser;

beforeAll(async () => {
  server = await startServerWithoutMap();
});
beforeEach(async () => {
  ({ sceneId, owner, editor, viewer } = await createSharedScene(server));
});
afterEach(() => owner.trpc.account.delete.mutate());
afterAll(() => server.stop());

const waitForFileCount = (count) =>
  expect.poll(() => listStoredFiles(server), { timeout: 10_000 }).toHaveLength(count);

test('a file of exactly 50 MB is returned byte for byte', async () => {
  const bytes = randomBytes(LIMITS.maxImportBytes);
  const response = await viewer.fetch(`/api/files/${await uploadFile(editor, sceneId, 'reference', bytes)}`);
  expect(bytes.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
});

test.each([
  ['declared', (bytes) => bytes],
  ['undeclared', (bytes) => new Blob([bytes]).stream()],
])('a file over 50 MB with its length %s is refused and not stored', async (_name, createBody) => {
  const response = await postFile(
    editor,
    sceneId,
    'reference',
    createBody(Buffer.alloc(LIMITS.maxImportBytes + 1)),
  );
  expect(response.status).toBe(413);
  expect(await response.json()).toEqual({ message: 'This file is larger than the limit of 50 MB.' });
  expect(await listStoredFiles(server)).toEqual([]);
});

test.each([
  ['an empty file', 'reference', ''],
  ['an unknown kind', 'script', 'text'],
  ['a thumbnail that is not a PNG', 'thumbnail', '<svg xmlns="http://www.w3.org/2000/svg"/>'],
  ['a thumbnail wider than 2,048 pixels', 'thumbnail', createPng(2049, 1)],
])('%s is refused and not stored', async (_name, kind, body) => {
  expect((await postFile(editor, sceneId, kind, body)).status).toBe(400);
  expect(await listStoredFiles(server)).toEqual([]);
});

test('uploaded HTML is served as an inert download', async () => {
  const storagePath = await uploadFile(
    editor,
    sceneId,
    'reference',
    new Blob(['<p>Text</p>'], { type: 'text/html' }),
  );
  const response = await viewer.fetch(`/api/files/${storagePath}`);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'application/octet-stream',
    'content-disposition': 'attachment',
    'x-content-type-options': 'nosniff',
  });
});

test('a cached file is revalidated against the current membership', async () => {
  const path = `/api/files/${await uploadFile(editor, sceneId, 'thumbnail', createPng())}`;
  const { headers } = await viewer.fetch(path);
  const revalidateFile = () => viewer.fetch(path, { headers: { 'If-None-Match': headers.get('ETag')! } });
  expect(headers.get('Cache-Control')).toBe('private, no-cache');
  expect((await revalidateFile()).status).toBe(304);

  await owner.trpc.members.remove.mutate({ sceneId, userId: viewer.userId });
  expect((await revalidateFile()).status).toBe(403);
});

test.each(['unknown', '..%2Fother', '%00'])('the storage path %s is not found', async (storagePath) => {
  expect((await owner.fetch(`/api/files/${storagePath}`)).status).toBe(404);
});

test('concurrent thumbnails leave only the one that the scene names', async () => {
  await Promise.all([1, 2, 3, 4].map((width) => uploadFile(editor, sceneId, 'thumbnail', createPng(width))));
  const [{ thumbnailPath }] = await owner.trpc.scenes.list.query();
  expect(await listStoredFiles(server)).toEqual([thumbnailPath]);
});

test("deleting a scene deletes its files and no other scene's", async () => {
  const otherScene = await server.seedScene(owner, { name: 'Other' });
  const otherPath = await uploadFile(owner, otherScene.sceneId, 'reference', 'model');
  await uploadFile(editor, sceneId, 'reference', 'model');
  await uploadFile(editor, sceneId, 'thumbnail', createPng());
  await owner.trpc.scenes.delete.mutate({ sceneId });
  expect(await listStoredFiles(server)).toEqual([otherPath]);
});

test.each([
  ['its scene is deleted', 404, () => owner.trpc.scenes.delete.mutate({ sceneId })],
  ['its sender is removed', 403, () => owner.trpc.members.remove.mutate({ sceneId, userId: editor.userId })],
])('an upload in progress is discarded when %s', async (_name, expectedStatus, interruptUpload) => {
  const { body, finish } = createPausedBody();
  const response = postFile(editor, sceneId, 'reference', body);
  await waitForFileCount(1);
  await interruptUpload();
  finish();
  expect((await response).status).toBe(expectedStatus);
  expect(await listStoredFiles(server)).toEqual([]);
});

test('an aborted upload leaves no partial file', async () => {
  const controller = new AbortController();
  const response = editor.fetch(`/api/scenes/${sceneId}/files?kind=reference`, {
    method: 'POST',
    body: createPausedBody().body,
    duplex: 'half',
    signal: controller.signal,
  });
  await waitForFileCount(1);
  controller.abort();
  await expect(response).rejects.toThrow();
  await waitForFileCount(0);
});
