import { createBlock, createCut } from '../core/program/massings';
import { createUser, expectText, pressControl, selectMenuItem, server } from './support/app';
import { launchEditor } from './support/editor';
import { attachGlContexts } from './support/viewport';

async function launchTwoOptions() {
  const user = await createUser();
  const block = createBlock();
  const options = [
    { name: 'Option A', volumes: [block] },
    { name: 'Option B', volumes: [block, createCut([3, 0, 0], [4, 10, 3])] },
  ];
  const { sceneId } = await server.seedScene(user, { name: 'Block', options });
  await launchEditor(user, sceneId);
}

test('a figure of the Program table opens its breakdown', async () => {
  await launchTwoOptions();
  await pressControl('Option B');
  await selectMenuItem('Scene menu', 'Program');
  await pressControl(/^Office, 260 m²/);
  await expectText('−40 m²');
});

test('Compare measures the removed solid', async () => {
  await launchTwoOptions();
  await pressControl('Compare');
  await expectText('−120 m³');
});

test('each Compare pane draws in its own GL context', async () => {
  await launchTwoOptions();
  await pressControl('Compare');

  expect((await attachGlContexts()).length).toBe(2);
});
