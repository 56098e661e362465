import type { Scheduler } from '../protocol';

/** The subset of AsyncStorage that sync uses. `setItem` rejects when the storage is full. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export type ReleaseLock = () => void;

export interface Locks {
  /** False when other tabs share the storage but not these locks. */
  coversAllTabs: boolean;
  acquireLock(name: string): Promise<ReleaseLock>;
  /** Resolves to null when the lock is held. */
  tryAcquireLock(name: string): Promise<ReleaseLock | null>;
}

export interface StorageEnvironment {
  serverUrl: string;
  userId: string;
  storage: KeyValueStorage;
  locks: Locks;
  scheduler: Scheduler;
  createId(): string;
}
