import type { DateRange } from '@saanjh/contracts/journal/calendarDays';
import type { CalendarDay, JournalEntry, Mood } from '@saanjh/contracts/journal/entries';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Database, Tables } from '../../../db/schema';
import type { UserScope } from '../../../db/userScope';
import type { JournalWriteScope } from '../journalScope';
import { listMessages } from './message.repository';

type EntryQuery = SelectQueryBuilder<Tables, 'journalEntries', object>;

/** An entry without its messages. */
export interface EntryHeader extends CalendarDay {
  changeNumber: number;
}

export interface EntryFilter extends Partial<DateRange> {
  entryId?: string;
  limit?: number;
}

/** The changes numbered above `after`, up to and including `until`. */
export interface ChangeRange {
  after: number;
  until: number;
}

function getMoodLabel(entryId: string): string {
  return `journal_mood:${entryId}`;
}

async function selectHeaders({ userId, cipher }: UserScope, query: EntryQuery): Promise<EntryHeader[]> {
  const rows = await query
    .where('userId', '=', userId)
    .select(['id', 'localDate', 'hasMessages', 'changeNumber'])
    .select(
      sql<Buffer | null>`(select ciphertext from journal_moods where entry_id = journal_entries.id)`.as(
        'mood',
      ),
    )
    .execute();
  return rows.map(({ id, localDate, hasMessages, changeNumber, mood }) => ({
    entryId: id,
    localDate,
    hasMessages,
    changeNumber,
    mood: mood && cipher.decryptJson<Mood>(getMoodLabel(id), mood),
  }));
}

/** Newest first, without tombstones. */
export function listEntryHeaders(scope: UserScope, filter: EntryFilter): Promise<EntryHeader[]> {
  let query = scope.db
    .selectFrom('journalEntries')
    .where(sql<SqlBool>`(has_messages or has_mood)`)
    .orderBy('localDate', 'desc');
  if (filter.entryId) query = query.where('id', '=', filter.entryId);
  if (filter.firstDate) query = query.where('localDate', '>=', filter.firstDate);
  if (filter.lastDate) query = query.where('localDate', '<=', filter.lastDate);
  if (filter.limit) query = query.limit(filter.limit);
  return selectHeaders(scope, query);
}

/** In change order, with tombstones. */
export function listChangedHeaders(
  scope: UserScope,
  range: ChangeRange,
  limit: number,
): Promise<EntryHeader[]> {
  const query = scope.db
    .selectFrom('journalEntries')
    .where('changeNumber', '>', range.after)
    .where('changeNumber', '<=', range.until)
    .orderBy('changeNumber')
    .limit(limit);
  return selectHeaders(scope, query);
}

export async function loadEntries(scope: UserScope, headers: EntryHeader[]): Promise<JournalEntry[]> {
  const entriesById = new Map<string, JournalEntry>(
    headers.map(({ entryId, localDate, mood }) => [entryId, { id: entryId, localDate, mood, messages: [] }]),
  );
  for (const { entryId, ...message } of await listMessages(scope, [...entriesById.keys()])) {
    entriesById.get(entryId)?.messages.push(message);
  }
  return [...entriesById.values()];
}

/** Newest first, without tombstones. */
export async function listEntries(scope: UserScope, filter: EntryFilter): Promise<JournalEntry[]> {
  return loadEntries(scope, await listEntryHeaders(scope, filter));
}

/** Ascending, as `calculateStreak` takes them. One JSON value parses much faster than a row for each day. */
export async function listWrittenDayNumbers(db: Database, userId: string): Promise<number[]> {
  const { rows } = await sql<{ dayNumbers: number[] }>`
    select to_json(array(
      select local_date - date '1970-01-01' from journal_entries
      where user_id = ${userId} and has_messages order by local_date
    )) as day_numbers`.execute(db);
  return rows[0]?.dayNumbers ?? [];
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
