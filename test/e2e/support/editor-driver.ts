import { createViewProjection, NO_INSETS, type CameraPose } from '@basswood/core/camera';
import type { Vec3 } from '@basswood/core/math';
import { expect, type Locator, type Page } from '@playwright/test';
import type { TestUser } from '../../support/server';
import { readPixels, type Rgb } from './pixels';
import { createPointer, dragPointer, type PagePoint, type Pointer } from './pointer';
import { storeCredentials } from './storage';

/** Where the title row ends on a phone without a safe area. */
const PHONE_TITLE_BOTTOM = 56;
/** Longer than the app's delay before it saves the camera. */
const CAMERA_SAVE_TIMEOUT_MS = 160;

export interface OpenEditorOptions {
  /** The view that this person last left the scene in. */
  pose?: CameraPose;
}

function getPoseKey(user: { userId: string }, sceneId: string): string {
  return `basswood/camera/v1/${user.userId}/${sceneId}`;
}

/** Drives the editor as a person does. It locates scene points through the camera that the app saves for reloads. */
export class EditorDriver {
  constructor(
    readonly page: Page,
    readonly pointer: Pointer,
  ) {}

  /** Waits for the editor that `page` is opening. */
  static async attach(page: Page): Promise<EditorDriver> {
    const driver = new EditorDriver(page, await createPointer(page));
    await driver.waitUntilOpen();
    return driver;
  }

  static async open(
    page: Page,
    serverUrl: string,
    user: TestUser,
    sceneId: string,
    { pose }: OpenEditorOptions = {},
  ) {
    await storeCredentials(page, user, pose ? { [getPoseKey(user, sceneId)]: JSON.stringify(pose) } : {});
    await page.goto(`${serverUrl}/scenes/${sceneId}`);
    return EditorDriver.attach(page);
  }

  getPane(paneIndex = 0): Locator {
    return this.page.getByRole('img', { name: '3D model' }).nth(paneIndex);
  }

  getPanel(): Locator {
    return this.page.getByRole('complementary');
  }

  async waitUntilOpen(): Promise<void> {
    await expect(this.getPane()).toBeVisible({ timeout: 30_000 });
    await this.waitForFrame();
    await expect(this.page.getByRole('progressbar', { name: 'Building the model' })).toHaveCount(0, {
      timeout: 60_000,
    });
  }

  async waitForFrame(): Promise<void> {
    await this.page.evaluate(
      'new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)))',
    );
  }

  /** Taps or clicks a control. A string is the exact accessible name of a button. */
  async press(control: string | Locator): Promise<void> {
    const locator =
      typeof control === 'string' ? this.page.getByRole('button', { name: control, exact: true }) : control;
    await (this.pointer.isTouch ? locator.tap() : locator.click());
  }

  async openPanel(menuLabel: string): Promise<Locator> {
    await this.press('Scene menu');
    await this.press(this.page.getByRole('menuitem', { name: menuLabel, exact: true }));
    await expect(this.page.getByRole('menu')).toHaveCount(0);
    await expect(this.getPanel()).toBeVisible();
    return this.getPanel();
  }

  async closePanel(): Promise<void> {
    await this.press('Close panel');
    await expect(this.getPanel()).toHaveCount(0);
  }

  /** Returns the camera at rest. After Fit, Walk or Plan view, poll this until the animation has ended. */
  async getPose(): Promise<CameraPose> {
    await this.waitForFrame();
    // Timers fire in order, so a pending save runs before this one.
    await this.page.evaluate(`new Promise((resolve) => setTimeout(resolve, ${CAMERA_SAVE_TIMEOUT_MS}))`);
    const sceneId = new URL(this.page.url()).pathname.split('/').at(-1);
    const keys = await this.page.evaluate(() => Object.keys(localStorage));
    const poseKey = keys.find((key) => key.startsWith('basswood/camera/') && key.endsWith(sceneId));
    return JSON.parse(await this.page.evaluate((key) => localStorage.getItem(key), poseKey));
  }

  async projectPoints(points: Vec3[], paneIndex = 0): Promise<PagePoint[]> {
    const pose = await this.getPose();
    const box = await this.getPane(paneIndex).boundingBox();
    const isFullPortraitPane = box.height === this.page.viewportSize().height && box.height > box.width;
    const isUnderSheet = isFullPortraitPane && (await this.getPanel().count()) > 0;
    const insets = isUnderSheet ? { top: PHONE_TITLE_BOTTOM, right: 0, bottom: box.height / 2 } : NO_INSETS;
    return points
      .map(createViewProjection(pose, box, insets).projectPoint)
      .map(({ x, y }) => ({ x: box.x + x, y: box.y + y }));
  }

  async tap(point: Vec3, paneIndex = 0): Promise<void> {
    const [pagePoint] = await this.projectPoints([point], paneIndex);
    await this.pointer.press(pagePoint);
    await this.pointer.release();
    // Labels in the model follow the tool only at the next frame.
    await this.waitForFrame();
  }

  async drag(start: Vec3, end: Vec3, beforeRelease?: () => Promise<unknown>): Promise<void> {
    const [startPoint, endPoint] = await this.projectPoints([start, end]);
    await dragPointer(this.pointer, startPoint, endPoint, beforeRelease);
    await this.waitForFrame();
  }

  async readColors(points: Vec3[], paneIndex = 0): Promise<Rgb[]> {
    return readPixels(this.page, await this.projectPoints(points, paneIndex));
  }
}
