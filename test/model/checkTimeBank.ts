import fc from 'fast-check';

import { scenario } from './scenarios';
import { Simulation, type Coverage } from './Simulation';
import { getTimeZone, setTimeZone } from '../support/timeZone';

const DEFAULT_RUN_COUNT = 300;
const DEFAULT_SEED = 1;

/** Runs `MODEL_RUN_COUNT` scenarios from `MODEL_SEED`, and rejects with the smallest failing one. */
export async function checkTimeBank() {
  const coverage: Coverage = new Map();
  const originalTimeZone = getTimeZone();
  try {
    await fc.assert(
      fc.asyncProperty(scenario, (value) => Simulation.runScenario(value, coverage)),
      {
        numRuns: Number(process.env.MODEL_RUN_COUNT ?? DEFAULT_RUN_COUNT),
        seed: Number(process.env.MODEL_SEED ?? DEFAULT_SEED),
        // A bias toward small and large values would skip the calls in the middle of an action.
        unbiased: true,
        includeErrorInReport: true,
      },
    );
  } finally {
    setTimeZone(originalTimeZone);
  }
  return coverage;
}
