import type { ActionDependencies } from './dependencies';
import type { Database } from '../db/database';
import { appendLedgerEntries, getBalance, listChargedMinuteIndexes } from '../db/ledger';
import { runInTransaction } from '../db/preparedQueries';
import { getSettings } from '../db/settings';
import {
  addSessionUsage,
  closeSession,
  findLatestSession,
  findOpenSession,
} from '../db/spendSessions';
import { MISSIONS_URL } from '../lib/deepLinks';
import type { SpendSession } from '../lib/domain';
import type { MonitorReport } from '../services/Blocker';

/**
 * Moves the device's usage into the ledger. Monitors are acknowledged last, so a crash at any step
 * repeats the same reports, and the (monitorId, minuteIndex) key makes the repetition harmless.
 */
export async function mergeSpendEntries(deps: ActionDependencies): Promise<MonitorReport[]> {
  const reports = await commitMonitorReports(deps);

  const closedReports = reports.filter((report) => report.closure !== null);
  if (closedReports.length === 0) return reports;

  try {
    for (const { sessionId, closure } of closedReports) {
      if (closure?.reason === 'zero' && !closure.notificationPosted) {
        await postEmptyNotification(deps, sessionId);
      }
    }
  } finally {
    // An unacknowledged monitor would repeat a failing notification in every sync.
    await deps.blocker.acknowledgeClosedMonitors(closedReports.map((report) => report.monitorId));
  }
  return reports;
}

export async function commitMonitorReports({
  db,
  blocker,
}: ActionDependencies): Promise<MonitorReport[]> {
  const reports = await blocker.drainSpendEntries();
  if (reports.length === 0) return reports;

  await runInTransaction(db, async (tx) => {
    for (const report of reports) await applyReport(tx, report);
  });
  return reports;
}

export async function postEmptyNotification(
  { db, notifier, t }: ActionDependencies,
  sessionId: string,
): Promise<void> {
  const isLatestSession = (await findLatestSession(db))?.id === sessionId;
  if (!isLatestSession || (await getBalance(db)) > 0) return;
  if (!(await getSettings(db)).notificationsOn) return;
  // iOS rejects a notification without permission.
  if ((await notifier.getPermission()) !== 'granted') return;

  await notifier.post({
    identifier: sessionId,
    body: t('blocker.emptyNotification'),
    url: MISSIONS_URL,
    channelName: t('blocker.alertChannelName'),
  });
}

async function applyReport(tx: Database, report: MonitorReport): Promise<void> {
  const session = await findOpenSession(tx);
  if (session?.id !== report.sessionId) return;

  await chargeNewEntries(tx, session, report);
  if (report.closure && report.closure.reason !== 'replaced') {
    await closeSession(tx, session, { reason: report.closure.reason, at: report.closure.closedAt });
  }
}

async function chargeNewEntries(
  tx: Database,
  session: SpendSession,
  report: MonitorReport,
): Promise<void> {
  const { monitorId, entries } = report;
  const chargedIndexes = await listChargedMinuteIndexes(tx, monitorId);
  const newEntries = entries
    .filter((entry) => !chargedIndexes.has(entry.minuteIndex))
    // A database restored from a backup can hold fewer minutes than the monitor's budget.
    .slice(0, await getBalance(tx));
  if (newEntries.length === 0) return;

  await appendLedgerEntries(
    tx,
    newEntries.map(({ minuteIndex, recordedAt }) => ({
      at: Math.min(Math.max(recordedAt, session.startedAt), session.expiresAt - 1),
      delta: -1,
      reason: 'spend',
      refId: session.id,
      monitorId,
      minuteIndex,
    })),
  );
  await addSessionUsage(tx, session.id, newEntries.length);
}
