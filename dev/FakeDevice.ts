import { millisecondsInMinute } from 'date-fns/constants';

import { AdjustableClock } from './AdjustableClock';
import { FakeApi } from './FakeApi';
import { FakeBilling } from './FakeBilling';
import { FakeBlocker } from './FakeBlocker';
import { FakeFileSharer } from './FakeFileSharer';
import { FakeLifecycle } from './FakeLifecycle';
import { FakeNotifier } from './FakeNotifier';
import { FakeStorage } from './FakeStorage';
import { SystemDialogs } from './SystemDialogs';
import { getLocalDay } from '../src/app/lib/calendar';
import type { Clock } from '../src/app/services/Clock';
import type { ApiSettings, Services } from '../src/app/services/Services';

type HostServices = Omit<ApiSettings, 'adapter'> & Pick<Services, 'openConnection'>;

/** The fakes of one phone, and the events that involve more than one of them. */
export class FakeDevice {
  readonly dialogs = new SystemDialogs();
  readonly fileSharer = new FakeFileSharer();
  readonly storage = new FakeStorage();
  readonly lifecycle = new FakeLifecycle();
  readonly notifier = new FakeNotifier();
  readonly clock: AdjustableClock;
  readonly blocker: FakeBlocker;
  readonly billing: FakeBilling;
  readonly api: FakeApi;

  constructor(
    baseClock: Clock,
    readonly createId: () => string,
  ) {
    this.clock = new AdjustableClock(baseClock);
    this.blocker = new FakeBlocker(this.clock, this.notifier, this.dialogs);
    this.billing = new FakeBilling(createId);
    this.api = new FakeApi(this.clock);
  }

  createServices({ baseUrl, getInstallationToken, openConnection }: HostServices): Services {
    const { api, billing, blocker, clock, fileSharer, lifecycle, notifier, createId } = this;
    return {
      api: { baseUrl, adapter: api.adapter, getInstallationToken },
      network: api,
      billing,
      blocker,
      clock,
      fileSharer,
      lifecycle,
      notifier,
      createId,
      openConnection: async () => this.storage.wrapConnection(await openConnection()),
    };
  }

  advanceTime(durationMs: number): void {
    this.clock.advanceBy(durationMs);
    this.blocker.closeExpiredMonitor();
  }

  advanceToMidnight(): void {
    const now = this.clock.getTime();
    this.advanceTime(getLocalDay(now).end - now);
  }

  /** iOS closes the monitor when the device time and the monotonic time diverge. */
  shiftDeviceTime(offsetMs: number): void {
    this.clock.shiftDeviceTime(offsetMs);
    if (this.blocker.state.platform === 'ios') this.blocker.closeMonitor('interrupted');
    this.blocker.closeExpiredMonitor();
  }

  /** Upfront is in the background meanwhile. Use stops when the shield is, or becomes, applied. */
  spendMinutesInBlockedApp(minuteCount: number): void {
    const wasForeground = this.lifecycle.isForeground();
    this.lifecycle.setForeground(false);
    for (let index = 0; index < minuteCount && !this.blocker.state.isShieldApplied; index++) {
      this.advanceTime(millisecondsInMinute);
      this.blocker.recordUsageMinute();
    }
    this.lifecycle.setForeground(wasForeground);
  }
}
