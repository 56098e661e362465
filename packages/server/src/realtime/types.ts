import type { Edit, Presence, Result, Revision, SceneDocument } from '@basswood/core/records';

/** The only writer of scene contents, and the owner of every open socket. */
export interface SceneHub {
  listParticipants(sceneId: string): Presence[];
  /** Returns a consistent snapshot. The caller checks membership. */
  readDocument(sceneId: string): Promise<SceneDocument>;
  /**
   * Commits and broadcasts edits that the server makes, outside any client's queue and undo: a rename, map
   * context, a pulled revision. The caller checks the role of `userId`.
   */
  applyServerEdits(sceneId: string, userId: string, edits: readonly Edit[]): Promise<Result>;
  announceRevision(revision: Revision): void;
  /** Reads the membership again: sends the new role, or closes the sockets of a removed member. */
  refreshMember(sceneId: string, userId: string): Promise<void>;
  disconnectSignIn(signInId: string): void;
  /** Tells everyone present that the scene is deleted, and closes their sockets. */
  closeDeletedScene(sceneId: string): void;
  disconnectAll(): Promise<void>;
}
