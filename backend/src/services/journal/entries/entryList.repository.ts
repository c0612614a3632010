import type { DateRange } from '@saanjh/contracts/journal/calendarDays';
import type { CalendarDay, JournalEntry, Mood } from '@saanjh/contracts/journal/entries';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../../db/schema';
import type { UserScope } from '../../../db/userScope';
import { getMoodLabel } from './entry.repository';
import { decryptMessage, MESSAGE_ORDER, type MessageRow } from './message.repository';

export interface EntryFilter extends Partial<DateRange> {
  entryId?: string;
  limit?: number;
}

/** The changes numbered above `after`, up to and including `until`. */
export interface ChangeRange {
  after: number;
  until: number;
}

interface EntryRow extends Omit<CalendarDay, 'mood'> {
  moodCiphertext: Buffer | null;
}

/** `clauses` is a condition on `journal_entries`, with an optional order and limit. */
function selectEntryRows(userId: string, clauses: RawBuilder<unknown>): RawBuilder<EntryRow> {
  return sql<EntryRow>`
    select id as entry_id, local_date, has_messages,
      (select ciphertext from journal_moods where entry_id = journal_entries.id) as mood_ciphertext
    from journal_entries where user_id = ${userId} and ${clauses}`;
}

function createFilterClauses({ entryId, firstDate, lastDate, limit }: EntryFilter): RawBuilder<unknown> {
  let clauses = sql`(has_messages or has_mood)`;
  if (entryId) clauses = sql`${clauses} and id = ${entryId}`;
  if (firstDate) clauses = sql`${clauses} and local_date >= ${firstDate}`;
  if (lastDate) clauses = sql`${clauses} and local_date <= ${lastDate}`;
  return limit ? sql`${clauses} order by local_date desc limit ${limit}` : clauses;
}

function decryptMood({ cipher }: UserScope, { entryId, moodCiphertext }: EntryRow): Mood | null {
  return moodCiphertext && cipher.decryptJson<Mood>(getMoodLabel(entryId), moodCiphertext);
}

/** Newest first. Entries and their messages take one query, because round trips are most of the cost of a read. */
async function selectEntries(scope: UserScope, clauses: RawBuilder<unknown>): Promise<JournalEntry[]> {
  const { rows } = await sql<EntryRow & (MessageRow | { id: null })>`
    select entries.*, id, reply_to_id, ciphertext, written_at, edited_at
    from (${selectEntryRows(scope.userId, clauses)}) entries left join journal_messages using (entry_id)
    order by local_date desc, ${MESSAGE_ORDER}`.execute(scope.db);

  const entries: JournalEntry[] = [];
  for (const row of rows) {
    if (entries.at(-1)?.id !== row.entryId)
      entries.push({
        id: row.entryId,
        localDate: row.localDate,
        mood: decryptMood(scope, row),
        messages: [],
      });
    if (row.id !== null) entries.at(-1)?.messages.push(decryptMessage(scope, row));
  }
  return entries;
}

/** Newest first, without tombstones. */
export function listEntries(scope: UserScope, filter: EntryFilter): Promise<JournalEntry[]> {
  return selectEntries(scope, createFilterClauses(filter));
}

/** With tombstones. */
export function listChangedEntries(scope: UserScope, { after, until }: ChangeRange): Promise<JournalEntry[]> {
  return selectEntries(scope, sql`change_number > ${after} and change_number <= ${until}`);
}

/** The change number of the entry that is number `entryCount` in change order after `after`. */
export async function findChangeNumber(
  { db, userId }: UserScope,
  after: number,
  entryCount: number,
): Promise<number | undefined> {
  const row = await db
    .selectFrom('journalEntries')
    .select('changeNumber')
    .where('userId', '=', userId)
    .where('changeNumber', '>', after)
    .orderBy('changeNumber')
    .offset(entryCount - 1)
    .limit(1)
    .executeTakeFirst();
  return row?.changeNumber;
}

/** Oldest first, without tombstones. */
export async function listCalendarDays(scope: UserScope, range: DateRange): Promise<CalendarDay[]> {
  const clauses = sql`${createFilterClauses(range)} order by local_date`;
  const { rows } = await selectEntryRows(scope.userId, clauses).execute(scope.db);
  return rows.map((row) => ({
    entryId: row.entryId,
    localDate: row.localDate,
    hasMessages: row.hasMessages,
    mood: decryptMood(scope, row),
  }));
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
