import { createOpenIdProvider } from '@basswood/server';
import { OAuth2Server } from 'oauth2-mock-server';

export type LocalIdentityProvider = Awaited<ReturnType<typeof startLocalIdentityProvider>>;

/**
 * Starts an OpenID Connect provider that approves every authorization request at once. Hand `provider` to the
 * server; assign to `claims` to change the next ID tokens, such as their `sub`.
 */
export async function startLocalIdentityProvider({ host = '127.0.0.1', port = 0 } = {}) {
  const server = new OAuth2Server();
  await server.issuer.keys.generate('RS256');
  await server.start(port, host);

  const settings = { id: 'local', label: 'Studio ID', issuer: server.issuer.url!, clientId: 'basswood' };
  const standIn = {
    settings,
    provider: createOpenIdProvider(settings),
    claims: {} as Record<string, unknown>,
    service: server.service,
    stop: () => server.stop(),
  };
  server.service.on('beforeTokenSigning', (token) => Object.assign(token.payload, standIn.claims));
  return standIn;
}
