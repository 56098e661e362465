import { extname } from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type Context } from 'hono';

/** Expo puts an MD5 hash of the contents in the name of each bundle and asset. */
const HASHED_FILE_PATTERN = /[.-][\da-f]{32}(@\dx)?\.[\w.]+$/;

/** Serves the exported web app. A path without an extension is a screen, such as an invite link. */
export function createWebRoutes(webDirectory: string): Hono {
  const options = { root: webDirectory, precompressed: true, onFound: setCacheHeaders };
  const serveIndexPage = serveStatic({ ...options, path: 'index.html' });
  return new Hono().get('*', serveStatic(options), (c, next) =>
    extname(c.req.path) ? next() : serveIndexPage(c, next),
  );
}

function setCacheHeaders(filePath: string, c: Context): void {
  c.header(
    'Cache-Control',
    HASHED_FILE_PATTERN.test(filePath) ? 'public, max-age=31536000, immutable' : 'no-cache',
  );
  c.header('Vary', 'Accept-Encoding');
}
