import { getAccountPrefix, listEntries, removeEntries, type StorageEntry } from './keys';
import { getValueKey } from './stored-text';
import type { StorageEnvironment } from './types';

async function listGestureEntries(environment: StorageEnvironment): Promise<StorageEntry[]> {
  const entries = await listEntries(environment.storage, getAccountPrefix(environment));
  return entries.filter(({ gesture }) => gesture);
}

export async function listQueuedSceneIds(environment: StorageEnvironment): Promise<string[]> {
  return [...new Set((await listGestureEntries(environment)).map(({ sceneId }) => sceneId))];
}

export async function countQueuedGestures(environment: StorageEnvironment): Promise<number> {
  return new Set((await listGestureEntries(environment)).map(({ storageKey }) => getValueKey(storageKey)))
    .size;
}

/** Removes the account's cached scenes and queues. */
export function removeAccountData(environment: StorageEnvironment): Promise<void> {
  return removeEntries(environment.storage, getAccountPrefix(environment), () => true);
}

/** Removes the account's cached scenes, except those with queued gestures. */
export async function removeUneditedCaches(environment: StorageEnvironment): Promise<void> {
  const queuedSceneIds = await listQueuedSceneIds(environment);
  await removeEntries(
    environment.storage,
    getAccountPrefix(environment),
    ({ sceneId, gesture }) => !gesture && !queuedSceneIds.includes(sceneId),
  );
}
