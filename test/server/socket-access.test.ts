import { LIMITS } from '@basswood/core/records';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import type { TestServer } from '../support/server';
import { createSharedScene, createUser, matchApiError, openScene, startServerWithoutMap } from './fixtures';

let server: TestServer;

beforeAll(async () => {
  server = await startServerWithoutMap();
});
afterAll(() => server.stop());

test.each([
  ['signs out', 'unauthorized', ({ editor }) => editor.trpc.auth.signOut.mutate()],
  ['deletes their account', 'unauthorized', ({ editor }) => editor.trpc.account.delete.mutate()],
  ['leaves', 'removed', ({ editor, sceneId }) => editor.trpc.members.leave.mutate({ sceneId })],
  [
    'is removed',
    'removed',
    ({ owner, editor, sceneId }) => owner.trpc.members.remove.mutate({ sceneId, userId: editor.userId }),
  ],
  ['is in a deleted scene', 'deleted', ({ owner, sceneId }) => owner.trpc.scenes.delete.mutate({ sceneId })],
  ['is in the scene of a deleted account', 'deleted', ({ owner }) => owner.trpc.account.delete.mutate()],
])('the socket of a member who %s closes as %s', async (_name, expectedRejection, revokeAccess) => {
  const scene = await createSharedScene(server);
  const socket = await openScene(server, scene.sceneId, scene.editor);
  await revokeAccess(scene);
  expect(await socket.closed).toBe(expectedRejection);
});

test('an open socket receives its new role', async () => {
  const { sceneId, owner, editor } = await createSharedScene(server);
  const socket = await openScene(server, sceneId, editor);
  await owner.trpc.members.setRole.mutate({ sceneId, userId: editor.userId, role: 'viewer' });
  expect(await socket.readMessage('role')).toEqual({ type: 'role', role: 'viewer' });
});

describe('with 24 people present', () => {
  let scene;
  let participants;

  beforeAll(async () => {
    scene = await createSharedScene(server);
    participants = await Promise.all(
      Array.from({ length: LIMITS.maxParticipants }, async () => {
        const user = await createUser(server);
        await server.addMember(scene.sceneId, user, 'viewer');
        await openScene(server, scene.sceneId, user);
        return user;
      }),
    );
  });

  test('a 25th cannot join, and gains no membership', async () => {
    const user = await createUser(server);
    await expect(user.trpc.scenes.join.mutate({ code: scene.inviteCode })).rejects.toMatchObject(
      matchApiError(409, 'Scene full (24)'),
    );
    expect(await user.trpc.scenes.list.query()).toEqual([]);
  });

  test('one of them can use the code on a second device', async () => {
    expect(await participants[0].trpc.scenes.join.mutate({ code: scene.inviteCode })).toEqual({
      sceneId: scene.sceneId,
    });
  });
});
