import type { ActionDependencies } from './dependencies';
import { endSpendSession } from './endSpendSession';
import { mergeSpendEntries, postEmptyNotification } from './mergeSpendEntries';
import { getBalance } from '../db/ledger';
import { getSettings, updateSettings } from '../db/settings';
import { closeSession, findOpenSession } from '../db/spendSessions';
import type { BlockerFailure, Settings, SpendSession } from '../lib/domain';
import { BlockerError } from '../services/Blocker';

/**
 * Makes the device match the database. The order of the calls is what keeps the shield up unless a
 * monitor is running, wherever a crash or a failure interrupts it.
 */
export async function syncBlocker(deps: ActionDependencies): Promise<void> {
  const settings = await getSettings(deps.db);

  let isSessionSynced = await tryBlockerStep(() => syncSpendSession(deps, settings));
  if (!isSessionSynced) {
    isSessionSynced = await tryBlockerStep(() => endSpendSession(deps, 'interrupted'));
  }
  const isShieldSynced = await tryBlockerStep(() => shieldUnlessSpending(deps, settings));
  const isDisplaySynced = await tryBlockerStep(() => publishDisplayState(deps, settings));

  await recordBlockerHealth(deps, settings, isSessionSynced && isShieldSynced && isDisplaySynced);
}

/** Returns false on a Blocker failure, which the user sees as a status instead of an error. */
export async function tryBlockerStep(step: () => Promise<void>): Promise<boolean> {
  try {
    await step();
    return true;
  } catch (error) {
    if (error instanceof BlockerError) return false;
    throw error;
  }
}

async function syncSpendSession(deps: ActionDependencies, settings: Settings): Promise<void> {
  const { db, blocker, clock } = deps;
  const reports = await mergeSpendEntries(deps);
  const session = await findOpenSession(db);
  if (!session) return;

  const balance = await getBalance(db);
  if (balance === 0) {
    // A replaced monitor used the last minute, and the credit that replaced it added none.
    await blocker.stopMonitor('replaced');
    await closeSession(db, session, { reason: 'zero', at: clock.getTime() });
    await postEmptyNotification(deps, session.id);
    return;
  }

  const hasOpenMonitor = reports.some(
    (report) => report.sessionId === session.id && !report.closure,
  );
  if (!hasOpenMonitor) await startSessionMonitor(deps, { session, settings, balance });
  await blocker.clearShield();
}

async function startSessionMonitor(
  { blocker, createId }: ActionDependencies,
  { session, settings, balance }: { session: SpendSession; settings: Settings; balance: number },
): Promise<void> {
  if (!settings.selection) {
    throw new BlockerError('invalidArgument', `Session ${session.id} is open without a selection`);
  }
  await blocker.applyShield(settings.selection.selectionData);
  await blocker.startMonitor(balance, {
    monitorId: createId(),
    sessionId: session.id,
    expiresAt: session.expiresAt,
  });
}

async function shieldUnlessSpending(
  { db, blocker }: ActionDependencies,
  { selection }: Settings,
): Promise<void> {
  if (await findOpenSession(db)) return;
  await (selection ? blocker.applyShield(selection.selectionData) : blocker.disableBlocking());
}

async function publishDisplayState(
  { db, blocker, t }: ActionDependencies,
  settings: Settings,
): Promise<void> {
  await blocker.updateDisplayState({
    balance: await getBalance(db),
    notificationsOn: settings.notificationsOn,
    text: t('blocker', { returnObjects: true }),
  });
}

async function recordBlockerHealth(
  { db, blocker }: ActionDependencies,
  settings: Settings,
  isSynced: boolean,
): Promise<void> {
  let { blockingAuthorized } = settings;
  let blockerFailure: BlockerFailure | null = isSynced ? null : 'enforcementFailed';

  const isStatusKnown = await tryBlockerStep(async () => {
    const status = await blocker.getAuthorizationStatus();
    blockingAuthorized = status === 'approved';
    if (status === 'unavailable') blockerFailure = 'unavailable';
  });
  if (!isStatusKnown) blockerFailure = 'enforcementFailed';

  if (
    blockingAuthorized !== settings.blockingAuthorized ||
    blockerFailure !== settings.blockerFailure
  ) {
    await updateSettings(db, { blockingAuthorized, blockerFailure });
  }
}
