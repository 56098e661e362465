import { screen } from '@testing-library/react-native';
// Importing the editor here keeps its first, slow transpilation out of the tests' timeouts.
import '~/features/editor/EditorScreen';
import type { TestUser } from '../../support/server';
import { launchApp } from './app';

export async function expectOpenScene(name: string) {
  expect(await screen.findByRole('button', { name: 'Scene menu' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

export async function launchEditor(user: TestUser, sceneId: string) {
  await launchApp({ user, url: `basswood://scenes/${sceneId}` });
  await screen.findByRole('button', { name: 'Scene menu' });
}
