import { createStore } from 'zustand/vanilla';

import { ListenerSet } from './ListenerSet';
import type { ListenerHandle } from '../src/app/services/ListenerHandle';
import type {
  LocalNotification,
  NotificationPermission,
  Notifier,
} from '../src/app/services/Notifier';

interface FakeNotifierState {
  permission: NotificationPermission;
  /** Every post, including a repeated identifier, so that a duplicate is visible. */
  notifications: LocalNotification[];
}

export class FakeNotifier implements Notifier {
  readonly store = createStore<FakeNotifierState>(() => ({
    permission: 'undetermined',
    notifications: [],
  }));
  private readonly openListeners = new ListenerSet<[url: string]>();

  async getPermission(): Promise<NotificationPermission> {
    return this.store.getState().permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.store.getState().permission === 'undetermined') {
      this.store.setState({ permission: 'granted' });
    }
    return this.store.getState().permission;
  }

  async post(notification: LocalNotification): Promise<void> {
    const { permission, notifications } = this.store.getState();
    if (permission !== 'granted') throw new Error(`permission is ${permission}; expected granted`);
    this.store.setState({ notifications: [...notifications, notification] });
  }

  async removeAll(): Promise<void> {
    this.store.setState({ notifications: [] });
  }

  takeLaunchUrl(): string | null {
    return null;
  }

  addOpenListener(listener: (url: string) => void): ListenerHandle {
    return this.openListeners.add(listener);
  }

  /** Simulates a tap on a notification with this deep link. */
  openUrl(url: string): void {
    this.openListeners.emit(url);
  }
}
