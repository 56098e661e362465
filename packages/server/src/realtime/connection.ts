import {
  getCloseCode,
  HEARTBEAT_INTERVAL_MS,
  parseClientMessage,
  SYNC_LIMITS,
  type ClientMessage,
  type Rejection,
  type ServerMessage,
} from '@basswood/sync/protocol';
import type { ServerSocket, SocketIdentity } from './types';

const SILENCE_TIMEOUT_MS = 20_000;

/** For each heartbeat interval. They allow for the burst that follows a stalled link. */
export const FLOOD_LIMITS = { messageCount: 1000, byteCount: 16 * 1024 * 1024 };

/** How far a client may fall behind, in addition to the largest message that it has yet to read. */
export const MAX_BACKLOG_BYTES = 8 * 1024 * 1024;

/** One socket, with the guards that limit what a faulty client can cost the server. */
export class Connection {
  readonly identity: SocketIdentity;
  pendingBatchCount = 0;
  /** Bounds the database work that `noticesShown` messages can cause. */
  unconfirmedNoticeMessageCount = 0;
  private readonly socket: ServerSocket;
  private readonly onClose: () => void;
  private isOpen = true;
  private received = { messageCount: 0, byteCount: 0 };
  private silenceMs = 0;
  private largestBufferedBytes = 0;

  constructor(socket: ServerSocket, identity: SocketIdentity, onClose: () => void) {
    this.socket = socket;
    this.identity = identity;
    this.onClose = onClose;
  }

  isClosed(): boolean {
    return !this.isOpen;
  }

  /** Returns null, after closing the socket, when `text` is malformed or exceeds a limit. */
  readMessage(text: string): ClientMessage | null {
    if (!this.isOpen) return null;
    this.received.messageCount += 1;
    this.received.byteCount += text.length;
    if (
      this.received.messageCount > FLOOD_LIMITS.messageCount ||
      this.received.byteCount > FLOOD_LIMITS.byteCount
    ) {
      this.close('flooding');
      return null;
    }
    const message = parseClientMessage(text);
    if (!message || (message.type === 'presence' && text.length > SYNC_LIMITS.maxPresenceBytes)) {
      this.close('malformed');
      return null;
    }
    return message;
  }

  sendMessage(message: ServerMessage): void {
    if ('notices' in message && message.notices.length > 0) this.unconfirmedNoticeMessageCount += 1;
    this.sendText(JSON.stringify(message));
  }

  sendText(text: string): void {
    if (!this.isOpen) return;
    const bufferedBytes = this.socket.getBufferedBytes();
    if (bufferedBytes > MAX_BACKLOG_BYTES + this.largestBufferedBytes) return this.terminate();
    this.largestBufferedBytes = Math.max(Math.min(this.largestBufferedBytes, bufferedBytes), text.length);
    this.socket.send(text);
  }

  /** Called once for each heartbeat interval. */
  endInterval(): void {
    this.silenceMs = this.received.messageCount === 0 ? this.silenceMs + HEARTBEAT_INTERVAL_MS : 0;
    this.received = { messageCount: 0, byteCount: 0 };
    if (this.silenceMs >= SILENCE_TIMEOUT_MS) this.terminate();
  }

  close(rejection: Rejection): void {
    if (this.isOpen) this.socket.close(getCloseCode(rejection));
    this.handleClose();
  }

  handleClose(): void {
    if (!this.isOpen) return;
    this.isOpen = false;
    this.onClose();
  }

  private terminate(): void {
    this.socket.terminate();
    this.handleClose();
  }
}
