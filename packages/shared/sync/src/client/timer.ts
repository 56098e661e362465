import type { CancelTimer, Scheduler } from '../protocol';

/** A restartable timeout. */
export class Timer {
  private readonly scheduler: Scheduler;
  private cancelTimer: CancelTimer | null = null;

  constructor(scheduler: Scheduler) {
    this.scheduler = scheduler;
  }

  isRunning(): boolean {
    return this.cancelTimer !== null;
  }

  start(callback: () => void, delayMs: number): void {
    this.cancel();
    this.cancelTimer = this.scheduler.startTimer(() => {
      this.cancelTimer = null;
      callback();
    }, delayMs);
  }

  cancel(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
  }
}
