import type { AppRouter } from '@basswood/server/router';
import { createTRPCClient, httpLink, type TRPCClient } from '@trpc/client';
import type { InMemoryMailer } from '../stand-ins/mailer';

export interface ApiClient {
  trpc: TRPCClient<AppRouter>;
  /** Requests `path` with the client's bearer token. */
  fetch(path: string, init?: RequestInit): Promise<Response>;
}

export interface TestUser extends ApiClient {
  userId: string;
  email: string;
  displayName: string;
  token: string;
}

export function createApiClient(serverUrl: string, token?: string): ApiClient {
  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  return {
    trpc: createTRPCClient<AppRouter>({ links: [httpLink({ url: `${serverUrl}/api/trpc`, headers })] }),
    fetch: (path, init) => fetch(serverUrl + path, { ...init, headers: { ...headers, ...init?.headers } }),
  };
}

/** Signs in through the API, as the app does. */
export async function signInByEmail(
  serverUrl: string,
  inbox: Pick<InMemoryMailer, 'getLatestCode'>,
  email: string,
  displayName: string,
): Promise<TestUser> {
  const { auth } = createApiClient(serverUrl).trpc;
  await auth.requestCode.mutate({ email });
  const { token, account } = await auth.verifyCode.mutate({ email, code: inbox.getLatestCode(email) });
  const client = createApiClient(serverUrl, token);
  await client.trpc.account.update.mutate({ displayName });
  return { ...client, userId: account.id, email, displayName, token };
}
