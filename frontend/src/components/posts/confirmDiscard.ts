import { t } from 'i18next';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { askConfirmation } from '../../store/dialogs';

export function confirmDiscard(): Promise<boolean> {
  return askConfirmation({
    icon: Trash2,
    title: t('posts.composer.discardTitle'),
    message: t('posts.composer.discardMessage'),
    confirmLabel: t('common.discard'),
    isDestructive: true,
  });
}
