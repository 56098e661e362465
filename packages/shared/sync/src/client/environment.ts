import type { StorageEnvironment } from '../storage';

export interface SocketHandlers {
  onMessage(text: string): void;
  /** Also called when the socket fails to open. */
  onClose(closeCode: number): void;
}

export interface ClientSocket {
  send(text: string): void;
  close(): void;
}

/** Reaches the server as the signed-in user. Paths start at the server's root. */
export interface Transport {
  openSocket(path: string, handlers: SocketHandlers): ClientSocket;
  /** Sends a POST when `body` is given, or else a GET. Rejects unless the response is JSON. */
  sendRequest(path: string, body?: string): Promise<{ ok: boolean; json: unknown }>;
}

/** Everything that the sync client needs from its platform. */
export interface SyncEnvironment extends StorageEnvironment {
  transport: Transport;
  /** Returns a number in [0, 1), for the jitter of reconnects. */
  getRandom(): number;
  /** Calls `listener` when the device gains or loses its network. Returns the unsubscribe function. */
  subscribeToNetwork(listener: (isConnected: boolean) => void): () => void;
  reportError(error: unknown): void;
}
