import { TRPCError } from '@trpc/server';
import { RateLimiterMemory } from 'rate-limiter-flexible';

const WINDOW_SECONDS = 3600;

/** Per hour. The limits per address allow for a whole office behind one router. */
export const DEFAULT_RATE_LIMITS = {
  codeRequestsPerMailbox: 10,
  codeRequestsPerAddress: 100,
  signInFailuresPerMailbox: 10,
  signInFailuresPerAddress: 100,
  joinFailuresPerAccount: 10,
  joinFailuresPerAddress: 100,
  joinFailuresOverall: 2000,
  uploadBytesPerAccount: 2 * 1024 ** 3,
};

export type RateLimits = typeof DEFAULT_RATE_LIMITS;
export type RateLimiters = Record<keyof RateLimits, RateLimiterMemory>;

export interface Quota {
  limiter: RateLimiterMemory;
  key: string;
}

/** Counters are kept in memory, because exactly one process serves a database. */
export function createRateLimiters(limits: RateLimits): RateLimiters {
  const entries = Object.entries(limits).map(([name, points]) => [
    name,
    new RateLimiterMemory({ points, duration: WINDOW_SECONDS }),
  ]);
  return Object.fromEntries(entries) as RateLimiters;
}

/** Throws TOO_MANY_REQUESTS when `points` exceeds what is left of the quota. */
export async function consumeQuota({ limiter, key }: Quota, points = 1): Promise<void> {
  const { consumedPoints, msBeforeNext } = await limiter.penalty(key, points);
  if (consumedPoints <= limiter.points) return;
  await limiter.reward(key, points);
  const minutes = Math.ceil(msBeforeNext / 60_000);
  throw new TRPCError({
    code: 'TOO_MANY_REQUESTS',
    message: `Too many attempts. Try again in ${minutes > 1 ? `${minutes} minutes` : 'a minute'}.`,
  });
}

/**
 * Runs `attempt`, and counts it against every quota if it returns null. Points are reserved beforehand and
 * refunded afterwards, so that concurrent guesses cannot exceed a limit.
 */
export async function limitFailures<Value>(
  quotas: readonly Quota[],
  attempt: () => Promise<Value | null>,
): Promise<Value | null> {
  let refundableQuotas: Quota[] = [];
  try {
    for (const quota of quotas) {
      await consumeQuota(quota);
      refundableQuotas.push(quota);
    }
    const value = await attempt();
    if (value === null) refundableQuotas = [];
    return value;
  } finally {
    for (const { limiter, key } of refundableQuotas) await limiter.reward(key);
  }
}
