import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { idSchema, LIMITS, type Role } from '@basswood/core/records';
import {
  PAYLOAD_SCHEMA,
  pushPayloadSchema,
  type PullPayload,
  type PushPayload,
} from '@basswood/formats/revision';
import { TRPCError } from '@trpc/server';
import { Hono, type HonoRequest, type MiddlewareHandler } from 'hono';
import { readBearerToken } from '../auth/sign-ins';
import type { ServerContext } from '../context';
import { parseInput } from '../errors';
import { requireRole } from '../scenes/access';
import { receivePush } from './create-revision';
import { requirePluginKey, type Member } from './plugin-keys';
import { encodeInChunks, readRevisionFile } from './revision-file';
import { listRevisions, requireRevision, revisionNumberSchema } from './revision-store';

const REVISIONS_PATH = '/api/scenes/:sceneId/revisions';

function requireKeyRole(
  context: ServerContext,
  minimumRole: Role,
): MiddlewareHandler<{ Variables: { member: Member } }> {
  return async (c, next) => {
    const sceneId = parseInput(idSchema, c.req.param('sceneId'));
    const member = await requirePluginKey(
      context,
      sceneId,
      readBearerToken(c.req.header('Authorization')) ?? '',
    );
    await requireRole(context.db, sceneId, member.userId, minimumRole);
    c.set('member', member);
    await next();
  };
}

async function* limitBodySize(request: HonoRequest): AsyncGenerator<Uint8Array> {
  let sizeBytes = 0;
  // Canceling the body would destroy the connection before the error response is sent.
  for await (const chunk of request.raw.body?.values({ preventCancel: true }) ?? []) {
    sizeBytes += chunk.length;
    if (sizeBytes > LIMITS.maxImportBytes) {
      throw new TRPCError({
        code: 'PAYLOAD_TOO_LARGE',
        message: 'A push can be at most 50 MB. Select less and try again.',
      });
    }
    yield chunk;
  }
}

function parseJson(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    throw new TRPCError({ code: 'BAD_REQUEST', message: 'A push must be valid JSON.' });
  }
}

async function readPushPayload(request: HonoRequest): Promise<PushPayload> {
  const result = pushPayloadSchema.safeParse(parseJson(await text(limitBodySize(request))));
  if (result.success) return result.data;
  const [{ message, path }] = result.error.issues;
  throw new TRPCError({
    code: 'BAD_REQUEST',
    message: path.length > 0 ? `${message} (${path.join('.')})` : message,
  });
}

/** Yields the JSON of `payload` one object at a time; all at once would stall the event loop. */
function* serializePayload({ objects, ...otherFields }: PullPayload): Generator<string> {
  yield `${JSON.stringify(otherFields).slice(0, -1)},"objects":[`;
  for (const [index, object] of objects.entries()) yield (index > 0 ? ',' : '') + JSON.stringify(object);
  yield ']}';
}

/** The plugins' API, which docs/plugins.md describes. It accepts plugin keys only. */
export function createRevisionRoutes(context: ServerContext): Hono {
  const routes = new Hono();

  routes.get(REVISIONS_PATH, requireKeyRole(context, 'viewer'), async (c) =>
    c.json({ schema: PAYLOAD_SCHEMA, revisions: await listRevisions(context.db, c.var.member.sceneId) }),
  );

  routes.get(`${REVISIONS_PATH}/:number`, requireKeyRole(context, 'viewer'), async (c) => {
    const { sceneId } = c.var.member;
    const number = parseInput(revisionNumberSchema, Number(c.req.param('number')));
    const { title, payloadPath } = await requireRevision(context.db, sceneId, number);
    const { objects, strokes } = await readRevisionFile(context.fileStore, payloadPath);
    const payload: PullPayload = {
      schema: PAYLOAD_SCHEMA,
      sceneId,
      number,
      optionName: title,
      objects,
      strokes,
    };
    const body = Readable.toWeb(Readable.from(encodeInChunks(serializePayload(payload))));
    return c.body(body as ReadableStream, 200, { 'Content-Type': 'application/json; charset=utf-8' });
  });

  routes.post(REVISIONS_PATH, requireKeyRole(context, 'editor'), async (c) => {
    const report = await receivePush(context, c.var.member, await readPushPayload(c.req));
    return c.json({ schema: PAYLOAD_SCHEMA, ...report }, 201);
  });

  return routes;
}
