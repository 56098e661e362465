import type { Services } from '../services';
import { createPostgresRepository } from './postgres/postgres-repository';
import { createHub } from './scene-hub';
import { createScheduler } from './scheduler';
import type { SceneHub } from './types';

export { createRealtimeRoutes } from './routes';
export { createSocketServer } from './socket-route';

export function createSceneHub({ db, clock, logger }: Pick<Services, 'db' | 'clock' | 'logger'>): SceneHub {
  return createHub({
    openRepository: (sceneId) => createPostgresRepository(db, sceneId),
    scheduler: createScheduler(clock),
    reportError: (error) => logger.error({ err: error }, 'Realtime request failed'),
  });
}
