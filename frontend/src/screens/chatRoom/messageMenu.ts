import { t } from 'i18next';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import type { PressableProps } from 'react-native';
import { getContentPreview } from '../../components/chat/messagePreview';
import { getPlatform } from '../../platform/platformServices';
import { deleteMessage } from '../../services/chat/conversationActions';
import type { RoomMessage } from '../../services/chat/messageOutbox';
import type { MessageRowData } from '../../services/chat/roomRows';
import { copyText } from '../../services/clipboard';
import { askConfirmation, showMenu } from '../../store/dialogs';
import { showReportSheet } from '../../store/reportSheet';
import { showErrorToast } from '../../store/toasts';

export type MenuProps = Pick<
  PressableProps,
  'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
>;

async function confirmDeletion(message: RoomMessage): Promise<void> {
  const isConfirmed = await askConfirmation({
    icon: Trash,
    title: t('chat.message.deleteTitle'),
    message: t('chat.message.deleteMessage'),
    confirmLabel: t('common.delete'),
    isDestructive: true,
  });
  if (isConfirmed) await deleteMessage(message).catch(showErrorToast);
}

function showMessageMenu({ message, isOwn, canDelete }: MessageRowData): void {
  const { id, body } = message;
  getPlatform().haptics.playHaptic('selection');
  showMenu({
    title: message.sender.displayName,
    message: getContentPreview(message, isOwn).text,
    items: [
      body !== null && { icon: Copy, label: t('common.copy'), onSelect: () => copyText(body) },
      !isOwn && {
        icon: Flag,
        label: t('common.report'),
        onSelect: () => showReportSheet({ targetType: 'message', targetId: id }),
      },
      canDelete && {
        icon: Trash,
        label: t('common.delete'),
        isDestructive: true,
        onSelect: () => confirmDeletion(message),
      },
    ],
  });
}

/** Opens the menu of a message on a long press, and through an action for screen readers. */
export function createMenuProps(row: MessageRowData): MenuProps {
  return {
    onLongPress: () => showMessageMenu(row),
    accessibilityActions: [{ name: 'longpress', label: t('common.moreOptions') }],
    onAccessibilityAction: () => showMessageMenu(row),
  };
}
