import type { Locks, ReleaseLock } from './types';

/** Locks that are exclusive within one JavaScript process, which on a phone is the whole app. */
export function createProcessLocks(): Locks {
  const waitersByName = new Map<string, (() => void)[]>();

  function releaseLock(name: string): void {
    const resumeWaiter = waitersByName.get(name)?.shift();
    if (resumeWaiter) resumeWaiter();
    else waitersByName.delete(name);
  }

  async function acquireLock(name: string): Promise<ReleaseLock> {
    const waiters = waitersByName.get(name);
    if (waiters) await new Promise<void>((resolve) => waiters.push(resolve));
    else waitersByName.set(name, []);
    return () => releaseLock(name);
  }

  return {
    coversAllTabs: true,
    acquireLock,
    tryAcquireLock: async (name) => (waitersByName.has(name) ? null : acquireLock(name)),
  };
}
