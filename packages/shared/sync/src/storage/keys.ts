import { getValueKey, removeKeys } from './stored-text';
import type { KeyValueStorage, StorageEnvironment } from './types';

const ROOT_PREFIX = 'basswood.sync';
const KEY_PATTERN = /^(basswood\.sync\/[^/]+\/[^/]+\/([^/]+)\/)(?:cache|queue\/([^/]+)\/(\d+))$/;

/** A header or a chunk. `gesture` is null for a cached scene. */
export interface StorageEntry {
  storageKey: string;
  scenePrefix: string;
  sceneId: string;
  gesture: { clientId: string; n: number } | null;
}

export function getAccountPrefix({ serverUrl, userId }: StorageEnvironment): string {
  return `${ROOT_PREFIX}/${encodeURIComponent(serverUrl)}/${userId}/`;
}

export function getCacheKey(scenePrefix: string): string {
  return `${scenePrefix}cache`;
}

export function getQueuePrefix(scenePrefix: string, clientId: string): string {
  return `${scenePrefix}queue/${clientId}/`;
}

/** Without a `prefix`, lists the entries of every account on the device. */
export async function listEntries(storage: KeyValueStorage, prefix = ROOT_PREFIX): Promise<StorageEntry[]> {
  return (await storage.getAllKeys()).flatMap((storageKey) => {
    const match = storageKey.startsWith(prefix) && KEY_PATTERN.exec(getValueKey(storageKey));
    if (!match) return [];
    const [, scenePrefix, sceneId, clientId, n] = match;
    return { storageKey, scenePrefix, sceneId, gesture: clientId ? { clientId, n: Number(n) } : null };
  });
}

export async function removeEntries(
  storage: KeyValueStorage,
  prefix: string,
  isTarget: (entry: StorageEntry) => boolean,
): Promise<void> {
  const entries = (await listEntries(storage, prefix)).filter(isTarget);
  // Ascending, so that an interrupted removal leaves the highest `n`, which must never be reused.
  entries.sort((a, b) => (a.gesture?.n ?? 0) - (b.gesture?.n ?? 0));
  await removeKeys(
    storage,
    entries.map(({ storageKey }) => storageKey),
  );
}
