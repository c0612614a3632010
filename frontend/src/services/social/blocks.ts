import type { UserSummary } from '@saanjh/contracts/account/users';
import { t } from 'i18next';
import Ban from 'lucide-react-native/icons/ban';
import { isolateText } from '../../i18n/scripts';
import { askConfirmation } from '../../store/dialogs';
import { showErrorToast, showToast } from '../../store/toasts';
import { callApi } from '../api/apiClient';
import { queryClient } from '../api/queryClient';
import { removeAuthorPosts } from '../posts/postCache';

async function setBlocked(userId: string, isBlocked: boolean): Promise<void> {
  await callApi({ method: isBlocked ? 'put' : 'delete', url: `/users/${userId}/block` });
  if (isBlocked) removeAuthorPosts(userId);
  // A block changes what the server returns in every area: posts, comments, search, statuses and chats.
  await queryClient.invalidateQueries();
}

export function unblockUser(userId: string): Promise<void> {
  return setBlocked(userId, false);
}

/** Asks, blocks, and shows the result as a toast. */
export async function confirmBlock(user: Pick<UserSummary, 'id' | 'displayName'>): Promise<void> {
  const name = isolateText(user.displayName);
  const isConfirmed = await askConfirmation({
    icon: Ban,
    title: t('social.block.title', { name }),
    message: t('social.block.message'),
    confirmLabel: t('social.block.action'),
    isDestructive: true,
  });
  if (isConfirmed)
    await setBlocked(user.id, true).then(() => showToast(t('social.block.done', { name })), showErrorToast);
}
