import { canEditScene, type Role } from '@basswood/core/records';
import { memberships, scenes, type Executor, type Transaction } from '@basswood/db';
import { TRPCError } from '@trpc/server';
import { and, eq } from 'drizzle-orm';

/** `removed` covers anyone without a membership, and `deleted` any unknown scene id. */
export type SceneAccess = Role | 'removed' | 'deleted';
export type SceneRow = typeof scenes.$inferSelect;

export async function findSceneAccess(
  executor: Executor,
  sceneId: string,
  userId: string,
): Promise<SceneAccess> {
  const [row] = await executor
    .select({ role: memberships.role })
    .from(scenes)
    .leftJoin(memberships, and(eq(memberships.sceneId, scenes.id), eq(memberships.userId, userId)))
    .where(and(eq(scenes.id, sceneId), eq(scenes.deleted, false)));
  if (!row) return 'deleted';
  return row.role ?? 'removed';
}

/** Returns the role of `userId`. Throws NOT_FOUND for a deleted scene, and FORBIDDEN below `minimumRole`. */
export async function requireRole(
  executor: Executor,
  sceneId: string,
  userId: string,
  minimumRole: Role,
): Promise<Role> {
  const access = await findSceneAccess(executor, sceneId, userId);
  if (access === 'deleted') throw createSceneDeletedError();
  if (access === 'removed')
    throw new TRPCError({ code: 'FORBIDDEN', message: 'You are not a member of this scene.' });
  if (minimumRole === 'owner' && access !== 'owner') {
    throw new TRPCError({ code: 'FORBIDDEN', message: 'Only the owner of the scene can do this.' });
  }
  if (minimumRole === 'editor' && !canEditScene(access)) {
    throw new TRPCError({ code: 'FORBIDDEN', message: 'Viewers cannot edit this scene.' });
  }
  return access;
}

/** Locks the scene's row until `transaction` ends. Throws NOT_FOUND for a deleted scene. */
export async function lockScene(transaction: Transaction, sceneId: string): Promise<SceneRow> {
  const [scene] = await transaction
    .select()
    .from(scenes)
    .where(and(eq(scenes.id, sceneId), eq(scenes.deleted, false)))
    .for('no key update');
  if (!scene) throw createSceneDeletedError();
  return scene;
}

export function createSceneDeletedError(): TRPCError {
  return new TRPCError({ code: 'NOT_FOUND', message: 'This scene has been deleted.' });
}
