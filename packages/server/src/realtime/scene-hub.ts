import { HEARTBEAT_INTERVAL_MS, type CancelTimer } from '@basswood/sync/protocol';
import { RejectionError } from './rejection-error';
import type { HubServices } from './repository';
import { SceneRoom } from './scene-room';
import type { SceneHub } from './types';

/** An unused scene stays in memory this long, so that a reload or an HTTP drain finds it loaded. */
const ROOM_IDLE_TIMEOUT_MS = 30_000;

export function createHub(services: HubServices): SceneHub {
  const entries = new Map<string, { room: SceneRoom; idleMs: number }>();
  let cancelHeartbeat: CancelTimer | null = null;

  function scheduleHeartbeat(): void {
    cancelHeartbeat ??= services.scheduler.startTimer(runHeartbeat, HEARTBEAT_INTERVAL_MS);
  }

  function runHeartbeat(): void {
    cancelHeartbeat = null;
    for (const [sceneId, entry] of entries) {
      entry.room.sendHeartbeats();
      entry.idleMs = entry.room.isIdle() ? entry.idleMs + HEARTBEAT_INTERVAL_MS : 0;
      if (entry.idleMs >= ROOM_IDLE_TIMEOUT_MS) entries.delete(sceneId);
    }
    if (entries.size > 0) scheduleHeartbeat();
  }

  function findRoom(sceneId: string): SceneRoom | undefined {
    return entries.get(sceneId)?.room;
  }

  function openRoom(sceneId: string): SceneRoom {
    const room = findRoom(sceneId) ?? new SceneRoom(sceneId, services);
    entries.set(sceneId, { room, idleMs: 0 });
    scheduleHeartbeat();
    return room;
  }

  return {
    acceptSocket: (socket, identity) => openRoom(identity.sceneId).acceptSocket(socket, identity),
    submitGestures: (sceneId, userId, gestures) => openRoom(sceneId).writer.submitGestures(userId, gestures),
    applyServerEdits: (sceneId, userId, edits) => openRoom(sceneId).writer.applyServerEdits(userId, edits),
    listParticipants: (sceneId) => findRoom(sceneId)?.participants.listPresences() ?? [],

    readSnapshot: (sceneId, userId) =>
      openRoom(sceneId).writer.readScene([userId], async (cache) => {
        const role = cache.roles.get(userId);
        if (!role) throw new RejectionError('removed');
        const records = (await cache.loadState()).listRecords();
        return { sequence: cache.sequence, role, serverTime: services.scheduler.now(), records };
      }),

    readDocument: (sceneId) =>
      openRoom(sceneId).writer.readScene([], async (cache) => {
        const liveDocument = (await cache.loadState()).contents.createDocument();
        return {
          ...liveDocument,
          options: new Map(liveDocument.options),
          volumes: new Map(liveDocument.volumes),
          strokes: new Map(liveDocument.strokes),
          references: new Map(liveDocument.references),
        };
      }),

    announceRevision(revision) {
      findRoom(revision.sceneId)?.participants.broadcastMessage({ type: 'revision', revision });
    },

    async refreshMember(sceneId, userId) {
      await findRoom(sceneId)?.refreshMember(userId);
    },

    disconnectSignIn(signInId) {
      for (const { room } of entries.values()) {
        room.closeConnections('unauthorized', (identity) => identity.signInId === signInId);
      }
    },

    closeDeletedScene(sceneId) {
      findRoom(sceneId)?.closeConnections('deleted');
      entries.delete(sceneId);
    },

    async disconnectAll() {
      const rooms = Array.from(entries.values(), ({ room }) => room);
      entries.clear();
      cancelHeartbeat?.();
      cancelHeartbeat = null;
      for (const room of rooms) room.closeConnections('unavailable');
      await Promise.all(rooms.map((room) => room.writer.waitUntilIdle()));
    },
  };
}
