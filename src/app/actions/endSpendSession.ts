import type { ActionDependencies } from './dependencies';
import { mergeSpendEntries } from './mergeSpendEntries';
import { closeSession, findOpenSession } from '../db/spendSessions';

export async function endSpendSession(
  deps: ActionDependencies,
  reason: 'manual' | 'interrupted',
): Promise<void> {
  await deps.blocker.stopMonitor(reason);
  await mergeSpendEntries(deps);

  // The session is still open only if it had no monitor to close.
  const session = await findOpenSession(deps.db);
  if (!session) return;

  const now = deps.clock.getTime();
  await closeSession(deps.db, session, {
    reason: now >= session.expiresAt ? 'expired_day' : reason,
    at: now,
  });
}
