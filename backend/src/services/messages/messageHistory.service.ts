import type { Message, MessageChanges, MessagePage, MessageQuery } from '@saanjh/contracts/chat/messages';
import { MAX_PAGE_SIZE } from '@saanjh/contracts/common';
import type { Context } from '../../context';
import { NotFoundError } from '../../errors';
import {
  getPermissions,
  requireMembership,
  type MemberKey,
  type Membership,
} from '../conversations/membership.service';
import * as messageRepository from './message.repository';
import { createMessageResponses } from './messageResponses';

/** A member must not escape a group's moderators by blocking them. */
function createViewer(membership: Membership): MemberKey & messageRepository.Viewer {
  return { ...membership, includeBlocked: getPermissions(membership).canModerate };
}

/** Messages that `viewerId` may not read are absent from the result. */
export async function getMessagesById(
  context: Context,
  viewerId: string,
  messageIds: string[],
): Promise<Map<string, Message>> {
  if (messageIds.length === 0) return new Map();
  const rows = await messageRepository.listMessagesById(
    context.db,
    { userId: viewerId, includeBlocked: false },
    messageIds,
  );
  const messages = await createMessageResponses(context, rows);
  return new Map(messages.map((message) => [message.id, message]));
}

export async function getMessage(context: Context, viewerId: string, messageId: string): Promise<Message> {
  const message = (await getMessagesById(context, viewerId, [messageId])).get(messageId);
  if (!message) throw new NotFoundError('message', messageId);
  return message;
}

/** The row of a message that `userId` may delete or report: one that they can read or, as a moderator, see withheld. */
export async function getListedMessageRow(
  context: Context,
  userId: string,
  messageId: string,
): Promise<{ row: messageRepository.MessageRow; canModerate: boolean }> {
  const [row] = await messageRepository.listMessagesById(context.db, { userId, includeBlocked: true }, [
    messageId,
  ]);
  if (!row) throw new NotFoundError('message', messageId);
  const { canModerate } = getPermissions(
    await requireMembership(context.db, { conversationId: row.conversationId, userId }),
  );
  if (row.isWithheld && !canModerate) throw new NotFoundError('message', messageId);
  return { row, canModerate };
}

export async function listMessages(
  context: Context,
  key: MemberKey,
  { after, cursor, limit }: MessageQuery,
): Promise<MessagePage> {
  const membership = await requireMembership(context.db, key);
  const { historyStartSequenceNumber: historyStart, lastSequenceNumber, revision } = membership;
  const historyEnd = lastSequenceNumber + 1;
  const range: messageRepository.SequenceRange =
    after === undefined
      ? { order: 'desc', after: historyStart, before: cursor ?? historyEnd }
      : { order: 'asc', after: Math.max(historyStart, cursor ?? after), before: historyEnd };
  const rows = await messageRepository.listMessagesInRange(
    context.db,
    createViewer(membership),
    range,
    limit + 1,
  );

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
  const membership = await requireMembership(context.db, key);
  const { revision, resetRevision } = membership;
  const rows = await messageRepository.listChangedMessages(context.db, createViewer(membership), {
    afterRevision,
    limit: MAX_PAGE_SIZE + 1,
  });
  const isComplete = afterRevision >= resetRevision && rows.length <= MAX_PAGE_SIZE;
  return { items: isComplete ? await createMessageResponses(context, rows) : [], revision, isComplete };
}
