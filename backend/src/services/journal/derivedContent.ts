import type { Context } from '../../context';
import {
  deleteJournalAnswers,
  publishAnswerDeletions,
  type DeletedAnswer,
} from '../vibe/threads/journalAnswers.service';
import { writeJournal, type JournalWriteScope } from './journalScope';
import { scheduleCoverPurges } from './recaps/coverPurge.repository';
import { purgeDueCovers } from './recaps/coverStorage';
import { deleteRecaps } from './recaps/recap.repository';
import { discardRecap } from './recaps/recap.service';

/** The day whose text was edited or deleted, or `all` for an erased journal. */
export type RemovedText = { entryId: string; localDate: string } | 'all';

export interface RemovalScope extends JournalWriteScope {
  /** Deletes what the AI wrote from `removedText` outside the entry itself. */
  discardDerivedContent(removedText: RemovedText): Promise<void>;
}

/** `writeJournal` for an edit, deletion or erasure: one transaction removes the text and its derived content. */
export async function removeJournalText(
  context: Context,
  userId: string,
  remove: (scope: RemovalScope) => Promise<void>,
): Promise<void> {
  const unusedCoverKeys: string[] = [];
  const deletedAnswers: DeletedAnswer[] = [];
  await writeJournal(context, userId, (scope) => {
    async function discardDerivedContent(removedText: RemovedText): Promise<void> {
      const coverKeys =
        removedText === 'all' ? await deleteRecaps(scope) : await discardRecap(scope, removedText.localDate);
      await scheduleCoverPurges(scope, coverKeys, context.clock.getCurrentTime());
      unusedCoverKeys.push(...coverKeys);
      deletedAnswers.push(...(await deleteJournalAnswers(scope, removedText)));
    }
    return remove({ ...scope, discardDerivedContent });
  });
  // No route serves a cover without its recap, so a storage outage need not fail the request.
  if (unusedCoverKeys.length > 0)
    context.backgroundTasks.startTask('purge_due_covers', () => purgeDueCovers(context));
  publishAnswerDeletions(context, userId, deletedAnswers);
}
