import { COLORS } from '@basswood/config/tokens';
import { evaluateOption } from '@basswood/core/kernel';
import { getAxis, getOrigin } from '@basswood/core/math';
import { expect, test } from './support/fixtures';
import { HeadsetDriver, installEmulatedHeadset } from './support/headset-driver';
import { isShadeOf } from './support/pixels';

test.skip(({ hasTouch }) => hasTouch, 'A headset uses the wide layout.');
// Every emulated frame is drawn in software, twice.
test.use({ viewport: { width: 1100, height: 600 } });
test.beforeEach(({ page }) => installEmulatedHeadset(page));

test('a headset user models and walks in, while a colleague watches', async ({
  page,
  server,
  createUser,
  createPage,
  openEditor,
}) => {
  const [owner, colleague] = [await createUser('Mirel'), await createUser('Ilona')];
  const { sceneId } = await server.seedScene(owner, { name: 'Linden Yard' });
  await server.addMember(sceneId, colleague, 'viewer');
  const observer = await openEditor(colleague, sceneId, { page: await createPage() });
  const editor = await openEditor(owner, sceneId);
  const flatPose = await editor.getPose();
  const { hub } = server.context;
  const headset = new HeadsetDriver(
    page,
    () => hub.listParticipants(sceneId).find(({ userId }) => userId === owner.userId).headset,
  );
  const listVolumes = async () => [...(await hub.readDocument(sceneId)).volumes.values()];
  const measureVolume = async () => evaluateOption(await listVolumes()).measureVolume();
  const isWoodAt = async (driver, point) => isShadeOf((await driver.readColors([point]))[0], COLORS.wood);

  await expect(observer.page.getByRole('button', { name: 'Enter VR' })).toHaveCount(0);
  await headset.enterVr();

  await test.step('draw a box', async () => {
    await headset.pressPaletteButton('box');
    await headset.drag([-4, 4, 0], [4, -4, 0]);
    await headset.drag([4, -4, 0], [4, -4, 3]);
    await expect.poll(measureVolume).toBeCloseTo(8 * 8 * 3);
    await expect.poll(() => isWoodAt(observer, [0, 0, 3])).toBe(true);
  });

  await test.step('cut a court out of it', async () => {
    await headset.pressPaletteButton('cut');
    await headset.drag([-3, 3, 3], [3, -3, 3]);
    await headset.drag([3, -3, 3], [3, -3, 0]);
    await expect.poll(measureVolume).toBeCloseTo((8 * 8 - 6 * 6) * 3);
    await expect.poll(() => isWoodAt(observer, [-2, 2.5, 0])).toBe(false);
  });

  await test.step('glue a door to it', async () => {
    await headset.pressPaletteButton('door');
    await headset.drag([0, -4, 1], [0, -4, 1]);
    await expect
      .poll(listVolumes)
      .toContainEqual(expect.objectContaining({ componentType: 'door', glueFace: 'y-' }));
    await expect.poll(() => isWoodAt(observer, [0.3, -4, 1.5])).toBe(false);
  });

  await test.step('scale the world', async () => {
    await observer.tap([4, 0, 2]);
    await page.screenshot({ path: test.info().outputPath('table.png') });
    const { scale } = headset.getSharedPose();
    await headset.spreadGrips(0.5);
    await expect.poll(() => headset.getSharedPose().scale).toBeCloseTo(2 * scale, 1);
  });

  await test.step('teleport inside', async () => {
    const [colorBefore] = await observer.readColors([[0, 2, 1.6]]);
    await headset.pointAt([0, 2, 0]);
    await headset.flickStick(0, -1);
    await expect
      .poll(() => getOrigin(headset.getSharedPose().head))
      .toEqual([0, 2, 1.6].map((value) => expect.closeTo(value)));
    await expect.poll(async () => (await observer.readColors([[0, 2, 1.6]]))[0]).not.toEqual(colorBefore);
  });

  await test.step('snap-turn 30° to the right', async () => {
    await headset.flickStick(1, 0);
    await expect
      .poll(() => getAxis(headset.getSharedPose().head, 2)[0])
      .toBeCloseTo(-Math.sin(Math.PI / 6) * 0.884);
    await page.screenshot({ path: test.info().outputPath('full-size.png') });
  });

  await test.step('return to the editor', async () => {
    await page.evaluate('emulatedHeadset.activeSession.end()');
    await expect.poll(headset.getSharedPose).toBeNull();
    await expect.poll(() => editor.getPose()).toEqual(flatPose);
    await expect.poll(() => isWoodAt(editor, [2.5, -4, 1.5])).toBe(true);
  });
});

test('a viewer gets no tools in VR', async ({ page, server, createUser, openEditor }) => {
  const viewer = await createUser('Ilona');
  const { sceneId } = await server.seedScene(await createUser('Mirel'), { name: 'Linden Yard' });
  await server.addMember(sceneId, viewer, 'viewer');
  await openEditor(viewer, sceneId);
  const getPresence = () => server.context.hub.listParticipants(sceneId)[0];
  const headset = new HeadsetDriver(page, () => getPresence().headset);
  await headset.enterVr();

  await headset.pressPaletteButton('box');
  await headset.pressPaletteButton('scale');

  await expect.poll(getPresence).toMatchObject({ activeTool: null, headset: { scale: 1 } });
});
