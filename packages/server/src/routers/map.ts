import { geoOriginSchema, idSchema } from '@basswood/core/records';
import { contextRadiusSchema } from '@basswood/core/site';
import { z } from 'zod';
import { clearMapContext, correctBuildingHeight, loadMapContext } from '../map/context-service';
import { listDistricts } from '../map/districts';
import { editorProcedure, router, signedInProcedure } from '../trpc';

export const mapRouter = router({
  listDistricts: signedInProcedure.query(({ ctx }) => listDistricts(ctx.db)),

  loadContext: editorProcedure
    .input(
      z.object({
        origin: geoOriginSchema,
        radius: contextRadiusSchema,
        isEmptyConfirmed: z.boolean().optional(),
      }),
    )
    .mutation(({ ctx, input }) => loadMapContext(ctx, { ...input, userId: ctx.caller.userId })),

  clearContext: editorProcedure.mutation(({ ctx, input }) =>
    clearMapContext(ctx, { ...input, userId: ctx.caller.userId }),
  ),

  correctHeight: editorProcedure
    .input(z.object({ volumeId: idSchema, height: z.number() }))
    .mutation(({ ctx, input }) => correctBuildingHeight(ctx, { ...input, userId: ctx.caller.userId })),
});
