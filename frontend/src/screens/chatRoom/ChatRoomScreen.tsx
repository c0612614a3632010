import Ban from 'lucide-react-native/icons/ban';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { ErrorState } from '../../components/states/ErrorState';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { QueryFallback } from '../../components/states/QueryFallback';
import { IconText } from '../../components/text/IconText';
import type { ScreenProps } from '../../navigation/routes';
import { getErrorCode } from '../../services/api/requestError';
import { evictConversation } from '../../services/chat/conversationActions';
import { useConversationQuery } from '../../services/chat/conversationQueries';
import { useQueuedMessages } from '../../services/chat/messageOutbox';
import { createPlaceholderTimeline } from '../../services/chat/timeline';
import { trimUnusedTimeline, useTimelineQuery } from '../../services/chat/timelineQueries';
import { useIsOnline } from '../../store/deviceStatus';
import { useTheme } from '../../theme/ThemeProvider';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { RoomHeader } from './RoomHeader';
import { RoomSkeleton } from './RoomSkeleton';
import { useRoomPresence } from './useRoomPresence';
import { ViewOnceProvider } from './ViewOnceProvider';

function ChatRoom({ conversationId }: { conversationId: string }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const conversationQuery = useConversationQuery(conversationId);
  const timelineQuery = useTimelineQuery(conversationId);
  const isUnavailable = getErrorCode(conversationQuery.error) === 'not_found';
  const conversation = isUnavailable ? undefined : conversationQuery.data;
  const isOnline = useIsOnline();
  const hasQueuedMessages = useQueuedMessages(conversationId).length > 0;
  useRoomPresence(conversationId, conversation, timelineQuery.data);

  useEffect(
    () => () => (isUnavailable ? evictConversation(conversationId) : trimUnusedTimeline(conversationId)),
    [conversationId, isUnavailable],
  );

  function renderContent(): ReactNode {
    if (isUnavailable) {
      return (
        <ErrorState
          icon={MessageCircleOff}
          title={t('chat.room.unavailableTitle')}
          message={t('chat.room.unavailableMessage')}
        />
      );
    }
    if (conversation && timelineQuery.data)
      return <MessageList conversation={conversation} timeline={timelineQuery.data} />;
    if (conversation && (hasQueuedMessages || !isOnline)) {
      return (
        <MessageList
          key="placeholder"
          conversation={conversation}
          timeline={createPlaceholderTimeline(conversation.lastMessage)}
        />
      );
    }
    return (
      <QueryFallback query={conversation ? timelineQuery : conversationQuery} skeleton={<RoomSkeleton />} />
    );
  }

  return (
    <Screen>
      <RoomHeader conversation={conversation} />
      <OfflineNotice message={t('chat.room.offline')} />
      <View style={tw`flex-1 overflow-hidden`}>
        <ViewOnceProvider>{renderContent()}</ViewOnceProvider>
      </View>
      {conversation?.isBlocked && (
        <IconText icon={Ban} style={tw`justify-center p-4`}>
          {t('chat.room.blocked')}
        </IconText>
      )}
      {conversation && !conversation.isBlocked && <MessageComposer conversation={conversation} />}
    </Screen>
  );
}

export function ChatRoomScreen({ route }: ScreenProps<'ChatRoom'>): ReactNode {
  const { conversationId } = route.params;
  // Keyed, because a tap on a notification changes the parameters of a room that is already open.
  return <ChatRoom key={conversationId} conversationId={conversationId} />;
}
