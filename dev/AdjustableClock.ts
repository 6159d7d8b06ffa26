import { createStore } from 'zustand/vanilla';

import type { Clock } from '../src/app/services/Clock';
import type { ListenerHandle } from '../src/app/services/ListenerHandle';

/** Adds offsets to another clock. */
export class AdjustableClock implements Clock {
  readonly store = createStore(() => ({ deviceOffsetMs: 0, monotonicOffsetMs: 0 }));

  constructor(private readonly baseClock: Clock) {}

  getTime(): number {
    return this.baseClock.getTime() + this.store.getState().deviceOffsetMs;
  }

  getMonotonicTime(): number {
    return this.baseClock.getMonotonicTime() + this.store.getState().monotonicOffsetMs;
  }

  scheduleAt(time: number, callback: () => void): ListenerHandle {
    const scheduleOnBaseClock = (): ListenerHandle =>
      this.baseClock.scheduleAt(time - this.store.getState().deviceOffsetMs, () => {
        unsubscribe();
        callback();
      });

    let timer = scheduleOnBaseClock();
    const unsubscribe = this.store.subscribe(() => {
      timer.remove();
      timer = scheduleOnBaseClock();
    });
    return {
      remove() {
        unsubscribe();
        timer.remove();
      },
    };
  }

  /** Moves both clocks, as the passage of time does. */
  advanceBy(durationMs: number): void {
    this.store.setState((state) => ({
      deviceOffsetMs: state.deviceOffsetMs + durationMs,
      monotonicOffsetMs: state.monotonicOffsetMs + durationMs,
    }));
  }

  /** Moves only the device time, as a user can in the system settings. */
  shiftDeviceTime(offsetMs: number): void {
    this.store.setState((state) => ({ deviceOffsetMs: state.deviceOffsetMs + offsetMs }));
  }
}
