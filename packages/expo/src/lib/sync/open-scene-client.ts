import { createSceneClient, type SceneClient } from '@basswood/sync/client';
import { createSyncEnvironment } from './environment';
import { requestQueueDrain } from './queue-drain';

/** Edits that are still queued when the client closes are sent in the background. */
export function openSceneClient(sceneId: string, userId: string): SceneClient {
  return createSceneClient(createSyncEnvironment(userId), sceneId, () => void requestQueueDrain(userId));
}
