import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { EXPO_DIRECTORY } from './directories';

/** Runs the Expo CLI in the app's directory, on this terminal. */
export function spawnExpo(args: readonly string[], environment: NodeJS.ProcessEnv): ChildProcess {
  const cliPath = createRequire(join(EXPO_DIRECTORY, 'package.json')).resolve('expo/bin/cli');
  return spawn(process.execPath, [cliPath, ...args], {
    cwd: EXPO_DIRECTORY,
    // Basswood uses no Expo account or service.
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...environment },
    stdio: 'inherit',
  });
}

/** Exports a web app that calls the API on its own origin. */
export async function exportWebApp(
  outputDirectory: string,
  extraArgs: readonly string[] = [],
): Promise<void> {
  const args = ['export', '--platform', 'web', '--output-dir', outputDirectory, ...extraArgs];
  const [exitCode] = await once(spawnExpo(args, { EXPO_PUBLIC_API_URL: '' }), 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
}
