import { COLORS } from '@basswood/config/tokens';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT_DIRECTORY } from '../../scripts/directories';
import { createOffice, createTestVolume } from '../support/buildings';
import type { EditorDriver } from './support/editor-driver';
import { test as baseTest, expect } from './support/fixtures';
import { installGlProbe, readGlCounts } from './support/gl-probe';
import { isShadeOf, measureColorDistance } from './support/pixels';
import { dragPointer } from './support/pointer';

const BLOCK = createTestVolume({ size: [10, 10, 9] });

const test = baseTest.extend<{ openVolumes(volumes): Promise<EditorDriver> }>({
  openVolumes: async ({ server, createUser, openEditor }, provide) => {
    const user = await createUser('Mirel');
    await provide(async (volumes) => {
      const { sceneId } = await server.seedScene(user, { name: 'Block', options: [{ name: 'A', volumes }] });
      return openEditor(user, sceneId);
    });
  },
});

function listUnimplementedGlMethods(): string[] {
  const sourceDirectory = join(ROOT_DIRECTORY, 'node_modules/expo-gl/common');
  return readdirSync(sourceDirectory)
    .filter((fileName) => fileName.endsWith('.cpp'))
    .flatMap((fileName) => [
      ...readFileSync(join(sourceDirectory, fileName), 'utf8').matchAll(/^UNIMPL_NATIVE_METHOD\((\w+)\)/gm),
    ])
    .map(([, methodName]) => methodName);
}

async function expectBlockDrawn(editor: EditorDriver) {
  await expect.poll(async () => isShadeOf((await editor.readColors([[5, 5, 9]]))[0], COLORS.wood)).toBe(true);
}

test('the viewport draws without the GL methods that phones lack', async ({ page, openVolumes }) => {
  const methodNames = listUnimplementedGlMethods();
  expect(methodNames).toContain('renderbufferStorageMultisample');
  await page.addInitScript((names) => {
    for (const name of [...names, 'readPixels']) {
      WebGL2RenderingContext.prototype[name] = () => {
        throw new Error(`${name} is not available on phones.`);
      };
    }
  }, methodNames);

  await expectBlockDrawn(await openVolumes([BLOCK]));
});

test('the viewport recovers from a lost GL context', async ({ page, openVolumes }) => {
  const editor = await openVolumes([BLOCK]);
  const canvas = await page.locator('canvas').elementHandle();
  await canvas.evaluate((element) =>
    element.getContext('webgl2').getExtension('WEBGL_lose_context').loseContext(),
  );

  await canvas.waitForElementState('hidden');
  await expectBlockDrawn(editor);
});

test('an idle editor draws nothing', async ({ page, openVolumes }) => {
  await installGlProbe(page);
  const editor = await openVolumes([BLOCK]);
  await expectBlockDrawn(editor);
  const { drawCallCount } = await readGlCounts(page);

  for (let index = 0; index < 20; index++) await editor.waitForFrame();

  expect((await readGlCounts(page)).drawCallCount).toBe(drawCallCount);
});

test('dragging the grabber down closes a sheet', async ({ page, openVolumes, hasTouch }) => {
  test.skip(!hasTouch, 'Only a phone shows a panel as a sheet.');
  const editor = await openVolumes([BLOCK]);
  const panel = await editor.openPanel('Options');
  const { width, height } = page.viewportSize()!;
  const grabber = { x: width / 2, y: height / 2 + 22 };
  await expect.poll(async () => (await panel.boundingBox())!.y).toBeLessThan(grabber.y);
  await dragPointer(editor.pointer, grabber, { x: grabber.x, y: height - 20 });

  await expect(panel).toBeHidden();
});

test('zooming keeps the point under the pointer', async ({ page, openVolumes }) => {
  const editor = await openVolumes([BLOCK]);
  const { distance } = await editor.getPose();
  const [{ x, y }] = await editor.projectPoints([[2, 2, 9]]);

  if (editor.pointer.isTouch) {
    for (const [type, radius] of [
      ['touchStart', 30],
      ['touchMove', 45],
      ['touchMove', 60],
    ] as const) {
      await editor.pointer.dispatchTouches(type, [
        { x: x - radius, y },
        { x: x + radius, y },
      ]);
    }
    await editor.pointer.release();
  } else {
    await page.mouse.move(x, y);
    await page.mouse.wheel(0, -300);
  }

  await expect.poll(async () => (await editor.getPose()).distance).toBeLessThan(distance * 0.7);
  const [zoomedPoint] = await editor.projectPoints([[2, 2, 9]]);
  expect(Math.hypot(zoomedPoint.x - x, zoomedPoint.y - y)).toBeLessThan(4);
});

test('the office orbits and takes a cut', async ({ openVolumes }) => {
  const { volumes } = createOffice(1);
  const roofHeight = Math.max(...volumes.map((volume) => volume.transform[14])) + 0.3;
  const editor = await openVolumes(volumes);
  const { azimuth } = await editor.getPose();

  await dragPointer(editor.pointer, { x: 150, y: 200 }, { x: 190, y: 240 });
  expect((await editor.getPose()).azimuth).toBeLessThan(azimuth - 0.2);

  await editor.press('Cut');
  await editor.drag([3, 13, roofHeight], [15, 2, roofHeight]);
  await editor.drag([15, 2, roofHeight], [15, 2, roofHeight - 8]);

  await expect
    .poll(async () => measureColorDistance((await editor.readColors([[9, 7, roofHeight]]))[0], COLORS.wood))
    .toBeGreaterThan(20);
});
