import { randomUUID } from 'node:crypto';
import type { Edit, Reference, Role } from '@basswood/core/records';
import type { SceneClient, Transport } from '@basswood/sync/client';
import { getScenePath, type Operation } from '@basswood/sync/protocol';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { createTestVolume } from '../support/buildings';
import { connectClient, waitForStatus, waitUntilSynced } from '../support/sync-client';
import { startInMemoryBackend, startPostgresBackend, type Backend } from './support/backends';
import { createDoor, createVolume, deleteVolume, setHeight, toComparable } from './support/edits';

describe.each([
  ['the real server', startPostgresBackend],
  ['the in-memory server', startInMemoryBackend],
])('%s', (_name, startBackend) => {
  let backend: Backend;
  let sceneId: string;
  let optionId: string;
  const clients: SceneClient[] = [];

  beforeAll(async () => void (backend = await startBackend()));
  afterAll(() => backend.stop());
  beforeEach(async () => void ({ sceneId, optionId } = await backend.createScene('Ann')));
  afterEach(() => clients.splice(0).forEach((client) => client.close()));

  async function joinScene(name: string, role?: Exclude<Role, 'owner'>) {
    const { userId, transport } = await backend.getUser(name);
    if (role) await backend.addMember(sceneId, userId, role);
    clients.push(await connectClient(userId, transport, sceneId));
    return clients.at(-1);
  }

  async function commitEdits(client: SceneClient, ...edits: Edit[]) {
    expect(client.submitEdits(edits, { label: 'Edit' })).toMatchObject({ ok: true });
    await waitUntilSynced(client);
  }

  async function postGesture(transport: Transport, n: number, operation: Partial<Operation>) {
    const ops = [
      { op: 'update', entity: 'volume', entityId: 'Tower', fields: {}, baseUpdatedAt: 0, ...operation },
    ];
    const gestures = [{ clientId: 'http-client', n, editedAt: Date.now(), label: 'Edit', ops }];
    return (
      await transport.sendRequest(
        getScenePath(sceneId, 'gestures'),
        JSON.stringify({ type: 'gestures', gestures }),
      )
    ).json;
  }

  const createTower = (): Partial<Operation> => ({
    op: 'create',
    fields: createTestVolume({ id: 'Tower', optionId }),
  });

  test('delivers an edit and a cursor to a peer', async () => {
    const [ann, ben] = [await joinScene('Ann'), await joinScene('Ben', 'viewer')];

    ann.updatePresence({ cursor: [1, 2, 3] });
    await commitEdits(ann, createVolume('Tower', { optionId }));

    await vi.waitFor(
      () => expect(ben.getParticipants()[0]).toMatchObject({ displayName: 'Ann', cursor: [1, 2, 3] }),
      5000,
    );
    await vi.waitFor(() => expect(ben.getDocument().volumes.has('Tower')).toBe(true), 5000);
  });

  test('reloads every field of every record', async () => {
    const ann = await joinScene('Ann');
    const ring: [number, number][] = [
      [0, 0],
      [9, 0],
      [0, 9],
    ];
    const points = ring.map(([x, y]): [number, number, number] => [x, y, 0.1 + 0.2]);
    const reference: Reference = {
      id: 'plan',
      sceneId,
      optionId,
      type: 'image',
      format: 'png',
      storagePath: await backend.addFile(sceneId),
      scale: 12.5,
      transform: createTestVolume({ angle: 1 }).transform,
      sizeBytes: 10,
      name: 'Pöytä 🏠',
      opacity: 0.5,
      hidden: true,
      locked: true,
    };
    await commitEdits(
      ann,
      createVolume('Tower', {
        optionId,
        angle: 0.3,
        profile: ring,
        holes: [
          [
            [1, 1],
            [2, 1],
            [1, 2],
          ],
        ],
        lineageId: 'first',
        nesting: 2,
        floorHeight: 3.3,
        color: '#112233',
        programType: 'Office',
      }),
      createDoor('Door', 'Tower', { optionId, glueFace: 'edge1' }),
      {
        op: 'create',
        entity: 'stroke',
        record: { id: 'line', optionId, points, color: '#000000', width: 2.5 },
      },
      { op: 'create', entity: 'reference', record: reference },
      {
        op: 'update',
        entity: 'option',
        id: optionId,
        fields: { demolishedIds: ['NULL'], roomNames: [{ id: 'hall', name: 'Hall', point: [1, 1, 1] }] },
      },
      {
        op: 'update',
        entity: 'scene',
        fields: {
          units: 'ft',
          northAngle: 12.5,
          siteOutline: ring,
          programTypes: [],
          sunAreas: [{ id: 'yard', name: 'Yard', points, thresholdHours: 2 }],
        },
      },
      {
        op: 'update',
        entity: 'section',
        fields: { axis: 'x', offset: 1.5, enabled: true, flipped: true, turn: 30 },
      },
      {
        op: 'update',
        entity: 'sunStudy',
        fields: { dateTime: '2027-06-21T12:00:00.000Z', timezoneOffsetMin: 180, timeZone: 'Europe/Helsinki' },
      },
    );

    await backend.hub.disconnectAll();

    expect(toComparable(await backend.hub.readDocument(sceneId))).toEqual(toComparable(ann.getDocument()));
  });

  test('revives a volume from a tombstone that it has reloaded', async () => {
    const ann = await joinScene('Ann');
    await commitEdits(ann, createVolume('Tower', { optionId }));
    await commitEdits(ann, deleteVolume('Tower'));
    await backend.hub.disconnectAll();

    await postGesture((await backend.getUser('Ann')).transport, 1, { fields: { programType: 'Office' } });

    expect((await backend.hub.readDocument(sceneId)).volumes.get('Tower')).toMatchObject({
      name: 'Tower',
      programType: 'Office',
    });
  });

  test('keeps a notice until its recipient returns', async () => {
    const ben = await joinScene('Ben', 'editor');
    await commitEdits(ben, createVolume('Tower', { optionId }));
    ben.close();
    await postGesture((await backend.getUser('Ann')).transport, 1, { op: 'delete' });
    const handleNotice = vi.fn();

    (await joinScene('Ben')).subscribe('notice', handleNotice);

    expect(handleNotice.mock.calls).toEqual([['Ann deleted Tower after you edited it.']]);
  });

  test('applies a repeated gesture once', async () => {
    const { transport } = await backend.getUser('Ann');
    await postGesture(transport, 1, createTower());
    await commitEdits(await joinScene('Ann'), deleteVolume('Tower'));
    await backend.hub.disconnectAll();

    expect(await postGesture(transport, 1, createTower())).toMatchObject({ lastN: 1, refusedNs: [] });
    expect((await backend.hub.readDocument(sceneId)).volumes.size).toBe(0);
  });

  test('answers a gap in the gesture numbers with a resync', async () => {
    expect(await postGesture((await backend.getUser('Ann')).transport, 3, createTower())).toMatchObject({
      rejection: 'resync',
      lastN: 0,
    });
  });

  test("rejects another user's client id", async () => {
    const ben = await backend.getUser('Ben');
    await backend.addMember(sceneId, ben.userId, 'editor');
    await postGesture((await backend.getUser('Ann')).transport, 1, createTower());

    expect(await postGesture(ben.transport, 2, { op: 'delete' })).toMatchObject({ rejection: 'malformed' });
  });

  test.each<[string, () => Partial<Operation>]>([
    ['a part of the shape group', () => ({ fields: { dims: { x: 1, y: 1, z: 9 } } })],
    ['an unknown field', () => ({ fields: { constructor: 1 } })],
    ['a value of the wrong type', () => ({ fields: { locked: 'yes' } })],
    ['a NUL character', () => ({ fields: { name: 'a\u0000b' } })],
    ['a changed id', () => ({ fields: { id: 'Other' } })],
    ['a new owner', () => ({ entity: 'scene', entityId: sceneId, fields: { ownerId: 'thief' } })],
    [
      'a new geo origin',
      () => ({ entity: 'scene', entityId: sceneId, fields: { geoOrigin: { lat: 0, lon: 0 } } }),
    ],
    ['deleting the settings', () => ({ op: 'delete', entity: 'scene', entityId: sceneId })],
    [
      'a move to another scene',
      () => ({ entity: 'option', entityId: optionId, fields: { sceneId: randomUUID() } }),
    ],
  ])('refuses %s, and advances the counter', async (_case, createOperation) => {
    const { transport } = await backend.getUser('Ann');
    await postGesture(transport, 1, createTower());

    expect(await postGesture(transport, 2, createOperation())).toMatchObject({ lastN: 2, refusedNs: [2] });
  });

  test("refuses a reference to another scene's file", async () => {
    const storagePath = await backend.addFile((await backend.createScene('Ben')).sceneId);
    const ann = await joinScene('Ann');
    const handleNotice = vi.fn();
    ann.subscribe('notice', handleNotice);

    await postGesture((await backend.getUser('Ann')).transport, 1, {
      op: 'create',
      entity: 'reference',
      fields: { storagePath },
    });

    await vi.waitFor(
      () => expect(handleNotice).toHaveBeenCalledWith(expect.stringContaining('not part of this scene')),
      5000,
    );
  });

  test('seats 24 people in distinct colors, whatever their number of tabs, and refuses the 25th', async () => {
    const guests = await Promise.all(
      Array.from({ length: 25 }, (_, index) => joinScene(`Guest${index}`, 'viewer')),
    );
    const seatedIndex = guests.findIndex((guest) => guest.getStatus().phase === 'open');

    const secondTab = await joinScene(`Guest${seatedIndex}`);

    expect(guests.filter((guest) => guest.getStatus().phase === 'full')).toHaveLength(1);
    expect(new Set(secondTab.getParticipants().map(({ color }) => color)).size).toBe(24);
  });

  test('replays a queue in order after the connection is lost', async () => {
    const ann = await joinScene('Ann');
    await backend.hub.disconnectAll();
    await waitForStatus(ann, ({ isOffline }) => isOffline);
    ann.submitEdits([createVolume('Tower', { optionId })], { label: 'Box' });
    for (let height = 4; height <= 150; height++)
      ann.submitEdits([setHeight('Tower', height)], { label: 'Stretch' });

    ann.retryConnection();
    await waitUntilSynced(ann);

    expect((await backend.hub.readDocument(sceneId)).volumes.get('Tower').dims.z).toBe(150);
  });
});
