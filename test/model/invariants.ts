import assert from 'node:assert/strict';

import { BANK_CAP, sum, type BankModel } from './BankModel';
import type { Rows } from './ModelDatabase';
import type { FakeDevice } from '../../dev/FakeDevice';
import type { Snapshot } from '../../src/app/db/snapshot';

export function findOpenSession(rows: Rows) {
  return rows.sessions.find((session) => session.ended_at === null);
}

export function isAuthorized(device: FakeDevice) {
  return device.blocker.state.grantedPermissions.length > 0;
}

/** Compares JSON, because under Jest the rows and the model have different prototypes. */
function assertSameData(actual: unknown, expected: unknown, label: string) {
  const [actualJson, expectedJson] = [JSON.stringify(actual), JSON.stringify(expected)];
  assert.ok(actualJson === expectedJson, `${label}: ${actualJson}; expected ${expectedJson}`);
}

/** These hold after every commit, and therefore wherever a crash happens. */
export function checkCommittedRows(rows: Rows, model: BankModel) {
  const ledgerSum = sum([...rows.credits, ...rows.charges].map((entry) => entry.delta));
  assert.equal(rows.balance, ledgerSum, 'The balance differs from the sum of the ledger');
  assert.ok(rows.balance >= 0 && rows.balance <= BANK_CAP, `The balance is ${rows.balance}`);

  // The model credits each completed run once, within the daily cap and the bank cap.
  assertSameData(rows.credits, model.credits, 'Credits');
  assertSameData(rows.enrollments, [...model.enrollments.values()], 'Enrollments');
  for (const run of rows.runs) {
    const earnedMinutes = model.earnedMinutesByRunId.get(run.id);
    assert.equal(run.status === 'completed', earnedMinutes !== undefined, `Status of ${run.id}`);
    assert.equal(run.minutes_awarded, earnedMinutes ?? 0, `minutes_awarded of ${run.id}`);
  }

  for (const charge of rows.charges) {
    const monitor = model.monitors.get(charge.monitor_id);
    assert.equal(charge.ref_id, monitor?.sessionId, `Session of monitor ${charge.monitor_id}`);
    assert.equal(charge.entry_count, charge.index_count, 'A minute was charged twice');
    assert.ok(charge.max_index <= monitor!.minuteCount, 'An unrecorded minute was charged');
  }

  for (const session of rows.sessions) {
    const charges = rows.charges.filter((charge) => charge.ref_id === session.id);
    const entryCount = sum(charges.map((charge) => charge.entry_count));
    assert.equal(session.minutes_used, entryCount, `minutes_used of ${session.id}`);
    for (const { first_at, last_at } of charges) {
      const isInSessionDay = first_at >= session.started_at && last_at < session.expires_at;
      assert.ok(isInSessionDay, `An entry is outside the day of ${session.id}`);
    }
  }
}

/** A recorded minute is always in the ledger, or still on the device for an open session. */
export function checkNoMinuteIsLost(rows: Rows, model: BankModel, device: FakeDevice) {
  for (const [monitorId, { sessionId, minuteCount }] of model.monitors) {
    const charge = rows.charges.find((row) => row.monitor_id === monitorId);
    const isOnDevice = device.blocker.state.monitors.some((row) => row.monitorId === monitorId);
    const isPending = isOnDevice && findOpenSession(rows)?.id === sessionId;
    const isCharged = (charge?.entry_count ?? 0) === minuteCount;
    assert.ok(isCharged || isPending, `A recorded minute of monitor ${monitorId} was lost`);
  }
}

/** The open monitor belongs to the open session, and will close exactly when the bank is empty. */
export function checkOpenMonitor(rows: Rows, model: BankModel, device: FakeDevice) {
  const monitor = device.blocker.findOpenMonitor();
  if (!monitor || model.orphanedMonitorIds.has(monitor.monitorId)) return;

  const session = findOpenSession(rows);
  assert.equal(monitor.sessionId, session?.id, 'A monitor is open without its session');
  assert.equal(monitor.expiresAt, session.expires_at, 'The monitor outlives its session');
  const remainingMinutes = monitor.budgetMinutes - monitor.entries.length;
  assert.equal(remainingMinutes, model.getBalance(), 'The budget differs from the balance');
}

/** These hold after a sync that nothing interrupted. */
export function checkSyncedState(
  rows: Rows,
  model: BankModel,
  device: FakeDevice,
  snapshot: Snapshot,
) {
  const now = device.clock.getTime();
  const { state } = device.blocker;
  const balance = model.getBalance();
  assert.equal(rows.balance, balance, 'The stored balance differs from the model');
  assert.equal(snapshot.bank.balance, balance, 'Home shows another balance');
  assert.equal(state.display?.balance, balance, 'The shield shows another balance');
  assert.equal(snapshot.bank.earnedTodayMinutes, model.getEarnedMinutes(now), 'Earned today');
  assert.equal(snapshot.streakDayCount, model.getStreakDayCount(now), 'Streak');
  const explainedMinutes = sum(snapshot.balanceSources.map((source) => source.earnedMinutes));
  assert.ok(explainedMinutes >= balance, 'The sources do not add up to the balance');

  const session = findOpenSession(rows);
  const sessionIds = state.monitors.map((monitor) => monitor.closure?.reason ?? monitor.sessionId);
  assertSameData(sessionIds, session ? [session.id] : [], 'Sessions of the monitors');
  if (session) assert.ok(balance > 0 && now < session.expires_at, `${session.id} is still open`);

  if (rows.selection_data === null || !isAuthorized(device)) {
    assert.equal(snapshot.status, 'off');
    assert.equal(session, undefined, 'A session is open with blocking off');
    assert.equal(state.isShieldApplied, false, 'The shield is applied with blocking off');
  } else {
    assert.equal(snapshot.status, session ? 'spending' : 'locked');
    assert.equal(state.selectionData, rows.selection_data, 'Another selection is shielded');
    assert.equal(state.isShieldApplied, !session, 'The shield contradicts the session');
  }
}
