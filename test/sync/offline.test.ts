import { drainQueues } from '@basswood/sync/client';
import { countQueuedGestures } from '@basswood/sync/storage';
import { describe, expect, test, vi } from 'vitest';
import { createCampus } from '../support/buildings';
import { createOption, createVolume, setHeight } from './support/edits';
import { SimulatedDevice } from './support/simulated-device';
import { openSimulatedScene, SCENE_ID } from './support/simulated-scene';

/** Ben has drawn a shed while offline. */
async function openSceneWithQueuedShed() {
  const scene = await openSimulatedScene();
  scene.ben.setOnline(false);
  await scene.makeEdit(scene.ben, createVolume('Shed'));
  return scene;
}

describe('the queue', () => {
  test('survives a crash, shows on the cached scene and replays in order', async () => {
    const { ann, ben, makeEdit, deliverMessages, reconnectDevice } = await openSceneWithQueuedShed();
    ben.crash();
    ben.openScene();
    await deliverMessages();
    expect(ben.status).toMatchObject({ phase: 'open', isOffline: true, pendingGestureCount: 1 });

    await makeEdit(ben, setHeight('Shed', 5));
    await reconnectDevice(ben);

    expect(ann.document.volumes.get('Shed').dims.z).toBe(5);
    expect(ben.notices).toEqual([]);
  });

  test('survives a 401', async () => {
    const { ann, ben, deliverMessages, reconnectDevice } = await openSceneWithQueuedShed();
    ben.transport.isSignedIn = false;
    await reconnectDevice(ben);
    expect(ben.status.phase).toBe('unauthorized');
    ben.client.close();

    ben.transport.isSignedIn = true;
    ben.openScene();
    await deliverMessages();

    expect(ann.document.volumes.has('Shed')).toBe(true);
  });

  test('is not replayed by another account on the same device', async () => {
    const { ann, ben, server, clock, deliverMessages } = await openSceneWithQueuedShed();
    ben.crash();
    const sharedDevice = new SimulatedDevice('Ann', server, clock);
    sharedDevice.storage = ben.storage;

    sharedDevice.openScene();
    void drainQueues(sharedDevice.createEnvironment());
    await deliverMessages();

    expect(ann.document.volumes.has('Shed')).toBe(false);
  });

  test('of a closed scene drains by HTTP, and the cached scene then includes it', async () => {
    const { ann, ben, deliverMessages } = await openSceneWithQueuedShed();
    ben.client.close();
    ben.setOnline(true);

    await Promise.all([drainQueues(ben.createEnvironment()), deliverMessages()]);
    ben.setOnline(false);
    ben.openScene();
    await deliverMessages();

    expect(ann.document.volumes.has('Shed')).toBe(true);
    expect(ben.document.volumes.has('Shed')).toBe(true);
    expect(await countQueuedGestures(ben.createEnvironment())).toBe(0);
  });

  test('of an open tab is not adopted by a second tab', async () => {
    const { ben, server, clock, deliverMessages } = await openSceneWithQueuedShed();
    const secondTab = Object.assign(new SimulatedDevice('Ben', server, clock), {
      storage: ben.storage,
      locks: ben.locks,
    });

    secondTab.openScene();
    await deliverMessages();

    expect(secondTab.document.volumes.has('Shed')).toBe(false);
  });

  test('is dropped, with a notice, when the scene was deleted', async () => {
    const { ben, server, reconnectDevice } = await openSceneWithQueuedShed();
    server.deleteScene(SCENE_ID);

    await reconnectDevice(ben);

    expect(ben.status.phase).toBe('deleted');
    expect(ben.notices).toEqual(['The owner deleted “Linden Yard”, so 1 unsent edit was discarded (Edit).']);
    expect(ben.storage.items.size).toBe(0);
  });

  test('of a closed scene is dropped, with a notice, when its author was removed', async () => {
    const { ben, server, deliverMessages } = await openSceneWithQueuedShed();
    ben.client.close();
    await server.setRole(SCENE_ID, 'Ben', null);
    ben.setOnline(true);

    const [notices] = await Promise.all([drainQueues(ben.createEnvironment()), deliverMessages()]);

    expect(notices).toEqual(['You were removed from “Linden Yard”, so 1 unsent edit was discarded (Edit).']);
    expect(ben.storage.items.size).toBe(0);
  });

  test('is kept when a proxy answers with a 404 of its own', async () => {
    const { ben } = await openSceneWithQueuedShed();
    ben.client.close();
    vi.spyOn(ben.transport, 'sendRequest').mockResolvedValue({ ok: false, json: { message: 'Not found.' } });

    await drainQueues(ben.createEnvironment());

    expect(await countQueuedGestures(ben.createEnvironment())).toBe(1);
  });

  test('still drains when the scene has filled up', async () => {
    const { ann, ben, clock, addDevice, reconnectDevice } = await openSceneWithQueuedShed();
    await clock.advance(30_000);
    for (let index = 0; index < 23; index++) await addDevice(`guest${index}`, 'viewer');

    await reconnectDevice(ben);

    expect(ben.status.phase).toBe('full');
    expect(ann.document.volumes.has('Shed')).toBe(true);
  });

  test('continues after the database is restored to an earlier state', async () => {
    const { ann, ben, server, clock, makeEdit } = await openSimulatedScene();
    const backup = structuredClone(server.getScene(SCENE_ID));
    await makeEdit(ben, setHeight('Tower', 6));
    await server.hub.disconnectAll();
    server.scenes.set(SCENE_ID, backup);

    await makeEdit(ben, createVolume('Shed'));
    await clock.advance(2000);

    expect(ann.document.volumes.has('Shed')).toBe(true);
  });
});

describe('storage', () => {
  test('an acknowledged edit still shows after a crash without a network', async () => {
    const { ben, clock, makeEdit, deliverMessages } = await openSimulatedScene();
    await clock.advance(3000);
    await makeEdit(ben, createVolume('Shed'));

    ben.crash();
    ben.setOnline(false);
    ben.openScene();
    await deliverMessages();

    expect(ben.document.volumes.has('Shed')).toBe(true);
  });

  test('a scene that was never opened is unavailable offline, and opens when the network returns', async () => {
    const { server, clock, deliverMessages, reconnectDevice } = await openSimulatedScene();
    const device = new SimulatedDevice('Ben', server, clock);
    device.setOnline(false);
    device.openScene();
    await deliverMessages();
    expect(device.status.phase).toBe('unavailable');

    await reconnectDevice(device);

    expect(device.status.phase).toBe('open');
  });

  test('full storage is reported, and edits still reach the server', async () => {
    const { ann, ben, makeEdit, reconnectDevice } = await openSceneWithQueuedShed();
    ben.storage.capacity = 0;
    await makeEdit(ben, setHeight('Shed', 5));
    await makeEdit(ben, setHeight('Shed', 6));
    expect(ben.status.isSavedLocally).toBe(false);

    await reconnectDevice(ben);

    expect(ann.document.volumes.get('Shed').dims.z).toBe(6);
    expect(ben.status).toMatchObject({ isSavedLocally: true, pendingGestureCount: 0 });
  });

  test('the campus can be duplicated offline within 5 MB, and survives a crash', async () => {
    const { volumes } = createCampus(1);
    const scene = await openSimulatedScene(volumes.map((volume) => createVolume(volume.id, volume)));
    const { ben } = scene;
    scene.ann.crash();
    ben.setOnline(false);
    const copies = volumes.map(({ id, ...fields }) =>
      createVolume(crypto.randomUUID(), { ...fields, optionId: 'Copy' }),
    );
    await scene.makeEdit(ben, createOption(SCENE_ID, 'Copy'), ...copies);

    ben.crash();
    ben.openScene();
    await scene.deliverMessages();
    expect(ben.document.volumes.size).toBe(volumes.length * 2);
    await scene.reconnectDevice(ben);

    expect((await scene.readDocument()).volumes.size).toBe(volumes.length * 2);
  });
});

describe('the connection', () => {
  test('counts as offline once heartbeats stop', async () => {
    const { ben, clock } = await openSimulatedScene();
    ben.setOnline(false, { isReported: false });

    await clock.advance(16_000);

    expect(ben.status.isOffline).toBe(true);
  });

  test('backs off between attempts', async () => {
    const { ben, clock } = await openSimulatedScene();
    const openSocket = vi.spyOn(ben.transport, 'openSocket');
    ben.setOnline(false);

    await clock.advance(60_000);

    // After delays of 0.5, 1, 2, 4, 8, 15 and 15 seconds.
    expect(openSocket).toHaveBeenCalledTimes(7);
  });

  test('shows the notices that were missed as one summary, once', async () => {
    const { ann, ben, makeEdit, reconnectDevice } = await openSimulatedScene([
      createVolume('Tower'),
      createVolume('Shed'),
    ]);
    ann.setOnline(false);
    await makeEdit(ben, setHeight('Tower', 5), setHeight('Shed', 5));
    ben.setOnline(false);
    await makeEdit(ann, setHeight('Tower', 6), setHeight('Shed', 6));
    await reconnectDevice(ann);

    await reconnectDevice(ben);
    ben.setOnline(false);
    await reconnectDevice(ben);

    expect(ben.notices).toEqual([expect.stringMatching(/^Ann changed Tower.*\nAnn changed Shed/)]);
  });
});
