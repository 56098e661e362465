import { clearTimeout, setTimeout } from 'node:timers';
import type { Scheduler } from '@basswood/sync/protocol';
import type { Clock } from '../services';

/** Its timers do not keep the process alive. */
export function createScheduler(clock: Clock): Scheduler {
  return {
    now: () => clock.now().getTime(),
    startTimer(callback, delayMs) {
      const timer = setTimeout(callback, delayMs).unref();
      return () => clearTimeout(timer);
    },
  };
}
