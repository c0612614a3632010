import type { JournalChanges } from '@saanjh/contracts/journal/changes';
import { journalSettingsSchema } from '@saanjh/contracts/journal/privacy';
import type { Context } from '../../context';
import { runInUserScope } from '../../db/userScope';
import { listChangedHeaders, loadEntries } from './entries/entry.repository';
import { getJournal } from './journal.repository';
import { listChangedWeeks } from './recaps/recap.repository';

export const CHANGES_PAGE_SIZE = 200;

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

    const headers = await listChangedHeaders(
      scope,
      { after, until: journal.changeNumber },
      CHANGES_PAGE_SIZE,
    );
    const until = headers[CHANGES_PAGE_SIZE - 1]?.changeNumber ?? journal.changeNumber;
    return {
      isReset,
      entries: await loadEntries(scope, headers),
      recapWeeks: await listChangedWeeks(scope, { after, until }),
      settings: journalSettingsSchema.parse(journal),
      changeNumber: until,
      hasMore: until < journal.changeNumber,
    };
  });
}
