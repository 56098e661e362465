import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createDatabase } from '@basswood/db';
import { createDiskFileStore, startServer, systemClock, type Services } from '@basswood/server';
import { pino } from 'pino';
import { MAP_DATA_DIRECTORY, MIGRATIONS_DIRECTORY } from '../scripts/directories';
import { buildPluginPackages } from '../scripts/plugin-packages';
import { startLocalIdentityProvider } from '../test/stand-ins/identity-provider';
import { createDatabaseIfMissing } from './database';
import { seedSamples } from './seed';

interface BackendOptions extends Pick<Services, 'mailer'> {
  databaseUrl: string;
  dataDirectory: string;
  api: { host: string; port: number };
  identityProvider: { host: string; port: number };
}

interface Backend {
  port: number;
  stop(): Promise<void>;
}

/** Starts the production server with a mail stand-in and a local identity provider, and seeds it. */
export async function startDevelopmentBackend(options: BackendOptions): Promise<Backend> {
  const { databaseUrl, dataDirectory } = options;
  await createDatabaseIfMissing(databaseUrl);
  const pluginsDirectory = join(dataDirectory, 'downloads');
  await buildPluginPackages(pluginsDirectory);
  const identityProvider = await startLocalIdentityProvider(options.identityProvider);
  const services: Services = {
    db: createDatabase(databaseUrl),
    mailer: options.mailer,
    fileStore: await createDiskFileStore(join(dataDirectory, 'files')),
    identityProviders: [identityProvider.provider],
    clock: systemClock,
    logger: pino({ level: 'warn' }),
    tokenSecret: await loadTokenSecret(dataDirectory),
  };
  const server = await startServer(services, {
    ...options.api,
    databaseUrl,
    corsOrigin: '*',
    migrationsDirectory: MIGRATIONS_DIRECTORY,
    mapDataDirectory: MAP_DATA_DIRECTORY,
    pluginsDirectory,
  });
  await seedSamples(server.context);
  return {
    port: server.port,
    async stop() {
      await server.stop();
      await identityProvider.stop();
      await services.db.$client.end();
    },
  };
}

/** Generates the secret once, so that sign-ins survive a restart. */
async function loadTokenSecret(dataDirectory: string): Promise<string> {
  const path = join(dataDirectory, 'token-secret');
  if (!existsSync(path)) {
    await mkdir(dataDirectory, { recursive: true });
    await writeFile(path, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFile(path, 'utf8');
}
