import { countQueuedGestures, removeAccountData } from '@basswood/sync/storage';
import { createSyncEnvironment } from './environment';

export function countUnsentGestures(userId: string): Promise<number> {
  return countQueuedGestures(createSyncEnvironment(userId));
}

/** Removes the cached scenes and the queues of `userId` from this device. */
export function removeLocalScenes(userId: string): Promise<void> {
  return removeAccountData(createSyncEnvironment(userId));
}
