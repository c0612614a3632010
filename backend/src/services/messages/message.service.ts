import type { Message, NewInstantMessage } from '@saanjh/contracts/chat/messages';
import type { Context } from '../../context';
import { isUniqueViolation } from '../../db/databaseErrors';
import type { Database } from '../../db/schema';
import { ForbiddenError, IdConflictError } from '../../errors';
import { sendToUsers } from '../../realtime/userEvents';
import {
  publishConversationChange,
  requireMembership,
  type MemberKey,
} from '../conversations/membership.service';
import { attachMedia, prepareMedia } from '../media/media.service';
import { sendPush } from '../push/notification.service';
import { createUserSummary } from '../users/userSummaries';
import * as messageRepository from './message.repository';
import { appendMessage, type AppendedMessage, type NewMessageRow } from './messageAppend.repository';
import { getMessage } from './messageHistory.service';
import { createMessageResponse, getMessageMedia } from './messageResponses';
import { grantViews } from './viewOnce.service';

export type StoredMessage = NewMessageRow & AppendedMessage;

export interface DueLetter extends Pick<NewMessageRow, 'id' | 'conversationId' | 'senderId' | 'body'> {
  writtenAt: Date;
}

function createMessageRow(
  { conversationId, userId }: MemberKey,
  input: NewInstantMessage,
  createdAt: Date,
): NewMessageRow {
  return {
    id: input.id,
    conversationId,
    senderId: userId,
    kind: input.kind,
    body: input.kind === 'voice' ? null : (input.body ?? null),
    mediaKey: input.kind === 'text' ? null : input.mediaKey,
    waveform: input.kind === 'voice' ? input.waveform : null,
    viewOnceState: input.kind === 'image' && input.viewOnce ? 'unopened' : null,
    writtenAt: null,
    createdAt,
  };
}

async function storeMessage(context: Context, row: NewMessageRow): Promise<AppendedMessage | undefined> {
  const { id, senderId, mediaKey } = row;
  if (mediaKey === null) return appendMessage(context.db, row);

  // A retry can arrive after the message's file was deleted, when prepareMedia would reject its key.
  if (await messageRepository.findMessage(context.db, id)) return undefined;
  await prepareMedia(context, senderId, row.kind === 'voice' ? 'voice' : 'photo', [mediaKey]);
  return context.db.transaction().execute(async (transaction) => {
    const appended = await appendMessage(transaction, row);
    if (!appended) return undefined;
    const isViewOnce = row.viewOnceState !== null;
    await attachMedia(transaction, {
      userId: senderId,
      recordId: id,
      attachments: [{ key: mediaKey }],
      isPrivate: isViewOnce,
    });
    if (isViewOnce)
      await grantViews(
        transaction,
        row,
        appended.recipients.map((recipient) => recipient.userId),
      );
    return appended;
  });
}

/** Returns the message that an earlier attempt stored, or throws the reason why `messageId` was refused. */
async function resolveUnstoredMessage(context: Context, key: MemberKey, messageId: string): Promise<Message> {
  await requireMembership(context.db, key);
  const existing = await messageRepository.findMessage(context.db, messageId);
  if (!existing)
    throw new ForbiddenError(`a block exists in conversation ${key.conversationId}`, 'user_blocked');
  if (existing.senderId !== key.userId || existing.conversationId !== key.conversationId) {
    throw new IdConflictError(messageId);
  }
  // The process that stored the message may have stopped before it published the event.
  await publishConversationChange(context, key.conversationId);
  return getMessage(context, key.userId, messageId);
}

/** Sends the event and the push of a message. Call it after the transaction has committed. */
export async function publishMessage(context: Context, stored: StoredMessage): Promise<Message> {
  const { senderId, recipients } = stored;
  const row = { ...stored, deletedBy: null, state: 'sent' } as const;
  const message = createMessageResponse(
    row,
    createUserSummary(context, stored.sender),
    await getMessageMedia(context, [row]),
  );

  const memberIds = new Set([senderId, ...recipients.map((recipient) => recipient.userId)]);
  sendToUsers(context.eventBus, [...memberIds], { type: 'message.new', message });

  const unmutedIds = recipients
    .filter((recipient) => !recipient.isMuted)
    .map((recipient) => recipient.userId);
  sendPush(context, unmutedIds, {
    kind: message.kind === 'letter' ? 'letter' : 'message',
    targetId: message.conversationId,
    sourceName: stored.groupName ?? message.sender.displayName,
  });
  // The sender retries until it has a response, so a crash before this point cannot lose the event.
  await context.eventBus.waitUntilPublished();
  return message;
}

/** Idempotent on `input.id`. Throws 404 for a non-member, and 403 `user_blocked` in a direct chat with a block. */
export async function sendMessage(
  context: Context,
  key: MemberKey,
  input: NewInstantMessage,
): Promise<Message> {
  const row = createMessageRow(key, input, context.clock.getCurrentTime());
  const appended = await storeMessage(context, row).catch((error: unknown) => {
    if (isUniqueViolation(error)) return undefined;
    throw error;
  });
  return appended
    ? publishMessage(context, { ...row, ...appended })
    : resolveUnstoredMessage(context, key, input.id);
}

/** Turns a letter into a message, for `publishMessage`. Returns undefined when a block forbids it. */
export async function storeLetterMessage(
  transaction: Database,
  letter: DueLetter,
  now: Date,
): Promise<StoredMessage | undefined> {
  const row: NewMessageRow = {
    ...letter,
    kind: 'letter',
    mediaKey: null,
    waveform: null,
    viewOnceState: null,
    createdAt: now,
  };
  const appended = await appendMessage(transaction, row);
  return appended && { ...row, ...appended };
}

export async function findConversationIdOfMessage(
  db: Database,
  messageId: string,
): Promise<string | undefined> {
  return (await messageRepository.findMessage(db, messageId))?.conversationId;
}
