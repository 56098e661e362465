import { randomUUID } from 'node:crypto';
import { signIns } from '@basswood/db';
import { TRPCError } from '@trpc/server';
import { and, eq, gt, lte } from 'drizzle-orm';
import { sign, verify } from 'hono/jwt';
import type { ServerContext } from '../context';
import type { Services } from '../services';

const TOKEN_ALGORITHM = 'HS256';
const SIGN_IN_LIFETIME_MS = 90 * 24 * 60 * 60 * 1000;

export interface Caller {
  signInId: string;
  userId: string;
}

/** Records a sign-in for `userId` and returns its JWT. */
export async function createSignIn({ db, clock, tokenSecret }: Services, userId: string): Promise<string> {
  const id = randomUUID();
  const createdAt = clock.now();
  const expiresAt = new Date(createdAt.getTime() + SIGN_IN_LIFETIME_MS);
  await db.insert(signIns).values({ id, userId, createdAt, expiresAt });
  const claims = { sub: userId, sid: id, exp: Math.floor(expiresAt.getTime() / 1000) };
  return sign(claims, tokenSecret, TOKEN_ALGORITHM);
}

/** Returns null if `token` is malformed, forged, expired or revoked. A database failure rejects. */
export async function authenticateToken(
  { db, clock, tokenSecret }: Services,
  token: string,
): Promise<Caller | null> {
  // Expiry is checked against the row and `clock`; the `exp` claim is for the device.
  const claims = await verify(token, tokenSecret, { alg: TOKEN_ALGORITHM, exp: false }).catch(() => null);
  if (typeof claims?.sid !== 'string') return null;
  const [caller] = await db
    .select({ signInId: signIns.id, userId: signIns.userId })
    .from(signIns)
    .where(and(eq(signIns.id, claims.sid), gt(signIns.expiresAt, clock.now())));
  return caller ?? null;
}

export async function requireSignIn(services: Services, token: string | undefined): Promise<Caller> {
  const caller = token ? await authenticateToken(services, token) : null;
  if (!caller) throw new TRPCError({ code: 'UNAUTHORIZED', message: 'Sign in to continue.' });
  return caller;
}

export function readBearerToken(authorizationHeader: string | undefined): string | undefined {
  return authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
}

export async function revokeSignIn({ db, hub }: ServerContext, signInId: string): Promise<void> {
  await db.delete(signIns).where(eq(signIns.id, signInId));
  hub.disconnectSignIn(signInId);
}

export async function purgeExpiredSignIns({ db, clock }: Services): Promise<void> {
  await db.delete(signIns).where(lte(signIns.expiresAt, clock.now()));
}
