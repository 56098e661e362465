import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { createOpenIdProvider } from '@basswood/server';
import { startLocalIdentityProvider, type LocalIdentityProvider } from '../stand-ins/identity-provider';
import { createApiClient, type ApiClient } from '../support/api-client';
import type { TestServer } from '../support/server';
import { createUser, matchApiError, requestGrant, startServerWithoutMap } from './fixtures';

let identityProvider: LocalIdentityProvider;
let server: TestServer;
let client: ApiClient;

beforeAll(async () => {
  identityProvider = await startLocalIdentityProvider();
  server = await startServerWithoutMap({ services: { identityProviders: [identityProvider.provider] } });
  client = createApiClient(server.url);
});
beforeEach(() => {
  identityProvider.claims = { sub: randomUUID() };
});
afterAll(() => Promise.all([server.stop(), identityProvider.stop()]));

async function signInWithProvider(grantOverrides = {}) {
  return client.trpc.auth.signInWithProvider.mutate({ ...(await requestGrant(client)), ...grantOverrides });
}

test('a new identity gets a working token and an account without an e-mail address', async () => {
  const { token } = await signInWithProvider();
  expect(await createApiClient(server.url, token).trpc.account.get.query()).toMatchObject({
    email: null,
    needsDisplayName: true,
    linkedProviderIds: ['local'],
  });
});

test('the same subject reaches the same account', async () => {
  const { account } = await signInWithProvider();
  expect((await signInWithProvider()).account.id).toBe(account.id);
});

test('an e-mail claim gives no access to the account with that address', async () => {
  const user = await createUser(server);
  Object.assign(identityProvider.claims, { email: user.email, email_verified: true });
  expect((await signInWithProvider()).account.id).not.toBe(user.userId);
});

test('an identity linked while signed in reaches that account', async () => {
  const user = await createUser(server);
  await user.trpc.account.linkProvider.mutate(await requestGrant(client));
  expect((await signInWithProvider()).account.id).toBe(user.userId);
});

test('an identity cannot be linked to a second account', async () => {
  await signInWithProvider();
  const user = await createUser(server);
  await expect(user.trpc.account.linkProvider.mutate(await requestGrant(client))).rejects.toMatchObject(
    matchApiError(409),
  );
});

test.each([
  { aud: 'another-client' },
  { azp: 'another-client' },
  { iss: 'https://another-issuer.example' },
  { nonce: 'another-nonce' },
  { nonce: undefined },
  { exp: 1 },
  { exp: undefined },
])('an ID token with %o is refused', async (claims) => {
  Object.assign(identityProvider.claims, claims);
  await expect(signInWithProvider()).rejects.toMatchObject(matchApiError(400));
});

test('an ID token with the signature of another token is refused', async () => {
  identityProvider.service.once('beforeResponse', ({ body }) => {
    const [header, payload] = body.id_token.split('.');
    body.id_token = [header, payload, body.access_token.split('.')[2]].join('.');
  });
  await expect(signInWithProvider()).rejects.toMatchObject(matchApiError(400));
});

test("an ID token is accepted when the provider's clock is ahead", async () => {
  identityProvider.claims.iat = Math.floor(Date.now() / 1000) + 30;
  expect(await signInWithProvider()).toHaveProperty('token');
});

test('a wrong PKCE verifier is refused', async () => {
  await expect(signInWithProvider({ codeVerifier: 'x'.repeat(43) })).rejects.toMatchObject(
    matchApiError(400),
  );
});

test('a provider that is not configured is refused', async () => {
  await expect(signInWithProvider({ providerId: 'other' })).rejects.toMatchObject(matchApiError(400));
});

test('an unreachable provider is not listed, and is named in the sign-in error', async () => {
  const stoppedProvider = await startLocalIdentityProvider();
  await stoppedProvider.stop();
  const otherServer = await startServerWithoutMap({
    services: { identityProviders: [stoppedProvider.provider], logger: pino({ level: 'silent' }) },
  });
  onTestFinished(() => otherServer.stop());
  const { auth } = createApiClient(otherServer.url).trpc;

  expect(await auth.providers.query()).toEqual([]);
  await expect(auth.signInWithProvider.mutate(await requestGrant(client))).rejects.toMatchObject(
    matchApiError(502, 'Studio ID could not be reached. Try again.'),
  );
});

test('a client secret is sent to the token endpoint', async () => {
  let tokenRequest;
  identityProvider.service.once('beforeResponse', (_response, request) => (tokenRequest = request.body));
  const provider = createOpenIdProvider({ ...identityProvider.settings, clientSecret: 'secret' });
  await provider.redeemGrant(await requestGrant(client));
  expect(tokenRequest).toMatchObject({ client_id: 'basswood', client_secret: 'secret' });
});
