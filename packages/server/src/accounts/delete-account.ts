import { scenes, signIns, users } from '@basswood/db';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { purgeDetachedFiles } from '../files/scene-files';

/** Deletes the user with their scenes, files, memberships and sign-ins. Their work in others' scenes stays. */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  const { deletedScenes, revokedSignIns } = await context.db.transaction(async (transaction) => {
    const deletedScenes = await transaction
      .delete(scenes)
      .where(eq(scenes.ownerId, userId))
      .returning({ id: scenes.id });
    const revokedSignIns = await transaction
      .delete(signIns)
      .where(eq(signIns.userId, userId))
      .returning({ id: signIns.id });
    await transaction.delete(users).where(eq(users.id, userId));
    return { deletedScenes, revokedSignIns };
  });
  for (const signIn of revokedSignIns) context.hub.disconnectSignIn(signIn.id);
  for (const scene of deletedScenes) context.hub.closeDeletedScene(scene.id);
  await purgeDetachedFiles(context);
}
