import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { enterText, pressControl } from './controls';

interface MailingServer {
  mailer: { getLatestCode(email: string): string };
}

/** Makes a new account through the Sign-in screen that `page` shows. */
export async function signUp(page: Page, server: MailingServer, displayName: string) {
  const email = `${randomUUID()}@example.com`;
  await enterText(page, 'E-mail', ` ${email.toUpperCase()} `);
  await pressControl(page, 'Send me a code');
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await enterText(page, 'Code', server.mailer.getLatestCode(email));
  await enterText(page, 'Display name', displayName);
  await pressControl(page, 'Continue');
}
