import type { Scene } from '@basswood/core/records';
import { memberships, removedMembers, scenes, type Executor, type Transaction } from '@basswood/db';
import { TRPCError } from '@trpc/server';
import { and, eq, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { findSceneAccess, lockScene } from '../scenes/access';
import type { Services } from '../services';
import { replaceInviteCode } from './invite-codes';

type GrantableRole = Scene['defaultRole'];

export async function setDefaultRole(
  executor: Executor,
  sceneId: string,
  defaultRole: GrantableRole,
): Promise<void> {
  await executor.update(scenes).set({ defaultRole }).where(eq(scenes.id, sceneId));
}

export function setMemberRole(
  context: ServerContext,
  sceneId: string,
  userId: string,
  role: GrantableRole,
): Promise<void> {
  return changeMembership(context, sceneId, userId, async (transaction) => {
    await transaction.update(memberships).set({ role }).where(matchMembership(sceneId, userId));
  });
}

export function leaveScene(context: ServerContext, sceneId: string, userId: string): Promise<void> {
  return changeMembership(context, sceneId, userId, async (transaction) => {
    await transaction.delete(memberships).where(matchMembership(sceneId, userId));
  });
}

/** Blocks the account, and replaces the invite code so that the same person cannot return with another one. */
export function removeMember(context: ServerContext, sceneId: string, userId: string): Promise<void> {
  return changeMembership(context, sceneId, userId, async (transaction) => {
    await transaction.delete(memberships).where(matchMembership(sceneId, userId));
    await transaction.insert(removedMembers).values({ sceneId, userId, removedAt: context.clock.now() });
    await replaceInviteCode(transaction, sceneId);
  });
}

/** Restores a removed member, with the role for new joiners. */
export async function readmitMember({ db, clock }: Services, sceneId: string, userId: string): Promise<void> {
  await db.transaction(async (transaction) => {
    const scene = await lockScene(transaction, sceneId);
    const [removal] = await transaction
      .delete(removedMembers)
      .where(matchRemovedMember(sceneId, userId))
      .returning();
    if (!removal)
      throw new TRPCError({ code: 'NOT_FOUND', message: 'This person has not been removed from the scene.' });
    await transaction
      .insert(memberships)
      .values({ sceneId, userId, role: scene.defaultRole, joinedAt: clock.now() });
  });
}

export function matchRemovedMember(sceneId: string, userId: string): SQL | undefined {
  return and(eq(removedMembers.sceneId, sceneId), eq(removedMembers.userId, userId));
}

function matchMembership(sceneId: string, userId: string): SQL | undefined {
  return and(eq(memberships.sceneId, sceneId), eq(memberships.userId, userId));
}

/**
 * Runs `applyChange` for a member other than the owner, then updates their sockets. Gestures take the same
 * scene lock, so none commits under the old role once this has returned.
 */
async function changeMembership(
  { db, hub }: ServerContext,
  sceneId: string,
  userId: string,
  applyChange: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  await db.transaction(async (transaction) => {
    await lockScene(transaction, sceneId);
    const access = await findSceneAccess(transaction, sceneId, userId);
    if (access === 'removed')
      throw new TRPCError({ code: 'NOT_FOUND', message: 'This person is not a member of the scene.' });
    if (access === 'owner') {
      throw new TRPCError({
        code: 'BAD_REQUEST',
        message: 'The owner cannot leave the scene or take another role.',
      });
    }
    await applyChange(transaction);
  });
  await hub.refreshMember(sceneId, userId);
}
