import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { MINUTE_MS } from '@saanjh/contracts/durations';
import type { Post } from '@saanjh/contracts/posts/posts';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { TabRoutes } from '../navigation/routes';
import type { Unsubscribe } from '../platform/device';
import { getPlatform } from '../platform/platformServices';
import type { PagedQuery } from '../services/api/pagedQuery';
import { getErrorCode } from '../services/api/requestError';
import { MEDIA_URL_REFRESH_AGE_MS } from '../services/imageSources';
import { combineSubscriptions } from '../services/subscriptions';
import { useDeviceStatus } from '../store/deviceStatus';

const MAX_BACKGROUND_DURATION_MS = 30 * MINUTE_MS;

function getCurrentTimeMs(): number {
  return getPlatform().clock.getCurrentTime().getTime();
}

function subscribeToForeground(listener: (backgroundDurationMs: number) => void): Unsubscribe {
  let changeTimeMs = getCurrentTimeMs();
  return useDeviceStatus.subscribe(({ lifecycleState }, previousStatus) => {
    if (lifecycleState === previousStatus.lifecycleState) return;
    if (previousStatus.lifecycleState === 'background') listener(getCurrentTimeMs() - changeTimeMs);
    changeTimeMs = getCurrentTimeMs();
  });
}

/**
 * Returns the ref for a tab's ranked list. The list scrolls to its top and is ranked again when its tab is pressed a
 * second time, when the app returns after half an hour or to media URLs that expire soon, and when its cursor has expired.
 */
export function useFeedRefresh(query: PagedQuery<Post>): RefObject<FlashListRef<Post> | null> {
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes>>();
  const listRef = useRef<FlashListRef<Post>>(null);
  const rankingTimeMsRef = useRef(0);
  const hasExpired = getErrorCode(query.error) === 'feed_expired';

  const refreshFeed = useEffectEvent(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: true });
    void query.refetch();
  });

  useEffect(() => {
    rankingTimeMsRef.current = getCurrentTimeMs();
  }, [query.isRefetching]);

  useEffect(
    () =>
      combineSubscriptions([
        subscribeToForeground((backgroundDurationMs) => {
          const hasOldUrls = getCurrentTimeMs() - rankingTimeMsRef.current > MEDIA_URL_REFRESH_AGE_MS;
          if (hasOldUrls || backgroundDurationMs > MAX_BACKGROUND_DURATION_MS) refreshFeed();
        }),
        navigation.addListener('tabPress', () => {
          if (navigation.isFocused()) refreshFeed();
        }),
      ]),
    [navigation],
  );

  useEffect(() => {
    if (hasExpired) refreshFeed();
  }, [hasExpired]);

  return listRef;
}
