import type { ListenerHandle } from './ListenerHandle';

export interface AppLifecycle {
  isForeground(): boolean;
  /** `listener` runs when the result of `isForeground` may have changed. */
  addChangeListener(listener: () => void): ListenerHandle;
}
