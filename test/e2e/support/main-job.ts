import { COLORS, PROGRAM_COLORS } from '@basswood/config/tokens';
import type { Vec3 } from '@basswood/core/math';
import { expect, test, type Page } from '@playwright/test';
import { enterText, pressControl } from './controls';
import { EditorDriver } from './editor-driver';
import { isShadeOf, measureColorDistance } from './pixels';
import { signUp } from './sign-up';

interface JourneyServer {
  url: string;
  mailer: { getLatestCode(email: string): string };
  restart(): Promise<void>;
}

const ROOF_POINT: Vec3 = [-3.5, -3.5, 9];
const SHAFT_POINT: Vec3 = [-1, 0, 9];

async function expectRoofColor(editor: EditorDriver, color: string) {
  await expect.poll(async () => isShadeOf((await editor.readColors([ROOF_POINT]))[0], color)).toBe(true);
}

/** The shaft's inner wall is darker than the roof that it replaced. */
async function expectVisibleShaft(editor: EditorDriver) {
  await expect(async () => {
    const [roofColor, shaftColor] = await editor.readColors([ROOF_POINT, SHAFT_POINT]);
    expect(measureColorDistance(roofColor, PROGRAM_COLORS.Office)).toBeLessThan(5);
    expect(measureColorDistance(shaftColor, PROGRAM_COLORS.Office)).toBeGreaterThan(20);
  }).toPass();
}

async function expectOfficeArea(editor: EditorDriver, areaText: string) {
  const panel = await editor.openPanel('Program');
  await expect(panel.getByRole('button', { name: `Office, ${areaText}, 3 floors` })).toBeVisible();
  await editor.closePanel();
}

async function createFirstScene(page: Page, server: JourneyServer) {
  await page.goto(server.url);
  await signUp(page, server, 'Mirel');
  await expect(page.getByRole('button', { name: 'Join with code' })).toBeVisible();
  await pressControl(page, 'New scene');
  await enterText(page, 'Name', 'Linden Yard');
  await pressControl(page, 'Create');
  return EditorDriver.attach(page);
}

async function joinByCode(page: Page, server: JourneyServer, owner: EditorDriver) {
  const inviteCode = await (await owner.openPanel('Share')).getByText(/^[A-Z0-9]{6}$/).innerText();
  await owner.closePanel();
  await page.goto(server.url);
  await signUp(page, server, 'Ilona');
  await pressControl(page, 'Join with code');
  await enterText(page, 'Invite code', inviteCode);
  await pressControl(page, 'Join');
  return EditorDriver.attach(page);
}

/** Two new accounts model, measure and share one block, which survives a restart of the server. */
export async function runMainJob(server: JourneyServer, ownerPage: Page, colleaguePage: Page) {
  const owner = await test.step('create a scene from the empty state', () =>
    createFirstScene(ownerPage, server));
  const colleague = await test.step('join by code', () => joinByCode(colleaguePage, server, owner));

  await test.step('drag a 10 × 10 × 9 m box', async () => {
    await owner.press('Box');
    await owner.drag([-5, 5, 0], [5, -5, 0]);
    await owner.drag([5, -5, 0], [5, -5, 9]);
    await expectRoofColor(colleague, COLORS.wood);
  });

  await test.step('assign Office and read 300 m²', async () => {
    if (owner.pointer.isTouch) await pressControl(ownerPage, /^Inspect /);
    await owner.press('Office');
    await expectOfficeArea(owner, '300 m²');
    await expectRoofColor(colleague, PROGRAM_COLORS.Office);
  });

  await test.step('cut a 4 × 4 m shaft and read 252 m²', async () => {
    await owner.press('Cut');
    await owner.drag([-2, 2, 9], [2, -2, 9]);
    await owner.drag([2, -2, 9], [2, -2, 0]);
    await expectOfficeArea(owner, '252 m²');
    await expectVisibleShaft(colleague);
  });

  await test.step('undo and redo the cut', async () => {
    await owner.press('Undo');
    await expectOfficeArea(colleague, '300 m²');
    await owner.press('Redo');
    await expectOfficeArea(colleague, '252 m²');
  });

  await test.step('leave a thumbnail on the card', async () => {
    await owner.press('Back to scenes');
    await expect(ownerPage.getByRole('button', { name: /^Linden Yard/ }).locator('img')).toHaveJSProperty(
      'naturalWidth',
      800,
    );
  });

  await test.step('find it all after a restart', async () => {
    await server.restart();
    // Without its cached copy of the scene, the device can only show what the server has stored.
    await ownerPage.evaluate(() => {
      for (const key of Object.keys(localStorage)) if (key !== 'basswood.auth') localStorage.removeItem(key);
    });
    await ownerPage.reload();
    await pressControl(ownerPage, /^Linden Yard/);
    await owner.waitUntilOpen();
    await expectVisibleShaft(owner);
    await expectOfficeArea(owner, '252 m²');
  });
}
