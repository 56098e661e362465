import { randomUUID } from 'node:crypto';
import { files } from '@basswood/db';
import { systemClock } from '@basswood/server';
import type { Transport } from '@basswood/sync/client';
import { createScheduler } from '../../../packages/server/src/realtime/scheduler';
import type { SceneHub } from '../../../packages/server/src/realtime/types';
import { InMemoryServer } from '../../stand-ins/in-memory-server';
import { RealtimeEmitter } from '../../stand-ins/realtime-emitter';
import { startTestServer, type TestUser } from '../../support/server';
import { createNodeTransport } from '../../support/sync-client';

/** What the contract tests need from the real server and from its stand-in. */
export interface Backend {
  hub: SceneHub;
  getUser(name: string): Promise<{ userId: string; transport: Transport }>;
  createScene(ownerName: string): Promise<{ sceneId: string; optionId: string }>;
  addMember(sceneId: string, userId: string, role: 'editor' | 'viewer'): Promise<void>;
  /** Returns the new file's storage path. */
  addFile(sceneId: string): Promise<string>;
  stop(): Promise<void>;
}

export async function startPostgresBackend(): Promise<Backend> {
  const server = await startTestServer();
  const users = new Map<string, TestUser>();

  async function getUser(name: string) {
    if (!users.has(name)) users.set(name, await server.signIn(`${name.toLowerCase()}@example.com`, name));
    const { userId, token } = users.get(name);
    return { userId, transport: createNodeTransport(server.url, token) };
  }

  return {
    hub: server.context.hub,
    getUser,
    async createScene(ownerName) {
      const { sceneId, optionIds } = await server.seedScene(await getUser(ownerName), {
        name: 'Linden Yard',
      });
      return { sceneId, optionId: optionIds[0] };
    },
    addMember: (sceneId, userId, role) => server.addMember(sceneId, { userId }, role),
    async addFile(sceneId) {
      const storagePath = randomUUID();
      await server.context.db
        .insert(files)
        .values({ storagePath, sceneId, kind: 'reference', sizeBytes: 10, createdAt: new Date() });
      return storagePath;
    },
    stop: () => server.stop(),
  };
}

export async function startInMemoryBackend(): Promise<Backend> {
  const scheduler = createScheduler(systemClock);
  const server = new InMemoryServer(scheduler);
  return {
    hub: server.hub,
    getUser: async (userId) => ({ userId, transport: new RealtimeEmitter(server.hub, scheduler, userId) }),
    async createScene(ownerName) {
      const ids = { sceneId: randomUUID(), optionId: randomUUID() };
      server.createScene(ids.sceneId, ownerName, ids.optionId);
      return ids;
    },
    addMember: (sceneId, userId, role) => server.setRole(sceneId, userId, role),
    async addFile(sceneId) {
      const storagePath = randomUUID();
      server.getScene(sceneId).storagePaths.add(storagePath);
      return storagePath;
    },
    stop: () => server.hub.disconnectAll(),
  };
}
