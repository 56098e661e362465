import type { MiddlewareHandler } from 'hono';
import { readBearerToken, requireSignIn, type Caller } from '../auth/sign-ins';
import type { Services } from '../services';

/** Sets `c.var.caller` from the bearer token, or responds with status 401. */
export function requireCaller(services: Services): MiddlewareHandler<{ Variables: { caller: Caller } }> {
  return async (c, next) => {
    c.set('caller', await requireSignIn(services, readBearerToken(c.req.header('Authorization'))));
    await next();
  };
}
