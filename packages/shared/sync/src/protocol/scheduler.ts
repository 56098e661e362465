export type CancelTimer = () => void;

/** The clock and timers of the client or the server. Tests pass a simulated one. */
export interface Scheduler {
  /** Returns milliseconds since the Unix epoch. */
  now(): number;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}
