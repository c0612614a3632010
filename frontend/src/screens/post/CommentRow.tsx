import type { Comment } from '@saanjh/contracts/posts/comments';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineNotice } from '../../components/states/InlineNotice';
import { useAccount } from '../../hooks/useAccount';
import { copyText } from '../../services/clipboard';
import { deleteComment, refreshComments, removeCachedComment } from '../../services/posts/comments';
import { askConfirmation, showMenu } from '../../store/dialogs';
import { showReportSheet } from '../../store/reportSheet';
import { showErrorToast } from '../../store/toasts';
import { CommentLayout } from './CommentLayout';

export const CommentRow = memo(function CommentRow({
  comment,
  postAuthorId,
}: {
  comment: Comment;
  postAuthorId: string;
}): ReactNode {
  const { t } = useTranslation();
  const viewerId = useAccount().id;
  const isOwnComment = comment.author.id === viewerId;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      icon: Trash,
      title: t('posts.detail.deleteTitle'),
      message: t('posts.detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteComment(comment).catch(showErrorToast);
  }

  function reportComment(): void {
    showReportSheet({
      targetType: 'comment',
      targetId: comment.id,
      onSubmit: () => removeCachedComment(comment),
      onFailure: () => refreshComments(comment.postId),
    });
  }

  function openMenu(): void {
    showMenu({
      items: [
        { icon: Copy, label: t('common.copy'), onSelect: () => copyText(comment.text) },
        !isOwnComment && {
          icon: Flag,
          label: t('common.report'),
          isDestructive: true,
          onSelect: reportComment,
        },
        (isOwnComment || postAuthorId === viewerId) && {
          icon: Trash,
          label: t('common.delete'),
          isDestructive: true,
          onSelect: confirmDeletion,
        },
      ],
    });
  }

  return (
    <CommentLayout {...comment} onOpenMenu={openMenu}>
      {comment.state === 'hidden_by_mod' && (
        <InlineNotice icon={ShieldAlert} tone="warning" message={t('posts.hiddenByModerator')} />
      )}
    </CommentLayout>
  );
});
