import type { Mood } from '@saanjh/contracts/journal/entries';
import { sql } from 'kysely';
import type { UserScope } from '../../../db/userScope';
import type { JournalWriteScope } from '../journalScope';

export function getMoodLabel(entryId: string): string {
  return `journal_mood:${entryId}`;
}

/** Creates the entry of `localDate` if needed, marks it as changed, and returns its id. */
export async function upsertEntry(
  { db, userId, journal }: JournalWriteScope,
  localDate: string,
): Promise<string> {
  const changes = { changeNumber: journal.changeNumber };
  const { id } = await db
    .insertInto('journalEntries')
    .values({ userId, localDate, ...changes })
    .onConflict((conflict) => conflict.columns(['userId', 'localDate']).doUpdateSet(changes))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Marks the entry as changed, and recomputes its flags from the content tables. */
export async function refreshEntry({ db, journal }: JournalWriteScope, entryId: string): Promise<void> {
  await db
    .updateTable('journalEntries')
    .set({
      changeNumber: journal.changeNumber,
      hasMessages: sql`exists (select from journal_messages where entry_id = ${entryId})`,
      hasMood: sql`exists (select from journal_moods where entry_id = ${entryId} and ciphertext is not null)`,
    })
    .where('id', '=', entryId)
    .execute();
}

export async function getEntryDate({ db }: UserScope, entryId: string): Promise<string> {
  const row = await db
    .selectFrom('journalEntries')
    .select('localDate')
    .where('id', '=', entryId)
    .executeTakeFirstOrThrow();
  return row.localDate;
}

/** Keeps the stored mood when it was chosen after `chosenAt`. */
export async function upsertMood(
  { db, userId, cipher }: UserScope,
  entryId: string,
  mood: Mood | null,
  chosenAt: Date,
): Promise<void> {
  const ciphertext = mood && cipher.encryptJson(getMoodLabel(entryId), mood);
  await db
    .insertInto('journalMoods')
    .values({ entryId, userId, ciphertext, chosenAt })
    .onConflict((conflict) =>
      conflict
        .column('entryId')
        .doUpdateSet({ ciphertext, chosenAt })
        .where('journalMoods.chosenAt', '<=', chosenAt),
    )
    .execute();
}

/** Keeps a mood that was chosen after `chosenUntil`. */
export async function clearMood({ db }: UserScope, entryId: string, chosenUntil: Date): Promise<void> {
  await db
    .updateTable('journalMoods')
    .set({ ciphertext: null })
    .where('entryId', '=', entryId)
    .where('chosenAt', '<=', chosenUntil)
    .execute();
}
