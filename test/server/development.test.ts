import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startDevelopmentBackend } from '../../dev/backend';
import { SAMPLES } from '../../dev/samples';
import { TEST_LOGINS } from '../../dev/test-logins';
import { createInMemoryMailer } from '../stand-ins/mailer';
import { createApiClient, signInByEmail } from '../support/api-client';
import { createTestDatabase } from '../support/database';

const mailer = createInMemoryMailer();
let database;
let options;
let backend;

beforeAll(async () => {
  database = await createTestDatabase();
  // The backend must create a missing database.
  await database.drop();
  const address = { host: '127.0.0.1', port: 0 };
  const dataDirectory = await mkdtemp(join(tmpdir(), 'basswood-dev-'));
  options = { databaseUrl: database.url, dataDirectory, mailer, api: address, identityProvider: address };
  backend = await startDevelopmentBackend(options);
});

afterAll(async () => {
  await backend.stop();
  await database.drop();
  await rm(options.dataDirectory, { recursive: true });
});

const getBackendUrl = () => `http://127.0.0.1:${backend.port}`;
const signIn = ({ email, displayName }) => signInByEmail(getBackendUrl(), mailer, email, displayName);

test.each(TEST_LOGINS)('$email is the $role of every sample', async (login) => {
  const scenes = await (await signIn(login)).trpc.scenes.list.query();
  expect(scenes.reverse()).toMatchObject(SAMPLES.map(({ name }) => ({ name, role: login.role })));
});

test('a restart keeps sign-ins and adds no second copy of a sample', async () => {
  const { token } = await signIn(TEST_LOGINS[0]);
  await backend.stop();
  backend = await startDevelopmentBackend(options);
  expect(await createApiClient(getBackendUrl(), token).trpc.scenes.list.query()).toHaveLength(SAMPLES.length);
});
