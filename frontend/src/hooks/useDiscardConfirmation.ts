import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { askConfirmation } from '../store/dialogs';

/**
 * While `hasUnsavedChanges`, asks before the member leaves the screen, and calls `clearDraft` on leaving. Returns a
 * function that leaves without asking, for use after a save.
 */
export function useDiscardConfirmation(hasUnsavedChanges: boolean, clearDraft?: () => void): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave =
      isSaved.current ||
      (await askConfirmation({
        icon: Trash,
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        isDestructive: true,
      }));
    if (!canLeave) return;
    clearDraft?.();
    navigation.dispatch(data.action);
  });

  return () => {
    isSaved.current = true;
    if (navigation.isFocused()) navigation.goBack();
  };
}
