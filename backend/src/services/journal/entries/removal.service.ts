import type { EntryDeletion, MessageEdit } from '@saanjh/contracts/journal/entries';
import type { Context } from '../../../context';
import { ValidationError } from '../../../errors';
import { removeJournalText, type RemovalScope } from '../derivedContent';
import * as journalRepository from '../journal.repository';
import { assertOwner, claimWriteId } from '../journalScope';
import * as entryRepository from './entry.repository';
import { listCalendarDays } from './entryList.repository';
import * as messageRepository from './message.repository';

/** Call this once `message` has been edited or deleted: anything that the AI wrote from it may quote it. */
async function discardQuotingContent(
  scope: RemovalScope,
  message: messageRepository.StoredMessage,
): Promise<void> {
  const { entryId } = message;
  await messageRepository.deleteRepliesSince(scope, message);
  await entryRepository.refreshEntry(scope, entryId);
  await scope.discardDerivedContent({
    entryId,
    localDate: await entryRepository.getEntryDate(scope, entryId),
  });
}

/** Of two edits, the later `editedAt` stays. An edit of a deleted message changes nothing. */
export function editMessage(
  context: Context,
  userId: string,
  messageId: string,
  edit: MessageEdit,
): Promise<void> {
  return removeJournalText(context, userId, async (scope) => {
    await assertOwner(scope, 'journalWriteIds', messageId);
    const message = await messageRepository.findMessage(scope, messageId);
    if (message?.role === 'companion') {
      throw new ValidationError('invalid_request', `message ${messageId} must have role member`);
    }
    const editedAt = new Date(edit.editedAt);
    if (!message || (message.editedAt !== null && new Date(message.editedAt) >= editedAt)) return;

    await messageRepository.updateMessageText(scope, { ...message, text: edit.text }, editedAt);
    await discardQuotingContent(scope, message);
  });
}

export function deleteMessage(context: Context, userId: string, messageId: string): Promise<void> {
  return removeJournalText(context, userId, async (scope) => {
    // Claiming an unknown id leaves a tombstone, for a save that is still in flight.
    await claimWriteId(scope, messageId);
    const message = await messageRepository.findMessage(scope, messageId);
    if (!message) return;

    await messageRepository.deleteMessages(scope, [messageId]);
    await discardQuotingContent(scope, message);
  });
}

export function deleteEntry(context: Context, userId: string, deletion: EntryDeletion): Promise<void> {
  const { localDate } = deletion;
  const writtenUntil = new Date(deletion.writtenUntil);
  return removeJournalText(context, userId, async (scope) => {
    const [day] = await listCalendarDays(scope, { firstDate: localDate, lastDate: localDate });
    if (!day) return;

    const messages = await messageRepository.listMessages(scope, day.entryId);
    const deletedMessages = messages.filter((message) => new Date(message.writtenAt) <= writtenUntil);
    await messageRepository.deleteMessages(
      scope,
      deletedMessages.map((message) => message.id),
    );
    await entryRepository.clearMood(scope, day.entryId, writtenUntil);

    if (deletedMessages[0]) await discardQuotingContent(scope, deletedMessages[0]);
    else await entryRepository.refreshEntry(scope, day.entryId);
  });
}

/** A repeated `writeId` changes nothing, so a retry cannot erase what was written in between. */
export function eraseJournal(context: Context, userId: string, writeId: string): Promise<void> {
  return removeJournalText(context, userId, async (scope) => {
    if (!(await claimWriteId(scope, writeId))) return;
    await scope.discardDerivedContent('all');
    await journalRepository.deleteJournalContent(scope.db, userId);
    await journalRepository.updateJournal(scope.db, userId, {
      erasedChangeNumber: scope.journal.changeNumber,
    });
  });
}
