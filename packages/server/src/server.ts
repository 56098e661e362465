import { acquireAdvisoryLock, migrateDatabase } from '@basswood/db';
import { createApp, type AppOptions } from './app';
import { CLEANUP_INTERVAL_MS, runCleanup } from './cleanup';
import type { ServerContext } from './context';
import { startListener, type Listener } from './http/listener';
import { importBundledDistricts } from './map/bundled-districts';
import { createRateLimiters, DEFAULT_RATE_LIMITS, type RateLimits } from './rate-limits';
import { createSceneHub } from './realtime';
import type { Services } from './services';

const DEFAULT_LOCK_TIMEOUT_MS = 30_000;

export interface ServerOptions extends AppOptions {
  host: string;
  /** 0 picks a free port. */
  port: number;
  /** The address of `services.db`, for the advisory lock's own connection. */
  databaseUrl: string;
  migrationsDirectory: string;
  /** The bundled districts, which are imported once. */
  mapDataDirectory?: string;
  lockTimeoutMs?: number;
  rateLimits?: Partial<RateLimits>;
}

export interface RunningServer {
  port: number;
  context: ServerContext;
  /** Leaves `services.db` open, for the caller to close. */
  stop(): Promise<void>;
}

/** Takes the single-process lock, migrates the database and listens. */
export async function startServer(services: Services, options: ServerOptions): Promise<RunningServer> {
  const context: ServerContext = {
    ...services,
    hub: createSceneHub(services),
    limiters: createRateLimiters({ ...DEFAULT_RATE_LIMITS, ...options.rateLimits }),
  };
  const lock = await acquireAdvisoryLock(options.databaseUrl, {
    timeoutMs: options.lockTimeoutMs ?? DEFAULT_LOCK_TIMEOUT_MS,
    onChange: (isHeld) => handleLockChange(context, isHeld),
  });

  let isStopping = false;
  let listener: Listener;
  try {
    await migrateDatabase(services.db, options.migrationsDirectory);
    if (options.mapDataDirectory) await importBundledDistricts(services.db, options.mapDataDirectory);
    await runCleanup(services);
    const app = createApp(context, options, () => lock.isHeld() && !isStopping);
    listener = await startListener(app, options.host, options.port);
  } catch (error) {
    await lock.release();
    throw error;
  }

  const cleanupTimer = setInterval(() => runCleanup(services), CLEANUP_INTERVAL_MS);
  return {
    port: listener.port,
    context,
    async stop() {
      isStopping = true;
      clearInterval(cleanupTimer);
      await context.hub.disconnectAll();
      await listener.close();
      await lock.release();
    },
  };
}

/** Without the lock another process may write, so the hub's sockets and cached scenes cannot be trusted. */
function handleLockChange({ hub, logger }: ServerContext, isHeld: boolean): void {
  if (isHeld) {
    logger.info('Regained the database lock');
    return;
  }
  logger.warn('Lost the database lock; refusing requests until it is regained');
  hub.disconnectAll().catch((error: unknown) => logger.error({ err: error }, 'Failed to close sockets'));
}
