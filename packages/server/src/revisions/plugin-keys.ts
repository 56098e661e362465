import { createHash, randomBytes, randomUUID } from 'node:crypto';
import type { Role } from '@basswood/core/records';
import { pluginKeys, users, type Database } from '@basswood/db';
import { TRPCError } from '@trpc/server';
import { and, eq, type SQL } from 'drizzle-orm';
import { lockScene } from '../scenes/access';
import type { Services } from '../services';

const MAX_KEYS_PER_MEMBER = 20;

export interface Member {
  sceneId: string;
  userId: string;
}

export interface PluginKeySummary {
  id: string;
  name: string;
  holderName: string;
  lastUsedAt: string | null;
}

/** A secret has 256 random bits, so it needs no salt or slow hash. */
function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}

function matchOwnKeys({ sceneId, userId }: Member): SQL | undefined {
  return and(eq(pluginKeys.sceneId, sceneId), eq(pluginKeys.userId, userId));
}

function matchManagedKeys(member: Member, role: Role): SQL | undefined {
  return role === 'owner' ? eq(pluginKeys.sceneId, member.sceneId) : matchOwnKeys(member);
}

/** Only a hash of the returned secret is stored. */
export async function createPluginKey(
  { db, clock }: Services,
  member: Member,
  name: string,
): Promise<{ id: string; secret: string }> {
  const id = randomUUID();
  const secret = randomBytes(32).toString('hex');
  await db.transaction(async (transaction) => {
    await lockScene(transaction, member.sceneId);
    if ((await transaction.$count(pluginKeys, matchOwnKeys(member))) >= MAX_KEYS_PER_MEMBER) {
      throw new TRPCError({
        code: 'CONFLICT',
        message: `You can have ${MAX_KEYS_PER_MEMBER} keys for a scene. Revoke one first.`,
      });
    }
    await transaction
      .insert(pluginKeys)
      .values({ ...member, id, name, secretHash: hashSecret(secret), createdAt: clock.now() });
  });
  return { id, secret };
}

/** The owner sees and revokes every member's keys. */
export async function listPluginKeys(db: Database, member: Member, role: Role): Promise<PluginKeySummary[]> {
  const rows = await db
    .select({
      id: pluginKeys.id,
      name: pluginKeys.name,
      holderName: users.displayName,
      lastUsedAt: pluginKeys.lastUsedAt,
    })
    .from(pluginKeys)
    .innerJoin(users, eq(users.id, pluginKeys.userId))
    .where(matchManagedKeys(member, role))
    .orderBy(pluginKeys.createdAt);
  return rows.map((row) => ({ ...row, lastUsedAt: row.lastUsedAt?.toISOString() ?? null }));
}

export async function revokePluginKey(
  db: Database,
  member: Member,
  role: Role,
  keyId: string,
): Promise<void> {
  const deletedRows = await db
    .delete(pluginKeys)
    .where(and(eq(pluginKeys.id, keyId), matchManagedKeys(member, role)))
    .returning();
  if (deletedRows.length === 0) throw new TRPCError({ code: 'NOT_FOUND', message: 'Key not found.' });
}

/** Returns the member whose key for `sceneId` has `secret`. Throws UNAUTHORIZED. */
export async function requirePluginKey(
  { db, clock }: Services,
  sceneId: string,
  secret: string,
): Promise<Member> {
  const [member] = await db
    .update(pluginKeys)
    .set({ lastUsedAt: clock.now() })
    .where(and(eq(pluginKeys.sceneId, sceneId), eq(pluginKeys.secretHash, hashSecret(secret))))
    .returning({ sceneId: pluginKeys.sceneId, userId: pluginKeys.userId });
  if (member) return member;
  throw new TRPCError({
    code: 'UNAUTHORIZED',
    message: 'This key no longer works. Make a new one under Plugins in Basswood, and connect again.',
  });
}
