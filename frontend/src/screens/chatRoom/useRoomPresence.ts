import { useIsFocused } from '@react-navigation/native';
import type { Conversation } from '@saanjh/contracts/chat/conversations';
import { useEffect } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { runWithRetries } from '../../services/api/retries';
import { markConversationRead } from '../../services/chat/conversationActions';
import type { Timeline } from '../../services/chat/timeline';
import { stopVoiceNote } from '../../services/chat/voicePlayback';
import { finishRecording } from '../../services/chat/voiceRecording';
import { dismissConversationNotifications } from '../../services/push/pushNotifications';
import { useDeviceStatus, useIsOnline } from '../../store/deviceStatus';
import { setVisibleConversation } from '../../store/visibleConversation';

/** While the room is on screen, marks its messages read and suppresses its notifications. */
export function useRoomPresence(
  conversationId: string,
  conversation: Conversation | undefined,
  timeline: Timeline | undefined,
): void {
  const account = useAccount();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isVisible = useDeviceStatus((status) => status.lifecycleState === 'active') && isFocused;
  const lastSequenceNumber = timeline?.syncedSequenceNumber ?? 0;
  const isLastMessageIncoming = timeline?.messages.at(-1)?.sender.id !== account.id;
  const hasUnread =
    conversation !== undefined &&
    lastSequenceNumber > conversation.readSequenceNumber &&
    (isLastMessageIncoming || conversation.unreadCount > 0);

  useEffect(() => {
    if (!isVisible) return;
    setVisibleConversation(conversationId);
    dismissConversationNotifications(conversationId);
    return () => {
      setVisibleConversation(null);
      stopVoiceNote();
      // A call or another screen interrupted the room.
      finishRecording('keep');
    };
  }, [conversationId, isVisible]);

  useEffect(() => {
    if (!isVisible || !isOnline || !hasUnread) return;
    return runWithRetries(() => markConversationRead(conversationId, lastSequenceNumber));
  }, [conversationId, isVisible, isOnline, hasUnread, lastSequenceNumber]);
}
