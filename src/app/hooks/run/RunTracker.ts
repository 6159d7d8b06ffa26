import { millisecondsInSecond } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MissionRun, RunCheckpoint, RunProgress } from '../../lib/domain';
import { getRemainingReps, hasClockMovedBack } from '../../lib/missionRun';
import type { Services } from '../../services/Services';

const TICK_INTERVAL_MS = 200;
const CHECKPOINT_INTERVAL_SECONDS = 5;

export interface RunTrackerState extends RunProgress {
  isPaused: boolean;
}

/** Measures a run's foreground time on the monotonic clock, and reports when to store it. */
export class RunTracker {
  readonly store: StoreApi<RunTrackerState>;
  private activeMs: number;
  private latestDeviceTime: number;
  private checkpointSeconds: number;
  /** Null while time is not being counted. */
  private ticker: { intervalId: ReturnType<typeof setInterval>; lastTickTime: number } | null =
    null;
  private onCheckpoint: ((checkpoint: RunCheckpoint) => void) | null = null;

  constructor(
    private readonly run: MissionRun,
    private readonly services: Pick<Services, 'clock' | 'lifecycle'>,
    isPaused: boolean,
  ) {
    const { activeSeconds, repsDone } = run;
    this.store = createStore(() => ({ activeSeconds, repsDone, isPaused }));
    this.activeMs = activeSeconds * millisecondsInSecond;
    this.latestDeviceTime = run.latestDeviceTime;
    this.checkpointSeconds = activeSeconds;
  }

  /** Returns the function that stops tracking. */
  start(onCheckpoint: (checkpoint: RunCheckpoint) => void): () => void {
    this.onCheckpoint = onCheckpoint;
    const subscription = this.services.lifecycle.addChangeListener(() => this.updateTicker());
    this.updateTicker();
    return () => {
      subscription.remove();
      this.stopTicker();
    };
  }

  resume(): void {
    this.store.setState({ isPaused: false });
    this.updateTicker();
  }

  countRep(): void {
    const { repsDone, isPaused } = this.store.getState();
    if (repsDone === null || isPaused || getRemainingReps(this.run, repsDone) === 0) return;
    this.store.setState({ repsDone: repsDone + 1 });
    this.reportCheckpoint();
  }

  getCheckpoint(): RunCheckpoint {
    this.readClocks();
    const { activeSeconds, repsDone } = this.store.getState();
    return { activeSeconds, repsDone, latestDeviceTime: this.latestDeviceTime };
  }

  private updateTicker(): void {
    this.reportCheckpoint();
    this.stopTicker();
    if (this.store.getState().isPaused || !this.services.lifecycle.isForeground()) return;

    this.ticker = {
      intervalId: setInterval(() => this.handleTick(), TICK_INTERVAL_MS),
      lastTickTime: this.services.clock.getMonotonicTime(),
    };
  }

  private stopTicker(): void {
    if (this.ticker) clearInterval(this.ticker.intervalId);
    this.ticker = null;
  }

  private handleTick(): void {
    const { activeSeconds, latestDeviceTime } = this.getCheckpoint();
    const isCheckpointDue = activeSeconds - this.checkpointSeconds >= CHECKPOINT_INTERVAL_SECONDS;
    if (isCheckpointDue || hasClockMovedBack(latestDeviceTime, this.services.clock.getTime())) {
      this.reportCheckpoint();
    }
  }

  private reportCheckpoint(): void {
    const checkpoint = this.getCheckpoint();
    this.checkpointSeconds = checkpoint.activeSeconds;
    this.onCheckpoint?.(checkpoint);
  }

  private readClocks(): void {
    const { clock } = this.services;
    this.latestDeviceTime = Math.max(this.latestDeviceTime, clock.getTime());
    if (!this.ticker) return;

    const monotonicTime = clock.getMonotonicTime();
    this.activeMs += monotonicTime - this.ticker.lastTickTime;
    this.ticker.lastTickTime = monotonicTime;
    this.store.setState({ activeSeconds: Math.floor(this.activeMs / millisecondsInSecond) });
  }
}
