import type { RecapStatus } from '@saanjh/contracts/journal/recaps';
import { sql, type RawBuilder, type Selectable, type SqlBool } from 'kysely';
import type { Database, Tables } from '../../../db/schema';
import type { UserScope } from '../../../db/userScope';
import type { JournalWriteScope } from '../journalScope';

export type RecapWeekRow = Selectable<Tables['journalRecapWeeks']>;

/** Invalidates a running attempt, and restores the full number of retries. */
const NEXT_REVISION = {
  revision: sql<number>`journal_recap_weeks.revision + 1`,
  attemptCount: 0,
  retryAt: null,
};

/** Makes the week due on `dueDate` at the latest. A week without a row gets one only when `canCreate` is true. */
export async function scheduleWeek(
  { db, userId }: UserScope,
  { weekStart, dueDate, canCreate }: { weekStart: string; dueDate: string; canCreate: boolean },
): Promise<void> {
  const changes = { ...NEXT_REVISION, dueDate: sql<string>`least(journal_recap_weeks.due_date, ${dueDate})` };
  if (canCreate) {
    await db
      .insertInto('journalRecapWeeks')
      .values({ userId, weekStart, dueDate })
      .onConflict((conflict) => conflict.columns(['userId', 'weekStart']).doUpdateSet(changes))
      .execute();
  } else {
    await db
      .updateTable('journalRecapWeeks')
      .set(changes)
      .where('userId', '=', userId)
      .where('weekStart', '=', weekStart)
      .execute();
  }
}

export function findWeek(
  { db, userId }: UserScope,
  filter: { id: string } | { weekStart: string },
): Promise<RecapWeekRow | undefined> {
  return db
    .selectFrom('journalRecapWeeks')
    .selectAll()
    .where((builder) => builder.and({ ...filter, userId }))
    .executeTakeFirst();
}

export async function updateWeek(
  { db, journal }: JournalWriteScope,
  weekId: string,
  changes: { status: RecapStatus; dueDate?: null; isAnnounced?: true },
): Promise<void> {
  await db
    .updateTable('journalRecapWeeks')
    .set({ ...changes, changeNumber: journal.changeNumber })
    .where('id', '=', weekId)
    .execute();
}

export async function restartWeek(
  { db, journal }: JournalWriteScope,
  weekId: string,
  changes: Pick<RecapWeekRow, 'status' | 'dueDate'>,
): Promise<void> {
  await db
    .updateTable('journalRecapWeeks')
    .set({ ...changes, ...NEXT_REVISION, changeNumber: journal.changeNumber })
    .where('id', '=', weekId)
    .execute();
}

/** The time zones of the members who have a week due on or before `dueDate`. */
export async function listDueTimeZones(db: Database, dueDate: string): Promise<string[]> {
  const rows = await db
    .selectFrom('journalRecapWeeks')
    .innerJoin('users', 'users.id', 'journalRecapWeeks.userId')
    .select('users.timeZone')
    .distinct()
    .where('dueDate', '<=', dueDate)
    .execute();
  return rows.map((row) => row.timeZone);
}

/** A week is due when its date is `latestDueDate` or earlier, and it has no retry time after `now`. */
export interface DueTime {
  latestDueDate: string;
  now: Date;
}

function isDue({ latestDueDate, now }: DueTime): RawBuilder<SqlBool> {
  return sql<SqlBool>`(due_date <= ${latestDueDate} and (retry_at is null or retry_at <= ${now}))`;
}

export async function listDueWeekIds(
  db: Database,
  timeZone: string,
  dueTime: DueTime,
  limit: number,
): Promise<string[]> {
  const rows = await db
    .selectFrom('journalRecapWeeks as weeks')
    .innerJoin('users', 'users.id', 'weeks.userId')
    .select('weeks.id')
    .where('users.timeZone', '=', timeZone)
    .where(isDue(dueTime))
    .orderBy('dueDate')
    .limit(limit)
    .execute();
  return rows.map((row) => row.id);
}

/** Claims the week if it is due. Other workers skip it until `retryAt`, which is also its retry time after a crash. */
export function claimDueWeek(
  db: Database,
  weekId: string,
  dueTime: DueTime,
  retryAt: Date,
): Promise<RecapWeekRow | undefined> {
  return db
    .updateTable('journalRecapWeeks')
    .set({ retryAt, attemptCount: sql`attempt_count + 1` })
    .where('id', '=', weekId)
    .where(isDue(dueTime))
    .returningAll()
    .executeTakeFirst();
}
