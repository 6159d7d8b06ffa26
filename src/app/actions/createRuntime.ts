import type { TFunction } from 'i18next';

import type { ActionDependencies } from './dependencies';
import { syncBlocker } from './syncBlocker';
import { openDatabase } from '../db/database';
import { loadSnapshot, type Snapshot } from '../db/snapshot';
import type { Services } from '../services/Services';

export type Task<Result> = (deps: ActionDependencies) => Promise<Result>;

/** Runs tasks one at a time, because they share one SQLite connection and one Blocker. */
export interface Runtime {
  initialSnapshot: Snapshot;
  /** Runs `action`, syncs the Blocker if it fails, and then publishes a new snapshot. */
  runAction<Result>(action: Task<Result>): Promise<Result>;
  /** Runs a read, or a write that no snapshot consumer displays. */
  runTask<Result>(task: Task<Result>): Promise<Result>;
  close(): Promise<void>;
}

interface RuntimeOptions {
  services: Services;
  t: TFunction;
  onSnapshot(snapshot: Snapshot): void;
}

export async function createRuntime({ services, t, onSnapshot }: RuntimeOptions): Promise<Runtime> {
  const { blocker, clock, notifier, createId } = services;
  const connection = await services.openConnection();

  let deps: ActionDependencies;
  let initialSnapshot: Snapshot;
  try {
    deps = { db: await openDatabase(connection.executeSql), blocker, clock, notifier, createId, t };
    initialSnapshot = await loadSnapshot(deps.db, clock.getTime());
  } catch (error) {
    await connection.close();
    throw error;
  }

  let queueTail: Promise<unknown> = Promise.resolve();

  function runTask<Result>(task: Task<Result>): Promise<Result> {
    const result = queueTail.then(() => task(deps));
    // The caller receives the rejection through `result`; the queue only needs to continue.
    queueTail = result.catch(() => undefined);
    return result;
  }

  function runAction<Result>(action: Task<Result>): Promise<Result> {
    return runTask(async () => {
      try {
        return await action(deps);
      } catch (error) {
        await syncBlocker(deps);
        throw error;
      } finally {
        onSnapshot(await loadSnapshot(deps.db, clock.getTime()));
      }
    });
  }

  return { initialSnapshot, runAction, runTask, close: () => runTask(() => connection.close()) };
}
