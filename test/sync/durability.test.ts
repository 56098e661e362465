import { expect, onTestFinished, test, vi } from 'vitest';
import { createTestDatabase } from '../support/database';
import { seedSharedScenes, startServerProcess } from '../support/server-process';
import { startTestServer } from '../support/server';
import { connectClient, createNodeTransport, waitForStatus, waitUntilSynced } from '../support/sync-client';
import { createVolume } from './support/edits';

test('killing the server under load loses no acknowledged edit and applies none twice', async () => {
  const database = await createTestDatabase();
  onTestFinished(() => database.drop());
  const {
    users,
    sceneIds: [sceneId],
  } = await seedSharedScenes(database.url, { userCount: 8, sceneCount: 1, volumes: [] });
  const firstServer = await startServerProcess(database.url);
  onTestFinished(() => firstServer.kill());
  const clients = await Promise.all(
    users.map(({ userId, token }) =>
      connectClient(userId, createNodeTransport(firstServer.url, token), sceneId),
    ),
  );
  const handleNotice = vi.fn();
  for (const client of clients) client.subscribe('notice', handleNotice);
  const optionId = clients[0].getDocument().scene.activeOptionId;

  let editCount = 0;
  const loadTimer = setInterval(() => {
    for (const client of clients)
      client.submitEdits([createVolume(`box${editCount++}`, { optionId })], { label: 'Box' });
  }, 5);
  await vi.waitFor(() => expect(clients[0].getDocument().volumes.size).toBeGreaterThan(300), 30_000);
  await firstServer.kill();
  clearInterval(loadTimer);
  await Promise.all(clients.map((client) => waitForStatus(client, ({ isOffline }) => isOffline)));

  const secondServer = await startTestServer({
    databaseUrl: database.url,
    port: Number(new URL(firstServer.url).port),
  });
  onTestFinished(() => secondServer.stop());
  onTestFinished(() => clients.forEach((client) => client.close()));
  for (const client of clients) client.retryConnection();
  await Promise.all(clients.map(waitUntilSynced));

  // Clients never resend an acknowledged edit, and a create that is applied twice raises a notice.
  expect((await secondServer.context.hub.readDocument(sceneId)).volumes.size).toBe(editCount);
  expect(handleNotice).not.toHaveBeenCalled();
});
