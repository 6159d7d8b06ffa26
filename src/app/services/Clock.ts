import type { ListenerHandle } from './ListenerHandle';

export interface Clock {
  /** The device time in epoch milliseconds. The user can change it. */
  getTime(): number;
  /** Milliseconds from an arbitrary origin. Changing the device time does not affect it. */
  getMonotonicTime(): number;
  scheduleAt(time: number, callback: () => void): ListenerHandle;
}
