import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createJobRunner, type Job } from '~/lib/job-runner';

const STEPS_PER_PASS = 20;

let clockMs: number;
let events: string[];

beforeEach(() => {
  clockMs = 0;
  events = [];
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  vi.spyOn(performance, 'now').mockImplementation(() => clockMs);
});
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

/** Each step of a pass takes one millisecond. */
function createJob(key: string, version = 1): Job {
  const passes = ['coarse', 'fine'].map(
    (passName) =>
      function* () {
        for (let step = 0; step < STEPS_PER_PASS; step++, clockMs++) yield step / STEPS_PER_PASS;
        events.push(`${key} ${passName} ${version}`);
      },
  );
  return { key, inputs: [version], passes, discardResult: () => events.push(`${key} discarded`) };
}

function startRunner(listJobs: () => Job[], onProgress = vi.fn()) {
  const runner = createJobRunner(listJobs, onProgress);
  runner.requestRun();
  return runner;
}

test('runs every coarse pass before any fine one', () => {
  startRunner(() => [createJob('map'), createJob('area')]);
  vi.runAllTimers();
  expect(events).toEqual(['map coarse 1', 'area coarse 1', 'map fine 1', 'area fine 1']);
});

test('gives the thread back after 8 ms', () => {
  startRunner(() => [createJob('map')]);
  vi.runOnlyPendingTimers();
  expect(clockMs).toBe(8);
});

test('every job shows coarse results during a continuous drag', () => {
  let version = 0;
  startRunner(() => [createJob('map', ++version), createJob('area', version)]);
  for (let slice = 0; slice < 12; slice++) vi.runOnlyPendingTimers();

  const passes = events.map((event) => event.replace(/ \d+$/, ''));
  expect(passes).toEqual(['map coarse', 'area coarse', 'map coarse', 'area coarse']);
});

test('abandons a fine pass whose inputs have changed', () => {
  let version = 1;
  startRunner(() => [createJob('map', version)]);
  for (let slice = 0; slice < 4; slice++) vi.runOnlyPendingTimers();
  version = 2;
  vi.runAllTimers();
  expect(events).toEqual(['map coarse 1', 'map coarse 2', 'map fine 2']);
});

test('does not repeat a job whose inputs are unchanged', () => {
  const runner = startRunner(() => [createJob('map')]);
  vi.runAllTimers();
  runner.requestRun();
  vi.runAllTimers();
  expect(events).toHaveLength(2);
});

test('discards the result of a job that is no longer listed', () => {
  startRunner(() => (events.length === 0 ? [createJob('map')] : []));
  vi.runAllTimers();
  expect(events).toEqual(['map coarse 1', 'map discarded']);
});

test('reports rising progress, and then null', () => {
  const onProgress = vi.fn();
  startRunner(() => [createJob('map')], onProgress);
  vi.runAllTimers();

  const fractions = onProgress.mock.calls.flat();
  expect(fractions.pop()).toBeNull();
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
});
