import { SECOND_MS } from '@saanjh/contracts/durations';
import { getOriginalPost, type Post } from '@saanjh/contracts/posts/posts';
import type { ListRenderItemInfo, ViewToken } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useListedPosts } from '../../hooks/useListedPosts';
import { recordPostView } from '../../services/posts/postViews';
import { useTheme } from '../../theme/ThemeProvider';
import { PagedList, type PagedListProps } from '../layout/PagedList';
import { PostCard } from './PostCard';
import { PostsSkeleton } from './PostsSkeleton';

/** A view is a second in which the row is wholly visible or fills half of the list. */
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 50, minimumViewTime: SECOND_MS };

type PostListProps = Omit<PagedListProps<Post>, 'items' | 'renderItem' | 'skeleton'>;

function renderPost({ item }: ListRenderItemInfo<Post>): ReactElement {
  return <PostCard post={item} />;
}

function recordViews({ viewableItems }: { viewableItems: ViewToken<Post | undefined>[] }): void {
  // A row can leave the list before its view time has passed, and its item is then undefined.
  for (const { item } of viewableItems) if (item) recordPostView(getOriginalPost(item).id);
}

/** Rows have their own side margin, so a header spans the whole width. */
export function PostList({ query, ...listProps }: PostListProps): ReactNode {
  const { tw } = useTheme();
  const posts = useListedPosts(query);
  return (
    <PagedList
      query={query}
      items={posts}
      renderItem={renderPost}
      keyExtractor={(post) => post.id}
      getItemType={(post) => getOriginalPost(post).kind}
      skeleton={<PostsSkeleton />}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={recordViews}
      contentContainerStyle={tw`grow pb-20`}
      {...listProps}
    />
  );
}
