import type { AppDriver } from '../AppDriver';

/** Walks through states of the app, and calls `visit` while each is on screen. */
export type Scenario = (
  app: AppDriver,
  visit: (stateName: string, settleMs?: number) => Promise<void>,
) => Promise<void>;
