import type { PushMessage } from '@saanjh/contracts/push';
import type { LocalNotifications, NotificationTarget, PushService } from '../../src/platform/notifications';
import { dispatchServerEvent, subscribeToServerEvent } from '../../src/services/realtime/serverEvents';
import { appendToLog, useDeviceLog } from './fakeDevice';

/** Delivers the backend's pushes, and scripted ones such as a letter arriving. */
export class FakePushService implements PushService {
  async register(): Promise<string> {
    return 'preview-device';
  }

  onMessage(listener: (message: PushMessage) => void): () => void {
    return subscribeToServerEvent('push', ({ message }) => listener(message));
  }

  static emitMessage(message: PushMessage): void {
    dispatchServerEvent({ type: 'push', message });
  }
}

const pressListeners = new Set<(target: NotificationTarget) => void>();

function removeNotifications(ids: string[]): void {
  useDeviceLog.setState(({ shownNotifications, scheduledNotifications }) => ({
    shownNotifications: shownNotifications.filter(({ id }) => !ids.includes(id)),
    scheduledNotifications: scheduledNotifications.filter(({ id }) => !ids.includes(id)),
  }));
}

export function pressNotification(target: NotificationTarget): void {
  pressListeners.forEach((listener) => listener(target));
}

export const fakeLocalNotifications: LocalNotifications = {
  async showNotification(notification) {
    removeNotifications([notification.id]);
    appendToLog('shownNotifications', notification);
  },
  async scheduleNotification(notification, showAt) {
    removeNotifications([notification.id]);
    appendToLog('scheduledNotifications', { ...notification, showAt: showAt.toISOString() });
  },
  cancelNotifications: async (ids) => removeNotifications(ids),
  cancelAllNotifications: async () =>
    useDeviceLog.setState({ shownNotifications: [], scheduledNotifications: [] }),
  onPress(listener) {
    pressListeners.add(listener);
    return () => void pressListeners.delete(listener);
  },
};
