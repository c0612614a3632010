import type { Context } from '../../../context';
import type { UserScope } from '../../../db/userScope';
import { deleteAnswersByJournalDay } from './message.repository';
import { publishStop, publishThreadChange } from './threadEvents';

export interface DeletedAnswer {
  id: string;
  threadId: string;
}

/** Deletes the answers written from the journal text of one day, or of all days, in the caller's transaction. */
export function deleteJournalAnswers(
  scope: UserScope,
  day: { localDate: string } | 'all',
): Promise<DeletedAnswer[]> {
  return deleteAnswersByJournalDay(scope, day === 'all' ? undefined : day.localDate);
}

/** Call this after the transaction of `deleteJournalAnswers` has committed. */
export function publishAnswerDeletions(context: Context, userId: string, answers: DeletedAnswer[]): void {
  for (const { id } of answers) publishStop(context, userId, id);
  for (const threadId of new Set(answers.map((answer) => answer.threadId)))
    publishThreadChange(context, userId, threadId);
}
