import { LIMITS } from '@basswood/core/records';
import { memberships, removedMembers, scenes } from '@basswood/db';
import { TRPCError } from '@trpc/server';
import { and, eq } from 'drizzle-orm';
import type { RequestContext, ServerContext } from '../context';
import { limitFailures } from '../rate-limits';
import { matchRemovedMember } from './memberships';

/** Returns the id of the scene with `inviteCode`. An existing member keeps their role. */
export async function joinScene(
  context: RequestContext,
  userId: string,
  inviteCode: string,
): Promise<string> {
  const { limiters, clientAddress } = context;
  const quotas = [
    { limiter: limiters.joinFailuresPerAccount, key: userId },
    { limiter: limiters.joinFailuresPerAddress, key: clientAddress },
    { limiter: limiters.joinFailuresOverall, key: 'overall' },
  ];
  const sceneId = await limitFailures(quotas, () => addMemberByCode(context, userId, inviteCode));
  if (!sceneId) throw new TRPCError({ code: 'NOT_FOUND', message: 'Code not found' });
  return sceneId;
}

function addMemberByCode(
  { db, hub, clock }: ServerContext,
  userId: string,
  inviteCode: string,
): Promise<string | null> {
  return db.transaction(async (transaction) => {
    // The lock orders this join against a removal, which replaces the code.
    const [scene] = await transaction
      .select({ id: scenes.id, defaultRole: scenes.defaultRole })
      .from(scenes)
      .where(and(eq(scenes.inviteCode, inviteCode), eq(scenes.deleted, false)))
      .for('share');
    if (!scene) return null;

    if ((await transaction.$count(removedMembers, matchRemovedMember(scene.id, userId))) > 0) {
      throw new TRPCError({
        code: 'FORBIDDEN',
        message: 'You were removed from this scene. Ask its owner to let you back in.',
      });
    }
    const otherParticipants = hub
      .listParticipants(scene.id)
      .filter((participant) => participant.userId !== userId);
    if (otherParticipants.length >= LIMITS.maxParticipants) {
      throw new TRPCError({ code: 'CONFLICT', message: `Scene full (${LIMITS.maxParticipants})` });
    }
    await transaction
      .insert(memberships)
      .values({ sceneId: scene.id, userId, role: scene.defaultRole, joinedAt: clock.now() })
      .onConflictDoNothing();
    return scene.id;
  });
}
