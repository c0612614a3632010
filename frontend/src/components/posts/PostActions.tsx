import type { Post } from '@saanjh/contracts/posts/posts';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { togglePost } from '../../services/posts/postToggles';
import { useTheme } from '../../theme/ThemeProvider';
import { showRepostMenu } from './postMenus';
import { ReactionButton } from './ReactionButton';

export function PostActions({ post, onComment }: { post: Post; onComment(): void }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { id: postId, isLiked, isReposted, isBookmarked } = post;
  // A minimum width keeps the next button in place when a count appears.
  const columnStyle = tw`min-w-1/4 items-start`;
  return (
    <View style={tw`-mx-3 -mt-2 flex-row`}>
      <View style={tw`flex-1 flex-row flex-wrap`}>
        <View style={columnStyle}>
          <ReactionButton
            icon={Heart}
            label={t(isLiked ? 'posts.unlike' : 'posts.like')}
            count={post.likeCount}
            isActive={isLiked}
            isFilled={isLiked}
            hasPopAnimation={!isLiked}
            onPress={() => togglePost({ postId, type: 'like', isActive: !isLiked })}
          />
        </View>
        <View style={columnStyle}>
          <ReactionButton
            icon={MessageCircle}
            label={t('posts.comment')}
            count={post.commentCount}
            onPress={onComment}
          />
        </View>
        <ReactionButton
          icon={Repeat2}
          label={t(isReposted ? 'posts.youReposted' : 'posts.repost')}
          count={post.repostCount}
          isActive={isReposted}
          onPress={() => showRepostMenu(post)}
        />
      </View>
      <ReactionButton
        icon={Bookmark}
        label={t(isBookmarked ? 'posts.removeBookmark' : 'posts.bookmark')}
        isActive={isBookmarked}
        isFilled={isBookmarked}
        hasPopAnimation={!isBookmarked}
        onPress={() => togglePost({ postId, type: 'bookmark', isActive: !isBookmarked })}
      />
    </View>
  );
}
