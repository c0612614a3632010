import type {
  CommunityRole,
  JoinDecision,
  NewCommunity,
  NewCommunityGroup,
} from '@saanjh/contracts/chat/communities';
import { callApi } from '../api/apiClient';
import { queryClient } from '../api/queryClient';
import { CHAT_KEYS } from './chatKeys';
import { refreshQueries } from './refreshQueries';

/** Resolves once the open screens show the change, so that a busy button never returns to its old label. */
async function changeCommunities(
  method: 'post' | 'put' | 'delete',
  path: string,
  data?: object,
): Promise<void> {
  await callApi({ method, url: `/communities${path}`, data });
  refreshQueries(CHAT_KEYS.lists);
  await queryClient.invalidateQueries({ queryKey: CHAT_KEYS.communities });
}

export function createCommunity(community: NewCommunity): Promise<void> {
  return changeCommunities('post', '', community);
}

export function editCommunity({ id, ...details }: NewCommunity): Promise<void> {
  return changeCommunities('put', `/${id}`, details);
}

export function deleteCommunity(id: string): Promise<void> {
  return changeCommunities('delete', `/${id}`);
}

export function requestToJoin(id: string): Promise<void> {
  return changeCommunities('put', `/${id}/join-request`);
}

export function withdrawJoinRequest(id: string): Promise<void> {
  return changeCommunities('delete', `/${id}/join-request`);
}

export function decideJoinRequest(id: string, userId: string, status: JoinDecision): Promise<void> {
  return changeCommunities('put', `/${id}/members/${userId}/status`, { status });
}

export function setCommunityRole(id: string, userId: string, role: CommunityRole): Promise<void> {
  return changeCommunities('put', `/${id}/members/${userId}/role`, { role });
}

/** A member who names themselves leaves the community. */
export function removeCommunityMember(id: string, userId: string): Promise<void> {
  return changeCommunities('delete', `/${id}/members/${userId}`);
}

export function createCommunityGroup(id: string, group: NewCommunityGroup): Promise<void> {
  return changeCommunities('post', `/${id}/groups`, group);
}

export function joinCommunityGroup(id: string, groupId: string): Promise<void> {
  return changeCommunities('put', `/${id}/groups/${groupId}/membership`);
}
