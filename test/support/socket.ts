import {
  getScenePath,
  parseCloseCode,
  SOCKET_PROTOCOL,
  type ClientMessage,
  type Rejection,
  type ServerMessage,
} from '@basswood/sync/protocol';
import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';
import { WebSocket } from 'ws';

export interface TestSocket {
  clientId: string;
  /** Resolves with the reason once the socket has closed. */
  closed: Promise<Rejection>;
  sendMessage(message: ClientMessage): void;
  /** Skips to the next message of `type`. Returns null if the socket closes first. */
  readMessage<Type extends ServerMessage['type']>(
    type: Type,
  ): Promise<Extract<ServerMessage, { type: Type }> | null>;
  /** Resolves once the server has read all earlier messages, with false if it closed the socket. */
  sendPing(): Promise<boolean>;
  close(): void;
}

/** Opens a scene's WebSocket without the sync client. */
export function openSocket(serverUrl: string, sceneId: string, token?: string): TestSocket {
  const clientId = randomUUID();
  const socket = new WebSocket(
    `${serverUrl}${getScenePath(sceneId, 'socket')}?clientId=${clientId}`,
    SOCKET_PROTOCOL,
    {
      headers: token ? { Authorization: `Bearer ${token}` } : {},
    },
  );
  const frames = on(socket, 'message', { close: ['close'] });
  const closed = once(socket, 'close').then(([closeCode]) => parseCloseCode(closeCode));
  return {
    clientId,
    closed,
    sendMessage: (message) => socket.send(JSON.stringify(message)),
    async readMessage(type) {
      // Returning from `for await` would end the iterator.
      for (let frame = await frames.next(); !frame.done; frame = await frames.next()) {
        const message = JSON.parse(frame.value[0]);
        if (message.type === type) return message;
      }
      return null;
    },
    sendPing() {
      socket.ping();
      return Promise.race([once(socket, 'pong').then(() => true), closed.then(() => false)]);
    },
    close: () => socket.close(),
  };
}
