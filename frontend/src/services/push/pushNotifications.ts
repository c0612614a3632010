import type { PushMessage } from '@saanjh/contracts/push';
import { t } from 'i18next';
import { openNotificationTarget } from '../../navigation/notificationTargets';
import type { Unsubscribe } from '../../platform/device';
import type { NotificationTarget } from '../../platform/notifications';
import { getPlatform } from '../../platform/platformServices';
import { isConversationVisible } from '../../store/visibleConversation';
import { callApi } from '../api/apiClient';
import { reportUnexpectedError } from '../errorReports';
import { subscribeToServerEvent } from '../realtime/serverEvents';
import { combineSubscriptions } from '../subscriptions';

function getNotificationId({ kind, targetId }: NotificationTarget): string {
  return `${kind}/${targetId}`;
}

async function showPush({ kind, targetId, sourceName, communityEvent }: PushMessage): Promise<void> {
  const { localNotifications, permissions } = getPlatform();
  if (isConversationVisible(targetId) || (await permissions.getStatus('notifications')) !== 'granted') return;

  const target = { kind, targetId };
  const bodyKey = kind === 'community' ? (communityEvent ?? 'join_requested') : kind;
  await localNotifications.showNotification({
    id: getNotificationId(target),
    title: sourceName ?? t('common.appName'),
    body: t(`chat.push.bodies.${bodyKey}`),
    channelName: t(`chat.push.channels.${kind}`),
    target,
  });
}

async function registerDevice(): Promise<void> {
  const token = await getPlatform().pushService.register();
  await callApi({ method: 'put', url: '/push/device', data: { token } });
}

export function dismissConversationNotifications(targetId: string): void {
  const ids = [
    getNotificationId({ kind: 'message', targetId }),
    getNotificationId({ kind: 'letter', targetId }),
  ];
  getPlatform().localNotifications.cancelNotifications(ids).catch(reportUnexpectedError);
}

/** Registers on every connect, which covers an offline launch and a changed token. Signing out removes the token. */
export function startPushNotifications(): Unsubscribe {
  const { pushService, localNotifications } = getPlatform();
  return combineSubscriptions([
    subscribeToServerEvent('ready', () => registerDevice().catch(reportUnexpectedError)),
    pushService.onMessage((message) => showPush(message).catch(reportUnexpectedError)),
    localNotifications.onPress(openNotificationTarget),
  ]);
}
