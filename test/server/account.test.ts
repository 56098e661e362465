import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createFlat } from '../support/buildings';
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

test('updating the default units keeps the display name', async () => {
  const user = await createUser(server, 'Aino');
  await user.trpc.account.update.mutate({ defaultUnits: 'ft' });
  expect(await user.trpc.account.get.query()).toMatchObject({ displayName: 'Aino', defaultUnits: 'ft' });
});

test('a display name is trimmed and otherwise stored as typed', async () => {
  const user = await createUser(server);
  const account = await user.trpc.account.update.mutate({ displayName: " <b>Åsa</b> O'Neil 🏠 " });
  expect(account.displayName).toBe("<b>Åsa</b> O'Neil 🏠");
});

test.each([' ', 'x'.repeat(81), 'a\0b'])('the display name %j is refused', async (displayName) => {
  const user = await createUser(server);
  await expect(user.trpc.account.update.mutate({ displayName })).rejects.toMatchObject(matchApiError(400));
});

test('deleting an account leaves no row or file of the user or their scenes', async () => {
  const user = await createUser(server, 'Departing User');
  const { sceneId } = await server.seedScene(user, {
    name: 'Flat',
    options: [{ name: 'A', volumes: createFlat(1).volumes }],
  });
  const filesBefore = await listStoredFiles(server);
  await uploadFile(user, sceneId, 'thumbnail', createPng());
  const storagePath = await uploadFile(user, sceneId, 'reference', 'model');

  await user.trpc.account.delete.mutate();

  const { stdout: dump } = await promisify(execFile)('pg_dump', [
    '--data-only',
    '--exclude-table=map_*',
    server.databaseUrl,
  ]);
  for (const value of [user.userId, user.email, user.displayName, sceneId, storagePath])
    expect(dump).not.toContain(value);
  expect(await listStoredFiles(server)).toEqual(filesBefore);
});

test('deleting an account revokes its sign-ins on other devices', async () => {
  const phone = await createUser(server);
  const desktop = await server.signIn(phone.email, phone.displayName);
  await phone.trpc.account.delete.mutate();
  await expect(desktop.trpc.scenes.list.query()).rejects.toMatchObject(matchApiError(401));
});

test("deleting an account keeps its work in other people's scenes", async () => {
  const { sceneId, optionIds, owner, editor } = await createSharedScene(server);
  const record = { ...createFlat(1).volumes[0], optionId: optionIds[0] };
  await server.context.hub.applyServerEdits(sceneId, editor.userId, [
    { op: 'create', entity: 'volume', record },
  ]);
  const storagePath = await uploadFile(editor, sceneId, 'reference', 'model');

  await editor.trpc.account.delete.mutate();
  await server.restart();

  expect((await server.context.hub.readDocument(sceneId)).volumes.has(record.id)).toBe(true);
  expect(await (await owner.fetch(`/api/files/${storagePath}`)).text()).toBe('model');
});
