import type { Post } from '@saanjh/contracts/posts/posts';
import type { QueryKey } from '@tanstack/react-query';
import { updateCachedItems, updateCachedQueries } from '../api/cacheUpdates';
import { getPagedItems, type PagedData } from '../api/pagedQuery';
import { queryClient } from '../api/queryClient';
import { updateWithOriginals, type PostUpdate } from './postUpdates';

export type AuthorListName = 'posts' | 'reposts';

const LISTS_KEY = ['posts', 'list'];
const DETAILS_KEY = ['posts', 'detail'];

export const POST_KEYS = {
  home: [...LISTS_KEY, 'home'],
  forYou: [...LISTS_KEY, 'forYou'],
  bookmarks: [...LISTS_KEY, 'bookmarks'],
  author: (userId: string, listName: AuthorListName): QueryKey => [...LISTS_KEY, 'author', userId, listName],
  hashtag: (hashtag: string): QueryKey => [...LISTS_KEY, 'hashtag', hashtag],
  search: (query: string): QueryKey => [...LISTS_KEY, 'search', query],
  detail: (postId: string): QueryKey => [...DETAILS_KEY, postId],
  comments: (postId: string): QueryKey => ['posts', 'comments', postId],
};

function updateAllPosts(update: PostUpdate): void {
  updateCachedItems<Post>(LISTS_KEY, (posts) => posts.map((post) => updateWithOriginals(post, update)));
  updateCachedQueries<Post>(DETAILS_KEY, (post) => updateWithOriginals(post, update));
}

/** Changes one post wherever it is cached: in every list, on its own screen, and inside reposts and quotes. */
export function updatePost(postId: string, update: PostUpdate): void {
  updateAllPosts((post) => (post.id === postId ? update(post) : post));
}

export function setPostRemoved(postId: string, isRemoved: boolean): void {
  updatePost(postId, (post) => ({ ...post, isRemoved }));
}

function listWithOriginals(post: Post): Post[] {
  return post.quotedPost ? [post, ...listWithOriginals(post.quotedPost)] : [post];
}

export function findCachedPost(postId: string): Post | undefined {
  return (
    queryClient.getQueryData<Post>(POST_KEYS.detail(postId)) ??
    queryClient
      .getQueriesData<PagedData<Post>>({ queryKey: LISTS_KEY })
      .flatMap(([, data]) => getPagedItems(data).flatMap(listWithOriginals))
      .find((post) => post.id === postId)
  );
}

/** Fetches posts and comments again. For You keeps its order, because members follow people while browsing it. */
export function refreshPosts(): void {
  const forYouQuery = queryClient.getQueryCache().find({ queryKey: POST_KEYS.forYou });
  void queryClient.invalidateQueries({ queryKey: ['posts'], predicate: (query) => query !== forYouQuery });
}

/** Removes a blocked member's posts at once, and fetches the lists again for their comments. */
export function removeAuthorPosts(userId: string): void {
  updateAllPosts((post) => (post.author.id === userId ? { ...post, isRemoved: true } : post));
  refreshPosts();
}
