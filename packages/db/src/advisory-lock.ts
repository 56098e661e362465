import { setTimeout as delay } from 'node:timers/promises';
import postgres from 'postgres';

/** "bass" in ASCII. Advisory locks are scoped to one database. */
const LOCK_KEY = 0x62617373;
const POLL_INTERVAL_MS = 500;
const QUERY_TIMEOUT_SECONDS = 15;

export interface AdvisoryLock {
  isHeld(): boolean;
  release(): Promise<void>;
}

export interface AdvisoryLockOptions {
  timeoutMs: number;
  /** Called when the lock is lost, and again when it is regained. */
  onChange(isHeld: boolean): void;
}

/**
 * Takes the lock that lets one process serve a database, on a dedicated connection, and takes it again
 * whenever that connection is lost. Rejects if another process still holds it after `timeoutMs`.
 */
export async function acquireAdvisoryLock(
  databaseUrl: string,
  { timeoutMs, onChange }: AdvisoryLockOptions,
): Promise<AdvisoryLock> {
  let isHeld = false;
  let isReleased = false;
  const connection = postgres(databaseUrl, {
    max: 1,
    max_lifetime: null,
    idle_timeout: 0,
    query_timeout: QUERY_TIMEOUT_SECONDS,
    onclose: () => setHeld(false),
  });

  function setHeld(value: boolean): void {
    if (isReleased || value === isHeld) return;
    isHeld = value;
    onChange(isHeld);
  }

  // The lock is re-entrant, so one query serves as both heartbeat and retry.
  async function monitorLock(): Promise<void> {
    while (!isReleased) {
      setHeld(await tryLock(connection).catch(() => false));
      await delay(POLL_INTERVAL_MS, undefined, { ref: false });
    }
  }

  async function release(): Promise<void> {
    isReleased = true;
    isHeld = false;
    await connection.end({ timeout: 1 });
  }

  try {
    await waitForLock(connection, timeoutMs);
  } catch (error) {
    await release();
    throw error;
  }
  isHeld = true;
  void monitorLock();
  return { isHeld: () => isHeld, release };
}

async function waitForLock(connection: postgres.Sql, timeoutMs: number): Promise<void> {
  const deadline = performance.now() + timeoutMs;
  while (!(await tryLock(connection))) {
    if (performance.now() >= deadline) {
      throw new Error(
        'Another Basswood server is using this database. Stop it, or set another DATABASE_URL.',
      );
    }
    await delay(POLL_INTERVAL_MS);
  }
}

async function tryLock(connection: postgres.Sql): Promise<boolean> {
  const [row] = await connection`select pg_try_advisory_lock(${LOCK_KEY}::bigint) as acquired`;
  return row.acquired;
}
