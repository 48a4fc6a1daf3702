import fc from 'fast-check';
import { test } from 'vitest';
import { simulate } from './simulation/simulate';
import { HARD_RUNS } from './simulation/hard-runs';
import { anyRun } from './simulation/steps';

test.each(Object.entries(HARD_RUNS))('%s', (_name, run) => simulate(run));

const numRuns = Number(process.env.SIMULATION_RUNS ?? 200);
const seed = Number(process.env.SIMULATION_SEED ?? 1);

test(
  `${numRuns} runs of phones on a bad network end with one whole log (seed ${seed})`,
  { timeout: 120_000 + numRuns * 3000 },
  () => fc.assert(fc.asyncProperty(anyRun, simulate), { numRuns, seed }),
);
