import { once } from 'node:events';
import { join } from 'node:path';
import { describeError, waitForShutdownSignal } from '@basswood/server';
import { ROOT_DIRECTORY } from '../scripts/directories';
import { spawnExpo } from '../scripts/expo-cli';
import { createInMemoryMailer } from '../test/stand-ins/mailer';
import { getDatabaseUrl } from '../test/support/database';
import { startDevelopmentBackend } from './backend';
import { TEST_LOGINS } from './test-logins';

const API_PORT = Number(process.env.PORT || 3000);
const APP_PORT = process.env.APP_PORT || '8081';
/** Anyone who can reach the stand-in identity provider can sign in, so the network is opt-in. */
const HOST = process.env.LAN_ADDRESS || '127.0.0.1';

function printInstructions(apiUrl: string): void {
  console.log(`
Basswood       http://${process.env.LAN_ADDRESS || 'localhost'}:${APP_PORT}
API            ${apiUrl}

Test logins (sign-in codes appear in this terminal; any other address starts empty):
${TEST_LOGINS.map(({ email, role }) => `  ${email.padEnd(22)} ${role}`).join('\n')}
`);
}

/** Returns the exit code. */
async function runDevelopmentServers(): Promise<number> {
  const backend = await startDevelopmentBackend({
    databaseUrl: getDatabaseUrl(),
    dataDirectory: join(ROOT_DIRECTORY, '.data'),
    mailer: createInMemoryMailer(({ to, subject }) => console.log(`Mail to ${to}: ${subject}`)),
    api: { host: HOST, port: API_PORT },
    identityProvider: { host: HOST, port: API_PORT + 1 },
  });
  const apiUrl = `http://${HOST}:${backend.port}`;
  printInstructions(apiUrl);

  // On a terminal, Expo reads Ctrl-C as a key and exits; otherwise this process receives the signal.
  const expo = spawnExpo(['start', '--port', APP_PORT], { EXPO_PUBLIC_API_URL: apiUrl });
  void waitForShutdownSignal().then(() => expo.kill());
  const [exitCode] = await once(expo, 'exit');
  await backend.stop();
  return exitCode ?? 0;
}

try {
  process.exit(await runDevelopmentServers());
} catch (error) {
  console.error(describeError(error));
  process.exit(1);
}
