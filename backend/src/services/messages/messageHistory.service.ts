import type { Message, MessageChanges, MessagePage, MessageQuery } from '@saanjh/contracts/chat/messages';
import { MAX_PAGE_SIZE } from '@saanjh/contracts/common';
import type { Context } from '../../context';
import { NotFoundError } from '../../errors';
import { requireMembership, type MemberKey } from '../conversations/membership.service';
import * as messageRepository from './message.repository';
import { createMessageResponses } from './messageResponses';

/** Messages that `viewerId` may not read are absent from the result. */
export async function getMessagesById(
  context: Context,
  viewerId: string,
  messageIds: string[],
): Promise<Map<string, Message>> {
  if (messageIds.length === 0) return new Map();
  const rows = await messageRepository.listMessagesById(context.db, viewerId, messageIds);
  const messages = await createMessageResponses(context, rows);
  return new Map(messages.map((message) => [message.id, message]));
}

export async function getMessage(context: Context, viewerId: string, messageId: string): Promise<Message> {
  const message = (await getMessagesById(context, viewerId, [messageId])).get(messageId);
  if (!message) throw new NotFoundError('message', messageId);
  return message;
}

export async function listMessages(
  context: Context,
  key: MemberKey,
  { after, cursor, limit }: MessageQuery,
): Promise<MessagePage> {
  const {
    historyStartSequenceNumber: historyStart,
    lastSequenceNumber,
    revision,
  } = await requireMembership(context.db, key);
  const historyEnd = lastSequenceNumber + 1;
  const range: messageRepository.SequenceRange =
    after === undefined
      ? { order: 'desc', after: historyStart, before: cursor ?? historyEnd }
      : { order: 'asc', after: Math.max(historyStart, cursor ?? after), before: historyEnd };
  const rows = await messageRepository.listMessagesInRange(context.db, key, range, limit + 1);

  const pageRows = rows.slice(0, limit);
  return {
    items: await createMessageResponses(context, range.order === 'asc' ? pageRows : pageRows.toReversed()),
    nextCursor: rows.length > limit ? String(pageRows.at(-1)?.sequenceNumber) : null,
    revision,
  };
}

/** When `isComplete` is false, the client must discard its copy of the conversation's messages. */
export async function listMessageChanges(
  context: Context,
  key: MemberKey,
  afterRevision: number,
): Promise<MessageChanges> {
  const { revision, resetRevision } = await requireMembership(context.db, key);
  const rows = await messageRepository.listChangedMessages(context.db, key, {
    afterRevision,
    limit: MAX_PAGE_SIZE + 1,
  });
  const isComplete = afterRevision >= resetRevision && rows.length <= MAX_PAGE_SIZE;
  return { items: isComplete ? await createMessageResponses(context, rows) : [], revision, isComplete };
}
