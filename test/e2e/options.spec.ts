import { COLORS, PROGRAM_COLORS } from '@basswood/config/tokens';
import { DEFAULT_POSE } from '@basswood/core/camera';
import { getOrigin, type Vec3 } from '@basswood/core/math';
import { listOptions, listOptionVolumes } from '@basswood/core/records';
import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { createBlock, createCut } from '../core/program/massings';
import { createTestVolume } from '../support/buildings';
import type { EditorDriver } from './support/editor-driver';
import { expect, test } from './support/fixtures';
import { isShadeOf, measureColorDistance } from './support/pixels';
import { dragPointer } from './support/pointer';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function chooseMenuItem(editor: EditorDriver, triggerName: string, itemName: string) {
  await editor.press(triggerName);
  await editor.press(editor.page.getByRole('menuitem', { name: itemName, exact: true }));
  await expect(editor.page.getByRole('menu')).toHaveCount(0);
}

/** Returns whether each of `points` is drawn in `color` in one pane. */
async function matchColors(editor: EditorDriver, points: Vec3[], color: string, paneIndex = 0) {
  return (await editor.readColors(points, paneIndex)).map((pixel) => isShadeOf(pixel, color));
}

test('acceptance check 4: a wall moved in a duplicate shows beside the unchanged original', async ({
  page,
  server,
  createUser,
  openEditor,
}) => {
  const user = await createUser('Mirel');
  const wall = createTestVolume({
    kind: 'wall',
    position: [-4, -1.5, 0],
    size: [3, 0.3, 3],
    angle: Math.PI / 2,
  });
  const { sceneId } = await server.seedScene(user, {
    name: 'Studio',
    options: [{ name: 'Option A', volumes: [wall] }],
  });
  const editor = await openEditor(user, sceneId, { pose: { ...DEFAULT_POSE, distance: 26 } });
  const oldPoint: Vec3 = [-4, 0, 1.5];
  const newPoint: Vec3 = [4, 0, 1.5];

  async function expectOneWallInEachPane() {
    await expect.poll(() => matchColors(editor, [oldPoint, newPoint], COLORS.wood, 0)).toEqual([true, false]);
    await expect.poll(() => matchColors(editor, [oldPoint, newPoint], COLORS.wood, 1)).toEqual([false, true]);
  }

  await test.step('duplicate the option and move its wall', async () => {
    await editor.press('Duplicate as option');
    await expect(getButton(page, 'Option B')).toHaveAttribute('aria-pressed', 'true');
    await editor.press('Move');
    await editor.drag(oldPoint, newPoint);
  });

  await test.step('the original is unchanged on screen and on the server', async () => {
    await editor.press('Compare');
    await expectOneWallInEachPane();
    const document = await server.context.hub.readDocument(sceneId);
    const [[wallInA], [wallInB]] = listOptions(document).map(({ id }) => listOptionVolumes(document, id));
    expect(wallInA.transform).toEqual(wall.transform);
    expect(getOrigin(wallInB.transform)[0]).toBeCloseTo(4, 0);
  });

  await test.step('orbiting the first pane moves the second', async () => {
    const [start] = await editor.projectPoints([[0, -3, 0]]);
    await dragPointer(editor.pointer, start, { x: start.x - 140, y: start.y });
    expect(Math.abs((await editor.getPose()).azimuth - DEFAULT_POSE.azimuth)).toBeGreaterThan(0.5);
    await expectOneWallInEachPane();
  });

  await test.step('Changes shows and measures the difference', async () => {
    await editor.press('Changes');
    await expect(page.getByLabel('Added solid, +2.7 m³')).toBeVisible();
    await expect(page.getByLabel('Removed solid, −2.7 m³')).toBeVisible();
    const readWallColor = async () => (await editor.readColors([[4, 0, 2.6]], 1))[0];
    await expect.poll(async () => measureColorDistance(await readWallColor(), COLORS.gain)).toBeLessThan(40);
  });
});

const podium = createBlock({
  name: 'Podium',
  position: [-20, -15, 0],
  size: [40, 30, 6],
  programType: 'Retail',
});
const tower = createBlock({ name: 'Tower', position: [-20, 0, 0], size: [20, 15, 30], programType: null });
const courtyard = createCut([5, -10, 0], [10, 10, 6]);

const TOWER_FOOTPRINT = 20 * 15;
const PODIUM_AREA = 2 * (40 * 30 - TOWER_FOOTPRINT);
const TARGET_AREAS = { Office: 3500, Retail: 1500 };
const MASSINGS = [
  {
    name: 'Option A',
    volumes: [podium, tower],
    areas: { Office: 10 * TOWER_FOOTPRINT, Retail: PODIUM_AREA },
  },
  {
    name: 'Option B',
    volumes: [podium, { ...tower, programType: 'Office', dims: { ...tower.dims, z: 42 } }, courtyard],
    areas: { Office: 14 * TOWER_FOOTPRINT, Retail: PODIUM_AREA - 2 * 10 * 10 },
  },
  { name: 'Option C', volumes: [podium], areas: { Office: 0, Retail: 2 * 40 * 30 } },
];
const SITE_LOOP: Vec3[] = [
  [-25, -20, 0],
  [25, -20, 0],
  [25, 20, 0],
  [-25, 20, 0],
  [-25, -20, 0],
];

test('three massing options are measured against targets, on screen and in the CSV', async ({
  page,
  server,
  createUser,
  openEditor,
}) => {
  const user = await createUser('Ilona');
  const { sceneId } = await server.seedScene(user, {
    name: 'Yard',
    options: MASSINGS,
    createEdits: ({ scene }) => [
      {
        op: 'create',
        entity: 'stroke',
        record: {
          id: 'site',
          optionId: scene.activeOptionId,
          points: SITE_LOOP,
          color: COLORS.ink,
          width: 2,
        },
      },
    ],
  });
  const editor = await openEditor(user, sceneId);
  const panel = await editor.openPanel('Program');

  await test.step('pick a type and tap a volume', async () => {
    await expect(getButton(page, /^Unassigned, 2,400 m²/)).toBeVisible();
    await editor.press('Office');
    await editor.tap([-10, 0, 19.5]);
    await expect.poll(() => matchColors(editor, [[-10, 0, 19.5]], PROGRAM_COLORS.Office)).toEqual([true]);
  });

  await test.step('set the targets', async () => {
    await editor.press('Edit targets');
    for (const [typeName, targetArea] of Object.entries(TARGET_AREAS)) {
      await panel.getByLabel(`Target for ${typeName}`).fill(targetArea.toLocaleString('en'));
    }
    await editor.press('Done');
  });

  await test.step('each option shows its areas and differences', async () => {
    for (const { name, areas } of MASSINGS) {
      await editor.press(panel.getByRole('radio', { name }));
      for (const [typeName, area] of Object.entries(areas)) {
        const difference = (area - TARGET_AREAS[typeName])
          .toLocaleString('en', { signDisplay: 'always' })
          .replace('-', '−');
        const row = getButton(page, new RegExp(`^${typeName}, ${area.toLocaleString('en')} m²`));
        await expect(row.locator('..')).toContainText(difference);
      }
    }
  });

  await test.step('a figure opens its breakdown', async () => {
    await editor.press(panel.getByRole('radio', { name: 'Option B' }));
    await editor.press(getButton(page, /^Retail, /));
    await expect(panel.getByRole('group')).toHaveText([
      /Footprint × floors2,400/,
      /Cuts−200/,
      /Overlap−600/,
      /Gross floor area1,600/,
    ]);
    await editor.press('All types');
  });

  await test.step('a sketch loop becomes the site', async () => {
    await chooseMenuItem(editor, 'Set site outline', 'Loop of 2,000 m²');
    await expect(panel.getByLabel('Coverage, 1,100 m², 55.0%')).toBeVisible();
    await expect(panel.getByLabel('Plot ratio, 2.90')).toBeVisible();
  });

  await test.step('the CSV holds the same figures', async () => {
    const [download] = await Promise.all([page.waitForEvent('download'), editor.press('Export CSV by type')]);
    const { data } = Papa.parse<Record<string, unknown>>(await readFile(await download.path(), 'utf8'), {
      header: true,
      dynamicTyping: true,
      skipEmptyLines: true,
    });
    const expectedRows = MASSINGS.flatMap(({ name, areas }) =>
      Object.entries(areas).map(([typeName, area]) => ({
        Option: name,
        Type: typeName,
        'Area (m²)': area,
        'Difference (m²)': area - TARGET_AREAS[typeName],
      })),
    );
    expect(data.filter((row) => row.Type !== 'Total')).toMatchObject(expectedRows);
  });

  await test.step('the table follows a drag before it is released', async () => {
    await editor.closePanel();
    await editor.press('Option C');
    await editor.press('Push-Pull');
    await editor.openPanel('Program');
    await editor.drag([0, 0, 6], [0, 0, 13], () =>
      expect(getButton(page, /^Retail, 4,800 m², 4 floors/)).toBeVisible(),
    );
  });
});

test('a viewer compares two options while a colleague edits one', async ({
  page,
  server,
  createUser,
  openEditor,
  isMobile,
}) => {
  const [owner, viewer] = [await createUser('Mirel'), await createUser('Tomas')];
  const block = createBlock();
  const options = ['Option A', 'Option B'].map((name) => ({ name, volumes: [block] }));
  const { sceneId, optionIds } = await server.seedScene(owner, { name: 'Block', options });
  await server.addMember(sceneId, viewer, 'viewer');
  const editor = await openEditor(viewer, sceneId);
  const getCells = (rowName: string) => page.getByRole('row', { name: rowName }).getByRole('cell');

  await editor.press('Compare');
  await expect(page.getByLabel('Removed solid, 0 m³')).toBeVisible();
  const passage = createCut([3, 0, 0], [4, 10, 3], { optionId: optionIds[1], name: 'Passage' });
  await server.context.hub.applyServerEdits(sceneId, owner.userId, [
    { op: 'create', entity: 'volume', record: passage },
  ]);
  await expect(page.getByLabel('Removed solid, −120 m³')).toBeVisible();

  if (isMobile) {
    await editor.press('Show second option at full size');
    await editor.press('Flip');
    await expect(getButton(page, /^(First|Second) option: /)).toHaveAccessibleName('First option: Option A');
    await editor.press('Show all figures');
  }
  await expect(getCells('Office')).toHaveText(['300', '260', '−40']);
  await editor.press(page.getByRole('tab', { name: 'Massing' }));
  await expect(getCells('Volume')).toHaveText(['900', '780', '−120']);
  await editor.press(page.getByRole('tab', { name: 'Volumes (1)' }));
  await editor.press(getButton(page, /^Passage, Added/));
  await expect.poll(async () => (await editor.getPose()).target).toEqual([5, 5, 1.5]);
});

test('an option duplicated offline can replace the original, and the last option cannot be deleted', async ({
  page,
  context,
  server,
  createUser,
  openEditor,
}) => {
  const user = await createUser('Mirel');
  const { sceneId } = await server.seedScene(user, {
    name: 'Block',
    options: [{ name: 'Option A', volumes: [createBlock()] }],
  });
  const editor = await openEditor(user, sceneId);
  const panel = await editor.openPanel('Options');

  await context.setOffline(true);
  await editor.press(panel.getByRole('button', { name: 'Duplicate as option' }));
  await chooseMenuItem(editor, 'Actions for Option B', 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('<b>Low</b>');
  await editor.press('Save');
  await expect(getButton(page, '<b>Low</b>, 300 m² · from Option A')).toBeVisible();
  await context.setOffline(false);

  await chooseMenuItem(editor, 'Actions for Option A', 'Delete');
  await editor.press('Delete');
  await expect
    .poll(async () => listOptions(await server.context.hub.readDocument(sceneId)))
    .toMatchObject([{ name: '<b>Low</b>' }]);
  await expect(panel.getByLabel('Looking at this option: Mirel')).toBeVisible();
  await editor.press('Actions for <b>Low</b>');
  await expect(page.getByRole('menuitem', { name: 'Delete' })).toBeDisabled();
});
