import { expect, test } from 'vitest';
import { runSimulation } from './simulation/run-simulation';

const SEED_COUNT = Number(process.env.SIMULATION_SEEDS ?? 4);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

test.each(SEEDS)('24 clients converge and lose no edit without a notice, with seed %i', async (seed) => {
  const hasClockJumps = seed % 2 === 0;

  const { violations, counts } = await runSimulation(seed, { hasClockJumps });

  expect(violations).toEqual([]);
  expect(counts.refused + counts.replacedUnseen).toBeGreaterThan(0);
  if (!hasClockJumps) expect(counts.olderEditWon).toBe(0);
});
