import { serializeGesture, stringifyAscii, type Gesture, type Snapshot } from '../protocol';
import { CACHE_BUDGET, evictCaches } from './eviction';
import { getAccountPrefix, getCacheKey, getQueuePrefix, listEntries, removeEntries } from './keys';
import { readHeader, readValue, removeStaleChunks, writeText } from './stored-text';
import type { ReleaseLock, StorageEnvironment } from './types';

export interface CachedScene extends Omit<Snapshot, 'serverTime'> {
  /** Server time minus device time, as last measured. */
  clockOffsetMs: number;
}

/** What a device stores of one scene for one account: a cached snapshot, and a queue for each client. */
export class SceneStorage {
  private readonly environment: StorageEnvironment;
  private readonly prefix: string;

  constructor(environment: StorageEnvironment, sceneId: string) {
    this.environment = environment;
    this.prefix = `${getAccountPrefix(environment)}${sceneId}/`;
  }

  /** Keeps other tabs out of this scene's storage while `run` is pending. `run` must not use the network. */
  async runExclusive<Value>(run: () => Promise<Value>): Promise<Value> {
    const releaseLock = await this.environment.locks.acquireLock(this.prefix);
    return run().finally(releaseLock);
  }

  /** An open client holds this lock. A queue whose lock is free is abandoned. */
  tryLockQueue(clientId: string): Promise<ReleaseLock | null> {
    return this.environment.locks.tryAcquireLock(getQueuePrefix(this.prefix, clientId));
  }

  async listClientIds(): Promise<string[]> {
    const entries = await listEntries(this.environment.storage, this.prefix);
    return [...new Set(entries.flatMap(({ gesture }) => gesture?.clientId ?? []))];
  }

  /** Returns the readable gestures in order, and the highest `n` stored, readable or not. */
  async readQueue(clientId: string): Promise<{ gestures: Gesture[]; lastStoredN: number }> {
    const { storage } = this.environment;
    const queuePrefix = getQueuePrefix(this.prefix, clientId);
    const entries = await listEntries(storage, queuePrefix);
    const ns = [...new Set(entries.flatMap(({ gesture }) => gesture?.n ?? []))].sort((a, b) => a - b);
    const gestures = await Promise.all(ns.map((n) => readValue<Gesture>(storage, queuePrefix + n)));
    return { gestures: gestures.filter((gesture) => gesture !== null), lastStoredN: ns[ns.length - 1] ?? 0 };
  }

  writeGesture(gesture: Gesture): Promise<void> {
    return this.writeWithEviction(
      getQueuePrefix(this.prefix, gesture.clientId) + gesture.n,
      serializeGesture(gesture),
    );
  }

  removeGestures(clientId: string, throughN: number): Promise<void> {
    const queuePrefix = getQueuePrefix(this.prefix, clientId);
    return removeEntries(
      this.environment.storage,
      queuePrefix,
      ({ gesture }) => (gesture?.n ?? 0) <= throughN,
    );
  }

  readCache(): Promise<CachedScene | null> {
    return readValue(this.environment.storage, getCacheKey(this.prefix));
  }

  /**
   * Caches `scene`, then removes the gestures that it includes. In this order, a device that restarts offline
   * always shows all of its user's work.
   */
  async writeCheckpoint(scene: CachedScene, clientId: string, throughN: number): Promise<void> {
    const tryWriteCache = (): Promise<boolean> =>
      this.writeCache(scene).then(
        () => true,
        () => false,
      );
    if (await tryWriteCache()) return this.removeGestures(clientId, throughN);

    // The old and new copies do not fit together. Unsent gestures need the old one, or else it makes room.
    const entries = await listEntries(this.environment.storage, this.prefix);
    if (entries.some(({ gesture }) => gesture && (gesture.clientId !== clientId || gesture.n > throughN)))
      return;
    await this.removeScene(clientId);
    await tryWriteCache();
  }

  /** Removes the cached scene and one queue. Any other queue is dropped by whoever tells its author. */
  removeScene(clientId: string): Promise<void> {
    return removeEntries(
      this.environment.storage,
      this.prefix,
      ({ gesture }) => !gesture || gesture.clientId === clientId,
    );
  }

  private async writeCache(scene: CachedScene): Promise<void> {
    const { storage } = this.environment;
    const key = getCacheKey(this.prefix);
    const tag = `${scene.sequence} ${scene.role}`;
    if ((await readHeader(storage, key))?.tag === tag) return;
    await this.writeWithEviction(key, stringifyAscii(scene), tag);
    await removeStaleChunks(storage, key);
    await evictCaches(storage, CACHE_BUDGET, this.prefix);
  }

  private async writeWithEviction(key: string, text: string, tag?: string): Promise<void> {
    try {
      await writeText(this.environment, key, text, tag);
    } catch {
      await evictCaches(this.environment.storage, 0, this.prefix);
      await writeText(this.environment, key, text, tag);
    }
  }
}
