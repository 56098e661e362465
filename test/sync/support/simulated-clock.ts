import { setImmediate } from 'node:timers/promises';
import type { Scheduler } from '@basswood/sync/protocol';

/** Time moves only in `advance`, which lets promises settle after each timer. */
export class SimulatedClock implements Scheduler {
  private time = Date.parse('2027-03-01T09:00:00Z');
  /** Sorted with the earliest last. */
  private readonly timers: { dueTime: number; callback: () => void }[] = [];

  now() {
    return this.time;
  }

  startTimer(callback: () => void, delayMs: number) {
    const timer = { dueTime: this.time + Math.ceil(delayMs), callback };
    const index = this.timers.findIndex(({ dueTime }) => dueTime <= timer.dueTime);
    this.timers.splice(index < 0 ? this.timers.length : index, 0, timer);
    return () => {
      const timerIndex = this.timers.indexOf(timer);
      if (timerIndex >= 0) this.timers.splice(timerIndex, 1);
    };
  }

  async advance(durationMs: number) {
    const endTime = this.time + Math.ceil(durationMs);
    await setImmediate();
    while (this.timers.length > 0 && this.timers.at(-1)!.dueTime <= endTime) {
      const { dueTime, callback } = this.timers.pop()!;
      this.time = dueTime;
      callback();
      await setImmediate();
    }
    this.time = endTime;
  }
}
