import { DEFAULT_JOURNAL_SETTINGS } from '@saanjh/contracts/journal/privacy';
import { sql, type Selectable, type Updateable } from 'kysely';
import type { Database, Tables } from '../../db/schema';

export type JournalRow = Selectable<Tables['journals']>;

/** The tables without row-level security that name the owner of an id. */
export type OwnerTable = 'journalWriteIds' | 'journalEntries' | 'journalRecapWeeks';

/** Returns the defaults for a member who has never written. */
export async function getJournal(db: Database, userId: string): Promise<JournalRow> {
  const row = await db.selectFrom('journals').selectAll().where('userId', '=', userId).executeTakeFirst();
  return row ?? { ...DEFAULT_JOURNAL_SETTINGS, userId, changeNumber: 0, erasedChangeNumber: 0 };
}

/** The object id of the table `journals`. Restoring a dump creates the table again, with another id. */
export async function getDatabaseId(db: Database): Promise<number> {
  const row = await db
    .selectNoFrom(sql<number>`'journals'::regclass::oid`.as('id'))
    .executeTakeFirstOrThrow();
  return row.id;
}

/** Increments the change number, which also locks the journal until the transaction ends. */
export function lockJournal(db: Database, userId: string): Promise<JournalRow> {
  return db
    .insertInto('journals')
    .values({ ...DEFAULT_JOURNAL_SETTINGS, userId, changeNumber: 1 })
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet({ changeNumber: sql`journals.change_number + 1` }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateJournal(
  db: Database,
  userId: string,
  changes: Updateable<Tables['journals']>,
): Promise<void> {
  await db.updateTable('journals').set(changes).where('userId', '=', userId).execute();
}

export async function findOwnerId(db: Database, table: OwnerTable, id: string): Promise<string | undefined> {
  return (await db.selectFrom(table).select('userId').where('id', '=', id).executeTakeFirst())?.userId;
}

/** Returns false when `id` already exists. */
export async function insertWriteId(db: Database, userId: string, id: string): Promise<boolean> {
  const result = await db
    .insertInto('journalWriteIds')
    .values({ id, userId })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return result.numInsertedOrUpdatedRows === 1n;
}

/** Messages, moods and recaps follow by cascade. Settings and write ids stay. */
export async function deleteJournalContent(db: Database, userId: string): Promise<void> {
  for (const table of ['journalEntries', 'journalRecapWeeks', 'journalAccessRecords'] as const) {
    await db.deleteFrom(table).where('userId', '=', userId).execute();
  }
}
