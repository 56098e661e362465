import { trpcServer } from '@hono/trpc-server';
import { TRPCError } from '@trpc/server';
import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { readBearerToken } from '../auth/sign-ins';
import type { RequestContext, ServerContext } from '../context';
import { apiRouter } from '../routers';
import { getClientAddress } from './client-address';

/** Files and gestures have routes of their own, so every procedure's input is small. */
const MAX_BODY_BYTES = 64 * 1024;
const MAX_BATCH_SIZE = 32;

export function createTrpcRoutes(context: ServerContext, trustedProxyCount: number): Hono {
  return new Hono().on(
    ['GET', 'POST'],
    '/api/trpc/*',
    bodyLimit({
      maxSize: MAX_BODY_BYTES,
      onError() {
        throw new TRPCError({
          code: 'PAYLOAD_TOO_LARGE',
          message: 'This request is larger than the limit of 64 KB.',
        });
      },
    }),
    trpcServer({
      endpoint: '/api/trpc',
      router: apiRouter,
      maxBatchSize: MAX_BATCH_SIZE,
      createContext: (_options, c) =>
        ({
          ...context,
          bearerToken: readBearerToken(c.req.header('Authorization')),
          clientAddress: getClientAddress(c, trustedProxyCount),
        }) satisfies RequestContext,
      onError({ error, path }) {
        if (error.code === 'INTERNAL_SERVER_ERROR')
          context.logger.error({ err: error, path }, 'Procedure failed');
      },
    }),
  );
}
