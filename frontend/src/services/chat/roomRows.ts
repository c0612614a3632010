import type { Conversation } from '@saanjh/contracts/chat/conversations';
import { getMessageState, type Message, type MessageState } from '@saanjh/contracts/chat/messages';
import type { RoomMessage } from './messageOutbox';
import type { Timeline } from './timeline';

export interface MessageRowData {
  type: 'message';
  key: string;
  message: RoomMessage;
  isOwn: boolean;
  canDelete: boolean;
  state: MessageState | undefined;
  /** In a group, the sender's avatar stands beside the last of their consecutive messages. */
  avatar: 'none' | 'spacer' | 'shown';
}

/** Headings are rows of their own, so that loading older messages never changes the height of a row on screen. */
export type RoomRow =
  | MessageRowData
  | { type: 'day'; key: string; createdAt: string }
  | { type: 'sender'; key: string; displayName: string }
  | { type: 'unread'; key: string };

interface RoomContent {
  conversation: Conversation;
  timeline: Timeline;
  queuedMessages: RoomMessage[];
  userId: string;
  /** The "New messages" heading goes before the first incoming message after this one. */
  readSequenceNumber: number;
}

/** The mark on a message, which only its sender sees. A letter to oneself has none. */
export function getShownState(
  message: Message,
  { peer, receipts }: Conversation,
  userId: string,
): MessageState | undefined {
  if (message.sender.id !== userId || message.deletedBy) return undefined;
  if (message.state === 'queued') return 'queued';
  return peer?.id === userId ? undefined : getMessageState(message.sequenceNumber, receipts);
}

function isSameDay(first: Message, second: Message): boolean {
  return new Date(first.createdAt).toDateString() === new Date(second.createdAt).toDateString();
}

function isSameRun(message: Message, adjacentMessage: Message | undefined): boolean {
  return adjacentMessage?.sender.id === message.sender.id && isSameDay(message, adjacentMessage);
}

export function createRoomRows({
  conversation,
  timeline,
  queuedMessages,
  userId,
  readSequenceNumber,
}: RoomContent): RoomRow[] {
  // A message's event can arrive before its request is answered, while it is still in the outbox.
  const storedIds = new Set(timeline.messages.map((message) => message.id));
  const messages = [...timeline.messages, ...queuedMessages.filter((message) => !storedIds.has(message.id))];
  const firstUnreadMessage = messages.find(
    ({ sequenceNumber, sender }) => sequenceNumber > readSequenceNumber && sender.id !== userId,
  );

  return messages.flatMap((message, index) => {
    const { id, sender, createdAt } = message;
    const previous = messages[index - 1];
    const isOwn = sender.id === userId;
    const hasSenderLabel = conversation.type === 'group' && !isOwn;
    const canHaveHeadings = previous !== undefined || !timeline.hasOlderMessages;
    const avatar = isSameRun(message, messages[index + 1]) ? 'spacer' : 'shown';

    const rows: RoomRow[] = [];
    if (canHaveHeadings && !(previous && isSameDay(previous, message)))
      rows.push({ type: 'day', key: `day/${id}`, createdAt });
    if (message === firstUnreadMessage) rows.push({ type: 'unread', key: 'unread' });
    if (canHaveHeadings && hasSenderLabel && !isSameRun(message, previous)) {
      rows.push({ type: 'sender', key: `sender/${id}`, displayName: sender.displayName });
    }
    const state = getShownState(message, conversation, userId);
    return [
      ...rows,
      {
        type: 'message',
        key: id,
        message,
        isOwn,
        canDelete: isOwn || conversation.canModerate,
        state,
        avatar: hasSenderLabel ? avatar : 'none',
      },
    ];
  });
}
