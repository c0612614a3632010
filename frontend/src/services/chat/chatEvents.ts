import type { Message } from '@saanjh/contracts/chat/messages';
import type { Unsubscribe } from '../../platform/device';
import { isConversationVisible } from '../../store/visibleConversation';
import { reportUnexpectedError } from '../errorReports';
import { subscribeToServerEvent } from '../realtime/serverEvents';
import { sendClientEvent } from '../realtime/socketConnection';
import { combineSubscriptions } from '../subscriptions';
import { CHAT_KEYS } from './chatKeys';
import { refreshConversation } from './conversationActions';
import { cacheMessage, cacheReadPosition, cacheReceipts } from './conversationCache';
import { fetchConversations } from './conversationQueries';
import { refreshQueries } from './refreshQueries';
import { fetchTimeline, getTimeline } from './timelineQueries';
import { clearTypist, showTypist } from './typing';

function acknowledgeDelivery(conversationId: string, sequenceNumber: number): void {
  sendClientEvent({ type: 'message.delivered', conversationId, sequenceNumber });
}

/** Stores what arrived while the socket was down, so that it can be read offline, and then acknowledges it. */
async function downloadMissedMessages(): Promise<void> {
  const conversations = await fetchConversations();
  for (const { id, lastMessage, deliveredSequenceNumber } of conversations) {
    const sequenceNumber = lastMessage?.sequenceNumber ?? 0;
    if (sequenceNumber > (getTimeline(id)?.syncedSequenceNumber ?? 0)) await fetchTimeline(id);
    if (sequenceNumber > deliveredSequenceNumber) acknowledgeDelivery(id, sequenceNumber);
  }
}

function resyncChats(): void {
  refreshQueries(CHAT_KEYS.all);
  downloadMissedMessages().catch(reportUnexpectedError);
}

function receiveMessage(userId: string, message: Message): void {
  const { conversationId, sequenceNumber } = message;
  const isIncoming = message.sender.id !== userId;
  cacheMessage(message, { isUnread: isIncoming && !isConversationVisible(conversationId) });
  if (isIncoming) {
    clearTypist(conversationId);
    acknowledgeDelivery(conversationId, sequenceNumber);
  } else if (message.kind === 'letter') {
    // The letter is no longer scheduled, and it is unread if the member wrote it to themselves.
    refreshQueries(CHAT_KEYS.letters, CHAT_KEYS.lists, CHAT_KEYS.unread);
  }
}

/** Keeps the cached chats, letters and communities current while the member is signed in. */
export function startChatSync(userId: string): Unsubscribe {
  return combineSubscriptions([
    subscribeToServerEvent('ready', resyncChats),
    subscribeToServerEvent('message.new', ({ message }) => receiveMessage(userId, message)),
    subscribeToServerEvent('message.state', (event) => cacheReceipts(event.conversationId, event.receipts)),
    subscribeToServerEvent('typing', showTypist),
    subscribeToServerEvent('conversation.read', (event) =>
      cacheReadPosition(event.conversationId, event.sequenceNumber),
    ),
    subscribeToServerEvent('conversation.changed', ({ conversationId }) => {
      refreshConversation(conversationId);
      refreshQueries(CHAT_KEYS.letters);
    }),
    subscribeToServerEvent('community.changed', () => refreshQueries(CHAT_KEYS.communities)),
  ]);
}
