import { t } from 'i18next';
import LogOut from 'lucide-react-native/icons/log-out';
import { isolateText } from '../../i18n/scripts';
import { askConfirmation } from '../../store/dialogs';

export function confirmLeaving(name: string, confirmLabel: string): Promise<boolean> {
  return askConfirmation({
    icon: LogOut,
    title: t('chat.group.leaveTitle', { name: isolateText(name) }),
    message: t('chat.group.leaveMessage'),
    confirmLabel,
    isDestructive: true,
  });
}
