import { screen, waitFor } from '@testing-library/react-native';
import { openSceneClient } from '~/lib/sync/open-scene-client';
import {
  createUser,
  disconnectNetwork,
  enterText,
  expectText,
  launchApp,
  pressControl,
  server,
} from './support/app';

async function openSettings() {
  const user = await createUser();
  await server.seedScene(user, { name: 'Linden Yard' });
  await launchApp({ user });
  await pressControl('Settings', 'tab');
  return user;
}

test('the display name can be changed', async () => {
  await openSettings();
  await pressControl('Display name, Mirel');
  await enterText('Name', 'Mirel Aho');
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: 'Display name, Mirel Aho' })).toBeOnTheScreen();
});

test('the default units are saved on the server', async () => {
  const user = await openSettings();
  await pressControl('Feet', 'radio');

  await waitFor(async () => expect((await user.trpc.account.get.query()).defaultUnits).toBe('ft'));
});

test('a change of units that fails is reported and reverted', async () => {
  await openSettings();
  disconnectNetwork();
  await pressControl('Feet', 'radio');

  await expectText(/Could not reach the server/);
  await waitFor(() => expect(screen.getByRole('radio', { name: 'Metres' })).toBeChecked());
});

test('signing out revokes the token', async () => {
  const user = await openSettings();
  await pressControl('Sign out');
  await expectText('Sign out?');
  await pressControl('Sign out');

  await expectText('Send me a code');
  await expect(user.trpc.account.get.query()).rejects.toMatchObject({ data: { httpStatus: 401 } });
});

test('signing out warns of unsent edits', async () => {
  const user = await openSettings();
  const [scene] = await user.trpc.scenes.list.query();
  const client = openSceneClient(scene.id, user.userId);
  await waitFor(() => expect(client.getStatus().phase).toBe('open'));

  await server.restart(async () => {
    client.submitEdits([{ op: 'update', entity: 'scene', fields: { northAngle: 30 } }], { label: 'North' });
    client.close();
    await pressControl('Sign out');

    await expectText(/1 edit has not reached the server/);
  });
});

test('deleting the account first says what is deleted', async () => {
  await openSettings();
  await pressControl('Delete account');
  await expectText(/deletes the scene you own for everyone/);
  await pressControl('Delete account');

  await expectText('Your account was deleted.');
  await expectText('Send me a code');
});
