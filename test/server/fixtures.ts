import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { createSignIn, findOrCreateUser, updateAccount } from '@basswood/server';
import { PNG } from 'pngjs';
import { expect } from 'vitest';
import { createApiClient, type ApiClient, type TestUser } from '../support/api-client';
import { startTestServer, type TestServer, type TestServerOptions } from '../support/server';
import { openSocket } from '../support/socket';

export const MINUTE_MS = 60_000;

/** Skips the import of the bundled district, which is most of a server's start-up time. */
export function startServerWithoutMap(options: TestServerOptions = {}) {
  return startTestServer({ mapDataDirectory: undefined, ...options });
}

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** Creates a signed-in user without the three requests of `server.signIn`. */
export async function createUser({ context, url }: TestServer, displayName = 'Aino'): Promise<TestUser> {
  const email = createEmail();
  const userId = await findOrCreateUser(context.db, email, context.clock.now());
  await updateAccount(context.db, userId, { displayName });
  const token = await createSignIn(context, userId);
  return { ...createApiClient(url, token), userId, email, displayName, token };
}

/** Creates an empty scene with one new user in each role. */
export async function createSharedScene(server: TestServer) {
  const [owner, editor, viewer] = await Promise.all(
    ['Aino', 'Mateo', 'Priya'].map((name) => createUser(server, name)),
  );
  const scene = await server.seedScene(owner, { name: 'Library' });
  await server.addMember(scene.sceneId, editor, 'editor');
  await server.addMember(scene.sceneId, viewer, 'viewer');
  return { ...scene, owner, editor, viewer };
}

/** Matches a rejected tRPC call. */
export function matchApiError(httpStatus: number, message: unknown = expect.any(String)) {
  return { message, data: { httpStatus } };
}

export function createAdjustableClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advanceTime: (durationMs: number) => void (offsetMs += durationMs),
  };
}

export function createPng(width = 4, height = 3): Buffer {
  return PNG.sync.write(new PNG({ width, height }));
}

export function postFile(client: ApiClient, sceneId: string, kind: string, body) {
  return client.fetch(`/api/scenes/${sceneId}/files?kind=${kind}`, { method: 'POST', body, duplex: 'half' });
}

/** Returns the storage path. */
export async function uploadFile(client: ApiClient, sceneId: string, kind: string, body): Promise<string> {
  const response = await postFile(client, sceneId, kind, body);
  expect(response.status).toBe(201);
  return (await response.json()).storagePath;
}

/** Returns a request body that sends one chunk, and its last when `finish` is called. */
export function createPausedBody() {
  let finish!: () => void;
  const finished = new Promise<void>((resolve) => (finish = resolve));
  async function* generateChunks() {
    yield Buffer.from('first,');
    await finished;
    yield Buffer.from('last');
  }
  return { body: generateChunks(), finish };
}

export function listStoredFiles(server: TestServer) {
  return readdir(server.filesDirectory);
}

/** Runs the app's half of the authorization code flow against the first provider. */
export async function requestGrant(client: ApiClient) {
  const [provider] = await client.trpc.auth.providers.query();
  const grant = {
    providerId: provider.id,
    codeVerifier: randomBytes(32).toString('base64url'),
    redirectUri: 'basswood://oauth',
    nonce: randomUUID(),
  };
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: provider.clientId,
    scope: provider.scopes.join(' '),
    redirect_uri: grant.redirectUri,
    nonce: grant.nonce,
    code_challenge: createHash('sha256').update(grant.codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
  const response = await fetch(`${provider.authorizationEndpoint}?${query}`, { redirect: 'manual' });
  return { ...grant, code: new URL(response.headers.get('Location')!).searchParams.get('code')! };
}

/** Returns a socket that has received its welcome. */
export async function openScene(server: TestServer, sceneId: string, user: TestUser) {
  const socket = openSocket(server.url, sceneId, user.token);
  expect(await socket.readMessage('welcome')).not.toBeNull();
  return socket;
}
