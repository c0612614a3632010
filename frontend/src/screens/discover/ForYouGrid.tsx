import type { Post } from '@saanjh/contracts/posts/posts';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import Compass from 'lucide-react-native/icons/compass';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedList } from '../../components/layout/PagedList';
import { EmptyState } from '../../components/states/EmptyState';
import { Skeleton, SkeletonShape } from '../../components/states/Skeleton';
import { Text } from '../../components/text/Text';
import { useFeedRefresh } from '../../hooks/useFeedRefresh';
import { useListedPosts } from '../../hooks/useListedPosts';
import { pushScreen } from '../../navigation/pushScreen';
import { useForYouFeedQuery } from '../../services/posts/postQueries';
import { refreshPopularHashtags } from '../../services/search/searchQueries';
import { useTheme } from '../../theme/ThemeProvider';
import { ForYouTile } from './ForYouTile';
import { PopularHashtags } from './PopularHashtags';

const SKELETON_COLUMNS = [
  ['h-60', 'h-36', 'h-44'],
  ['h-40', 'h-48', 'h-52'],
];

function GridSkeleton(): ReactNode {
  const { tw } = useTheme();
  return (
    <Skeleton style={tw`flex-row gap-3 px-1.5`}>
      {SKELETON_COLUMNS.map((heightClassNames, columnIndex) => (
        <View key={columnIndex} style={tw`flex-1 gap-3`}>
          {heightClassNames.map((className) => (
            <SkeletonShape key={className} style={tw.style('rounded-card', className)} />
          ))}
        </View>
      ))}
    </Skeleton>
  );
}

function renderTile({ item }: ListRenderItemInfo<Post>): ReactElement {
  return <ForYouTile post={item} />;
}

export function ForYouGrid(): ReactNode {
  const { tw, isLargeText } = useTheme();
  const { t } = useTranslation();
  const feed = useForYouFeedQuery();
  const posts = useListedPosts(feed);
  const listRef = useFeedRefresh(feed);

  useEffect(() => {
    if (feed.isRefetching) refreshPopularHashtags();
  }, [feed.isRefetching]);

  return (
    <PagedList
      ref={listRef}
      query={feed}
      items={posts}
      masonry
      numColumns={isLargeText ? 1 : 2}
      renderItem={renderTile}
      keyExtractor={(post) => post.id}
      getItemType={(post) => post.kind}
      contentContainerStyle={tw`grow px-2.5 pb-3`}
      ListHeaderComponent={
        <>
          <PopularHashtags />
          <Text role="heading" variant="section" style={tw`px-1.5 pb-3 pt-2`}>
            {t('posts.discover.forYou')}
          </Text>
        </>
      }
      skeleton={<GridSkeleton />}
      emptyState={
        <EmptyState
          icon={Compass}
          title={t('posts.discover.emptyTitle')}
          message={t('posts.discover.emptyMessage')}
          action={{ label: t('posts.home.write'), onPress: () => pushScreen('Composer', undefined) }}
        />
      }
    />
  );
}
