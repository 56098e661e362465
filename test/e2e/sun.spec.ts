import { COLORS, SUN_CHANGE_COLORS, SUN_RAMP_COLORS } from '@basswood/config/tokens';
import { toRadians, type Vec3 } from '@basswood/core/math';
import type { Edit, GeoOrigin } from '@basswood/core/records';
import { listContextVolumes, MAP_CREDIT } from '@basswood/core/site';
import { createSunStudyFields, findSiteZone } from '@basswood/core/sun';
import { createRectangle, createTestVolume } from '../support/buildings';
import { expectAccessible } from './support/accessibility';
import { enterText, pressControl } from './support/controls';
import type { EditorDriver } from './support/editor-driver';
import { expect, test } from './support/fixtures';
import { measureColorDistance } from './support/pixels';
import { dragPointer } from './support/pointer';

const NEW_YORK = { lat: 40.7075, lon: -74.01 };
const LONDON = { lat: 51.5, lon: 0 };
const RAILWAY_SQUARE = { lat: 60.17155, lon: 24.9439 };

function createOverheadPose(target: Vec3, distance: number) {
  return { target, azimuth: -Math.PI / 2, elevation: 1.45, distance, isOrthographic: false };
}

function createSunTimeEdit(origin: GeoOrigin, date: string, hour: number): Edit {
  const fields = createSunStudyFields({ date, minutes: hour * 60 }, findSiteZone(origin));
  return { op: 'update', entity: 'sunStudy', fields };
}

async function listShadedFlags(editor: EditorDriver, points: Vec3[], litColor: string = COLORS.paper) {
  return (await editor.readColors(points)).map((pixel) => measureColorDistance(pixel, litColor) > 30);
}

/** Returns the index in `colors` of the band that each point shows, or -1. */
async function listBands(editor: EditorDriver, colors: readonly string[], points: Vec3[], paneIndex = 0) {
  const pixels = await editor.readColors(points, paneIndex);
  return pixels.map((pixel) => colors.findIndex((color) => measureColorDistance(pixel, color) < 4));
}

test('acceptance check 10: with a geo origin, at 23:00 the sun is below the horizon and casts no shadow', async ({
  page,
  server,
  createUser,
  openEditor,
}) => {
  const user = await createUser('Aino');
  const volumes = [createTestVolume({ position: [-5, -5, 0], size: [10, 10, 9] })];
  const { sceneId } = await server.seedScene(user, { name: 'Cabin', options: [{ name: 'A', volumes }] });
  const editor = await openEditor(user, sceneId, { pose: createOverheadPose([0, 0, 0], 90) });
  const pointsAround: Vec3[] = [
    [0, 10, 0],
    [10, 0, 0],
    [0, -8, 0],
    [-10, 0, 0],
  ];

  await editor.openPanel('Sun study');
  await expect(page.getByRole('slider', { name: 'Time' })).toHaveCount(0);
  await editor.press('Set the location');
  await enterText(page, 'Latitude', `61°30'N 23°45'E`);
  await expect(page.getByRole('textbox', { name: 'Longitude' })).toHaveValue('23.75');
  await editor.press('Load buildings');
  await expect(page.getByText('No map data here')).toBeVisible();
  await editor.press('Sun study');
  await expect.poll(() => listShadedFlags(editor, pointsAround.slice(0, 1))).toEqual([true]);

  const slider = page.getByRole('slider', { name: 'Time' });
  for (const key of ['End', 'ArrowLeft', 'ArrowLeft', 'ArrowLeft', 'ArrowLeft']) await slider.press(key);
  await expect(slider).toHaveAttribute('aria-valuetext', '23:00');
  await expect(page.getByText('Sun below horizon')).toBeVisible();
  expect(await listShadedFlags(editor, pointsAround)).toEqual([false, false, false, false]);
});

test('on a device in Tokyo, a shadow in New York falls where the formula says', async ({
  server,
  createUser,
  createPage,
  openEditor,
}) => {
  const user = await createUser('Aino');
  const { sceneId } = await server.seedScene(user, {
    name: 'Tower',
    options: [{ name: 'A', volumes: [createTestVolume({ position: [-4, -4, 0], size: [4, 4, 20] })] }],
    mapContext: { origin: NEW_YORK, radius: 100 },
    createEdits: () => [createSunTimeEdit(NEW_YORK, '2027-06-21', 15)],
  });
  const readSavedTime = async () => (await server.context.hub.readDocument(sceneId)).sunStudy.dateTime;
  const page = await createPage({ timezoneId: 'Asia/Tokyo' });
  const editor = await openEditor(user, sceneId, { page, pose: createOverheadPose([-2, -2, 0], 100) });
  await editor.openPanel('Sun study');

  await expect(page.getByRole('group', { name: 'Azimuth 245.3°' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Altitude 59.1°' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Time zone, UTC−4' })).toBeVisible();
  // The top of the tower's north-east corner casts the north-east corner of the shadow.
  const length = 20 / Math.tan(toRadians(59.1));
  const [x, y] = [-length * Math.sin(toRadians(245.3)), -length * Math.cos(toRadians(245.3))];
  const pointsAtTip: Vec3[] = [
    [x - 0.6, y - 0.6, 0],
    [x + 0.6, y - 0.6, 0],
    [x - 0.6, y + 0.6, 0],
  ];
  expect(await listShadedFlags(editor, pointsAtTip)).toEqual([true, false, false]);

  await test.step("another person's saved time does not move this view", async () => {
    const renameEdit: Edit = { op: 'update', entity: 'scene', fields: { name: 'Renamed' } };
    await server.context.hub.applyServerEdits(sceneId, user.userId, [
      createSunTimeEdit(NEW_YORK, '2027-12-22', 9),
      renameEdit,
    ]);
    await expect(page.getByRole('heading', { name: 'Renamed' })).toBeVisible();
    await expect(page.getByRole('group', { name: 'Azimuth 245.3°' })).toBeVisible();
  });

  await test.step('dragging the sun changes the time, and saves it', async () => {
    const box = await page.getByRole('img', { name: 'Sun at 15:00' }).boundingBox();
    const [dueSouth] = await editor.projectPoints([[-2, -8.5, 21]]);
    await dragPointer(editor.pointer, { x: box.x + box.width / 2, y: box.y + box.height / 2 }, dueSouth);
    await expect.poll(readSavedTime).toMatch(/^2027-06-21T(16:5|17:0)/);
  });

  await test.step('Play moves the sun, and saves nothing', async () => {
    const savedTime = await readSavedTime();
    await editor.press('Play through the day');
    await expect(page.getByRole('slider', { name: 'Time' })).not.toHaveAttribute(
      'aria-valuetext',
      /^(12|13):/,
    );
    await editor.press('Pause');
    expect(await readSavedTime()).toBe(savedTime);
  });
});

test('sun falls through a window, and a section lets no more in', async ({
  server,
  createUser,
  openEditor,
}) => {
  const user = await createUser('Aino');
  const volumes = [
    createTestVolume({ position: [-3, 0, 0], size: [6, 5, 3] }),
    createTestVolume({ csgOp: 'subtract', position: [-2.8, 0.2, 0.2], size: [5.6, 4.6, 2.6] }),
    createTestVolume({ componentType: 'window', position: [-2.4, 0, 0.9], size: [1, 0.2, 1.5] }),
  ];
  const section = { axis: 'z', offset: 1.2, enabled: true, flipped: false, turn: 0 } as const;
  const { sceneId } = await server.seedScene(user, {
    name: 'Room',
    options: [{ name: 'A', volumes }],
    mapContext: { origin: LONDON, radius: 100 },
    createEdits: () => [
      createSunTimeEdit(LONDON, '2027-03-20', 12),
      { op: 'update', entity: 'section', fields: section },
    ],
  });
  const editor = await openEditor(user, sceneId, { pose: createOverheadPose([0, 2.5, 0], 16) });
  await editor.openPanel('Sun study');
  await editor.closePanel();

  const floorPoints: Vec3[] = [
    [-1.85, 1.8, 0.2],
    [-1.85, 4, 0.2],
    [2, 1.2, 0.2],
  ];
  await expect.poll(() => listShadedFlags(editor, floorPoints, COLORS.wood)).toEqual([false, true, true]);
});

test('a district loads with its credit, and a building can be corrected and demolished', async ({
  page,
  server,
  createUser,
  openEditor,
}) => {
  const user = await createUser('Aino');
  const { sceneId, optionIds } = await server.seedScene(user, { name: 'Site' });
  const readDocument = () => server.context.hub.readDocument(sceneId);
  const editor = await openEditor(user, sceneId, { pose: createOverheadPose([-25, 90, 0], 500) });
  await editor.openPanel('Map context');
  await pressControl(page, /^Helsinki centre/);
  await expect(page.getByRole('link', { name: MAP_CREDIT })).toBeVisible();

  await editor.tap([-25, 90, 16]);
  await expect(page.getByText('Guessed', { exact: true })).toBeInViewport();
  await expectAccessible(page);
  await enterText(page, 'Building height', '27,5');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Guessed', { exact: true })).toHaveCount(0);
  const corrected = listContextVolumes(await readDocument()).find((volume) => volume.dims.z === 27.5);

  await editor.press('Demolish in this option');
  await expect(page.getByText('27.5 m high')).toBeVisible();
  await expect
    .poll(async () => (await readDocument()).options.get(optionIds[0]).demolishedIds)
    .toEqual([corrected.id]);
});

test("in Helsinki, a tall and a low option leave a neighbour's yard different shares of sun", async ({
  page,
  server,
  createUser,
  openEditor,
}) => {
  const user = await createUser('Aino');
  const corners = createRectangle(-15, 26, 30, 16).map(([x, y]): Vec3 => [x, y, 0]);
  const { sceneId } = await server.seedScene(user, {
    name: 'Railway square',
    options: Object.entries({ Low: 3, Tall: 40 }).map(([name, height]) => ({
      name,
      volumes: [
        createTestVolume({ id: 'block', name: 'Block', position: [-45, 0, 0], size: [80, 20, height] }),
      ],
    })),
    mapContext: { origin: RAILWAY_SQUARE, radius: 100 },
    createEdits: ({ scene }) => [
      createSunTimeEdit(RAILWAY_SQUARE, '2027-03-20', 12),
      {
        op: 'create',
        entity: 'stroke',
        record: {
          id: 'loop',
          optionId: scene.activeOptionId,
          points: [...corners, corners[0]],
          color: COLORS.ink,
          width: 2,
        },
      },
    ],
  });
  const editor = await openEditor(user, sceneId, { pose: createOverheadPose([0, 45, 0], 260) });
  const groundBehindBlock: Vec3[] = [[-26, 34, 0]];

  await test.step('the loop becomes a sun area', async () => {
    await editor.openPanel('Sun study');
    await editor.press('Add a sun area');
    await enterText(page, 'Name', 'Theatre yard');
    await pressControl(page, 'Save');
    await expect(page.getByRole('group', { name: 'Theatre yard, Low: 100%' })).toBeVisible();
  });

  await test.step('sun hours color the ground, and a point names what shades it', async () => {
    await pressControl(page, 'Sun hours', 'radio');
    await expect
      .poll(async () => (await listBands(editor, SUN_RAMP_COLORS, groundBehindBlock))[0])
      .toBeGreaterThan(2);
    await editor.tap([-30, 23, 0]);
    await expect(editor.getPanel().getByText('Block', { exact: true })).toBeVisible();
    await expectAccessible(page);
    await editor.press('Clear point');
    await editor.closePanel();
  });

  await editor.press('Compare');
  await editor.press('Sun hours');
  const cells = page.getByRole('row', { name: /Theatre yard/ }).getByRole('cell');
  await expect(cells).toHaveText(['100', /^[1-4]?\d$/, /^−\d+$/]);
  await pressControl(page, 'Gained and lost', 'radio');
  await expect(page.getByText(/^[\d,]{3,} m² of ground loses .*, 0 m² gains$/)).toBeVisible();
  expect(await listBands(editor, SUN_CHANGE_COLORS, groundBehindBlock, 1)).toEqual([0]);
});

test('closing a loop sketched from Sun study makes it a sun area', async ({
  page,
  server,
  createUser,
  openEditor,
}) => {
  const user = await createUser('Aino');
  const { sceneId } = await server.seedScene(user, {
    name: 'Plot',
    mapContext: { origin: LONDON, radius: 100 },
  });
  const editor = await openEditor(user, sceneId, { pose: createOverheadPose([0, 0, 0], 90) });
  const corners = createRectangle(-5, -5, 10, 10);

  await editor.openPanel('Sun study');
  await editor.press('Sketch a loop');
  for (const [x, y] of [...corners, corners[0]]) await editor.tap([x, y, 0]);
  await pressControl(page, 'Save');

  await expect(page.getByRole('group', { name: 'Garden, Option A: 100%' })).toBeVisible();
});
