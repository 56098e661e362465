import { countQueuedGestures, removeAccountData, removeUneditedCaches } from '@basswood/sync/storage';
import { createSyncEnvironment } from './environment';

export function countUnsentGestures(userId: string): Promise<number> {
  return countQueuedGestures(createSyncEnvironment(userId));
}

/** For sign-out: removes the cached scenes of `userId`, but keeps unsent work and the scenes that it needs. */
export function removeCachedScenes(userId: string): Promise<void> {
  return removeUneditedCaches(createSyncEnvironment(userId));
}

/** Removes the cached scenes and the queues of `userId` from this device. */
export function removeLocalScenes(userId: string): Promise<void> {
  return removeAccountData(createSyncEnvironment(userId));
}
