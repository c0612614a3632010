import { postSchema, type Post } from '@saanjh/contracts/posts/posts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '../api/apiClient';
import { usePagedQuery, type PagedQuery } from '../api/pagedQuery';
import { findCachedPost, POST_KEYS, type AuthorListName } from './postCache';

const PERSISTED_LIST_OPTIONS = { itemSchema: postSchema, meta: { isPersisted: true } };

// Each fetch ranks the feed again, so it never becomes stale by itself: rows must not move under the reader.
const RANKED_LIST_OPTIONS = { ...PERSISTED_LIST_OPTIONS, staleTime: Infinity };

export function useHomeFeedQuery(): PagedQuery<Post> {
  return usePagedQuery({ ...RANKED_LIST_OPTIONS, queryKey: POST_KEYS.home, url: '/feed' });
}

export function useForYouFeedQuery(): PagedQuery<Post> {
  return usePagedQuery({ ...RANKED_LIST_OPTIONS, queryKey: POST_KEYS.forYou, url: '/feed/for-you' });
}

export type ProfileListName = AuthorListName | 'bookmarks';

/** `bookmarks` are always the signed-in member's own. */
export function useProfilePostsQuery(userId: string, listName: ProfileListName): PagedQuery<Post> {
  const source =
    listName === 'bookmarks'
      ? { queryKey: POST_KEYS.bookmarks, url: '/bookmarks' }
      : { queryKey: POST_KEYS.author(userId, listName), url: `/users/${userId}/${listName}` };
  return usePagedQuery({ ...PERSISTED_LIST_OPTIONS, ...source });
}

export function useHashtagPostsQuery(hashtag: string): PagedQuery<Post> {
  return usePagedQuery({
    queryKey: POST_KEYS.hashtag(hashtag),
    url: `/hashtags/${encodeURIComponent(hashtag)}/posts`,
    itemSchema: postSchema,
  });
}

/** Starts from a list's copy of the post, when there is one, so that it opens at once and offline. */
export function usePostQuery(postId: string): UseQueryResult<Post> {
  return useQuery({
    queryKey: POST_KEYS.detail(postId),
    queryFn: ({ signal }) => callApi({ url: `/posts/${postId}`, signal }, postSchema),
    initialData: () => findCachedPost(postId),
    staleTime: 0,
  });
}
