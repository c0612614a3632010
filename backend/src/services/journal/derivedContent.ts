import type { Context } from '../../context';
import {
  deleteJournalAnswers,
  publishAnswerDeletions,
  type DeletedAnswer,
} from '../vibe/threads/journalAnswers.service';
import { writeJournal, type JournalWriteScope } from './journalScope';
import { deleteCovers } from './recaps/coverStorage';
import { deleteRecaps } from './recaps/recap.repository';
import { discardRecap } from './recaps/recap.service';

/** The day whose text was edited or deleted, or `all` for an erased journal. */
export type RemovedText = { entryId: string; localDate: string } | 'all';

export interface RemovalScope extends JournalWriteScope {
  /** Deletes what the AI wrote from `removedText` outside the entry itself. */
  discardDerivedContent(removedText: RemovedText): Promise<void>;
}

/** `writeJournal` for an edit, deletion or erasure: derived content goes in the same transaction as its source. */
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
      unusedCoverKeys.push(...coverKeys);
      deletedAnswers.push(...(await deleteJournalAnswers(scope, removedText)));
    }
    return remove({ ...scope, discardDerivedContent });
  });
  deleteCovers(context, userId, unusedCoverKeys);
  publishAnswerDeletions(context, userId, deletedAnswers);
}
