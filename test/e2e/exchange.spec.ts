import { COLORS } from '@basswood/config/tokens';
import { getOrigin, type Vec3 } from '@basswood/core/math';
import { readModel, type SourceFile } from '@basswood/formats/model';
import { unzipSync } from 'fflate';
import { BoxGeometry } from 'three';
import { createBlock, createCut } from '../core/program/massings';
import { measureMeshVolume } from '../support/mesh';
import {
  createCompressedGlbFile,
  createGlbFile,
  createGltfDocument,
  createPng,
  createTextFile,
  CUBE_OBJ,
} from '../support/model-files';
import { toWorldMesh } from '../support/model-measurements';
import { expectAccessible } from './support/accessibility';
import type { EditorDriver } from './support/editor-driver';
import { chooseFiles, downloadFile, writeFiles } from './support/files';
import { expect, test } from './support/fixtures';
import { isShadeOf } from './support/pixels';

const BRICK_COLOR = '#C82828';
const ROOF_POINT: Vec3 = [2, 1, 3];

/** A textured 6 × 4 m shed, 3 m high, centered on the origin. */
function createShed() {
  const { document, primitive } = createGltfDocument(new BoxGeometry(6, 3, 4).translate(0, 1.5, 0));
  primitive
    .getMaterial()
    .setBaseColorTexture(document.createTexture().setImage(createPng(2, 2)).setMimeType('image/png'));
  return document;
}

/** A plan with one wall, from 20% to 80% of its width, and 15% of its width above its bottom edge. */
function createPlan(): SourceFile {
  const isWall = (x: number, y: number) => x >= 80 && x < 320 && Math.abs(y - 240) < 12;
  return {
    name: 'Ground floor.PNG',
    bytes: createPng(400, 300, (x, y) => (isWall(x, y) ? [200, 40, 40] : [255, 255, 255])),
  };
}

async function pickFile(editor: EditorDriver, file: SourceFile, buttonName = 'Choose files') {
  await chooseFiles(editor, buttonName, await writeFiles(test.info().outputDir, [file]));
}

async function addToScene(editor: EditorDriver, buttonName = 'Add to scene') {
  await editor.press(buttonName);
  await expect(editor.getPanel().getByRole('button', { name: 'Delete reference' })).toBeAttached();
}

async function enterValue(editor: EditorDriver, name: string, text: string) {
  const field = editor.getPanel().getByRole('textbox', { name, exact: true });
  await field.fill(text);
  await field.press('Enter');
}

async function waitForCameraRest(editor: EditorDriver) {
  await expect(async () => expect(await editor.getPose()).toEqual(await editor.getPose())).toPass();
}

async function expectColor(editor: EditorDriver, point: Vec3, color: string) {
  await expect.poll(async () => isShadeOf((await editor.readColors([point]))[0], color)).toBe(true);
}

test('acceptance check 8: a 60 MB OBJ is refused, and so is anything that fails', async ({
  server,
  createUser,
  openEditor,
  page,
}) => {
  const user = await createUser('Mirel');
  const { sceneId } = await server.seedScene(user, { name: 'Yard' });
  const editor = await openEditor(user, sceneId);
  const panel = await editor.openPanel('Import');
  const countReferences = async () => (await server.context.hub.readDocument(sceneId)).references.size;

  await pickFile(editor, { name: 'site.obj', bytes: Buffer.alloc(60 * 1024 * 1024, CUBE_OBJ) });
  await expect(panel.getByRole('alert')).toHaveText('This file is 60 MB. The limit is 50 MB.');
  await pickFile(editor, createTextFile('site.glb', 'Not a model'));
  await expect(panel.getByRole('alert')).toContainText('Could not read file');

  await page.route('**/files?kind=reference', (route) => route.abort(), { times: 1 });
  await pickFile(editor, createTextFile('cube.obj', `mtllib cube.mtl\n${CUBE_OBJ}`));
  await expect(panel).toContainText('“cube.mtl” is missing');
  await editor.press(panel.getByRole('radio', { name: 'ft' }));
  await expect(panel).toContainText('0.305 × 0.305 × 0.305 m');
  await editor.press('Add to scene');
  await expect(panel.getByRole('alert')).toContainText('Nothing was added.');
  await expectAccessible(page);
  expect(await countReferences()).toBe(0);

  await addToScene(editor, 'Try again');
  await expect.poll(countReferences).toBe(1);
});

test('acceptance check 9: a glTF appears for everyone, and is gone after deleting and reopening', async ({
  server,
  createUser,
  openEditor,
  createPage,
  page,
}) => {
  const [user, viewer] = await Promise.all([createUser('Mirel'), createUser('Ilona')]);
  const { sceneId } = await server.seedScene(user, { name: 'Yard' });
  await server.addMember(sceneId, viewer, 'viewer');
  const editor = await openEditor(user, sceneId);
  await editor.openPanel('Import');
  await pickFile(editor, await createCompressedGlbFile(createShed(), 'draco', 'Shed.glb'));
  await expect(editor.getPanel()).toContainText('6.0 × 4.0 × 3.0 m');
  await addToScene(editor);
  await expectColor(editor, ROOF_POINT, BRICK_COLOR);

  await test.step('a viewer retries a failed download, and keeps the model offline', async () => {
    const viewerPage = await createPage();
    await viewerPage.route('**/api/files/*', (route) => route.abort());
    const viewerEditor = await openEditor(viewer, sceneId, { page: viewerPage });
    const panel = await viewerEditor.openPanel('Import');
    await expect(panel).toContainText('Could not load');
    await viewerPage.unrouteAll();
    await viewerEditor.press('Retry Shed');
    await expect(panel).toContainText('glTF model');
    await expect(panel.getByRole('button')).toHaveAccessibleName('Close panel');
    await viewerPage.context().setOffline(true);
    await expectColor(viewerEditor, ROOF_POINT, BRICK_COLOR);
  });

  await editor.press('Delete reference');
  await expect.poll(async () => (await server.context.hub.readDocument(sceneId)).references.size).toBe(0);
  await page.reload();
  await editor.waitUntilOpen();
  await expect(await editor.openPanel('Import')).not.toContainText('Shed');
  await expectColor(editor, ROOF_POINT, COLORS.paper);
});

test('a plan is scaled by two points, and a wall traced over it has the real length', async ({
  server,
  createUser,
  openEditor,
  page,
}) => {
  const user = await createUser('Mirel');
  const { sceneId } = await server.seedScene(user, { name: 'Flat' });
  const editor = await openEditor(user, sceneId);
  await editor.openPanel('Import');
  await pickFile(editor, createPlan(), 'Photos');
  await addToScene(editor);

  await editor.press('Scale by two points');
  await waitForCameraRest(editor);
  await editor.tap([2, 1.5, 0]);
  await editor.tap([8, 1.5, 0]);
  await enterValue(editor, 'Real distance', '12 m');
  await expectAccessible(page);
  await editor.closePanel();
  await expectColor(editor, [10, 3, 0], BRICK_COLOR);

  await editor.press('Wall');
  await editor.drag([4, 3, 0], [16, 3, 0]);
  const listLengths = async () =>
    [...(await server.context.hub.readDocument(sceneId)).volumes.values()].map(({ dims }) => dims.x);
  await expect.poll(listLengths).toEqual([expect.closeTo(12, 3)]);
  const [plan] = (await server.context.hub.readDocument(sceneId)).references.values();
  expect(plan.scale).toBeCloseTo(20, 0);
});

test('a model is moved, sketched on, cut by a section and hidden', async ({
  server,
  createUser,
  openEditor,
}) => {
  const user = await createUser('Mirel');
  const { sceneId } = await server.seedScene(user, { name: 'Yard' });
  const readDocument = () => server.context.hub.readDocument(sceneId);
  const editor = await openEditor(user, sceneId);
  await editor.openPanel('Import');
  await pickFile(editor, await createGlbFile(createShed(), 'Shed.glb'));
  await addToScene(editor);

  await waitForCameraRest(editor);
  const [endPoint] = await editor.projectPoints([[1, 0, 1.5]]);
  // The drag ends with a small move, as a hand's does.
  await editor.drag([0, 0, 1.5], [0.95, 0, 1.5], () => editor.pointer.move(endPoint));
  const listOrigins = async () =>
    [...(await readDocument()).references.values()].map(({ transform }) => getOrigin(transform));
  await expect.poll(listOrigins).toEqual([[1, 0, 0]]);
  await editor.closePanel();

  await editor.press('Sketch');
  await editor.drag([-1, -1, 3], [1, 0, 3]);
  await expect.poll(async () => (await readDocument()).strokes.size).toBe(1);
  const [{ points }] = (await readDocument()).strokes.values();
  for (const [, , z] of points) expect(z).toBeCloseTo(3, 4);

  await editor.openPanel('Import');
  await editor.press('Hide Shed');
  await expectColor(editor, ROOF_POINT, COLORS.paper);
  await editor.press('Show Shed');
  await expectColor(editor, [-1.5, 1.5, 3], BRICK_COLOR);

  await editor.openPanel('Section');
  await expectColor(editor, [-1.5, 1.5, 3], COLORS.paper);
});

test('both exports download, and hold the option with its cut', async ({
  server,
  createUser,
  openEditor,
  page,
}) => {
  const user = await createUser('Mirel');
  const volumes = [createBlock(), createCut([3, 3, 0], [4, 4, 9])];
  const { sceneId } = await server.seedScene(user, {
    name: 'Yard',
    options: [{ name: '<b>A</b>', volumes }],
  });
  const editor = await openEditor(user, sceneId);
  await editor.openPanel('Export');
  await expectAccessible(page);

  const glbFile = await downloadFile(editor, 'Export glTF');
  await editor.press('OBJ');
  const zipFile = await downloadFile(editor, 'Export OBJ');

  expect([glbFile.name, zipFile.name]).toEqual(['Yard - -b-A--b-.glb', 'Yard - -b-A--b-.zip']);
  const objFiles = Object.entries(unzipSync(zipFile.bytes)).map(([name, bytes]) => ({ name, bytes }));
  for (const files of [[glbFile], objFiles]) {
    expect(measureMeshVolume(toWorldMesh((await readModel(files)).object))).toBeCloseTo(756, 3);
  }
});
