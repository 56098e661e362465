import { COLORS } from '@basswood/config/tokens';
import { DEFAULT_POSE } from '@basswood/core/camera';
import type { Vec3 } from '@basswood/core/math';
import { createTestVolume } from '../support/buildings';
import { expectAccessible } from './support/accessibility';
import { enterText, pressControl } from './support/controls';
import { expect, test } from './support/fixtures';
import { isShadeOf } from './support/pixels';

/** A tetrahedron, which no volume can represent. */
const TENT = {
  name: 'Tent',
  vertices: [-1, 3, 0, 1, 3, 0, 0, 5, 0, 0, 4, 2],
  triangles: [0, 2, 1, 0, 1, 3, 1, 2, 3, 2, 0, 3],
};

test('a published option is changed by a plugin, and opens in Compare beside the original', async ({
  page,
  server,
  createUser,
  openEditor,
}) => {
  const user = await createUser('Mirel');
  const block = createTestVolume({ position: [-5, -1, 0], size: [2, 2, 3] });
  const { sceneId } = await server.seedScene(user, {
    name: 'Pavilion',
    options: [{ name: 'Option A', volumes: [block] }],
  });
  const editor = await openEditor(user, sceneId, { pose: { ...DEFAULT_POSE, distance: 26 } });

  await test.step('publish from the Export panel', async () => {
    const panel = await editor.openPanel('Export');
    await editor.press(panel.getByText('Publish to plugins', { exact: true }));
    await editor.press('Publish Option A');
    await expect(page.getByText('Published rev 1')).toBeVisible();
  });

  const key = await test.step('create a key', async () => {
    await editor.press('Revisions and plugins');
    await editor.press('New key');
    await enterText(page, 'Name', 'Studio Rhino');
    await pressControl(page, 'Create');
    return page.getByText(/\/revisions#/).textContent();
  });
  const [url, secret] = key.split('#');
  const headers = { Authorization: `Bearer ${secret}` };

  await test.step('a plugin moves the block and pushes', async () => {
    const [object] = (await (await fetch(`${url}/1`, { headers })).json()).objects;
    const vertices = object.vertices.map((value, index) => (index % 3 === 0 ? value + 8 : value));
    const objects = [{ ...object, vertices, sourceId: object.id, sourceRevision: 1 }, TENT];
    await fetch(url, {
      method: 'POST',
      headers,
      body: JSON.stringify({ schema: 1, host: 'Rhino', objects }),
    });
    await expect(page.getByText('Rev 2 has arrived from a plugin')).toBeVisible();
    await expect(editor.getPanel()).toContainText('Pushed by Mirel');
    await expectAccessible(page);
  });

  await test.step('revoke the key', async () => {
    await editor.press('Revoke Studio Rhino');
    await pressControl(page, 'Revoke');
    await expect(page.getByText('Studio Rhino')).toHaveCount(0);
    expect((await fetch(url, { headers })).status).toBe(401);
  });

  await test.step('pull the push, and compare', async () => {
    await editor.press('Pull rev 2');
    await expect(page.getByText('Added the option “From plugin rev 2”')).toBeVisible();
    await editor.closePanel();
    await editor.press('Compare');

    const centers: Vec3[] = [
      [-4, 0, 1],
      [4, 0, 1],
    ];
    const findBlocks = async (paneIndex: number) =>
      (await editor.readColors(centers, paneIndex)).map((pixel) => isShadeOf(pixel, COLORS.wood));
    await expect.poll(() => findBlocks(0)).toEqual([true, false]);
    await expect.poll(() => findBlocks(1)).toEqual([false, true]);
  });
});
