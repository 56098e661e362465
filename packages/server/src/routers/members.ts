import { idSchema, sceneSchema } from '@basswood/core/records';
import { z } from 'zod';
import { replaceInviteCode } from '../members/invite-codes';
import { readSharing } from '../members/list-members';
import {
  leaveScene,
  readmitMember,
  removeMember,
  setDefaultRole,
  setMemberRole,
} from '../members/memberships';
import { ownerProcedure, router, viewerProcedure } from '../trpc';

const memberInputSchema = z.object({ userId: idSchema });
const roleInputSchema = z.object({ role: sceneSchema.shape.defaultRole });

export const membersRouter = router({
  list: viewerProcedure.query(({ ctx, input }) => readSharing(ctx.db, input.sceneId, ctx.role)),

  leave: viewerProcedure.mutation(({ ctx, input }) => leaveScene(ctx, input.sceneId, ctx.caller.userId)),

  setRole: ownerProcedure
    .input(memberInputSchema.extend(roleInputSchema.shape))
    .mutation(({ ctx, input }) => setMemberRole(ctx, input.sceneId, input.userId, input.role)),

  remove: ownerProcedure
    .input(memberInputSchema)
    .mutation(({ ctx, input }) => removeMember(ctx, input.sceneId, input.userId)),

  readmit: ownerProcedure
    .input(memberInputSchema)
    .mutation(({ ctx, input }) => readmitMember(ctx, input.sceneId, input.userId)),

  setDefaultRole: ownerProcedure
    .input(roleInputSchema)
    .mutation(({ ctx, input }) => setDefaultRole(ctx.db, input.sceneId, input.role)),

  replaceInviteCode: ownerProcedure.mutation(async ({ ctx, input }) => ({
    inviteCode: await replaceInviteCode(ctx.db, input.sceneId),
  })),
});
