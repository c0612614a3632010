import type { Conversation } from '@saanjh/contracts/chat/conversations';
import type { MessageState } from '@saanjh/contracts/chat/messages';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/artwork/Icon';
import { formatTyping, getConversationSubtitle } from '../../components/chat/conversationText';
import {
  createTextPreview,
  getMessagePreview,
  type MessagePreview,
} from '../../components/chat/messagePreview';
import { MessageStateMark } from '../../components/chat/MessageStateMark';
import { Text } from '../../components/text/Text';
import { useAccount } from '../../hooks/useAccount';
import { useMessageDraft } from '../../hooks/useMessageDraft';
import { useQueuedMessages, type RoomMessage } from '../../services/chat/messageOutbox';
import { getShownState } from '../../services/chat/roomRows';
import { useTypistName } from '../../services/chat/typing';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';

interface PreviewLineProps extends MessagePreview {
  color: ColorName;
  state?: MessageState;
}

function PreviewLine({ text, icon, color, state }: PreviewLineProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-1 flex-row items-center gap-1`}>
      {state && <MessageStateMark state={state} color={color} />}
      {icon && <Icon icon={icon} size={15} color={color} />}
      <Text color={color} numberOfLines={1} maxScale={1.5} style={tw`shrink`}>
        {text}
      </Text>
    </View>
  );
}

/** The second line of a row in the chat list: who is typing, the member's draft, or the last message. */
export function ConversationPreview({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const typistName = useTypistName(conversation.id);
  const [draft] = useMessageDraft(conversation.id);
  const message: RoomMessage | null = useQueuedMessages(conversation.id).at(-1) ?? conversation.lastMessage;
  const isUnread = conversation.unreadCount > 0;

  if (typistName !== undefined)
    return <PreviewLine color="primary" text={formatTyping(conversation, typistName)} />;
  if (draft.trim() !== '' && !isUnread) {
    return (
      <PreviewLine
        color="primary"
        text={t('chat.list.draftPreview', { preview: createTextPreview(draft) })}
      />
    );
  }
  if (!message) return <PreviewLine color="textSecondary" text={getConversationSubtitle(conversation)} />;
  if (message.outboxItem?.errorCode)
    return <PreviewLine color="danger" icon={CircleAlert} text={t('chat.message.notSent')} />;

  const isOwn = message.sender.id === account.id;
  return (
    <PreviewLine
      {...getMessagePreview(message, { isOwn, isGroup: conversation.type === 'group' })}
      color={isUnread ? 'text' : 'textSecondary'}
      state={getShownState(message, conversation, account.id)}
    />
  );
}
