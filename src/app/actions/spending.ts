import type { ActionDependencies } from './dependencies';
import { endSpendSession } from './endSpendSession';
import { syncBlocker } from './syncBlocker';
import { getBalance } from '../db/ledger';
import { getSettings } from '../db/settings';
import { findOpenSession, insertSession } from '../db/spendSessions';
import { findBlockingOffCause } from '../lib/blockingStatus';
import { getLocalDay } from '../lib/calendar';

export type UnlockResult = 'spending' | 'emptyBank' | 'blockingOff' | 'failed';

export async function startSpendSession(deps: ActionDependencies): Promise<UnlockResult> {
  const { db, clock, createId } = deps;
  if (findBlockingOffCause(await getSettings(db))) return 'blockingOff';

  if (!(await findOpenSession(db))) {
    const balance = await getBalance(db);
    if (balance === 0) return 'emptyBank';

    const now = clock.getTime();
    await insertSession(db, {
      id: createId(),
      startedAt: now,
      expiresAt: getLocalDay(now).end,
      endedAt: null,
      startBalance: balance,
      minutesUsed: 0,
      endReason: null,
    });
  }
  await syncBlocker(deps);

  const isOpen = (await findOpenSession(db)) !== null;
  return isOpen && !findBlockingOffCause(await getSettings(db)) ? 'spending' : 'failed';
}

export async function lockAgain(deps: ActionDependencies): Promise<void> {
  await endSpendSession(deps, 'manual');
  await syncBlocker(deps);
}
