import type { Post } from '@saanjh/contracts/posts/posts';
import { useMemo } from 'react';
import { getPagedItems, type PagedQuery } from '../services/api/pagedQuery';
import { selectListedPosts } from '../services/posts/postUpdates';
import { useAccount } from './useAccount';

/** The posts of `query` that a list shows. */
export function useListedPosts({ data }: PagedQuery<Post>): Post[] {
  const viewerId = useAccount().id;
  return useMemo(() => selectListedPosts(getPagedItems(data), viewerId), [data, viewerId]);
}
