import type { Subscription } from './Subscription';

export interface AppLifecycle {
  isForeground(): boolean;
  /** `listener` runs when the result of `isForeground` may have changed. */
  addChangeListener(listener: () => void): Subscription;
}
