import { idSchema } from '@basswood/core/records';
import {
  getCloseCode,
  SOCKET_PROTOCOL,
  SYNC_LIMITS,
  TOKEN_PROTOCOL_PREFIX,
  type Rejection,
} from '@basswood/sync/protocol';
import { upgradeWebSocket } from '@hono/node-server';
import type { HonoRequest, MiddlewareHandler } from 'hono';
import type { WSEvents } from 'hono/ws';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { WebSocketServer, type WebSocket } from 'ws';
import { readBearerToken, type Caller } from '../auth/sign-ins';
import type { SceneHub, SocketIdentity, SocketListener } from './types';

const MAX_HANDSHAKES_PER_MINUTE = 120;

export interface RealtimeDependencies {
  hub: SceneHub;
  authenticate(token: string): Promise<Caller | null>;
}

export function createSocketServer(): WebSocketServer {
  return new WebSocketServer({
    noServer: true,
    maxPayload: SYNC_LIMITS.maxSocketMessageBytes,
    // The default echoes the first protocol offered, which could be the token.
    handleProtocols: (protocols) => protocols.has(SOCKET_PROTOCOL) && SOCKET_PROTOCOL,
    // Only snapshots and bulk edits are worth a trip through the zlib thread pool.
    perMessageDeflate: {
      threshold: 64 * 1024,
      serverNoContextTakeover: true,
      clientNoContextTakeover: true,
      zlibDeflateOptions: { level: 1 },
    },
  });
}

function readHandshakeToken(request: HonoRequest): string | undefined {
  const protocols = request.header('Sec-WebSocket-Protocol')?.split(/\s*,\s*/) ?? [];
  const tokenProtocol = protocols.find((protocol) => protocol.startsWith(TOKEN_PROTOCOL_PREFIX));
  return (
    readBearerToken(request.header('Authorization')) ?? tokenProtocol?.slice(TOKEN_PROTOCOL_PREFIX.length)
  );
}

/** A browser cannot read the status of a failed handshake, so the socket opens and closes with a code. */
function rejectSocket(rejection: Rejection): WSEvents {
  return { onOpen: (_event, context) => context.close(getCloseCode(rejection)) };
}

function connectSocket(hub: SceneHub, identity: SocketIdentity): WSEvents {
  let listener: SocketListener | undefined;
  return {
    onOpen(_event, context) {
      const socket = context.raw as WebSocket;
      listener = hub.acceptSocket(
        {
          send: (text) => socket.send(text),
          getBufferedBytes: () => socket.bufferedAmount,
          close: (closeCode) => socket.close(closeCode),
          terminate: () => socket.terminate(),
        },
        identity,
      );
    },
    // A binary frame is read as empty text, which is malformed.
    onMessage: ({ data }) => listener?.handleMessage(typeof data === 'string' ? data : ''),
    onClose: () => listener?.handleClose(),
  };
}

export function createSocketHandler({ hub, authenticate }: RealtimeDependencies): MiddlewareHandler {
  const limiter = new RateLimiterMemory({ points: MAX_HANDSHAKES_PER_MINUTE, duration: 60 });
  return upgradeWebSocket(async (c) => {
    const token = readHandshakeToken(c.req);
    const caller = token ? await authenticate(token) : null;
    if (!caller) return rejectSocket('unauthorized');
    const { consumedPoints } = await limiter.penalty(caller.userId);
    if (consumedPoints > limiter.points) return rejectSocket('flooding');

    const sceneId = idSchema.safeParse(c.req.param('sceneId')).data;
    const clientId = idSchema.safeParse(c.req.query('clientId')).data;
    return sceneId && clientId
      ? connectSocket(hub, { ...caller, sceneId, clientId })
      : rejectSocket('malformed');
  });
}
