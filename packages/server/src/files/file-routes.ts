import { Readable } from 'node:stream';
import { idSchema } from '@basswood/core/records';
import { Hono } from 'hono';
import type { ServerContext } from '../context';
import { parseInput } from '../errors';
import { requireCaller } from '../http/require-caller';
import { requireSceneFile, storeSceneFile } from './scene-files';
import { assertFileSize, fileKindSchema } from './upload-validation';

export function createFileRoutes(context: ServerContext): Hono {
  const routes = new Hono();

  routes.post('/api/scenes/:sceneId/files', requireCaller(context), async (c) => {
    const sceneId = parseInput(idSchema, c.req.param('sceneId'));
    const kind = parseInput(fileKindSchema, c.req.query('kind'));
    assertFileSize(kind, Number(c.req.header('Content-Length') ?? 0));
    // Canceling the body would destroy the connection before the error response is sent.
    const chunks = c.req.raw.body?.values({ preventCancel: true }) ?? [];
    return c.json(await storeSceneFile(context, { sceneId, userId: c.var.caller.userId, kind, chunks }), 201);
  });

  routes.get('/api/files/:storagePath', requireCaller(context), async (c) => {
    const file = await requireSceneFile(context.db, c.req.param('storagePath'), c.var.caller.userId);
    // The bytes never change, but `no-cache` makes every use of a cached copy pass the membership check.
    const cacheHeaders = { 'Cache-Control': 'private, no-cache', ETag: `"${file.storagePath}"` };
    if (c.req.header('If-None-Match') === cacheHeaders.ETag) return c.body(null, 304, cacheHeaders);

    const headers = {
      ...cacheHeaders,
      'Content-Type': file.kind === 'thumbnail' ? 'image/png' : 'application/octet-stream',
      'Content-Length': String(file.sizeBytes),
      'Content-Disposition': 'attachment',
    };
    // Hono routes HEAD here and discards the body, which would leave the file open.
    if (c.req.method === 'HEAD') return c.body(null, 200, headers);
    const stream = await context.fileStore.openFile(file.storagePath);
    return c.body(Readable.toWeb(stream) as ReadableStream, 200, headers);
  });

  return routes;
}
