import type { Edit, Presence, Result, Revision, SceneDocument } from '@basswood/core/records';
import type { Acknowledgement, Gesture, Snapshot } from '@basswood/sync/protocol';

/** The server's end of a WebSocket. */
export interface ServerSocket {
  send(text: string): void;
  /** Returns the number of bytes that the client has yet to read. */
  getBufferedBytes(): number;
  close(closeCode: number): void;
  /** Closes without a handshake, and frees the send buffer. */
  terminate(): void;
}

export interface SocketIdentity {
  sceneId: string;
  userId: string;
  signInId: string;
  clientId: string;
}

export interface SocketListener {
  handleMessage(text: string): void;
  handleClose(): void;
}

/** The only writer of scene contents, and the owner of every open socket. */
export interface SceneHub {
  /** Seats an authenticated socket and sends its welcome, or closes it with the reason. */
  acceptSocket(socket: ServerSocket, identity: SocketIdentity): SocketListener;
  /** Resolves after the commit. Rejects with a RejectionError for a non-member or a gap in `n`. */
  submitGestures(sceneId: string, userId: string, gestures: Gesture[]): Promise<Acknowledgement>;
  /** Rejects with a RejectionError for a non-member. */
  readSnapshot(sceneId: string, userId: string): Promise<Snapshot>;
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
