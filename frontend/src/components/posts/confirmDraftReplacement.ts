import { t } from 'i18next';
import PenLine from 'lucide-react-native/icons/pen-line';
import { askConfirmation } from '../../store/dialogs';

export function confirmDraftReplacement(): Promise<boolean> {
  return askConfirmation({
    icon: PenLine,
    title: t('posts.composer.replaceTitle'),
    message: t('posts.composer.replaceMessage'),
    confirmLabel: t('posts.composer.replace'),
    cancelLabel: t('posts.composer.keepDraft'),
    isDestructive: true,
  });
}
