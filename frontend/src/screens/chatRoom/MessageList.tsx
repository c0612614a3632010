import type { Conversation } from '@saanjh/contracts/chat/conversations';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo, useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { IconButton } from '../../components/controls/IconButton';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { EmptyState } from '../../components/states/EmptyState';
import { useAccount } from '../../hooks/useAccount';
import { useQueuedMessages } from '../../services/chat/messageOutbox';
import { createRoomRows, type RoomRow } from '../../services/chat/roomRows';
import type { Timeline } from '../../services/chat/timeline';
import { loadOlderMessages } from '../../services/chat/timelineQueries';
import { reportUnexpectedError } from '../../services/errorReports';
import { useTheme } from '../../theme/ThemeProvider';
import { HeadingRow } from './HeadingRow';
import { MessageRow } from './MessageRow';
import { OlderPageStatus } from './OlderPageStatus';
import { useBottomAnchor } from './useBottomAnchor';

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};
/** With more unread messages than about one screen holds, the room opens at the first of them. */
const MAX_UNREAD_COUNT_ON_SCREEN = 8;

interface MessageListProps {
  conversation: Conversation;
  timeline: Timeline;
}

// Every message and receipt creates all rows anew, so they are compared by their fields.
const Row = memo(
  function Row({ row }: { row: RoomRow }): ReactNode {
    return row.type === 'message' ? <MessageRow row={row} /> : <HeadingRow row={row} />;
  },
  (previousProps, nextProps) => shallow(previousProps.row, nextProps.row),
);

function renderRow({ item }: ListRenderItemInfo<RoomRow>): ReactElement {
  return <Row row={item} />;
}

export function MessageList({ conversation, timeline }: MessageListProps): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { id: userId } = useAccount();
  const listRef = useRef<FlashListRef<RoomRow>>(null);
  const { isScrolledUp, handleScroll, handleLayout } = useBottomAnchor(listRef);
  const [initialUnreadCount] = useState(conversation.unreadCount);
  const [readSequenceNumber] = useState(initialUnreadCount > 0 ? conversation.readSequenceNumber : Infinity);
  const queuedMessages = useQueuedMessages(conversation.id);
  const olderPageMutation = useMutation({
    mutationFn: () => loadOlderMessages(conversation.id),
    onError: reportUnexpectedError,
  });

  const rows = useMemo(
    () => createRoomRows({ conversation, timeline, queuedMessages, userId, readSequenceNumber }),
    [conversation, timeline, queuedMessages, userId, readSequenceNumber],
  );
  const [unreadRowIndex] = useState(() => rows.findIndex((row) => row.type === 'unread'));

  const lastQueuedId = queuedMessages.at(-1)?.id;
  useEffect(() => {
    if (lastQueuedId) listRef.current?.scrollToEnd({ animated: false });
  }, [lastQueuedId]);

  function requestOlderPage(): void {
    if (timeline.hasOlderMessages && !olderPageMutation.isPending) olderPageMutation.mutate();
  }

  if (rows.length === 0) {
    return (
      <ScrollContent>
        {!conversation.isBlocked && (
          <EmptyState
            icon={MessageCircle}
            title={t('chat.room.emptyTitle')}
            message={t('chat.room.emptyMessage')}
          />
        )}
      </ScrollContent>
    );
  }
  return (
    <View onLayout={handleLayout} style={tw`flex-1`}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => (row.type === 'message' ? row.message.kind : row.type)}
        renderItem={renderRow}
        initialScrollIndex={
          initialUnreadCount > MAX_UNREAD_COUNT_ON_SCREEN && unreadRowIndex >= 0 ? unreadRowIndex : undefined
        }
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={requestOlderPage}
        onStartReachedThreshold={1}
        onScroll={handleScroll}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          timeline.hasOlderMessages ? (
            <OlderPageStatus hasFailed={olderPageMutation.isError} onRetry={requestOlderPage} />
          ) : null
        }
      />
      {isScrolledUp && (
        <IconButton
          icon={ChevronsDown}
          label={t('chat.room.scrollToLatest')}
          onPress={() => listRef.current?.scrollToEnd({ animated: true })}
          style={tw`absolute bottom-2 end-4`}
        />
      )}
    </View>
  );
}
