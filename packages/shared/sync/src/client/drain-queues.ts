import type { SceneSettings } from '@basswood/core/records';
import { isViewSetting } from '../merge';
import { getScenePath, type Gesture, type Snapshot } from '../protocol';
import { listQueuedSceneIds, SceneStorage } from '../storage';
import { postGestures } from './batches';
import type { SyncEnvironment } from './environment';

const MAX_NAMED_LABELS = 3;

/** Returns the notice for a queue that is dropped, or none when it held only view settings. */
export function describeDroppedQueue(
  cause: 'deleted' | 'removed',
  sceneName: string | undefined,
  gestures: readonly Gesture[],
): string[] {
  const labels = gestures.filter(({ ops }) => !ops.every(isViewSetting)).map(({ label }) => label);
  if (labels.length === 0) return [];
  const scene = sceneName ? `“${sceneName}”` : 'a scene';
  const event = cause === 'deleted' ? `The owner deleted ${scene}` : `You were removed from ${scene}`;
  const edits = labels.length === 1 ? '1 unsent edit was' : `${labels.length} unsent edits were`;
  return [`${event}, so ${edits} discarded (${[...new Set(labels)].slice(0, MAX_NAMED_LABELS).join(', ')}).`];
}

/** Runs `run` unless an open client owns the queue. */
function runIfAbandoned<Value>(
  storage: SceneStorage,
  clientId: string,
  run: () => Promise<Value>,
): Promise<Value | null> {
  return storage.runExclusive(async () => {
    const releaseLock = await storage.tryLockQueue(clientId);
    return releaseLock && run().finally(releaseLock);
  });
}

/** The lock is free during the requests, so that the scene can open meanwhile. The server skips duplicates. */
async function drainQueue(
  environment: SyncEnvironment,
  sceneId: string,
  clientId: string,
): Promise<string[]> {
  const storage = new SceneStorage(environment, sceneId);
  const queue = await runIfAbandoned(storage, clientId, () => storage.readQueue(clientId));
  if (!queue) return [];

  const rejection = await postGestures(environment.transport, sceneId, queue.gestures);
  if (rejection === 'deleted' || rejection === 'removed') {
    const notices = await runIfAbandoned(storage, clientId, async () => {
      const settings = (await storage.readCache())?.records.find(({ entity }) => entity === 'scene')?.record;
      await storage.removeScene(clientId);
      return describeDroppedQueue(rejection, (settings as SceneSettings | undefined)?.name, queue.gestures);
    });
    return notices ?? [];
  }
  if (rejection) return [];

  // Without a new snapshot, the cached scene would open offline without the edits just sent.
  const response = await environment.transport
    .sendRequest(getScenePath(sceneId, 'snapshot'))
    .catch(() => null);
  if (!response?.ok) return [];
  const snapshot = response.json as Snapshot;
  const clockOffsetMs = snapshot.serverTime - environment.scheduler.now();
  await runIfAbandoned(storage, clientId, () =>
    storage.writeCheckpoint({ ...snapshot, clockOffsetMs }, clientId, queue.lastStoredN),
  );
  return [];
}

/** Sends, by HTTP, each stored queue that no open client owns. Returns the notices of dropped queues. */
export async function drainQueues(environment: SyncEnvironment): Promise<string[]> {
  const notices: string[] = [];
  for (const sceneId of await listQueuedSceneIds(environment)) {
    for (const clientId of await new SceneStorage(environment, sceneId).listClientIds()) {
      notices.push(...(await drainQueue(environment, sceneId, clientId)));
    }
  }
  return notices;
}
