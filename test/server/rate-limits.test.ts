import { expect, onTestFinished, test } from 'vitest';
import {
  createSharedScene,
  createUser,
  listStoredFiles,
  postFile,
  uploadFile,
  startServerWithoutMap,
} from './fixtures';

async function startLimitedServer(options) {
  const server = await startServerWithoutMap(options);
  onTestFinished(() => server.stop());
  return server;
}

/** Tries an unknown invite code from a new account for each X-Forwarded-For value, and returns the statuses. */
async function guessInviteCodes(server, forwardedForValues) {
  const statuses = [];
  for (const forwardedFor of forwardedForValues) {
    const user = await createUser(server);
    const response = await user.fetch('/api/trpc/scenes.join', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': forwardedFor },
      body: JSON.stringify({ code: '000000' }),
    });
    statuses.push(response.status);
  }
  return statuses;
}

test('without a trusted proxy, X-Forwarded-For does not change the client address', async () => {
  const server = await startLimitedServer({ rateLimits: { joinFailuresPerAddress: 1 } });
  expect(await guessInviteCodes(server, ['192.0.2.1', '192.0.2.2'])).toEqual([404, 429]);
});

test('behind a proxy, the client is the address that it appends, or the /64 of an IPv6 address', async () => {
  const server = await startLimitedServer({
    trustedProxyCount: 1,
    rateLimits: { joinFailuresPerAddress: 1 },
  });
  const expectedStatuses = {
    '192.0.2.1': 404,
    '192.0.2.2': 404,
    '192.0.2.3, 192.0.2.1': 429,
    '::ffff:192.0.2.1': 429,
    '2001:db8:0:1::1': 404,
    '2001:db8:0:1::2': 429,
    '2001:db8:0:2::1': 404,
  };
  expect(await guessInviteCodes(server, Object.keys(expectedStatuses))).toEqual(
    Object.values(expectedStatuses),
  );
});

test('join failures are limited across all accounts and addresses', async () => {
  const server = await startLimitedServer({ trustedProxyCount: 1, rateLimits: { joinFailuresOverall: 2 } });
  expect(await guessInviteCodes(server, ['192.0.2.1', '192.0.2.2', '192.0.2.3'])).toEqual([404, 404, 429]);
});

test('an upload past the hourly quota of its account is refused and not stored', async () => {
  const server = await startLimitedServer({ rateLimits: { uploadBytesPerAccount: 1000 } });
  const { sceneId, editor } = await createSharedScene(server);
  const storagePath = await uploadFile(editor, sceneId, 'reference', Buffer.alloc(600));
  expect((await postFile(editor, sceneId, 'reference', Buffer.alloc(600))).status).toBe(429);
  expect(await listStoredFiles(server)).toEqual([storagePath]);
});
