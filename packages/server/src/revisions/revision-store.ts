import { revisionSchema, type Revision } from '@basswood/core/records';
import { revisions, users, type Database } from '@basswood/db';
import type { RevisionContents, RevisionSummary } from '@basswood/formats/revision';
import { TRPCError } from '@trpc/server';
import { and, desc, eq, inArray, max } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { storeSceneFile } from '../files/scene-files';
import { lockScene } from '../scenes/access';
import type { Member } from './plugin-keys';
import { encodeInChunks, listRevisionLines } from './revision-file';

export type RevisionRow = typeof revisions.$inferSelect;
type RevisionOrigin = Pick<RevisionRow, 'source' | 'title' | 'optionId' | 'baseOptionId'>;

export const revisionNumberSchema = z
  .int32('A revision is given by its number.')
  .positive('Revisions start at 1.');

/** Stores `contents` under the scene's next number, and tells everyone present. */
export async function recordRevision(
  context: ServerContext,
  { sceneId, userId }: Member,
  origin: RevisionOrigin,
  contents: RevisionContents,
): Promise<Revision> {
  const { db, hub, clock } = context;
  const chunks = encodeInChunks(listRevisionLines(contents));
  const { storagePath } = await storeSceneFile(context, { sceneId, userId, kind: 'revision', chunks });
  const [row] = await db.transaction(async (transaction) => {
    await lockScene(transaction, sceneId);
    const [last] = await transaction
      .select({ number: max(revisions.number) })
      .from(revisions)
      .where(eq(revisions.sceneId, sceneId));
    const number = (last.number ?? 0) + 1;
    return transaction
      .insert(revisions)
      .values({
        ...origin,
        sceneId,
        number,
        createdBy: userId,
        createdAt: clock.now(),
        payloadPath: storagePath,
      })
      .returning();
  });
  await hub.applyServerEdits(sceneId, userId, [
    { op: 'update', entity: 'scene', fields: { revision: row.number } },
  ]);
  const revision = revisionSchema.parse({ ...row, createdAt: row.createdAt.toISOString() });
  hub.announceRevision(revision);
  return revision;
}

/** Returns the newest first. */
export async function listRevisions(db: Database, sceneId: string): Promise<RevisionSummary[]> {
  const { number, source, title, createdAt } = revisions;
  const rows = await db
    .select({ number, source, title, createdAt, authorName: users.displayName })
    .from(revisions)
    .leftJoin(users, eq(users.id, revisions.createdBy))
    .where(eq(revisions.sceneId, sceneId))
    .orderBy(desc(number));
  return rows.map((row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    authorName: row.authorName ?? 'Deleted account',
  }));
}

/** Returns those of `numbers` that exist, newest first. */
export function findRevisions(db: Database, sceneId: string, numbers: number[]): Promise<RevisionRow[]> {
  return db
    .select()
    .from(revisions)
    .where(and(eq(revisions.sceneId, sceneId), inArray(revisions.number, numbers)))
    .orderBy(desc(revisions.number));
}

export async function requireRevision(db: Database, sceneId: string, number: number): Promise<RevisionRow> {
  const [row] = await findRevisions(db, sceneId, [number]);
  if (!row) throw new TRPCError({ code: 'NOT_FOUND', message: `This scene has no rev ${number}.` });
  return row;
}
