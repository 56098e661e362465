import {
  clientCounters,
  files,
  memberships,
  notices,
  scenes,
  sceneSyncStates,
  users,
  type Database,
} from '@basswood/db';
import { and, eq, inArray, lte } from 'drizzle-orm';
import { RejectionError } from '../rejection-error';
import type { SceneRepository } from '../repository';
import { readLiveRows, readTombstones } from './read-rows';
import { writeCommit } from './write-commit';

/** The client shows one summary of them, so more would only lengthen the welcome. */
const MAX_WELCOME_NOTICES = 1000;

export function createPostgresRepository(db: Database, sceneId: string): SceneRepository {
  return {
    sceneId,
    readLiveRows: () => readLiveRows(db, sceneId),
    readTombstones: (refs) => readTombstones(db, sceneId, refs),
    writeCommit: (commit) => writeCommit(db, sceneId, commit),

    async readHead(userIds) {
      const rows = await db
        .select({ sequence: sceneSyncStates.sequence, userId: memberships.userId, role: memberships.role })
        .from(scenes)
        .leftJoin(sceneSyncStates, eq(sceneSyncStates.sceneId, scenes.id))
        .leftJoin(memberships, and(eq(memberships.sceneId, scenes.id), inArray(memberships.userId, userIds)))
        .where(and(eq(scenes.id, sceneId), eq(scenes.deleted, false)));
      if (rows.length === 0) throw new RejectionError('deleted');
      return {
        sequence: rows[0].sequence ?? 0,
        roles: new Map(rows.flatMap(({ userId, role }) => (userId && role ? [[userId, role]] : []))),
      };
    },

    async readCounter(clientId) {
      const [counter] = await db
        .select()
        .from(clientCounters)
        .where(and(eq(clientCounters.sceneId, sceneId), eq(clientCounters.clientId, clientId)));
      return counter;
    },

    async readNotices(userId) {
      const rows = await db
        .select({ text: notices.text })
        .from(notices)
        .where(and(eq(notices.sceneId, sceneId), eq(notices.userId, userId)))
        .orderBy(notices.id)
        .limit(MAX_WELCOME_NOTICES);
      return rows.map(({ text }) => text);
    },

    async deleteNotices(userId, throughSequence) {
      await db
        .delete(notices)
        .where(
          and(
            eq(notices.sceneId, sceneId),
            eq(notices.userId, userId),
            lte(notices.sequence, throughSequence),
          ),
        );
    },

    async readDisplayNames(userIds) {
      const rows = await db
        .select({ id: users.id, displayName: users.displayName })
        .from(users)
        .where(inArray(users.id, userIds));
      return new Map(rows.flatMap(({ id, displayName }) => (displayName ? [[id, displayName]] : [])));
    },

    async readStoragePaths() {
      const rows = await db
        .select({ storagePath: files.storagePath })
        .from(files)
        .where(and(eq(files.sceneId, sceneId), eq(files.kind, 'reference')));
      return new Set(rows.map(({ storagePath }) => storagePath));
    },
  };
}
