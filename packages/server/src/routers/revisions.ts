import { idSchema, nameSchema } from '@basswood/core/records';
import { z } from 'zod';
import type { Caller } from '../auth/sign-ins';
import { publishOption } from '../revisions/create-revision';
import { createPluginKey, listPluginKeys, revokePluginKey, type Member } from '../revisions/plugin-keys';
import { pullRevision } from '../revisions/pull-revision';
import { listRevisions, revisionNumberSchema } from '../revisions/revision-store';
import { editorProcedure, router, viewerProcedure } from '../trpc';

function getMember({ caller }: { caller: Caller }, { sceneId }: { sceneId: string }): Member {
  return { sceneId, userId: caller.userId };
}

export const revisionsRouter = router({
  list: viewerProcedure.query(({ ctx, input }) => listRevisions(ctx.db, input.sceneId)),

  publish: editorProcedure
    .input(z.object({ optionId: idSchema }))
    .mutation(({ ctx, input }) => publishOption(ctx, getMember(ctx, input), input.optionId)),

  pull: editorProcedure
    .input(z.object({ number: revisionNumberSchema }))
    .mutation(({ ctx, input }) => pullRevision(ctx, getMember(ctx, input), input.number)),

  listKeys: viewerProcedure.query(({ ctx, input }) =>
    listPluginKeys(ctx.db, getMember(ctx, input), ctx.role),
  ),

  createKey: viewerProcedure
    .input(z.object({ name: nameSchema }))
    .mutation(({ ctx, input }) => createPluginKey(ctx, getMember(ctx, input), input.name)),

  revokeKey: viewerProcedure
    .input(z.object({ keyId: idSchema }))
    .mutation(({ ctx, input }) => revokePluginKey(ctx.db, getMember(ctx, input), ctx.role, input.keyId)),
});
