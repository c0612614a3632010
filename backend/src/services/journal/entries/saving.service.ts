import { DAY_MS } from '@saanjh/contracts/durations';
import type { MessageSave, MessageSaveResult, MoodSave } from '@saanjh/contracts/journal/entries';
import type { Context } from '../../../context';
import { ValidationError } from '../../../errors';
import { assertOwner, claimWriteId, writeJournal } from '../journalScope';
import { scheduleRecap } from '../recaps/recap.service';
import * as entryRepository from './entry.repository';
import * as messageRepository from './message.repository';

// Loose, so that a phone with an inexact clock still saves.
const MAX_CLOCK_SKEW_MS = 2 * DAY_MS;

function assertNotInFuture(parameterName: string, value: string, now: Date): void {
  if (Date.parse(value) - now.getTime() > MAX_CLOCK_SKEW_MS) {
    throw new ValidationError(
      'journal_date_invalid',
      `${parameterName} must not be in the future; received ${value}`,
    );
  }
}

/** A repeated `messageId` changes nothing, even when that message has since been edited or deleted. */
export async function saveMessage(
  context: Context,
  userId: string,
  messageId: string,
  message: MessageSave,
): Promise<MessageSaveResult> {
  const now = context.clock.getCurrentTime();
  assertNotInFuture('writtenAt', message.writtenAt, now);
  assertNotInFuture('localDate', message.localDate, now);

  return writeJournal(context, userId, async (scope) => {
    const entryId = await messageRepository.insertMemberMessage(scope, messageId, message);
    if (entryId === undefined) {
      await assertOwner(scope, 'journalWriteIds', messageId);
      return { entryId: (await messageRepository.findMessage(scope, messageId))?.entryId ?? null };
    }
    await scheduleRecap(scope, message, now);
    return { entryId };
  });
}

/** Of two choices for one day, the later `chosenAt` stays, whichever arrives first. */
export async function saveMood(
  context: Context,
  userId: string,
  writeId: string,
  { localDate, mood, chosenAt }: MoodSave,
): Promise<void> {
  const now = context.clock.getCurrentTime();
  assertNotInFuture('localDate', localDate, now);
  assertNotInFuture('chosenAt', chosenAt, now);

  await writeJournal(context, userId, async (scope) => {
    if (!(await claimWriteId(scope, writeId))) return;
    const entryId = await entryRepository.upsertEntry(scope, localDate);
    // A `chosenAt` from a clock that is ahead would otherwise override every choice until that time.
    const storedChosenAt = new Date(Math.min(Date.parse(chosenAt), now.getTime()));
    await entryRepository.upsertMood(scope, entryId, mood, storedChosenAt);
    await entryRepository.refreshEntry(scope, entryId);
  });
}
