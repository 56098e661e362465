import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, symlink, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { unzipSync } from 'fflate';
import { extract } from 'tar';
import { PLUGIN_DOWNLOADS } from '~/features/revisions/plugin-downloads';
import { ROOT_DIRECTORY } from '../../scripts/directories';

const runProgram = promisify(execFile);
const HOSTS_DIRECTORY = join(import.meta.dirname, 'hosts');

export interface HostReport {
  messages: string[];
  undoStepCount: number;
  /** `coordinates` holds nine numbers for each triangle, in the host's units and axes. */
  objects: { form: string; coordinates: number[] }[];
}

async function unpackDownload(url: string, directory: string): Promise<void> {
  const bytes = Buffer.from(await (await fetch(url)).arrayBuffer());
  await mkdir(directory);
  if (url.endsWith('.tgz')) {
    extract({ cwd: directory, sync: true }).end(bytes);
    return;
  }
  for (const [path, contents] of Object.entries(unzipSync(bytes))) {
    await mkdir(dirname(join(directory, path)), { recursive: true });
    await writeFile(join(directory, path), contents);
  }
}

/** Downloads every package that the app offers, and unpacks it under `directory`. */
export async function installPlugins(serverUrl: string, directory: string) {
  for (const { fileName } of PLUGIN_DOWNLOADS) {
    const [, host] = fileName.split(/[-.]/);
    await unpackDownload(`${serverUrl}/downloads/${fileName}`, join(directory, host));
  }
  await mkdir(join(directory, 'node_modules'));
  await symlink(join(ROOT_DIRECTORY, 'node_modules/web-ifc'), join(directory, 'node_modules/web-ifc'));
  await runProgram('mcs', [
    '-r:System.Net.Http,System.Runtime.Serialization',
    `-out:${directory}/unity.exe`,
    `-recurse:${directory}/unity/*.cs`,
    `-recurse:${HOSTS_DIRECTORY}/unity/*.cs`,
  ]);
  const commands = {
    revit: ['python3', '-B', `${HOSTS_DIRECTORY}/python/run_revit.py`, `${directory}/revit`],
    rhino: ['python3', '-B', `${HOSTS_DIRECTORY}/python/run_rhino.py`, `${directory}/rhino`],
    sketchup: ['ruby', `${HOSTS_DIRECTORY}/sketchup/run_sketchup.rb`, `${directory}/sketchup`],
    unity: ['mono', `${directory}/unity.exe`],
  };

  /** Each user has an empty home directory, and so no stored key. */
  async function createUserEnvironment() {
    return { PATH: process.env.PATH, LANG: 'C.UTF-8', HOME: await mkdtemp(join(directory, 'home-')) };
  }

  return {
    /** The step "Edit" moves the sofa by (1.5, 0.25, 0) m, and adds a box of 2 × 3 × 4 m at (20, 5, 1). */
    async runHost(host: keyof typeof commands, key: string, steps: string[]): Promise<HostReport> {
      const [program, ...programArguments] = commands[host];
      const { stdout } = await runProgram(program, [...programArguments, key, ...steps], {
        env: await createUserEnvironment(),
      });
      return JSON.parse(stdout);
    },

    /** Connects, and returns a function that runs the command and resolves with its output. */
    async connectBim360(key: string, settings: Record<string, string | undefined>) {
      const env = { ...(await createUserEnvironment()), ...settings };
      const startCommand = (...commandArguments: string[]) =>
        runProgram(process.execPath, [`${directory}/bim360/package/main.mjs`, ...commandArguments], { env });
      const connection = startCommand('connect');
      connection.child.stdin.end(`${key}\n`);
      await connection;
      return async (...commandArguments: string[]) => (await startCommand(...commandArguments)).stdout.trim();
    },
  };
}
