import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import type { IconName } from '~/components/Icon';
import type { ApiInputs, ApiOutputs } from '~/lib/api';
import { UserFacingError } from '~/lib/errors';
import { createId } from '~/lib/ids';

export type IdentityProvider = ApiOutputs['auth']['providers'][number];
type AuthorizationGrant = ApiInputs['auth']['signInWithProvider'];

const BRAND_ICONS = ['google', 'apple', 'microsoft', 'gitlab', 'slack'] as const;

export function getProviderIcon({ id }: IdentityProvider): IconName {
  return BRAND_ICONS.find((name) => name === id) ?? 'key-outline';
}

/** Runs the provider's PKCE flow in a browser. Returns the grant for the server, or null if cancelled. */
export async function requestGrant(provider: IdentityProvider): Promise<AuthorizationGrant | null> {
  const { id: providerId, label, clientId, scopes, authorizationEndpoint } = provider;
  const redirectUri = makeRedirectUri({ path: 'oauth' });
  const nonce = createId();
  const request = new AuthRequest({ clientId, scopes, redirectUri, extraParams: { nonce } });

  const result = await request.promptAsync({ authorizationEndpoint }).catch((cause: unknown) => {
    throw new UserFacingError(`Could not open ${label}. Allow pop-up windows, then try again.`, { cause });
  });
  if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw new UserFacingError(`${label} could not sign you in. Try again.`, { cause: result.error });
  }
  if (result.type !== 'success' || request.codeVerifier === undefined) return null;
  return { providerId, code: result.params.code, codeVerifier: request.codeVerifier, redirectUri, nonce };
}
