import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { TestUser } from '../../support/server';

/** Makes the next page load find `user` signed in, as after an earlier visit. Later reloads are left alone. */
export async function storeCredentials(
  page: Page,
  user: TestUser,
  otherEntries: Record<string, string> = {},
): Promise<void> {
  const state = { token: user.token, account: await user.trpc.account.get.query() };
  const entries = { 'basswood.auth': JSON.stringify({ state, version: 1 }), ...otherEntries };
  await page.addInitScript(
    ([marker, initialEntries]) => {
      if (location.protocol !== 'http:' || sessionStorage.getItem(marker)) return;
      sessionStorage.setItem(marker, 'stored');
      for (const [key, value] of Object.entries(initialEntries)) localStorage.setItem(key, value);
    },
    [randomUUID(), entries] as const,
  );
}
