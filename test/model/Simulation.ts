import { AppProcess, type Fault } from './AppProcess';
import { applyDeviceEvent } from './deviceEvents';
import { checkSyncedState } from './invariants';
import { ModelDatabase } from './ModelDatabase';
import { Observer } from './Observer';
import type { Interruption, Scenario, Step } from './scenarios';
import { checkOutcome, createTask, splitAction, type SingleAction } from './userActions';
import { FakeDevice } from '../../dev/FakeDevice';
import { syncAppState } from '../../src/app/actions/syncAppState';
import type { MonitorReport } from '../../src/app/services/Blocker';
import { assertDateUsesTimeZone, setTimeZone } from '../support/timeZone';

/** Counts the situations that the scenarios reached, by name. */
export type Coverage = Map<string, number>;

/** Runs one scenario against the real actions, and throws at the first broken invariant. */
export class Simulation {
  private readonly observer: Observer;
  private readonly closedReports = new Map<string, MonitorReport>();
  private process: AppProcess | undefined;
  private interruptions: Interruption[] = [];
  private repeatsReports = false;
  private callCounts = { anyCall: 0, exceptSelect: 0 };
  private wasInterrupted = false;
  private hasInjectedFault = false;
  private isSynced = false;

  private constructor(
    private readonly database: ModelDatabase,
    private readonly device: FakeDevice,
    private readonly coverage: Coverage,
  ) {
    this.observer = new Observer(database, device);
  }

  static async runScenario(scenario: Scenario, coverage: Coverage = new Map()) {
    const { platform, timeZone, startTime, openingBalance, steps } = scenario;
    setTimeZone(timeZone);
    let idCount = 0;
    const device = new FakeDevice(
      { getTime: () => startTime, getMonotonicTime: () => 0, scheduleAt: () => ({ remove() {} }) },
      () => `id-${++idCount}`,
    );
    device.blocker.store.setState({ platform });
    device.blocker.grantAuthorization();
    await device.notifier.requestPermission();
    const database =
      openingBalance === null
        ? new ModelDatabase()
        : await ModelDatabase.createOnboarded(openingBalance, startTime);

    try {
      const simulation = new Simulation(database, device, coverage);
      for (const step of steps) await simulation.runStep(step);
      await simulation.syncAndCheck();
      simulation.countFinalRows();
    } finally {
      database.sqlite.close();
    }
  }

  private async runStep(step: Step) {
    this.count('step');
    this.observer.latestTime = this.device.clock.getTime();
    if (step.kind === 'act') {
      await this.act(step);
    } else if (step.kind === 'deviceEvent') {
      applyDeviceEvent(this.device, step.event);
    } else {
      setTimeZone(step.timeZone);
      assertDateUsesTimeZone(this.device.clock.getTime(), step.timeZone);
    }
    this.isSynced = false;
    this.observer.throwViolation();
    if (step.isFollowedBySync) await this.syncAndCheck();
  }

  private async act(step: Extract<Step, { kind: 'act' }>) {
    this.interruptions = step.interruptions;
    this.repeatsReports = step.repeatsReports;
    this.callCounts = { anyCall: 0, exceptSelect: 0 };
    this.wasInterrupted = this.hasInjectedFault = false;
    try {
      await this.launchUnlessRunning();
      for (const action of splitAction(step.action)) await this.tap(action, step.tapCount);
    } catch (error) {
      if (!this.hasInjectedFault) throw error;
    } finally {
      this.observer.throwViolation();
      this.interruptions = [];
      this.observer.isResetRequested = false;
    }
  }

  private async tap(action: SingleAction, tapCount: number) {
    const { observer, process } = this;
    const before = observer.rows;
    const wasLocked = this.isSynced && process!.snapshot!.status === 'locked';
    observer.isResetRequested = action.kind === 'reset';

    const task = createTask(action, observer);
    const taps = Array.from({ length: tapCount }, () => process!.runAction(task));
    await Promise.allSettled(taps);
    await Promise.all(taps);

    if (this.wasInterrupted) return;
    const now = this.device.clock.getTime();
    checkOutcome(action, { before, after: observer.rows, now, wasLocked });
  }

  /** Returns true if it launched the app, which includes a sync. */
  private async launchUnlessRunning() {
    if (this.process?.runtime && !this.process.hasCrashed) return false;
    this.process = new AppProcess(this.database, this.device, {
      beforeCall: (name) => this.interruptCall(name),
      afterCommit: () => this.observer.handleCommit(),
      transformReports: (reports) => this.repeatReports(reports),
    });
    await this.process.launch();
    return true;
  }

  private async syncAndCheck() {
    if (this.isSynced) return;
    try {
      if (!(await this.launchUnlessRunning())) await this.process!.runAction(syncAppState);
    } finally {
      this.observer.throwViolation();
    }
    checkSyncedState(this.observer.rows, this.observer.model, this.device, this.process!.snapshot!);
    this.isSynced = true;
  }

  private interruptCall(name: string) {
    let fault: Fault | undefined;
    for (const { position, event } of this.interruptions) {
      const isCounted = position.kind === 'anyCall' || name !== 'select';
      if (!isCounted || position.index !== this.callCounts[position.kind]) continue;
      this.wasInterrupted = true;
      if (
        event.kind === 'crash' ||
        event.kind === 'failCall' ||
        event.kind === 'failCallAfterEffect'
      ) {
        fault = event.kind;
      } else {
        this.count('device event between calls');
        applyDeviceEvent(this.device, event);
      }
    }
    this.callCounts.anyCall++;
    if (name !== 'select') this.callCounts.exceptSelect++;
    if (!fault) return undefined;

    this.hasInjectedFault = true;
    this.count(`${fault === 'crash' ? 'crash' : 'failure'} at ${name}`);
    const monitorId = this.device.blocker.findOpenMonitor()?.monitorId ?? '';
    const isOrphaned = this.observer.model.orphanedMonitorIds.has(monitorId);
    if (name === 'stopMonitor' && isOrphaned) this.observer.unstoppableMonitorIds.add(monitorId);
    return fault;
  }

  private repeatReports(reports: MonitorReport[]) {
    const lateReports = [...this.closedReports.values()];
    for (const report of reports) {
      if (report.closure) this.closedReports.set(report.monitorId, report);
    }
    if (!this.repeatsReports) return reports;
    if (lateReports.length > 0) this.count('late report');
    return [...lateReports, ...reports, ...reports];
  }

  private countFinalRows() {
    const { credits, sessions, enrollments, runs } = this.observer.rows;
    for (const { reason } of credits) this.count(`entry ${reason}`);
    for (const { end_reason } of sessions) this.count(`session ${end_reason ?? 'open'}`);
    for (const { status } of enrollments) this.count(`enrollment ${status}`);
    for (const { status } of runs) this.count(`run ${status}`);
  }

  private count(name: string) {
    this.coverage.set(name, (this.coverage.get(name) ?? 0) + 1);
  }
}
