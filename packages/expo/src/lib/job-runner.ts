import type { Task } from '@basswood/core/tasks';
import { shallow } from 'zustand/vanilla/shallow';

/** Half a frame, which leaves the other half to a drag. */
const SLICE_BUDGET_MS = 8;
/** Each pass takes about this many times as long as the one before it. */
const PASS_COST_RATIO = 6;

export interface Job {
  key: string;
  /** The job starts again when any of these changes identity. */
  inputs: unknown[];
  /** From coarse to fine. Each pass publishes its own result. */
  passes: (() => Task<void>)[];
  /** Called once the job is no longer listed. */
  discardResult(): void;
}

export interface JobRunner {
  /** Lists the jobs again, and works on them in short slices until all are complete. */
  requestRun(): void;
  /** Stops, and forgets every job. */
  reset(): void;
}

interface JobRun {
  job: Job;
  passIndex: number;
  task: Task<void> | null;
  passProgress: number;
}

function isComplete({ job, passIndex }: JobRun): boolean {
  return passIndex === job.passes.length;
}

function measureProgress(runs: readonly JobRun[]): number {
  let doneCost = 0;
  let totalCost = 0;
  for (const { job, passIndex, passProgress } of runs) {
    job.passes.forEach((_, index) => {
      const cost = PASS_COST_RATIO ** index;
      totalCost += cost;
      if (index <= passIndex) doneCost += index < passIndex ? cost : cost * passProgress;
    });
  }
  return Math.floor((doneCost / totalCost) * 50) / 50;
}

/** `onProgress` receives a fraction after each slice, and null once every job is complete. */
export function createJobRunner(
  listJobs: () => Job[],
  onProgress: (progress: number | null) => void,
): JobRunner {
  const runs = new Map<string, JobRun>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateRuns(): void {
    const jobs = listJobs();
    for (const [key, { job }] of runs) {
      if (jobs.some((listedJob) => listedJob.key === key)) continue;
      runs.delete(key);
      job.discardResult();
    }
    for (const job of jobs) {
      const run = runs.get(job.key);
      // A coarse pass finishes even when it is stale. Otherwise a continuous drag would never show a result.
      if (run && (run.passIndex === 0 || shallow(run.job.inputs, job.inputs))) continue;
      // Moves to the back of the queue, so that a job that is always stale cannot starve the others.
      runs.delete(job.key);
      runs.set(job.key, { job, passIndex: 0, task: null, passProgress: 0 });
    }
  }

  function advanceRun(run: JobRun, deadline: number): void {
    const task = (run.task ??= run.job.passes[run.passIndex]());
    let step = task.next();
    while (!step.done && performance.now() < deadline) step = task.next();
    if (step.done) Object.assign(run, { passIndex: run.passIndex + 1, task: null, passProgress: 0 });
    else run.passProgress = step.value;
  }

  function runSlice(): void {
    const deadline = performance.now() + SLICE_BUDGET_MS;
    timer = undefined;
    updateRuns();
    const pendingRuns = [...runs.values()].filter((run) => !isComplete(run));
    if (pendingRuns.length === 0) return onProgress(null);

    advanceRun(
      pendingRuns.reduce((a, b) => (a.passIndex <= b.passIndex ? a : b)),
      deadline,
    );
    onProgress(measureProgress([...runs.values()]));
    requestRun();
  }

  function requestRun(): void {
    timer ??= setTimeout(runSlice, 0);
  }

  function reset(): void {
    clearTimeout(timer);
    timer = undefined;
    runs.clear();
  }

  return { requestRun, reset };
}
