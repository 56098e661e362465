import { idSchema, type Role } from '@basswood/core/records';
import { initTRPC } from '@trpc/server';
import { z } from 'zod';
import { requireSignIn } from './auth/sign-ins';
import type { RequestContext } from './context';
import { getPublicMessage } from './errors';
import { requireRole } from './scenes/access';

const trpc = initTRPC.context<RequestContext>().create({
  // Otherwise tRPC sends stack traces unless NODE_ENV is "production".
  isDev: false,
  errorFormatter: ({ shape, error }) => ({ ...shape, message: getPublicMessage(error) }),
});

export const router = trpc.router;
export const anonymousProcedure = trpc.procedure;

export const signedInProcedure = trpc.procedure.use(async ({ ctx, next }) =>
  next({ ctx: { caller: await requireSignIn(ctx, ctx.bearerToken) } }),
);

function createSceneProcedure(minimumRole: Role) {
  return signedInProcedure.input(z.object({ sceneId: idSchema })).use(async ({ ctx, input, next }) => {
    const role = await requireRole(ctx.db, input.sceneId, ctx.caller.userId, minimumRole);
    return next({ ctx: { role } });
  });
}

/** Each takes `sceneId`, and requires at least the named role in that scene. */
export const viewerProcedure = createSceneProcedure('viewer');
export const editorProcedure = createSceneProcedure('editor');
export const ownerProcedure = createSceneProcedure('owner');
