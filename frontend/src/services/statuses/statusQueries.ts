import { statusSchema, type Status } from '@saanjh/contracts/social/statuses';
import {
  createStatusRings,
  isStatusExpired,
  RINGS_PER_PAGE,
  type StatusRing,
} from '@saanjh/contracts/social/statusRings';
import { getPlatform } from '../../platform/platformServices';
import { useTimeValue } from '../../store/currentTime';
import { useAccount } from '../../hooks/useAccount';
import { updateCachedItems } from '../api/cacheUpdates';
import { getPagedItems, usePagedQuery, type PagedQuery } from '../api/pagedQuery';
import { queryClient } from '../api/queryClient';

const STATUSES_KEY = ['statuses'];

/** The member's own ring comes first. Statuses expire by the phone's clock too, so that they do so offline. */
export function useStatusRings(): { rings: StatusRing[]; query: PagedQuery<Status> } {
  const query = usePagedQuery({
    queryKey: [...STATUSES_KEY, 'rings'],
    url: '/statuses',
    params: { limit: RINGS_PER_PAGE },
    itemSchema: statusSchema,
    meta: { isPersisted: true },
  });
  // Re-renders when another status expires.
  useTimeValue((now) => getPagedItems(query.data).filter((status) => isStatusExpired(status, now)).length);

  const { id: userId } = useAccount();
  const now = getPlatform().clock.getCurrentTime();
  // Each page is ordered alone, so that loading another moves no ring on the screen.
  const pageRings = query.data?.pages.flatMap(({ items }) => createStatusRings(items, now)) ?? [];
  // An author who deletes their newest status between two requests can be on both pages.
  const rings = [...new Map(pageRings.map((ring) => [ring.author.id, ring])).values()];
  const ownRings = rings.filter((ring) => ring.author.id === userId);
  return { rings: [...ownRings, ...rings.filter((ring) => ring.author.id !== userId)], query };
}

export function useHighlightsQuery(authorId: string): PagedQuery<Status> {
  return usePagedQuery({
    queryKey: [...STATUSES_KEY, 'highlights', authorId],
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
  updateCachedItems<Status>(STATUSES_KEY, (statuses) => statuses.flatMap(updateStatus));
}
