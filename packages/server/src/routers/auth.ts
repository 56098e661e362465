import { codeFormSchema, emailFormSchema, type Account } from '@basswood/core/accounts';
import { findOrCreateUser, readAccount } from '../accounts/users';
import { sendEmailCode, verifyEmailCode } from '../auth/email-codes';
import { findOrCreateIdentityUser, listProviders, verifyGrant } from '../auth/identities';
import { authorizationGrantSchema } from '../auth/identity-provider';
import { createSignIn, revokeSignIn } from '../auth/sign-ins';
import type { Services } from '../services';
import { anonymousProcedure, router, signedInProcedure } from '../trpc';

async function signInUser(services: Services, userId: string): Promise<{ token: string; account: Account }> {
  return { token: await createSignIn(services, userId), account: await readAccount(services.db, userId) };
}

export const authRouter = router({
  requestCode: anonymousProcedure
    .input(emailFormSchema)
    .mutation(({ ctx, input }) => sendEmailCode(ctx, input.email)),

  verifyCode: anonymousProcedure
    .input(emailFormSchema.extend(codeFormSchema.shape))
    .mutation(async ({ ctx, input }) => {
      await verifyEmailCode(ctx, input.email, input.code);
      return signInUser(ctx, await findOrCreateUser(ctx.db, input.email, ctx.clock.now()));
    }),

  providers: anonymousProcedure.query(({ ctx }) => listProviders(ctx)),

  signInWithProvider: anonymousProcedure.input(authorizationGrantSchema).mutation(async ({ ctx, input }) => {
    const identity = await verifyGrant(ctx, input);
    return signInUser(ctx, await findOrCreateIdentityUser(ctx, identity));
  }),

  signOut: signedInProcedure.mutation(({ ctx }) => revokeSignIn(ctx, ctx.caller.signInId)),
});
