import { userSummarySchema, type UserSummary } from '@saanjh/contracts/account/users';
import {
  profileSchema,
  profileSummarySchema,
  type FollowListKind,
  type Profile,
  type ProfileSummary,
} from '@saanjh/contracts/social/profiles';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../hooks/useAccount';
import { refreshActivity } from '../activity/activityQueries';
import { callApi } from '../api/apiClient';
import { usePagedQuery, type PagedQuery } from '../api/pagedQuery';
import { queryClient } from '../api/queryClient';
import { refreshStatuses } from '../statuses/statusQueries';

const PROFILES_KEY = ['profiles'];
export const FOLLOW_LISTS_KEY = ['followLists'];

export function useProfile(userId: string): UseQueryResult<Profile> {
  return useQuery({
    queryKey: [...PROFILES_KEY, userId],
    queryFn: ({ signal }) => callApi({ url: `/users/${userId}`, signal }, profileSchema),
    meta: { isPersisted: userId === useAccount().id },
  });
}

export function useFollowList(userId: string, kind: FollowListKind): PagedQuery<ProfileSummary> {
  return usePagedQuery({
    queryKey: [...FOLLOW_LISTS_KEY, userId, kind],
    url: `/users/${userId}/${kind}`,
    itemSchema: profileSummarySchema,
  });
}

export function useBlockedUsers(): PagedQuery<UserSummary> {
  return usePagedQuery({ queryKey: ['blockedUsers'], url: '/me/blocks', itemSchema: userSummarySchema });
}

/** Refetches what a follow, a block or a profile edit can change. */
export async function refreshPeople(): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: PROFILES_KEY }),
    // An open list keeps the row of an unfollowed member, so that a mistaken tap can be undone.
    queryClient.invalidateQueries({ queryKey: FOLLOW_LISTS_KEY, refetchType: 'none' }),
    refreshActivity(),
    refreshStatuses(),
  ]);
}
