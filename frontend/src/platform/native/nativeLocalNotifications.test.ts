import { setImmediate as flushPromises } from 'node:timers/promises';
import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import notifee, { AlarmType, EventType } from 'react-native-notify-kit';
import { describeOnPlatform } from '../../../dev/jest/platformSuites';
import type { LocalNotification } from '../notifications';
import { createNativeLocalNotifications } from './nativeLocalNotifications';

const target = { kind: 'letter', targetId: 'conversation-id' } as const;
const notification: LocalNotification = {
  id: 'letter-1',
  title: 'Ira',
  body: 'A letter arrived',
  channelName: 'Letters',
  target,
};
const launchPress = { notification: { data: target }, pressAction: { id: 'default' } };

async function emitEvent(type: EventType, data: Record<string, string> = target): Promise<void> {
  await jest
    .mocked(notifee.onBackgroundEvent)
    .mock.lastCall?.[0]({ type, detail: { notification: { data } } });
}

beforeEach(() => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
});

describe('local notifications', () => {
  it('uses one translated channel for each kind', async () => {
    await createNativeLocalNotifications().showNotification(notification);

    expect(notifee.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'letter', name: 'Letters' }),
    );
  });

  it('schedules with an inexact alarm', async () => {
    const showAt = new Date('2027-03-01T15:30:00Z');

    await createNativeLocalNotifications().scheduleNotification(notification, showAt);

    expect(jest.mocked(notifee.createTriggerNotification).mock.lastCall?.[1]).toMatchObject({
      timestamp: showAt.getTime(),
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });
});

describeOnPlatform('android', 'local notifications', () => {
  it('escapes markup in a display name', async () => {
    await createNativeLocalNotifications().showNotification({ ...notification, title: '<b>Ira & Dev' });

    expect(jest.mocked(notifee.displayNotification).mock.lastCall?.[0].title).toBe('&lt;b>Ira &amp; Dev');
  });
});

describe('onPress', () => {
  const listener = jest.fn();

  it('reports the target of a pressed notification', async () => {
    createNativeLocalNotifications().onPress(listener);

    await emitEvent(EventType.PRESS);

    expect(listener.mock.calls).toEqual([[target]]);
  });

  it.each([
    ['a dismissal', EventType.DISMISSED, target],
    ['a press with an unknown kind', EventType.PRESS, { ...target, kind: 'unknown' }],
  ])('ignores %s', async (_description, type, data) => {
    createNativeLocalNotifications().onPress(listener);

    await emitEvent(type, data);

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports the launch press once when it also arrived as an event', async () => {
    jest.mocked(notifee.getInitialNotification).mockResolvedValue(launchPress);
    const notifications = createNativeLocalNotifications();
    await emitEvent(EventType.PRESS);

    notifications.onPress(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([[target]]);
  });

  it('does not repeat the launch press to a later subscription', async () => {
    jest.mocked(notifee.getInitialNotification).mockResolvedValue(launchPress);
    const notifications = createNativeLocalNotifications();
    const unsubscribe = notifications.onPress(listener);
    await flushPromises();
    unsubscribe();

    notifications.onPress(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([[target]]);
  });
});
