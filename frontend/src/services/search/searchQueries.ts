import { postSchema, type Post } from '@saanjh/contracts/posts/posts';
import {
  hashtagSchema,
  MAX_SEARCH_QUERY_LENGTH,
  personResultSchema,
  type Hashtag,
  type PersonResult,
} from '@saanjh/contracts/posts/search';
import { truncateGraphemes } from '@saanjh/contracts/text';
import { getPagedItems, keepPreviousResults, usePagedQuery, type PagedQuery } from '../api/pagedQuery';
import { queryClient } from '../api/queryClient';
import { POST_KEYS } from '../posts/postCache';

export const PEOPLE_SEARCH_KEY = ['search', 'people'];
const POPULAR_HASHTAGS_KEY = ['search', 'popularHashtags'];

function truncateQuery(text: string): string {
  return truncateGraphemes(text, MAX_SEARCH_QUERY_LENGTH);
}

/** Empty `text` lists the people whom the member follows. */
export function usePeopleSearchQuery(text: string): PagedQuery<PersonResult> {
  const query = truncateQuery(text);
  return usePagedQuery({
    queryKey: [...PEOPLE_SEARCH_KEY, query],
    url: '/search/people',
    params: { query },
    placeholderData: keepPreviousResults,
    itemSchema: personResultSchema,
    staleTime: 0,
  });
}

export function usePostSearchQuery(text: string): PagedQuery<Post> {
  const query = truncateQuery(text);
  return usePagedQuery({
    queryKey: POST_KEYS.search(query),
    url: '/search/posts',
    params: { query },
    placeholderData: keepPreviousResults,
    itemSchema: postSchema,
  });
}

export function useHashtagSearchQuery(text: string): PagedQuery<Hashtag> {
  const query = truncateQuery(text);
  return usePagedQuery({
    queryKey: ['search', 'hashtags', query],
    url: '/search/hashtags',
    params: { query },
    placeholderData: keepPreviousResults,
    itemSchema: hashtagSchema,
  });
}

export function usePopularHashtags(): Hashtag[] {
  const { data } = usePagedQuery({
    queryKey: POPULAR_HASHTAGS_KEY,
    url: '/hashtags',
    itemSchema: hashtagSchema,
    meta: { isPersisted: true },
  });
  return getPagedItems(data);
}

export function refreshPopularHashtags(): void {
  void queryClient.invalidateQueries({ queryKey: POPULAR_HASHTAGS_KEY });
}
