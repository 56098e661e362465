import { router } from '../trpc';
import { accountRouter } from './account';
import { authRouter } from './auth';
import { mapRouter } from './map';
import { membersRouter } from './members';
import { scenesRouter } from './scenes';

export const apiRouter = router({
  account: accountRouter,
  auth: authRouter,
  map: mapRouter,
  members: membersRouter,
  scenes: scenesRouter,
});

export type AppRouter = typeof apiRouter;
