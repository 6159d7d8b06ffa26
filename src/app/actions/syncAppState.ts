import type { ActionDependencies } from './dependencies';
import { syncBlocker } from './syncBlocker';
import { failOverdueEnrollments } from '../db/enrollments';

/** Applies whatever happened on the device, or by the passage of time, since the last action. */
export async function syncAppState(deps: ActionDependencies): Promise<void> {
  await syncBlocker(deps);
  await failOverdueEnrollments(deps.db, deps.clock.getTime());
}
