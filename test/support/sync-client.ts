import { createSceneClient, type SceneClient, type SyncStatus, type Transport } from '@basswood/sync/client';
import { SOCKET_PROTOCOL } from '@basswood/sync/protocol';
import { WebSocket } from 'ws';
import { createTestEnvironment } from './sync-environment';

/** Reaches a real server from Node, with the bearer header that a phone sends. */
export function createNodeTransport(url: string, token: string): Transport {
  const headers = { Authorization: `Bearer ${token}` };
  return {
    openSocket(path, { onMessage, onClose }) {
      return new WebSocket(url.replace(/^http/, 'ws') + path, [SOCKET_PROTOCOL], { headers })
        .on('message', (data) => onMessage(String(data)))
        .on('close', onClose)
        .on('error', () => {});
    },
    async sendRequest(path, body) {
      const response = await fetch(url + path, { method: body ? 'POST' : 'GET', headers, body });
      return { ok: response.ok, json: await response.json() };
    },
  };
}

export function waitForStatus(
  client: SceneClient,
  isReached: (status: SyncStatus) => boolean,
): Promise<void> {
  return new Promise((resolve) => {
    if (isReached(client.getStatus())) return resolve();
    const unsubscribe = client.subscribe('status', (status) => {
      if (!isReached(status)) return;
      unsubscribe();
      resolve();
    });
  });
}

export function waitUntilSynced(client: SceneClient): Promise<void> {
  return waitForStatus(
    client,
    ({ pendingGestureCount, isOffline }) => pendingGestureCount === 0 && !isOffline,
  );
}

/** Resolves once the client has left the `loading` phase. */
export async function connectClient(
  userId: string,
  transport: Transport,
  sceneId: string,
): Promise<SceneClient> {
  const client = createSceneClient(createTestEnvironment(userId, transport), sceneId);
  await waitForStatus(client, ({ phase }) => phase !== 'loading');
  return client;
}
