import assert from 'node:assert/strict';

import { BankModel, getLocalDayNumber } from './BankModel';
import { checkCommittedRows, checkNoMinuteIsLost, checkOpenMonitor } from './invariants';
import type { ModelDatabase, Rows } from './ModelDatabase';
import type { FakeBlockerState } from '../../dev/FakeBlocker';
import type { FakeDevice } from '../../dev/FakeDevice';
import { blocker as blockerText } from '../../src/locales/en/blocker';

const EMPTY_ROWS: Rows = {
  balance: 0,
  daily_earn_cap: 90,
  selection_data: null,
  runs: [],
  enrollments: [],
  sessions: [],
  credits: [],
  charges: [],
};

/** Updates the model and checks the invariants at each commit and each change on the device. */
export class Observer {
  readonly model = new BankModel();
  /** The rows of the latest commit. */
  rows = EMPTY_ROWS;
  /** The runs that the user has asked to finish with their target reached. */
  readonly finishableRunIds = new Set<string>();
  /** Orphaned monitors that the device also refused to stop. The app can do nothing about them. */
  readonly unstoppableMonitorIds = new Set<string>();
  isResetRequested = false;
  latestTime = 0;
  private violation: unknown;

  constructor(
    private readonly database: ModelDatabase,
    private readonly device: FakeDevice,
  ) {
    if (database.isMigrated()) {
      this.rows = database.readRows();
      for (const run of this.rows.runs) this.model.completeRun(run, this.rows.daily_earn_cap);
    }
    device.clock.store.subscribe(() => {
      this.latestTime = Math.max(this.latestTime, device.clock.getTime());
    });
    device.blocker.store.subscribe((state, previous) =>
      this.captureViolation(() => this.checkBlockerChange(state, previous)),
    );
    device.notifier.store.subscribe((state, previous) => {
      const notification = state.notifications[previous.notifications.length];
      if (notification?.body !== blockerText.emptyNotification) return;
      this.captureViolation(() => this.checkEmptyNotification());
    });
  }

  handleCommit() {
    this.captureViolation(() => {
      const previousRows = this.rows;
      this.rows = this.database.readRows();
      this.updateModel();
      for (const session of this.rows.sessions.slice(previousRows.sessions.length)) {
        this.checkNewSession(session);
      }
      checkCommittedRows(this.rows, this.model);
      checkNoMinuteIsLost(this.rows, this.model, this.device);
      checkOpenMonitor(this.rows, this.model, this.device);
    });
  }

  throwViolation() {
    if (this.violation) throw this.violation;
  }

  /** The checks run inside the app's calls, where the app would catch what they throw. */
  private captureViolation(check: () => void) {
    try {
      check();
    } catch (error) {
      this.violation ??= error;
    }
  }

  private updateModel() {
    const { model, rows } = this;
    const rowCount = rows.runs.length + rows.enrollments.length + rows.sessions.length;
    if (this.isResetRequested && rowCount === 0) model.reset();

    for (const enrollment of rows.enrollments) model.recordEnrollment(enrollment, this.latestTime);
    for (const run of rows.runs) {
      if (run.status !== 'completed' || model.earnedMinutesByRunId.has(run.id)) continue;
      assert.ok(this.finishableRunIds.has(run.id), `${run.id} completed below its target`);
      assert.ok(!this.findStoppableMonitor(), `${run.id} was credited while a monitor ran`);
      model.completeRun(run, rows.daily_earn_cap);
    }
  }

  private findStoppableMonitor() {
    const monitor = this.device.blocker.findOpenMonitor();
    return monitor && !this.unstoppableMonitorIds.has(monitor.monitorId) ? monitor : undefined;
  }

  private checkNewSession({ id, start_balance, started_at, expires_at }: Rows['sessions'][number]) {
    assert.equal(start_balance, this.model.getBalance(), `start_balance of ${id}`);
    const dayNumber = getLocalDayNumber(started_at);
    const endsAtMidnight =
      getLocalDayNumber(expires_at - 1) === dayNumber &&
      getLocalDayNumber(expires_at) === dayNumber + 1;
    assert.ok(endsAtMidnight, `${id} does not expire at the next midnight`);
  }

  private checkBlockerChange(state: FakeBlockerState, previous: FakeBlockerState) {
    if (state.monitors !== previous.monitors) {
      this.model.recordUsage(state.monitors);
      checkNoMinuteIsLost(this.rows, this.model, this.device);
      checkOpenMonitor(this.rows, this.model, this.device);
    }

    const isBlockingOn = this.rows.selection_data !== null && state.grantedPermissions.length > 0;
    const isShieldLifted = previous.isShieldApplied && !state.isShieldApplied;
    const isMonitorRemoved = state.monitors.length < previous.monitors.length;
    const hadOpenMonitor = previous.monitors.some((monitor) => !monitor.closure);
    if (isBlockingOn && (isShieldLifted || (isMonitorRemoved && hadOpenMonitor))) {
      assert.ok(this.device.blocker.findOpenMonitor(), 'The shield is lifted without a monitor');
    }
  }

  private checkEmptyNotification() {
    const isFromUnstoppableMonitor =
      this.device.blocker.findOpenMonitor() && !this.findStoppableMonitor();
    if (isFromUnstoppableMonitor) return;
    assert.equal(this.model.getBalance(), 0, 'The empty notification was posted with minutes left');
  }
}
