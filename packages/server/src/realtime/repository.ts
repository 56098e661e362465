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
  /** The role that the merge assumed for each author. */
  roles: ReadonlyMap<string, Role>;
  /** The scene's new `updatedAt`, or null when only view settings or counters changed. */
  modifiedAt: number | null;
  rows: Row[];
  counters: ClientCounter[];
  notices: StoredNotice[];
}

/** The stored contents of one scene. */
export interface SceneRepository {
  sceneId: string;
  /** `roles` omits non-members. Rejects with a RejectionError when the scene is deleted. */
  readHead(userIds: string[]): Promise<{ sequence: number; roles: ReadonlyMap<string, Role> }>;
  readLiveRows(): Promise<Row[]>;
  readTombstones(refs: readonly RecordRef[]): Promise<Row[]>;
  readCounter(clientId: string): Promise<ClientCounter | undefined>;
  readNotices(userId: string): Promise<string[]>;
  readDisplayNames(userIds: string[]): Promise<Map<string, string>>;
  readStoragePaths(): Promise<Set<string>>;
  /** Atomic. Writes nothing and resolves to false unless `commit` is next in sequence and its roles are current. */
  writeCommit(commit: Commit): Promise<boolean>;
  deleteNotices(userId: string, throughSequence: number): Promise<void>;
}

export interface HubServices {
  openRepository(sceneId: string): SceneRepository;
  scheduler: Scheduler;
  reportError(error: unknown): void;
}
