import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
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

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? '127.0.0.1';
}

function printInstructions(lanAddress: string, apiUrl: string): void {
  console.log(`
Basswood       http://localhost:${APP_PORT}
On a phone     http://${lanAddress}:${APP_PORT}
API            ${apiUrl}

Test logins (sign-in codes appear in this terminal; any other address starts empty):
${TEST_LOGINS.map(({ email, role }) => `  ${email.padEnd(22)} ${role}`).join('\n')}
`);
}

/** Returns the exit code. */
async function runDevelopmentServers(): Promise<number> {
  const lanAddress = process.env.LAN_ADDRESS || findLanAddress();
  const backend = await startDevelopmentBackend({
    databaseUrl: getDatabaseUrl(),
    dataDirectory: join(ROOT_DIRECTORY, '.data'),
    mailer: createInMemoryMailer(({ to, subject }) => console.log(`Mail to ${to}: ${subject}`)),
    api: { host: '0.0.0.0', port: API_PORT },
    identityProvider: { host: lanAddress, port: API_PORT + 1 },
  });
  const apiUrl = `http://${lanAddress}:${backend.port}`;
  printInstructions(lanAddress, apiUrl);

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
