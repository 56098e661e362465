import { randomUUID } from 'node:crypto';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState, Linking, Modal, Platform, type AppStateStatus } from 'react-native';
import { App } from '~/App';
import { queryClient } from '~/lib/query-client';
import { setCredentials } from '~/store/auth-store';
import type { TestServer, TestUser } from '../../support/server';

export const server: TestServer = globalThis.testHost.server;

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export function createUser(displayName = 'Mirel') {
  return server.signIn(createEmail(), displayName);
}

/** Mounts the whole app, as a cold start with `user` in the keychain and `url` as the opening link. */
export async function launchApp({ user, url = null }: { user?: TestUser; url?: string | null } = {}) {
  if (user) setCredentials({ token: user.token, account: await user.trpc.account.get.query() });
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  queryClient.clear();
  render(<App />);
}

export async function changeAppState(status: AppStateStatus) {
  AppState.currentState = status;
  await act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(status);
  });
}

export function disconnectNetwork() {
  globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
}

export async function pressControl(name: string | RegExp, role = 'button') {
  // A dialog's button can have the same name as the row that opened it, and is rendered after that row.
  await userEvent.press((await screen.findAllByRole(role, { name })).at(-1)!);
}

export async function enterText(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function selectMenuItem(triggerName: string | RegExp, itemName: string | RegExp) {
  await pressControl(triggerName);
  const menuModal = screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible)!;
  await pressControl(itemName, 'menuitem');
  // React Native's Modal stand-in does not emit the event that iOS sends after a dismissal.
  if (Platform.OS === 'ios') await act(async () => menuModal.props.onDismiss());
}

export function expectText(text: string | RegExp) {
  return waitFor(() => expect(screen.getByText(text)).toBeOnTheScreen());
}
