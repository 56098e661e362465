import { idSchema } from '@basswood/core/records';
import {
  getScenePath,
  parseClientMessage,
  REJECTION_STATUSES,
  SYNC_LIMITS,
  type RejectionResponse,
} from '@basswood/sync/protocol';
import { Hono, type Context, type MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { readBearerToken } from '../auth/sign-ins';
import { RejectionError } from './rejection-error';
import { createSocketHandler, type RealtimeDependencies } from './socket-route';

const MAX_REQUESTS_PER_MINUTE = 600;
/** A large body counts as many requests. */
const BYTES_PER_EXTRA_REQUEST = 256 * 1024;
const MAX_CONCURRENT_REQUESTS = 4;

interface RealtimeEnv {
  Variables: { userId: string; sceneId: string };
}

/** A chunked body has no declared length, so it counts as the largest allowed. */
function estimateBodyBytes({ req }: Context): number {
  const declaredBytes = req.header('Transfer-Encoding')
    ? Infinity
    : Number(req.header('Content-Length') ?? 0);
  return Math.min(declaredBytes, SYNC_LIMITS.maxRequestBytes);
}

/** Authenticates the request, and bounds the memory and time that one account's requests can take. */
function createRequestGuard({ authenticate }: RealtimeDependencies): MiddlewareHandler<RealtimeEnv> {
  const rateLimiter = new RateLimiterMemory({ points: MAX_REQUESTS_PER_MINUTE, duration: 60 });
  const activeRequests = new Set<{ userId: string }>();
  return async (c, next) => {
    const token = readBearerToken(c.req.header('Authorization'));
    const caller = token ? await authenticate(token) : null;
    if (!caller) throw new RejectionError('unauthorized');
    const sceneId = idSchema.safeParse(c.req.param('sceneId')).data;
    if (!sceneId) throw new RejectionError('malformed');

    const bodyBytes = estimateBodyBytes(c);
    const request = { userId: caller.userId };
    const { consumedPoints } = await rateLimiter.penalty(
      caller.userId,
      1 + Math.floor(bodyBytes / BYTES_PER_EXTRA_REQUEST),
    );
    const activeCount = [...activeRequests].filter(({ userId }) => userId === caller.userId).length;
    if (consumedPoints > rateLimiter.points || activeCount >= MAX_CONCURRENT_REQUESTS) {
      throw new RejectionError('flooding');
    }
    c.set('userId', caller.userId);
    c.set('sceneId', sceneId);
    activeRequests.add(request);
    await next().finally(() => activeRequests.delete(request));
  };
}

function handleRejection(error: Error, c: Context): Response {
  if (!(error instanceof RejectionError)) throw error;
  const body: RejectionResponse = { rejection: error.rejection, lastN: error.lastN };
  return c.json({ ...body, message: error.message }, REJECTION_STATUSES[error.rejection]);
}

export function createRealtimeRoutes(dependencies: RealtimeDependencies): Hono<RealtimeEnv> {
  const { hub } = dependencies;
  const guardRequest = createRequestGuard(dependencies);
  const limitBody = bodyLimit({ maxSize: SYNC_LIMITS.maxRequestBytes });
  return new Hono<RealtimeEnv>()
    .onError(handleRejection)
    .get(getScenePath(':sceneId', 'socket'), createSocketHandler(dependencies))
    .get(getScenePath(':sceneId', 'snapshot'), guardRequest, async (c) =>
      c.json(await hub.readSnapshot(c.var.sceneId, c.var.userId)),
    )
    .post(getScenePath(':sceneId', 'gestures'), guardRequest, limitBody, async (c) => {
      const batch = parseClientMessage(await c.req.text());
      if (batch?.type !== 'gestures') throw new RejectionError('malformed');
      return c.json(await hub.submitGestures(c.var.sceneId, c.var.userId, batch.gestures));
    });
}
