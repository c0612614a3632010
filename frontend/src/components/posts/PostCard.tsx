import type { UserSummary } from '@saanjh/contracts/account/users';
import { getOriginalPost, type Post } from '@saanjh/contracts/posts/posts';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { isolateText } from '../../i18n/scripts';
import { pushScreen } from '../../navigation/pushScreen';
import { useTheme } from '../../theme/ThemeProvider';
import { Touchable } from '../controls/Touchable';
import { IconText } from '../text/IconText';
import { PostContent } from './PostContent';

function RepostLabel({ reposter }: { reposter: UserSummary }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const isOwnRepost = useAccount().id === reposter.id;
  return (
    <IconText icon={Repeat2} weight="semibold" style={tw`-mb-1 px-4 pt-3`}>
      {isOwnRepost
        ? t('posts.youReposted')
        : t('posts.reposted', { name: isolateText(reposter.displayName) })}
    </IconText>
  );
}

export const PostCard = memo(function PostCard({ post }: { post: Post }): ReactNode {
  const { tw } = useTheme();
  const original = getOriginalPost(post);
  const postId = original.id;
  return (
    // Not one accessible element, so that a screen reader reaches the controls inside. Comment opens the post too.
    <Touchable
      role="article"
      accessible={false}
      onPress={() => pushScreen('PostDetail', { postId })}
      style={tw`card mx-4 mb-3`}
    >
      {post.kind === 'repost' && <RepostLabel reposter={post.author} />}
      <PostContent
        post={original}
        onComment={() => pushScreen('PostDetail', { postId, shouldFocusInput: original.commentCount === 0 })}
      />
    </Touchable>
  );
});
