import { randomBytes } from 'node:crypto';
import type { Gesture } from '@basswood/sync/protocol';
import { removeUneditedCaches, SceneStorage, type CachedScene } from '@basswood/sync/storage';
import { expect, test } from 'vitest';
import { MemoryStorage } from '../stand-ins/memory-storage';
import { createTestVolume } from '../support/buildings';
import { createTestEnvironment } from '../support/sync-environment';

function createDevice(capacity: number) {
  const storage = Object.assign(new MemoryStorage(), { capacity });
  const environment = { ...createTestEnvironment('Ann', null), storage };
  return { storage, environment, openStorage: (sceneId: string) => new SceneStorage(environment, sceneId) };
}

/** Random text does not deflate, so it is stored in about `length` characters. */
function createRandomText(length: number) {
  return randomBytes(length).toString('base64').slice(0, length);
}

function createCachedScene(name: string, sequence = 1): CachedScene {
  const record = { ...createTestVolume({ id: 'box', name }), transform: [] };
  return {
    sequence,
    role: 'owner',
    clockOffsetMs: 0,
    records: [{ entity: 'volume', entityId: 'box', version: 1, record }],
  };
}

function createGesture(n: number, label = 'Box'): Gesture {
  return { clientId: 'client', n, editedAt: 0, label, ops: [] };
}

test('text outside ASCII survives being split into chunks', async () => {
  const scene = createDevice(5_000_000).openStorage('scene');
  const cachedScene = createCachedScene('Työ 🏠 '.repeat(20_000));

  await scene.writeCheckpoint(cachedScene, 'client', 0);

  expect(await scene.readCache()).toEqual(cachedScene);
});

test('rewriting a cached scene leaves no chunks behind', async () => {
  const { storage, openStorage } = createDevice(5_000_000);
  await openStorage('scene').writeCheckpoint(createCachedScene(createRandomText(300_000)), 'client', 0);

  await openStorage('scene').writeCheckpoint(createCachedScene('Small', 2), 'client', 0);

  expect(storage.items.size).toBe(1);
});

test('a gesture evicts cached scenes, but never one with queued edits', async () => {
  const { openStorage } = createDevice(250_000);
  await openStorage('idle').writeCheckpoint(createCachedScene(createRandomText(100_000)), 'client', 0);
  await openStorage('edited').writeCheckpoint(createCachedScene(createRandomText(100_000)), 'client', 0);
  await openStorage('edited').writeGesture(createGesture(1));

  await openStorage('open').writeGesture(createGesture(1, createRandomText(100_000)));

  expect(await openStorage('idle').readCache()).toBeNull();
  expect(await openStorage('edited').readCache()).not.toBeNull();
});

test('a scene that fits only once replaces its old copy', async () => {
  const scene = createDevice(150_000).openStorage('scene');
  await scene.writeCheckpoint(createCachedScene(createRandomText(100_000)), 'client', 0);

  await scene.writeCheckpoint(createCachedScene(createRandomText(100_000), 2), 'client', 0);

  expect((await scene.readCache()).sequence).toBe(2);
});

test('signing out removes cached scenes, but keeps unsent work and its scene', async () => {
  const { environment, openStorage } = createDevice(5_000_000);
  for (const sceneId of ['idle', 'edited'])
    await openStorage(sceneId).writeCheckpoint(createCachedScene('Box'), 'client', 0);
  await openStorage('edited').writeGesture(createGesture(1));

  await removeUneditedCaches(environment);

  expect(await openStorage('idle').readCache()).toBeNull();
  expect(await openStorage('edited').readCache()).not.toBeNull();
  expect((await openStorage('edited').readQueue('client')).gestures).toHaveLength(1);
});

test('a corrupt gesture is skipped, and its number is not reused', async () => {
  const { storage, openStorage } = createDevice(5_000_000);
  for (const n of [9, 10, 11]) await openStorage('scene').writeGesture(createGesture(n));
  await storage.setItem([...storage.items.keys()][2], '{"format":');

  const queue = await openStorage('scene').readQueue('client');

  expect(queue).toEqual({ gestures: [createGesture(9), createGesture(10)], lastStoredN: 11 });
});
