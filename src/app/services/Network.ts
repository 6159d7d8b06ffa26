import type { ListenerHandle } from './ListenerHandle';

export interface Network {
  /** `listener` receives the current state first, and then each change. */
  addConnectionListener(listener: (isConnected: boolean) => void): ListenerHandle;
}
