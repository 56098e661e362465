import { randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import { startListener } from '../../packages/server/src/http/listener';

const PROJECT_PATH = '/data/v1/projects/b.project';
const OBJECT_PATH = '/oss/v2/buckets/wip.dm.prod/objects/:objectKey';
const STORAGE_PREFIX = 'urn:adsk.objects:os.object:wip.dm.prod/';

/** A Docs folder that lists one file on each page. `files` holds the versions of each file, by name. */
export async function startBim360StandIn() {
  const files = new Map<string, string[]>([['Survey.pdf', ['survey']]]);
  const requests: { method: string; url: URL; headers: Headers; body: string }[] = [];
  const [uploads, objects] = [new Map<string, string>(), new Map<string, string>()];
  const readStorage = ({ relationships }) =>
    objects.get(relationships.storage.data.id.replace(STORAGE_PREFIX, ''));
  const getSignedUrl = (c) => new URL(`/s3/${c.req.param('objectKey')}`, c.req.url).href;
  const app = new Hono();

  app.use('/s3/*', (c, next) => (c.req.header('Authorization') ? c.body(null, 400) : next()));
  app.get('/s3/:objectKey', (c) => c.text(objects.get(c.req.param('objectKey'))));
  app.put('/s3/:objectKey', async (c) => {
    uploads.set(c.req.param('objectKey'), await c.req.text());
    return c.body(null);
  });

  app.use(async (c, next) => {
    requests.push({
      method: c.req.method,
      url: new URL(c.req.url),
      headers: c.req.raw.headers,
      body: await c.req.text(),
    });
    await next();
  });
  app.post('/authentication/v2/token', (c) =>
    c.req.header('Authorization') === `Basic ${btoa('client:secret')}`
      ? c.json({ access_token: 'token' })
      : c.json({ error_description: 'The client credentials are invalid.' }, 401),
  );
  app.use((c, next) => (c.req.header('Authorization') === 'Bearer token' ? next() : c.json({}, 401)));

  app.get(`${OBJECT_PATH}/signeds3download`, (c) => c.json({ url: getSignedUrl(c) }));
  app.get(`${OBJECT_PATH}/signeds3upload`, (c) =>
    c.json({ uploadKey: c.req.param('objectKey'), urls: [getSignedUrl(c)] }),
  );
  app.post(`${OBJECT_PATH}/signeds3upload`, async (c) => {
    objects.set(c.req.param('objectKey'), uploads.get((await c.req.json()).uploadKey));
    return c.json({});
  });

  app.post(`${PROJECT_PATH}/storage`, (c) =>
    c.json({ data: { id: `${STORAGE_PREFIX}${randomUUID()}.ifc` } }, 201),
  );
  app.get(`${PROJECT_PATH}/folders/:folderId/contents`, (c) => {
    const pageNumber = Number(c.req.query('page[number]'));
    const name = [...files.keys()][pageNumber];
    return c.json({
      data: [{ id: name, attributes: { displayName: name } }],
      links: pageNumber + 1 < files.size ? { next: { href: '' } } : {},
    });
  });
  app.post(`${PROJECT_PATH}/items`, async (c) => {
    const [version] = (await c.req.json()).included;
    const { name } = version.attributes;
    if (files.has(name)) return c.json({ errors: [{ detail: 'The file already exists.' }] }, 409);
    files.set(name, [readStorage(version)]);
    return c.json({ data: { id: name } }, 201);
  });
  app.post(`${PROJECT_PATH}/versions`, async (c) => {
    const version = (await c.req.json()).data;
    files.get(version.relationships.item.data.id).push(readStorage(version));
    return c.json({ data: { id: randomUUID() } }, 201);
  });
  app.get(`${PROJECT_PATH}/items/:itemId/tip`, (c) => {
    const objectKey = randomUUID();
    objects.set(objectKey, files.get(c.req.param('itemId')).at(-1));
    return c.json({ data: { relationships: { storage: { data: { id: STORAGE_PREFIX + objectKey } } } } });
  });

  const listener = await startListener(app, '127.0.0.1', 0);
  const settings = {
    APS_BASE_URL: `http://127.0.0.1:${listener.port}`,
    APS_CLIENT_ID: 'client',
    APS_CLIENT_SECRET: 'secret',
    BIM360_PROJECT_ID: 'b.project',
    BIM360_FOLDER_ID: 'urn:adsk.wipprod:fs.folder:co.plans',
  };
  return { files, requests, settings, stop: () => listener.close() };
}
