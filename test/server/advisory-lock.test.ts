import { afterAll, beforeAll, expect, test } from 'vitest';
import type { TestServer } from '../support/server';
import { createSharedScene, openScene, startServerWithoutMap } from './fixtures';

const POLL_OPTIONS = { timeout: 10_000 };

let server: TestServer;

beforeAll(async () => {
  server = await startServerWithoutMap();
});
afterAll(() => server.stop());

const getHealthStatus = async ({ url }) => (await fetch(`${url}/api/health`)).status;

function listAdvisoryLocks() {
  return server.context.db.$client`
    select pid, objid::bigint as key from pg_locks join pg_database on pg_database.oid = database
    where locktype = 'advisory' and datname = current_database()`;
}

test('a second server on the same database gives up with a clear message', async () => {
  await expect(startServerWithoutMap({ databaseUrl: server.databaseUrl, lockTimeoutMs: 0 })).rejects.toThrow(
    'Another Basswood server is using this database.',
  );
});

test('a waiting server starts once the first has stopped', async () => {
  const waitingServer = startServerWithoutMap({ databaseUrl: server.databaseUrl });
  await server.restart(async () => {
    const secondServer = await waitingServer;
    expect(await getHealthStatus(secondServer)).toBe(200);
    await secondServer.stop();
  });
});

test('a server that loses the lock closes its sockets and is unavailable until it regains it', async () => {
  const { sceneId, owner } = await createSharedScene(server);
  const socket = await openScene(server, sceneId, owner);
  const sql = server.context.db.$client;
  const [{ pid, key }] = await listAdvisoryLocks();

  // A queued request takes the lock before the server can retry.
  const otherConnection = await sql.reserve();
  const lockRequest = otherConnection`select pg_advisory_lock(${key}::bigint)`.execute();
  await expect.poll(listAdvisoryLocks, POLL_OPTIONS).toHaveLength(2);
  await sql`select pg_terminate_backend(${pid})`;
  await lockRequest;

  expect(await socket.closed).toBe('unavailable');
  expect(await getHealthStatus(server)).toBe(503);

  await otherConnection`select pg_advisory_unlock_all()`;
  otherConnection.release();
  await expect.poll(() => getHealthStatus(server), POLL_OPTIONS).toBe(200);
  await openScene(server, sceneId, owner);
});
