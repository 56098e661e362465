import type { Role } from '@basswood/core/records';
import type { Row } from '@basswood/sync/merge';
import type { RecordRef, Scheduler } from '@basswood/sync/protocol';

export interface ClientCounter {
  clientId: string;
  userId: string;
  lastN: number;
}

export interface StoredNotice {
  userId: string;
  text: string;
}

export interface Commit {
  sequence: number;
  /** The scene's new `updatedAt`, or null when only view settings or counters changed. */
  modifiedAt: number | null;
  rows: Row[];
  counters: ClientCounter[];
  notices: StoredNotice[];
}

/** Holds the lock on one scene's row. */
export interface SceneTransaction {
  sequence: number;
  /** The roles of those requested users who are members. */
  roles: ReadonlyMap<string, Role>;
  readLiveRows(): Promise<Row[]>;
  readTombstones(refs: readonly RecordRef[]): Promise<Row[]>;
  readCounter(clientId: string): Promise<ClientCounter | undefined>;
  readNotices(userId: string): Promise<string[]>;
  readDisplayNames(userIds: string[]): Promise<Map<string, string>>;
  readStoragePaths(): Promise<Set<string>>;
  writeCommit(commit: Commit): Promise<void>;
}

export interface SceneRepository {
  /** Commits when `run` resolves. Rejects with a RejectionError when the scene is deleted. */
  runTransaction<Value>(
    sceneId: string,
    userIds: string[],
    run: (transaction: SceneTransaction) => Promise<Value>,
  ): Promise<Value>;
  deleteNotices(sceneId: string, userId: string, throughSequence: number): Promise<void>;
}

export interface HubServices {
  repository: SceneRepository;
  scheduler: Scheduler;
  reportError(error: unknown): void;
}
