import { z } from 'zod';

/** The result of an authorization code flow with PKCE, which the app runs. */
export const authorizationGrantSchema = z.object({
  providerId: z.string().max(64),
  code: z.string().min(1).max(4096),
  codeVerifier: z.string().min(43).max(128),
  redirectUri: z.url().max(2048),
  nonce: z.string().min(16).max(256),
});
export type AuthorizationGrant = z.infer<typeof authorizationGrantSchema>;

export interface IdentityProvider {
  id: string;
  /** The name on the sign-in button. */
  label: string;
  issuer: string;
  clientId: string;
  getAuthorizationEndpoint(): Promise<string>;
  /** Returns the verified subject, or null if the grant is invalid. Rejects if the provider is unreachable. */
  redeemGrant(grant: AuthorizationGrant): Promise<string | null>;
}
