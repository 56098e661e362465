import { identities, type Executor } from '@basswood/db';
import { TRPCError } from '@trpc/server';
import { and, eq } from 'drizzle-orm';
import { findOrCreateUser } from '../accounts/users';
import type { RequestContext } from '../context';
import { limitFailures } from '../rate-limits';
import type { Services } from '../services';
import type { AuthorizationGrant, IdentityProvider } from './identity-provider';

export interface Identity {
  issuer: string;
  subject: string;
}

export interface ProviderSummary extends Pick<IdentityProvider, 'id' | 'label' | 'clientId'> {
  authorizationEndpoint: string;
  scopes: string[];
}

/** Omits a provider whose discovery document is unreachable. */
export async function listProviders({ identityProviders, logger }: Services): Promise<ProviderSummary[]> {
  const summaries = await Promise.all(
    identityProviders.map(async (provider) => {
      const { id, label, clientId } = provider;
      try {
        const authorizationEndpoint = await provider.getAuthorizationEndpoint();
        return { id, label, clientId, authorizationEndpoint, scopes: ['openid'] };
      } catch (error) {
        logger.error({ err: error, providerId: id }, 'OpenID Connect discovery failed');
        return null;
      }
    }),
  );
  return summaries.filter((summary) => summary !== null);
}

export async function verifyGrant(context: RequestContext, grant: AuthorizationGrant): Promise<Identity> {
  const provider = context.identityProviders.find(({ id }) => id === grant.providerId);
  if (!provider)
    throw new TRPCError({ code: 'BAD_REQUEST', message: 'This way of signing in is not available.' });

  const quota = { limiter: context.limiters.signInFailuresPerAddress, key: context.clientAddress };
  const subject = await limitFailures([quota], () =>
    provider.redeemGrant(grant).catch((error: unknown) => {
      context.logger.error({ err: error, providerId: provider.id }, 'OpenID Connect code exchange failed');
      throw new TRPCError({
        code: 'BAD_GATEWAY',
        message: `${provider.label} could not be reached. Try again.`,
      });
    }),
  );
  if (subject === null) {
    throw new TRPCError({
      code: 'BAD_REQUEST',
      message: `${provider.label} did not confirm who you are. Try again.`,
    });
  }
  return { issuer: provider.issuer, subject };
}

/** Returns the user id for `identity`. A new identity always gets a new account, whatever its e-mail address. */
export async function findOrCreateIdentityUser({ db, clock }: Services, identity: Identity): Promise<string> {
  const linkedUserId = await findLinkedUserId(db, identity);
  if (linkedUserId) return linkedUserId;
  return db.transaction(async (transaction) => {
    const userId = await findOrCreateUser(transaction, null, clock.now());
    await transaction.insert(identities).values({ ...identity, userId });
    return userId;
  });
}

export async function linkIdentity({ db }: Services, userId: string, identity: Identity): Promise<void> {
  await db
    .insert(identities)
    .values({ ...identity, userId })
    .onConflictDoNothing();
  if ((await findLinkedUserId(db, identity)) !== userId) {
    throw new TRPCError({ code: 'CONFLICT', message: 'That login belongs to another Basswood account.' });
  }
}

export async function listLinkedProviderIds(
  { db, identityProviders }: Services,
  userId: string,
): Promise<string[]> {
  const rows = await db
    .select({ issuer: identities.issuer })
    .from(identities)
    .where(eq(identities.userId, userId));
  const linkedIssuers = new Set(rows.map((row) => row.issuer));
  return identityProviders.filter(({ issuer }) => linkedIssuers.has(issuer)).map(({ id }) => id);
}

async function findLinkedUserId(
  executor: Executor,
  { issuer, subject }: Identity,
): Promise<string | undefined> {
  const [row] = await executor
    .select({ userId: identities.userId })
    .from(identities)
    .where(and(eq(identities.issuer, issuer), eq(identities.subject, subject)));
  return row?.userId;
}
