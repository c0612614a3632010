import {
  activityItemSchema,
  unreadActivitySchema,
  type ActivityItem,
} from '@saanjh/contracts/social/activity';
import { queryOptions, useQuery } from '@tanstack/react-query';
import type { Unsubscribe } from '../../platform/device';
import { callApi } from '../api/apiClient';
import { updateCachedItems } from '../api/cacheUpdates';
import { usePagedQuery, type PagedQuery } from '../api/pagedQuery';
import { queryClient } from '../api/queryClient';
import { subscribeToServerEvent } from '../realtime/serverEvents';
import { combineSubscriptions } from '../subscriptions';

const ACTIVITY_KEY = ['activity'];
const ITEMS_KEY = [...ACTIVITY_KEY, 'items'];
// Larger than other pages, because several items can merge into one row.
const PAGE_SIZE = 50;

const UNREAD_QUERY = queryOptions({
  queryKey: [...ACTIVITY_KEY, 'unread'],
  queryFn: ({ signal }) => callApi({ url: '/activity/unread', signal }, unreadActivitySchema),
});

export function useUnreadActivityCount(): number {
  return useQuery(UNREAD_QUERY).data?.unreadCount ?? 0;
}

export function useActivityItemsQuery(): PagedQuery<ActivityItem> {
  return usePagedQuery({
    queryKey: ITEMS_KEY,
    url: '/activity',
    params: { limit: PAGE_SIZE },
    itemSchema: activityItemSchema,
    meta: { isPersisted: true },
    staleTime: 0,
  });
}

function refreshActivity(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ACTIVITY_KEY });
}

export async function markActivityRead(until: string): Promise<void> {
  const unreadActivity = await callApi(
    { method: 'put', url: '/activity/read', data: { until } },
    unreadActivitySchema,
  );
  await queryClient.cancelQueries(UNREAD_QUERY);
  queryClient.setQueryData(UNREAD_QUERY.queryKey, unreadActivity);
  updateCachedItems<ActivityItem>(ITEMS_KEY, (items) =>
    items.map((item) => (item.createdAt <= until ? { ...item, isRead: true } : item)),
  );
}

export function watchActivity(): Unsubscribe {
  return combineSubscriptions([
    subscribeToServerEvent('activity.new', refreshActivity),
    subscribeToServerEvent('ready', refreshActivity),
  ]);
}
