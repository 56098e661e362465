import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { expectAccessible } from './support/accessibility';
import { enterText, pressControl } from './support/controls';
import { test as baseTest, expect } from './support/fixtures';
import { storeCredentials } from './support/storage';

const LONGEST_NAME = 'Harbour warehouse conversion, phase two, with the roof terrace and winter garden';

const test = baseTest.extend<{ consoleErrors: string[] }>({
  consoleErrors: [
    async ({ page }, provide) => {
      const errors: string[] = [];
      page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

async function checkScreen(page: Page, heading: string | RegExp) {
  await expect(page.getByRole('heading', { name: heading, exact: true })).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
}

test('Sign-in', async ({ page, server }) => {
  const email = `${randomUUID()}@example.com`;
  await page.goto(server.url);
  await expect(page.getByText('or continue with')).toBeVisible();
  await checkScreen(page, 'Basswood');

  await enterText(page, 'E-mail', email);
  await pressControl(page, 'Send me a code');
  await checkScreen(page, 'Check your e-mail');

  await enterText(page, 'Code', server.mailer.getLatestCode(email));
  await checkScreen(page, 'What should we call you?');
});

test('the empty state, New scene and Join', async ({ page, server, createUser }) => {
  await storeCredentials(page, await createUser('Mirel'));
  await page.goto(server.url);
  await checkScreen(page, 'Start with a block');

  await pressControl(page, 'New scene');
  await pressControl(page, 'Create');
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await checkScreen(page, 'New scene');
  await pressControl(page, 'Cancel');

  await pressControl(page, 'Join with code');
  await checkScreen(page, 'Join a scene');
});

test('Scenes with its menu and confirmation', async ({ page, server, createUser }) => {
  const user = await createUser('Mirel');
  const { sceneId } = await server.seedScene(user, { name: LONGEST_NAME });
  await server.addMember(sceneId, await createUser('Ilona'), 'editor');
  await storeCredentials(page, user);
  await page.goto(server.url);
  await expect(page.getByText('Owner')).toBeInViewport({ ratio: 1 });
  await checkScreen(page, 'Scenes');

  await pressControl(page, /^Actions for/);
  await expect(page.getByRole('menu')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);

  await pressControl(page, 'Delete', 'menuitem');
  await checkScreen(page, /^Delete/);
});

test('Settings', async ({ page, server, createUser }) => {
  await storeCredentials(page, await createUser(LONGEST_NAME));
  await page.goto(`${server.url}/settings`);
  await expect(page.getByText('Studio ID')).toBeVisible();
  await checkScreen(page, 'Settings');

  await pressControl(page, 'Delete account');
  await checkScreen(page, 'Delete your account?');
  await pressControl(page, 'Cancel');

  await pressControl(page, 'Scenes', 'tab');
  await checkScreen(page, 'Start with a block');
});

test('Share', async ({ page, server, createUser, openEditor }) => {
  const user = await createUser('Mirel');
  const { sceneId } = await server.seedScene(user, { name: LONGEST_NAME });
  await server.addMember(sceneId, await createUser(LONGEST_NAME), 'editor');
  await (await openEditor(user, sceneId)).openPanel('Share');

  await checkScreen(page, 'Invite code');
});

test('a scene can be renamed with the keyboard alone', async ({ page, server, createUser }) => {
  const user = await createUser('Mirel');
  await server.seedScene(user, { name: 'Linden Yard' });
  await storeCredentials(page, user);
  await page.goto(server.url);

  await page.getByRole('button', { name: 'Actions for Linden Yard' }).press('Enter');
  await expect(page.getByRole('menuitem', { name: 'Open' })).toBeFocused();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.insertText('Alder Street');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('button', { name: /^Alder Street/ })).toBeVisible();
});
