import { useNavigation } from '@react-navigation/native';
import type { Comment } from '@saanjh/contracts/posts/comments';
import type { Post } from '@saanjh/contracts/posts/posts';
import type { FlashListRef } from '@shopify/flash-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../../components/artwork/IconTile';
import { PagedList } from '../../components/layout/PagedList';
import { OutboxStatus } from '../../components/posts/OutboxStatus';
import { PostContent } from '../../components/posts/PostContent';
import { CenteredMessage } from '../../components/states/CenteredMessage';
import { RowsSkeleton } from '../../components/states/Skeleton';
import { Text } from '../../components/text/Text';
import { useAccount } from '../../hooks/useAccount';
import { COMMENT_OUTBOX_KIND, useCommentsQuery, usePendingComments } from '../../services/posts/comments';
import { useTheme } from '../../theme/ThemeProvider';
import { CommentLayout } from './CommentLayout';
import { CommentRow } from './CommentRow';

/** How much of the post stays in view above a new comment. */
const VISIBLE_POST_HEIGHT = 160;

/** A post above its comments, newest first. */
export function PostThread({ post, onComment }: { post: Post; onComment(): void }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const comments = useCommentsQuery(post.id);
  const pendingComments = usePendingComments(post.id);
  const newestPendingCommentId = pendingComments.at(-1)?.id;
  const listRef = useRef<FlashListRef<Comment>>(null);
  const postHeightRef = useRef(0);

  const scrollToComments = useCallback(() => {
    listRef.current?.scrollToOffset({
      offset: Math.max(postHeightRef.current - VISIBLE_POST_HEIGHT, 0),
      animated: true,
    });
  }, []);

  useEffect(() => {
    if (newestPendingCommentId) scrollToComments();
  }, [newestPendingCommentId, scrollToComments]);

  function closeScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  const header = (
    <>
      <View
        style={tw`card mt-1`}
        onLayout={(event) => (postHeightRef.current = event.nativeEvent.layout.height)}
      >
        <PostContent post={post} isExpanded onComment={onComment} onRemove={closeScreen} />
      </View>
      <Text role="heading" variant="section" style={tw`pb-3 pt-5`}>
        {t('posts.detail.comments')}
      </Text>
      {pendingComments
        .map((item) => (
          <CommentLayout key={item.id} author={account} text={item.payload.text} createdAt={item.createdAt}>
            <OutboxStatus kind={COMMENT_OUTBOX_KIND} item={item} />
          </CommentLayout>
        ))
        .reverse()}
    </>
  );

  const emptyState = (
    <View style={tw`py-6`}>
      {pendingComments.length === 0 && (
        <CenteredMessage
          artwork={<IconTile icon={MessageCircle} size={56} />}
          title={t('posts.detail.emptyTitle')}
          message={t('posts.detail.emptyMessage')}
        />
      )}
    </View>
  );

  return (
    <PagedList
      ref={listRef}
      query={comments}
      renderItem={({ item }) => <CommentRow comment={item} postAuthorId={post.author.id} />}
      keyExtractor={(comment) => comment.id}
      ListHeaderComponent={header}
      skeleton={<RowsSkeleton />}
      emptyState={emptyState}
    />
  );
}
