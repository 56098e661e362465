import { scenes } from '@basswood/db';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { purgeDetachedFiles } from '../files/scene-files';
import type { Services } from '../services';

/** Marks the scene first, so that access ends at once however long the cascading delete takes. */
export async function deleteScene(context: ServerContext, sceneId: string): Promise<void> {
  await context.db.update(scenes).set({ deleted: true }).where(eq(scenes.id, sceneId));
  context.hub.closeDeletedScene(sceneId);
  await purgeDeletedScenes(context);
  await purgeDetachedFiles(context);
}

export async function purgeDeletedScenes({ db }: Services): Promise<void> {
  await db.delete(scenes).where(eq(scenes.deleted, true));
}
