import * as account from './account';
import * as bank from './bank';
import * as setup from './setup';
import type { Scenario } from './types';

export const SCENARIOS: Record<string, Scenario> = { ...setup, ...bank, ...account };

/** Longer than the slowest animation, the ring's fill. */
export const SETTLE_MS = 1400;
