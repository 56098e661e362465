import { router } from '../trpc';
import { accountRouter } from './account';
import { authRouter } from './auth';
import { mapRouter } from './map';
import { membersRouter } from './members';
import { revisionsRouter } from './revisions';
import { scenesRouter } from './scenes';

export const apiRouter = router({
  account: accountRouter,
  auth: authRouter,
  map: mapRouter,
  members: membersRouter,
  revisions: revisionsRouter,
  scenes: scenesRouter,
});

export type AppRouter = typeof apiRouter;
