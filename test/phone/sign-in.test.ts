import { screen } from '@testing-library/react-native';
import {
  createEmail,
  createUser,
  disconnectNetwork,
  enterText,
  expectText,
  launchApp,
  pressControl,
  server,
} from './support/app';

async function requestCode(email: string) {
  await enterText('E-mail', email);
  await pressControl('Send me a code');
  await expectText('Check your e-mail');
  return server.mailer.getLatestCode(email);
}

test('a new user signs in with a code, gives a name and reaches the empty state', async () => {
  await launchApp();
  await enterText('Code', await requestCode(createEmail()));
  await enterText('Display name', 'Mirel');
  await pressControl('Continue');

  await expectText('New scene');
  await expectText('Join with code');
});

test('a wrong code is refused', async () => {
  await launchApp();
  const code = await requestCode(createEmail());
  await enterText('Code', code === '000000' ? '111111' : '000000');

  expect(await screen.findByRole('alert')).toHaveTextContent(/code/);
});

test('a malformed address is explained beside its field', async () => {
  await launchApp();
  await enterText('E-mail', 'mirel@');
  await pressControl('Send me a code');

  await expectText(/Enter an e-mail address/);
});

test('a failed request keeps the typed address', async () => {
  await launchApp();
  disconnectNetwork();
  await enterText('E-mail', 'mirel@example.com');
  await pressControl('Send me a code');

  await expectText(/Could not reach the server/);
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('mirel@example.com');
});

test('a revoked token returns the app to Sign-in', async () => {
  const user = await createUser();
  await launchApp({ user });
  await expectText('New scene');
  screen.unmount();

  await user.trpc.auth.signOut.mutate();
  await launchApp();

  await expectText(/Sign in again/);
});
