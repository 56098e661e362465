import type { Task } from '@basswood/core/tasks';

/** Short enough that a tap on Cancel is handled promptly. */
const DEFAULT_SLICE_MS = 50;

export interface ProgressOptions {
  signal?: AbortSignal;
  /** Receives the fraction done, from 0 to 1. */
  onProgress?(fraction: number): void;
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('The signal was aborted.');
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs `task` in slices, between which input and rendering proceed. Rejects once `signal` is aborted. */
export async function runTask<Value>(
  task: Task<Value>,
  { signal, onProgress, sliceMs = DEFAULT_SLICE_MS }: ProgressOptions & { sliceMs?: number } = {},
): Promise<Value> {
  for (;;) {
    assertNotAborted(signal);
    const deadline = performance.now() + sliceMs;
    let step = task.next();
    while (!step.done && performance.now() < deadline) step = task.next();
    if (step.done) return step.value;
    onProgress?.(step.value);
    await yieldToEventLoop();
  }
}
