import { storySchema, type NewStory, type Story } from '@saanjh/contracts/studio/stories';
import { callApi } from '../api/apiClient';
import { prependCachedItem, updateCachedItems } from '../api/cacheUpdates';
import { usePagedQuery, type PagedQuery } from '../api/pagedQuery';

const STORIES_KEY = ['stories'];

export function useSavedStoriesQuery(): PagedQuery<Story> {
  return usePagedQuery({
    queryKey: STORIES_KEY,
    url: '/stories',
    itemSchema: storySchema,
    meta: { isPersisted: true },
  });
}

export async function saveStory(storyId: string, story: NewStory): Promise<void> {
  prependCachedItem(
    STORIES_KEY,
    await callApi({ method: 'put', url: `/stories/${storyId}`, data: story }, storySchema),
  );
}

export async function deleteStory(storyId: string): Promise<void> {
  await callApi({ method: 'delete', url: `/stories/${storyId}` });
  updateCachedItems<Story>(STORIES_KEY, (stories) => stories.filter(({ id }) => id !== storyId));
}
