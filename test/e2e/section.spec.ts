import { COLORS, PROGRAM_COLORS } from '@basswood/config/tokens';
import type { CameraPose } from '@basswood/core/camera';
import { createTransform, toRadians, transformPoint, type Vec3 } from '@basswood/core/math';
import { readFile } from 'node:fs/promises';
import { FURNISHED_FLAT } from '../../dev/samples/furnished-flat';
import { createBlock, createRoomWalls, createShaft } from '../core/section/fixtures';
import { createTestVolume } from '../support/buildings';
import type { SceneSeed } from '../support/seed-scene';
import type { EditorDriver } from './support/editor-driver';
import { expect, test } from './support/fixtures';
import { isShadeOf, measureColorDistance } from './support/pixels';
import { dragPointer } from './support/pointer';

const BLOCK_SCENE: SceneSeed = {
  name: 'Block',
  options: [{ name: 'Option A', volumes: [createBlock(), createShaft()] }],
};

/** Steep enough to see the ground through the shaft, and to see past the top of the block once it is cut. */
const STEEP_POSE: CameraPose = {
  target: [5, 5, 4],
  azimuth: toRadians(-90),
  elevation: toRadians(60),
  distance: 40,
  isOrthographic: false,
};

async function typeOffset(editor: EditorDriver, text: string): Promise<void> {
  const field = editor.getPanel().getByRole('textbox', { name: 'Offset' });
  await field.fill(text);
  await field.press('Enter');
}

async function dragHandle({ page, pointer }: EditorDriver, deltaY: number): Promise<void> {
  const box = await page.getByRole('img', { name: 'Cutting plane handle' }).boundingBox();
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await dragPointer(pointer, start, { x: start.x, y: start.y + deltaY });
}

async function expectColorAt(editor: EditorDriver, point: Vec3, color: string): Promise<void> {
  await expect
    .poll(async () => measureColorDistance((await editor.readColors([point]))[0], color))
    .toBeLessThan(3);
}

test('acceptance check 12: a Z section at 4 m hides the model above it and fills the cut', async ({
  server,
  createUser,
  openEditor,
}) => {
  const owner = await createUser('Mirel');
  const { sceneId } = await server.seedScene(owner, BLOCK_SCENE);
  const editor = await openEditor(owner, sceneId, { pose: STEEP_POSE });
  const roofPoint: Vec3 = [5, 9.6, 9];
  expect(isShadeOf((await editor.readColors([roofPoint]))[0], PROGRAM_COLORS.Office)).toBe(true);

  const panel = await editor.openPanel('Section');
  await typeOffset(editor, '4');
  await expect(panel).toContainText('Everything above 4.00 m is hidden');
  await expect(panel).toContainText('Cut area 84.0 m²');

  const [roof, fill, shaft] = await editor.readColors([roofPoint, [1.5, 5, 4], [5.45, 4.25, 4]]);
  expect(isShadeOf(roof, COLORS.paper)).toBe(true);
  expect(measureColorDistance(fill, PROGRAM_COLORS.Office)).toBeLessThan(3);
  expect(isShadeOf(shaft, COLORS.paper)).toBe(true);
});

test("the flat's plan shows its rooms and exports a drawing", async ({
  page,
  server,
  createUser,
  openEditor,
}) => {
  const owner = await createUser('Mirel');
  const { sceneId } = await server.seedScene(owner, FURNISHED_FLAT);
  const editor = await openEditor(owner, sceneId);
  const panel = await editor.openPanel('Section');

  await test.step('look straight on', async () => {
    await editor.press('Look straight on');
    await expect(page.getByText('Plan at 1.20 m')).toBeVisible();
    await expect(page.getByRole('img', { name: /^Scale bar/ })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Bedroom, 19.6 m²' })).toBeVisible();
    await expect(panel).toContainText(/Total\s*101\.9/);
  });

  await test.step('name a room by tapping its floor', async () => {
    await expectColorAt(editor, [12.45, 3, 1.2], COLORS.ink);
    await editor.tap([9.2, 0.9, 0]);
    await page.getByRole('textbox', { name: 'Room name' }).fill('Study');
    await editor.press('Save');
    await expect(page.getByRole('button', { name: 'Study, 19.6 m²' })).toBeVisible();
  });

  await test.step('export', async () => {
    await editor.press('Export drawing');
    await editor.press(page.getByRole('radio', { name: '1:100' }));
    const [download] = await Promise.all([page.waitForEvent('download'), editor.press('Export')]);
    expect(download.suggestedFilename()).toBe('Alder Street flat - Open kitchen - Plan at 1.20 m.svg');
    expect(await readFile(await download.path(), 'utf8')).toMatch(/>Study<.*>19\.6 m²<.*>1:100 on A4</s);
  });

  await test.step('cut both Compare panes', async () => {
    await editor.closePanel();
    await editor.press('Compare');
    await expect(page.getByRole('button', { name: 'Living, 36.2 m²' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Living and kitchen, 51.0 m²' })).toBeVisible();
  });
});

test("a viewer moves the plane without changing anyone else's", async ({
  server,
  createUser,
  createPage,
  openEditor,
}) => {
  const [owner, viewer] = [await createUser('Mirel'), await createUser('Tomas')];
  const { sceneId } = await server.seedScene(owner, BLOCK_SCENE);
  await server.addMember(sceneId, viewer, 'viewer');
  const readSavedOffset = async () => (await server.context.hub.readDocument(sceneId)).section?.offset;

  const ownerEditor = await openEditor(owner, sceneId);
  await ownerEditor.openPanel('Section');
  await typeOffset(ownerEditor, '400 cm');
  await expect.poll(readSavedOffset).toBe(4);

  const viewerEditor = await openEditor(viewer, sceneId, { page: await createPage() });
  const viewerPanel = await viewerEditor.openPanel('Section');
  await expect(viewerPanel).toContainText('above 4.00 m');
  await viewerEditor.waitForFrame();
  await dragHandle(viewerEditor, -60);
  await expect(viewerPanel).toContainText(/above [5-9]\.\d\d m/);
  await expect(ownerEditor.getPanel()).toContainText('above 4.00 m');
  expect(await readSavedOffset()).toBe(4);

  await typeOffset(ownerEditor, '2');
  await expect.poll(readSavedOffset).toBe(2);
  await expect(viewerPanel).toContainText(/above [5-9]\.\d\d m/);
});

test('a wall drawn in plan view divides a room under the ceiling', async ({
  page,
  server,
  createUser,
  openEditor,
}) => {
  const owner = await createUser('Mirel');
  const ceiling = createTestVolume({ kind: 'slab', position: [-0.1, -0.1, 2.7], size: [4.2, 3.2, 0.3] });
  const { sceneId } = await server.seedScene(owner, {
    name: 'Room',
    options: [{ name: 'Option A', volumes: [...createRoomWalls(), ceiling] }],
  });
  const editor = await openEditor(owner, sceneId);
  const roomLabels = page.getByTestId('room-label');

  await editor.press('Plan view');
  await expect(roomLabels).toHaveText(['10.6 m²']);
  await expectColorAt(editor, [0, 1.5, 1.2], COLORS.ink);
  await editor.press(page.getByRole('button', { name: /^Wall/ }));
  await editor.drag([2, 0.1, 0], [2, 2.9, 0]);
  await expect(roomLabels).toHaveCount(2);

  await editor.press('Plan view');
  await expect(roomLabels).toHaveCount(0);
});

test('a vertical plane aligns to the wall of a skewed building and shows its levels', async ({
  page,
  server,
  createUser,
  openEditor,
}) => {
  const owner = await createUser('Mirel');
  const transform = createTransform([0, 0, 0], toRadians(17));
  const { sceneId } = await server.seedScene(owner, {
    name: 'Skewed block',
    options: [{ name: 'Option A', volumes: [createBlock({ transform })] }],
  });
  const editor = await openEditor(owner, sceneId);
  const panel = await editor.openPanel('Section');

  await editor.press(panel.getByRole('radio', { name: 'X' }));
  await editor.press('Align to a wall');
  await editor.tap(transformPoint(transform, [2, 0, 6]));
  await expect(panel).toContainText('Reset 17.0° turn');
  await expect(panel).toContainText('Cut area 90.0 m²');

  await editor.press('Look straight on');
  await expect(page.getByText('+6.00')).toBeVisible();
});
