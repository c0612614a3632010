import type { NotificationTarget } from '../platform/notifications';
import { navigationRef } from './navigationRef';

/** Chronicle's screens apply the app lock themselves, so a tap cannot bypass it. */
export function openNotificationTarget({ kind, targetId }: NotificationTarget): void {
  switch (kind) {
    case 'message':
    case 'letter':
      return navigationRef.navigate('ChatRoom', { conversationId: targetId });
    case 'community':
      return navigationRef.navigate('Community', { communityId: targetId });
    case 'activity':
      return navigationRef.navigate('Activity');
    case 'recap':
      return navigationRef.navigate('Recap', { recapId: targetId });
    case 'reminder':
      return navigationRef.navigate('Tabs', { screen: 'Chronicle' }, { pop: true });
  }
}
