import type { Post } from '@saanjh/contracts/posts/posts';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDateTime } from '../../i18n/dates';
import { useTheme } from '../../theme/ThemeProvider';
import { IconButton } from '../controls/IconButton';
import { InlineNotice } from '../states/InlineNotice';
import { Text } from '../text/Text';
import { AiTextLabel } from './AiTextLabel';
import { AuthorHeader } from './AuthorHeader';
import { PostActions } from './PostActions';
import { getPostExcerpt } from './postExcerpt';
import { showPostMenu } from './postMenus';
import { PostPhotos } from './PostPhotos';
import { PostPoll } from './PostPoll';
import { PostText } from './PostText';
import { QuotedPost } from './QuotedPost';

interface PostContentProps {
  /** Not a repost. */
  post: Post;
  /** Shows all of the text, larger, and the exact time. */
  isExpanded?: boolean;
  onComment(): void;
  /** Called when the member deletes, hides or reports the post. */
  onRemove?(): void;
}

/** The inside of a post's card. */
export function PostContent({ post, isExpanded, onComment, onRemove }: PostContentProps): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const shownText = isExpanded ? post.text : getPostExcerpt(post.text);
  return (
    <View style={tw`gap-2.5 px-4 pb-0.5 pt-3.5`}>
      <View style={tw`gap-1`}>
        <AuthorHeader author={post.author} createdAt={post.createdAt}>
          <IconButton
            icon={Ellipsis}
            variant="plain"
            label={t('common.moreOptions')}
            onPress={() => showPostMenu(post, onRemove)}
            style={tw`-me-3 -mt-0.5`}
          />
        </AuthorHeader>
        {shownText !== '' && (
          <PostText text={shownText} variant={isExpanded ? 'reading' : 'body'} selectable={isExpanded} />
        )}
        {shownText !== post.text && (
          <Text weight="semibold" color="primary">
            {t('posts.showMore')}
          </Text>
        )}
      </View>
      <PostPhotos photos={post.photos} />
      {post.poll && <PostPoll key={post.id} postId={post.id} poll={post.poll} />}
      {post.kind === 'quote' && <QuotedPost post={post.quotedPost} />}
      <AiTextLabel post={post} />
      {isExpanded && (
        <Text variant="secondary" color="textSecondary">
          {formatDateTime(post.createdAt)}
        </Text>
      )}
      {post.state === 'hidden_by_mod' ? (
        <View style={tw`pb-3.5`}>
          <InlineNotice icon={ShieldAlert} tone="warning" message={t('posts.hiddenByModerator')} />
        </View>
      ) : (
        <PostActions post={post} onComment={onComment} />
      )}
    </View>
  );
}
