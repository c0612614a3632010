import {
  activeStatusesSchema,
  statusSchema,
  type ActiveStatuses,
  type Status,
} from '@saanjh/contracts/social/statuses';
import { createStatusRings, isStatusExpired, type StatusRing } from '@saanjh/contracts/social/statusRings';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { getPlatform } from '../../platform/platformServices';
import { useTimeValue } from '../../store/currentTime';
import { useAccount } from '../../hooks/useAccount';
import { callApi } from '../api/apiClient';
import { updateCachedItems, updateCachedQueries } from '../api/cacheUpdates';
import { usePagedQuery, type PagedQuery } from '../api/pagedQuery';
import { queryClient } from '../api/queryClient';

const STATUSES_KEY = ['statuses'];
const HIGHLIGHTS_KEY = [...STATUSES_KEY, 'highlights'];

const ACTIVE_STATUSES_QUERY = queryOptions({
  queryKey: [...STATUSES_KEY, 'active'],
  queryFn: ({ signal }) => callApi({ url: '/statuses', signal }, activeStatusesSchema),
  meta: { isPersisted: true },
});

/** The member's own ring comes first. Statuses expire by the phone's clock too, so that they do so offline. */
export function useStatusRings(): { rings: StatusRing[]; isLoading: boolean; isLoadingError: boolean } {
  const { data, isLoading, isLoadingError } = useQuery(ACTIVE_STATUSES_QUERY);
  const statuses = data?.items ?? [];
  // Re-renders when another status expires.
  useTimeValue((now) => statuses.filter((status) => isStatusExpired(status, now)).length);

  const { id: userId } = useAccount();
  const rings = createStatusRings(statuses, getPlatform().clock.getCurrentTime());
  const ownRings = rings.filter((ring) => ring.author.id === userId);
  return {
    rings: [...ownRings, ...rings.filter((ring) => ring.author.id !== userId)],
    isLoading,
    isLoadingError,
  };
}

export function useHighlightsQuery(authorId: string): PagedQuery<Status> {
  return usePagedQuery({
    queryKey: [...HIGHLIGHTS_KEY, authorId],
    url: `/users/${authorId}/highlights`,
    itemSchema: statusSchema,
    meta: { isPersisted: authorId === useAccount().id },
  });
}

export function refreshStatuses(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: STATUSES_KEY });
}

/** Applies `changes` to every cached copy of a status. Null removes the status. */
export function updateCachedStatus(statusId: string, changes: Partial<Status> | null): void {
  function updateStatus(status: Status): Status | [] {
    if (status.id !== statusId) return status;
    return changes ? { ...status, ...changes } : [];
  }
  updateCachedQueries<ActiveStatuses>(ACTIVE_STATUSES_QUERY.queryKey, ({ items }) => ({
    items: items.flatMap(updateStatus),
  }));
  updateCachedItems<Status>(HIGHLIGHTS_KEY, (highlights) => highlights.flatMap(updateStatus));
}
