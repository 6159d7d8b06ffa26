import type { ListenerHandle } from './ListenerHandle';

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same identifier. */
  identifier: string;
  body: string;
  /** The deep link that a tap opens. */
  url: string;
  channelName: string;
}

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  post(notification: LocalNotification): Promise<void>;
  /** Removes pending and delivered notifications. */
  removeAll(): Promise<void>;
  /** Returns the deep link of the notification that launched the app, at most once. */
  takeLaunchUrl(): string | null;
  addOpenListener(listener: (url: string) => void): ListenerHandle;
}
