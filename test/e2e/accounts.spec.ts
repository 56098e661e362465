import type { Page } from '@playwright/test';
import { enterText, pressControl } from './support/controls';
import { EditorDriver } from './support/editor-driver';
import { expect, test } from './support/fixtures';
import { signUp } from './support/sign-up';
import { storeCredentials } from './support/storage';

async function expectOpenScene(page: Page, name: string) {
  await EditorDriver.attach(page);
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

/** Reloads without letting the app see the page being hidden, which is how a crash appears to it. */
async function crashAndReload(page: Page) {
  await page.evaluate(() => addEventListener('visibilitychange', (event) => event.stopPropagation(), true));
  await page.reload();
  await expect(page.getByText('Basswood closed unexpectedly')).toBeVisible();
}

test('acceptance check 1: a new account sees the empty state', async ({ page, server }) => {
  await page.goto(server.url);
  await signUp(page, server, 'Mirel');

  await expect(page.getByRole('button', { name: 'New scene' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Join with code' })).toBeVisible();
});

test('a social login makes an account', async ({ page, server }) => {
  await page.goto(server.url);
  await pressControl(page, 'Continue with Studio ID');
  await enterText(page, 'Display name', 'Tomas');
  await pressControl(page, 'Continue');
  await pressControl(page, 'Settings', 'tab');

  await expect(page.getByText('Connected')).toBeVisible();
});

test('a copied invite link survives a reload and signing in', async ({
  page,
  server,
  createUser,
  createPage,
  openEditor,
}) => {
  const owner = await createUser('Mirel');
  const { sceneId } = await server.seedScene(owner, { name: 'Linden Yard' });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  const panel = await (await openEditor(owner, sceneId)).openPanel('Share');
  await pressControl(page, 'Copy invite link');
  await expect(page.getByText('Invite link copied')).toBeVisible();

  const guestPage = await createPage();
  await guestPage.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(guestPage.getByText('Sign in to join')).toBeVisible();
  await guestPage.reload();
  await signUp(guestPage, server, 'Ilona');

  await expectOpenScene(guestPage, 'Linden Yard');
  await expect(panel.getByRole('button', { name: 'Role of Ilona: Viewer' })).toBeVisible();
});

test('a code typed in lower case with spaces joins the scene', async ({ page, server, createUser }) => {
  const { inviteCode } = await server.seedScene(await createUser('Mirel'), { name: 'Linden Yard' });
  await storeCredentials(page, await createUser('Ilona'));
  await page.goto(server.url);
  await pressControl(page, 'Join with code');
  await enterText(page, 'Invite code', ` ${inviteCode.slice(0, 3)} ${inviteCode.slice(3)} `.toLowerCase());
  await pressControl(page, 'Join');

  await expectOpenScene(page, 'Linden Yard');
});

test('reload and Back keep the place', async ({ page, server, createUser }) => {
  await storeCredentials(page, await createUser('Mirel'));
  await page.goto(server.url);
  await pressControl(page, 'New scene');
  await enterText(page, 'Name', 'Reed Bay sauna');
  await pressControl(page, 'Create');
  await expectOpenScene(page, 'Reed Bay sauna');

  await page.reload();
  await expectOpenScene(page, 'Reed Bay sauna');
  await expect(page).toHaveTitle('Reed Bay sauna · Basswood');

  await page.goBack();
  await expect(page.getByRole('button', { name: 'Reed Bay sauna Updated just now Owner' })).toBeVisible();
  await expect(page).toHaveTitle('Scenes · Basswood');
});

test('leaving a scene that a link opened leads to Scenes', async ({
  page,
  server,
  createUser,
  openEditor,
}) => {
  const user = await createUser('Mirel');
  await openEditor(user, (await server.seedScene(user, { name: 'Linden Yard' })).sceneId);
  await pressControl(page, 'Back to scenes');

  await expect(page.getByRole('heading', { name: 'Scenes' })).toBeVisible();
  await expect(page).toHaveURL(`${server.url}/`);
});

test('after a crash, a new empty scene is offered in place of the last one', async ({
  page,
  server,
  createUser,
  openEditor,
}) => {
  const user = await createUser('Mirel');
  await openEditor(user, (await server.seedScene(user, { name: 'Linden Yard' })).sceneId);
  await crashAndReload(page);
  await pressControl(page, 'New empty scene');
  await enterText(page, 'Name', 'Fresh start');
  await pressControl(page, 'Create');

  await expectOpenScene(page, 'Fresh start');
});

test('a scene that is open in another tab is not taken for a crash', async ({
  context,
  server,
  createUser,
  openEditor,
}) => {
  const user = await createUser('Mirel');
  await openEditor(user, (await server.seedScene(user, { name: 'Linden Yard' })).sceneId);
  const secondTab = await context.newPage();
  await secondTab.goto(server.url);

  await expect(secondTab.getByRole('heading', { name: 'Scenes' })).toBeVisible();
});

test('a duplicated tab is not taken for a crash', async ({ page, server, createUser, openEditor }) => {
  const user = await createUser('Mirel');
  await openEditor(user, (await server.seedScene(user, { name: 'Linden Yard' })).sceneId);
  const duplicateTab = page.waitForEvent('popup');
  // Like Duplicate Tab, this copies the page's sessionStorage.
  await page.evaluate(() => void window.open(location.href));

  await expectOpenScene(await duplicateTab, 'Linden Yard');
});

test('the next user of a browser sees none of the previous user’s scenes', async ({
  page,
  server,
  createUser,
}) => {
  const user = await createUser('Mirel');
  await server.seedScene(user, { name: 'Linden Yard' });
  await storeCredentials(page, user);
  await page.goto(server.url);
  await expect(page.getByText('Linden Yard')).toBeVisible();
  await pressControl(page, 'Settings', 'tab');
  await pressControl(page, 'Sign out');
  await expect(page.getByRole('dialog')).toBeVisible();
  await pressControl(page, 'Sign out');

  await page.route('**/scenes.list*', (route) => route.abort());
  await signUp(page, server, 'Ilona');

  await expect(page.getByText('Could not load your scenes')).toBeVisible();
  await expect(page.getByText('Linden Yard')).toHaveCount(0);
});
