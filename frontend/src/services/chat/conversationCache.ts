import type { Conversation } from '@saanjh/contracts/chat/conversations';
import type { Message, ReceiptPositions } from '@saanjh/contracts/chat/messages';
import { prependCachedItem, updateCachedItems, updateCachedQueries } from '../api/cacheUpdates';
import { queryClient } from '../api/queryClient';
import { CHAT_KEYS } from './chatKeys';
import { findListedConversation } from './conversationQueries';
import { refreshQueries } from './refreshQueries';
import { addToTimeline } from './timelineQueries';

/** Changes a conversation in its own query and in every list. `getChanges` must be idempotent. */
export function updateConversation(
  id: string,
  getChanges: (conversation: Conversation) => Partial<Conversation>,
): void {
  const update = (item: Conversation): Conversation =>
    item.id === id ? { ...item, ...getChanges(item) } : item;
  updateCachedQueries(CHAT_KEYS.conversation(id), update);
  updateCachedItems<Conversation>(CHAT_KEYS.lists, (items) => items.map(update));
}

function moveToTopOfList(id: string): void {
  const conversation = findListedConversation(id);
  const isListCurrent = queryClient.isFetching({ queryKey: CHAT_KEYS.lists }) === 0;
  if (conversation && isListCurrent) prependCachedItem(CHAT_KEYS.list(''), conversation);
  else refreshQueries(CHAT_KEYS.lists);
}

/** Puts a message that was just sent or received into its timeline and the chat list. */
export function cacheMessage(message: Message, { isUnread }: { isUnread: boolean }): void {
  const { conversationId, sequenceNumber } = message;
  const wasUnread = Boolean(findListedConversation(conversationId)?.unreadCount);

  addToTimeline(message);
  updateConversation(conversationId, ({ lastMessage, unreadCount }) => {
    const isNewest = sequenceNumber > (lastMessage?.sequenceNumber ?? 0);
    return isNewest ? { lastMessage: message, unreadCount: isUnread ? unreadCount + 1 : unreadCount } : {};
  });
  moveToTopOfList(conversationId);
  if (isUnread && !wasUnread) refreshQueries(CHAT_KEYS.unread);
}

export function cacheReceipts(conversationId: string, newReceipts: ReceiptPositions): void {
  updateConversation(conversationId, ({ receipts }) => ({
    receipts: {
      deliveredSequenceNumber: Math.max(
        receipts.deliveredSequenceNumber,
        newReceipts.deliveredSequenceNumber,
      ),
      openedSequenceNumber: Math.max(receipts.openedSequenceNumber, newReceipts.openedSequenceNumber),
    },
  }));
}

export function cacheReadPosition(conversationId: string, sequenceNumber: number): void {
  if (findListedConversation(conversationId)?.unreadCount !== 0) refreshQueries(CHAT_KEYS.unread);
  updateConversation(conversationId, ({ lastMessage, readSequenceNumber, unreadCount }) => ({
    readSequenceNumber: Math.max(readSequenceNumber, sequenceNumber),
    unreadCount: sequenceNumber >= (lastMessage?.sequenceNumber ?? 0) ? 0 : unreadCount,
  }));
}
