import { screen } from '@testing-library/react-native';
import { createTestVolume } from '../support/buildings';
import {
  createUser,
  enterText,
  expectText,
  launchApp,
  pressControl,
  selectMenuItem,
  server,
} from './support/app';
import { expectOpenScene, launchEditor } from './support/editor';

const PANEL_NAMES = ['Options', 'Volumes', 'Map context', 'Sun study', 'Section', 'Program'];

test('a new scene opens in the editor and is listed afterwards', async () => {
  await launchApp({ user: await createUser() });
  await pressControl('New scene');
  await enterText('Name', 'Reed Bay sauna');
  await pressControl('Create');
  await expectOpenScene('Reed Bay sauna');
  await pressControl('Back to scenes');

  await expectText('Updated just now');
});

test('an invite link joins and opens its scene', async () => {
  const { inviteCode } = await server.seedScene(await createUser(), { name: 'Linden Yard' });
  await launchApp({ user: await createUser('Ilona'), url: `basswood://join/${inviteCode}` });

  await expectOpenScene('Linden Yard');
});

test.each(PANEL_NAMES)('the %s panel mounts', async (panelName) => {
  const user = await createUser();
  const volumes = [createTestVolume({ programType: 'Office' })];
  const { sceneId } = await server.seedScene(user, {
    name: 'Linden Yard',
    options: [{ name: 'A', volumes }],
  });
  await launchEditor(user, sceneId);
  await selectMenuItem('Scene menu', panelName);

  expect(await screen.findByRole('heading', { name: panelName })).toBeOnTheScreen();
});
