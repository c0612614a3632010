import type { ProfileSummary } from '@saanjh/contracts/social/profiles';
import { useMutation } from '@tanstack/react-query';
import { callApi } from '../api/apiClient';
import { updateCachedItems } from '../api/cacheUpdates';
import { PEOPLE_SEARCH_KEY } from '../search/searchQueries';
import { FOLLOW_LISTS_KEY, refreshPeople } from './profileQueries';

export type FollowTarget = Pick<ProfileSummary, 'id' | 'isFollowing'> & Partial<ProfileSummary>;

async function setFollowing(userId: string, isFollowing: boolean): Promise<void> {
  await callApi({ method: isFollowing ? 'put' : 'delete', url: `/users/${userId}/follow` });
  for (const queryKey of [FOLLOW_LISTS_KEY, PEOPLE_SEARCH_KEY]) {
    updateCachedItems<FollowTarget>(queryKey, (people) =>
      people.map((person) => (person.id === userId ? { ...person, isFollowing } : person)),
    );
  }
  await refreshPeople();
}

/** Shows each tap at once. Requests for one member are sent in order, so the last tap wins. */
export function useFollowState(person: FollowTarget): { isFollowing: boolean; toggleFollow(): void } {
  const mutation = useMutation({
    mutationFn: (isFollowing: boolean) => setFollowing(person.id, isFollowing),
    scope: { id: `follow:${person.id}` },
  });
  const isFollowing = mutation.isPending ? mutation.variables : person.isFollowing;
  return { isFollowing, toggleFollow: () => mutation.mutate(!isFollowing) };
}
