import type { Account } from '@basswood/core/accounts';
import { decodeJwt } from 'jose/jwt/decode';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { secureStorage } from '~/lib/secure-storage';

interface AuthState {
  /** Null while signed out. */
  token: string | null;
  /** Stays in memory after sign-out, because unmounting screens still read it. */
  account: Account | null;
  /** True when the sign-in ended without the user asking for it. */
  hasExpired: boolean;
}

export const useAuthStore = create<AuthState>()(
  persist((): AuthState => ({ token: null, account: null, hasExpired: false }), {
    name: 'basswood.auth',
    version: 1,
    storage: createJSONStorage(() => secureStorage),
    partialize: ({ token, account }) => ({ token, account: token === null ? null : account }),
    skipHydration: true,
  }),
);

export function setCredentials(credentials: { token: string; account: Account }): void {
  useAuthStore.setState(credentials);
}

export function setAccount(account: Account): void {
  useAuthStore.setState({ account });
}

/** Returns the app to Sign-in. Offline queues are stored separately and are kept. */
export function clearCredentials(reason: 'expired' | 'signedOut' = 'expired'): void {
  useAuthStore.setState({ token: null, hasExpired: reason === 'expired' });
}

export function getToken(): string | null {
  return useAuthStore.getState().token;
}

/** Loads the stored credentials without contacting the server, so that the app starts offline. */
export async function restoreCredentials(): Promise<void> {
  await useAuthStore.persist.rehydrate();
  const token = getToken();
  if (token !== null && (decodeJwt(token).exp ?? Infinity) * 1000 <= Date.now()) clearCredentials();
}

export function useAccount(): Account {
  const account = useAuthStore((state) => state.account);
  if (!account) throw new Error('useAccount requires a signed-in user.');
  return account;
}

/** True once the user has a token and has chosen a display name. */
export function useIsSignedIn(): boolean {
  return useAuthStore(({ token, account }) => token !== null && account?.needsDisplayName === false);
}
