import { getTRPCErrorFromUnknown } from '@trpc/server';
import { getHTTPStatusCodeFromError } from '@trpc/server/http';
import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { Logger } from 'pino';
import { getPublicMessage } from '../errors';

/** Gives routes outside tRPC the same statuses and messages, as `{ message }`. */
export function createErrorHandler(logger: Logger): ErrorHandler {
  return (thrown, c) => {
    if (thrown instanceof HTTPException) return thrown.getResponse();
    const error = getTRPCErrorFromUnknown(thrown);
    if (error.code === 'INTERNAL_SERVER_ERROR' && !c.req.raw.signal.aborted) {
      logger.error({ err: thrown, path: c.req.path }, 'Request failed');
    }
    return c.json(
      { message: getPublicMessage(error) },
      getHTTPStatusCodeFromError(error) as ContentfulStatusCode,
    );
  };
}
