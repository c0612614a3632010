import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Lock from 'lucide-react-native/icons/lock';
import PenLine from 'lucide-react-native/icons/pen-line';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollViewProps } from 'react-native';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { PostList } from '../../components/posts/PostList';
import { EmptyState } from '../../components/states/EmptyState';
import { IconText } from '../../components/text/IconText';
import { useAccount } from '../../hooks/useAccount';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useProfilePostsQuery, type ProfileListName } from '../../services/posts/postQueries';
import { refreshProfiles } from '../../services/social/profileQueries';
import { useTheme } from '../../theme/ThemeProvider';

const PUBLIC_LIST_NAMES: ProfileListName[] = ['posts', 'reposts'];
const OWNER_LIST_NAMES: ProfileListName[] = [...PUBLIC_LIST_NAMES, 'bookmarks'];
const LIST_ICONS = { posts: PenLine, reposts: Repeat2, bookmarks: Bookmark };

interface ProfilePostsProps extends Pick<ScrollViewProps, 'onScroll'> {
  userId: string;
  /** The profile's header, which scrolls with the posts. */
  children: ReactNode;
}

export function ProfilePosts({ userId, onScroll, children }: ProfilePostsProps): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwn = userId === useAccount().id;
  const [listName, setListName] = useState<ProfileListName>('posts');
  const query = useProfilePostsQuery(userId, listName);
  const refreshControl = useRefreshControl(() =>
    Promise.all([query.refetch({ throwOnError: true }), refreshProfiles()]),
  );
  const tabs = (isOwn ? OWNER_LIST_NAMES : PUBLIC_LIST_NAMES).map((value) => ({
    value,
    label: t(`social.profile.tabs.${value}`),
  }));
  const composeAction = {
    label: t('social.profile.writePost'),
    onPress: () => navigation.navigate('Composer'),
  };

  const header = (
    <View style={tw`pb-3`}>
      {children}
      <SegmentedControl options={tabs} value={listName} onChange={setListName} style={tw`mx-4`} />
      {listName === 'bookmarks' && (
        <IconText icon={Lock} style={tw`mx-4 mt-3 justify-center`}>
          {t('social.profile.bookmarksNotice')}
        </IconText>
      )}
    </View>
  );
  const emptyState = (
    <EmptyState
      icon={LIST_ICONS[listName]}
      title={t(`social.profile.empty.${listName}.title`)}
      message={t(`social.profile.empty.${listName}.message`)}
      action={isOwn && listName === 'posts' ? composeAction : undefined}
    />
  );
  return (
    <PostList
      query={query}
      ListHeaderComponent={header}
      emptyState={emptyState}
      refreshControl={refreshControl}
      onScroll={onScroll}
    />
  );
}
