import { createProcessLocks, type Locks, type ReleaseLock } from '@basswood/sync/storage';

/** A Web Lock is held until the callback's promise settles, or until the tab closes. */
function createWebLocks(manager: LockManager): Locks {
  const holdLock = (onHeld: (release: ReleaseLock) => void): Promise<void> => new Promise(onHeld);
  return {
    coversAllTabs: true,
    acquireLock: (name) =>
      new Promise((resolve, reject) => manager.request(name, () => holdLock(resolve)).catch(reject)),
    tryAcquireLock: (name) =>
      new Promise((resolve, reject) =>
        manager
          .request(name, { ifAvailable: true }, (lock) => (lock ? holdLock(resolve) : resolve(null)))
          .catch(reject),
      ),
  };
}

/** Browsers offer Web Locks only on HTTPS and localhost. */
export const locks: Locks = navigator.locks
  ? createWebLocks(navigator.locks)
  : { ...createProcessLocks(), coversAllTabs: false };
