import type { AppRouter } from '@basswood/server/router';
import { createTRPCClient, httpLink } from '@trpc/client';
import type { inferRouterInputs, inferRouterOutputs } from '@trpc/server';
import { createTRPCOptionsProxy } from '@trpc/tanstack-react-query';
import { clearCredentials, getToken } from '~/store/auth-store';
import { API_URL } from './api-url';
import { queryClient } from './query-client';

export type ApiInputs = inferRouterInputs<AppRouter>;
export type ApiOutputs = inferRouterOutputs<AppRouter>;

const CALL_TIMEOUT_MS = 20_000;

/** Sends the bearer token with a request to the server. A 401 response returns the app to Sign-in. */
export async function fetchWithToken(url: string, init: RequestInit = {}): Promise<Response> {
  const token = getToken();
  const headers = new Headers(init.headers);
  if (token !== null) headers.set('Authorization', `Bearer ${token}`);
  const response = await fetch(url, { ...init, headers });
  // A late response to an earlier token must not end a newer sign-in.
  if (response.status === 401 && token !== null && token === getToken()) clearCredentials();
  return response;
}

/** Android's HTTP client has no timeout, so a stalled call would keep its form busy indefinitely. */
async function fetchWithTimeout(url: string, init?: RequestInit): Promise<Response> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), CALL_TIMEOUT_MS);
  init?.signal?.addEventListener('abort', () => controller.abort());
  try {
    return await fetchWithToken(url, { ...init, signal: controller.signal });
  } finally {
    clearTimeout(timeout);
  }
}

/** Calls the server directly: `api.scenes.rename.mutate(input)`. */
export const api = createTRPCClient<AppRouter>({
  links: [
    httpLink({
      url: `${API_URL}/api/trpc`,
      fetch: (url, init) => fetchWithTimeout(String(url), init as RequestInit),
    }),
  ],
});

/** Builds react-query options: `useQuery(trpc.scenes.list.queryOptions())`. */
export const trpc = createTRPCOptionsProxy<AppRouter>({ client: api, queryClient });
