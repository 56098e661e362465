import type { MiddlewareHandler } from 'hono';
import type { Logger } from 'pino';

/** Logs one line for each request. The query string is omitted, because it holds a procedure's input. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (c, next) => {
    const startTime = performance.now();
    await next();
    const { method, path } = c.req;
    logger.info(
      { method, path, status: c.res.status, elapsedMs: Math.round(performance.now() - startTime) },
      'Request handled',
    );
  };
}
