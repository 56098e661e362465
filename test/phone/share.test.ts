import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { createUser, expectText, pressControl, selectMenuItem, server } from './support/app';
import { launchEditor } from './support/editor';

async function openShare(role: 'owner' | 'viewer' = 'owner') {
  const users = { owner: await createUser('Mirel'), viewer: await createUser('Ilona') };
  const { sceneId, inviteCode } = await server.seedScene(users.owner, { name: 'Linden Yard' });
  await server.addMember(sceneId, users.viewer, 'viewer');
  await launchEditor(users[role], sceneId);
  await selectMenuItem('Scene menu', 'Share');
  await expectText('People · 2');
  return { inviteCode, fetchSharing: () => users.owner.trpc.members.list.query({ sceneId }) };
}

test('the share sheet receives a web link and an app link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { inviteCode } = await openShare();
  await pressControl('Share invite link');

  const { message } = share.mock.calls[0][0];
  expect(message).toContain(`${server.url}/join/${inviteCode}`);
  expect(message).toContain(`basswood://join/${inviteCode}`);
});

test('the owner sets the role for new joiners', async () => {
  const { fetchSharing } = await openShare();
  await pressControl('Editor', 'radio');

  await waitFor(async () => expect((await fetchSharing()).defaultRole).toBe('editor'));
});

test('the owner makes a viewer an editor', async () => {
  await openShare();
  await selectMenuItem('Role of Ilona: Viewer', /^Editor/);

  expect(await screen.findByRole('button', { name: 'Role of Ilona: Editor' })).toBeOnTheScreen();
});

test('removing a member shows the replaced code', async () => {
  const { inviteCode } = await openShare();
  await selectMenuItem('Role of Ilona: Viewer', 'Remove');
  await pressControl('Remove');

  await expectText('Let back in');
  expect(screen.queryByText(inviteCode)).toBeNull();
});

test('a viewer is told who can invite', async () => {
  await openShare('viewer');

  await expectText('Only the owner and editors can invite people.');
});
