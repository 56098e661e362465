import type { SyncStatus } from '@basswood/sync/client';

/** Returns the text of the offline banner, or null while online. */
export function getOfflineMessage({ isOffline, isSavedLocally }: SyncStatus): string | null {
  if (!isOffline) return null;
  return isSavedLocally
    ? 'Offline – changes saved locally'
    : 'Offline – storage is full. Keep this scene open until you reconnect.';
}
