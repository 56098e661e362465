import { fork } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import type { Volume } from '@basswood/core/records';
import { startTestServer, type TestUser } from './server';

export interface ServerProcess {
  url: string;
  /** Sends SIGKILL, so that the server can flush nothing. */
  kill(): Promise<void>;
}

/** Runs a module that sends `{ url }` to its parent once it listens. */
export async function forkServer(entryUrl: URL, commandArguments: string[] = []): Promise<ServerProcess> {
  const child = fork(entryUrl, commandArguments, { execArgv: ['--import', 'tsx'] });
  const exited = once(child, 'exit');
  const [started] = await Promise.race([once(child, 'message'), exited]);
  if (!started?.url) throw new Error(`${entryUrl} exited with code ${started} before it listened.`);
  return {
    url: started.url,
    async kill() {
      child.kill('SIGKILL');
      await exited;
      if (started.filesDirectory) await rm(started.filesDirectory, { recursive: true, force: true });
    },
  };
}

/** Starts the real server in a process of its own. */
export function startServerProcess(databaseUrl: string, port = '0'): Promise<ServerProcess> {
  return forkServer(new URL('./server-process-entry.ts', import.meta.url), [databaseUrl, port]);
}

/** Stores scenes of `volumes` that every user can edit. No other server may be using the database. */
export async function seedSharedScenes(
  databaseUrl: string,
  { userCount, sceneCount, volumes }: { userCount: number; sceneCount: number; volumes: Volume[] },
) {
  const server = await startTestServer({ databaseUrl });
  const users: TestUser[] = [];
  for (let index = 0; index < userCount; index++)
    users.push(await server.signIn(`user${index}@example.com`, `User ${index}`));
  const sceneIds: string[] = [];
  while (sceneIds.length < sceneCount) {
    const { sceneId } = await server.seedScene(users[0], {
      name: 'Shared',
      options: [{ name: 'A', volumes }],
    });
    await Promise.all(users.slice(1).map((user) => server.addMember(sceneId, user, 'editor')));
    sceneIds.push(sceneId);
  }
  await server.stop();
  return { users, sceneIds };
}
