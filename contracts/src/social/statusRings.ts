import dayjs from 'dayjs';
import type { UserSummary } from '../account/users';
import type { Status } from './statuses';

/** Unviewed rings come first only within a page, so a page is large enough for most members' whole row. */
export const RINGS_PER_PAGE = 50;

export interface StatusRing {
  author: UserSummary;
  /** Oldest first, the order of playback. */
  statuses: Status[];
  isViewed: boolean;
}

export function isStatusExpired({ expiresAt }: { expiresAt: string | Date }, now: Date): boolean {
  return !dayjs(now).isBefore(expiresAt);
}

/** Groups the unexpired `statuses` by author: rings with something unviewed first, then the most recent first. */
export function createStatusRings(statuses: Status[], now: Date): StatusRing[] {
  const newestFirst = statuses
    .filter((status) => !isStatusExpired(status, now))
    .sort((first, second) => dayjs(second.createdAt).diff(first.createdAt));

  const ringsByAuthorId = new Map<string, StatusRing>();
  for (const status of newestFirst) {
    const ring = ringsByAuthorId.get(status.author.id) ?? {
      author: status.author,
      statuses: [],
      isViewed: true,
    };
    ring.statuses.unshift(status);
    ring.isViewed &&= status.isViewed;
    ringsByAuthorId.set(status.author.id, ring);
  }

  const rings = [...ringsByAuthorId.values()];
  return [...rings.filter((ring) => !ring.isViewed), ...rings.filter((ring) => ring.isViewed)];
}
