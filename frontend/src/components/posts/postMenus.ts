import type { Post } from '@saanjh/contracts/posts/posts';
import type { DismissalType } from '@saanjh/contracts/posts/signals';
import { t } from 'i18next';
import Copy from 'lucide-react-native/icons/copy';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Quote from 'lucide-react-native/icons/quote';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import Trash from 'lucide-react-native/icons/trash';
import { isolateText } from '../../i18n/scripts';
import { pushScreen } from '../../navigation/pushScreen';
import { copyText } from '../../services/clipboard';
import { deletePost } from '../../services/posts/postApi';
import { setPostRemoved } from '../../services/posts/postCache';
import { togglePost } from '../../services/posts/postToggles';
import { askConfirmation, showMenu, type MenuItem } from '../../store/dialogs';
import { showReportSheet } from '../../store/reportSheet';
import { getSession } from '../../store/session';
import { showErrorToast, showToast } from '../../store/toasts';

/** Called when a menu item has removed the post from the member's lists. */
type RemovalListener = () => void;

function dismissPost(postId: string, type: DismissalType, message: string, onRemove?: RemovalListener): void {
  togglePost({ postId, type, isActive: true });
  onRemove?.();
  showToast(message, {
    label: t('common.undo'),
    onPress: () => togglePost({ postId, type, isActive: false }),
  });
}

function reportPost(postId: string, onRemove?: RemovalListener): void {
  showReportSheet({
    targetType: 'post',
    targetId: postId,
    onSubmit() {
      setPostRemoved(postId, true);
      onRemove?.();
    },
    onFailure: () => setPostRemoved(postId, false),
  });
}

async function confirmPostDeletion(postId: string, onRemove?: RemovalListener): Promise<void> {
  const isConfirmed = await askConfirmation({
    icon: Trash,
    title: t('posts.menu.deleteTitle'),
    message: t('posts.menu.deleteMessage'),
    confirmLabel: t('common.delete'),
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await deletePost(postId);
  onRemove?.();
  showToast(t('posts.menu.deleted'));
}

function createFeedbackItems({ id, author }: Post, onRemove?: RemovalListener): MenuItem[] {
  const name = isolateText(author.displayName);
  return [
    {
      icon: EyeOff,
      label: t('posts.menu.hide'),
      description: t('posts.menu.hideDescription'),
      onSelect: () => dismissPost(id, 'hide', t('posts.menu.hidden'), onRemove),
    },
    {
      icon: ThumbsDown,
      label: t('posts.menu.notInterested'),
      description: t('posts.menu.notInterestedDescription', { name }),
      onSelect: () =>
        dismissPost(id, 'not_interested', t('posts.menu.notInterestedDone', { name }), onRemove),
    },
    { icon: Flag, label: t('common.report'), isDestructive: true, onSelect: () => reportPost(id, onRemove) },
  ];
}

export function showPostMenu(post: Post, onRemove?: RemovalListener): void {
  const isOwnPost = post.author.id === getSession().userId;
  const deleteItem = {
    icon: Trash,
    label: t('common.delete'),
    isDestructive: true,
    onSelect: () => confirmPostDeletion(post.id, onRemove).catch(showErrorToast),
  };
  showMenu({
    items: [
      post.text !== '' && { icon: Copy, label: t('common.copy'), onSelect: () => copyText(post.text) },
      ...(isOwnPost ? [deleteItem] : createFeedbackItems(post, onRemove)),
    ],
  });
}

export function showRepostMenu({ id: postId, isReposted }: Post): void {
  showMenu({
    items: [
      {
        icon: Repeat2,
        label: t(isReposted ? 'posts.undoRepost' : 'posts.repost'),
        onSelect: () => togglePost({ postId, type: 'repost', isActive: !isReposted }),
      },
      {
        icon: Quote,
        label: t('posts.quote'),
        onSelect: () => pushScreen('Composer', { quotedPostId: postId }),
      },
    ],
  });
}
