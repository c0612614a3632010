import { getOriginalPost } from '@saanjh/contracts/posts/posts';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { PostsSkeleton } from '../../components/posts/PostsSkeleton';
import { ErrorState } from '../../components/states/ErrorState';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { QueryFallback } from '../../components/states/QueryFallback';
import type { ScreenProps } from '../../navigation/routes';
import type { PostRoutes } from '../../navigation/routes/posts';
import { getErrorCode } from '../../services/api/requestError';
import { setPostRemoved } from '../../services/posts/postCache';
import { usePostQuery } from '../../services/posts/postQueries';
import { isPostRemoved } from '../../services/posts/postUpdates';
import { recordPostView } from '../../services/posts/postViews';
import { CommentInput } from './CommentInput';
import { PostThread } from './PostThread';

function PostDetailBody({ postId, shouldFocusInput }: PostRoutes['PostDetail']): ReactNode {
  const { t } = useTranslation();
  const postQuery = usePostQuery(postId);
  const inputRef = useRef<TextInput>(null);
  const post = postQuery.data && getOriginalPost(postQuery.data);
  const isUnavailable = getErrorCode(postQuery.error) === 'post_unavailable';

  useEffect(() => recordPostView(postId), [postId]);

  useEffect(() => {
    if (isUnavailable) setPostRemoved(postId, true);
  }, [isUnavailable, postId]);

  if (isUnavailable || (post && isPostRemoved(post))) {
    return (
      <ErrorState icon={EyeOff} title={t('posts.unavailable')} message={t('posts.unavailableMessage')} />
    );
  }
  if (!post) return <QueryFallback query={postQuery} skeleton={<PostsSkeleton />} />;
  return (
    <>
      <PostThread post={post} onComment={() => inputRef.current?.focus()} />
      {post.state === 'published' && (
        <CommentInput ref={inputRef} postId={post.id} autoFocus={shouldFocusInput} />
      )}
    </>
  );
}

export function PostDetailScreen({ route }: ScreenProps<'PostDetail'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('posts.detail.title')} />
      <OfflineNotice />
      <PostDetailBody {...route.params} />
    </Screen>
  );
}
