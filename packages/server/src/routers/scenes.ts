import { joinFormSchema, newSceneFormSchema, renameSceneFormSchema } from '@basswood/core/accounts';
import { idSchema } from '@basswood/core/records';
import { TRPCError } from '@trpc/server';
import { joinScene } from '../members/join-scene';
import { createScene } from '../scenes/create-scene';
import { deleteScene } from '../scenes/delete-scene';
import { listScenes } from '../scenes/list-scenes';
import { ownerProcedure, router, signedInProcedure } from '../trpc';

export const scenesRouter = router({
  list: signedInProcedure.query(({ ctx }) => listScenes(ctx.db, ctx.caller.userId)),

  create: signedInProcedure
    .input(newSceneFormSchema.extend({ id: idSchema, optionId: idSchema }))
    .mutation(async ({ ctx, input }) => {
      await createScene(ctx, ctx.caller.userId, input);
      return { id: input.id };
    }),

  rename: ownerProcedure.input(renameSceneFormSchema).mutation(async ({ ctx, input }) => {
    const result = await ctx.hub.applyServerEdits(input.sceneId, ctx.caller.userId, [
      { op: 'update', entity: 'scene', fields: { name: input.name } },
    ]);
    if (!result.ok) throw new TRPCError({ code: 'BAD_REQUEST', message: result.reason });
  }),

  delete: ownerProcedure.mutation(({ ctx, input }) => deleteScene(ctx, input.sceneId)),

  join: signedInProcedure
    .input(joinFormSchema)
    .mutation(async ({ ctx, input }) => ({ sceneId: await joinScene(ctx, ctx.caller.userId, input.code) })),
});
