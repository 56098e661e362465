import { screen, waitFor } from '@testing-library/react-native';
import {
  createUser,
  disconnectNetwork,
  enterText,
  expectText,
  launchApp,
  pressControl,
  selectMenuItem,
  server,
} from './support/app';

async function launchWithScenes(...names: string[]) {
  const user = await createUser();
  for (const name of names) await server.seedScene(user, { name });
  await launchApp({ user });
}

test('the owner renames a scene', async () => {
  await launchWithScenes('Linden Yard');
  await selectMenuItem('Actions for Linden Yard', 'Rename');
  await enterText('Name', 'Alder Street');
  await pressControl('Save');

  await expectText('Alder Street');
});

test('the owner deletes a scene after a confirmation', async () => {
  await launchWithScenes('Linden Yard');
  await selectMenuItem('Actions for Linden Yard', 'Delete');
  await pressControl('Delete scene');

  await expectText('Start with a block');
});

test('a viewer leaves a scene', async () => {
  const viewer = await createUser('Ilona');
  const { sceneId } = await server.seedScene(await createUser(), { name: 'Linden Yard' });
  await server.addMember(sceneId, viewer, 'viewer');
  await launchApp({ user: viewer });
  await selectMenuItem('Actions for Linden Yard', 'Leave');
  await pressControl('Leave scene');

  await expectText('Start with a block');
});

test('a long list can be searched', async () => {
  await launchWithScenes('Töölö library', 'Site 1', 'Site 2', 'Site 3', 'Site 4', 'Site 5', 'Site 6');
  await enterText('Search scenes', 'toolo');

  await expectText('Töölö library');
  await waitFor(() => expect(screen.queryByText('Site 6')).toBeNull());
});

test('the app starts offline with the stored list', async () => {
  await launchWithScenes('Linden Yard');
  await expectText('Linden Yard');
  screen.unmount();

  disconnectNetwork();
  await launchApp();

  await expectText('Linden Yard');
  await expectText('Offline – showing your saved list');
});

test('an unknown invite code is refused', async () => {
  await launchWithScenes();
  await pressControl('Join with code');
  await enterText('Invite code', '000000');
  await pressControl('Join');

  await expectText('Code not found');
});
