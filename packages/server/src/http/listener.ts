import { once } from 'node:events';
import type { Server, ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createAdaptorServer } from '@hono/node-server';
import type { Hono } from 'hono';
import { createSocketServer } from '../realtime';

const DRAIN_TIMEOUT_MS = 10_000;
/** Exceeds the 60 s for which common proxies reuse an idle connection; Node's default is 5 s. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface Listener {
  port: number;
  /** Stops accepting connections, lets requests in progress finish, then closes every connection. */
  close(): Promise<void>;
}

export async function startListener(app: Hono, host: string, port: number): Promise<Listener> {
  const socketServer = createSocketServer();
  const server = createAdaptorServer({
    fetch: app.fetch,
    websocket: { server: socketServer },
    serverOptions: { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
  }) as Server;

  const pendingResponses = new Set<ServerResponse>();
  server.on('request', (_request, response) => {
    pendingResponses.add(response);
    response.on('close', () => pendingResponses.delete(response));
  });

  await once(server.listen(port, host), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      server.close();
      const signal = AbortSignal.timeout(DRAIN_TIMEOUT_MS);
      await Promise.allSettled([...pendingResponses].map((response) => once(response, 'close', { signal })));
      server.closeAllConnections();
      for (const socket of socketServer.clients) socket.terminate();
    },
  };
}
