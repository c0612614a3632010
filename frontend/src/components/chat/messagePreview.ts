import type { Message } from '@saanjh/contracts/chat/messages';
import { isWithinLength, truncateGraphemes } from '@saanjh/contracts/text';
import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ImageIcon from 'lucide-react-native/icons/image';
import Mail from 'lucide-react-native/icons/mail';
import Mic from 'lucide-react-native/icons/mic';
import { formatDuration } from '../../i18n/dates';
import { isolateText } from '../../i18n/scripts';
import { formatFirstName, getViewOnceLabel } from './conversationText';

const MAX_PREVIEW_LENGTH = 80;

export interface MessagePreview {
  text: string;
  icon?: LucideIcon;
}

export function createTextPreview(text: string): string {
  const preview = isWithinLength(text, MAX_PREVIEW_LENGTH)
    ? text
    : `${truncateGraphemes(text, MAX_PREVIEW_LENGTH)}…`;
  return preview.replace(/\s+/g, ' ');
}

export function getContentPreview(message: Message, isOwn: boolean): MessagePreview {
  const { kind, body, deletedBy, isWithheld, viewOnceState, voiceNote } = message;
  if (deletedBy) return { icon: Ban, text: t(`chat.message.deletedBy.${deletedBy}`) };
  if (isWithheld) return { icon: EyeOff, text: t('chat.message.withheld') };
  if (viewOnceState) return { icon: CircleDashed, text: getViewOnceLabel(viewOnceState) };
  if (voiceNote)
    return { icon: Mic, text: t('chat.voice.preview', { duration: formatDuration(voiceNote.durationMs) }) };
  if (kind === 'letter')
    return { icon: Mail, text: t(isOwn ? 'chat.letters.letter' : 'chat.letters.arrived') };
  if (kind === 'image') return { icon: ImageIcon, text: createTextPreview(body ?? t('media.photo')) };
  return { text: createTextPreview(body ?? '') };
}

export function getMessagePreview(
  message: Message,
  { isOwn, isGroup }: { isOwn: boolean; isGroup: boolean },
): MessagePreview {
  const preview = getContentPreview(message, isOwn);
  if (!isGroup || message.deletedBy) return preview;
  const name = isOwn ? t('chat.you') : formatFirstName(message.sender.displayName);
  return { ...preview, text: t('chat.list.senderPreview', { name, preview: isolateText(preview.text) }) };
}
