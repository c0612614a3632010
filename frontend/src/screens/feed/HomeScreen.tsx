import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityBell } from '../../components/activity/ActivityBell';
import { Avatar } from '../../components/artwork/Avatar';
import { Touchable } from '../../components/controls/Touchable';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { ComposeButton } from '../../components/posts/ComposeButton';
import { PostList } from '../../components/posts/PostList';
import { EmptyState } from '../../components/states/EmptyState';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { StatusRings } from '../../components/statuses/StatusRings';
import { useAccount } from '../../hooks/useAccount';
import { useFeedRefresh } from '../../hooks/useFeedRefresh';
import { useOutboxItems } from '../../services/outbox/outbox';
import { useFailedComments } from '../../services/posts/comments';
import { POST_OUTBOX_KIND } from '../../services/posts/postOutbox';
import { useHomeFeedQuery } from '../../services/posts/postQueries';
import { refreshStatuses } from '../../services/statuses/statusQueries';
import { useTheme } from '../../theme/ThemeProvider';
import { FailedCommentCard } from './FailedCommentCard';
import { NotificationBanner } from './NotificationBanner';
import { PendingPostCard } from './PendingPostCard';
import { useNotificationReminder } from './useNotificationReminder';

function FeedHeader(): ReactNode {
  const pendingPosts = useOutboxItems(POST_OUTBOX_KIND);
  const failedComments = useFailedComments();
  return (
    <>
      <StatusRings />
      <NotificationBanner />
      {pendingPosts.map((item) => <PendingPostCard key={item.id} item={item} />).reverse()}
      {failedComments.map((item) => (
        <FailedCommentCard key={item.id} item={item} />
      ))}
    </>
  );
}

function HomeFeed(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const feed = useHomeFeedQuery();
  const listRef = useFeedRefresh(feed);
  const hasBanner = useNotificationReminder().isDue;
  const newestPendingPostId = useOutboxItems(POST_OUTBOX_KIND).at(-1)?.id;

  useEffect(() => {
    if (newestPendingPostId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestPendingPostId, listRef]);

  useEffect(() => {
    if (feed.isRefetching) void refreshStatuses();
  }, [feed.isRefetching]);

  return (
    <PostList
      ref={listRef}
      testID="home-feed"
      query={feed}
      ListHeaderComponent={FeedHeader}
      emptyState={
        <EmptyState
          isCompact={hasBanner}
          icon={Users}
          title={t('posts.home.emptyTitle')}
          message={t('posts.home.emptyMessage')}
          action={{
            label: t('posts.home.explore'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
          }}
        />
      }
    />
  );
}

export function HomeScreen(): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();

  return (
    <Screen>
      <TabHeader title={t('common.appName')}>
        <ActivityBell />
        <Touchable
          aria-label={t('posts.home.profile')}
          onPress={() => navigation.navigate('Profile', { userId: account.id })}
          style={tw`p-0.5`}
        >
          <Avatar name={account.displayName} imageUrl={account.avatarUrl} />
        </Touchable>
      </TabHeader>
      <OfflineNotice />
      <HomeFeed />
      <ComposeButton />
    </Screen>
  );
}
