import { accountSchema } from '@basswood/core/accounts';
import { deleteAccount } from '../accounts/delete-account';
import { readAccount, updateAccount } from '../accounts/users';
import { linkIdentity, listLinkedProviderIds, verifyGrant } from '../auth/identities';
import { authorizationGrantSchema } from '../auth/identity-provider';
import { router, signedInProcedure } from '../trpc';

export const accountRouter = router({
  get: signedInProcedure.query(async ({ ctx }) => ({
    ...(await readAccount(ctx.db, ctx.caller.userId)),
    linkedProviderIds: await listLinkedProviderIds(ctx, ctx.caller.userId),
  })),

  update: signedInProcedure
    .input(accountSchema.pick({ displayName: true, defaultUnits: true }).partial())
    .mutation(async ({ ctx, input }) => {
      await updateAccount(ctx.db, ctx.caller.userId, input);
      return readAccount(ctx.db, ctx.caller.userId);
    }),

  linkProvider: signedInProcedure.input(authorizationGrantSchema).mutation(async ({ ctx, input }) => {
    await linkIdentity(ctx, ctx.caller.userId, await verifyGrant(ctx, input));
  }),

  delete: signedInProcedure.mutation(({ ctx }) => deleteAccount(ctx, ctx.caller.userId)),
});
