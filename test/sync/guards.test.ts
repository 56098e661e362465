import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { memberships } from '@basswood/db';
import type { SceneClient } from '@basswood/sync/client';
import {
  getCloseCode,
  getScenePath,
  HEARTBEAT_TEXT,
  SOCKET_PROTOCOL,
  SYNC_LIMITS,
  TOKEN_PROTOCOL_PREFIX,
  type Gesture,
} from '@basswood/sync/protocol';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { createSceneHub } from '../../packages/server/src/realtime';
import { FLOOD_LIMITS, MAX_BACKLOG_BYTES } from '../../packages/server/src/realtime/connection';
import { MAX_SOCKETS_PER_PARTICIPANT } from '../../packages/server/src/realtime/participants';
import { createTestVolume } from '../support/buildings';
import { startTestServer, type TestServer, type TestUser } from '../support/server';
import { connectClient, createNodeTransport, waitUntilSynced } from '../support/sync-client';
import { createVolume } from './support/edits';
import { openSimulatedScene, OPTION_ID, SCENE_ID } from './support/simulated-scene';

const MESSAGE_TOO_BIG_CLOSE_CODE = 1009;

describe('on the real server', () => {
  let server: TestServer;
  let owner: TestUser;
  let sceneId: string;
  let optionIds: string[];
  let bystander: SceneClient;

  beforeAll(async () => {
    server = await startTestServer();
    owner = await server.signIn('ann@example.com', 'Ann');
  });
  beforeEach(async () => {
    const options = ['A', 'B'].map((name) => ({ name, volumes: [] }));
    ({ sceneId, optionIds } = await server.seedScene(owner, { name: 'Linden Yard', options }));
    bystander = await connectClient(owner.userId, createNodeTransport(server.url, owner.token), sceneId);
  });
  afterEach(() => bystander.close());
  afterAll(() => server.stop());

  /** Signs in as a browser does. */
  async function openRawSocket() {
    const url = `${server.url}${getScenePath(sceneId, 'socket')}?clientId=${randomUUID()}`;
    const socket = new WebSocket(url, [TOKEN_PROTOCOL_PREFIX + owner.token, SOCKET_PROTOCOL]);
    await new Promise((resolve) =>
      socket.on('message', (data) => String(data).includes('"welcome"') && resolve(null)),
    );
    return socket;
  }

  /** Twice the limit, because the count may reset once in between. */
  const flood = (send: () => void) => Array.from({ length: FLOOD_LIMITS.messageCount * 2 + 1 }, send);

  test('the handshake does not echo the token', async () => {
    const socket = await openRawSocket();
    socket.close();

    expect(socket.protocol).toBe(SOCKET_PROTOCOL);
  });

  test.each<[string, (socket: WebSocket) => void, number]>([
    ['text that is not JSON', (socket) => socket.send('{'), getCloseCode('malformed')],
    ['an unknown message', (socket) => socket.send('{"type":"welcome"}'), getCloseCode('malformed')],
    ['a binary frame', (socket) => socket.send(new Uint8Array(8)), getCloseCode('malformed')],
    [
      'deeply nested JSON',
      (socket) => socket.send('['.repeat(100_000) + ']'.repeat(100_000)),
      getCloseCode('malformed'),
    ],
    [
      'an oversized frame',
      (socket) => socket.send(' '.repeat(SYNC_LIMITS.maxSocketMessageBytes + 1)),
      MESSAGE_TOO_BIG_CLOSE_CODE,
    ],
    ['a flood of messages', (socket) => flood(() => socket.send(HEARTBEAT_TEXT)), getCloseCode('flooding')],
  ])('%s closes only its own socket', async (_name, misbehave, expectedCloseCode) => {
    const socket = await openRawSocket();

    misbehave(socket);
    const [closeCode] = await once(socket, 'close');

    expect(closeCode).toBe(expectedCloseCode);
    expect(bystander.getStatus().isOffline).toBe(false);
    bystander.submitEdits([createVolume('Tower', { optionId: optionIds[0] })], { label: 'Box' });
    await waitUntilSynced(bystander);
  });

  test.each([
    ['not JSON', () => '{', 400],
    ['over 32 MB', () => ' '.repeat(SYNC_LIMITS.maxRequestBytes + 1), 413],
  ])('a request that is %s is refused', async (_name, createBody, expectedStatus) => {
    const response = await owner.fetch(getScenePath(sceneId, 'gestures'), {
      method: 'POST',
      body: createBody(),
    });

    expect(response.status).toBe(expectedStatus);
  });

  test('a commit checks the role in the database, not the cached one', async () => {
    await server.context.db
      .update(memberships)
      .set({ role: 'viewer' })
      .where(eq(memberships.sceneId, sceneId));

    bystander.submitEdits([createVolume('Tower', { optionId: optionIds[0] })], { label: 'Box' });
    await waitUntilSynced(bystander);

    expect((await server.context.hub.readDocument(sceneId)).volumes.size).toBe(0);
  });

  test('two processes cannot delete both last options', { repeats: 5 }, async () => {
    const hubs = [server.context.hub, createSceneHub(server.context)];
    await Promise.all(hubs.map((hub) => hub.readDocument(sceneId)));
    const createDelete = (entityId: string): Gesture => ({
      clientId: randomUUID(),
      n: 1,
      editedAt: Date.now(),
      label: 'Delete option',
      ops: [{ op: 'delete', entity: 'option', entityId, fields: {}, baseUpdatedAt: Date.now() }],
    });

    await Promise.all(
      hubs.map((hub, index) => hub.submitGestures(sceneId, owner.userId, [createDelete(optionIds[index])])),
    );
    await hubs[1].disconnectAll();

    expect((await hubs[1].readDocument(sceneId)).options.size).toBe(1);
  });
});

test('one person can open only a few sockets to a scene', async () => {
  const { ben, addDevice } = await openSimulatedScene();
  const tabs = [ben];

  while (tabs.length <= MAX_SOCKETS_PER_PARTICIPANT) tabs.push(await addDevice('Ben', 'editor'));

  expect(tabs.filter(({ status }) => status.phase === 'open')).toHaveLength(MAX_SOCKETS_PER_PARTICIPANT);
});

test('a client that stops reading is dropped before its backlog passes the limit by much', async () => {
  const { server, ann, ben, deliverMessages } = await openSimulatedScene();
  for (const device of [ann, ben]) device.crash();
  let bufferedBytes = 0;
  const socket = {
    send: (text: string) => (bufferedBytes += text.length),
    getBufferedBytes: () => bufferedBytes,
    close: vi.fn(),
    terminate: vi.fn(),
  };
  server.hub.acceptSocket(socket, { sceneId: SCENE_ID, userId: 'Ben', signInId: 'Ben', clientId: 'stalled' });
  await deliverMessages();
  const points = Array.from({ length: 10_000 }, (): [number, number, number] => [Math.PI, Math.PI, Math.PI]);

  for (let index = 0; index < 20; index++) {
    const record = { id: `line${index}`, optionId: OPTION_ID, points, color: '#000000', width: 2 };
    await server.hub.applyServerEdits(SCENE_ID, 'Ann', [{ op: 'create', entity: 'stroke', record }]);
  }

  expect(socket.terminate).toHaveBeenCalledOnce();
  expect(bufferedBytes).toBeLessThan(MAX_BACKLOG_BYTES * 1.2);
});

test('a gesture that fails in the database costs no other gesture of its shared commit', async () => {
  const { server, ann, ben, deliverMessages, readDocument } = await openSimulatedScene([]);
  server.beforeCommit = ({ rows }) => {
    if (rows.some(({ entityId }) => entityId === 'Ann')) throw new Error('Invalid input');
  };
  const submitBox = (userId: string) => {
    const fields = createTestVolume({ id: userId });
    const ops: Gesture['ops'] = [
      { op: 'create', entity: 'volume', entityId: userId, fields, baseUpdatedAt: 0 },
    ];
    return server.hub.submitGestures(SCENE_ID, userId, [
      { clientId: userId, n: 1, editedAt: 1, label: 'Box', ops },
    ]);
  };

  const outcomes = await Promise.allSettled([submitBox(ann.userId), submitBox(ben.userId)]);
  await deliverMessages();

  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect([...(await readDocument()).volumes.keys()]).toEqual(['Ben']);
});
