import { randomUUID } from 'node:crypto';
import { clientMessageSchema, REJECTION_STATUSES } from '@basswood/sync/protocol';
import { getUntypedClient } from '@trpc/client';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createApp } from '../../packages/server/src/app';
import { apiRouter } from '../../packages/server/src/routers';
import { startLocalIdentityProvider, type LocalIdentityProvider } from '../stand-ins/identity-provider';
import { createApiClient } from '../support/api-client';
import { createFlat, createTestVolume } from '../support/buildings';
import type { TestServer } from '../support/server';
import { openSocket } from '../support/socket';
import { CALLERS, MESSAGE_ROWS, PROCEDURE_ROWS, ROUTE_ROWS } from './access-table';
import {
  createEmail,
  createSharedScene,
  createUser,
  requestGrant,
  startServerWithoutMap,
  uploadFile,
} from './fixtures';

/** Middleware, and the routes that `PROCEDURE_ROWS` and `MESSAGE_ROWS` cover. */
const INDIRECT_ROUTES = [
  'ALL /*',
  'ALL /api/*',
  'GET /api/trpc/*',
  'POST /api/trpc/*',
  'GET /api/scenes/:sceneId/socket',
];
const { procedures } = apiRouter._def;

let identityProvider: LocalIdentityProvider;
let server: TestServer;

beforeAll(async () => {
  identityProvider = await startLocalIdentityProvider();
  server = await startServerWithoutMap({ services: { identityProviders: [identityProvider.provider] } });
});
afterAll(() => Promise.all([server.stop(), identityProvider.stop()]));

/** Creates a scene with a file and a map building, and one client for each of `CALLERS`. */
async function createFixture() {
  const scene = await createSharedScene(server);
  const { sceneId, owner } = scene;
  const anonymous = createApiClient(server.url);
  const [stranger, removed] = await Promise.all([createUser(server), createUser(server)]);
  await server.addMember(sceneId, removed, 'editor');
  await owner.trpc.members.remove.mutate({ sceneId, userId: removed.userId });
  const building = {
    ...createFlat(1).volumes[0],
    kind: 'context',
    optionId: null,
    programType: null,
    locked: true,
  };
  await server.context.hub.applyServerEdits(sceneId, owner.userId, [
    { op: 'create', entity: 'volume', record: building },
  ]);

  return {
    ...scene,
    anonymous,
    stranger,
    removed,
    buildingId: building.id,
    inviteCode: (await owner.trpc.members.list.query({ sceneId })).inviteCode,
    storagePath: await uploadFile(owner, sceneId, 'reference', 'model'),
    createPluginKey: (client) => client.trpc.revisions.createKey.mutate({ sceneId, name: 'Desk' }),
    async addVolume() {
      const record = createTestVolume({ optionId: scene.optionIds[0] });
      await server.context.hub.applyServerEdits(sceneId, owner.userId, [
        { op: 'create', entity: 'volume', record },
      ]);
      return { optionId: record.optionId };
    },
    async publishRevision() {
      return owner.trpc.revisions.publish.mutate({ sceneId, ...(await this.addVolume()) });
    },
    async requestEmailCode() {
      const email = createEmail();
      await anonymous.trpc.auth.requestCode.mutate({ email });
      return { email, code: server.mailer.getLatestCode(email) };
    },
    requestGrant() {
      identityProvider.claims = { sub: randomUUID() };
      return requestGrant(anonymous);
    },
  };
}

async function expectOutcomes(expected, sendRequest) {
  const fixture = await createFixture();
  const outcomes = {};
  for (const caller of CALLERS) outcomes[caller] = await sendRequest(fixture[caller], fixture);
  expect(outcomes).toEqual(Object.fromEntries(CALLERS.map((caller, index) => [caller, expected[index]])));
}

/** A caller who is refused a key tries their sign-in token instead. */
function createPluginClient(caller, fixture) {
  return fixture.createPluginKey(caller).then(
    ({ secret }) => createApiClient(server.url, secret),
    () => caller,
  );
}

function getGestureOutcome(acknowledgement) {
  return acknowledgement.refusedNs.length > 0 ? 'refused' : 'ok';
}

test.each(PROCEDURE_ROWS)('procedure $path', ({ path, expected, createInput }) =>
  expectOutcomes(expected, async (client, fixture) => {
    const input = { sceneId: fixture.sceneId, ...(await createInput?.(fixture)) };
    const result = getUntypedClient(client.trpc)[procedures[path]._def.type](path, input);
    return result.then(
      () => 'ok',
      (error) => error.data.httpStatus,
    );
  }),
);

test.each(ROUTE_ROWS)('route $route (row %$)', ({ route, expected, query = '', createBody, usesPluginKey }) =>
  expectOutcomes(expected, async (caller, fixture) => {
    const client = usesPluginKey ? await createPluginClient(caller, fixture) : caller;
    const parameters = usesPluginKey ? await fixture.publishRevision() : fixture;
    const [method, pattern] = route.split(' ');
    const path = pattern.replace(/:(\w+)/g, (_match, name) => parameters[name]);
    const response = await client.fetch(path + query, { method, body: await createBody?.(fixture) });
    if (!response.ok) return response.status;
    return route.endsWith('/gestures') ? getGestureOutcome(await response.json()) : 'ok';
  }),
);

test.each(MESSAGE_ROWS)('socket message $type (row %$)', ({ type, expected, createFields }) =>
  expectOutcomes(expected, async (client, fixture) => {
    const socket = openSocket(server.url, fixture.sceneId, client.token);
    if (!(await socket.readMessage('welcome'))) return REJECTION_STATUSES[await socket.closed];
    socket.sendMessage({ type, ...createFields?.(fixture, socket.clientId) });
    if (type === 'gestures')
      return getGestureOutcome((await socket.readMessage('commit')).acknowledgements[0]);
    return (await socket.sendPing()) ? 'ok' : REJECTION_STATUSES[await socket.closed];
  }),
);

test('every procedure has a row', () => {
  expect(new Set(PROCEDURE_ROWS.map(({ path }) => path))).toEqual(new Set(Object.keys(procedures)));
});

test('every route has a row', () => {
  const routes = createApp(server.context, {}, () => true).routes.map(
    ({ method, path }) => `${method} ${path}`,
  );
  expect(new Set([...ROUTE_ROWS.map(({ route }) => route), ...INDIRECT_ROUTES])).toEqual(new Set(routes));
});

test('every socket message has a row', () => {
  const types = clientMessageSchema.options.map((schema) => schema.shape.type.value);
  expect(new Set(MESSAGE_ROWS.map(({ type }) => type))).toEqual(new Set(types));
});
