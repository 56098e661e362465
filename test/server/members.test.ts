import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import type { TestServer } from '../support/server';
import { createSharedScene, createUser, matchApiError, startServerWithoutMap } from './fixtures';

/** Well formed, but outside the alphabet of generated codes. */
const UNKNOWN_CODE = '000000';

let server: TestServer;

beforeAll(async () => {
  server = await startServerWithoutMap();
});
afterAll(() => server.stop());

const joinScene = (user, code) => user.trpc.scenes.join.mutate({ code });
const getSharing = (user, sceneId) => user.trpc.members.list.query({ sceneId });

describe('joining', () => {
  test('a code in lower case with stray spaces admits a viewer', async () => {
    const { sceneId, inviteCode } = await createSharedScene(server);
    const user = await createUser(server);
    const typedCode = ` ${inviteCode.slice(0, 3)} ${inviteCode.slice(3)}\n`.toLowerCase();
    expect(await joinScene(user, typedCode)).toEqual({ sceneId });
    expect((await getSharing(user, sceneId)).role).toBe('viewer');
  });

  test('a new member gets the role for new joiners', async () => {
    const { sceneId, inviteCode, owner } = await createSharedScene(server);
    await owner.trpc.members.setDefaultRole.mutate({ sceneId, role: 'editor' });
    const user = await createUser(server);
    await joinScene(user, inviteCode);
    expect((await getSharing(user, sceneId)).role).toBe('editor');
  });

  test('an existing member keeps their role', async () => {
    const { sceneId, inviteCode, owner } = await createSharedScene(server);
    await joinScene(owner, inviteCode);
    expect((await getSharing(owner, sceneId)).role).toBe('owner');
  });

  test('only the new code works after it is replaced', async () => {
    const { sceneId, inviteCode: oldCode, owner } = await createSharedScene(server);
    const { inviteCode: newCode } = await owner.trpc.members.replaceInviteCode.mutate({ sceneId });
    const user = await createUser(server);
    await expect(joinScene(user, oldCode)).rejects.toMatchObject(matchApiError(404, 'Code not found'));
    expect(await joinScene(user, newCode)).toEqual({ sceneId });
  });

  test('after ten failures even the right code is refused, whatever succeeded in between', async () => {
    const { inviteCode } = await createSharedScene(server);
    const user = await createUser(server);
    for (let failureCount = 0; failureCount < 10; failureCount++) {
      await joinScene(user, inviteCode);
      await expect(joinScene(user, UNKNOWN_CODE)).rejects.toMatchObject(matchApiError(404));
    }
    await expect(joinScene(user, inviteCode)).rejects.toMatchObject(matchApiError(429));
  });
});

describe('roles', () => {
  test('a viewer is not shown the invite code', async () => {
    const { sceneId, inviteCode, editor, viewer } = await createSharedScene(server);
    expect((await getSharing(editor, sceneId)).inviteCode).toBe(inviteCode);
    expect((await getSharing(viewer, sceneId)).inviteCode).toBeNull();
  });

  test('a new role applies to a token that was issued earlier', async () => {
    const { sceneId, owner, viewer } = await createSharedScene(server);
    await owner.trpc.members.setRole.mutate({ sceneId, userId: viewer.userId, role: 'editor' });
    expect((await getSharing(viewer, sceneId)).role).toBe('editor');
  });

  test('the owner role cannot be granted', async () => {
    const { sceneId, owner, editor } = await createSharedScene(server);
    await expect(
      owner.trpc.members.setRole.mutate({ sceneId, userId: editor.userId, role: 'owner' }),
    ).rejects.toMatchObject(matchApiError(400));
  });

  test.each(['setRole', 'remove', 'leave'])(
    'members.%s cannot be applied to the owner',
    async (procedure) => {
      const { sceneId, owner } = await createSharedScene(server);
      await expect(
        owner.trpc.members[procedure].mutate({ sceneId, userId: owner.userId, role: 'viewer' }),
      ).rejects.toMatchObject(matchApiError(400));
    },
  );

  test.each(['setRole', 'remove', 'readmit'])(
    'members.%s cannot be applied to a stranger',
    async (procedure) => {
      const { sceneId, owner } = await createSharedScene(server);
      const { userId } = await createUser(server);
      await expect(
        owner.trpc.members[procedure].mutate({ sceneId, userId, role: 'viewer' }),
      ).rejects.toMatchObject(matchApiError(404));
    },
  );
});

describe('removal', () => {
  async function createSceneWithRemovedEditor() {
    const scene = await createSharedScene(server);
    await scene.owner.trpc.members.remove.mutate({ sceneId: scene.sceneId, userId: scene.editor.userId });
    return scene;
  }

  test('removing a member replaces the invite code', async () => {
    const { inviteCode } = await createSceneWithRemovedEditor();
    await expect(joinScene(await createUser(server), inviteCode)).rejects.toMatchObject(matchApiError(404));
  });

  test('a removed member cannot join with the new code', async () => {
    const { sceneId, owner, editor } = await createSceneWithRemovedEditor();
    const { inviteCode } = await getSharing(owner, sceneId);
    await expect(joinScene(editor, inviteCode)).rejects.toMatchObject(matchApiError(403));
  });

  test('only the owner sees who was removed', async () => {
    const { sceneId, owner, editor, viewer } = await createSceneWithRemovedEditor();
    expect((await getSharing(owner, sceneId)).removedMembers).toEqual([
      { userId: editor.userId, displayName: 'Mateo' },
    ]);
    expect((await getSharing(viewer, sceneId)).removedMembers).toEqual([]);
  });

  test('a readmitted member returns with the role for new joiners', async () => {
    const { sceneId, owner, editor } = await createSceneWithRemovedEditor();
    await owner.trpc.members.readmit.mutate({ sceneId, userId: editor.userId });
    expect((await getSharing(editor, sceneId)).role).toBe('viewer');
    expect((await getSharing(owner, sceneId)).removedMembers).toEqual([]);
  });

  test('a member who leaves loses the scene, and may join again', async () => {
    const { sceneId, inviteCode, editor } = await createSharedScene(server);
    await editor.trpc.members.leave.mutate({ sceneId });
    expect(await editor.trpc.scenes.list.query()).toEqual([]);
    expect(await joinScene(editor, inviteCode)).toEqual({ sceneId });
  });
});
