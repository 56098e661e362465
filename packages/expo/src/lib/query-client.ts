import { QueryClient } from '@tanstack/react-query';
import { useAuthStore } from '~/store/auth-store';
import { getHttpStatus } from './errors';

const MAX_RETRY_COUNT = 1;

function isRetryable(error: unknown): boolean {
  const status = getHttpStatus(error);
  return status === undefined || status >= 500;
}

// With networkMode 'always', an offline request fails and shows its error instead of pausing.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isRetryable(error),
    },
    mutations: { networkMode: 'always' },
  },
});

// Query keys do not name the user, so the next user must not find these entries.
useAuthStore.subscribe(({ token }, previous) => {
  if (token === null && previous.token !== null) queryClient.clear();
});
