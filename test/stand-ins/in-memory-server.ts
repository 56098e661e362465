import type { Role } from '@basswood/core/records';
import type { Row } from '@basswood/sync/merge';
import { getRecordKey, type Scheduler } from '@basswood/sync/protocol';
import { RejectionError } from '../../packages/server/src/realtime/rejection-error';
import type {
  ClientCounter,
  Commit,
  SceneRepository,
  StoredNotice,
} from '../../packages/server/src/realtime/repository';
import { createHub } from '../../packages/server/src/realtime/scene-hub';
import type { SceneHub } from '../../packages/server/src/realtime/types';
import { createFirstRows } from './first-rows';

export interface StoredScene {
  sequence: number;
  rows: Map<string, Row>;
  roles: Map<string, Role>;
  counters: Map<string, ClientCounter>;
  notices: (StoredNotice & { sequence: number })[];
  storagePaths: Set<string>;
}

function createRepository(server: InMemoryServer, sceneId: string): SceneRepository {
  const getScene = () => server.getScene(sceneId);
  return {
    sceneId,
    async readHead(userIds) {
      const { sequence, roles } = getScene();
      return { sequence, roles: new Map([...roles].filter(([userId]) => userIds.includes(userId))) };
    },
    readLiveRows: async () => [...getScene().rows.values()].filter((row) => !row.isDeleted),
    readTombstones: async (refs) =>
      refs.flatMap((ref) => getScene().rows.get(getRecordKey(ref)) ?? []).filter((row) => row.isDeleted),
    readCounter: async (clientId) => getScene().counters.get(clientId),
    readNotices: async (userId) =>
      getScene().notices.flatMap((notice) => (notice.userId === userId ? notice.text : [])),
    readDisplayNames: async (userIds) => new Map(userIds.map((userId) => [userId, userId])),
    readStoragePaths: async () => getScene().storagePaths,
    async writeCommit(commit) {
      server.beforeCommit(commit);
      const { sequence, roles, rows, counters, notices } = commit;
      const scene = getScene();
      const hasCurrentRoles = [...roles].every(([userId, role]) => scene.roles.get(userId) === role);
      if (sequence !== scene.sequence + 1 || !hasCurrentRoles) return false;
      scene.sequence = sequence;
      for (const row of rows) scene.rows.set(getRecordKey(row), row);
      for (const counter of counters) scene.counters.set(counter.clientId, counter);
      for (const notice of notices) scene.notices.push({ ...notice, sequence });
      return true;
    },
    async deleteNotices(userId, throughSequence) {
      const scene = getScene();
      scene.notices = scene.notices.filter(
        (notice) => notice.userId !== userId || notice.sequence > throughSequence,
      );
    },
  };
}

/** The real hub and merge rule over maps instead of PostgreSQL. A user's id is also their display name. */
export class InMemoryServer {
  readonly scenes = new Map<string, StoredScene>();
  /** Runs before each write. A test throws here to simulate a database error. */
  beforeCommit = (_commit: Commit) => {};
  readonly errors: unknown[] = [];
  readonly hub: SceneHub;

  constructor(scheduler: Scheduler) {
    this.hub = createHub({
      openRepository: (sceneId) => createRepository(this, sceneId),
      scheduler,
      reportError: (error) => this.errors.push(error),
    });
  }

  getScene(sceneId: string): StoredScene {
    const scene = this.scenes.get(sceneId);
    if (!scene) throw new RejectionError('deleted');
    return scene;
  }

  createScene(sceneId: string, ownerId: string, optionId: string): void {
    this.scenes.set(sceneId, {
      sequence: 0,
      rows: new Map(createFirstRows(sceneId, ownerId, optionId).map((row) => [getRecordKey(row), row])),
      roles: new Map([[ownerId, 'owner']]),
      counters: new Map(),
      notices: [],
      storagePaths: new Set(),
    });
  }

  /** A null `role` removes the member. */
  async setRole(sceneId: string, userId: string, role: Role | null): Promise<void> {
    const { roles } = this.getScene(sceneId);
    if (role) roles.set(userId, role);
    else roles.delete(userId);
    await this.hub.refreshMember(sceneId, userId);
  }

  deleteScene(sceneId: string): void {
    this.scenes.delete(sceneId);
    this.hub.closeDeletedScene(sceneId);
  }
}
