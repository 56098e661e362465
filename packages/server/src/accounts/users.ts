import { randomUUID } from 'node:crypto';
import type { Account } from '@basswood/core/accounts';
import { users, type Executor } from '@basswood/db';
import { eq } from 'drizzle-orm';

const INITIAL_DISPLAY_NAME = 'New member';

/** Returns the id of the user with `email`. A null `email` always creates a user. */
export async function findOrCreateUser(executor: Executor, email: string | null, now: Date): Promise<string> {
  const [user] = await executor
    .insert(users)
    .values({ id: randomUUID(), email, displayName: INITIAL_DISPLAY_NAME, createdAt: now })
    // The no-op update makes RETURNING yield the existing row.
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning({ id: users.id });
  return user.id;
}

export async function readAccount(executor: Executor, userId: string): Promise<Account> {
  const { id, email, displayName, needsDisplayName, defaultUnits } = users;
  const [account] = await executor
    .select({ id, email, displayName, needsDisplayName, defaultUnits })
    .from(users)
    .where(eq(users.id, userId));
  return account;
}

export async function updateAccount(
  executor: Executor,
  userId: string,
  { displayName, defaultUnits }: Partial<Pick<Account, 'displayName' | 'defaultUnits'>>,
): Promise<void> {
  if (!displayName && !defaultUnits) return;
  await executor
    .update(users)
    .set({ displayName, defaultUnits, needsDisplayName: displayName ? false : undefined })
    .where(eq(users.id, userId));
}
