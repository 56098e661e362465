import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Scene } from '@basswood/core/records';
import { createDatabase } from '@basswood/db';
import {
  createDiskFileStore,
  startServer,
  systemClock,
  type ServerContext,
  type ServerOptions,
  type Services,
} from '@basswood/server';
import { pino } from 'pino';
import { MAP_DATA_DIRECTORY, MIGRATIONS_DIRECTORY } from '../../scripts/directories';
import { createInMemoryMailer, type InMemoryMailer } from '../stand-ins/mailer';
import { signInByEmail, type TestUser } from './api-client';
import { createTestDatabase } from './database';
import { seedMember, seedScene, type SceneSeed, type SeededScene } from './seed-scene';

export type { SceneSeed, SeededScene, TestUser };

const HOST = '127.0.0.1';
/** Every test user connects from loopback, and journeys share mailboxes. */
const TEST_RATE_LIMITS = { codeRequestsPerAddress: 100_000, codeRequestsPerMailbox: 100_000 };

export interface TestServerOptions extends Partial<ServerOptions> {
  /** Replaces default services, such as `clock` or `identityProviders`. */
  services?: Partial<Services>;
}

export interface TestServer {
  url: string;
  databaseUrl: string;
  filesDirectory: string;
  mailer: InMemoryMailer;
  /** Changes identity on restart. */
  readonly context: ServerContext;
  signIn(email: string, displayName: string): Promise<TestUser>;
  seedScene(owner: { userId: string }, seed: SceneSeed): Promise<SeededScene>;
  addMember(sceneId: string, user: { userId: string }, role: Scene['defaultRole']): Promise<void>;
  /** Stops the server, awaits `whileStopped`, and starts a new one on the same port, database and files. */
  restart(whileStopped?: () => Promise<void>): Promise<void>;
  /** Also deletes the files, and the database unless `databaseUrl` was given. */
  stop(): Promise<void>;
}

/** Starts the real server in this process, on a free port and a throw-away database. */
export async function startTestServer({
  services: serviceOverrides,
  ...optionOverrides
}: TestServerOptions = {}): Promise<TestServer> {
  const ownDatabase = optionOverrides.databaseUrl ? undefined : await createTestDatabase();
  const databaseUrl = optionOverrides.databaseUrl ?? ownDatabase!.url;
  const filesDirectory = await mkdtemp(join(tmpdir(), 'basswood-files-'));
  const mailer = createInMemoryMailer();
  const services: Services = {
    db: createDatabase(databaseUrl),
    mailer,
    fileStore: await createDiskFileStore(filesDirectory),
    identityProviders: [],
    clock: systemClock,
    logger: pino({ level: 'error' }),
    tokenSecret: 'token-secret-for-tests',
    ...serviceOverrides,
  };
  const options: ServerOptions = {
    host: HOST,
    port: 0,
    migrationsDirectory: MIGRATIONS_DIRECTORY,
    mapDataDirectory: MAP_DATA_DIRECTORY,
    rateLimits: TEST_RATE_LIMITS,
    ...optionOverrides,
    databaseUrl,
  };

  async function releaseResources(): Promise<void> {
    await services.db.$client.end({ timeout: 5 });
    await ownDatabase?.drop();
    await rm(filesDirectory, { recursive: true, force: true });
  }

  let server = await startServer(services, options).catch(async (error) => {
    await releaseResources();
    throw error;
  });
  const url = `http://${HOST}:${server.port}`;
  return {
    url,
    databaseUrl,
    filesDirectory,
    mailer,
    get context() {
      return server.context;
    },
    signIn: (email, displayName) => signInByEmail(url, mailer, email, displayName),
    seedScene: (owner, seed) => seedScene(server.context, owner.userId, seed),
    addMember: (sceneId, user, role) => seedMember(server.context, sceneId, user.userId, role),
    async restart(whileStopped) {
      await server.stop();
      await whileStopped?.();
      server = await startServer(services, { ...options, port: server.port });
    },
    async stop() {
      await server.stop();
      await releaseResources();
    },
  };
}
