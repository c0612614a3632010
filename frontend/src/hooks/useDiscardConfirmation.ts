import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { askConfirmation } from '../store/dialogs';

/** While `hasUnsavedChanges`, asks before the member leaves the screen. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await askConfirmation({
      icon: Trash,
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
