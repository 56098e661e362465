import { randomUUID } from 'node:crypto';
import { idSchema } from '@basswood/core/records';
import { files, scenes, type Database, type Transaction } from '@basswood/db';
import { TRPCError } from '@trpc/server';
import { eq, isNull } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { consumeQuota } from '../rate-limits';
import { lockScene, requireRole, type SceneRow } from '../scenes/access';
import type { Services } from '../services';
import type { ByteChunks } from './file-store';
import { assertFileSize, validateThumbnail, type FileKind } from './upload-validation';

export interface Upload {
  sceneId: string;
  userId: string;
  kind: FileKind;
  chunks: ByteChunks | Iterable<Uint8Array>;
}

export interface StoredFile {
  storagePath: string;
  kind: FileKind;
  sizeBytes: number;
}

/** Streams an editor's upload into the file store. A thumbnail replaces the scene's previous one. */
export async function storeSceneFile(context: ServerContext, upload: Upload): Promise<StoredFile> {
  const { db, clock } = context;
  const { sceneId, userId, kind } = upload;
  await requireRole(db, sceneId, userId, 'editor');

  // The row precedes the bytes, so that bytes left by a crash are still purged with their scene.
  const storagePath = randomUUID();
  await db.insert(files).values({ storagePath, sceneId, kind, sizeBytes: 0, createdAt: clock.now() });

  let sizeBytes: number;
  try {
    sizeBytes = await writeUpload(context, storagePath, upload);
    await db.transaction(async (transaction) => {
      const scene = await lockScene(transaction, sceneId);
      // The role can change during a slow upload.
      await requireRole(transaction, sceneId, userId, 'editor');
      await transaction.update(files).set({ sizeBytes }).where(eq(files.storagePath, storagePath));
      if (kind === 'thumbnail') await replaceThumbnail(transaction, scene, storagePath);
    });
  } catch (error) {
    await deleteStoredFile(context, storagePath);
    throw error;
  }
  await purgeDetachedFiles(context);
  return { storagePath, kind, sizeBytes };
}

/** Returns the file at `storagePath` if `userId` is a member of its scene. */
export async function requireSceneFile(
  db: Database,
  storagePath: string,
  userId: string,
): Promise<StoredFile> {
  const isWellFormed = idSchema.safeParse(storagePath).success;
  const [file] = isWellFormed ? await db.select().from(files).where(eq(files.storagePath, storagePath)) : [];
  if (!file?.sceneId) throw new TRPCError({ code: 'NOT_FOUND', message: 'File not found.' });
  await requireRole(db, file.sceneId, userId, 'viewer');
  return file;
}

/** Deletes replaced thumbnails and the files of deleted scenes. A failure is left for the next call. */
export async function purgeDetachedFiles(services: Services): Promise<void> {
  const detachedFiles = await services.db.select().from(files).where(isNull(files.sceneId));
  for (const { storagePath } of detachedFiles) {
    try {
      await deleteStoredFile(services, storagePath);
    } catch (error) {
      services.logger.error({ err: error, storagePath }, 'Failed to delete a detached file');
    }
  }
}

/** Returns the number of bytes written. */
async function writeUpload(
  { fileStore, limiters }: ServerContext,
  storagePath: string,
  { userId, kind, chunks }: Upload,
): Promise<number> {
  const quota = { limiter: limiters.uploadBytesPerAccount, key: userId };
  let sizeBytes = 0;

  async function* countBytes(): ByteChunks {
    for await (const chunk of chunks) {
      sizeBytes += chunk.length;
      assertFileSize(kind, sizeBytes);
      await consumeQuota(quota, chunk.length);
      yield chunk;
    }
    if (sizeBytes === 0) throw new TRPCError({ code: 'BAD_REQUEST', message: 'This file is empty.' });
  }

  await fileStore.writeFile(
    storagePath,
    kind === 'thumbnail' ? validateThumbnail(countBytes()) : countBytes(),
  );
  return sizeBytes;
}

async function replaceThumbnail(
  transaction: Transaction,
  scene: SceneRow,
  thumbnailPath: string,
): Promise<void> {
  await transaction.update(scenes).set({ thumbnailPath }).where(eq(scenes.id, scene.id));
  if (scene.thumbnailPath) {
    await transaction.update(files).set({ sceneId: null }).where(eq(files.storagePath, scene.thumbnailPath));
  }
}

export async function deleteStoredFile({ db, fileStore }: Services, storagePath: string): Promise<void> {
  await fileStore.deleteFile(storagePath);
  await db.delete(files).where(eq(files.storagePath, storagePath));
}
