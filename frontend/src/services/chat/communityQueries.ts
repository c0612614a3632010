import {
  communityGroupSchema,
  communityMemberSchema,
  communitySchema,
  type Community,
  type CommunityGroup,
  type CommunityMember,
  type CommunityMemberQuery,
  type CommunityQuery,
} from '@saanjh/contracts/chat/communities';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '../api/apiClient';
import { usePagedQuery, type PagedQuery } from '../api/pagedQuery';
import { CHAT_KEYS } from './chatKeys';

export function useCommunitiesQuery(scope: CommunityQuery['scope'], query: string): PagedQuery<Community> {
  return usePagedQuery({
    queryKey: [...CHAT_KEYS.communities, scope, query],
    url: '/communities',
    params: { scope, query },
    itemSchema: communitySchema,
    meta: { isPersisted: query === '' },
  });
}

export function useCommunityQuery(id: string): UseQueryResult<Community> {
  return useQuery({
    queryKey: [...CHAT_KEYS.communities, id],
    queryFn: () => callApi({ url: `/communities/${id}` }, communitySchema),
    staleTime: 0,
    meta: { isPersisted: true },
  });
}

export function useCommunityGroupsQuery(id: string): PagedQuery<CommunityGroup> {
  return usePagedQuery({
    queryKey: [...CHAT_KEYS.communities, id, 'groups'],
    url: `/communities/${id}/groups`,
    itemSchema: communityGroupSchema,
    staleTime: 0,
    meta: { isPersisted: true },
  });
}

export function useCommunityMembersQuery(
  id: string,
  status: CommunityMemberQuery['status'],
): PagedQuery<CommunityMember> {
  return usePagedQuery({
    queryKey: [...CHAT_KEYS.communities, id, status],
    url: `/communities/${id}/members`,
    params: { status },
    itemSchema: communityMemberSchema,
  });
}
