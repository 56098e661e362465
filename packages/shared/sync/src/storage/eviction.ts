import { getCacheKey, listEntries } from './keys';
import { readHeader, removeKeys } from './stored-text';
import type { KeyValueStorage } from './types';

/** Of about 5 million characters, this leaves room for queues and for the rest of the app. */
export const CACHE_BUDGET = 3_000_000;

/**
 * Removes cached scenes, least recently saved first, until all of them fit `budget`. The scene at
 * `keptPrefix` and any scene with queued gestures stay.
 */
export async function evictCaches(
  storage: KeyValueStorage,
  budget: number,
  keptPrefix: string,
): Promise<void> {
  const entries = await listEntries(storage);
  const protectedPrefixes = new Set(
    entries.filter(({ gesture }) => gesture).map(({ scenePrefix }) => scenePrefix),
  );
  const caches = await Promise.all(
    [...new Set(entries.map(({ scenePrefix }) => scenePrefix))].map(async (scenePrefix) => {
      const header = await readHeader(storage, getCacheKey(scenePrefix));
      return { scenePrefix, savedAt: header?.savedAt ?? 0, size: header?.size ?? 0 };
    }),
  );

  let totalSize = caches.reduce((sum, { size }) => sum + size, 0);
  for (const { scenePrefix, size } of caches.sort((a, b) => a.savedAt - b.savedAt)) {
    if (totalSize < budget || scenePrefix === keptPrefix || protectedPrefixes.has(scenePrefix)) continue;
    const evictedEntries = entries.filter((entry) => entry.scenePrefix === scenePrefix);
    await removeKeys(
      storage,
      evictedEntries.map(({ storageKey }) => storageKey),
    );
    totalSize -= size;
  }
}
