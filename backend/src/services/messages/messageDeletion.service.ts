import type { DeletedBy } from '@saanjh/contracts/chat/messages';
import type { Context } from '../../context';
import type { Database } from '../../db/schema';
import { ForbiddenError } from '../../errors';
import { publishConversationChange } from '../conversations/membership.service';
import { releaseMedia } from '../media/mediaPurge.service';
import * as messageRepository from './message.repository';
import { getListedMessageRow } from './messageHistory.service';

/** Erases the content and keeps the row, so that every phone learns of it and a late retry cannot restore it. */
export async function eraseMessage(context: Context, messageId: string, deletedBy: DeletedBy): Promise<void> {
  const message = await messageRepository.findMessage(context.db, messageId);
  if (!message || message.deletedBy) return;
  await context.db.transaction().execute(async (transaction) => {
    await messageRepository.reviseMessage(transaction, message, {
      deletedBy,
      body: null,
      mediaKey: null,
      waveform: null,
      viewOnceState: null,
    });
    if (message.mediaKey) await releaseMedia(transaction, [message.mediaKey], context.clock.getCurrentTime());
  });
  await publishConversationChange(context, message.conversationId);
}

/** Deletes a message for everyone, as its sender or as a moderator of its group. */
export async function deleteMessage(context: Context, userId: string, messageId: string): Promise<void> {
  const { row, canModerate } = await getListedMessageRow(context, userId, messageId);
  if (row.senderId === userId) return eraseMessage(context, messageId, 'sender');
  if (!canModerate)
    throw new ForbiddenError(`only its sender or a moderator can delete message ${messageId}`);
  return eraseMessage(context, messageId, 'moderator');
}

/** Deletes the rows that match `filter`, and schedules their files for removal. */
export async function deleteConversationMessages(
  context: Context,
  transaction: Database,
  filter: messageRepository.MessageFilter,
): Promise<void> {
  const mediaKeys = await messageRepository.deleteMessages(transaction, filter);
  await releaseMedia(transaction, mediaKeys, context.clock.getCurrentTime());
}
