import { useNavigation } from '@react-navigation/native';
import type { Conversation } from '@saanjh/contracts/chat/conversations';
import dayjs from 'dayjs';
import BellOff from 'lucide-react-native/icons/bell-off';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/artwork/Icon';
import { ConversationAvatar } from '../../components/chat/ConversationAvatar';
import { getConversationTitle } from '../../components/chat/conversationText';
import { Touchable } from '../../components/controls/Touchable';
import { CountBadge } from '../../components/text/CountBadge';
import { Text } from '../../components/text/Text';
import { formatRelativeDay, formatTime } from '../../i18n/dates';
import { useTimeValue } from '../../store/currentTime';
import { useTheme } from '../../theme/ThemeProvider';
import { ConversationPreview } from './ConversationPreview';

function LastMessageTime({ createdAt, isUnread }: { createdAt: string; isUnread: boolean }): ReactNode {
  const isToday = useTimeValue((now) => dayjs(now).isSame(createdAt, 'day'));
  return (
    <Text variant="caption" color={isUnread ? 'primary' : 'textSecondary'} maxScale={1.3}>
      {isToday ? formatTime(createdAt) : formatRelativeDay(createdAt, 'short')}
    </Text>
  );
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
}: {
  conversation: Conversation;
}): ReactNode {
  const { tw, isLargeText } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, lastMessage, unreadCount, isMuted } = conversation;
  const title = getConversationTitle(conversation);

  return (
    <Touchable
      aria-label={
        unreadCount > 0 ? t('common.unreadCount', { label: title, amount: unreadCount }) : undefined
      }
      onPress={() => navigation.navigate('ChatRoom', { conversationId: id })}
      style={tw`flex-row items-center gap-3 py-2.5`}
    >
      <ConversationAvatar conversation={conversation} size={52} />
      <View style={tw`flex-1 gap-0.5`}>
        <View style={tw`flex-row items-center justify-between gap-2`}>
          <Text variant="section" numberOfLines={isLargeText ? 2 : 1} maxScale={1.4} style={tw`flex-1`}>
            {title}
          </Text>
          {lastMessage && (
            <LastMessageTime createdAt={lastMessage.createdAt} isUnread={unreadCount > 0 && !isMuted} />
          )}
        </View>
        <View style={tw`flex-row items-center gap-2`}>
          <ConversationPreview conversation={conversation} />
          {isMuted && <Icon icon={BellOff} size={15} color="textSecondary" />}
          <CountBadge count={unreadCount} style={isMuted && tw`bg-textSecondary`} />
        </View>
      </View>
    </Touchable>
  );
});
