import type { Message, MessageChanges, MessagePage } from '@saanjh/contracts/chat/messages';

/** The phone's copy of the newest part of a conversation. */
export interface Timeline {
  /** In ascending order of `sequenceNumber`. */
  messages: Message[];
  hasOlderMessages: boolean;
  /** No message up to this number is missing. A resync asks for those after it. */
  syncedSequenceNumber: number;
  revision: number;
  loadedAtMs: number;
}

/** Where both lists hold a message, the copy in `preferredMessages` is kept. */
function mergeMessages(messages: Message[], preferredMessages: Message[]): Message[] {
  const messagesById = new Map([...messages, ...preferredMessages].map((message) => [message.id, message]));
  return [...messagesById.values()].sort((first, second) => first.sequenceNumber - second.sequenceNumber);
}

function getLastSequenceNumber(messages: Message[]): number {
  return messages.at(-1)?.sequenceNumber ?? 0;
}

export function createTimeline({ items, nextCursor, revision }: MessagePage, loadedAtMs: number): Timeline {
  return {
    messages: items,
    hasOlderMessages: nextCursor !== null,
    syncedSequenceNumber: getLastSequenceNumber(items),
    revision,
    loadedAtMs,
  };
}

/** The fallback for a timeline that cannot be loaded. It is rendered, and never cached. */
export function createPlaceholderTimeline(lastMessage: Message | null): Timeline {
  const messages = lastMessage ? [lastMessage] : [];
  return {
    messages,
    hasOlderMessages: getLastSequenceNumber(messages) > 1,
    syncedSequenceNumber: 0,
    revision: 0,
    loadedAtMs: 0,
  };
}

/** Adds a message from an event or a send response. Either can repeat a message or arrive out of order. */
export function addLiveMessage(timeline: Timeline, message: Message): Timeline {
  // An older message is either stored already or belongs to a page that is not loaded.
  if (message.sequenceNumber <= timeline.syncedSequenceNumber) return timeline;

  const isNext = message.sequenceNumber === timeline.syncedSequenceNumber + 1;
  return {
    ...timeline,
    messages: mergeMessages([message], timeline.messages),
    syncedSequenceNumber: isNext ? message.sequenceNumber : timeline.syncedSequenceNumber,
  };
}

export function hasGap({ messages, syncedSequenceNumber }: Timeline): boolean {
  return getLastSequenceNumber(messages) > syncedSequenceNumber;
}

export function applyResync(timeline: Timeline, newMessages: Message[], changes: MessageChanges): Timeline {
  const changesById = new Map(changes.items.map((message) => [message.id, message]));
  return {
    ...timeline,
    messages: mergeMessages(timeline.messages, newMessages).map(
      (message) => changesById.get(message.id) ?? message,
    ),
    syncedSequenceNumber: Math.max(timeline.syncedSequenceNumber, getLastSequenceNumber(newMessages)),
    revision: changes.revision,
  };
}

/** Ignores a page that no longer adjoins the timeline, which a resync may have replaced meanwhile. */
export function addOlderPage(timeline: Timeline, page: MessagePage, cursor: number): Timeline {
  if (timeline.messages[0]?.sequenceNumber !== cursor) return timeline;
  return {
    ...timeline,
    messages: [...page.items, ...timeline.messages],
    hasOlderMessages: page.nextCursor !== null,
  };
}

export function trimTimeline(timeline: Timeline, maxMessageCount: number): Timeline {
  if (timeline.messages.length <= maxMessageCount) return timeline;
  return { ...timeline, messages: timeline.messages.slice(-maxMessageCount), hasOlderMessages: true };
}
