import {
  clientCounters,
  files,
  memberships,
  notices,
  scenes,
  sceneSyncStates,
  users,
  type Database,
  type Transaction,
} from '@basswood/db';
import { and, eq, inArray, lte } from 'drizzle-orm';
import { RejectionError } from '../rejection-error';
import type { SceneRepository, SceneTransaction } from '../repository';
import { readLiveRows, readTombstones } from './read-rows';
import { writeCommit } from './write-commit';

/** The client shows one summary of them, so more would only lengthen the welcome. */
const MAX_WELCOME_NOTICES = 1000;

async function lockScene(
  transaction: Transaction,
  sceneId: string,
  userIds: string[],
): Promise<Pick<SceneTransaction, 'sequence' | 'roles'>> {
  const isLiveScene = and(eq(scenes.id, sceneId), eq(scenes.deleted, false));
  await transaction.select({ id: scenes.id }).from(scenes).where(isLiveScene).for('no key update');
  // A second statement, because a statement that waits for a lock still reads other tables as of its start.
  const rows = await transaction
    .select({ sequence: sceneSyncStates.sequence, userId: memberships.userId, role: memberships.role })
    .from(scenes)
    .leftJoin(sceneSyncStates, eq(sceneSyncStates.sceneId, scenes.id))
    .leftJoin(memberships, and(eq(memberships.sceneId, scenes.id), inArray(memberships.userId, userIds)))
    .where(isLiveScene);
  if (rows.length === 0) throw new RejectionError('deleted');
  return {
    sequence: rows[0].sequence ?? 0,
    roles: new Map(rows.flatMap(({ userId, role }) => (userId && role ? [[userId, role]] : []))),
  };
}

function createQueries(
  transaction: Transaction,
  sceneId: string,
): Omit<SceneTransaction, 'sequence' | 'roles'> {
  return {
    readLiveRows: () => readLiveRows(transaction, sceneId),
    readTombstones: (refs) => readTombstones(transaction, sceneId, refs),
    writeCommit: (commit) => writeCommit(transaction, sceneId, commit),

    async readCounter(clientId) {
      const [counter] = await transaction
        .select()
        .from(clientCounters)
        .where(and(eq(clientCounters.sceneId, sceneId), eq(clientCounters.clientId, clientId)));
      return counter;
    },

    async readNotices(userId) {
      const rows = await transaction
        .select({ text: notices.text })
        .from(notices)
        .where(and(eq(notices.sceneId, sceneId), eq(notices.userId, userId)))
        .orderBy(notices.id)
        .limit(MAX_WELCOME_NOTICES);
      return rows.map(({ text }) => text);
    },

    async readDisplayNames(userIds) {
      const rows = await transaction
        .select({ id: users.id, displayName: users.displayName })
        .from(users)
        .where(inArray(users.id, userIds));
      return new Map(rows.flatMap(({ id, displayName }) => (displayName ? [[id, displayName]] : [])));
    },

    async readStoragePaths() {
      const rows = await transaction
        .select({ storagePath: files.storagePath })
        .from(files)
        .where(and(eq(files.sceneId, sceneId), eq(files.kind, 'reference')));
      return new Set(rows.map(({ storagePath }) => storagePath));
    },
  };
}

export function createPostgresRepository(db: Database): SceneRepository {
  return {
    runTransaction: (sceneId, userIds, run) =>
      db.transaction(async (transaction) =>
        run({ ...(await lockScene(transaction, sceneId, userIds)), ...createQueries(transaction, sceneId) }),
      ),

    async deleteNotices(sceneId, userId, throughSequence) {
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
  };
}
