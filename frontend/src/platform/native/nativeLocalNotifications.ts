import { PUSH_KINDS } from '@saanjh/contracts/push';
import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import { z } from 'zod';
import type { LocalNotification, LocalNotifications, NotificationTarget } from '../notifications';

type PressListener = (target: NotificationTarget) => void;

const targetSchema = z.object({ kind: z.enum([...PUSH_KINDS, 'reminder']), targetId: z.string() });
const HEADS_UP_KINDS: NotificationTarget['kind'][] = ['message', 'letter'];

// On Android the library parses the text as HTML, and the text can hold a member's display name.
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

async function prepareNotification({
  id,
  title,
  body,
  channelName,
  target,
}: LocalNotification): Promise<Notification> {
  // Creating an existing channel renames it, so its name follows the app language.
  const channelId = await notifee.createChannel({
    id: target.kind,
    name: channelName,
    importance: HEADS_UP_KINDS.includes(target.kind) ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
    sound: 'default',
  });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { ...target },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      // The default activity is the current launcher alias, which a later theme change disables.
      pressAction: { id: 'default', launchActivity: 'app.saanjh.MainActivity' },
    },
    ios: { sound: 'default', threadId: target.kind },
  };
}

/** Starts listening at once, and holds a press that arrives before the app has subscribed. */
function observePresses(): LocalNotifications['onPress'] {
  const listeners = new Set<PressListener>();
  let pendingTarget: NotificationTarget | null = null;
  let hasReceivedPress = false;

  function flushPendingTarget(): void {
    const target = pendingTarget;
    if (!target || listeners.size === 0) return;
    pendingTarget = null;
    listeners.forEach((listener) => listener(target));
  }

  function receivePress(notification: Notification | undefined): void {
    hasReceivedPress = true;
    pendingTarget = targetSchema.safeParse(notification?.data).data ?? null;
    flushPendingTarget();
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) receivePress(detail.notification);
  }

  async function receiveLaunchPress(): Promise<void> {
    const launchPress = await notifee.getInitialNotification();
    // The press that launched the app can also arrive as an event.
    if (launchPress && !hasReceivedPress) receivePress(launchPress.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return (listener) => {
    listeners.add(listener);
    flushPendingTarget();
    void receiveLaunchPress();
    return () => listeners.delete(listener);
  };
}

export function createNativeLocalNotifications(): LocalNotifications {
  return {
    async showNotification(notification) {
      await notifee.displayNotification(await prepareNotification(notification));
    },
    async scheduleNotification(notification, showAt) {
      await notifee.createTriggerNotification(await prepareNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: showAt.getTime(),
        // An inexact alarm needs no SCHEDULE_EXACT_ALARM permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },
    async cancelNotifications(ids) {
      await Promise.all(ids.map((id) => notifee.cancelNotification(id)));
    },
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    onPress: observePresses(),
  };
}
