import { evaluateOption, programOf } from '@basswood/core';
import { listOptionVolumes } from '@basswood/core/records';
import { createDatabase } from '@basswood/db';
import { createSceneClient } from '@basswood/sync/client';
import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PNG } from 'pngjs';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { createTestDatabase } from '../support/database';
import { startTestServer } from '../support/server';
import { createNodeTransport, waitForStatus } from '../support/sync-client';
import { createTestEnvironment } from '../support/sync-environment';

const OFFLINE_TRANSPORT = {
  openSocket(_path, { onClose }) {
    queueMicrotask(() => onClose(1006));
    return { send() {}, close() {} };
  },
  sendRequest: () => Promise.reject(new Error('The network is unreachable.')),
};

// Each fixture was written by the release that it names. Add one for a new format; never regenerate one.
describe.each(['release-1.0'])('data stored by %s', (fixtureName) => {
  const fixtureDirectory = join(import.meta.dirname, '../fixtures', fixtureName);
  let database, server, owner, sceneId;

  beforeAll(async () => {
    database = await createTestDatabase();
    const sql = createDatabase(database.url).$client;
    await sql.file(join(fixtureDirectory, 'database.sql'));
    await sql.end();
    server = await startTestServer({ databaseUrl: database.url });
    await cp(join(fixtureDirectory, 'files'), server.filesDirectory, { recursive: true });
    owner = await server.signIn('owner@example.com', 'Mirel');
    [{ id: sceneId }] = await owner.trpc.scenes.list.query();
  });

  afterAll(async () => {
    await server.stop();
    await database.drop();
  });

  async function openStoredClient(transport) {
    const environment = createTestEnvironment(owner.userId, transport);
    const storedItems = JSON.parse(await readFile(join(fixtureDirectory, 'device-storage.json'), 'utf8'));
    for (const [key, value] of Object.entries(storedItems)) await environment.storage.setItem(key, value);
    const client = createSceneClient(environment, sceneId);
    onTestFinished(() => client.close());
    await waitForStatus(client, ({ phase }) => phase === 'open');
    return client;
  }

  it('opens the scene with its glue, stroke and section', async () => {
    const { volumes, strokes, section } = await server.context.hub.readDocument(sceneId);
    expect(volumes.get('door')).toMatchObject({ gluedTo: ['block'], glueFace: 'y-', dims: { x: 0.9 } });
    expect(strokes.get('stroke').points[1]).toEqual([3, 1, 0]);
    expect(section).toMatchObject({ axis: 'z', offset: 4 });
  });

  it('serves the file of a reference', async () => {
    const { references } = await server.context.hub.readDocument(sceneId);
    const response = await owner.fetch(`/api/files/${references.get('plan').storagePath}`);
    expect(PNG.sync.read(Buffer.from(await response.arrayBuffer()))).toMatchObject({ width: 4, height: 2 });
  });

  it('pulls the published revision', async () => {
    const option = await owner.trpc.revisions.pull.mutate({ sceneId, number: 1 });
    const volumes = listOptionVolumes(await server.context.hub.readDocument(sceneId), option.id);
    expect(programOf(evaluateOption(volumes)).byType.Office).toBeCloseTo(300);
  });

  it('opens the cached scene offline, with its queued cut', async () => {
    const client = await openStoredClient(OFFLINE_TRANSPORT);
    expect(programOf(evaluateOption([...client.getDocument().volumes.values()])).total).toBeCloseTo(252);
  });

  it('replays the offline queue', async () => {
    await openStoredClient(createNodeTransport(server.url, owner.token));
    const readVolumeIds = async () => [...(await server.context.hub.readDocument(sceneId)).volumes.keys()];
    await expect.poll(readVolumeIds, { timeout: 20_000 }).toContain('shaft');
  });
});
