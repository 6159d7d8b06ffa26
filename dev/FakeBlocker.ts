import { createStore } from 'zustand/vanilla';

import type { FakeNotifier } from './FakeNotifier';
import { FAKE_PLATFORMS, type FakePlatform } from './fakePlatforms';
import { decodeSelection, encodeSelection } from './fakeSelection';
import { ListenerSet } from './ListenerSet';
import type { SystemDialogs } from './SystemDialogs';
import { HOME_URL, MISSIONS_URL } from '../src/app/lib/deepLinks';
import type { AuthorizationStatus, Selection } from '../src/app/lib/domain';
import {
  BlockerError,
  type Blocker,
  type BlockerCapabilities,
  type BlockerPermission,
  type DisplayState,
  type MonitorClosure,
  type MonitorOptions,
  type MonitorReport,
  type MonitorStopReason,
} from '../src/app/services/Blocker';
import type { Clock } from '../src/app/services/Clock';
import type { ListenerHandle } from '../src/app/services/ListenerHandle';

const LAST_MINUTE_NOTICE_MIN_BUDGET = 3;

type FakeMonitor = MonitorReport & { budgetMinutes: number; expiresAt: number };

export interface FakeBlockerState {
  platform: FakePlatform;
  grantedPermissions: BlockerPermission[];
  wasDenied: boolean;
  selectionData: string | null;
  isShieldApplied: boolean;
  monitors: FakeMonitor[];
  display: DisplayState | null;
}

export class FakeBlocker implements Blocker {
  readonly store = createStore<FakeBlockerState>(() => ({
    platform: 'ios',
    grantedPermissions: [],
    wasDenied: false,
    selectionData: null,
    isShieldApplied: false,
    monitors: [],
    display: null,
  }));
  private readonly listeners = new ListenerSet();
  private isNextMonitorFailing = false;

  constructor(
    private readonly clock: Clock,
    private readonly notifier: FakeNotifier,
    private readonly dialogs: SystemDialogs,
  ) {}

  get state(): FakeBlockerState {
    return this.store.getState();
  }

  get capabilities(): BlockerCapabilities {
    return FAKE_PLATFORMS[this.state.platform].capabilities;
  }

  async requestAuthorization(): Promise<AuthorizationStatus> {
    const [permission] = this.listMissingPermissions();
    if (permission) {
      const isAllowed = await this.dialogs.askPermission(permission);
      this.store.setState(({ grantedPermissions }) =>
        isAllowed
          ? { grantedPermissions: [...grantedPermissions, permission] }
          : { wasDenied: true },
      );
      this.listeners.emit();
    }
    return this.getAuthorizationStatus();
  }

  async getAuthorizationStatus(): Promise<AuthorizationStatus> {
    if (this.listMissingPermissions().length === 0) return 'approved';
    return this.state.wasDenied ? 'denied' : 'notDetermined';
  }

  async getMissingPermissions(): Promise<BlockerPermission[]> {
    return this.listMissingPermissions();
  }

  async presentPicker(selectionData: string | null): Promise<Selection | null> {
    this.requireAuthorization();
    const items = await this.dialogs.pickItems(decodeSelection(selectionData));
    return items && encodeSelection(items);
  }

  async applyShield(selectionData: string): Promise<void> {
    this.requireAuthorization();
    if (decodeSelection(selectionData).length === 0) {
      throw new BlockerError('invalidArgument', 'selectionData has 0 items; expected at least 1');
    }
    this.store.setState({ selectionData, isShieldApplied: true });
  }

  async clearShield(): Promise<void> {
    this.closeExpiredMonitor();
    if (!this.findOpenMonitor()) throw new BlockerError('noOpenMonitor', 'No monitor is open');
    this.store.setState({ isShieldApplied: false });
  }

  async startMonitor(minutes: number, options: MonitorOptions): Promise<void> {
    this.requireAuthorization();
    if (this.isNextMonitorFailing) {
      this.isNextMonitorFailing = false;
      throw new BlockerError('failed', `The system refused monitor ${options.monitorId}`);
    }
    if (this.findOpenMonitor())
      throw new BlockerError('invalidArgument', 'A monitor is already open');
    if (minutes < 1 || options.expiresAt <= this.clock.getTime()) {
      throw new BlockerError(
        'invalidArgument',
        `minutes ${minutes} or expiresAt ${options.expiresAt} is out of range`,
      );
    }
    const monitor = { ...options, budgetMinutes: minutes, entries: [], closure: null };
    this.store.setState({ monitors: [...this.state.monitors, monitor] });
  }

  async stopMonitor(reason: MonitorStopReason): Promise<void> {
    this.closeExpiredMonitor();
    this.closeMonitor(reason);
  }

  async drainSpendEntries(): Promise<MonitorReport[]> {
    this.closeExpiredMonitor();
    return this.state.monitors;
  }

  async acknowledgeClosedMonitors(monitorIds: string[]): Promise<void> {
    const monitors = this.state.monitors.filter(
      (monitor) => !monitor.closure || !monitorIds.includes(monitor.monitorId),
    );
    this.store.setState({ monitors });
  }

  async updateDisplayState(display: DisplayState): Promise<void> {
    this.store.setState({ display });
  }

  async disableBlocking(): Promise<void> {
    this.store.setState({ selectionData: null, monitors: [], isShieldApplied: false });
  }

  addChangeListener(listener: () => void): ListenerHandle {
    return this.listeners.add(listener);
  }

  // The methods below simulate the operating system and are not part of `Blocker`.

  findOpenMonitor(): FakeMonitor | undefined {
    return this.state.monitors.find((monitor) => !monitor.closure);
  }

  /** The balance that the shield shows, which is current even while the app is closed. */
  getShieldBalance(): number {
    const monitor = this.state.monitors.at(-1);
    return monitor
      ? monitor.budgetMinutes - monitor.entries.length
      : (this.state.display?.balance ?? 0);
  }

  recordUsageMinute(): void {
    this.closeExpiredMonitor();
    const monitor = this.findOpenMonitor();
    if (!monitor) return;

    const entry = { minuteIndex: monitor.entries.length + 1, recordedAt: this.clock.getTime() };
    this.updateOpenMonitor({ entries: [...monitor.entries, entry] });

    const remainingMinutes = monitor.budgetMinutes - entry.minuteIndex;
    if (remainingMinutes === 1 && monitor.budgetMinutes >= LAST_MINUTE_NOTICE_MIN_BUDGET) {
      this.postNotification('lastMinuteNotification', `${monitor.monitorId}.lastMinute`);
    }
    if (remainingMinutes === 0) {
      this.closeMonitor('zero', this.postNotification('emptyNotification', monitor.sessionId));
    }
  }

  failNextMonitor(): void {
    this.isNextMonitorFailing = true;
  }

  grantAuthorization(): void {
    this.store.setState({ grantedPermissions: FAKE_PLATFORMS[this.state.platform].permissions });
    this.listeners.emit();
  }

  revokeAuthorization(): void {
    this.closeExpiredMonitor();
    this.closeMonitor('interrupted');
    this.store.setState({ grantedPermissions: [], wasDenied: true, isShieldApplied: false });
    this.listeners.emit();
  }

  closeExpiredMonitor(): void {
    const monitor = this.findOpenMonitor();
    if (monitor && this.clock.getTime() >= monitor.expiresAt) this.closeMonitor('expired_day');
  }

  closeMonitor(reason: MonitorClosure['reason'], notificationPosted = false): void {
    if (!this.findOpenMonitor()) return;
    this.store.setState({ isShieldApplied: true });
    this.updateOpenMonitor({
      closure: { reason, closedAt: this.clock.getTime(), notificationPosted },
    });
  }

  private updateOpenMonitor(changes: Partial<FakeMonitor>): void {
    const monitors = this.state.monitors.map((monitor) =>
      monitor.closure ? monitor : { ...monitor, ...changes },
    );
    this.store.setState({ monitors });
    this.listeners.emit();
  }

  private postNotification(
    textKey: 'lastMinuteNotification' | 'emptyNotification',
    identifier: string,
  ): boolean {
    const { display } = this.state;
    if (!display?.notificationsOn || this.notifier.store.getState().permission !== 'granted')
      return false;

    void this.notifier.post({
      identifier,
      body: display.text[textKey],
      url: textKey === 'emptyNotification' ? MISSIONS_URL : HOME_URL,
      channelName: display.text.alertChannelName,
    });
    return true;
  }

  private listMissingPermissions(): BlockerPermission[] {
    const { platform, grantedPermissions } = this.state;
    return FAKE_PLATFORMS[platform].permissions.filter(
      (permission) => !grantedPermissions.includes(permission),
    );
  }

  private requireAuthorization(): void {
    const missingPermissions = this.listMissingPermissions();
    if (missingPermissions.length > 0) {
      throw new BlockerError(
        'notAuthorized',
        `Missing permissions: ${missingPermissions.join(', ')}`,
      );
    }
  }
}
