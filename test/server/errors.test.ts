import { pino } from 'pino';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import type { TestServer, TestUser } from '../support/server';
import { createUser, startServerWithoutMap } from './fixtures';

let server: TestServer;
let user: TestUser;
let errorLog: string[];

beforeAll(async () => {
  const logger = pino({ level: 'error' }, { write: (line) => errorLog.push(line) });
  server = await startServerWithoutMap({ services: { logger } });
  user = await createUser(server);
});
beforeEach(() => {
  errorLog = [];
});
afterAll(() => server.stop());

test.each([
  ['malformed JSON', 400, '{"displayName":'],
  ['a value of the wrong type', 400, '{"displayName":7}'],
  ['a body over 64 KB', 413, JSON.stringify({ displayName: 'x'.repeat(70_000) })],
])('%s gets status %i and logs no error', async (_name, expectedStatus, body) => {
  const response = await user.fetch('/api/trpc/account.update', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body,
  });
  expect(response.status).toBe(expectedStatus);
  expect(errorLog).toEqual([]);
});

test.each(['/api/trpc/scenes.list', '/api/files/unknown', '/api/scenes/unknown/snapshot'])(
  'a database failure in %s is logged, and neither shown nor reported as a refused token',
  async (path) => {
    const sql = server.context.db.$client;
    await sql`alter table sign_ins rename to missing`;
    onTestFinished(() => sql`alter table missing rename to sign_ins`);

    const response = await user.fetch(path);
    expect(response.status).toBe(500);
    expect(await response.text()).not.toMatch(/sign_ins|stack/);
    expect(errorLog).toEqual([expect.stringContaining('sign_ins')]);
  },
);
