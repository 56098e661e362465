import { TRPCError } from '@trpc/server';
import { Hono } from 'hono';
import { compress } from 'hono/compress';
import { cors } from 'hono/cors';
import { authenticateToken } from './auth/sign-ins';
import type { ServerContext } from './context';
import { createFileRoutes } from './files/file-routes';
import { createErrorHandler } from './http/error-handler';
import { logRequests } from './http/log-requests';
import { createSecurityHeaders } from './http/security-headers';
import { createTrpcRoutes } from './http/trpc-routes';
import { createWebRoutes } from './http/web-routes';
import { createRealtimeRoutes } from './realtime';
import { createDownloadRoutes } from './revisions/download-routes';
import { createRevisionRoutes } from './revisions/revision-routes';

export interface AppOptions {
  /** The exported web app. Without it, only the API is served. */
  webDirectory?: string;
  /** The plugin packages that the app offers for download. */
  pluginsDirectory?: string;
  /** The origin of a web app that another server serves, or `*`. */
  corsOrigin?: string;
  /** The one other origin that the web app may connect to. */
  crashReportOrigin?: string;
  /** The number of reverse proxies in front of the server. */
  trustedProxyCount?: number;
}

/** While `isAvailable` returns false, the API responds with status 503. */
export function createApp(context: ServerContext, options: AppOptions, isAvailable: () => boolean): Hono {
  const { webDirectory, pluginsDirectory, corsOrigin, crashReportOrigin, trustedProxyCount = 0 } = options;
  const app = new Hono();

  app.onError(createErrorHandler(context.logger));
  app.use(createSecurityHeaders(crashReportOrigin));
  if (corsOrigin) app.use('/api/*', cors({ origin: corsOrigin, maxAge: 7200 }));
  app.use('/api/*', logRequests(context.logger), compress(), async (c, next) => {
    if (!isAvailable())
      throw new TRPCError({
        code: 'SERVICE_UNAVAILABLE',
        message: 'The server is unavailable. Try again shortly.',
      });
    await next();
    if (!c.res.headers.has('Cache-Control')) c.res.headers.set('Cache-Control', 'no-store');
  });

  app.get('/api/health', (c) => c.json({ status: 'ok' }));
  app.route('/', createTrpcRoutes(context, trustedProxyCount));
  app.route('/', createFileRoutes(context));
  app.route('/', createRevisionRoutes(context));
  app.route(
    '/',
    createRealtimeRoutes({ hub: context.hub, authenticate: (token) => authenticateToken(context, token) }),
  );
  app.all('/api/*', (c) => c.json({ message: 'Not found.' }, 404));

  if (pluginsDirectory) app.route('/', createDownloadRoutes(pluginsDirectory));
  if (webDirectory) app.route('/', createWebRoutes(webDirectory));
  return app;
}
