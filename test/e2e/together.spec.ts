import { COLORS } from '@basswood/config/tokens';
import { DEFAULT_POSE } from '@basswood/core/camera';
import type { Vec3 } from '@basswood/core/math';
import type { SceneClient } from '@basswood/sync/client';
import { createTestVolume } from '../support/buildings';
import type { SeededScene, TestUser } from '../support/server';
import { connectClient, createNodeTransport, waitUntilSynced } from '../support/sync-client';
import { updateVolume } from '../sync/support/edits';
import { expectAccessible } from './support/accessibility';
import { enterText, pressControl } from './support/controls';
import type { EditorDriver } from './support/editor-driver';
import { expect, test as baseTest } from './support/fixtures';
import { isShadeOf, measureColorDistance } from './support/pixels';
import { storeCredentials } from './support/storage';

const OFFLINE_BANNER = 'Offline – changes saved locally';
const ROOF_CENTER: Vec3 = [0, 0, 3];
/** Shows the ground, until the tower is stretched to 9 m. */
const POINT_ABOVE_TOWER: Vec3 = [-2, 0, 9];
const VIEW = { pose: DEFAULT_POSE };

interface SharedScene extends SeededScene {
  owner: TestUser;
  addMember(displayName: string, role: 'editor' | 'viewer'): Promise<TestUser>;
  /** Joins without a browser. */
  connectUser(user: TestUser): Promise<SceneClient>;
}

const test = baseTest.extend<{ scene: SharedScene }>({
  scene: async ({ server, createUser }, provide) => {
    const owner = await createUser('Mirel');
    const tower = createTestVolume({ id: 'tower', name: 'Tower', position: [-4, -4, 0], size: [8, 8, 3] });
    const seeded = await server.seedScene(owner, {
      name: 'Linden Yard',
      options: [
        { name: 'Low', volumes: [tower] },
        { name: 'Empty', volumes: [] },
      ],
    });
    const clients: SceneClient[] = [];
    await provide({
      ...seeded,
      owner,
      async addMember(displayName, role) {
        const user = await createUser(displayName);
        await server.addMember(seeded.sceneId, user, role);
        return user;
      },
      async connectUser({ userId, token }) {
        const client = await connectClient(userId, createNodeTransport(server.url, token), seeded.sceneId);
        clients.push(client);
        return client;
      },
    });
    for (const client of clients) client.close();
  },
});

async function stretchTower(editor: EditorDriver, beforeRelease?: () => Promise<unknown>) {
  await editor.press('Stretch');
  await editor.tap([2, 2, 3]);
  await editor.drag(ROOF_CENTER, [0, 0, 9], beforeRelease);
}

async function expectWoodAt(editor: EditorDriver, point: Vec3, isExpected = true) {
  await expect
    .poll(async () => isShadeOf((await editor.readColors([point]))[0], COLORS.wood))
    .toBe(isExpected);
}

test('acceptance check 5: the 25th person is told that the scene is full', async ({
  server,
  scene,
  page,
  createUser,
}) => {
  const guests = await Promise.all(
    Array.from({ length: 24 }, async (_, index) =>
      scene.connectUser(await scene.addMember(`Guest ${index}`, 'viewer')),
    ),
  );

  await test.step('a newcomer enters the code', async () => {
    await storeCredentials(page, await createUser('Tuomas'));
    await page.goto(server.url);
    await pressControl(page, 'Join with code');
    await enterText(page, 'Invite code', scene.inviteCode);
    await pressControl(page, 'Join');
    await expect(page.getByText('Scene full (24)')).toBeVisible();
  });

  await test.step('a member retries once someone has left', async () => {
    await storeCredentials(page, scene.owner);
    await page.goto(`${server.url}/scenes/${scene.sceneId}`);
    await expect(page.getByText('Scene full (24)')).toBeVisible();
    guests[0].close();
    await expect.poll(() => server.context.hub.listParticipants(scene.sceneId).length).toBe(23);
    await pressControl(page, 'Retry');
    await expect(page.getByRole('button', { name: 'People here: 24/24' })).toBeVisible();
  });
});

test('acceptance check 6: a colleague sees a stretch, its preview and its cursor', async ({
  scene,
  openEditor,
  createPage,
}) => {
  const mirel = await openEditor(scene.owner, scene.sceneId, VIEW);
  const ilona = await openEditor(await scene.addMember('Ilona', 'editor'), scene.sceneId, {
    ...VIEW,
    page: await createPage(),
  });
  const measureTint = async () =>
    measureColorDistance((await ilona.readColors([POINT_ABOVE_TOWER]))[0], COLORS.paper);
  const initialTint = await measureTint();

  await stretchTower(mirel, async () => {
    await expect(ilona.page.getByRole('img', { name: 'Mirel’s cursor, Stretch' })).toBeInViewport();
    await expect.poll(measureTint).toBeGreaterThan(initialTint + 15);
  });

  await expectWoodAt(ilona, POINT_ABOVE_TOWER);
});

test('acceptance check 7: a viewer has no tools, but sees the model and follows a colleague', async ({
  scene,
  page,
  openEditor,
}) => {
  (await scene.connectUser(scene.owner)).updatePresence({ optionId: scene.optionIds[1], activeTool: 'wall' });
  const viewer = await openEditor(await scene.addMember('Tuomas', 'viewer'), scene.sceneId, VIEW);

  for (const name of ['Box', 'Push-Pull', 'Cut', 'Slab', 'Wall', 'Move', 'Stretch', 'Sketch']) {
    await expect(page.getByRole('button', { name, exact: true })).toBeDisabled();
  }
  await expectWoodAt(viewer, ROOF_CENTER);

  await viewer.press('People here: 2/24');
  await expect(viewer.getPanel().getByText('Using Wall in Empty')).toBeVisible();
  await expectAccessible(page);
  await viewer.press('Look at Empty');
  await viewer.closePanel();
  await expectWoodAt(viewer, ROOF_CENTER, false);
});

test('acceptance check 11: three volumes drawn offline sync, and the banner clears', async ({
  scene,
  page,
  context,
  openEditor,
}) => {
  const colleague = await scene.connectUser(await scene.addMember('Ilona', 'viewer'));
  const editor = await openEditor(scene.owner, scene.sceneId, VIEW);

  await context.setOffline(true);
  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await editor.press('Slab');
  for (const [x, y] of [
    [-6, -7],
    [-14, 16],
    [7, 0],
  ])
    await editor.drag([x, y, 0], [x + 3, y - 3, 0]);
  expect(colleague.getDocument().volumes.size).toBe(1);
  await context.setOffline(false);

  await expect(page.getByText(OFFLINE_BANNER)).toBeHidden();
  await expect.poll(() => colleague.getDocument().volumes.size).toBe(4);
});

test('the loser of a conflict gets a toast that names the volume and the person', async ({
  scene,
  page,
  context,
  openEditor,
}) => {
  const ilona = await scene.connectUser(await scene.addMember('Ilona', 'editor'));
  const editor = await openEditor(scene.owner, scene.sceneId, VIEW);
  await context.setOffline(true);
  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await stretchTower(editor);
  await expectWoodAt(editor, POINT_ABOVE_TOWER);
  ilona.submitEdits([updateVolume('tower', { dims: { x: 8, y: 8, z: 2 } })], { label: 'Stretch' });
  await waitUntilSynced(ilona);

  await context.setOffline(false);

  await expect(page.getByText('“Stretch” was not applied. Ilona changed Tower after you.')).toBeVisible();
  await expectWoodAt(editor, POINT_ABOVE_TOWER, false);
});

test('a removed member loses the scene at once', async ({ scene, page, openEditor }) => {
  const ilona = await scene.addMember('Ilona', 'editor');
  const editor = await openEditor(ilona, scene.sceneId);

  await scene.owner.trpc.members.remove.mutate({ sceneId: scene.sceneId, userId: ilona.userId });

  await expect(page.getByText('You are not in this scene')).toBeVisible();
  await expect(editor.getPane()).toBeHidden();
});

test('the queue of a scene that was deleted while offline is dropped, and its author is told', async ({
  scene,
  page,
  context,
  openEditor,
}) => {
  const editor = await openEditor(await scene.addMember('Ilona', 'editor'), scene.sceneId, VIEW);
  await context.setOffline(true);
  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await stretchTower(editor);
  await scene.owner.trpc.scenes.delete.mutate({ sceneId: scene.sceneId });

  await context.setOffline(false);

  await expect(page.getByText('This scene was deleted')).toBeVisible();
  await expect(
    page.getByText('The owner deleted “Linden Yard”, so 1 unsent edit was discarded (Stretch).'),
  ).toBeVisible();
});

test('another tab sends the queue of a tab that was closed offline', async ({
  server,
  scene,
  page,
  context,
  openEditor,
}) => {
  const colleague = await scene.connectUser(await scene.addMember('Ilona', 'viewer'));
  const editor = await openEditor(scene.owner, scene.sceneId, VIEW);
  await context.setOffline(true);
  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await stretchTower(editor);
  await expectWoodAt(editor, POINT_ABOVE_TOWER);
  const otherTab = await context.newPage();
  await page.close();

  await context.setOffline(false);
  await otherTab.goto(server.url);

  await expect.poll(() => colleague.getDocument().volumes.get('tower').dims.z).toBe(9);
});
