import { verifyWithJwks } from 'hono/jwt';
import { z } from 'zod';
import type { AuthorizationGrant, IdentityProvider } from './identity-provider';

const REQUEST_TIMEOUT_MS = 5000;
const ID_TOKEN_ALGORITHMS = ['RS256', 'PS256', 'ES256', 'EdDSA'] as const;

const metadataSchema = z.object({
  authorization_endpoint: z.url(),
  token_endpoint: z.url(),
  jwks_uri: z.url(),
});
const keySetSchema = z.object({ keys: z.array(z.looseObject({ kty: z.string() })) });
const tokenResponseSchema = z.object({ id_token: z.string() });
const claimsSchema = z.object({
  sub: z.string().min(1),
  exp: z.number(),
  nonce: z.string(),
  azp: z.string().optional(),
});

type ProviderMetadata = z.infer<typeof metadataSchema>;

export interface OpenIdSettings extends Pick<IdentityProvider, 'id' | 'label' | 'issuer' | 'clientId'> {
  clientSecret?: string;
}

export function createOpenIdProvider(settings: OpenIdSettings): IdentityProvider {
  const { id, label, issuer, clientId } = settings;
  const discoveryUrl = `${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`;
  let cachedMetadata: ProviderMetadata | undefined;

  // Discovery is lazy, so that an outage at the provider cannot stop the server from starting.
  async function getMetadata(): Promise<ProviderMetadata> {
    cachedMetadata ??= metadataSchema.parse(await fetchJson(discoveryUrl));
    return cachedMetadata;
  }

  return {
    id,
    label,
    issuer,
    clientId,
    getAuthorizationEndpoint: async () => (await getMetadata()).authorization_endpoint,
    async redeemGrant(grant) {
      const metadata = await getMetadata();
      const idToken = await fetchIdToken(settings, metadata, grant);
      return idToken === null ? null : verifySubject(settings, metadata, idToken, grant.nonce);
    },
  };
}

async function fetchIdToken(
  { clientId, clientSecret }: OpenIdSettings,
  metadata: ProviderMetadata,
  grant: AuthorizationGrant,
): Promise<string | null> {
  const body = new URLSearchParams({
    grant_type: 'authorization_code',
    client_id: clientId,
    code: grant.code,
    code_verifier: grant.codeVerifier,
    redirect_uri: grant.redirectUri,
  });
  if (clientSecret) body.set('client_secret', clientSecret);
  const response = await fetch(metadata.token_endpoint, {
    method: 'POST',
    body,
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  // RFC 6749, section 5.2: an invalid, expired or reused code gives status 400.
  if (response.status === 400) return null;
  return tokenResponseSchema.parse(await readJson(response)).id_token;
}

async function verifySubject(
  { issuer, clientId }: OpenIdSettings,
  metadata: ProviderMetadata,
  idToken: string,
  expectedNonce: string,
): Promise<string | null> {
  const { keys } = keySetSchema.parse(await fetchJson(metadata.jwks_uri));
  // hono/jwt allows no clock skew, so it would reject a fresh token's `iat` and `nbf` if the provider's clock is ahead.
  const verification = { iss: issuer, aud: clientId, iat: false, nbf: false };
  const payload = await verifyWithJwks(idToken, {
    keys,
    verification,
    allowedAlgorithms: ID_TOKEN_ALGORITHMS,
  }).catch(() => null);
  const claims = claimsSchema.safeParse(payload).data;
  if (!claims || claims.nonce !== expectedNonce) return null;
  return (claims.azp ?? clientId) === clientId ? claims.sub : null;
}

async function fetchJson(url: string): Promise<unknown> {
  return readJson(await fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) }));
}

function readJson(response: Response): Promise<unknown> {
  if (!response.ok) throw new Error(`${response.url} responded with status ${response.status}`);
  return response.json();
}
