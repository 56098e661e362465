import { purgeExpiredEmailCodes } from './auth/email-codes';
import { purgeExpiredSignIns } from './auth/sign-ins';
import { purgeDetachedFiles } from './files/scene-files';
import { purgeDeletedScenes } from './scenes/delete-scene';
import type { Services } from './services';

export const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

/** Deletes expired rows, and finishes deletions that a crash interrupted. Never rejects. */
export async function runCleanup(services: Services): Promise<void> {
  try {
    await purgeExpiredEmailCodes(services);
    await purgeExpiredSignIns(services);
    await purgeDeletedScenes(services);
    await purgeDetachedFiles(services);
  } catch (error) {
    services.logger.error({ err: error }, 'Cleanup failed');
  }
}
