import { useIsFocused } from '@react-navigation/native';
import type { ActivityItem } from '@saanjh/contracts/social/activity';
import { useEffect, useMemo, useState } from 'react';
import { groupActivity, type ActivityGroup } from '../../services/activity/activityGroups';
import { markActivityRead } from '../../services/activity/activityQueries';
import { getPagedItems, type PagedQuery } from '../../services/api/pagedQuery';
import { reportUnexpectedError } from '../../services/errorReports';

/** Marks what is shown as read on the server, but keeps showing it as unread until the member leaves the screen. */
export function useActivityGroups({ data }: PagedQuery<ActivityItem>): ActivityGroup[] {
  const isFocused = useIsFocused();
  const [newItemIds, setNewItemIds] = useState(new Set<string>());
  const items = useMemo(() => getPagedItems(data), [data]);

  useEffect(() => {
    const unreadItems = items.filter((item) => !item.isRead);
    if (!isFocused || !unreadItems[0]) return;
    setNewItemIds((ids) => new Set([...ids, ...unreadItems.map((item) => item.id)]));
    markActivityRead(unreadItems[0].createdAt).catch(reportUnexpectedError);
  }, [items, isFocused]);

  return useMemo(
    () => groupActivity(items.map((item) => (newItemIds.has(item.id) ? { ...item, isRead: false } : item))),
    [items, newItemIds],
  );
}
