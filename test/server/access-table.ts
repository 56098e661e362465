import { randomUUID } from 'node:crypto';
import { EMPTY_PRESENCE_STATE } from '@basswood/sync/protocol';

/** The columns of each `expected` row, in the order that they call. */
export const CALLERS = ['anonymous', 'stranger', 'removed', 'viewer', 'editor', 'owner'] as const;

const ANYONE = ['ok', 'ok', 'ok', 'ok', 'ok', 'ok'];
const SIGNED_IN = [401, 'ok', 'ok', 'ok', 'ok', 'ok'];
const MEMBERS = [401, 403, 403, 'ok', 'ok', 'ok'];
const EDITORS = [401, 403, 403, 403, 'ok', 'ok'];
const OWNER = [401, 403, 403, 403, 403, 'ok'];
/** Only a member can hold a plugin key. */
const MEMBER_KEYS = [401, 401, 401, 'ok', 'ok', 'ok'];
const EDITOR_KEYS = [401, 401, 401, 403, 'ok', 'ok'];
/** A viewer's gesture is acknowledged as refused, so that it cannot block their queue. */
const EDITOR_GESTURES = [401, 403, 403, 'refused', 'ok', 'ok'];
/** Fields that only the server writes. */
const NO_GESTURES = [401, 403, 403, 'refused', 'refused', 'refused'];

/** `createInput` receives the fixture of access.test.ts. Every input also gets the fixture's `sceneId`. */
export const PROCEDURE_ROWS = [
  { path: 'auth.providers', expected: ANYONE },
  { path: 'auth.requestCode', expected: ANYONE, createInput: ({ owner }) => ({ email: owner.email }) },
  { path: 'auth.verifyCode', expected: ANYONE, createInput: (fixture) => fixture.requestEmailCode() },
  { path: 'auth.signInWithProvider', expected: ANYONE, createInput: (fixture) => fixture.requestGrant() },
  { path: 'auth.signOut', expected: SIGNED_IN },

  { path: 'account.get', expected: SIGNED_IN },
  { path: 'account.update', expected: SIGNED_IN, createInput: () => ({ displayName: 'Renamed' }) },
  { path: 'account.linkProvider', expected: SIGNED_IN, createInput: (fixture) => fixture.requestGrant() },
  { path: 'account.delete', expected: SIGNED_IN },

  { path: 'scenes.list', expected: SIGNED_IN },
  {
    path: 'scenes.create',
    expected: SIGNED_IN,
    createInput: () => ({ id: randomUUID(), optionId: randomUUID(), name: 'New', units: 'm' }),
  },
  {
    path: 'scenes.join',
    expected: [401, 'ok', 403, 'ok', 'ok', 'ok'],
    createInput: ({ inviteCode }) => ({ code: inviteCode }),
  },
  { path: 'scenes.rename', expected: OWNER, createInput: () => ({ name: 'Renamed' }) },
  { path: 'scenes.delete', expected: OWNER },

  { path: 'members.list', expected: MEMBERS },
  { path: 'members.leave', expected: [401, 403, 403, 'ok', 'ok', 400] },
  {
    path: 'members.setRole',
    expected: OWNER,
    createInput: ({ viewer }) => ({ userId: viewer.userId, role: 'editor' }),
  },
  { path: 'members.remove', expected: OWNER, createInput: ({ viewer }) => ({ userId: viewer.userId }) },
  { path: 'members.readmit', expected: OWNER, createInput: ({ removed }) => ({ userId: removed.userId }) },
  { path: 'members.setDefaultRole', expected: OWNER, createInput: () => ({ role: 'editor' }) },
  { path: 'members.replaceInviteCode', expected: OWNER },

  { path: 'map.listDistricts', expected: SIGNED_IN },
  {
    path: 'map.loadContext',
    expected: EDITORS,
    createInput: () => ({ origin: { lat: 60, lon: 25 }, radius: 100 }),
  },
  { path: 'map.clearContext', expected: EDITORS },
  {
    path: 'map.correctHeight',
    expected: EDITORS,
    createInput: ({ buildingId }) => ({ volumeId: buildingId, height: 12 }),
  },

  { path: 'revisions.list', expected: MEMBERS },
  { path: 'revisions.publish', expected: EDITORS, createInput: (fixture) => fixture.addVolume() },
  { path: 'revisions.pull', expected: EDITORS, createInput: (fixture) => fixture.publishRevision() },
  { path: 'revisions.listKeys', expected: MEMBERS },
  { path: 'revisions.createKey', expected: MEMBERS, createInput: () => ({ name: 'Desk' }) },
  {
    path: 'revisions.revokeKey',
    expected: [401, 403, 403, 'ok', 404, 'ok'],
    createInput: async (fixture) => ({ keyId: (await fixture.createPluginKey(fixture.viewer)).id }),
  },
];

function createSceneUpdate(sceneId, clientId, fields) {
  const operation = { op: 'update', entity: 'scene', entityId: sceneId, fields, baseUpdatedAt: 0 };
  return {
    type: 'gestures',
    gestures: [{ clientId, n: 1, editedAt: Date.now(), label: 'Edit', ops: [operation] }],
  };
}

const GESTURE_CASES = [
  { fields: { units: 'ft' }, expected: EDITOR_GESTURES },
  { fields: { name: 'Renamed' }, expected: NO_GESTURES },
  { fields: { ownerId: 'another-user' }, expected: NO_GESTURES },
];

/** Each `:parameter` of `route` is filled in from the fixture. */
export const ROUTE_ROWS = [
  { route: 'GET /api/health', expected: ANYONE },
  { route: 'GET /api/files/:storagePath', expected: MEMBERS },
  {
    route: 'POST /api/scenes/:sceneId/files',
    expected: EDITORS,
    query: '?kind=reference',
    createBody: () => 'model',
  },
  { route: 'GET /api/scenes/:sceneId/snapshot', expected: MEMBERS },
  { route: 'GET /api/scenes/:sceneId/revisions', expected: MEMBER_KEYS, usesPluginKey: true },
  { route: 'GET /api/scenes/:sceneId/revisions/:number', expected: MEMBER_KEYS, usesPluginKey: true },
  {
    route: 'POST /api/scenes/:sceneId/revisions',
    expected: EDITOR_KEYS,
    usesPluginKey: true,
    createBody: () =>
      JSON.stringify({
        schema: 1,
        host: 'Rhino',
        objects: [{ vertices: [0, 0, 0, 1, 0, 0, 0, 1, 0], triangles: [0, 1, 2] }],
      }),
  },
  ...GESTURE_CASES.map(({ fields, expected }) => ({
    route: 'POST /api/scenes/:sceneId/gestures',
    expected,
    createBody: ({ sceneId }) => JSON.stringify(createSceneUpdate(sceneId, randomUUID(), fields)),
  })),
];

export const MESSAGE_ROWS = [
  { type: 'heartbeat', expected: MEMBERS },
  { type: 'presence', expected: MEMBERS, createFields: () => ({ state: EMPTY_PRESENCE_STATE }) },
  { type: 'noticesShown', expected: MEMBERS, createFields: () => ({ throughSequence: 0 }) },
  ...GESTURE_CASES.map(({ fields, expected }) => ({
    type: 'gestures',
    expected,
    createFields: ({ sceneId }, clientId) => createSceneUpdate(sceneId, clientId, fields),
  })),
];
