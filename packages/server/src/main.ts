// The production entry point. `npm run build` bundles it next to the directories that it reads.
import { join } from 'node:path';
import { createDatabase } from '@basswood/db';
import { pino } from 'pino';
import { createOpenIdProvider } from './auth/openid-provider';
import { createDiskFileStore } from './files/disk-file-store';
import { createSmtpMailer } from './mail/smtp-mailer';
import { describeError, waitForShutdownSignal } from './process';
import { startServer } from './server';
import { systemClock, type Services } from './services';
import { parseSettings, type Settings } from './settings';

async function createProductionServices(settings: Settings): Promise<Services> {
  return {
    db: createDatabase(settings.DATABASE_URL),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    fileStore: await createDiskFileStore(settings.FILES_DIRECTORY),
    identityProviders: settings.openIdProviders.map(createOpenIdProvider),
    clock: systemClock,
    logger: pino({ level: settings.LOG_LEVEL }),
    tokenSecret: settings.TOKEN_SECRET,
  };
}

async function runServer(settings: Settings): Promise<void> {
  const services = await createProductionServices(settings);
  const server = await startServer(services, {
    host: settings.HOST,
    port: settings.PORT,
    databaseUrl: settings.DATABASE_URL,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    crashReportOrigin: settings.EXPO_PUBLIC_SENTRY_DSN && new URL(settings.EXPO_PUBLIC_SENTRY_DSN).origin,
    migrationsDirectory: join(import.meta.dirname, 'migrations'),
    mapDataDirectory: join(import.meta.dirname, 'map-data'),
    webDirectory: join(import.meta.dirname, 'web'),
    pluginsDirectory: join(import.meta.dirname, 'plugins'),
  });
  const shutdownSignal = waitForShutdownSignal();
  services.logger.info({ host: settings.HOST, port: server.port }, 'Listening');

  await shutdownSignal;
  await server.stop();
  await services.db.$client.end({ timeout: 5 });
  services.logger.info('Stopped');
}

try {
  await runServer(parseSettings(process.env));
} catch (error) {
  console.error(describeError(error));
  process.exit(1);
}
