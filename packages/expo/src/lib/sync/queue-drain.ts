import { drainQueues } from '@basswood/sync/client';
import { summarizeNotices } from '@basswood/sync/merge';
import { reportError } from '../crash-reports';
import { showToast } from '../toast';
import { createSyncEnvironment } from './environment';

const requestedUserIds = new Set<string>();
let lastDrain = Promise.resolve();

/** Sends the queues of closed scenes and tabs. Requests made during a drain share the next one. */
export function requestQueueDrain(userId: string): Promise<void> {
  requestedUserIds.add(userId);
  lastDrain = lastDrain
    .then(async () => {
      if (!requestedUserIds.delete(userId)) return;
      const notices = await drainQueues(createSyncEnvironment(userId));
      if (notices.length > 0) showToast(summarizeNotices(notices), 'error');
    })
    .catch(reportError);
  return lastDrain;
}
