import { basename } from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

/** Serves the plugin packages. They hold no secrets, so a link to one needs no sign-in. */
export function createDownloadRoutes(pluginsDirectory: string): Hono {
  return new Hono().get(
    '/downloads/:fileName',
    serveStatic({
      root: pluginsDirectory,
      rewriteRequestPath: (path) => basename(path),
      onFound(_path, c) {
        c.header('Content-Disposition', 'attachment');
        c.header('Cache-Control', 'no-cache');
      },
    }),
  );
}
