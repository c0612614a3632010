import { t } from 'i18next';
import Trash from 'lucide-react-native/icons/trash';
import { askConfirmation } from '../../store/dialogs';

export function confirmDiscard(): Promise<boolean> {
  return askConfirmation({
    icon: Trash,
    title: t('posts.composer.discardTitle'),
    message: t('posts.composer.discardMessage'),
    confirmLabel: t('common.discard'),
    isDestructive: true,
  });
}
