import type { PushKind, PushMessage } from '@saanjh/contracts/push';
import type { Unsubscribe } from './device';

export interface PushService {
  /** Returns the token by which the backend addresses this device. */
  register(): Promise<string>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}

/** What a tap on a notification opens. */
export interface NotificationTarget {
  kind: PushKind | 'reminder';
  targetId: string;
}

export interface LocalNotification {
  /** A later notification with the same id replaces this one. */
  id: string;
  title: string;
  body: string;
  /** The translated name of the Android channel for `target.kind`. */
  channelName: string;
  target: NotificationTarget;
}

export interface LocalNotifications {
  showNotification(notification: LocalNotification): Promise<void>;
  scheduleNotification(notification: LocalNotification, showAt: Date): Promise<void>;
  /** Removes shown and scheduled notifications with these ids. */
  cancelNotifications(ids: string[]): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Also reports, once, the tap that launched the app. */
  onPress(listener: (target: NotificationTarget) => void): Unsubscribe;
}
