import { COLORS } from '@basswood/config/tokens';
import type { CameraPose } from '@basswood/core/camera';
import { toRadians, type Vec3 } from '@basswood/core/math';
import { createTestVolume } from '../support/buildings';
import { expectAccessible } from './support/accessibility';
import type { EditorDriver } from './support/editor-driver';
import { expect, test } from './support/fixtures';
import { isShadeOf } from './support/pixels';

const POSE: CameraPose = {
  target: [4, 2.5, 0],
  azimuth: toRadians(-70),
  elevation: toRadians(45),
  distance: 22,
  isOrthographic: false,
};
/** On the line along which Walk approaches the flat from `POSE`. */
const FRONT_DOOR: Vec3 = [4.95, 0, 1.4];

async function chooseMenuItem(editor: EditorDriver, name: string): Promise<void> {
  await editor.press(editor.page.getByRole('menuitem', { name }));
  await expect(editor.page.getByRole('menu')).toHaveCount(0);
}

async function typeDimension(editor: EditorDriver, label: string, text: string): Promise<void> {
  await editor.press(editor.page.getByRole('button', { name: new RegExp(`^${label} \\d`) }));
  const field = editor.page.getByRole('textbox', { name: `Type the ${label}` });
  await field.fill(text);
  await field.press('Enter');
}

/** A finger taps roughly and then retypes the length; a mouse points the way and types. */
async function extendWall(editor: EditorDriver, toward: Vec3, length: string): Promise<void> {
  if (editor.pointer.isTouch) {
    await editor.tap(toward);
    return typeDimension(editor, 'Length', length);
  }
  await editor.pointer.move((await editor.projectPoints([toward]))[0]);
  await expect(editor.page.getByRole('button', { name: /^Length \d/ })).toBeVisible();
  await editor.page.keyboard.type(`${length}\n`);
}

async function placeComponents(editor: EditorDriver, name: string, ...points: Vec3[]): Promise<void> {
  await editor.press('Components');
  await editor.press(editor.page.getByRole('dialog').getByRole('button', { name, exact: true }));
  await expect(editor.page.getByRole('dialog')).toHaveCount(0);
  for (const point of points) await editor.tap(point);
}

/** Checks the inspector's fields. A phone opens it from the selection bar, and closes it again. */
async function expectFields(
  editor: EditorDriver,
  title: string,
  values: Record<string, string>,
): Promise<void> {
  if (editor.pointer.isTouch)
    await editor.press(editor.page.getByRole('button', { name: `Inspect ${title}` }));
  const inspector = editor.page.getByRole('complementary', { name: title });
  for (const [name, value] of Object.entries(values)) {
    await expect(inspector.getByRole('textbox', { name, exact: true })).toHaveValue(value);
  }
  if (editor.pointer.isTouch) await editor.closePanel();
}

async function expectVolumeCount(editor: EditorDriver, text: string): Promise<void> {
  await expect(await editor.openPanel('Volumes')).toContainText(text);
  await editor.closePanel();
}

async function pressUntilDisabled(editor: EditorDriver, name: string, shortcut: string): Promise<void> {
  const button = editor.page.getByRole('button', { name, exact: true });
  while (await button.isEnabled()) {
    await (editor.pointer.isTouch ? button.tap() : editor.page.keyboard.press(shortcut));
  }
}

test('a two-room flat is built, changed, undone, redone and walked into', async ({
  server,
  createUser,
  openEditor,
  page,
}) => {
  test.slow();
  const user = await createUser('Mirel');
  const { sceneId } = await server.seedScene(user, { name: 'Alder Street flat' });
  const editor = await openEditor(user, sceneId, { pose: POSE });

  await test.step('slab and walls with typed lengths', async () => {
    await editor.press('Slab');
    await editor.drag([0, 0, 0], [8, 5, 0]);
    await expect(page.getByRole('button', { name: 'Width 8.0 m' })).toBeVisible();
    await editor.press('Wall');
    await editor.press('Centre');
    await chooseMenuItem(editor, 'Left');
    await editor.tap([0, 0, 0.2]);
    await extendWall(editor, [6, 0, 0.2], '8');
    await extendWall(editor, [8, 3.5, 0.2], '500 cm');
    await extendWall(editor, [2, 5, 0.2], '8');
    await editor.tap([0, 0, 0.2]);
    await editor.drag([3, 4.8, 0.2], [3, 0.2, 0.2]);
  });

  await test.step('a door, windows, a stair and furniture', async () => {
    await placeComponents(editor, 'Window', [1.6, 0, 1.7], [8, 2.5, 1.7]);
    await placeComponents(editor, 'Stair', [0.9, 4.8, 1.5]);
    await placeComponents(editor, 'Sofa', [5.5, 4.8, 1.5]);
    await placeComponents(editor, 'Door', [3.2, 3.55, 1.8], FRONT_DOOR);
  });

  await test.step('a 3.2 m door is refused', async () => {
    await typeDimension(editor, 'Width', '3.2');
    await expect(page.getByText('Width must be between 0.6 m and 3.0 m.')).toBeVisible();
    await editor.press('Keep the value');
    await expect(page.getByRole('button', { name: 'Width 0.9 m' })).toBeVisible();
  });

  await test.step('the door stays in the partition when that is moved and stretched', async () => {
    await editor.press('Move');
    await editor.drag([3.1, 1.5, 3], [2.1, 1.5, 3]);
    await editor.press('Stretch');
    await editor.drag([2.1, 4.8, 1.6], [2.1, 3.2, 1.6]);
    await typeDimension(editor, 'Length', '2.8');
    await editor.press('Stretch');
    await editor.tap([6, -3, 0]);
    await editor.tap([2.2, 2.55, 1.9]);
    await expectFields(editor, 'Door', { 'X position': '2.2', 'Y position': '2.1', Width: '0.9' });
  });

  await test.step('everything is undone and redone', async () => {
    await pressUntilDisabled(editor, 'Undo', 'ControlOrMeta+z');
    await expect(page.getByText('Pick Box, then drag on the ground to start.')).toBeVisible();
    await pressUntilDisabled(editor, 'Redo', 'ControlOrMeta+Shift+z');
    await expectVolumeCount(editor, '12 solids, 0 cuts');
  });

  await test.step('Walk passes through the front door', async () => {
    await editor.press('Walk');
    await expect.poll(async () => (await editor.getPose()).distance).toBe(0);
    expect((await editor.getPose()).target[1]).toBeLessThan(-1);
    await editor.tap(FRONT_DOOR);
    await expect.poll(async () => (await editor.getPose()).target[1]).toBeGreaterThan(0);
    await editor.tap([4.2, 2, 1.4]);
    await expect.poll(async () => (await editor.getPose()).target[1]).toBeGreaterThan(1);
  });
});

test('a partition and a sofa stay inside a room carved out of a box', async ({
  server,
  createUser,
  openEditor,
  page,
}) => {
  const user = await createUser('Mirel');
  const { sceneId } = await server.seedScene(user, { name: 'Garden studio' });
  const editor = await openEditor(user, sceneId, { pose: { ...POSE, elevation: toRadians(62) } });

  await editor.press('Box');
  await editor.drag([0, 0, 0], [8, 6, 0]);
  await editor.drag([8, 6, 0], [8, 6, 3], async () => {
    await expect(page.getByText('1 floor · 48 m²')).toBeVisible();
  });
  await editor.press('Cut');
  await editor.drag([0.5, 0.5, 3], [7.5, 5.5, 3]);
  await typeDimension(editor, 'Height', '2.8');
  await expectFields(editor, 'Cut', { Width: '7.0', Depth: '5.0', 'Z position': '0.2' });

  await editor.press('Wall');
  await editor.drag([3, 5.5, 0.2], [3, 2.5, 0.2]);
  await editor.press('Done');
  await placeComponents(editor, 'Sofa', [5, 3.5, 0.2]);
  await editor.press('Done');
  await expectFields(editor, 'Sofa', { 'Z position': '0.2' });

  await editor.tap([3, 5, 3]);
  await expectFields(editor, 'Wall', { Length: '3.0', 'Z position': '0.2' });
  await expectAccessible(page);
  const [sofaPixel] = await editor.readColors([[5, 3.4, 0.62]]);
  expect(isShadeOf(sofaPixel, COLORS.plaster)).toBe(true);
});

test('acceptance check 7: a viewer has no tools, and the view stays usable', async ({
  server,
  createUser,
  openEditor,
  page,
}) => {
  const [owner, viewer] = [await createUser('Mirel'), await createUser('Tove')];
  const { sceneId } = await server.seedScene(owner, {
    name: 'Linden Yard',
    options: [{ name: 'A', volumes: [createTestVolume({ size: [8, 5, 3] })] }],
  });
  await server.addMember(sceneId, viewer, 'viewer');
  const editor = await openEditor(viewer, sceneId, { pose: POSE });

  await expect(
    page.getByRole('toolbar', { name: 'Tools' }).getByRole('button', { name: 'Box' }),
  ).toBeDisabled();
  await editor.press('Measure');
  await chooseMenuItem(editor, 'Tape measure');
  await editor.drag([0, 0, 3], [8, 0, 3]);
  await expect(page.getByText('8.0 m', { exact: true })).toBeVisible();
  await editor.press('Done');

  await page.keyboard.press('b');
  await editor.drag([2, 2, 3], [4, 2, 3]);
  expect((await editor.getPose()).azimuth).not.toBeCloseTo(POSE.azimuth);
  const [roofPixel] = await editor.readColors([[4, 2.5, 3]]);
  expect(isShadeOf(roofPixel, COLORS.wood)).toBe(true);
  await expectVolumeCount(editor, '1 solid, 0 cuts');
});
