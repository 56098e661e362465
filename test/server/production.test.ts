import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cp, mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { buildDistribution } from '../../scripts/distribution';
import { createApiClient, signInByEmail } from '../support/api-client';
import { createFlat } from '../support/buildings';
import { createProductionSettings, startBuiltServer } from '../support/built-server';
import { createTestDatabase } from '../support/database';
import { startTestServer } from '../support/server';
import { startSmtpServer } from '../support/smtp-server';
import {
  createEmail,
  createPausedBody,
  createPng,
  createUser,
  matchApiError,
  postFile,
  uploadFile,
} from './fixtures';

const INDEX_PAGE = '<!doctype html><title>Basswood</title>';
const SCRIPT_NAME = `index-${'0123456789abcdef'.repeat(2)}.js`;
const SCRIPT = 'console.log("Basswood");'.repeat(100);
const runCommand = promisify(execFile);

let temporaryDirectory: string;
let distributionDirectory: string;
let smtpServer;

beforeAll(async () => {
  temporaryDirectory = await mkdtemp(join(tmpdir(), 'basswood-production-'));
  distributionDirectory = join(temporaryDirectory, 'dist');
  const webDirectory = join(temporaryDirectory, 'web');
  await mkdir(webDirectory);
  await writeFile(join(webDirectory, 'index.html'), INDEX_PAGE);
  await writeFile(join(webDirectory, SCRIPT_NAME), SCRIPT);
  await buildDistribution(distributionDirectory, webDirectory);
  smtpServer = await startSmtpServer();
});

afterAll(async () => {
  await smtpServer.stop();
  await rm(temporaryDirectory, { recursive: true });
});

function createSettings(databaseUrl) {
  return createProductionSettings(databaseUrl, smtpServer.url, join(temporaryDirectory, randomUUID()));
}

/** Starts the distribution on a database of its own, after `prepareSettings`, until the test ends. */
async function startDeployment(prepareSettings = async (_settings) => {}) {
  const database = await createTestDatabase();
  onTestFinished(() => database.drop());
  const settings = createSettings(database.url);
  await prepareSettings(settings);
  const server = await startBuiltServer(distributionDirectory, settings);
  onTestFinished(() => server.stop());
  return { ...server, settings };
}

describe('a running distribution', () => {
  let database;
  let server;

  beforeAll(async () => {
    database = await createTestDatabase();
    server = await startBuiltServer(distributionDirectory, createSettings(database.url));
  });
  afterAll(async () => {
    await server.stop();
    await database.drop();
  });

  test.each(['GET', 'HEAD'])('answers %s /api/health', async (method) => {
    expect((await fetch(`${server.url}/api/health`, { method })).status).toBe(200);
  });

  test('serves a plugin package as a download', async () => {
    const response = await fetch(`${server.url}/downloads/basswood-revit.zip`);
    expect(response.headers.get('Content-Disposition')).toBe('attachment');
    expect(await response.text()).toContain('Basswood.extension/lib/basswood_client.py');
  });

  test('signs a user in with a code sent over SMTP', async () => {
    const user = await signInByEmail(server.url, smtpServer.inbox, createEmail(), 'Aino');
    expect(smtpServer.inbox.messages.at(-1).text).toContain('From: Basswood <basswood@example.com>');
    expect(await user.trpc.scenes.list.query()).toEqual([]);
  });

  test.each(['br', 'gzip'])('serves a hashed script with %s, cached for a year', async (encoding) => {
    const response = await fetch(`${server.url}/${SCRIPT_NAME}`, {
      headers: { 'Accept-Encoding': encoding },
    });
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-encoding': encoding,
      'cache-control': 'public, max-age=31536000, immutable',
      vary: 'Accept-Encoding',
    });
    expect(await response.text()).toBe(SCRIPT);
  });

  test.each(['/', '/join/ABC234'])('serves the index page at %s, revalidated on each use', async (path) => {
    const response = await fetch(server.url + path);
    expect(response.headers.get('Cache-Control')).toBe('no-cache');
    expect(await response.text()).toBe(INDEX_PAGE);
  });

  test.each(['/missing.js', '/api/missing', '/server.mjs', '/..%2Fserver.mjs'])(
    'responds to %s with 404',
    async (path) => {
      expect((await fetch(server.url + path)).status).toBe(404);
    },
  );

  test('forbids inline scripts and framing, and allows WebXR', async () => {
    const { headers } = await fetch(server.url);
    expect(headers.get('Content-Security-Policy').split('; ')).toEqual(
      expect.arrayContaining(["script-src 'self'", "frame-ancestors 'none'"]),
    );
    expect(headers.get('Permissions-Policy')).toContain('xr-spatial-tracking=(self)');
  });

  test('lets no cache store an API response, and no other origin read it', async () => {
    const { headers } = await fetch(`${server.url}/api/trpc/auth.providers`, {
      headers: { Origin: 'https://other.example' },
    });
    expect(headers.get('Cache-Control')).toBe('no-store');
    expect(headers.has('Access-Control-Allow-Origin')).toBe(false);
  });
});

test('the server bundle holds no test login or stand-in', async () => {
  const bundle = await readFile(join(distributionDirectory, 'server.mjs'), 'utf8');
  expect(bundle.match(/^\/\/ (dev|test)\/.*|basswood\.test|oauth2-mock-server/gm)).toBeNull();
});

test('the server refuses to start without settings', async () => {
  await expect(startBuiltServer(distributionDirectory, {})).rejects.toThrow(
    /Exit code 1: Invalid settings:\n {2}DATABASE_URL/,
  );
});

test('a refused SMTP login is reported to the user', async () => {
  const server = await startDeployment(async (settings) => {
    settings.SMTP_URL = `smtp://user:wrong@${new URL(smtpServer.url).host}`;
  });
  await expect(
    createApiClient(server.url).trpc.auth.requestCode.mutate({ email: createEmail() }),
  ).rejects.toMatchObject(
    matchApiError(502, 'The e-mail could not be sent. Check the address and try again.'),
  );
});

test('SIGTERM lets an upload in progress finish, then exits with code 0', async () => {
  const server = await startDeployment();
  const user = await signInByEmail(server.url, smtpServer.inbox, createEmail(), 'Aino');
  const scene = await user.trpc.scenes.create.mutate({
    id: 'scene',
    optionId: 'option',
    name: 'Flat',
    units: 'm',
  });
  const { body, finish } = createPausedBody();
  const response = postFile(user, scene.id, 'reference', body);
  await expect.poll(() => readdir(server.settings.FILES_DIRECTORY), { timeout: 5000 }).toHaveLength(1);

  const exitCode = server.stop();
  const isHealthy = () =>
    fetch(`${server.url}/api/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  await expect.poll(isHealthy, { timeout: 5000 }).toBe(false);
  finish();

  expect((await response).status).toBe(201);
  expect(await exitCode).toBe(0);
});

test('a database dump and a copy of the files restore a scene', async () => {
  const original = await startTestServer();
  onTestFinished(() => original.stop());
  const owner = await createUser(original);
  const { sceneId } = await original.seedScene(owner, {
    name: 'Flat',
    options: [{ name: 'A', volumes: createFlat(1).volumes }],
  });
  const storagePath = await uploadFile(owner, sceneId, 'thumbnail', createPng());

  const restored = await startDeployment(async ({ DATABASE_URL, FILES_DIRECTORY }) => {
    const dumpPath = join(temporaryDirectory, 'basswood.dump');
    await runCommand('pg_dump', ['--format=custom', `--file=${dumpPath}`, original.databaseUrl]);
    await runCommand('pg_restore', ['--no-owner', `--dbname=${DATABASE_URL}`, dumpPath]);
    await cp(original.filesDirectory, FILES_DIRECTORY, { recursive: true });
  });

  const restoredOwner = await signInByEmail(restored.url, smtpServer.inbox, owner.email, owner.displayName);
  const fetchRecordsById = async (user) => {
    const { records } = await (await user.fetch(`/api/scenes/${sceneId}/snapshot`)).json();
    return Object.fromEntries(records.map((record) => [record.entityId, record]));
  };
  const thumbnail = await restoredOwner.fetch(`/api/files/${storagePath}`);
  expect(await restoredOwner.trpc.scenes.list.query()).toEqual(await owner.trpc.scenes.list.query());
  expect(await fetchRecordsById(restoredOwner)).toEqual(await fetchRecordsById(owner));
  expect(Buffer.from(await thumbnail.arrayBuffer())).toEqual(createPng());
});
