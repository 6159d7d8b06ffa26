import type { Subscription } from './Subscription';

export interface Network {
  /** `listener` receives the current state first, and then each change. */
  addConnectionListener(listener: (isConnected: boolean) => void): Subscription;
}
