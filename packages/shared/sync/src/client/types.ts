import type {
  DocumentChange,
  Edit,
  Presence,
  Result,
  Revision,
  Role,
  SceneDocument,
} from '@basswood/core/records';

export interface SyncStatus {
  /** `unavailable` means that the server is unreachable and the scene is not cached. */
  phase: 'loading' | 'open' | 'unavailable' | 'full' | 'removed' | 'deleted' | 'unauthorized';
  role: Role | null;
  isOffline: boolean;
  /** False after a failed write to the device's storage. */
  isSavedLocally: boolean;
  pendingGestureCount: number;
  canUndo: boolean;
  canRedo: boolean;
}

export interface SubmitOptions {
  /** Names the gesture in a notice, such as "Move". */
  label: string;
  /** A saved option, sun time or section: it never enters undo or raises a notice. */
  isViewSetting?: boolean;
}

export type PresenceUpdate = Partial<Omit<Presence, 'userId' | 'displayName' | 'color'>>;

export interface SceneClientEvents {
  /** Emitted synchronously for local edits, remote edits, rollbacks and resyncs. */
  change: DocumentChange;
  status: SyncStatus;
  presence: readonly Presence[];
  /** The text of a toast. */
  notice: string;
  revision: Revision;
}

/** One open scene on one device: confirmed state with the queued gestures on top. */
export interface SceneClient {
  /** Null until the phase is first `open`. */
  getDocument(): SceneDocument | null;
  /** Keeps its identity while unchanged. */
  getStatus(): SyncStatus;
  /** Everyone present, this user included. Keeps its identity while unchanged. */
  getParticipants(): readonly Presence[];
  /** Validates `edits` with the server's rules, then applies and queues them as one gesture. */
  submitEdits(edits: readonly Edit[], options: SubmitOptions): Result;
  undo(): void;
  redo(): void;
  /** Throttled, so it may be called on every pointer move. */
  updatePresence(update: PresenceUpdate): void;
  retryConnection(): void;
  /** Returns the function that unsubscribes. */
  subscribe<Name extends keyof SceneClientEvents>(
    name: Name,
    listener: (event: SceneClientEvents[Name]) => void,
  ): () => void;
  close(): void;
}
