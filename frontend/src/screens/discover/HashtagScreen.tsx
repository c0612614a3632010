import Hash from 'lucide-react-native/icons/hash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ComposeButton } from '../../components/posts/ComposeButton';
import { PostList } from '../../components/posts/PostList';
import { EmptyState } from '../../components/states/EmptyState';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { formatHashtag } from '../../i18n/scripts';
import type { ScreenProps } from '../../navigation/routes';
import { useHashtagPostsQuery } from '../../services/posts/postQueries';

export function HashtagScreen({ route }: ScreenProps<'Hashtag'>): ReactNode {
  const { t } = useTranslation();
  const { hashtag } = route.params;
  const query = useHashtagPostsQuery(hashtag);
  return (
    <Screen>
      <ScreenHeader title={formatHashtag(hashtag)} />
      <OfflineNotice />
      <PostList
        query={query}
        emptyState={
          <EmptyState
            icon={Hash}
            title={t('posts.hashtag.emptyTitle')}
            message={t('posts.hashtag.emptyMessage')}
          />
        }
      />
      <ComposeButton initialText={`#${hashtag} `} />
    </Screen>
  );
}
