import type { JournalChanges } from '@saanjh/contracts/journal/changes';
import { journalSettingsSchema } from '@saanjh/contracts/journal/privacy';
import type { Context } from '../../context';
import { runInUserScope } from '../../db/userScope';
import { findChangeNumber, listChangedEntries } from './entries/entryList.repository';
import { getDatabaseId, getJournal } from './journal.repository';
import { listChangedWeeks } from './recaps/recap.repository';

export const CHANGES_PAGE_SIZE = 100;

/** What a phone that has applied every change up to `appliedChangeNumber` lacks. */
export function listChanges(
  context: Context,
  userId: string,
  appliedChangeNumber: number,
): Promise<JournalChanges> {
  return runInUserScope(context, userId, async (scope) => {
    // Read first: every change up to this number has committed, and a later one is left for the next request.
    const journal = await getJournal(scope.db, userId);
    // A phone is ahead of the server after the database has been restored from a backup.
    const isReset =
      appliedChangeNumber < journal.erasedChangeNumber || appliedChangeNumber > journal.changeNumber;
    const after = isReset ? 0 : appliedChangeNumber;

    const pageEnd = (await findChangeNumber(scope, after, CHANGES_PAGE_SIZE)) ?? Infinity;
    const until = Math.min(pageEnd, journal.changeNumber);
    return {
      origin: { databaseId: await getDatabaseId(scope.db), erasedChangeNumber: journal.erasedChangeNumber },
      isReset,
      entries: await listChangedEntries(scope, { after, until }),
      recapWeeks: await listChangedWeeks(scope, { after, until }),
      settings: journalSettingsSchema.parse(journal),
      changeNumber: until,
      hasMore: until < journal.changeNumber,
    };
  });
}
