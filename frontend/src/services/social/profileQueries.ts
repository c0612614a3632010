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
import { callApi } from '../api/apiClient';
import { usePagedQuery, type PagedQuery } from '../api/pagedQuery';
import { queryClient } from '../api/queryClient';
import { getErrorCode } from '../api/requestError';
import { refreshPosts } from '../posts/postCache';
import { refreshStatuses } from '../statuses/statusQueries';

const PROFILES_KEY = ['profiles'];
export const FOLLOW_LISTS_KEY = ['followLists'];

const NO_RELATIONSHIP = {
  isFollowing: false,
  isFollower: false,
  isBlocked: false,
  followerCount: 0,
  followingCount: 0,
};

export function useProfileQuery(userId: string): UseQueryResult<Profile> {
  const account = useAccount();
  const isOwn = userId === account.id;
  return useQuery({
    queryKey: [...PROFILES_KEY, userId],
    queryFn: ({ signal }) => callApi({ url: `/users/${userId}`, signal }, profileSchema),
    // Settings opens from the member's own profile, so that profile must not depend on this request.
    initialData: isOwn ? { ...account, ...NO_RELATIONSHIP } : undefined,
    initialDataUpdatedAt: 0,
    staleTime: 0,
    meta: { isPersisted: isOwn },
  });
}

/** The member has deleted their account or blocked the viewer. */
export function isProfileUnavailable(error: Error | null): boolean {
  return ['not_found', 'user_blocked'].includes(getErrorCode(error));
}

export function useFollowListQuery(userId: string, kind: FollowListKind): PagedQuery<ProfileSummary> {
  return usePagedQuery({
    queryKey: [...FOLLOW_LISTS_KEY, userId, kind],
    url: `/users/${userId}/${kind}`,
    itemSchema: profileSummarySchema,
  });
}

export function useBlockedUsersQuery(): PagedQuery<UserSummary> {
  return usePagedQuery({ queryKey: ['blockedUsers'], url: '/me/blocks', itemSchema: userSummarySchema });
}

export async function refreshProfiles(): Promise<void> {
  await Promise.all([queryClient.invalidateQueries({ queryKey: PROFILES_KEY }), refreshStatuses()]);
}

/** Refetches what a follow or a profile edit can change. */
export async function refreshPeople(): Promise<void> {
  refreshPosts();
  // An open list keeps the row of an unfollowed member, so that a mistaken tap can be undone.
  await queryClient.invalidateQueries({ queryKey: FOLLOW_LISTS_KEY, refetchType: 'none' });
  await refreshProfiles();
}
