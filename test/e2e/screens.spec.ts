import { DEFAULT_POSE } from '@basswood/core/camera';
import type { Vec3 } from '@basswood/core/math';
import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { createRectangle, createTestVolume } from '../support/buildings';
import type { SceneSeed } from '../support/server';
import { expectAccessible } from './support/accessibility';
import { enterText, pressControl } from './support/controls';
import { test as baseTest, expect } from './support/fixtures';
import { storeCredentials } from './support/storage';

const LONGEST_NAME = 'Harbour warehouse conversion, phase two, with the roof terrace and winter garden';
const MENU_PANELS = [
  'Options',
  'Volumes',
  'Import',
  'Map context',
  'Program',
  'Export',
  'Plugins',
  'Share',
  'Sun study',
  'Section',
];

function createOfficeOption(name: string, height: number) {
  return {
    name,
    volumes: [
      createTestVolume({
        id: 'tower',
        name: 'Tower',
        programType: 'Office',
        position: [-4, -4, 0],
        size: [8, 8, height],
      }),
    ],
  };
}

const STUDIED_SCENE: SceneSeed = {
  name: LONGEST_NAME,
  options: [createOfficeOption('Low', 3), createOfficeOption('Tall', 9)],
  mapContext: { origin: { lat: 51.5, lon: 0 }, radius: 100 },
  createEdits({ scene }) {
    const points = createRectangle(-4, 5, 8, 4).map(([x, y]): Vec3 => [x, y, 0]);
    const fields = {
      programTypes: scene.programTypes.map((type) => ({ ...type, targetArea: 100 })),
      sunAreas: [{ id: 'yard', name: 'Yard', points, thresholdHours: 2 }],
    };
    return [{ op: 'update', entity: 'scene', fields }];
  },
};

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

test('a menu stays on screen after the window turns', async ({ page, server, createUser }) => {
  const user = await createUser('Mirel');
  await server.seedScene(user, { name: 'Linden Yard' });
  await storeCredentials(page, user);
  await page.goto(server.url);
  await expect(page.getByText('Owner')).toBeVisible();

  await page.setViewportSize({ width: 844, height: 390 });
  await pressControl(page, 'Actions for Linden Yard');

  await expect(page.getByRole('menu')).toHaveCSS('opacity', '1');
  await expect(page.getByRole('menu')).toBeInViewport({ ratio: 1 });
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

test('the editor with every panel, the Components drawer and Compare', async ({
  page,
  server,
  createUser,
  openEditor,
  hasTouch,
}) => {
  const user = await createUser('Mirel');
  const { sceneId } = await server.seedScene(user, STUDIED_SCENE);
  await server.addMember(sceneId, await createUser(LONGEST_NAME), 'editor');
  const editor = await openEditor(user, sceneId, { pose: DEFAULT_POSE });
  await checkScreen(page, LONGEST_NAME);

  await test.step('the inspector', async () => {
    await editor.tap([0, 0, 3]);
    if (hasTouch) await pressControl(page, /^Inspect /);
    await checkScreen(page, 'Tower');
  });

  for (const title of MENU_PANELS) {
    await test.step(title, async () => {
      await editor.openPanel(title);
      await checkScreen(page, title);
    });
  }

  await test.step("Program's targets and audit", async () => {
    await editor.openPanel('Program');
    await pressControl(page, 'Edit targets');
    await checkScreen(page, 'Types and targets');
    await pressControl(page, 'Done');
    await pressControl(page, /^Office, 64 m²/);
    await checkScreen(page, 'Office');
  });

  await test.step('People here', async () => {
    await pressControl(page, /^People here/);
    await checkScreen(page, 'People here');
    await editor.closePanel();
  });

  await test.step('the Components drawer', async () => {
    await pressControl(page, 'Components');
    await checkScreen(page, 'Furniture');
    await pressControl(page, 'Close components');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  await test.step('Compare', async () => {
    await pressControl(page, 'Compare');
    if (hasTouch) await pressControl(page, 'Show all figures');
    await expect(page.getByRole('rowheader', { name: 'Office Target 100' })).toBeVisible();
    await expectAccessible(page);
    await pressControl(page, 'Changes');
    for (const name of ['Massing', /^Volumes/]) {
      await pressControl(page, name, 'tab');
      await expect(page.getByRole('tabpanel', { name })).toBeVisible();
      await expectAccessible(page);
    }
    await pressControl(page, 'Sun hours');
    await expect(page.getByRole('rowheader', { name: 'Yard' })).toBeInViewport({ ratio: 1 });
    await expectAccessible(page);
  });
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
